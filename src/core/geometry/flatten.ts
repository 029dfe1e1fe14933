import { clamp } from '../runtime/clamp';
import { evaluateSegment, listSegments, type Segment } from './segments';
import type { Contour, Point } from './types';

/** Bounds the work for a cubic with extreme coordinates. */
const MAX_STEP_COUNT = 1024;

/** The number of equal parameter steps whose chords stay within `tolerance` (Wang's formula). */
function countFlatteningSteps(segment: Segment, tolerance: number): number {
  if (segment.kind === 'line') return 1;
  const { start, control1, control2, end } = segment;
  const x1 = start.x - 2 * control1.x + control2.x;
  const y1 = start.y - 2 * control1.y + control2.y;
  const x2 = control1.x - 2 * control2.x + end.x;
  const y2 = control1.y - 2 * control2.y + end.y;
  const secondDifference = Math.sqrt(Math.max(x1 * x1 + y1 * y1, x2 * x2 + y2 * y2));
  const stepCount = Math.ceil(Math.sqrt((0.75 * secondDifference) / tolerance));
  return clamp(stepCount, 1, MAX_STEP_COUNT);
}

/** A polyline within `tolerance` of the connected `segments`, including both of its ends. */
export function flattenSegments(segments: readonly Segment[], tolerance: number): Point[] {
  const vertices: Point[] = segments[0] ? [segments[0].start] : [];
  for (const segment of segments) {
    const stepCount = countFlatteningSteps(segment, tolerance);
    for (let step = 1; step < stepCount; step++) {
      vertices.push(evaluateSegment(segment, step / stepCount));
    }
    vertices.push(segment.end);
  }
  return vertices;
}

/** A polyline within `tolerance` of `contour`. A closed contour does not repeat its first vertex. */
export function flattenContour(contour: Contour, tolerance: number): Point[] {
  if (contour.points.length === 1) return contour.points.slice();
  const vertices = flattenSegments(listSegments(contour), tolerance);
  if (contour.closed) vertices.pop();
  return vertices;
}
