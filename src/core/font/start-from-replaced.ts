import { createTranslation } from '../geometry/transform';
import { createLayersFromGlyph } from './composition/decompose';
import { createLayer } from './create-glyph';
import { listReplacedGlyphIds } from './feature-lookup';
import { updateGlyph } from './glyph-edits';
import { getGlyph } from './glyph-lookup';
import { transformLayers } from './glyph-transform';
import { getKerningValue } from './kerning-lookup';
import { resolveGlyph } from './resolve-glyph';
import type { Font, GlyphId, Layer } from './types';

function isPlainLayer(layer: Layer): boolean {
  return layer.isVisible && layer.color === null && ['none', 'unite'].includes(layer.booleanMode);
}

/** Keeps strokes separate where possible. Boolean layers are applied, or they would cut a neighbor. */
function copyLayers(font: Font, glyphId: GlyphId): readonly Layer[] {
  const { layers, components } = getGlyph(font, glyphId);
  const resolved = resolveGlyph(font, glyphId);
  const isPlain = resolved.status === 'drawn' && components.length === 0 && layers.every(isPlainLayer);
  return isPlain ? layers : createLayersFromGlyph(resolved);
}

/** Fills a ligature or alternate with the glyphs that it replaces, spaced as they are in text. */
export function startFromReplacedGlyphs(font: Font, glyphId: GlyphId): Font {
  const sourceIds = listReplacedGlyphIds(font.features, glyphId);
  const copiedLayers: Layer[] = [];
  let advanceWidth = 0;
  sourceIds.forEach((sourceId, index) => {
    const nextId = sourceIds[index + 1];
    copiedLayers.push(...transformLayers(copyLayers(font, sourceId), createTranslation(advanceWidth, 0)));
    advanceWidth += resolveGlyph(font, sourceId).advanceWidth + (nextId ? getKerningValue(font.kerning, sourceId, nextId) : 0);
  });
  const layers = copiedLayers.every(isPlainLayer)
    ? [{ ...createLayer(1), shapes: copiedLayers.flatMap((layer) => layer.shapes) }]
    : copiedLayers.map((layer, index) => ({ ...layer, id: index + 1 }));
  return updateGlyph(font, glyphId, (glyph) => ({
    ...glyph,
    layers,
    advanceWidth: glyph.isMark ? glyph.advanceWidth : Math.max(0, advanceWidth),
  }));
}
