/** Conversion of cubic outlines to TrueType's clockwise quadratic splines. */
import { getPointBounds } from '../../geometry/bounds';
import type { Bounds, Contour, Outline, Point } from '../../geometry/types';
import { MIN_CONTOUR_POINT_COUNT } from './round-outline';

/** The largest distance between a cubic and its spline before rounding, in units per 1000 em. */
export const QUADRATIC_TOLERANCE = 0.3;

export interface QuadraticPoint extends Point {
  readonly isOnCurve: boolean;
}

export interface QuadraticOutline {
  /** Integer coordinates. An on-curve point is implied midway between two off-curve points. */
  readonly points: readonly QuadraticPoint[];
  readonly contourEndIndices: readonly number[];
  /** Of all points, as the `glyf` table defines it. */
  readonly bounds: Bounds | null;
}

/**
 * Appends the off-curve points of the cubic's spline. With the cubic written as
 * a t³ + b t² + c t + start, each of n equal parts is within |a| √3 / (36 n³) of one quadratic,
 * and the parts meet exactly midway between their control points. The comparison uses squares,
 * because engines may round `Math.cbrt` differently.
 */
function pushSplineControls(
  points: QuadraticPoint[],
  start: Point,
  control1: Point,
  control2: Point,
  end: Point,
  tolerance: number,
): void {
  const { x, y } = start;
  const cx = 3 * (control1.x - x);
  const cy = 3 * (control1.y - y);
  const bx = 3 * (control2.x - control1.x) - cx;
  const by = 3 * (control2.y - control1.y) - cy;
  const ax = end.x - x - cx - bx;
  const ay = end.y - y - cy - by;
  const squaredErrorRatio = (ax * ax + ay * ay) / (432 * tolerance * tolerance);
  let n = 1;
  while (n * n * n * n * n * n < squaredErrorRatio) n++;
  const halfStep = 0.5 / n;
  for (let part = 0; part < n; part++) {
    // The cubic at the middle of the part, minus halfStep² / 2 times its second derivative.
    const t = (2 * part + 1) * halfStep;
    const weightB = t * t - halfStep * halfStep;
    const weightA = t * (t * t - 3 * halfStep * halfStep);
    points.push({
      x: Math.round(x + cx * t + bx * weightB + ax * weightA),
      y: Math.round(y + cy * t + by * weightB + ay * weightA),
      isOnCurve: false,
    });
  }
}

/** Reverses the contour. Its on-curve points are not rounded yet. */
function listReversedSplinePoints({ points }: Contour, tolerance: number): QuadraticPoint[] {
  const splinePoints: QuadraticPoint[] = [];
  let start = points[0]!;
  for (let index = points.length - 1; index >= 0; index--) {
    splinePoints.push({ x: start.x, y: start.y, isOnCurve: true });
    const next = points[index]!;
    if (next.type === 'offCubic') {
      index -= 2;
      pushSplineControls(splinePoints, start, next, points[index + 1]!, points[index]!, tolerance);
    }
    start = points[index]!;
  }
  return splinePoints;
}

/** Whether leaving `node` implied moves it no farther than rounding may. */
function isImplied(previous: QuadraticPoint, node: Point, next: QuadraticPoint): boolean {
  if (previous.isOnCurve || next.isOnCurve) return false;
  const offsetX = previous.x + next.x - 2 * node.x;
  const offsetY = previous.y + next.y - 2 * node.y;
  return offsetX >= -1 && offsetX <= 1 && offsetY >= -1 && offsetY <= 1;
}

/** Appends the contour without its implied nodes and the lines that rounding collapses. */
function pushContour(points: QuadraticPoint[], splinePoints: readonly QuadraticPoint[]): void {
  for (let index = 0; index < splinePoints.length; index++) {
    const point = splinePoints[index]!;
    if (!point.isOnCurve) {
      points.push(point);
      continue;
    }
    const next = splinePoints[index + 1] ?? splinePoints[0]!;
    // The first node stays, because some readers mishandle a contour that starts off the curve.
    if (index > 0 && isImplied(splinePoints[index - 1]!, point, next)) continue;
    const x = Math.round(point.x);
    const y = Math.round(point.y);
    const isCollapsed = next.isOnCurve && x === Math.round(next.x) && y === Math.round(next.y);
    if (!isCollapsed) points.push({ x, y, isOnCurve: true });
  }
}

export function convertToQuadratic(outline: Outline, unitScale: number): QuadraticOutline {
  const points: QuadraticPoint[] = [];
  const contourEndIndices: number[] = [];
  for (const contour of outline) {
    const startIndex = points.length;
    pushContour(points, listReversedSplinePoints(contour, QUADRATIC_TOLERANCE * unitScale));
    if (points.length - startIndex < MIN_CONTOUR_POINT_COUNT) points.length = startIndex;
    else contourEndIndices.push(points.length - 1);
  }
  return { points, contourEndIndices, bounds: getPointBounds(points) };
}
