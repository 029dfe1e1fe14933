/** Chooses the polyline vertices that must become nodes: corners, ends of lines and extrema. */
import { getCrossProduct, getDirection, getDistance, getDotProduct } from './points';
import type { Point } from './types';

/** The cosine of 0.5 radians. A sharper turn is a corner. */
const CORNER_COSINE = 0.8776;
/** A curve through a vertex bulges from the edges by about this times turn times edge length. */
const BULGE_FACTOR = 1 / 6;
// The following lengths are multiples of the fitting tolerance.
/** An edge this long is a straight line. */
const LONG_LINE_RATIO = 300;
/** An edge this long is a straight line when it is also far longer than the curves beside it. */
const SHORT_LINE_RATIO = 30;
const LINE_TO_NEIGHBOR_RATIO = 4;
/** A shallower extremum is a wobble and gets no node. */
const EXTREMUM_DEPTH_RATIO = 6;
/** An extremum this close to a corner or to the end of a line gets no node of its own. */
const EXTREMUM_CLEARANCE_RATIO = 20;
/** An extremum's node lies at most this far outside the polyline. */
const MAX_EXTREMUM_RISE_RATIO = 0.15;

export interface FitBreak {
  readonly index: number;
  /** The vertex, or at an extremum the nearby point where the curve turns back. */
  readonly point: Point;
  /** Unit tangents in the direction of travel; the same object at a smooth node. */
  readonly incoming: Point;
  readonly outgoing: Point;
  /** Whether the edge that starts here is a straight line. */
  readonly startsLine: boolean;
}

interface Edge {
  readonly direction: Point;
  readonly length: number;
}

/** The tangent at `vertex` of the parabola through the three points. */
export function estimateTangent(before: Point, vertex: Point, after: Point): Point {
  const lengthRatio = getDistance(before, vertex) / getDistance(vertex, after);
  return getDirection(
    { x: (before.x - vertex.x) / lengthRatio, y: (before.y - vertex.y) / lengthRatio },
    { x: (after.x - vertex.x) * lengthRatio, y: (after.y - vertex.y) * lengthRatio },
  );
}

function isCorner(before: Edge, after: Edge, tolerance: number): boolean {
  if (getDotProduct(before.direction, after.direction) < CORNER_COSINE) return true;
  const turn = Math.abs(getCrossProduct(before.direction, after.direction));
  return BULGE_FACTOR * turn * Math.min(before.length, after.length) > tolerance;
}

/** The indexes of the local extrema from which `values` recede by more than `depth` on both sides. */
function findExtremumIndexes(values: readonly number[], closed: boolean, depth: number): number[] {
  const count = values.length;
  const indexes: number[] = [];
  // A closed polyline starts at its maximum, which is certain to be an extremum.
  const startIndex = closed
    ? values.reduce((maxIndex, value, index) => (value > values[maxIndex]! ? index : maxIndex), 0)
    : 0;
  let candidateIndex = startIndex;
  let sign = 1;
  for (let step = 1; step < (closed ? count + 1 : count); step++) {
    const index = (startIndex + step) % count;
    const advance = sign * (values[index]! - values[candidateIndex]!);
    if (advance > 0) {
      candidateIndex = index;
    } else if (advance < -depth) {
      indexes.push(candidateIndex);
      candidateIndex = index;
      sign = -sign;
    }
  }
  return indexes;
}

/** The extremum on `axis` of the parabola through the points, unless it is far from the polyline. */
function refineExtremum(
  before: Point,
  vertex: Point,
  after: Point,
  axis: 'x' | 'y',
  tolerance: number,
): Point {
  const otherAxis = axis === 'x' ? 'y' : 'x';
  const stepBefore = vertex[otherAxis] - before[otherAxis];
  const stepAfter = after[otherAxis] - vertex[otherAxis];
  const slopeBefore = (vertex[axis] - before[axis]) / stepBefore;
  const slopeAfter = (after[axis] - vertex[axis]) / stepAfter;
  const quadraticTerm = (slopeAfter - slopeBefore) / (stepBefore + stepAfter);
  const slope = slopeBefore + quadraticTerm * stepBefore;
  const shift = -slope / (2 * quadraticTerm);
  const rise = (slope * shift) / 2;
  if (!(Math.abs(rise) <= MAX_EXTREMUM_RISE_RATIO * tolerance)) return vertex;
  return axis === 'x'
    ? { x: vertex.x + rise, y: vertex.y + shift }
    : { x: vertex.x + shift, y: vertex.y + rise };
}

function findCornersAndLineEnds(
  vertices: readonly Point[],
  edges: readonly Edge[],
  closed: boolean,
  tolerance: number,
): FitBreak[] {
  const count = edges.length;
  const getPreviousIndex = (index: number) => (index === 0 ? count : index) - 1;
  const corners = edges.map(
    (edge, index) =>
      (!closed && (index === 0 || index === count - 1)) ||
      isCorner(edges[getPreviousIndex(index)]!, edge, tolerance),
  );
  const lines = edges.map(({ length }, index) => {
    const nextIndex = (index + 1) % count;
    if (length >= LONG_LINE_RATIO * tolerance) return true;
    if (corners[index] && corners[nextIndex]) return true;
    if (length < SHORT_LINE_RATIO * tolerance) return false;
    const lengthBefore = corners[index] ? 0 : edges[getPreviousIndex(index)]!.length;
    const lengthAfter = corners[nextIndex] ? 0 : edges[nextIndex]!.length;
    return length >= LINE_TO_NEIGHBOR_RATIO * Math.max(lengthBefore, lengthAfter);
  });
  const breaks: FitBreak[] = [];
  for (let index = 0; index < count; index++) {
    const endsLine = lines[getPreviousIndex(index)]!;
    const startsLine = lines[index]!;
    const incoming = edges[getPreviousIndex(index)]!.direction;
    const outgoing = edges[index]!.direction;
    if (corners[index] || (endsLine && startsLine)) {
      breaks.push({ index, point: vertices[index]!, incoming, outgoing, startsLine });
    } else if (endsLine || startsLine) {
      const tangent = endsLine ? incoming : outgoing;
      breaks.push({
        index,
        point: vertices[index]!,
        incoming: tangent,
        outgoing: tangent,
        startsLine,
      });
    }
  }
  return breaks;
}

/**
 * Returns at least one break, in vertex order. An open polyline has breaks at both of its ends.
 * Consecutive `vertices` must differ.
 */
export function findFitBreaks(
  vertices: readonly Point[],
  closed: boolean,
  tolerance: number,
): FitBreak[] {
  const count = vertices.length;
  const edges = vertices.map((vertex, index): Edge => {
    const next = vertices[index + 1] ?? vertices[0]!;
    return { direction: getDirection(vertex, next), length: getDistance(vertex, next) };
  });
  const fixedBreaks = findCornersAndLineEnds(vertices, edges, closed, tolerance);
  const breaks = new Map(fixedBreaks.map((fitBreak) => [fitBreak.index, fitBreak]));
  const addSmoothBreak = (index: number, point: Point, tangent: Point) =>
    breaks.set(index, { index, point, incoming: tangent, outgoing: tangent, startsLine: false });

  for (const axis of ['x', 'y'] as const) {
    const values = vertices.map((vertex) => vertex[axis]);
    for (const index of findExtremumIndexes(values, closed, EXTREMUM_DEPTH_RATIO * tolerance)) {
      const isNearFixedBreak = fixedBreaks.some(
        (fitBreak) =>
          getDistance(fitBreak.point, vertices[index]!) < EXTREMUM_CLEARANCE_RATIO * tolerance,
      );
      if (isNearFixedBreak) continue;
      const { x, y } = edges[index]!.direction;
      const before = vertices[(index + count - 1) % count]!;
      const after = vertices[(index + 1) % count]!;
      addSmoothBreak(
        index,
        refineExtremum(before, vertices[index]!, after, axis, tolerance),
        axis === 'x' ? { x: 0, y: y < 0 ? -1 : 1 } : { x: x < 0 ? -1 : 1, y: 0 },
      );
    }
  }
  if (breaks.size === 0) {
    addSmoothBreak(
      0,
      vertices[0]!,
      estimateTangent(vertices[count - 1]!, vertices[0]!, vertices[1]!),
    );
  }
  return Array.from(breaks.values()).sort((first, second) => first.index - second.index);
}
