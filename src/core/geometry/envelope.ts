/** The polygon around a sequence of discs. It may cross itself; its nonzero fill is the stroke. */
import { clamp } from '../runtime/clamp';
import type { Disc } from './decimate';
import { getDistance } from './points';
import type { Point } from './types';

/** Radians. Below the fitter's corner angle, so that the arcs of a small disc count as smooth. */
const MAX_ARC_STEP = 0.35;
/** Radians. Up to this turn and tilt, an inner miter cuts off only area that both neighbors cover. */
const MAX_INNER_MITER_ANGLE = 0.5;

export interface Envelope {
  readonly polygon: Point[];
  /** Each inner join adds a loop, and clipping time grows with the square of their number. */
  readonly innerJoinCount: number;
}

/** The outer tangent on the right of the way from one disc to the next. */
interface Flank {
  /** The direction of travel, in radians. */
  readonly heading: number;
  /** The angle by which a changing radius turns the normal toward the smaller disc. */
  readonly tilt: number;
  readonly length: number;
}

function createFlank(start: Disc, end: Disc): Flank {
  const distance = getDistance(start, end);
  const radiusSlope = (start.radius - end.radius) / distance;
  const tilt = Math.asin(clamp(radiusSlope, -1, 1));
  const heading = Math.atan2(end.y - start.y, end.x - start.x);
  return { heading, tilt, length: distance * Math.cos(tilt) };
}

function getNormalAngle({ heading, tilt }: Flank): number {
  return heading - Math.PI / 2 + tilt;
}

/** The counter-clockwise turn of the normal. A reversal turns by +π, so it is an outer join. */
function getJoinAngle(before: Flank, after: Flank): number {
  const reversalMargin = 1e-9;
  let turn = after.heading - before.heading;
  if (turn <= -Math.PI + reversalMargin) turn += 2 * Math.PI;
  else if (turn > Math.PI + reversalMargin) turn -= 2 * Math.PI;
  return turn + after.tilt - before.tilt;
}

function getPointAtAngle(center: Point, distance: number, angle: number): Point {
  return { x: center.x + distance * Math.cos(angle), y: center.y + distance * Math.sin(angle) };
}

function appendArc(
  polygon: Point[],
  disc: Disc,
  startAngle: number,
  sweep: number,
  tolerance: number,
): void {
  // A chord that spans `angle` lies radius * angle ** 2 / 8 inside its arc.
  const maxStep = Math.min(Math.sqrt((8 * tolerance) / disc.radius), MAX_ARC_STEP);
  const stepCount = Math.max(Math.ceil(sweep / maxStep), 1);
  for (let step = 0; step <= stepCount; step++) {
    polygon.push(getPointAtAngle(disc, disc.radius, startAngle + (sweep * step) / stepCount));
  }
}

/** Whether one vertex, where the flanks' lines meet, can stand in for the join. */
function canMiter(disc: Disc, before: Flank, after: Flank, angle: number, tolerance: number) {
  if (angle >= 0) return angle <= MAX_ARC_STEP && (disc.radius * angle * angle) / 8 <= tolerance;
  const overlapLength = -angle * disc.radius;
  const largestAngle = Math.max(-angle, Math.abs(before.tilt), Math.abs(after.tilt));
  return (
    largestAngle <= MAX_INNER_MITER_ANGLE && overlapLength <= Math.min(before.length, after.length)
  );
}

/** None of `discs` may contain its neighbor. */
export function createEnvelope(discs: readonly Disc[], tolerance: number): Envelope {
  const polygon: Point[] = [];
  if (discs.length === 1) {
    appendArc(polygon, discs[0]!, 0, 2 * Math.PI, tolerance);
    return { polygon: polygon.slice(0, -1), innerJoinCount: 0 };
  }
  // Out along the right side and back along the left: each cap is the join of a reversal.
  const circuit = discs.concat(discs.slice(1, -1).reverse());
  const flanks = circuit.map((disc, index) => createFlank(disc, circuit[index + 1] ?? circuit[0]!));
  let innerJoinCount = 0;
  let before = flanks[flanks.length - 1]!;
  for (let index = 0; index < circuit.length; index++) {
    const disc = circuit[index]!;
    const after = flanks[index]!;
    const startAngle = getNormalAngle(before);
    const angle = getJoinAngle(before, after);
    if (canMiter(disc, before, after, angle, tolerance)) {
      polygon.push(
        getPointAtAngle(disc, disc.radius / Math.cos(angle / 2), startAngle + angle / 2),
      );
    } else if (angle > 0) {
      appendArc(polygon, disc, startAngle, angle, tolerance);
    } else {
      // Passing through the center keeps the winding number positive however tight the turn is.
      const start = getPointAtAngle(disc, disc.radius, startAngle);
      polygon.push(start, disc, getPointAtAngle(disc, disc.radius, startAngle + angle));
      innerJoinCount++;
    }
    before = after;
  }
  return { polygon, innerJoinCount };
}
