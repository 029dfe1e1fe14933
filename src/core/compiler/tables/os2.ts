/** Style, coverage and line metrics. OpenType: "OS/2 — OS/2 and Windows Metrics Table", version 4. */
import type { FontMetrics } from '../../font/types';
import { getUnitScale } from '../../font/units';
import type { Bounds } from '../../geometry/types';
import type { LayoutRules, SubstitutionLookup } from '../../shaping/types';
import { encodeWords, MAX_UINT16, splitTag } from '../binary/words';
import type { FontNames } from '../font-names';
import type { GlyphMetrics } from '../types';
import { getCodePageWords, getUnicodeRangeWords } from './os2-ranges';
import { getUnderline } from './post';

const NORMAL_WIDTH_CLASS = 5;
const INSTALLABLE_EMBEDDING = 0;
/** The x size, y size, x offset and y offset of subscripts, then of superscripts, per 1000 em. */
const SCRIPT_METRICS = [650, 600, 0, 75, 650, 600, 0, 350];
const STRIKEOUT_X_HEIGHT_RATIO = 0.6;
const PAIR_CONTEXT_LENGTH = 2;

/** `fsSelection` bits. */
const ITALIC = 0x01;
const BOLD = 0x20;
const REGULAR = 0x40;
const USE_TYPO_METRICS = 0x80;

export interface Os2Source {
  readonly metrics: FontMetrics;
  readonly names: FontNames;
  readonly rules: LayoutRules;
  readonly glyphs: readonly GlyphMetrics[];
  readonly bounds: Bounds;
  /** Ascending. */
  readonly codePoints: readonly number[];
}

function getAverageAdvanceWidth(glyphs: readonly GlyphMetrics[]): number {
  const advances = glyphs.map((glyph) => glyph.advanceWidth).filter((advance) => advance > 0);
  return Math.round(advances.reduce((sum, advance) => sum + advance, 0) / (advances.length || 1));
}

function listContextLengths(lookup: SubstitutionLookup): number[] {
  if (lookup.type === 'ligature') return lookup.rules.map((rule) => rule.componentIds.length);
  return lookup.type === 'context' ? lookup.rules.map((rule) => 1 + rule.lookahead.length) : [];
}

export function writeOs2Table(source: Os2Source): Uint8Array {
  const { metrics, names, rules, bounds, codePoints } = source;
  const { lineMetrics } = rules;
  const styleBits = (names.isBold ? BOLD : 0) | (names.isItalic ? ITALIC : 0);
  const contextLengths = new Set(rules.substitutionLookups.flatMap(listContextLengths));
  return encodeWords([
    4,
    getAverageAdvanceWidth(source.glyphs),
    names.weightClass,
    NORMAL_WIDTH_CLASS,
    INSTALLABLE_EMBEDDING,
    ...SCRIPT_METRICS.map((value) => Math.round(value * getUnitScale(metrics))),
    getUnderline(metrics).thickness,
    Math.round(metrics.xHeight * STRIKEOUT_X_HEIGHT_RATIO),
    ...Array<number>(6).fill(0), // sFamilyClass and PANOSE: unclassified
    ...getUnicodeRangeWords(codePoints),
    ...splitTag('NONE'), // achVendID
    (styleBits || REGULAR) | USE_TYPO_METRICS,
    Math.min(codePoints[0] ?? 0, MAX_UINT16),
    Math.min(codePoints[codePoints.length - 1] ?? 0, MAX_UINT16),
    lineMetrics.ascender,
    lineMetrics.descender,
    lineMetrics.lineGap,
    // Windows clips whatever lies outside these two.
    Math.ceil(Math.max(0, lineMetrics.ascender, lineMetrics.yMax, bounds.yMax)),
    Math.ceil(Math.max(0, -lineMetrics.descender, -lineMetrics.yMin, -bounds.yMin)),
    ...getCodePageWords(codePoints),
    metrics.xHeight,
    metrics.capHeight,
    0, // usDefaultChar: .notdef
    0x20, // usBreakChar
    Math.max(PAIR_CONTEXT_LENGTH, ...contextLengths),
  ]);
}
