/**
 * The fast path of booleans, for rings that are apart or only cross cleanly: it follows each ring
 * and updates the winding numbers at each crossing. Touching and coincident edges need Clipper.
 */
import { memoizeByIdentity } from '../runtime/memoize';
import { getPointBounds, isOutsideBounds } from './bounds';
import { getDistance, interpolatePoints } from './points';
import { getRingEdge, type Contact, type Ring, type RingEdge, type Run } from './rings';
import type { Point } from './types';
import { getPolygonWinding } from './winding';

/** Whether a point is in the result, given its winding number in each operand. */
export type FillTest = (windings: readonly number[]) => boolean;

/** Nearly coincident curves cross many times, at angles whose sine is below this. */
const MIN_CROSSING_SINE = 0.03;
/** In edge lengths. The order of closer crossings is uncertain. */
const MIN_CROSSING_GAP = 1e-6;

/** One ring's passage through a crossing. Both passages share the `vertex` object. */
interface Crossing {
  readonly vertex: Point;
  readonly position: number;
  readonly crossedOperandIndex: number;
  readonly windingChange: number;
}

interface LinkedRun extends Run {
  /** `null` for a whole ring. */
  readonly endVertex: Point | null;
}

const getPolygonBounds = memoizeByIdentity(getPointBounds);

/** Twice the signed area of the triangle: positive when `point` is left of `edge`. */
function getSide({ start, end }: RingEdge, point: Point): number {
  return (end.x - start.x) * (point.y - start.y) - (end.y - start.y) * (point.x - start.x);
}

/** Each ring's crossings in order, or `null` when a contact is not a clean crossing or a miss. */
function findCrossings(contacts: readonly Contact<RingEdge>[]): Map<Ring, Crossing[]> | null {
  const crossingLists = new Map<Ring, Crossing[]>();
  const addCrossing = (edge: RingEdge, crossed: RingEdge, vertex: Point) => {
    const startSide = getSide(crossed, edge.start);
    const crossings = crossingLists.get(edge.ring) ?? [];
    crossingLists.set(edge.ring, crossings);
    crossings.push({
      vertex,
      position: edge.edgeIndex + startSide / (startSide - getSide(crossed, edge.end)),
      crossedOperandIndex: crossed.ring.operandIndex,
      windingChange: startSide < 0 ? 1 : -1,
    });
  };
  for (const { first, second } of contacts) {
    const startSide = getSide(second, first.start);
    const endSide = getSide(second, first.end);
    const firstProduct = startSide * endSide;
    const secondProduct = getSide(first, second.start) * getSide(first, second.end);
    if (firstProduct > 0 || secondProduct > 0) continue;
    if (firstProduct === 0 || secondProduct === 0) return null;
    const lengthProduct =
      getDistance(first.start, first.end) * getDistance(second.start, second.end);
    if (Math.abs(startSide - endSide) < MIN_CROSSING_SINE * lengthProduct) return null;
    const vertex = interpolatePoints(first.start, first.end, startSide / (startSide - endSide));
    addCrossing(first, second, vertex);
    addCrossing(second, first, vertex);
  }
  for (const crossings of crossingLists.values()) {
    crossings.sort((first, second) => first.position - second.position);
    const isOrderUncertain = crossings.some(
      ({ position }, index) => position - (crossings[index - 1]?.position ?? -1) < MIN_CROSSING_GAP,
    );
    if (isOrderUncertain) return null;
  }
  return crossingLists;
}

/** By operand: the winding number on the right of `ring`, before its first crossing. */
function getStartWindings(
  ring: Ring,
  crossings: readonly Crossing[],
  rings: readonly Ring[],
  operandCount: number,
): number[] | null {
  const { polygon } = ring;
  // The winding test casts a horizontal ray, so it needs a point on an edge that is not horizontal.
  const edgeIndex = polygon.findIndex(
    ({ y }, index) => y !== (polygon[index + 1] ?? polygon[0]!).y,
  );
  if (edgeIndex < 0) return null;
  const { start, end } = getRingEdge(ring, edgeIndex);
  const nextPosition = crossings.find(({ position }) => position > edgeIndex)?.position ?? Infinity;
  const point = interpolatePoints(start, end, Math.min(nextPosition - edgeIndex, 1) / 2);
  const windings = new Array<number>(operandCount).fill(0);
  for (const other of rings) {
    if (other !== ring && isOutsideBounds(point, getPolygonBounds(other.polygon)!)) continue;
    const ignoredEdgeIndex = other === ring ? edgeIndex : -1;
    windings[other.operandIndex]! += getPolygonWinding(other.polygon, point, ignoredEdgeIndex);
  }
  if (end.y < start.y) windings[ring.operandIndex]!--;
  for (const { position, crossedOperandIndex, windingChange } of crossings) {
    if (position < edgeIndex) windings[crossedOperandIndex]! -= windingChange;
  }
  return windings;
}

/** The stretches of `ring` with the result on exactly one side, directed to have it on the left. */
function listBoundaryRuns(
  ring: Ring,
  crossings: readonly Crossing[],
  rightWindings: number[],
  isFilled: FillTest,
): LinkedRun[] {
  const getDirection = () => {
    const leftWindings = rightWindings.slice();
    leftWindings[ring.operandIndex]!++;
    return (Number(isFilled(leftWindings)) - Number(isFilled(rightWindings))) as 1 | 0 | -1;
  };
  let direction = getDirection();
  const changes: { crossing: Crossing; direction: 1 | 0 | -1 }[] = [];
  for (const crossing of crossings) {
    rightWindings[crossing.crossedOperandIndex]! += crossing.windingChange;
    const nextDirection = getDirection();
    if (nextDirection !== direction) changes.push({ crossing, direction: nextDirection });
    direction = nextDirection;
  }
  const edgeCount = ring.polygon.length;
  if (changes.length === 0 && direction !== 0) {
    const startVertex = ring.polygon[0]!;
    const endPosition = direction * edgeCount;
    return [{ ring, direction, startVertex, startPosition: 0, endPosition, endVertex: null }];
  }
  return changes.flatMap(({ crossing, direction: runDirection }, index) => {
    if (runDirection === 0) return [];
    const { vertex, position } = changes[0]!.crossing;
    const next = changes[index + 1]?.crossing ?? { vertex, position: position + edgeCount };
    const start = runDirection > 0 ? crossing : next;
    const end = runDirection > 0 ? next : crossing;
    return {
      ring,
      direction: runDirection,
      startVertex: start.vertex,
      startPosition: start.position,
      endVertex: end.vertex,
      endPosition: end.position,
    };
  });
}

/** Returns `null` when two runs leave one crossing, where contours of the result touch. */
function linkRuns(runs: readonly LinkedRun[]): Run[][] | null {
  const unlinkedRuns = new Map(runs.map((run) => [run.startVertex, run]));
  if (unlinkedRuns.size < runs.length) return null;
  const cycles: Run[][] = [];
  for (const firstRun of runs) {
    const cycle: Run[] = [];
    let run = unlinkedRuns.get(firstRun.startVertex);
    while (run) {
      cycle.push(run);
      unlinkedRuns.delete(run.startVertex);
      run = run.endVertex ? unlinkedRuns.get(run.endVertex) : undefined;
    }
    if (cycle.length > 0) cycles.push(cycle);
  }
  return cycles;
}

/** The runs of each contour of the result, or `null` when the rings need Clipper. */
export function walkRings(
  rings: readonly Ring[],
  contacts: readonly Contact<RingEdge>[],
  operandCount: number,
  isFilled: FillTest,
): Run[][] | null {
  const crossingLists = findCrossings(contacts);
  if (!crossingLists) return null;
  const runs: LinkedRun[] = [];
  for (const ring of rings) {
    const crossings = crossingLists.get(ring) ?? [];
    const windings = getStartWindings(ring, crossings, rings, operandCount);
    if (!windings) return null;
    runs.push(...listBoundaryRuns(ring, crossings, windings, isFilled));
  }
  return linkRuns(runs);
}
