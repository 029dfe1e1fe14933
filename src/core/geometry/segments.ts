/** Conversion between contours and their line and cubic segments, and operations on one segment. */
import { arePointsEqual, getDirection, interpolatePoints } from './points';
import type { Contour, ContourPoint, Point } from './types';

/** An on-curve point. It carries `smooth` when it comes from a contour. */
export type SegmentNode = Omit<ContourPoint, 'type'>;

export interface LineSegment {
  readonly kind: 'line';
  readonly start: SegmentNode;
  readonly end: SegmentNode;
}

export interface CubicSegment {
  readonly kind: 'cubic';
  readonly start: SegmentNode;
  readonly control1: Point;
  readonly control2: Point;
  readonly end: SegmentNode;
}

export type Segment = LineSegment | CubicSegment;

export function createLine(start: SegmentNode, end: SegmentNode): LineSegment {
  return { kind: 'line', start, end };
}

export function createCubic(
  start: SegmentNode,
  control1: Point,
  control2: Point,
  end: SegmentNode,
): CubicSegment {
  return { kind: 'cubic', start, control1, control2, end };
}

/**
 * Segment n starts at the contour's nth on-curve point, and a closed contour includes its closing
 * segment. The segments hold the contour's own point objects.
 */
export function listSegments({ closed, points }: Contour): Segment[] {
  const segments: Segment[] = [];
  const endIndex = closed ? points.length : points.length - 1;
  let index = 0;
  while (index < endIndex) {
    const start = points[index]!;
    const next = points[index + 1] ?? points[0]!;
    if (next.type === 'on') {
      segments.push(createLine(start, next));
      index += 1;
    } else {
      segments.push(createCubic(start, next, points[index + 2]!, points[index + 3] ?? points[0]!));
      index += 3;
    }
  }
  return segments;
}

function createOnCurvePoint({ x, y, smooth }: SegmentNode): ContourPoint {
  return smooth ? { x, y, type: 'on', smooth } : { x, y, type: 'on' };
}

/** The inverse of `listSegments`. Each segment must start where the previous one ends. */
export function createContour(segments: readonly Segment[], closed: boolean): Contour {
  const points: ContourPoint[] = [];
  for (const segment of segments) {
    points.push(createOnCurvePoint(segment.start));
    if (segment.kind === 'cubic') {
      points.push(
        { x: segment.control1.x, y: segment.control1.y, type: 'offCubic' },
        { x: segment.control2.x, y: segment.control2.y, type: 'offCubic' },
      );
    }
  }
  const lastSegment = segments[segments.length - 1];
  if (!closed && lastSegment) points.push(createOnCurvePoint(lastSegment.end));
  return { closed, points };
}

/** A closed contour of straight lines. */
export function createPolygonContour(vertices: readonly Point[]): Contour {
  return { closed: true, points: vertices.map(({ x, y }) => ({ x, y, type: 'on' })) };
}

/** A closed contour keeps its first point. */
export function reverseContour({ closed, points }: Contour): Contour {
  const reversed = points.slice().reverse();
  if (closed && reversed.length > 0) reversed.unshift(reversed.pop()!);
  return { closed, points: reversed };
}

function reverseSegment(segment: Segment): Segment {
  return segment.kind === 'line'
    ? createLine(segment.end, segment.start)
    : createCubic(segment.end, segment.control2, segment.control1, segment.start);
}

/** False when all of the segment's points coincide. */
export function hasLength(segment: Segment): boolean {
  if (!arePointsEqual(segment.start, segment.end)) return true;
  return (
    segment.kind === 'cubic' &&
    !(
      arePointsEqual(segment.start, segment.control1) &&
      arePointsEqual(segment.end, segment.control2)
    )
  );
}

export function evaluateSegment(segment: Segment, t: number): Point {
  if (segment.kind === 'line') return interpolatePoints(segment.start, segment.end, t);
  const { start, control1, control2, end } = segment;
  const u = 1 - t;
  const weight0 = u * u * u;
  const weight1 = 3 * u * u * t;
  const weight2 = 3 * u * t * t;
  const weight3 = t * t * t;
  return {
    x: weight0 * start.x + weight1 * control1.x + weight2 * control2.x + weight3 * end.x,
    y: weight0 * start.y + weight1 * control1.y + weight2 * control2.y + weight3 * end.y,
  };
}

/** Splits at `t` without changing the shape (de Casteljau's algorithm). */
export function splitSegment(segment: Segment, t: number): [Segment, Segment] {
  if (segment.kind === 'line') {
    const middle = interpolatePoints(segment.start, segment.end, t);
    return [createLine(segment.start, middle), createLine(middle, segment.end)];
  }
  const firstControl1 = interpolatePoints(segment.start, segment.control1, t);
  const between = interpolatePoints(segment.control1, segment.control2, t);
  const secondControl2 = interpolatePoints(segment.control2, segment.end, t);
  const firstControl2 = interpolatePoints(firstControl1, between, t);
  const secondControl1 = interpolatePoints(between, secondControl2, t);
  const middle = interpolatePoints(firstControl2, secondControl1, t);
  return [
    createCubic(segment.start, firstControl1, firstControl2, middle),
    createCubic(middle, secondControl1, secondControl2, segment.end),
  ];
}

/** The part of `segment` from `startT` to `endT`; it runs backwards when `endT` < `startT`. */
export function sliceSegment(segment: Segment, startT: number, endT: number): Segment {
  if (endT < startT) return reverseSegment(sliceSegment(segment, endT, startT));
  const head = endT < 1 ? splitSegment(segment, endT)[0] : segment;
  return startT > 0 ? splitSegment(head, startT / endT)[1] : head;
}

/** The unit tangent at the start. A retracted handle takes its direction from the next point. */
export function getStartTangent(segment: Segment): Point {
  const { start, end } = segment;
  if (segment.kind === 'line') return getDirection(start, end);
  if (!arePointsEqual(start, segment.control1)) return getDirection(start, segment.control1);
  return getDirection(start, arePointsEqual(start, segment.control2) ? end : segment.control2);
}

/** The unit tangent at the end, in the direction of travel. */
export function getEndTangent(segment: Segment): Point {
  const backwards = getStartTangent(reverseSegment(segment));
  return { x: -backwards.x, y: -backwards.y };
}

/** The unit tangent at `t`, in the direction of travel. */
export function getTangent(segment: Segment, t: number): Point {
  return t > 0 ? getEndTangent(sliceSegment(segment, 0, t)) : getStartTangent(segment);
}
