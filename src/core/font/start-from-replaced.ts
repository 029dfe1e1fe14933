import { createTranslation } from '../geometry/transform';
import { appendPlacedGlyphs, type PlacedGlyph } from './composition/decompose';
import { listReplacedGlyphIds } from './feature-lookup';
import { updateGlyph } from './glyph-edits';
import { getKerningValue } from './kerning-lookup';
import { resolveGlyph } from './resolve-glyph';
import type { Font, GlyphId } from './types';

/** Fills a ligature or alternate with the glyphs that it replaces, spaced as they are in text. */
export function startFromReplacedGlyphs(font: Font, glyphId: GlyphId): Font {
  const sourceIds = listReplacedGlyphIds(font.features, glyphId);
  const placedGlyphs: PlacedGlyph[] = [];
  let x = 0;
  sourceIds.forEach((sourceId, index) => {
    const glyph = resolveGlyph(font, sourceId);
    const nextId = sourceIds[index + 1];
    placedGlyphs.push({ glyph, transform: createTranslation(x, 0) });
    x += glyph.advanceWidth + (nextId ? getKerningValue(font.kerning, sourceId, nextId) : 0);
  });
  return updateGlyph(font, glyphId, (glyph) => ({
    ...appendPlacedGlyphs(glyph, placedGlyphs),
    advanceWidth: glyph.isMark ? glyph.advanceWidth : Math.max(0, x),
  }));
}
