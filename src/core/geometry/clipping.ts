/** Polygon booleans, by Clipper. Clipper takes integers, so polygons are on a fine grid. */
import { Clipper64, ClipType, FillRule as ClipperFillRule, type Point64 } from 'clipper2-ts';

import type { BooleanOperation, Point } from './types';

export type FillRule = 'nonzero' | 'evenodd';

/** A closed polygon in grid units. */
export type GridPolygon = Point64[];

/** Grid units per font unit at 1000 units per em. */
export const GRID_RESOLUTION = 1024;

/** Per 1000 em. A contour whose mean width is below this is an artifact of clipping. */
export const MIN_CONTOUR_WIDTH = 0.1;

const CLIP_TYPES: Readonly<Record<BooleanOperation, ClipType>> = {
  unite: ClipType.Union,
  subtract: ClipType.Difference,
  intersect: ClipType.Intersection,
  exclude: ClipType.Xor,
};

export function convertToGrid(vertices: readonly Point[], unitScale: number): GridPolygon {
  const scale = GRID_RESOLUTION / unitScale;
  return vertices.map(({ x, y }) => ({ x: Math.round(x * scale), y: Math.round(y * scale) }));
}

export function convertFromGrid(polygon: GridPolygon, unitScale: number): Point[] {
  const scale = unitScale / GRID_RESOLUTION;
  return polygon.map(({ x, y }) => ({ x: x * scale, y: y * scale }));
}

/** `positive` also drops the clockwise loops that offsetting leaves. */
type PolygonFillRule = FillRule | 'positive';

const FILL_RULES: Readonly<Record<PolygonFillRule, ClipperFillRule>> = {
  nonzero: ClipperFillRule.NonZero,
  evenodd: ClipperFillRule.EvenOdd,
  positive: ClipperFillRule.Positive,
};

/** Returns counter-clockwise outer polygons and clockwise holes. Collinear vertices are kept. */
export function clipPolygons(
  subjects: GridPolygon[],
  clips: GridPolygon[],
  operation: BooleanOperation,
  fillRule: PolygonFillRule = 'nonzero',
): GridPolygon[] {
  const clipper = new Clipper64();
  clipper.preserveCollinear = true;
  clipper.addSubject(subjects);
  clipper.addClip(clips);
  const solution: GridPolygon[] = [];
  if (!clipper.execute(CLIP_TYPES[operation], FILL_RULES[fillRule], solution)) {
    throw new Error(`Clipper failed to ${operation} ${subjects.length + clips.length} polygons`);
  }
  return solution;
}

export function unitePolygons(polygons: GridPolygon[], fillRule?: PolygonFillRule): GridPolygon[] {
  return clipPolygons(polygons, [], 'unite', fillRule);
}
