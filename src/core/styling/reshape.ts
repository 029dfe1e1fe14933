/** What the weight, slant and size edits share: applying one change to every part of a glyph. */
import { flattenGlyph } from '../font/layer-edits';
import { transformPointRecord } from '../font/glyph-transform';
import type { Font, Glyph, GlyphId } from '../font/types';
import { composeTransforms, invertTransform } from '../geometry/transform';
import type { Transform } from '../geometry/types';

/** Rounding keeps an unscaled component's matrix exactly the identity. */
const MATRIX_PRECISION = 1e6;

/** Offsetting a layer that cuts others would move its edges the wrong way, so it is applied first. */
export function applyCuttingLayers(glyph: Glyph, unitScale: number): Glyph {
  const hasCuttingLayer = glyph.layers.some(
    ({ isVisible, booleanMode, shapes }) =>
      isVisible && shapes.length > 0 && booleanMode !== 'none' && booleanMode !== 'unite',
  );
  return hasCuttingLayer ? flattenGlyph(glyph, unitScale) : glyph;
}

function roundTransform([a, b, c, d, e, f]: Transform): Transform {
  const round = (value: number) => Math.round(value * MATRIX_PRECISION) / MATRIX_PRECISION || 0;
  return [round(a), round(b), round(c), round(d), round(e), round(f)];
}

/**
 * Moves the components, anchors and mark offsets of `glyph`, for an edit that changes every glyph
 * of `font` by its own transform. A component's glyph already holds that change.
 */
export function transformAttachments(
  font: Font,
  glyph: Glyph,
  getTransform: (glyph: Glyph) => Transform,
): Glyph {
  const transform = getTransform(glyph);
  const [a, b, c, d] = transform;
  const undoTransform = (glyphId: GlyphId) =>
    invertTransform(getTransform(font.glyphs[glyphId] ?? glyph));
  return {
    ...glyph,
    components: glyph.components.map((component) => {
      const original = composeTransforms(undoTransform(component.glyphId), component.transform);
      return { ...component, transform: roundTransform(composeTransforms(original, transform)) };
    }),
    anchors: transformPointRecord(glyph.anchors, transform),
    markOffsets: transformPointRecord(glyph.markOffsets, [a, b, c, d, 0, 0]),
  };
}
