import { getBareCharacter } from '../characters/normalization';
import {
  isThaiConsonant,
  LOWER_MARKS,
  TONE_MARKS,
  UPPER_MARKS,
  UPPER_VOWELS,
} from '../characters/thai';
import type { ResolvedGlyph } from '../font/resolved-types';
import type { FontMetrics } from '../font/types';
import { getTopRise } from './position-marks';
import type { LineMetrics } from './types';

function getMaximum(
  glyphs: readonly ResolvedGlyph[],
  measure: (glyph: ResolvedGlyph) => number,
): number {
  return glyphs.reduce((maximum, glyph) => Math.max(maximum, measure(glyph)), 0);
}

/** How far a mark reaches above, or below, the anchor that it attaches to. */
function getReachUp({ anchors, bounds }: ResolvedGlyph): number {
  return anchors._top ? bounds!.yMax - anchors._top.y : 0;
}

function getReachDown({ anchors, bounds }: ResolvedGlyph): number {
  return anchors._bottom ? anchors._bottom.y - bounds!.yMin : 0;
}

function getHeight({ bounds }: ResolvedGlyph): number {
  return bounds!.yMax;
}

function getDepth({ bounds }: ResolvedGlyph): number {
  return -bounds!.yMin;
}

function isAccented({ construction, codePoint }: ResolvedGlyph): boolean {
  return (
    construction?.kind === 'composite' ||
    (codePoint !== null && getBareCharacter(codePoint) !== codePoint)
  );
}

/** The tallest consonant under a vowel and a tone, and the deepest one over a lower vowel. */
function measureThaiStacks(bases: readonly ResolvedGlyph[], marks: readonly ResolvedGlyph[]) {
  const selectMarks = (codePoints: readonly number[]) =>
    marks.filter(({ codePoint }) => codePoint !== null && codePoints.includes(codePoint));
  const consonants = bases.filter(
    ({ codePoint }) => codePoint !== null && isThaiConsonant(codePoint),
  );
  const upperReach = Math.max(
    getMaximum(selectMarks(UPPER_MARKS), getReachUp),
    getMaximum(selectMarks(UPPER_VOWELS), getTopRise) +
      getMaximum(selectMarks(TONE_MARKS), getReachUp),
  );
  const lowerReach = getMaximum(selectMarks(LOWER_MARKS), getReachDown);
  return {
    height: upperReach && upperReach + getMaximum(consonants, ({ anchors }) => anchors.top?.y ?? 0),
    depth:
      lowerReach && lowerReach + getMaximum(consonants, ({ anchors }) => -(anchors.bottom?.y ?? 0)),
  };
}

/**
 * Lines leave room for every accented letter and Thai cluster. The clipping extent also covers a
 * combining mark on the tallest and on the deepest drawn glyph.
 */
export function computeLineMetrics(
  glyphs: readonly ResolvedGlyph[],
  metrics: FontMetrics,
): LineMetrics {
  const marks = glyphs.filter(({ isMark, bounds }) => isMark && bounds);
  const bases = glyphs.filter(({ isMark, bounds }) => !isMark && bounds);
  const accentedBases = bases.filter(isAccented);
  const plainBases = bases.filter((glyph) => !isAccented(glyph));
  const thai = measureThaiStacks(plainBases, marks);
  const stackHeight = Math.max(getMaximum(accentedBases, getHeight), thai.height);
  const stackDepth = Math.max(getMaximum(accentedBases, getDepth), thai.depth);
  const combinedHeight = getMaximum(plainBases, getHeight) + getMaximum(marks, getReachUp);
  const combinedDepth = getMaximum(plainBases, getDepth) + getMaximum(marks, getReachDown);
  return {
    ascender: Math.ceil(Math.max(metrics.ascender, stackHeight)),
    descender: 0 - Math.ceil(Math.max(-metrics.descender, stackDepth)),
    lineGap: metrics.lineGap,
    yMax: Math.ceil(Math.max(stackHeight, combinedHeight, getMaximum(marks, getHeight))),
    yMin: 0 - Math.ceil(Math.max(stackDepth, combinedDepth, getMaximum(marks, getDepth))),
  };
}
