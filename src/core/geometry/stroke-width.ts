import { getSignedArea } from './area';
import { flattenContour } from './flatten';
import { getPolygonPerimeter } from './polygon';
import type { Outline } from './types';

/** Per 1000 em. */
const FLATNESS = 1;

/**
 * The mean stroke width of an outline without overlaps, or 0 for an empty one. Exact for strokes
 * with round ends, loops and dots, whose area is `width * perimeter / 2` less one disc of that
 * width per outer contour, plus one per counter.
 */
export function measureStrokeWidth(outline: Outline, unitScale: number): number {
  let area = 0;
  let perimeter = 0;
  let discCount = 0;
  for (const contour of outline.filter(({ closed }) => closed)) {
    const contourArea = getSignedArea(contour);
    area += contourArea;
    perimeter += getPolygonPerimeter(flattenContour(contour, FLATNESS * unitScale));
    discCount += Math.sign(contourArea);
  }
  if (area <= 0) return 0;
  const discriminant = Math.max(0, perimeter * perimeter - 4 * Math.PI * discCount * area);
  return (4 * area) / (perimeter + Math.sqrt(discriminant));
}
