import { ClipperOffset, EndType, JoinType } from 'clipper2-ts';

import { convertToGrid, GRID_RESOLUTION, type GridPolygon } from './clipping';
import { fitGridPolygons } from './fit-curves';
import { flattenContour } from './flatten';
import type { Contour, Outline } from './types';

/** Per 1000 em. */
export const OFFSET_FLATNESS = 0.1;
/** A corner stays sharp until its tip would move this many times the offset distance. */
const MITER_LIMIT = 2;

/** Moves the edges of polygons without overlaps outward by `distance` grid units. */
export function offsetPolygons(polygons: GridPolygon[], distance: number): GridPolygon[] {
  const offsetter = new ClipperOffset(MITER_LIMIT);
  offsetter.addPaths(polygons, JoinType.Miter, EndType.Polygon);
  const solution: GridPolygon[] = [];
  offsetter.execute(distance, solution);
  return solution;
}

export function flattenToGrid(outline: Outline, unitScale: number): GridPolygon[] {
  return outline
    .filter((contour) => contour.closed)
    .map((contour) =>
      convertToGrid(flattenContour(contour, OFFSET_FLATNESS * unitScale), unitScale),
    );
}

/**
 * Moves every edge outward by `distance` font units, or inward when it is negative, so that a stem
 * changes by twice `distance`. `outline` must have no overlaps, like the result of a boolean.
 */
export function offsetOutline(outline: Outline, distance: number, unitScale: number): Contour[] {
  if (distance === 0) return outline.filter((contour) => contour.closed);
  const gridDistance = (distance * GRID_RESOLUTION) / unitScale;
  return fitGridPolygons(
    offsetPolygons(flattenToGrid(outline, unitScale), gridDistance),
    unitScale,
  );
}
