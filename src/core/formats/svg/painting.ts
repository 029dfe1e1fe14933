/** Converts paints to filled shapes: fill rule, stroke outlines, clips and white counters. */
import { combineOutlines, removeOverlaps, splitIntoShapes } from '../../geometry/booleans';
import { doBoundsOverlap, getOutlineBounds, getPointBounds } from '../../geometry/bounds';
import { strokePath } from '../../geometry/stroke-path';
import { transformContour, transformOutline } from '../../geometry/transform';
import type { Bounds, Outline } from '../../geometry/types';
import type { Task } from '../../runtime/task';
import { isBlack, isDark, isWhite } from './colors';
import { containsBounds, getHeight, getWidth } from './extents';
import { createComplexityError, MAX_SHAPE_COUNT } from './limits';
import { getWeightedMedian } from './median';
import { getMeanScale, isRectangle } from './paints';
import type { ArtworkShape, Clip, IndexedPaint, Paint } from './types';

/** The size of a typical contour in units per 1000 em. */
const TYPICAL_CONTOUR_SIZE = 500;
/** Keeps scaled coordinates within the integer range of the boolean operations. */
const MAX_COORDINATE_IN_UNITS = 1e6;

/** Root units per unit of a 1000-unit em. It scales the tolerances of the geometry functions. */
export function estimateUnitScale(paints: readonly Paint[]): number {
  let maxCoordinate = Number.EPSILON;
  const sizes = paints.flatMap(({ contours, transform, stroke }) => {
    const strokeWidth = (stroke?.width ?? 0) * getMeanScale(transform);
    return contours.map((contour) => {
      const bounds = getPointBounds(transformContour(contour, transform).points)!;
      const { xMin, yMin, xMax, yMax } = bounds;
      maxCoordinate = Math.max(maxCoordinate, -xMin, -yMin, xMax, yMax, strokeWidth);
      return { value: Math.max(getWidth(bounds), getHeight(bounds)) + strokeWidth, weight: 1 };
    });
  });
  const typicalSize = sizes.length > 0 ? getWeightedMedian(sizes) : 0;
  return Math.max(typicalSize / TYPICAL_CONTOUR_SIZE, maxCoordinate / MAX_COORDINATE_IN_UNITS);
}

function getUnclippedRegion(paint: Paint, unitScale: number): Outline {
  const { contours, transform, stroke, fillRule } = paint;
  if (stroke) {
    const outline = strokePath(contours, stroke, unitScale / getMeanScale(transform));
    return transformOutline(outline, transform);
  }
  // A fill closes each open subpath with a line.
  const closedContours = contours.map(({ points }) => ({ closed: true, points }));
  return removeOverlaps(transformOutline(closedContours, transform), unitScale, fillRule);
}

/** All paints of a group share its clip, and a document has one `unitScale`. */
const clipRegions = new WeakMap<Clip, Outline>();

function getClipRegion(clip: Clip, unitScale: number): Outline {
  const clipRegion =
    clipRegions.get(clip) ??
    clip.paints.reduce((region: Outline, paint) => {
      const operation = clip.usesLuminance && isDark(paint.color) ? 'subtract' : 'unite';
      return combineOutlines(region, getRegion(paint, unitScale), operation, unitScale);
    }, []);
  clipRegions.set(clip, clipRegion);
  return clipRegion;
}

/** True for the usual frame or artboard clip, which cuts nothing from `bounds`. */
function isEnclosingFrame({ paints, usesLuminance }: Clip, bounds: Bounds): boolean {
  const frame = paints[0]!;
  const isOneShape = !usesLuminance && paints.length === 1;
  return isOneShape && isRectangle(frame) && containsBounds(frame.bounds, bounds);
}

function getRegion(paint: Paint, unitScale: number): Outline {
  let region = getUnclippedRegion(paint, unitScale);
  for (const clip of paint.clips) {
    const bounds = getOutlineBounds(region);
    if (!bounds || isEnclosingFrame(clip, bounds)) continue;
    region = combineOutlines(region, getClipRegion(clip, unitScale), 'intersect', unitScale);
  }
  return region;
}

function createShapes(
  outline: Outline,
  source: Omit<ArtworkShape, 'contours' | 'bounds'>,
): ArtworkShape[] {
  return splitIntoShapes(outline).map((contours) => ({
    ...source,
    contours,
    bounds: getOutlineBounds(contours)!,
  }));
}

function eraseRegion(shapes: readonly ArtworkShape[], region: Outline, unitScale: number) {
  const bounds = getOutlineBounds(region);
  return shapes.flatMap((shape) =>
    bounds && doBoundsOverlap(shape.bounds, bounds)
      ? createShapes(combineOutlines(shape.contours, region, 'subtract', unitScale), shape)
      : [shape],
  );
}

/** Applies `paints` in order. A white paint erases; any other adds shapes of its color. */
export function* paintShapes(
  paints: readonly IndexedPaint[],
  unitScale: number,
): Task<ArtworkShape[]> {
  let shapes: ArtworkShape[] = [];
  for (const [index, paint] of paints.entries()) {
    yield index / paints.length;
    const region = getRegion(paint, unitScale);
    const { paintIndex, partIndex } = paint;
    if (isWhite(paint.color)) {
      shapes = eraseRegion(shapes, region, unitScale);
    } else {
      const color = isBlack(paint.color) ? null : paint.color;
      for (const shape of createShapes(region, { color, paintIndex, partIndex }))
        shapes.push(shape);
    }
    if (shapes.length > MAX_SHAPE_COUNT) throw createComplexityError();
  }
  return shapes;
}
