/**
 * Turns touch samples into the discs that a stroke sweeps. The live preview runs this on the UI
 * thread and the commit runs it on the JS thread, so both show the same stroke. Every function is
 * a worklet, and worklets are not hoisted: define a function above its callers.
 */
import { decimateDiscs, type Disc } from './decimate';
import { getDistance } from './points';
import type { StrokePoint, StrokeStyle } from './types';

export type { Disc };

// Lengths are units per 1000 em.
/** Closer samples are the jitter of a resting finger. */
export const MIN_POINT_DISTANCE = 6;
/** Even spacing makes the moving average independent of speed and of the touch sample rate. */
const AVERAGING_SPACING = 12;
const MAX_AVERAGING_WINDOW = 12;
const FILTER_SPACING = 4;
const MAX_FILTER_HALF_WIDTH = 4;
/** Three box filters approximate a Gaussian, which removes the corners of the resampled polyline. */
const FILTER_PASS_COUNT = 3;
const DECIMATION_TOLERANCE = 0.05;
/** The width at the tip of a tapered stroke, as a fraction of its size. */
const TIP_WIDTH_RATIO = 0.15;
/** The width at a pressure of 0, as a fraction of the size. A pressure of 0.5 gives the size. */
const MIN_PRESSURE_WIDTH_RATIO = 0.3;
const NEUTRAL_PRESSURE = 0.5;

/** A polyline as parallel arrays, so that one filter serves each channel. */
interface Channels {
  readonly x: number[];
  readonly y: number[];
  readonly pressure: number[];
}

function dropClosePoints(points: readonly StrokePoint[], minDistance: number): StrokePoint[] {
  'worklet';
  const retainedPoints = points.slice(0, 1);
  for (let index = 1; index < points.length; index++) {
    const point = points[index]!;
    if (getDistance(retainedPoints[retainedPoints.length - 1]!, point) >= minDistance)
      retainedPoints.push(point);
  }
  // The stroke ends where the finger lifted.
  const lastPoint = points[points.length - 1]!;
  if (
    retainedPoints.length > 1 &&
    getDistance(retainedPoints[retainedPoints.length - 2]!, lastPoint) >= minDistance
  ) {
    retainedPoints[retainedPoints.length - 1] = lastPoint;
  }
  return retainedPoints;
}

/** The derivative at `middle` of a non-uniform Catmull-Rom spline, per knot interval. */
function getSplineSlope(
  before: number,
  middle: number,
  after: number,
  intervalBefore: number,
  intervalAfter: number,
): number {
  'worklet';
  if (intervalBefore === 0) return (after - middle) / intervalAfter;
  if (intervalAfter === 0) return (middle - before) / intervalBefore;
  return (
    (middle - before) / intervalBefore +
    (after - middle) / intervalAfter -
    (after - before) / (intervalBefore + intervalAfter)
  );
}

/** Samples the centripetal Catmull-Rom spline through `points` about every `spacing` units. */
function interpolateSpline(points: readonly StrokePoint[], spacing: number): Channels {
  'worklet';
  const first = points[0]!;
  const line = { x: [first.x], y: [first.y], pressure: [first.pressure ?? NEUTRAL_PRESSURE] };
  for (let index = 0; index + 1 < points.length; index++) {
    const start = points[index]!;
    const end = points[index + 1]!;
    const before = index > 0 ? points[index - 1]! : start;
    const after = points[index + 2] ?? end;
    const length = getDistance(start, end);
    const interval = Math.sqrt(length);
    const intervalBefore = Math.sqrt(getDistance(before, start));
    const intervalAfter = Math.sqrt(getDistance(end, after));
    const startX = interval * getSplineSlope(before.x, start.x, end.x, intervalBefore, interval);
    const startY = interval * getSplineSlope(before.y, start.y, end.y, intervalBefore, interval);
    const endX = interval * getSplineSlope(start.x, end.x, after.x, interval, intervalAfter);
    const endY = interval * getSplineSlope(start.y, end.y, after.y, interval, intervalAfter);
    const startPressure = start.pressure ?? NEUTRAL_PRESSURE;
    const pressureChange = (end.pressure ?? NEUTRAL_PRESSURE) - startPressure;
    const stepCount = Math.ceil(length / spacing);
    for (let step = 1; step <= stepCount; step++) {
      // The cubic Hermite basis.
      const t = step / stepCount;
      const endWeight = t * t * (3 - 2 * t);
      const startSlopeWeight = t * (1 - t) * (1 - t);
      const endSlopeWeight = t * t * (t - 1);
      line.x.push(
        start.x + (end.x - start.x) * endWeight + startX * startSlopeWeight + endX * endSlopeWeight,
      );
      line.y.push(
        start.y + (end.y - start.y) * endWeight + startY * startSlopeWeight + endY * endSlopeWeight,
      );
      line.pressure.push(startPressure + pressureChange * t);
    }
  }
  return line;
}

/** The distance along the polyline of each of its points. */
function measureArcLengths({ x, y }: Channels): number[] {
  'worklet';
  const lengths = new Array<number>(x.length).fill(0);
  let length = 0;
  for (let index = 1; index < x.length; index++) {
    const deltaX = x[index]! - x[index - 1]!;
    const deltaY = y[index]! - y[index - 1]!;
    length += Math.sqrt(deltaX * deltaX + deltaY * deltaY);
    lengths[index] = length;
  }
  return lengths;
}

/** Keeps both ends and spaces the points between them evenly, at most `spacing` apart. */
function resampleLine(line: Channels, spacing: number): Channels {
  'worklet';
  const lengths = measureArcLengths(line);
  const lastIndex = lengths.length - 1;
  const totalLength = lengths[lastIndex]!;
  const stepCount = Math.ceil(totalLength / spacing);
  const { x, y, pressure } = line;
  const createChannel = (values: number[]) => new Array<number>(stepCount + 1).fill(values[0]!);
  const result = { x: createChannel(x), y: createChannel(y), pressure: createChannel(pressure) };
  let end = 1;
  for (let step = 1; step <= stepCount; step++) {
    const length = (totalLength * step) / stepCount;
    while (end < lastIndex && lengths[end]! < length) end++;
    const start = end - 1;
    const t = (length - lengths[start]!) / (lengths[end]! - lengths[start]! || 1);
    result.x[step] = x[start]! + (x[end]! - x[start]!) * t;
    result.y[step] = y[start]! + (y[end]! - y[start]!) * t;
    result.pressure[step] = pressure[start]! + (pressure[end]! - pressure[start]!) * t;
  }
  return result;
}

/**
 * A centered moving average over `windowSize` values; an even window gives its two outer values
 * half weight. The window shrinks toward the ends, so that they stay in position.
 */
function averageValues(values: readonly number[], windowSize: number): number[] {
  'worklet';
  const count = values.length;
  // Hermes overwrites a copy much faster than it pushes onto an array.
  const sums = values.slice();
  for (let index = 1; index < count; index++) sums[index] = sums[index - 1]! + values[index]!;
  const fullReach = Math.floor(windowSize / 2);
  const outerWeight = windowSize % 2 === 0 ? 0.5 : 1;
  const averages = values.slice();
  for (let index = 1; index < count - 1; index++) {
    const distanceToEnd = index < count - 1 - index ? index : count - 1 - index;
    const reach = distanceToEnd < fullReach ? distanceToEnd : fullReach;
    const innerSum = sums[index + reach - 1]! - sums[index - reach]!;
    const outerSum = values[index - reach]! + values[index + reach]!;
    averages[index] = (innerSum + outerWeight * outerSum) / (2 * (reach + outerWeight) - 1);
  }
  return averages;
}

function averageLine(line: Channels, windowSize: number, passCount: number): Channels {
  'worklet';
  if (windowSize <= 1) return line;
  let { x, y, pressure } = line;
  const isPressureConstant = pressure.every((value) => value === line.pressure[0]);
  for (let pass = 0; pass < passCount; pass++) {
    x = averageValues(x, windowSize);
    y = averageValues(y, windowSize);
    if (!isPressureConstant) pressure = averageValues(pressure, windowSize);
  }
  return { x, y, pressure };
}

function createDiscs(line: Channels, size: number, taper: number): Disc[] {
  'worklet';
  const lengths = measureArcLengths(line);
  const totalLength = lengths[lengths.length - 1]!;
  // A stroke no longer than its size is a dot, which has no ends to taper.
  const taperLength = totalLength > size ? (taper * totalLength) / 2 : 0;
  const pressureGain = (1 - MIN_PRESSURE_WIDTH_RATIO) / NEUTRAL_PRESSURE;
  return lengths.map((length, index) => {
    const distanceToEnd = Math.min(length, totalLength - length);
    const u = distanceToEnd < taperLength ? distanceToEnd / taperLength : 1;
    const taperRatio = TIP_WIDTH_RATIO + (1 - TIP_WIDTH_RATIO) * u * (2 - u);
    const pressureRatio = 1 + pressureGain * (line.pressure[index]! - NEUTRAL_PRESSURE);
    return {
      x: line.x[index]!,
      y: line.y[index]!,
      radius: (size / 2) * taperRatio * pressureRatio,
    };
  });
}

/** A disc inside its neighbor has no common tangent with it. */
function dropContainedDiscs(discs: readonly Disc[]): Disc[] {
  'worklet';
  const containsDisc = (outer: Disc, inner: Disc) =>
    getDistance(outer, inner) + inner.radius <= outer.radius;
  const retainedPoints: Disc[] = [];
  for (let index = 0; index < discs.length; index++) {
    const disc = discs[index]!;
    while (
      retainedPoints.length > 0 &&
      containsDisc(disc, retainedPoints[retainedPoints.length - 1]!)
    )
      retainedPoints.pop();
    if (
      retainedPoints.length === 0 ||
      !containsDisc(retainedPoints[retainedPoints.length - 1]!, disc)
    )
      retainedPoints.push(disc);
  }
  return retainedPoints;
}

/**
 * The stroke is the union of the convex hulls of consecutive discs, of which neither contains the
 * other. A tap gives one disc.
 * `minPointDistance` is in font units: pass a smaller one when the canvas is zoomed in.
 */
export function computeCenterLine(
  points: readonly StrokePoint[],
  style: StrokeStyle,
  unitScale: number,
  minPointDistance?: number,
): Disc[] {
  'worklet';
  if (points.length === 0) return [];
  const keptPoints = dropClosePoints(points, minPointDistance ?? MIN_POINT_DISTANCE * unitScale);
  let line = interpolateSpline(keptPoints, FILTER_SPACING * unitScale);
  const windowSize = Math.ceil(style.smoothing * MAX_AVERAGING_WINDOW);
  if (windowSize > 1) {
    line = averageLine(resampleLine(line, AVERAGING_SPACING * unitScale), windowSize, 1);
    line = resampleLine(line, FILTER_SPACING * unitScale);
  }
  const filterSize = 2 * Math.round(style.smoothing * MAX_FILTER_HALF_WIDTH) + 1;
  line = averageLine(line, filterSize, FILTER_PASS_COUNT);
  const discs = createDiscs(line, style.size * unitScale, style.taper);
  return dropContainedDiscs(decimateDiscs(discs, DECIMATION_TOLERANCE * unitScale));
}
