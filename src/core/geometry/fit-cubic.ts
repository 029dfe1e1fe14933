/** Fits one cubic with given ends and tangents to a polyline. The unknowns are the handle lengths. */
import { clamp } from '../runtime/clamp';
import { getDistance, getDistanceToLine, movePointAlong } from './points';
import { createCubic, evaluateSegment, type CubicSegment } from './segments';
import type { Point } from './types';

const MAX_ITERATION_COUNT = 16;
/** Iterations usually stop reducing the error by then, so a fit that is still far off is lost. */
const TRIAL_ITERATION_COUNT = 2;
const HOPELESS_ERROR_RATIO = 5;
/** Levenberg-Marquardt damping: on an arc, one handle can grow while the other shrinks. */
const INITIAL_DAMPING = 0.001;
/** The factor by which the damping falls after a step that reduced the error. */
const DAMPING_DECAY = 0.4;
/** Per vertex. It damps a nearly straight cubic, whose handle lengths have almost no effect. */
const MIN_SENSITIVITY = 0.01;
/** Handle lengths as fractions of the polyline's length. The limits rule out cusps and loops. */
const MIN_HANDLE_RATIO = 0.04;
const MAX_HANDLE_RATIO = 0.8;
/** The largest parameter step between the points at which the cubic is checked. */
const VERIFICATION_STEP = 1 / 16;

export interface CubicFit {
  readonly cubic: CubicSegment;
  /** The largest distance from a polyline vertex to the cubic. */
  readonly error: number;
  /** By vertex: the parameter of its nearest point on the cubic. */
  readonly parameters: Float64Array;
}

interface Correction {
  readonly error: number;
  readonly startChange: number;
  readonly endChange: number;
}

/**
 * Moves each parameter to its vertex's nearest point on `cubic`, and returns the Gauss-Newton step
 * that minimizes the squared distances along the cubic's normals.
 */
function computeCorrection(
  points: readonly Point[],
  parameters: Float64Array,
  { start, control1, control2, end }: CubicSegment,
  { x: startTangentX, y: startTangentY }: Point,
  { x: endTangentX, y: endTangentY }: Point,
  relativeDamping: number,
): Correction {
  // The power basis: B(t) - start = ((a t + b) t + c) t.
  const { x: startX, y: startY } = start;
  const cX = 3 * (control1.x - startX);
  const cY = 3 * (control1.y - startY);
  const bX = 3 * (control2.x - control1.x) - cX;
  const bY = 3 * (control2.y - control1.y) - cY;
  const aX = end.x - startX - cX - bX;
  const aY = end.y - startY - cY - bY;
  let largestSquaredError = 0;
  let startStart = 0;
  let startEnd = 0;
  let endEnd = 0;
  let startResidual = 0;
  let endResidual = 0;
  const lastIndex = points.length - 1;
  for (let index = 1; index < lastIndex; index++) {
    const point = points[index]!;
    const x = point.x - startX;
    const y = point.y - startY;
    let t = parameters[index]!;
    const slopeX = (3 * aX * t + 2 * bX) * t + cX;
    const slopeY = (3 * aY * t + 2 * bY) * t + cY;
    const inverseSquaredSpeed = 1 / (slopeX * slopeX + slopeY * slopeY || 1);
    const alongX = (x - ((aX * t + bX) * t + cX) * t) * slopeX;
    const alongY = (y - ((aY * t + bY) * t + cY) * t) * slopeY;
    t += (alongX + alongY) * inverseSquaredSpeed;
    t = t < 0 ? 0 : t > 1 ? 1 : t;
    parameters[index] = t;

    const errorX = x - ((aX * t + bX) * t + cX) * t;
    const errorY = y - ((aY * t + bY) * t + cY) * t;
    const squaredError = errorX * errorX + errorY * errorY;
    if (squaredError > largestSquaredError) largestSquaredError = squaredError;

    // Cross products with the slope give components along the normal, times the speed.
    const residual = (slopeX * errorY - slopeY * errorX) * inverseSquaredSpeed;
    const basis = 3 * t * (1 - t);
    const startEffect = basis * (1 - t) * (slopeX * startTangentY - slopeY * startTangentX);
    const endEffect = -basis * t * (slopeX * endTangentY - slopeY * endTangentX);
    startStart += startEffect * startEffect * inverseSquaredSpeed;
    startEnd += startEffect * endEffect * inverseSquaredSpeed;
    endEnd += endEffect * endEffect * inverseSquaredSpeed;
    startResidual += startEffect * residual;
    endResidual += endEffect * residual;
  }
  const damping = relativeDamping * (startStart + endEnd + MIN_SENSITIVITY * points.length);
  const determinant = (startStart + damping) * (endEnd + damping) - startEnd * startEnd;
  return {
    error: Math.sqrt(largestSquaredError),
    startChange: ((endEnd + damping) * startResidual - startEnd * endResidual) / determinant,
    endChange: ((startStart + damping) * endResidual - startEnd * startResidual) / determinant,
  };
}

/** The polyline's length, and by vertex the fraction of that length before it. */
function parameterizeByArcLength(points: readonly Point[]) {
  const count = points.length;
  const parameters = new Float64Array(count);
  let length = 0;
  for (let index = 1; index < count; index++) {
    length += getDistance(points[index - 1]!, points[index]!);
    parameters[index] = length;
  }
  for (let index = 1; index < count; index++) parameters[index]! /= length || 1;
  return { length, parameters };
}

/**
 * The tangents are unit vectors in the direction of travel. With a `tolerance`, the search ends
 * early once the fit is within it or clearly cannot get there; without one it finds the best fit.
 */
export function fitCubic(
  points: readonly Point[],
  startTangent: Point,
  endTangent: Point,
  tolerance?: number,
): CubicFit {
  const start = points[0]!;
  const end = points[points.length - 1]!;
  const { length, parameters } = parameterizeByArcLength(points);
  const clampHandle = (handleLength: number) =>
    clamp(handleLength, MIN_HANDLE_RATIO * length, MAX_HANDLE_RATIO * length);
  // Close to the best handle length for a circular arc of up to a half turn.
  let startLength = length / 3 + (length - getDistance(start, end)) / 5;
  let endLength = startLength;
  let damping = INITIAL_DAMPING;
  let best: CubicFit | null = null;
  for (let iteration = 0; iteration < MAX_ITERATION_COUNT; iteration++) {
    const control1 = movePointAlong(start, startTangent, startLength);
    const cubic = createCubic(start, control1, movePointAlong(end, endTangent, -endLength), end);
    const correction = computeCorrection(
      points,
      parameters,
      cubic,
      startTangent,
      endTangent,
      damping,
    );
    const { error } = correction;
    const previousError: number = best?.error ?? Infinity;
    if (!best || error < previousError) best = { cubic, error, parameters: parameters.slice() };
    if (tolerance !== undefined) {
      if (error <= (iteration === 0 ? tolerance / 4 : tolerance)) break;
      const isLost = error > HOPELESS_ERROR_RATIO * tolerance || error > 0.9 * previousError;
      if (iteration >= TRIAL_ITERATION_COUNT && isLost) break;
    }
    damping = error < previousError ? damping * DAMPING_DECAY : INITIAL_DAMPING;
    startLength = clampHandle(startLength + correction.startChange);
    endLength = clampHandle(endLength + correction.endChange);
  }
  return best!;
}

/** Checks both directions: vertices against the cubic, and the cubic against the polyline's edges. */
export function isFitWithin(fit: CubicFit, points: readonly Point[], tolerance: number): boolean {
  if (fit.error > tolerance) return false;
  const { cubic, parameters } = fit;
  for (let index = 1; index < points.length; index++) {
    const startT = parameters[index - 1]!;
    const range = parameters[index]! - startT;
    const isShort = range <= 2 * VERIFICATION_STEP && range >= -2 * VERIFICATION_STEP;
    const stepCount = isShort ? 2 : Math.ceil(Math.abs(range) / VERIFICATION_STEP);
    for (let step = 1; step < stepCount; step++) {
      const point = evaluateSegment(cubic, startT + (range * step) / stepCount);
      if (getDistanceToLine(point, points[index - 1]!, points[index]!) > tolerance) return false;
    }
  }
  return true;
}
