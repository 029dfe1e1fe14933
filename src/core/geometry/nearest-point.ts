import { getDistance, projectOntoLine } from './points';
import { evaluateSegment, type Segment } from './segments';
import type { Point } from './types';

/** A cubic has at most three local minima of distance; this many samples separate them. */
const SAMPLE_COUNT = 16;
/** Each step halves the search interval, so `t` is found within 2 ** -24. */
const REFINEMENT_STEP_COUNT = 20;

export interface NearestPoint {
  readonly t: number;
  readonly point: Point;
  readonly distance: number;
}

function measureAt(segment: Segment, t: number, target: Point): NearestPoint {
  const point = evaluateSegment(segment, t);
  return { t, point, distance: getDistance(point, target) };
}

function pickNearer(first: NearestPoint, second: NearestPoint): NearestPoint {
  return second.distance < first.distance ? second : first;
}

function refineMinimum(segment: Segment, sample: NearestPoint, target: Point): NearestPoint {
  let nearest = sample;
  let step = 1 / SAMPLE_COUNT;
  for (let index = 0; index < REFINEMENT_STEP_COUNT; index++) {
    step /= 2;
    const before = measureAt(segment, Math.max(0, nearest.t - step), target);
    const after = measureAt(segment, Math.min(1, nearest.t + step), target);
    nearest = pickNearer(nearest, pickNearer(before, after));
  }
  return nearest;
}

export function findNearestPoint(segment: Segment, target: Point): NearestPoint {
  if (segment.kind === 'line') {
    return measureAt(segment, projectOntoLine(target, segment.start, segment.end), target);
  }
  const samples: NearestPoint[] = [];
  for (let index = 0; index <= SAMPLE_COUNT; index++) {
    samples.push(measureAt(segment, index / SAMPLE_COUNT, target));
  }
  return samples
    .filter(
      ({ distance }, index) =>
        distance <= (samples[index - 1]?.distance ?? Infinity) &&
        distance <= (samples[index + 1]?.distance ?? Infinity),
    )
    .map((sample) => refineMinimum(segment, sample, target))
    .reduce(pickNearer, samples[0]!);
}
