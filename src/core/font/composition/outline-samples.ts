/** Measurements on points sampled along an outline. */
import { getPointBounds } from '../../geometry/bounds';
import { flattenContour } from '../../geometry/flatten';
import { getDistance, interpolatePoints } from '../../geometry/points';
import type { Bounds, Outline, Point } from '../../geometry/types';

/** Units per 1000 em. Both are well below the smallest gap between a mark and its base. */
const FLATTENING_TOLERANCE = 3;
const MAX_SAMPLE_DISTANCE = 24;
/** Bounds the work on an outline that is far larger than the em. */
const MAX_SAMPLES_PER_EDGE = 100;

export interface OutlineSamples {
  readonly polygons: readonly (readonly Point[])[];
  readonly points: readonly Point[];
  readonly bounds: Bounds;
}

/** `outline` must not be empty. */
export function sampleOutline(outline: Outline, unitScale: number): OutlineSamples {
  const polygons = outline.map((contour) =>
    flattenContour(contour, FLATTENING_TOLERANCE * unitScale),
  );
  const points: Point[] = [];
  for (const polygon of polygons) {
    let start = polygon[polygon.length - 1]!;
    for (const end of polygon) {
      const stepCount = Math.min(
        MAX_SAMPLES_PER_EDGE,
        Math.ceil(getDistance(start, end) / (MAX_SAMPLE_DISTANCE * unitScale)),
      );
      for (let step = 1; step < stepCount; step++) {
        points.push(interpolatePoints(start, end, step / stepCount));
      }
      points.push(end);
      start = end;
    }
  }
  return { polygons, points, bounds: getPointBounds(points)! };
}

/** The bounds of the samples that satisfy `isIncluded`, or of all samples when none does. */
export function measureRegion(
  samples: OutlineSamples,
  isIncluded: (point: Point) => boolean,
): Bounds {
  return getPointBounds(samples.points.filter(isIncluded)) ?? samples.bounds;
}

/** `points` must not be empty. The first of several equal points wins. */
export function findBestPoint(points: readonly Point[], getScore: (point: Point) => number): Point {
  let bestPoint = points[0]!;
  let bestScore = -Infinity;
  for (const point of points) {
    const score = getScore(point);
    if (score > bestScore) {
      bestPoint = point;
      bestScore = score;
    }
  }
  return bestPoint;
}

/** The height at `fraction` of the way from `yMin` to `yMax`. */
export function interpolateHeight(
  { yMin, yMax }: Pick<Bounds, 'yMin' | 'yMax'>,
  fraction: number,
): number {
  return yMin + (yMax - yMin) * fraction;
}

/** The horizontal center of the samples in `yMin`..`yMax`, along `slope` at the height 0. */
export function measureCenter(
  samples: OutlineSamples,
  yMin: number,
  yMax: number,
  slope = 0,
): number {
  let left = Infinity;
  let right = -Infinity;
  for (const { x, y } of samples.points) {
    if (y < yMin || y > yMax) continue;
    const uprightX = x - slope * y;
    if (uprightX < left) left = uprightX;
    if (uprightX > right) right = uprightX;
  }
  return left <= right ? (left + right) / 2 : (samples.bounds.xMin + samples.bounds.xMax) / 2;
}
