/** What the editor's canvas fills. */
import { flattenLayers, listPaintedLayers, resolveColorLayers } from '../font/layer-resolution';
import { resolveGlyph } from '../font/resolve-glyph';
import type { ResolvedGlyph } from '../font/resolved-types';
import { hasClosedContour } from '../font/shapes';
import type { Font, Glyph, Layer, Shape } from '../font/types';
import type { Outline } from '../geometry/types';
import { memoizeByIdentity } from '../runtime/memoize';
import { transformShape } from './shape-edits';

export interface InkLayer extends Pick<Layer, 'color' | 'booleanMode' | 'shapes'> {
  /** Strokes in progress are drawn into this layer. */
  readonly isActive: boolean;
}

const wrapOutline = memoizeByIdentity((contours: Outline): readonly Shape[] => [{ contours }]);

export function listResolvedInk(glyph: Pick<ResolvedGlyph, 'colorLayers' | 'outline'>): InkLayer[] {
  return listPaintedLayers(glyph).map(({ color, outline }) => ({
    color,
    booleanMode: 'none',
    shapes: wrapOutline(outline),
    isActive: false,
  }));
}

/**
 * At rest, a glyph with boolean modes shows the geometry that is exported. During a gesture, and
 * without modes, its layers are drawn as they are, with `activeLayer` in place of the stored one.
 */
export function listLayerInk(
  glyph: Glyph,
  activeLayer: Layer,
  isEditing: boolean,
  unitScale: number,
): InkLayer[] {
  const visibleLayers = glyph.layers.filter(({ isVisible }) => isVisible);
  if (!isEditing && visibleLayers.some(({ booleanMode }) => booleanMode !== 'none')) {
    return listResolvedInk({
      colorLayers: resolveColorLayers(glyph.layers, unitScale),
      outline: flattenLayers(glyph.layers, unitScale),
    });
  }
  return visibleLayers.map((layer) => {
    const isActive = layer.id === activeLayer.id;
    const { color, booleanMode, shapes } = isActive ? activeLayer : layer;
    // As in `flattenLayers`, an empty layer intersects nothing away.
    const isInert = booleanMode === 'intersect' && !hasClosedContour(shapes);
    return { color, booleanMode: isInert ? 'none' : booleanMode, shapes, isActive };
  });
}

/** The glyph's components, which the tools do not edit. */
export function listComponentInk(font: Font, glyph: Glyph): InkLayer[] {
  return glyph.components
    .filter(({ glyphId }) => glyphId in font.glyphs)
    .flatMap(({ glyphId, transform }) =>
      listResolvedInk(resolveGlyph(font, glyphId)).map((layer) => ({
        ...layer,
        shapes: layer.shapes.map((shape) => transformShape(shape, transform)),
      })),
    );
}
