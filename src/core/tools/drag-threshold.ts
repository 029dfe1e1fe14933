import { getDistance } from '../geometry/points';
import type { Point } from '../geometry/types';

/** Screen points that a finger may drift during a tap. */
const DRAG_THRESHOLD = 4;

export function exceedsDragThreshold(start: Point, current: Point, zoom: number): boolean {
  return getDistance(start, current) * zoom > DRAG_THRESHOLD;
}
