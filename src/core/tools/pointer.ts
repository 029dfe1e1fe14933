/** Pointer arithmetic that the tools share. */
import { getDistance } from '../geometry/points';
import type { Point } from '../geometry/types';

/** Screen points that a finger may drift during a tap. */
const DRAG_THRESHOLD = 4;

export function addPoints(first: Point, second: Point): Point {
  return { x: first.x + second.x, y: first.y + second.y };
}

export function subtractPoints(first: Point, second: Point): Point {
  return { x: first.x - second.x, y: first.y - second.y };
}

export function roundPoint({ x, y }: Point): Point {
  return { x: Math.round(x), y: Math.round(y) };
}

export function exceedsDragThreshold(start: Point, current: Point, zoom: number): boolean {
  return getDistance(start, current) * zoom > DRAG_THRESHOLD;
}
