import { getOutlineBounds } from '../../geometry/bounds';
import { getDeterminant, transformOutline } from '../../geometry/transform';
import type { Outline, Transform } from '../../geometry/types';
import { flattenLayers, resolveColorLayers } from '../layer-resolution';
import type { ResolvedGlyph } from '../resolved-types';
import type { Glyph } from '../types';
import { createOutlineGeometry, mapColorLayers, type GlyphGeometry } from './glyph-geometry';
import { mergeGeometry } from './merge-geometry';

export interface ResolvedComponent {
  readonly glyph: ResolvedGlyph;
  readonly transform: Transform;
}

function transformComponent({ glyph, transform }: ResolvedComponent): GlyphGeometry {
  const applyTransform = (outline: Outline) =>
    getDeterminant(transform) === 0 ? [] : transformOutline(outline, transform);
  return {
    ...createOutlineGeometry(applyTransform(glyph.outline), glyph.advanceWidth),
    getColorLayers: () => mapColorLayers(glyph, applyTransform),
  };
}

/** The glyph's own layers, united with its components. */
export function createDrawnGeometry(
  glyph: Glyph,
  components: readonly ResolvedComponent[],
  unitScale: number,
): GlyphGeometry {
  const outline = flattenLayers(glyph.layers, unitScale);
  const layers: GlyphGeometry = {
    advanceWidth: glyph.advanceWidth,
    bounds: getOutlineBounds(outline),
    getOutline: () => outline,
    getColorLayers: () => resolveColorLayers(glyph.layers, unitScale),
  };
  if (components.length === 0) return layers;
  return mergeGeometry(
    [layers, ...components.map(transformComponent)],
    glyph.advanceWidth,
    unitScale,
  );
}
