import { listSortedGlyphs } from '../font/glyph-lookup';
import { getKerningValue, listGlyphKeys } from '../font/kerning-lookup';
import type { AutoSpacingSettings, Font, GlyphId, Kerning } from '../font/types';
import { getUnitScale } from '../font/units';
import { clamp } from '../runtime/clamp';
import { scaleProgress, type Task } from '../runtime/task';
import { measureGap } from './bands';
import { getKeptValue, isUnderLock, selectKeptKerning, type AutoKernOptions } from './kept-kerning';
import { addAutomaticClasses, listKerningGroups } from './kerning-groups';
import { createKerningWriter, type KerningValues } from './kerning-writer';
import { getSpacingMethod } from './methods';
import { findKernedGlyph, isKernedPair } from './spaced-glyphs';
import type { KerningProfile, SpacedGlyph } from './types';

/** Units per 1000 em. */
const MAX_AUTOMATIC_MAGNITUDE = 300;

export interface MeasuredGlyph {
  readonly glyph: SpacedGlyph;
  readonly profile: KerningProfile;
}

function measureGlyph(font: Font, glyphId: GlyphId, settings: AutoSpacingSettings) {
  const glyph = findKernedGlyph(font, glyphId);
  const method = getSpacingMethod(font, settings.method);
  return glyph && { glyph, profile: method.measureKerningProfile(glyph) };
}

function createValueFunction(font: Font, settings: AutoSpacingSettings) {
  const method = getSpacingMethod(font, settings.method);
  const limit = Math.round(MAX_AUTOMATIC_MAGNITUDE * getUnitScale(font.metrics));
  return (first: KerningProfile, second: KerningProfile): number => {
    const gap = measureGap(first, second);
    if (gap === Infinity) return 0;
    const smallerAdvanceWidth =
      first.advanceWidth < second.advanceWidth ? first.advanceWidth : second.advanceWidth;
    const value = method.computeKerning(gap, smallerAdvanceWidth, settings);
    // `|| 0` replaces -0, which JSON does not round-trip.
    return value === 0 ? 0 : clamp(Math.round(value), -limit, limit) || 0;
  };
}

/** The kerning of two glyphs from their outlines alone; `null` when Auto kern skips the pair. */
function measureKerningValue(
  font: Font,
  leftGlyphId: GlyphId,
  rightGlyphId: GlyphId,
  settings: AutoSpacingSettings,
): number | null {
  const first = measureGlyph(font, leftGlyphId, settings);
  const second = measureGlyph(font, rightGlyphId, settings);
  if (!first || !second || !isKernedPair(first.glyph, second.glyph)) return null;
  return createValueFunction(font, settings)(first.profile, second.profile);
}

/** The kerning that `autoKernFont` would leave between two glyphs. */
export function computeAutoKerningValue(
  font: Font,
  leftGlyphId: GlyphId,
  rightGlyphId: GlyphId,
  settings: AutoSpacingSettings,
): number {
  const isLocked = isUnderLock(font.kerning, leftGlyphId, rightGlyphId);
  const value = isLocked ? null : measureKerningValue(font, leftGlyphId, rightGlyphId, settings);
  return value ?? getKeptValue(font, leftGlyphId, rightGlyphId);
}

/** The glyphs that Auto kern applies to, in grid order. */
export function* measureGlyphs(font: Font, settings: AutoSpacingSettings): Task<MeasuredGlyph[]> {
  const glyphs = listSortedGlyphs(font);
  const measuredGlyphs: MeasuredGlyph[] = [];
  for (const [index, { id }] of glyphs.entries()) {
    const measuredGlyph = measureGlyph(font, id, settings);
    if (measuredGlyph) measuredGlyphs.push(measuredGlyph);
    yield index / glyphs.length;
  }
  return measuredGlyphs;
}

function hasPairs(kerning: Kerning, leftGlyphId: GlyphId): boolean {
  return listGlyphKeys(kerning, leftGlyphId, 'left').some((key) => key in kerning.pairs);
}

/** Adds to the pairs of `kerning` those of each of `leftGlyphs` with each of `rightGlyphs`. */
export function* addMeasuredPairs(
  font: Font,
  kerning: Kerning,
  [leftGlyphs, rightGlyphs]: readonly [readonly MeasuredGlyph[], readonly MeasuredGlyph[]],
  settings: AutoSpacingSettings,
  options: AutoKernOptions,
): Task<Kerning> {
  const computeValue = createValueFunction(font, settings);

  function computeRow({ glyph: first, profile }: MeasuredGlyph): KerningValues {
    const hasKeptPairs = hasPairs(kerning, first.id);
    return rightGlyphs.map((second) => {
      const isKept = hasKeptPairs && isUnderLock(kerning, first.id, second.glyph.id, options);
      if (!isKept && isKernedPair(first, second.glyph))
        return computeValue(profile, second.profile);
      return hasKeptPairs ? getKerningValue(kerning, first.id, second.glyph.id) : 0;
    });
  }

  const leftIds = leftGlyphs.map(({ glyph }) => glyph.id);
  const rightIds = rightGlyphs.map(({ glyph }) => glyph.id);
  const rightGroups = listKerningGroups(kerning, rightIds, 'right');
  const writer = createKerningWriter(kerning.pairs, leftIds, rightIds, rightGroups);
  let rowCount = 0;
  for (const leftGroup of listKerningGroups(kerning, leftIds, 'left')) {
    const rows: KerningValues[] = [];
    for (const glyphIndex of leftGroup.glyphIndices) {
      rows.push(computeRow(leftGlyphs[glyphIndex]!));
      yield rowCount++ / leftGlyphs.length;
    }
    writer.writeGroup(leftGroup, rows);
  }
  return { classes: kerning.classes, pairs: writer.getPairs() };
}

/** Replaces the kerning of every pair of drawn or built glyphs, except where a lock covers it. */
export function* autoKernFont(
  font: Font,
  settings: AutoSpacingSettings = font.settings.autoSpacing,
  options: AutoKernOptions = {},
): Task<Font> {
  const glyphs = yield* scaleProgress(measureGlyphs(font, settings), 0, 0.3);
  const glyphIds = glyphs.map(({ glyph }) => glyph.id);
  const keptKerning = yield* scaleProgress(selectKeptKerning(font, options), 0.3, 0.35);
  const kerning = addAutomaticClasses(font, keptKerning, glyphIds);
  const task = addMeasuredPairs(font, kerning, [glyphs, glyphs], settings, options);
  return { ...font, kerning: yield* scaleProgress(task, 0.35, 1) };
}
