import { getPointBounds } from '../../geometry/bounds';
import { offsetOutline } from '../../geometry/offset';
import {
  createScaling,
  transformOutline,
  transformPoint,
  translateOutline,
} from '../../geometry/transform';
import type { Outline } from '../../geometry/types';
import type { ResolvedGlyph } from '../resolved-types';
import type { FontMetrics } from '../types';
import { getUnitScale } from '../units';
import { deriveGeometry, mapColorLayers, type GlyphGeometry } from './glyph-geometry';
import { getKanaFrame } from './guides';
import { measureStrokeWidth } from '../../geometry/stroke-width';

/** The outline's scale. Restoring the stroke width brings the result to about 80%. */
const SMALL_KANA_SCALE = 0.78;

/**
 * Scales the kana towards the bottom center of the frame and thickens it to its original stroke
 * width. The offset is costly, so it waits until the outline is read.
 */
export function deriveSmallKana(source: ResolvedGlyph, metrics: FontMetrics): GlyphGeometry {
  const unitScale = getUnitScale(metrics);
  const { xMin, yMin, xMax, yMax } = source.bounds!;
  const pivot = { x: source.advanceWidth / 2, y: getKanaFrame(metrics).inner.yMin };
  const scaling = createScaling(SMALL_KANA_SCALE, SMALL_KANA_SCALE, pivot);
  const distance = (measureStrokeWidth(source.outline, unitScale) * (1 - SMALL_KANA_SCALE)) / 2;
  const shrink = (outline: Outline) =>
    offsetOutline(transformOutline(outline, scaling), distance, unitScale);
  const margin = distance / SMALL_KANA_SCALE;
  const corners = [
    { x: xMin - margin, y: yMin - margin },
    { x: xMax + margin, y: yMax + margin },
  ];
  return {
    advanceWidth: source.advanceWidth,
    bounds: getPointBounds(corners.map((corner) => transformPoint(corner, scaling))),
    construction: { kind: 'derived', sources: [source], sharesSpacing: false },
    getOutline: () => shrink(source.outline),
    getColorLayers: () => mapColorLayers(source, shrink),
  };
}

/** ゛ and ゜ stand in the upper left corner of a frame of their own. */
export function deriveSpacingVoicingMark(mark: ResolvedGlyph, metrics: FontMetrics): GlyphGeometry {
  const { inner } = getKanaFrame(metrics);
  const { xMin, yMax } = mark.bounds!;
  const move = (outline: Outline) =>
    translateOutline(outline, inner.xMin - xMin, inner.yMax - yMax);
  return deriveGeometry(mark, move, metrics.unitsPerEm);
}
