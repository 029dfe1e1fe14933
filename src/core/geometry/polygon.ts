import { getDistance } from './points';
import type { Point } from './types';

/** Positive when the closed `polygon` runs counter-clockwise. */
export function getPolygonArea(polygon: readonly Point[]): number {
  let doubleArea = 0;
  let start = polygon[polygon.length - 1]!;
  for (let index = 0; index < polygon.length; index++) {
    const end = polygon[index]!;
    doubleArea += (start.x - end.x) * (start.y + end.y);
    start = end;
  }
  return doubleArea / 2;
}

export function getPolygonPerimeter(polygon: readonly Point[]): number {
  let perimeter = 0;
  let start = polygon[polygon.length - 1]!;
  for (let index = 0; index < polygon.length; index++) {
    perimeter += getDistance(start, polygon[index]!);
    start = polygon[index]!;
  }
  return perimeter;
}

/** Twice the area over the perimeter: the width of a long, thin polygon. */
export function getMeanWidth(polygon: readonly Point[]): number {
  return (2 * Math.abs(getPolygonArea(polygon))) / getPolygonPerimeter(polygon);
}
