/** A conservative test on the control polygon, which is far cheaper than intersecting the curves. */
import { arePointsEqual } from '../../geometry/points';
import type { Contour, Point } from '../../geometry/types';

/** The test is quadratic, so a contour with more points is assumed to intersect itself. */
const MAX_TESTED_POINT_COUNT = 200;

/** Positive when `point` is left of the line from `start` to `end`, and 0 when it is on the line. */
function getOrientation(start: Point, end: Point, point: Point): number {
  return (end.x - start.x) * (point.y - start.y) - (end.y - start.y) * (point.x - start.x);
}

/** Whether the edges `ab` and `cd` cross or touch. Collinear edges do not count. */
function doEdgesIntersect(a: Point, b: Point, c: Point, d: Point): boolean {
  const orientationOfC = getOrientation(a, b, c);
  const orientationOfD = getOrientation(a, b, d);
  if (orientationOfC * orientationOfD > 0 || orientationOfC === orientationOfD) return false;
  return getOrientation(c, d, a) * getOrientation(c, d, b) <= 0;
}

/** Whether a closed contour may cross itself, and so wind in both directions as a figure 8 does. */
export function canSelfIntersect({ closed, points }: Contour): boolean {
  if (!closed) return false;
  if (points.length > MAX_TESTED_POINT_COUNT) return true;
  // A retracted handle repeats its node, which would make the edges on either side of it touch.
  const vertices = points.filter(
    (point, index) => !arePointsEqual(point, points[(index + 1) % points.length]!),
  );
  const vertexCount = vertices.length;
  for (let index = 0; index < vertexCount - 2; index++) {
    const start = vertices[index]!;
    const end = vertices[index + 1]!;
    // Adjacent edges share a vertex, and the last edge is adjacent to the first.
    const endIndex = index === 0 ? vertexCount - 1 : vertexCount;
    for (let otherIndex = index + 2; otherIndex < endIndex; otherIndex++) {
      const otherEnd = vertices[(otherIndex + 1) % vertexCount]!;
      if (doEdgesIntersect(start, end, vertices[otherIndex]!, otherEnd)) return true;
    }
  }
  return false;
}
