/** Fits a drawn letter to the guides without changing its stroke width. */
import { SMALL_KANA } from '../characters/kana';
import { getCategory, getScript } from '../characters/properties';
import { findBaseCodePoint } from '../font/composition/base-character';
import { getKanaFrame } from '../font/composition/guides';
import { putGlyphs } from '../font/glyph-edits';
import { getGlyph } from '../font/glyph-lookup';
import { transformGlyph } from '../font/glyph-transform';
import { flattenLayers } from '../font/layer-resolution';
import type { Font, FontMetrics, Glyph, GlyphId, Shape } from '../font/types';
import { getUnitScale } from '../font/units';
import { removeOverlaps } from '../geometry/booleans';
import { getBoundsCenter, getOutlineBounds } from '../geometry/bounds';
import { offsetOutline } from '../geometry/offset';
import { measureStrokeWidth } from '../geometry/stroke-width';
import { createScaling, createTranslation } from '../geometry/transform';
import type { Bounds, Transform } from '../geometry/types';
import { findLetterHeights } from './letter-heights';
import { applyCuttingLayers } from './reshape';

/** A drawing that needs a factor outside this range is unfinished or a deliberate exception. */
const MIN_SCALE = 0.3;
const MAX_SCALE = 3.5;
/** A smaller change of size changes the stroke width too little to be worth an offset. */
const MIN_OFFSET_SCALE_CHANGE = 0.02;
/** A letter that reaches below the baseline by this fraction of its top has a tail. */
const TAIL_RATIO = 0.18;

/** The size that a drawing has and should have, and where it belongs. */
interface Fit {
  readonly size: number;
  readonly targetSize: number;
  readonly getTranslation: (bounds: Bounds) => Transform;
}

function planKanaFit({ xMin, yMin, xMax, yMax }: Bounds, metrics: FontMetrics): Fit {
  const { inner } = getKanaFrame(metrics);
  const target = getBoundsCenter(inner);
  return {
    size: Math.max(xMax - xMin, yMax - yMin),
    targetSize: inner.yMax - inner.yMin,
    getTranslation: (bounds) => {
      const center = getBoundsCenter(bounds);
      return createTranslation(target.x - center.x, target.y - center.y);
    },
  };
}

function planFit(codePoint: number, bounds: Bounds, metrics: FontMetrics): Fit | null {
  if (getScript(codePoint) === 'kana') {
    const isFullSize =
      getCategory(codePoint) === 'caselessLetter' &&
      !SMALL_KANA.includes(String.fromCodePoint(codePoint));
    return isFullSize ? planKanaFit(bounds, metrics) : null;
  }
  const heights = findLetterHeights(codePoint, metrics);
  if (!heights) return null;
  const tailRatio = bounds.yMax > 0 ? -bounds.yMin / bounds.yMax : 0;
  const tailBottom = Math.max(-tailRatio * heights.top, metrics.descender);
  const bottom = heights.bottom ?? (tailRatio > TAIL_RATIO ? tailBottom : 0);
  return {
    size: bounds.yMax - bounds.yMin,
    targetSize: heights.top - bottom,
    getTranslation: ({ yMin }) => createTranslation(0, bottom - yMin),
  };
}

/** Gives a shape that was scaled by `scale` its earlier stroke width. */
function restoreStrokeWidth(shape: Shape, scale: number, unitScale: number): Shape {
  if (!shape.contours.every((contour) => contour.closed)) return shape;
  const outline = removeOverlaps(shape.contours, unitScale);
  const distance = (measureStrokeWidth(outline, unitScale) * (1 / scale - 1)) / 2;
  const contours = offsetOutline(outline, distance, unitScale);
  return contours.length > 0 ? { contours } : shape;
}

function measureBounds(glyph: Glyph, unitScale: number): Bounds | null {
  return getOutlineBounds(flattenLayers(glyph.layers, unitScale));
}

function resizeKeepingStrokes(glyph: Glyph, bounds: Bounds, scale: number, unitScale: number) {
  const scaling = createScaling(scale, scale, getBoundsCenter(bounds));
  const scaledGlyph = transformGlyph(applyCuttingLayers(glyph, unitScale), scaling);
  const layers = scaledGlyph.layers.map((layer) => ({
    ...layer,
    shapes: layer.shapes.map((shape) => restoreStrokeWidth(shape, scale, unitScale)),
  }));
  return { ...scaledGlyph, layers };
}

/** Leaves a glyph alone when it has no standard height. Its side bearings are the caller's to set. */
export function evenOutGlyphSize(font: Font, glyphId: GlyphId): Font {
  const unitScale = getUnitScale(font.metrics);
  const glyph = getGlyph(font, glyphId);
  const codePoint = findBaseCodePoint(font, glyph);
  const bounds = measureBounds(glyph, unitScale);
  if (codePoint === null || !bounds || glyph.components.length > 0) return font;
  const fit = planFit(codePoint, bounds, font.metrics);
  if (!fit) return font;

  // The center lines are scaled, and they are one stroke width shorter than the ink.
  const strokeWidth = measureStrokeWidth(flattenLayers(glyph.layers, unitScale), unitScale);
  const scale = (fit.targetSize - strokeWidth) / (fit.size - strokeWidth);
  if (!(scale >= MIN_SCALE && scale <= MAX_SCALE)) return font;
  const resizedGlyph =
    Math.abs(scale - 1) < MIN_OFFSET_SCALE_CHANGE
      ? glyph
      : resizeKeepingStrokes(glyph, bounds, scale, unitScale);

  // Tapered ends and uneven strokes leave a small difference, which plain scaling removes.
  const resizedBounds = measureBounds(resizedGlyph, unitScale)!;
  const correction = fit.targetSize / planFit(codePoint, resizedBounds, font.metrics)!.size;
  const correctedGlyph = transformGlyph(
    resizedGlyph,
    createScaling(correction, correction, getBoundsCenter(resizedBounds)),
  );
  const translation = fit.getTranslation(measureBounds(correctedGlyph, unitScale)!);
  return putGlyphs(font, [transformGlyph(correctedGlyph, translation)]);
}
