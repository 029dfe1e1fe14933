import type { Shape } from '../font/types';
import { getSignedArea } from '../geometry/area';
import { flattenContour } from '../geometry/flatten';
import { reverseContour } from '../geometry/segments';
import type { Contour, Point } from '../geometry/types';
import { getPolygonWinding } from '../geometry/winding';
import { replaceContour, type ContourAddress } from './contour-nodes';

/** Units per 1000 em. */
const FLATTENING_TOLERANCE = 0.5;

/** The winding number of `shape` around `polygon` if its fill covers all of it, and otherwise 0. */
function getCoveringWinding(shape: Shape, polygon: readonly Point[], tolerance: number): number {
  const boundaries = shape.contours
    .filter(({ closed }) => closed)
    .map((contour) => flattenContour(contour, tolerance));
  const [winding = 0, ...otherWindings] = polygon.map((vertex) =>
    boundaries.reduce((sum, boundary) => sum + getPolygonWinding(boundary, vertex), 0),
  );
  const isCovered =
    otherWindings.every((other) => other === winding) &&
    boundaries.flat().every((vertex) => getPolygonWinding(polygon, vertex) === 0);
  return isCovered ? winding : 0;
}

function orientContour(contour: Contour, direction: number): Contour {
  return getSignedArea(contour) * direction < 0 ? reverseContour(contour) : contour;
}

/**
 * Replaces the open contour at `address` with `closedContour`. Inside the fill of another shape it
 * would be invisible, so there it becomes a counter of that shape, as the inside of an "o".
 */
export function closeContour(
  shapes: readonly Shape[],
  address: ContourAddress,
  closedContour: Contour,
  unitScale: number,
): readonly Shape[] {
  const tolerance = FLATTENING_TOLERANCE * unitScale;
  const polygon = flattenContour(closedContour, tolerance);
  const otherShapes = replaceContour(shapes, address, null);
  for (const shape of otherShapes) {
    const winding = getCoveringWinding(shape, polygon, tolerance);
    if (winding === 0) continue;
    const contours = [...shape.contours, orientContour(closedContour, -winding)];
    return otherShapes.map((other) => (other === shape ? { contours } : other));
  }
  return [...otherShapes, { contours: [orientContour(closedContour, 1)] }];
}
