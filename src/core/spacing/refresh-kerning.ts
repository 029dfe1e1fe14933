/** Keeps the result of Auto kern current when one glyph is drawn or redrawn afterwards. */
import { listSourceGlyphIds } from '../font/composition/editor-parts';
import { listSortedGlyphs } from '../font/glyph-lookup';
import { filterKerningPairs } from '../font/kerning-edits';
import { findKerningClass } from '../font/kerning-lookup';
import { findSpacingSourceId } from '../font/side-bearings';
import type { Font, GlyphId, Kerning, KerningKey, KerningSide } from '../font/types';
import { completeTask } from '../runtime/task';
import { addMeasuredPairs, measureGlyphs, type MeasuredGlyph } from './auto-kern';
import { hasAutomaticKerning, isUnderLock, KEEP_MANUAL_VALUES } from './kept-kerning';
import { addAutomaticClasses, extendAutomaticClasses } from './kerning-groups';
import { findKernedGlyph } from './spaced-glyphs';

/** The kerned glyphs whose outline or side bearings depend on `glyphId`, itself included. */
function listAffectedGlyphIds(font: Font, glyphId: GlyphId): GlyphId[] {
  const isAffected = (id: GlyphId) =>
    id === glyphId ||
    findSpacingSourceId(font, id) === glyphId ||
    listSourceGlyphIds(font, id).includes(glyphId);
  return listSortedGlyphs(font)
    .map(({ id }) => id)
    .filter((id) => isAffected(id) && findKernedGlyph(font, id));
}

/** The glyphs, their classes, and the other members, whose exceptions depend on the class values. */
function collectStaleKeys(
  kerning: Kerning,
  glyphIds: readonly GlyphId[],
  side: KerningSide,
): Set<KerningKey> {
  const classes = new Set(glyphIds.flatMap((id) => findKerningClass(kerning, id, side) ?? []));
  return new Set([
    ...glyphIds,
    ...[...classes].flatMap(({ id, glyphIds: memberIds }) => [id, ...memberIds]),
  ]);
}

function mergePairs(first: Kerning['pairs'], second: Kerning['pairs']): Kerning['pairs'] {
  const pairs = { ...first };
  for (const [left, row] of Object.entries(second)) pairs[left] = { ...first[left], ...row };
  return pairs;
}

/**
 * Kerns `glyphId` and the glyphs built on it with every other glyph, keeping manual and locked
 * pairs. A font without automatic kerning stays as it is.
 */
export function refreshAutomaticKerning(font: Font, glyphId: GlyphId): Font {
  const affectedIds = hasAutomaticKerning(font) ? listAffectedGlyphIds(font, glyphId) : [];
  if (affectedIds.length === 0) return font;

  const kerning = addAutomaticClasses(font, extendAutomaticClasses(font, affectedIds), affectedIds);
  const leftKeys = collectStaleKeys(kerning, affectedIds, 'left');
  const rightKeys = collectStaleKeys(kerning, affectedIds, 'right');
  const isStale = (left: KerningKey, right: KerningKey) =>
    leftKeys.has(left) || rightKeys.has(right);
  const currentPairs = filterKerningPairs(kerning.pairs, (left, right) => !isStale(left, right));
  const keptPairs = filterKerningPairs(
    kerning.pairs,
    (left, right) => isStale(left, right) && isUnderLock(kerning, left, right, KEEP_MANUAL_VALUES),
  );

  const settings = font.settings.autoSpacing;
  const glyphs = completeTask(measureGlyphs(font, settings));
  const staleLeft = glyphs.filter(({ glyph }) => leftKeys.has(glyph.id));
  const otherLeft = glyphs.filter(({ glyph }) => !leftKeys.has(glyph.id));
  const staleRight = glyphs.filter(({ glyph }) => rightKeys.has(glyph.id));
  const addPairs = (base: Kerning, left: MeasuredGlyph[], right: MeasuredGlyph[]) =>
    completeTask(addMeasuredPairs(font, base, [left, right], settings, KEEP_MANUAL_VALUES));
  const withRows = addPairs({ ...kerning, pairs: keptPairs }, staleLeft, glyphs);
  const { pairs } = addPairs(withRows, otherLeft, staleRight);
  return { ...font, kerning: { ...kerning, pairs: mergePairs(currentPairs, pairs) } };
}
