import { getGlyphStatus } from './composition/missing-parts';
import { isSpaceGlyph } from './glyph-lookup';
import type { Font } from './types';

export interface DrawingProgress {
  readonly glyphCount: number;
  /** Drawn glyphs and those built from them. */
  readonly drawnGlyphCount: number;
}

/** Spaces need no drawing, so they are in neither count. Resolves no outline. */
export function getDrawingProgress(font: Font): DrawingProgress {
  const glyphs = Object.values(font.glyphs).filter((glyph) => !isSpaceGlyph(glyph));
  const drawnGlyphs = glyphs.filter((glyph) => getGlyphStatus(font, glyph.id) !== 'empty');
  return { glyphCount: glyphs.length, drawnGlyphCount: drawnGlyphs.length };
}
