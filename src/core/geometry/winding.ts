import { flattenContour } from './flatten';
import type { Outline, Point } from './types';

/** How many times the closed `polygon` runs counter-clockwise around `point`. */
export function getPolygonWinding(polygon: readonly Point[], { x, y }: Point): number {
  let winding = 0;
  let start = polygon[polygon.length - 1]!;
  for (let index = 0; index < polygon.length; index++) {
    const end = polygon[index]!;
    if (start.y <= y !== end.y <= y) {
      const crossingX = start.x + ((y - start.y) / (end.y - start.y)) * (end.x - start.x);
      if (crossingX > x) winding += end.y > start.y ? 1 : -1;
    }
    start = end;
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
