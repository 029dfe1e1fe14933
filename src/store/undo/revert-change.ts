/** Reverts one recorded change in a font that other undo scopes may have edited since. */
import { listReferenceProblems } from '@/core/font/check-references';
import type { Font, GlyphId } from '@/core/font/types';

import type { FontChange } from './font-change';
import { mergeFeatures } from './merge-features';
import { mergeGlyph } from './merge-glyph';
import { mergeKerning } from './merge-kerning';
import { mergeFields, mergeRecord, setField } from './three-way-merge';

/** Settings, timestamps, IDs and `nextGlyphNumber` are never undone. */
const UNDOABLE_FIELDS = [
  'styleName',
  'weightClass',
  'italicAngle',
  'characterSets',
  'sampleText',
  'info',
  'metrics',
] as const;

/** Merges everything except the glyphs, which `glyphs` holds already merged. */
function mergeFont(font: Font, { before, after }: FontChange, glyphs: Font['glyphs']): Font {
  let merged = mergeFields(after, before, font, UNDOABLE_FIELDS);
  merged = setField(merged, 'kerning', mergeKerning(after.kerning, before.kerning, font, glyphs));
  merged = setField(
    merged,
    'features',
    mergeFeatures(after.features, before.features, font, glyphs),
  );
  return setField(merged, 'glyphs', glyphs);
}

/** Runs after every edit, so it stops at the first revertible part and checks no reference. */
export function canRevertChange(font: Font, change: FontChange): boolean {
  const { before, after } = change;
  const isGlyphRevertible = (id: GlyphId) =>
    mergeGlyph(after.glyphs[id], before.glyphs[id], font.glyphs[id]) !== font.glyphs[id];
  return (
    (before.kerning !== after.kerning && font.kerning === after.kerning) ||
    Object.keys(after.glyphs).some(isGlyphRevertible) ||
    Object.keys(before.glyphs).some(isGlyphRevertible) ||
    mergeFont(font, change, font.glyphs) !== font
  );
}

/**
 * Returns `font` itself when no part of `change` can be reverted. A glyph stays as it is when
 * reverting it would break a reference, as removing a pasted glyph that was kerned since would.
 */
export function revertChange(font: Font, change: FontChange): Font {
  const { before, after } = change;
  const keptIds = new Set<GlyphId>();
  for (;;) {
    const glyphs = mergeRecord(
      after.glyphs,
      before.glyphs,
      font.glyphs,
      (base, target, current, id) =>
        keptIds.has(id) ? current : mergeGlyph(base, target, current),
    );
    const revertedFont = mergeFont(font, change, glyphs);
    const problems = revertedFont === font ? [] : listReferenceProblems(revertedFont);
    if (problems.length === 0) return revertedFont;

    const conflictingIds = problems
      .flatMap((problem) => problem.glyphIds)
      .filter((id) => glyphs[id] !== font.glyphs[id]);
    if (conflictingIds.length === 0) return font;
    for (const id of conflictingIds) keptIds.add(id);
  }
}
