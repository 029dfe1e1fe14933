import { createCubic, evaluateSegment, type CubicSegment } from './segments';
import type { Bounds, Outline, Point } from './types';

/** Returns `null` for no points. */
export function getPointBounds(points: readonly Point[]): Bounds | null {
  if (points.length === 0) return null;
  let xMin = Infinity;
  let yMin = Infinity;
  let xMax = -Infinity;
  let yMax = -Infinity;
  for (let index = 0; index < points.length; index++) {
    const { x, y } = points[index]!;
    if (x < xMin) xMin = x;
    if (x > xMax) xMax = x;
    if (y < yMin) yMin = y;
    if (y > yMax) yMax = y;
  }
  return { xMin, yMin, xMax, yMax };
}

/** The parameters in the open interval 0..1 at which one coordinate of a cubic is stationary. */
function findStationaryParameters(p0: number, p1: number, p2: number, p3: number): number[] {
  const isMonotonic = (p0 <= p1 && p1 <= p2 && p2 <= p3) || (p0 >= p1 && p1 >= p2 && p2 >= p3);
  if (isMonotonic) return [];
  const a = p3 - p0 + 3 * (p1 - p2);
  const b = 2 * (p0 - 2 * p1 + p2);
  const c = p1 - p0;
  const discriminant = b * b - 4 * a * c;
  if (discriminant < 0) return [];
  // This form of the quadratic formula stays accurate as `a` approaches 0.
  const q = -(b + (b < 0 ? -1 : 1) * Math.sqrt(discriminant)) / 2;
  return [q / a, c / q].filter((t) => t > 0 && t < 1);
}

/** The parameters of the cubic's horizontal and vertical extrema, excluding its ends, unsorted. */
export function findExtremumParameters({ start, control1, control2, end }: CubicSegment): number[] {
  return findStationaryParameters(start.x, control1.x, control2.x, end.x).concat(
    findStationaryParameters(start.y, control1.y, control2.y, end.y),
  );
}

export function isOutsideBounds({ x, y }: Point, bounds: Bounds): boolean {
  return x < bounds.xMin || x > bounds.xMax || y < bounds.yMin || y > bounds.yMax;
}

function getNodeBounds(outline: Outline): Bounds | null {
  let xMin = Infinity;
  let yMin = Infinity;
  let xMax = -Infinity;
  let yMax = -Infinity;
  for (const { points } of outline) {
    for (const point of points) {
      if (point.type !== 'on') continue;
      if (point.x < xMin) xMin = point.x;
      if (point.x > xMax) xMax = point.x;
      if (point.y < yMin) yMin = point.y;
      if (point.y > yMax) yMax = point.y;
    }
  }
  return xMin === Infinity ? null : { xMin, yMin, xMax, yMax };
}

/** The exact bounds of the curves, open contours included. Returns `null` for no points. */
export function getOutlineBounds(outline: Outline): Bounds | null {
  const nodeBounds = getNodeBounds(outline);
  if (!nodeBounds) return null;
  // Only a cubic with a handle outside the bounds of the nodes can extend them.
  const extrema: Point[] = [];
  for (const { points } of outline) {
    for (let index = 1; index < points.length; index++) {
      const control1 = points[index]!;
      if (control1.type === 'on') continue;
      const control2 = points[index + 1]!;
      if (isOutsideBounds(control1, nodeBounds) || isOutsideBounds(control2, nodeBounds)) {
        const end = points[index + 2] ?? points[0]!;
        const cubic = createCubic(points[index - 1]!, control1, control2, end);
        for (const t of findExtremumParameters(cubic)) extrema.push(evaluateSegment(cubic, t));
      }
      index += 2;
    }
  }
  return uniteBounds(nodeBounds, getPointBounds(extrema));
}

export function uniteBounds(first: Bounds | null, second: Bounds | null): Bounds | null {
  if (!first || !second) return first ?? second;
  return {
    xMin: Math.min(first.xMin, second.xMin),
    yMin: Math.min(first.yMin, second.yMin),
    xMax: Math.max(first.xMax, second.xMax),
    yMax: Math.max(first.yMax, second.yMax),
  };
}

/** Whether the bounds overlap, touch, or are at most `margin` apart on both axes. */
export function doBoundsOverlap(first: Bounds, second: Bounds, margin = 0): boolean {
  return (
    first.xMin <= second.xMax + margin &&
    second.xMin <= first.xMax + margin &&
    first.yMin <= second.yMax + margin &&
    second.yMin <= first.yMax + margin
  );
}

export function getBoundsCenter(bounds: Bounds): Point {
  return { x: (bounds.xMin + bounds.xMax) / 2, y: (bounds.yMin + bounds.yMax) / 2 };
}
