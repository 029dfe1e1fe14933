import { listReplacedGlyphIds } from '@/core/font/feature-lookup';
import { getGlyph } from '@/core/font/glyph-lookup';
import type { Font, GlyphId } from '@/core/font/types';

/** The characters that a ligature or alternate replaces. A glyph with a character needs none. */
export function getTemplateText(font: Font, glyphId: GlyphId): string | undefined {
  if (getGlyph(font, glyphId).codePoint !== null) return undefined;
  const codePoints = listReplacedGlyphIds(font.features, glyphId).flatMap(
    (id) => getGlyph(font, id).codePoint ?? [],
  );
  return String.fromCodePoint(...codePoints);
}
