import { convertToGrid, GRID_RESOLUTION, unitePolygons, type GridPolygon } from './clipping';
import { fitGridPolygons } from './fit-curves';
import { flattenContour } from './flatten';
import { offsetEdges } from './offset-edges';
import type { Contour, Outline } from './types';

/** Per 1000 em. */
export const OFFSET_FLATNESS = 0.1;

/**
 * Moves the edges of polygons without overlaps outward by `distance` grid units. Outer polygons
 * must run counter-clockwise and holes clockwise.
 */
export function offsetPolygons(polygons: GridPolygon[], distance: number): GridPolygon[] {
  return unitePolygons(
    polygons.map((polygon) => offsetEdges(polygon, distance)),
    'positive',
  );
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
