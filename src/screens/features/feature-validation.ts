import {
  MAX_LIGATURE_COMPONENT_COUNT,
  MIN_LIGATURE_COMPONENT_COUNT,
} from '@/core/font/feature-edits';
import type { Font, GlyphId, Ligature } from '@/core/font/types';

/** `editedLigature` is the rule being changed, if any. */
export function validateLigature(
  font: Font,
  componentIds: readonly GlyphId[],
  editedLigature?: Ligature,
): string | null {
  if (
    componentIds.length < MIN_LIGATURE_COMPONENT_COUNT ||
    componentIds.length > MAX_LIGATURE_COMPONENT_COUNT
  ) {
    return `Enter ${MIN_LIGATURE_COMPONENT_COUNT} to ${MAX_LIGATURE_COMPONENT_COUNT} letters.`;
  }
  if (editedLigature && componentIds.includes(editedLigature.glyphId))
    return 'A ligature can’t contain itself.';
  const isDuplicate = font.features.ligatures.some(
    (ligature) =>
      ligature !== editedLigature && ligature.componentIds.join() === componentIds.join(),
  );
  return isDuplicate ? 'These letters already have a ligature.' : null;
}

export function validateSingleGlyph(glyphIds: readonly GlyphId[]): string | null {
  return glyphIds.length === 1 ? null : 'Enter one letter.';
}
