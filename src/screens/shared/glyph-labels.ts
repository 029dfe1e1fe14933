import { getGlyph, getGlyphLabel } from '@/core/font/glyph-lookup';
import type { Font, GlyphId } from '@/core/font/types';
import { formatList } from '@/ui/format';

export function getGlyphLabelById(font: Font, glyphId: GlyphId): string {
  return getGlyphLabel(getGlyph(font, glyphId));
}

/** Formats `f and i`, or `a, b and 24 more` when there are more than `maxCount`. */
export function formatGlyphLabels(
  font: Font,
  glyphIds: readonly GlyphId[],
  maxCount?: number,
): string {
  return formatList(
    glyphIds.map((glyphId) => getGlyphLabelById(font, glyphId)),
    maxCount,
  );
}
