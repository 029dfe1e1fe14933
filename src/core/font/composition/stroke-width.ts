import { getOutlineArea } from '../../geometry/area';
import { flattenContour } from '../../geometry/flatten';
import { getDistance } from '../../geometry/points';
import type { Outline } from '../../geometry/types';

/** Units per 1000 em. */
const FLATTENING_TOLERANCE = 1;

/** The mean stroke width of a non-empty outline: a long stroke's area is width x perimeter / 2. */
export function estimateStrokeWidth(outline: Outline, unitScale: number): number {
  let perimeter = 0;
  for (const contour of outline) {
    const polygon = flattenContour(contour, FLATTENING_TOLERANCE * unitScale);
    polygon.forEach((vertex, index) => {
      perimeter += getDistance(vertex, polygon[(index + 1) % polygon.length]!);
    });
  }
  return (2 * getOutlineArea(outline)) / perimeter;
}
