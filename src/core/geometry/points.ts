import type { Point } from './types';

/** Uses `Math.sqrt`, which unlike `Math.hypot` gives the same bits on every engine. */
export function getDistance(first: Point, second: Point): number {
  'worklet';
  const deltaX = second.x - first.x;
  const deltaY = second.y - first.y;
  return Math.sqrt(deltaX * deltaX + deltaY * deltaY);
}

/** Returns `start` at `t` = 0 and `end` at `t` = 1. */
export function interpolatePoints(start: Point, end: Point, t: number): Point {
  return { x: start.x + (end.x - start.x) * t, y: start.y + (end.y - start.y) * t };
}

export function arePointsEqual(first: Point, second: Point): boolean {
  return first.x === second.x && first.y === second.y;
}

/** The unit vector from `start` to `end`, or the zero vector when they are equal. */
export function getDirection(start: Point, end: Point): Point {
  const length = getDistance(start, end) || 1;
  return { x: (end.x - start.x) / length, y: (end.y - start.y) / length };
}

export function movePointAlong(point: Point, direction: Point, distance: number): Point {
  return { x: point.x + direction.x * distance, y: point.y + direction.y * distance };
}

export function getDotProduct(first: Point, second: Point): number {
  return first.x * second.x + first.y * second.y;
}

/** Positive when `second` points to the left of `first`. */
export function getCrossProduct(first: Point, second: Point): number {
  return first.x * second.y - first.y * second.x;
}

/** The parameter in 0..1 of the point on the line segment `start`..`end` nearest to `point`. */
export function projectOntoLine(point: Point, start: Point, end: Point): number {
  const deltaX = end.x - start.x;
  const deltaY = end.y - start.y;
  const squaredLength = deltaX * deltaX + deltaY * deltaY;
  if (squaredLength === 0) return 0;
  const t = ((point.x - start.x) * deltaX + (point.y - start.y) * deltaY) / squaredLength;
  return t < 0 ? 0 : t > 1 ? 1 : t;
}

export function getDistanceToLine(point: Point, start: Point, end: Point): number {
  const t = projectOntoLine(point, start, end);
  const deltaX = start.x + (end.x - start.x) * t - point.x;
  const deltaY = start.y + (end.y - start.y) * t - point.y;
  return Math.sqrt(deltaX * deltaX + deltaY * deltaY);
}
