/** Turns runs along rings back into parts of the source curves. Nothing is refitted. */
import { getSignedArea } from './area';
import { GRID_RESOLUTION, MIN_CONTOUR_WIDTH, unitePolygons } from './clipping';
import { flattenToGrid, offsetPolygons } from './offset';
import { getDistance } from './points';
import { getPolygonPerimeter } from './polygon';
import { wrapIndex, type Ring, type Run } from './rings';
import {
  createContour,
  createCubic,
  createLine,
  evaluateSegment,
  reverseContour,
  sliceSegment,
  type Segment,
} from './segments';
import type { Contour, Point } from './types';

/** Per 1000 em. A junction this close to a source node moves onto it, leaving no tiny segment. */
const WELD_DISTANCE = 0.05;
/** Per 1000 em. Runs that end and start farther apart than this are joined by a line. */
const MAX_JUNCTION_GAP = 0.25;

/** The segments of one run. A node is set when the run starts or ends on a source node. */
interface Chain {
  readonly segments: Segment[];
  readonly startVertex: Point;
  readonly startNode: Point | null;
  readonly endNode: Point | null;
}

/** Converts a run's position to an unwrapped segment index plus `t`, welded to a nearby node. */
function getCurvePosition(ring: Ring, position: number, weldDistance: number): number {
  const edgeCount = ring.pieces.length;
  const edgeIndex = Math.floor(position);
  const wrappedIndex = wrapIndex(edgeIndex, edgeCount);
  const { startT, endT } = ring.pieces[wrappedIndex]!;
  const t = startT + (endT - startT) * (position - edgeIndex);
  const segmentIndex = ring.segmentIndexes[wrappedIndex]!;
  const segment = ring.segments[segmentIndex]!;
  const nearestNode = t < 0.5 ? segment.start : segment.end;
  const isWelded = getDistance(evaluateSegment(segment, t), nearestNode) <= weldDistance;
  const lapCount = Math.floor(edgeIndex / edgeCount);
  return lapCount * ring.segments.length + segmentIndex + (isWelded ? Math.round(t) : t);
}

function createChain(run: Run, unitScale: number): Chain {
  const { ring, direction } = run;
  const start = getCurvePosition(ring, run.startPosition, WELD_DISTANCE * unitScale);
  const end = getCurvePosition(ring, run.endPosition, WELD_DISTANCE * unitScale);
  const segments: Segment[] = [];
  for (let position = start; (end - position) * direction > 0;) {
    const index = direction > 0 ? Math.floor(position) : Math.ceil(position) - 1;
    const next = direction > 0 ? Math.min(index + 1, end) : Math.max(index, end);
    const segment = ring.segments[wrapIndex(index, ring.segments.length)]!;
    segments.push(sliceSegment(segment, position - index, next - index));
    position = next;
  }
  const scale = unitScale / GRID_RESOLUTION;
  return {
    segments,
    startVertex: { x: run.startVertex.x * scale, y: run.startVertex.y * scale },
    startNode: Number.isInteger(start) ? (segments[0]?.start ?? null) : null,
    endNode: Number.isInteger(end) ? (segments[segments.length - 1]?.end ?? null) : null,
  };
}

function moveHandle(handle: Point, oldNode: Point, newNode: Point): Point {
  return { x: handle.x + (newNode.x - oldNode.x), y: handle.y + (newNode.y - oldNode.y) };
}

function moveSegmentEnds(segment: Segment, start: Point, end: Point): Segment {
  if (segment.kind === 'line') return createLine(start, end);
  const control1 = moveHandle(segment.control1, segment.start, start);
  return createCubic(start, control1, moveHandle(segment.control2, segment.end, end), end);
}

/** Makes `before` end where `after` starts, at a corner node. */
function joinChains(before: Chain, after: Chain, unitScale: number): void {
  const lastIndex = before.segments.length - 1;
  const last = before.segments[lastIndex]!;
  if (getDistance(last.end, after.segments[0]!.start) > MAX_JUNCTION_GAP * unitScale) {
    before.segments.push(createLine(last.end, after.segments[0]!.start));
    return;
  }
  const { x, y } = before.endNode ?? after.startNode ?? after.startVertex;
  const junction = { x, y };
  before.segments[lastIndex] = moveSegmentEnds(last, last.start, junction);
  const first = after.segments[0]!;
  after.segments[0] = moveSegmentEnds(first, junction, first.end);
}

function assembleContour(runs: readonly Run[], unitScale: number): Contour {
  const chains = runs
    .map((run) => createChain(run, unitScale))
    .filter((chain) => chain.segments.length > 0);
  chains.forEach((chain, index) => joinChains(chain, chains[index + 1] ?? chains[0]!, unitScale));
  return createContour(
    chains.flatMap((chain) => chain.segments),
    true,
  );
}

function isSliver(contour: Contour, unitScale: number): boolean {
  if (contour.points.length === 0) return true;
  const meanWidth = (2 * Math.abs(getSignedArea(contour))) / getPolygonPerimeter(contour.points);
  if (meanWidth >= MIN_CONTOUR_WIDTH * unitScale) return false;
  // A long, thin tail lowers the mean width of a contour that is wide elsewhere.
  const region = unitePolygons(flattenToGrid([contour], unitScale));
  return offsetPolygons(region, -MIN_CONTOUR_WIDTH * GRID_RESOLUTION).length === 0;
}

function isWholeRing({ ring, startPosition, endPosition }: Run): boolean {
  return Math.abs(endPosition - startPosition) > ring.polygon.length - 1;
}

/** Recovers one contour from each cycle of runs, and drops the slivers that cutting left. */
export function recoverContours(cycles: readonly (readonly Run[])[], unitScale: number): Contour[] {
  return cycles.flatMap((runs) => {
    if (runs.length === 1 && isWholeRing(runs[0]!)) {
      const { ring, direction } = runs[0]!;
      return [direction > 0 ? ring.contour : reverseContour(ring.contour)];
    }
    const contour = assembleContour(runs, unitScale);
    return isSliver(contour, unitScale) ? [] : [contour];
  });
}
