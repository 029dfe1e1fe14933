/** Callers check the new value first, with `validateGlyphName` or `validateCodePoint`. */
import { getCategory } from '../characters/properties';
import { updateGlyph } from './glyph-edits';
import type { Font, GlyphId } from './types';

export function renameGlyph(font: Font, glyphId: GlyphId, name: string): Font {
  return updateGlyph(font, glyphId, (glyph) =>
    glyph.name === name
      ? glyph
      : { ...glyph, name, ...(glyph.source && { source: { ...glyph.source, name } }) },
  );
}

export function setGlyphCodePoint(font: Font, glyphId: GlyphId, codePoint: number | null): Font {
  return updateGlyph(font, glyphId, (glyph) => {
    if (glyph.codePoint === codePoint) return glyph;
    const isMark = codePoint === null ? glyph.isMark : getCategory(codePoint) === 'mark';
    return { ...glyph, codePoint, isMark };
  });
}
