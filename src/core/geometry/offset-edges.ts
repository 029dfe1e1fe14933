/**
 * The raw offset of a polygon, whose positive fill is the offset area. Clipper's own offsetter
 * adds a loop at every concave vertex, and a flattened curve has so many that uniting them takes
 * most of its time. This one adds a loop only where the offset edges do not cross.
 */
import type { GridPolygon } from './clipping';
import { getCrossProduct, getDotProduct } from './points';
import type { Point } from './types';

/** The cosine of 120 degrees. The tip of a sharper corner would move over twice the distance. */
const MIN_MITER_COSINE = -0.5;
/** A sharper turn is a reversal, whose side is uncertain. It counts as convex. */
const REVERSAL_COSINE = -0.999;

/** `x` and `y` are the unit direction. */
interface Edge extends Point {
  readonly start: Point;
  readonly length: number;
}

/** Omits the edges of zero length. */
function listEdges(polygon: GridPolygon): Edge[] {
  const edges: Edge[] = [];
  for (let index = 0; index < polygon.length; index++) {
    const start = polygon[index]!;
    const end = polygon[index + 1] ?? polygon[0]!;
    const deltaX = end.x - start.x;
    const deltaY = end.y - start.y;
    const length = Math.sqrt(deltaX * deltaX + deltaY * deltaY);
    if (length > 0) edges.push({ x: deltaX / length, y: deltaY / length, start, length });
  }
  return edges;
}

/** Moves `vertex` by `across` to the right of `edge` and by `along` in its direction. */
function moveVertex(vertex: Point, edge: Edge, across: number, along: number): Point {
  return {
    x: Math.round(vertex.x + edge.y * across + edge.x * along),
    y: Math.round(vertex.y - edge.x * across + edge.y * along),
  };
}

function appendJoin(polygon: GridPolygon, before: Edge, after: Edge, distance: number): void {
  const vertex = after.start;
  const cosine = getDotProduct(before, after);
  /** The turn's sine times `distance`: negative where the offset edges cross. */
  const reach = getCrossProduct(before, after) * distance;
  const isConcave = reach < 0 && cosine > REVERSAL_COSINE;
  // A concave miter omits a loop, which must lie in the area that both edges sweep.
  const isMitered = isConcave
    ? -reach <= cosine * Math.min(before.length, after.length)
    : cosine > MIN_MITER_COSINE;
  if (isMitered) {
    polygon.push(moveVertex(vertex, before, distance, reach / (1 + cosine)));
  } else if (isConcave) {
    const start = moveVertex(vertex, before, distance, 0);
    polygon.push(start, vertex, moveVertex(vertex, after, distance, 0));
  } else {
    // The tip is cut at `distance` from the vertex: each edge extends by tan(turn / 4) of that.
    const halfTurnSine = Math.sqrt((1 - cosine) / 2);
    const halfTurnCosine = Math.sqrt(Math.max(1 + cosine, 0) / 2);
    const extension = (Math.abs(distance) * halfTurnSine) / (1 + halfTurnCosine);
    const start = moveVertex(vertex, before, distance, extension);
    polygon.push(start, moveVertex(vertex, after, distance, -extension));
  }
}

/** Moves each edge of `polygon` to its right by `distance` grid units, and joins the edges. */
export function offsetEdges(polygon: GridPolygon, distance: number): GridPolygon {
  const edges = listEdges(polygon);
  const offsetPolygon: GridPolygon = [];
  let before = edges[edges.length - 1]!;
  for (const after of edges) {
    appendJoin(offsetPolygon, before, after, distance);
    before = after;
  }
  return offsetPolygon;
}
