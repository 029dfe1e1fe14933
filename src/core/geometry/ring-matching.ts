/** Matches the edges of a clipped polygon to the rings that they came from. */
import { GRID_RESOLUTION, type GridPolygon } from './clipping';
import { getDistance, getDistanceToLine, interpolatePoints, projectOntoLine } from './points';
import {
  CONTACT_DISTANCE,
  getRingEdge,
  wrapIndex,
  type Ring,
  type RingEdge,
  type Run,
} from './rings';
import type { Point } from './types';

/** Grid units. Edges that are this close are both flat, so either one's curve can be used. */
const MATCH_DISTANCE = CONTACT_DISTANCE * GRID_RESOLUTION;

interface GrowingRun extends Run {
  endPosition: number;
  /** The edge that holds `endPosition`, in the same unwrapped numbering. */
  edgeIndex: number;
}

interface EdgeLists {
  /** The edges on which a clipped polygon can pass from one ring to another. */
  readonly contactEdges: readonly RingEdge[];
  readonly otherEdges: readonly RingEdge[];
}

function listRingEdges(rings: readonly Ring[]): EdgeLists {
  const contactEdges: RingEdge[] = [];
  const otherEdges: RingEdge[] = [];
  for (const ring of rings) {
    ring.pieces.forEach((piece, edgeIndex) => {
      (piece.hasContact ? contactEdges : otherEdges).push(getRingEdge(ring, edgeIndex));
    });
  }
  return { contactEdges, otherEdges };
}

/** Moves the end of `run` to `end` if the polygon edge from `start` to `end` follows its ring. */
function extendRun(run: GrowingRun, start: Point, end: Point): boolean {
  const { polygon } = run.ring;
  const { direction } = run;
  const edgeCount = polygon.length;
  for (let step = 0; step < edgeCount; step++) {
    const edgeIndex = run.edgeIndex + step * direction;
    const wrappedIndex = wrapIndex(edgeIndex, edgeCount);
    const edgeStart = polygon[wrappedIndex]!;
    const edgeEnd = polygon[wrappedIndex + 1] ?? polygon[0]!;
    const farVertex = direction > 0 ? edgeEnd : edgeStart;
    if (farVertex.x === end.x && farVertex.y === end.y) {
      run.edgeIndex = edgeIndex + direction;
      run.endPosition = direction > 0 ? edgeIndex + 1 : edgeIndex;
      return true;
    }
    const projected = edgeIndex + projectOntoLine(end, edgeStart, edgeEnd);
    const position = (projected - run.endPosition) * direction > 0 ? projected : run.endPosition;
    const nearestPoint = interpolatePoints(edgeStart, edgeEnd, position - edgeIndex);
    if (getDistance(nearestPoint, end) <= MATCH_DISTANCE) {
      run.edgeIndex = edgeIndex;
      run.endPosition = position;
      return true;
    }
    if (getDistanceToLine(farVertex, start, end) > MATCH_DISTANCE) return false;
  }
  return false;
}

/** The run along one of `edges` that covers the polygon edge and starts nearest to `start`. */
function startRun(edges: readonly RingEdge[], start: Point, end: Point): GrowingRun | null {
  const left = start.x - MATCH_DISTANCE;
  const right = start.x + MATCH_DISTANCE;
  const bottom = start.y - MATCH_DISTANCE;
  const top = start.y + MATCH_DISTANCE;
  let bestRun: GrowingRun | null = null;
  let bestDistance = MATCH_DISTANCE;
  for (let index = 0; index < edges.length; index++) {
    const { start: edgeStart, end: edgeEnd } = edges[index]!;
    if (edgeStart.x < left ? edgeEnd.x < left : edgeStart.x > right && edgeEnd.x > right) continue;
    if (edgeStart.y < bottom ? edgeEnd.y < bottom : edgeStart.y > top && edgeEnd.y > top) continue;
    const fraction = projectOntoLine(start, edgeStart, edgeEnd);
    const distance = getDistance(start, interpolatePoints(edgeStart, edgeEnd, fraction));
    if (distance >= bestDistance) continue;
    const alignment =
      (end.x - start.x) * (edgeEnd.x - edgeStart.x) + (end.y - start.y) * (edgeEnd.y - edgeStart.y);
    const { ring, edgeIndex } = edges[index]!;
    const startPosition = edgeIndex + fraction;
    const run: GrowingRun = {
      ring,
      direction: alignment >= 0 ? 1 : -1,
      startVertex: start,
      startPosition,
      endPosition: startPosition,
      edgeIndex,
    };
    if (extendRun(run, start, end)) {
      bestRun = run;
      bestDistance = distance;
    }
  }
  return bestRun;
}

/**
 * Covers `polygon` with runs, in order. An edge that follows no ring is left out, and the
 * neighboring runs are then joined by a line.
 */
function traceRuns(polygon: GridPolygon, edgeLists: EdgeLists): Run[] {
  const vertexCount = polygon.length;
  const runs: Run[] = [];
  let run: GrowingRun | null = null;
  let endIndex = vertexCount;
  let isAtArbitraryStart = true;
  for (let index = 0; index < endIndex; index++) {
    const start = polygon[index % vertexCount]!;
    const end = polygon[(index + 1) % vertexCount]!;
    if (run && extendRun(run, start, end)) continue;
    if (run && isAtArbitraryStart) {
      // Vertex 0 may lie inside a segment. Starting again at this junction keeps that one whole.
      runs.length = 0;
      endIndex = index + vertexCount;
      isAtArbitraryStart = false;
    }
    run =
      startRun(edgeLists.contactEdges, start, end) ?? startRun(edgeLists.otherEdges, start, end);
    if (run) runs.push(run);
  }
  return runs;
}

/** The runs of each polygon that Clipper made of `rings`. */
export function matchRuns(polygons: readonly GridPolygon[], rings: readonly Ring[]): Run[][] {
  const edgeLists = listRingEdges(rings);
  return polygons.map((polygon) => traceRuns(polygon, edgeLists));
}
