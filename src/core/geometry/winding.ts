import { flattenContour } from './flatten';
import type { Outline, Point } from './types';

/**
 * How many times the closed `polygon` runs counter-clockwise around `point`. For a point on the
 * polygon, pass its edge's `ignoredEdgeIndex` to get the winding number on that edge's +x side.
 */
export function getPolygonWinding(
  polygon: readonly Point[],
  { x, y }: Point,
  ignoredEdgeIndex = -1,
): number {
  let winding = 0;
  let end = polygon[0]!;
  for (let index = polygon.length - 1; index >= 0; index--) {
    const start = polygon[index]!;
    if (start.y <= y !== end.y <= y && index !== ignoredEdgeIndex) {
      const crossingX = start.x + ((y - start.y) / (end.y - start.y)) * (end.x - start.x);
      if (crossingX > x) winding += end.y > start.y ? 1 : -1;
    }
    end = start;
  }
  return winding;
}

/** Tests `point` against the closed contours, flattened at `tolerance`, with the nonzero rule. */
export function isPointInOutline(outline: Outline, point: Point, tolerance: number): boolean {
  let winding = 0;
  for (const contour of outline) {
    if (contour.closed) winding += getPolygonWinding(flattenContour(contour, tolerance), point);
  }
  return winding !== 0;
}
