import { isInvisible } from '../characters/properties';
import { getKerningValue } from '../font/kerning-lookup';
import { attachMarks, type GlyphRun } from './attach-marks';
import { normalizeText } from './normalize-text';
import { getPlaceholderAdvance } from './placeholder-advance';
import { substituteGlyphs, type RunItem } from './substitute-glyphs';
import type { FeatureSwitches, LayoutRules, ShapedGlyph } from './types';

const DEFAULT_FEATURE_TAGS = ['ccmp', 'liga', 'calt', 'kern', 'mark', 'mkmk'];
const ZERO_WIDTH_NON_JOINER = 0x200c;
/** The ID in a run of a character that the font does not map. No rule refers to it. */
const UNMAPPED_ID = '';

function isFeatureOn(tag: string, switches: FeatureSwitches): boolean {
  return switches[tag] ?? DEFAULT_FEATURE_TAGS.includes(tag);
}

function mapCharacters({ characterMap }: LayoutRules, text: string): RunItem[] {
  const items: RunItem[] = [];
  let followsNonJoiner = false;
  for (const { codePoint, cluster } of normalizeText(text, (candidate) =>
    characterMap.has(candidate),
  )) {
    if (isInvisible(codePoint)) {
      followsNonJoiner ||= codePoint === ZERO_WIDTH_NON_JOINER;
      continue;
    }
    const glyphId = characterMap.get(codePoint) ?? UNMAPPED_ID;
    items.push({ glyphId, text: String.fromCodePoint(codePoint), cluster, followsNonJoiner });
    followsNonJoiner = false;
  }
  return items;
}

function listActiveLookupIndices(rules: LayoutRules, switches: FeatureSwitches): number[] {
  const indices = rules.substitutionFeatures
    .filter(({ tag }) => isFeatureOn(tag, switches))
    .flatMap(({ lookupIndices }) => lookupIndices);
  return [...new Set(indices)].sort((first, second) => first - second);
}

function findKerning(rules: LayoutRules, run: GlyphRun, index: number): number {
  const left = run[index];
  if (!left || left.isMark) return 0;
  let rightIndex = index + 1;
  while (run[rightIndex]?.isMark) rightIndex++;
  const right = run[rightIndex];
  return right ? getKerningValue(rules.kerning, left.id, right.id) : 0;
}

/** Shapes one line as HarfBuzz shapes it with the compiled font. */
export function shapeText(
  rules: LayoutRules,
  text: string,
  switches: FeatureSwitches = {},
): ShapedGlyph[] {
  const items = mapCharacters(rules, text);
  substituteGlyphs(items, listActiveLookupIndices(rules, switches), {
    lookups: rules.substitutionLookups,
    isMark: (glyphId) => rules.findGlyph(glyphId)?.isMark === true,
  });

  const run = items.map(({ glyphId }) => rules.findGlyph(glyphId) ?? null);
  const attachmentLookups = run.some((glyph) => glyph?.isMark)
    ? rules.attachmentLookups.filter(({ feature }) => isFeatureOn(feature, switches))
    : [];
  const markPositions = attachMarks(attachmentLookups, run);
  const isKerningOn = isFeatureOn('kern', switches);
  const shapedGlyphs: ShapedGlyph[] = [];
  let penX = 0;
  run.forEach((glyph, index) => {
    const { text: glyphText, cluster } = items[index]!;
    const kerning = isKerningOn ? findKerning(rules, run, index) : 0;
    const advance = glyph
      ? glyph.advanceWidth + kerning
      : getPlaceholderAdvance(glyphText.codePointAt(0)!, rules.metrics);
    const position = markPositions.get(index);
    const x = position ? shapedGlyphs[position.targetIndex]!.x + position.deltaX : penX;
    const y = position?.y ?? 0;
    shapedGlyphs.push({ glyph, text: glyphText, cluster, x, y, advance, kerning });
    penX += advance;
  });
  return shapedGlyphs;
}
