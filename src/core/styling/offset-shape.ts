import {
  convertToGrid,
  GRID_RESOLUTION,
  unitePolygons,
  type GridPolygon,
} from '../geometry/clipping';
import { fitGridPolygons } from '../geometry/fit-curves';
import { flattenContour } from '../geometry/flatten';
import { OFFSET_FLATNESS, offsetPolygons } from '../geometry/offset';
import { getMeanWidth } from '../geometry/polygon';
import type { Contour, Outline, Point } from '../geometry/types';
import type { Task } from '../runtime/task';

/** The walls of a counter move by at most this fraction of its mean width, so it never closes. */
const MAX_COUNTER_OFFSET_RATIO = 0.36;
/** A counter whose mean width is below this fraction of the distance is a speck, and is filled. */
const SPECK_RATIO = 0.5;

export interface ShapeOffset {
  /** An outer contour followed by its counters. */
  readonly contours: Outline;
  /** Moves the outline before it is offset. */
  readonly warpPoint: (point: Point) => Point;
  /** Font units; negative thins. */
  readonly distance: number;
}

function reversePolygon(polygon: GridPolygon): GridPolygon {
  return polygon.slice().reverse();
}

function shrinkCounter(counter: GridPolygon, distance: number): GridPolygon[] {
  const meanWidth = getMeanWidth(counter);
  if (meanWidth < SPECK_RATIO * distance) return [];
  const limitedDistance = Math.min(distance, MAX_COUNTER_OFFSET_RATIO * meanWidth);
  return offsetPolygons([reversePolygon(counter)], -limitedDistance).map(reversePolygon);
}

function* offsetShape(
  { contours, warpPoint, distance }: ShapeOffset,
  unitScale: number,
): Task<GridPolygon[]> {
  const polygons = contours.map((contour) =>
    convertToGrid(flattenContour(contour, OFFSET_FLATNESS * unitScale).map(warpPoint), unitScale),
  );
  const gridDistance = (distance * GRID_RESOLUTION) / unitScale;
  yield 0;
  if (distance <= 0) return offsetPolygons(polygons, gridDistance);
  const grownPolygons = offsetPolygons(polygons.slice(0, 1), gridDistance);
  for (const counter of polygons.slice(1)) {
    yield 0;
    grownPolygons.push(...shrinkCounter(counter, gridDistance));
  }
  return grownPolygons;
}

/** Like `offsetOutline`, with a distance per shape and with counters that stay open. */
export function* offsetShapes(shapes: readonly ShapeOffset[], unitScale: number): Task<Contour[]> {
  const polygons: GridPolygon[] = [];
  for (const shape of shapes) polygons.push(...(yield* offsetShape(shape, unitScale)));
  const contours: Contour[] = [];
  for (const polygon of shapes.length > 1 ? unitePolygons(polygons) : polygons) {
    yield 0;
    contours.push(...fitGridPolygons([polygon], unitScale));
  }
  return contours;
}
