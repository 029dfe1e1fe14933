/** Turns built glyphs and components into layers that the user can edit. */
import { createTranslation, IDENTITY_TRANSFORM, transformOutline } from '../../geometry/transform';
import type { Transform } from '../../geometry/types';
import { createLayer } from '../create-glyph';
import { updateGlyph } from '../glyph-edits';
import { listPaintedLayers } from '../layer-resolution';
import { resolveGlyph } from '../resolve-glyph';
import type { ResolvedGlyph } from '../resolved-types';
import { createShapes } from '../shapes';
import type { Color, Component, Font, Glyph, GlyphId, Layer, Shape } from '../types';

export interface PlacedGlyph {
  readonly glyph: ResolvedGlyph;
  readonly transform: Transform;
}

/** Layers numbered from `firstId`. Neighbors of one color share a layer and stay separate shapes. */
function createLayersFromGlyphs(placedGlyphs: readonly PlacedGlyph[], firstId: number): Layer[] {
  const groups: { color: Color | null; shapes: Shape[] }[] = [];
  for (const { glyph, transform } of placedGlyphs) {
    for (const { color, outline } of listPaintedLayers(glyph)) {
      const shapes = createShapes(transformOutline(outline, transform));
      const last = groups[groups.length - 1];
      if (last && last.color === color) last.shapes.push(...shapes);
      else if (shapes.length > 0) groups.push({ color, shapes });
    }
  }
  return groups.map((group, index) => ({ ...createLayer(firstId + index), ...group }));
}

function listPlacedGlyphs(glyph: ResolvedGlyph): PlacedGlyph[] {
  if (glyph.construction?.kind !== 'composite') return [{ glyph, transform: IDENTITY_TRANSFORM }];
  return glyph.construction.parts.map((part) => ({
    glyph: part.glyph,
    transform: createTranslation(part.offset.x, part.offset.y),
  }));
}

/** Adds the placed glyphs above the glyph's own shapes, which are all kept. */
export function appendPlacedGlyphs(glyph: Glyph, placedGlyphs: readonly PlacedGlyph[]): Glyph {
  const usedLayers = glyph.layers.filter(({ shapes }) => shapes.length > 0);
  const firstId = Math.max(0, ...usedLayers.map(({ id }) => id)) + 1;
  const layers = [...usedLayers, ...createLayersFromGlyphs(placedGlyphs, firstId)];
  return layers.length > 0 ? { ...glyph, layers } : glyph;
}

/** Replaces the components that satisfy `isDecomposed` with their outlines. */
export function decomposeComponents(
  font: Font,
  glyphId: GlyphId,
  isDecomposed: (component: Component) => boolean = () => true,
): Font {
  return updateGlyph(font, glyphId, (glyph) => {
    const placedGlyphs = glyph.components.filter(isDecomposed).map((component) => ({
      glyph: resolveGlyph(font, component.glyphId),
      transform: component.transform,
    }));
    if (placedGlyphs.length === 0) return glyph;
    const components = glyph.components.filter((component) => !isDecomposed(component));
    return { ...appendPlacedGlyphs(glyph, placedGlyphs), components };
  });
}

/** Gives a built glyph, or one with components, outlines of its own. It looks the same afterwards. */
export function decomposeGlyph(font: Font, glyphId: GlyphId): Font {
  const resolved = resolveGlyph(font, glyphId);
  if (resolved.status !== 'built') return decomposeComponents(font, glyphId);
  return updateGlyph(font, glyphId, (glyph) => ({
    ...appendPlacedGlyphs(glyph, listPlacedGlyphs(resolved)),
    advanceWidth: glyph.isMark ? glyph.advanceWidth : resolved.advanceWidth,
    markOffsets: {},
  }));
}
