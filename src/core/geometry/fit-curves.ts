/** Fits the fewest cubics that it can find to a polyline. */
import { convertFromGrid, MIN_CONTOUR_WIDTH, type GridPolygon } from './clipping';
import { decimateDiscs } from './decimate';
import { estimateTangent, findFitBreaks, type FitBreak } from './fit-breaks';
import { fitCubic, isFitWithin } from './fit-cubic';
import { flattenContour } from './flatten';
import { getDistance, getDistanceToLine, interpolatePoints } from './points';
import { getMeanWidth } from './polygon';
import {
  createContour,
  createLine,
  evaluateSegment,
  getEndTangent,
  getStartTangent,
  listSegments,
  type Segment,
} from './segments';
import type { Contour, Point } from './types';

/** Per 1000 em. With the errors of flattening, a fitted outline stays within 0.5 of the exact one. */
export const FITTING_TOLERANCE = 0.38;

// The following lengths are multiples of the fitting tolerance.
/** A shorter edge has no reliable direction. */
const MIN_EDGE_RATIO = 0.1;
/** A vertex this close to the line between its neighbors is left over from clipping. */
const COLLINEAR_RATIO = 0.005;
/** A longer edge gets extra samples, so that the fit follows all of it. */
const MAX_EDGE_RATIO = 80;
/** The flattening error that simplification adds to its fitting error. */
const SIMPLIFY_FLATNESS_RATIO = 0.05;

/** The search for the longest cubic stops when it is within this fraction of the longest. */
const SEARCH_PRECISION = 0.12;
const SHORT_REMAINDER_RATIO = 0.35;
const MERGE_SAMPLES_PER_SEGMENT = 16;

/** Drops the vertices that end a very short edge or lie on the line between their neighbors. */
function cleanPolyline(polyline: readonly Point[], closed: boolean, tolerance: number): Point[] {
  const minLength = MIN_EDGE_RATIO * tolerance;
  const kept: Point[] = [];
  const isRedundant = (before: Point, vertex: Point, after: Point) =>
    getDistance(before, vertex) < minLength ||
    getDistanceToLine(vertex, before, after) < COLLINEAR_RATIO * tolerance;
  for (let index = 0; index < polyline.length; index++) {
    const vertex = polyline[index]!;
    const before = kept[kept.length - 1];
    const after = polyline[index + 1];
    if (
      !before ||
      (after ? !isRedundant(before, vertex, after) : getDistance(before, vertex) > 0)
    ) {
      kept.push(vertex);
    }
  }
  if (!closed) return kept;
  const getFromEnd = (offset: number) => kept[kept.length - offset]!;
  while (kept.length > 2 && isRedundant(getFromEnd(2), getFromEnd(1), kept[0]!)) kept.pop();
  if (kept.length > 2 && isRedundant(getFromEnd(1), kept[0]!, kept[1]!)) kept.shift();
  return kept;
}

/** The vertices from one break to the next, which may pass the start of a closed polyline. */
function sampleSpan(vertices: readonly Point[], start: FitBreak, end: FitBreak, maxLength: number) {
  const endIndex = end.index > start.index ? end.index : end.index + vertices.length;
  let previous = start.point;
  const samples = [previous];
  for (let index = start.index + 1; index <= endIndex; index++) {
    const vertex = index === endIndex ? end.point : vertices[index % vertices.length]!;
    const stepCount = Math.ceil(getDistance(previous, vertex) / maxLength);
    for (let step = 1; step < stepCount; step++) {
      samples.push(interpolatePoints(previous, vertex, step / stepCount));
    }
    samples.push(vertex);
    previous = vertex;
  }
  return samples;
}

/** Covers `samples` with cubics that join smoothly, each as long as `tolerance` allows. */
function fitSpan(
  samples: readonly Point[],
  startTangent: Point,
  endTangent: Point,
  tolerance: number,
): Segment[] {
  const lastIndex = samples.length - 1;
  const getTangent = (index: number) => {
    if (index === 0) return startTangent;
    if (index === lastIndex) return endTangent;
    return estimateTangent(samples[index - 1]!, samples[index]!, samples[index + 1]!);
  };
  const tryFit = (startIndex: number, endIndex: number) => {
    const points = samples.slice(startIndex, endIndex + 1);
    const fit = fitCubic(points, getTangent(startIndex), getTangent(endIndex), tolerance);
    return isFitWithin(fit, points, tolerance) ? fit.cubic : null;
  };

  const segments: Segment[] = [];
  for (let startIndex = 0; startIndex < lastIndex;) {
    let segment: Segment | null = null;
    let fittedIndex = startIndex;
    let failedIndex = lastIndex + 1;
    let endIndex = lastIndex;
    do {
      const cubic = tryFit(startIndex, endIndex);
      if (cubic) {
        segment = cubic;
        fittedIndex = endIndex;
      } else {
        failedIndex = endIndex;
      }
      endIndex = (fittedIndex + failedIndex) >> 1;
    } while (
      failedIndex - fittedIndex >
      Math.max(1, SEARCH_PRECISION * (fittedIndex - startIndex))
    );
    // Two cubics of similar length are easier to edit than a long one and a tiny one.
    const middleIndex = (startIndex + lastIndex) >> 1;
    const remainingCount = lastIndex - fittedIndex;
    if (remainingCount > 0 && remainingCount < SHORT_REMAINDER_RATIO * (fittedIndex - startIndex)) {
      const secondHalf = tryFit(middleIndex, lastIndex);
      const firstHalf = secondHalf && tryFit(startIndex, middleIndex);
      if (firstHalf) return [...segments, firstHalf, secondHalf];
    }
    segments.push(segment ?? createLine(samples[startIndex]!, samples[startIndex + 1]!));
    startIndex = segment ? fittedIndex : startIndex + 1;
  }
  return segments;
}

function isStraight(samples: readonly Point[], tolerance: number): boolean {
  const end = samples[samples.length - 1]!;
  return samples.every((sample) => getDistanceToLine(sample, samples[0]!, end) <= tolerance);
}

function markStartSmooth(segment: Segment): Segment {
  return { ...segment, start: { x: segment.start.x, y: segment.start.y, smooth: true } };
}

/**
 * A contour within `tolerance` of the polyline in both directions, with nodes at its corners and
 * extrema. A closed polyline does not repeat its first vertex.
 */
export function fitContour(polyline: readonly Point[], tolerance: number, closed = true): Contour {
  const vertices = cleanPolyline(polyline, closed, tolerance);
  if (vertices.length < 3) {
    return { closed, points: vertices.map(({ x, y }) => ({ x, y, type: 'on' })) };
  }
  const breaks = findFitBreaks(vertices, closed, tolerance);
  const segments = (closed ? breaks : breaks.slice(0, -1)).flatMap((start, index) => {
    const end = breaks[index + 1] ?? breaks[0]!;
    const startsSmoothly = start.incoming === start.outgoing;
    const isBetweenCorners = !startsSmoothly && end.incoming !== end.outgoing;
    const samples = sampleSpan(vertices, start, end, MAX_EDGE_RATIO * tolerance);
    const spanSegments =
      start.startsLine || (isBetweenCorners && isStraight(samples, tolerance))
        ? [createLine(start.point, end.point)]
        : fitSpan(samples, start.outgoing, end.incoming, tolerance);
    return spanSegments.map((segment, segmentIndex) => {
      const isSmooth =
        segmentIndex === 0
          ? startsSmoothly
          : segment.kind === 'cubic' && spanSegments[segmentIndex - 1]!.kind === 'cubic';
      if (isSmooth) return markStartSmooth(segment);
      return { ...segment, start: { x: segment.start.x, y: segment.start.y } };
    });
  });
  return createContour(segments, closed);
}

/** Fits a contour to each of Clipper's polygons, and drops slivers. `tolerance` is per 1000 em. */
export function fitGridPolygons(
  polygons: readonly GridPolygon[],
  unitScale: number,
  tolerance = FITTING_TOLERANCE,
): Contour[] {
  return polygons
    .map((polygon) => convertFromGrid(polygon, unitScale))
    .filter((polygon) => getMeanWidth(polygon) >= MIN_CONTOUR_WIDTH * unitScale)
    .map((polygon) => fitContour(polygon, tolerance * unitScale));
}

/** Refits `contour` within `tolerance`. Returns `contour` itself when that saves no node. */
export function simplifyContour(contour: Contour, tolerance: number): Contour {
  const flatness = SIMPLIFY_FLATNESS_RATIO * tolerance;
  const vertices = flattenContour(contour, flatness).map(({ x, y }) => ({ x, y, radius: 0 }));
  const polyline = decimateDiscs(vertices, flatness);
  const simplified = fitContour(polyline, tolerance - 2 * flatness, contour.closed);
  const segmentCount = listSegments(simplified).length;
  const isCollapsed = segmentCount < (contour.closed ? 2 : 1);
  return isCollapsed || segmentCount >= listSegments(contour).length ? contour : simplified;
}

/**
 * The one segment that best replaces the connected `segments`, keeping their end nodes and the
 * tangents there. Lines merge into a line.
 */
export function mergeSegments(segments: readonly Segment[]): Segment {
  const first = segments[0]!;
  const last = segments[segments.length - 1]!;
  if (segments.length === 1) return first;
  if (segments.every((segment) => segment.kind === 'line'))
    return createLine(first.start, last.end);
  const samples: Point[] = [first.start];
  for (const segment of segments) {
    for (let step = 1; step < MERGE_SAMPLES_PER_SEGMENT; step++) {
      samples.push(evaluateSegment(segment, step / MERGE_SAMPLES_PER_SEGMENT));
    }
    samples.push(segment.end);
  }
  return fitCubic(samples, getStartTangent(first), getEndTangent(last)).cubic;
}
