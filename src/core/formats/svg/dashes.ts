import { flattenSegments } from '../../geometry/flatten';
import { getDistance, interpolatePoints } from '../../geometry/points';
import { listSegments } from '../../geometry/segments';
import type { Contour, Point } from '../../geometry/types';
import { createComplexityError, MAX_SHAPE_COUNT } from './limits';

/** The flattening tolerance as a fraction of the pattern length. */
const RELATIVE_TOLERANCE = 0.002;

function createPolyline(vertices: readonly Point[]): Contour {
  return { closed: false, points: vertices.map(({ x, y }) => ({ x, y, type: 'on' })) };
}

/** Splits `contour` into the open dashes of `stroke-dasharray`. An invalid `pattern` is solid. */
export function splitIntoDashes(
  contour: Contour,
  pattern: readonly number[],
  offset: number,
): Contour[] {
  const patternLength = pattern.reduce((sum, length) => sum + length, 0);
  if (!(patternLength > 0) || pattern.some((length) => length < 0)) return [contour];
  const vertices = flattenSegments(listSegments(contour), patternLength * RELATIVE_TOLERANCE);

  // Even intervals are dashes. Two repetitions restore that parity for a pattern of odd length.
  const period = 2 * patternLength;
  let intervalIndex = 0;
  let remainingLength = pattern[0]! - (((offset % period) + period) % period);
  while (remainingLength < 0) remainingLength += pattern[++intervalIndex % pattern.length]!;

  const dashes: Contour[] = [];
  let interval = vertices.slice(0, 1);
  for (const end of vertices.slice(1)) {
    let start = interval[interval.length - 1]!;
    while (getDistance(start, end) > remainingLength) {
      if (intervalIndex > 2 * MAX_SHAPE_COUNT) throw createComplexityError();
      start = interpolatePoints(start, end, remainingLength / getDistance(start, end));
      if (intervalIndex % 2 === 0) dashes.push(createPolyline([...interval, start]));
      interval = [start];
      remainingLength = pattern[++intervalIndex % pattern.length]!;
    }
    remainingLength -= getDistance(start, end);
    interval.push(end);
  }
  if (intervalIndex % 2 === 0) dashes.push(createPolyline(interval));
  return dashes;
}
