/** Conversion of cubic outlines to TrueType's clockwise quadratic splines. */
import type { Bounds, Contour, Outline, Point } from '../../geometry/types';
import { MIN_CONTOUR_POINT_COUNT } from './round-outline';

/** The largest distance between a cubic and its spline before rounding, in units per 1000 em. */
const QUADRATIC_TOLERANCE = 0.3;

/**
 * One glyph's points. The arrays are reused for the next glyph, because growing an array costs
 * Hermes several times more than converting a point; entries from `pointCount` on are stale.
 */
export interface QuadraticOutline {
  /** Integers. An on-curve point is implied midway between two off-curve points. */
  readonly xs: number[];
  readonly ys: number[];
  readonly isOnCurve: boolean[];
  pointCount: number;
  contourEndIndices: number[];
}

export function createQuadraticOutline(): QuadraticOutline {
  return { xs: [], ys: [], isOnCurve: [], pointCount: 0, contourEndIndices: [] };
}

/**
 * Appends the off-curve points of the cubic's spline. With the cubic written as
 * a t³ + b t² + c t + start, each of n equal parts is within |a| √3 / (36 n³) of one quadratic,
 * and the parts meet exactly midway between their control points. The comparison uses squares,
 * because engines may round `Math.cbrt` differently.
 */
function appendSpline(
  target: QuadraticOutline,
  contourStartIndex: number,
  { x, y }: Point,
  control1: Point,
  control2: Point,
  end: Point,
  tolerance: number,
): void {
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
  const { xs, ys, isOnCurve } = target;
  let count = target.pointCount;
  for (let part = 0; part < n; part++) {
    // The cubic at the middle of the part, minus halfStep² / 2 times its second derivative.
    const t = (2 * part + 1) * halfStep;
    const weightB = t * t - halfStep * halfStep;
    const weightA = t * (t * t - 3 * halfStep * halfStep);
    const controlX = Math.round(x + cx * t + bx * weightB + ax * weightA);
    const controlY = Math.round(y + cy * t + by * weightB + ay * weightA);
    // The start node is left implied when that moves it no farther than rounding may. A contour's
    // first node stays, because some readers mishandle a contour that starts off the curve.
    if (part === 0 && count - 1 > contourStartIndex && !isOnCurve[count - 2]) {
      const offsetX = xs[count - 2]! + controlX - 2 * x;
      const offsetY = ys[count - 2]! + controlY - 2 * y;
      if (offsetX * offsetX <= 1 && offsetY * offsetY <= 1) count--;
    }
    xs[count] = controlX;
    ys[count] = controlY;
    isOnCurve[count++] = false;
  }
  target.pointCount = count;
}

/** Appends the contour in reverse, without the lines that rounding collapses. */
function appendContour(target: QuadraticOutline, { points }: Contour, tolerance: number): void {
  const { xs, ys, isOnCurve } = target;
  const firstIndex = target.pointCount;
  let start = points[0]!;
  for (let index = points.length - 1; index >= 0; index--) {
    const next = points[index]!;
    const x = Math.round(start.x);
    const y = Math.round(start.y);
    const isCubic = next.type === 'offCubic';
    if (isCubic || x !== Math.round(next.x) || y !== Math.round(next.y)) {
      const nodeIndex = target.pointCount++;
      xs[nodeIndex] = x;
      ys[nodeIndex] = y;
      isOnCurve[nodeIndex] = true;
    }
    if (isCubic) {
      index -= 2;
      appendSpline(target, firstIndex, start, next, points[index + 1]!, points[index]!, tolerance);
    }
    start = points[index]!;
  }
  if (target.pointCount - firstIndex < MIN_CONTOUR_POINT_COUNT) target.pointCount = firstIndex;
  else target.contourEndIndices.push(target.pointCount - 1);
}

/** Replaces the contents of `target`. */
export function convertToQuadratic(
  outline: Outline,
  unitScale: number,
  target: QuadraticOutline,
): void {
  target.pointCount = 0;
  target.contourEndIndices = [];
  for (const contour of outline) appendContour(target, contour, QUADRATIC_TOLERANCE * unitScale);
}

/** The bounds of all points, as the `glyf` table defines them. */
export function getControlBounds({ xs, ys, pointCount }: QuadraticOutline): Bounds | null {
  if (pointCount === 0) return null;
  let xMin = Infinity;
  let yMin = Infinity;
  let xMax = -Infinity;
  let yMax = -Infinity;
  for (let index = 0; index < pointCount; index++) {
    const x = xs[index]!;
    const y = ys[index]!;
    if (x < xMin) xMin = x;
    if (x > xMax) xMax = x;
    if (y < yMin) yMin = y;
    if (y > yMax) yMax = y;
  }
  return { xMin, yMin, xMax, yMax };
}
