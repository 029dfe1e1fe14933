/**
 * A source fills all contours of a glyph together with the nonzero rule, whereas the model unites
 * separately filled shapes and components. The two agree unless opposite directions overlap.
 */
import type { Shape } from '../../font/types';
import { doBoundsOverlap, getPointBounds } from '../../geometry/bounds';
import type { Bounds, Contour } from '../../geometry/types';
import { canSelfIntersect } from './self-intersection';

export interface ContourExtent {
  /** Of the control points. */
  readonly bounds: Bounds;
  /** The signed area of the control polygon; 0 for an open contour. */
  readonly area: number;
}

export function getContourExtent({ closed, points }: Contour): ContourExtent {
  let doubledArea = 0;
  let previous = points[points.length - 1]!;
  for (let index = 0; closed && index < points.length; index++) {
    const point = points[index]!;
    doubledArea += previous.x * point.y - point.x * previous.y;
    previous = point;
  }
  return { bounds: getPointBounds(points)!, area: doubledArea / 2 };
}

/** The extent of the largest contour, which runs in the direction that fills. */
export function getOuterExtent(contours: readonly Contour[]): ContourExtent | undefined {
  let outer: ContourExtent | undefined;
  for (const extent of contours.map(getContourExtent)) {
    if (!outer || Math.abs(extent.area) > Math.abs(outer.area)) outer = extent;
  }
  return outer;
}

/** Whether two contours that do not intersect themselves could cancel under the nonzero rule. */
export function canCancel(first: ContourExtent, second: ContourExtent): boolean {
  return first.area * second.area < 0 && doBoundsOverlap(first.bounds, second.bounds);
}

/**
 * Splits `contours` into as many shapes as keep the filled area the same. Each shape is a run of
 * consecutive contours, so the contour order, on which interpolation depends, is unchanged.
 */
export function groupIntoShapes(contours: readonly Contour[]): Shape[] {
  if (contours.length < 2) return contours.length === 0 ? [] : [{ contours }];
  const extents = contours.map(getContourExtent);
  const selfIntersections: boolean[] = [];
  const isSelfIntersecting = (index: number) =>
    (selfIntersections[index] ??= canSelfIntersect(contours[index]!));

  /** The sign of the area says nothing about a contour that winds in both directions. */
  function mustShareShape(firstIndex: number, secondIndex: number): boolean {
    const first = extents[firstIndex]!;
    const second = extents[secondIndex]!;
    if (!doBoundsOverlap(first.bounds, second.bounds)) return false;
    if (canCancel(first, second)) return true;
    return isSelfIntersecting(firstIndex) || isSelfIntersecting(secondIndex);
  }

  const shapes: Shape[] = [];
  let startIndex = 0;
  let endIndex = 0;
  contours.forEach((_, index) => {
    endIndex = Math.max(endIndex, index);
    for (let otherIndex = endIndex + 1; otherIndex < extents.length; otherIndex++) {
      if (mustShareShape(index, otherIndex)) endIndex = otherIndex;
    }
    if (index < endIndex) return;
    shapes.push({ contours: contours.slice(startIndex, index + 1) });
    startIndex = index + 1;
  });
  return shapes;
}
