import { splitIntoShapes } from '../geometry/booleans';
import type { Contour, Outline } from '../geometry/types';
import type { Shape } from './types';

/** One shape per outer contour of an outline without overlaps, and one per open contour. */
export function createShapes(outline: Outline): Shape[] {
  return splitIntoShapes(outline).map((contours) => ({ contours }));
}

export function listOpenContours(shapes: readonly Shape[]): Contour[] {
  return shapes.flatMap(({ contours }) => contours).filter(({ closed }) => !closed);
}

export function hasClosedContour(shapes: readonly Shape[]): boolean {
  return shapes.some(({ contours }) => contours.some(({ closed }) => closed));
}
