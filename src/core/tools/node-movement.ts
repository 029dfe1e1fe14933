/** Edits that move nodes and handles while smooth nodes stay smooth. */
import type { Shape } from '../font/types';
import { addPoints, subtractPoints } from '../geometry/point-arithmetic';
import {
  arePointsEqual,
  getDirection,
  getDistance,
  getDotProduct,
  movePointAlong,
} from '../geometry/points';
import type { Contour, Point } from '../geometry/types';
import {
  findNeighbor,
  joinNodes,
  listNodes,
  mapSelectedContours,
  type ContourNode,
  type HandleSide,
  type NodeAddress,
} from './contour-nodes';

/** The length of a new handle as a fraction of its segment's chord. */
const HANDLE_LENGTH_RATIO = 1 / 3;

const OPPOSITE_SIDES = { handleIn: 'handleOut', handleOut: 'handleIn' } as const;

/** The far end of the segment on `side` of the node, when that segment is a line. */
function findLineEnd(
  nodes: readonly ContourNode[],
  closed: boolean,
  index: number,
  side: HandleSide,
): Point | null {
  const neighbor = findNeighbor(nodes, closed, index, side === 'handleOut' ? 1 : -1);
  return neighbor && !nodes[index]?.[side] && !neighbor[OPPOSITE_SIDES[side]] ? neighbor : null;
}

/** Turns the handle on `side` to point directly away from `source`, keeping its length. */
function alignHandle(node: ContourNode, side: HandleSide, source: Point | null): ContourNode {
  const handle = node[side];
  if (!handle || !source || arePointsEqual(source, node)) return node;
  const aligned = movePointAlong(node, getDirection(source, node), getDistance(node, handle));
  return { ...node, [side]: aligned };
}

/** Makes the handle of a node between a line and a curve continue the line. */
function alignWithLine(nodes: readonly ContourNode[], closed: boolean, index: number): ContourNode {
  const node = nodes[index]!;
  const side = node.handleIn ? 'handleIn' : 'handleOut';
  return alignHandle(node, side, findLineEnd(nodes, closed, index, OPPOSITE_SIDES[side]));
}

function translateNode(node: ContourNode, delta: Point): ContourNode {
  return {
    x: node.x + delta.x,
    y: node.y + delta.y,
    isSmooth: node.isSmooth,
    handleIn: node.handleIn && addPoints(node.handleIn, delta),
    handleOut: node.handleOut && addPoints(node.handleOut, delta),
  };
}

export function moveNodes(
  shapes: readonly Shape[],
  selection: readonly NodeAddress[],
  delta: Point,
): readonly Shape[] {
  if (delta.x === 0 && delta.y === 0) return shapes;
  return mapSelectedContours(shapes, selection, (contour, nodeIndices) => {
    const moved = listNodes(contour).map((node, index) =>
      nodeIndices.has(index) ? translateNode(node, delta) : node,
    );
    const aligned = moved.map((node, index) => {
      const isMoved = nodeIndices.has(index);
      const hasTurnedSegment =
        nodeIndices.has((index + 1) % moved.length) !== isMoved ||
        nodeIndices.has((index + moved.length - 1) % moved.length) !== isMoved;
      return node.isSmooth && hasTurnedSegment ? alignWithLine(moved, contour.closed, index) : node;
    });
    return joinNodes(aligned, contour.closed);
  });
}

function moveContourHandle(contour: Contour, index: number, side: HandleSide, target: Point) {
  const nodes = listNodes(contour);
  const node = nodes[index]!;
  if (!node.isSmooth) return { ...node, [side]: target };
  const lineEnd = findLineEnd(nodes, contour.closed, index, OPPOSITE_SIDES[side]);
  if (!lineEnd) return alignHandle({ ...node, [side]: target }, OPPOSITE_SIDES[side], target);
  const direction = getDirection(lineEnd, node);
  const length = Math.max(1, getDotProduct(direction, subtractPoints(target, node)));
  return { ...node, [side]: movePointAlong(node, direction, length) };
}

/** At a smooth node the opposite handle turns along, or the handle stays on the adjoining line. */
export function moveHandle(
  shapes: readonly Shape[],
  address: NodeAddress,
  side: HandleSide,
  target: Point,
): readonly Shape[] {
  return mapSelectedContours(shapes, [address], (contour) => {
    const nodes = listNodes(contour).map((node, index) =>
      index === address.nodeIndex ? moveContourHandle(contour, index, side, target) : node,
    );
    return joinNodes(nodes, contour.closed);
  });
}

function smoothNode(nodes: readonly ContourNode[], closed: boolean, index: number): ContourNode {
  const node = nodes[index]!;
  const previous = findNeighbor(nodes, closed, index, -1);
  const next = findNeighbor(nodes, closed, index, 1);
  if (!previous || !next) return { ...node, isSmooth: true };
  const joinsLineAndCurve =
    (node.handleOut && findLineEnd(nodes, closed, index, 'handleIn')) ||
    (node.handleIn && findLineEnd(nodes, closed, index, 'handleOut'));
  if (joinsLineAndCurve) return { ...alignWithLine(nodes, closed, index), isSmooth: true };

  const measureHandle = (handle: Point | null, neighbor: Point) =>
    handle ? getDistance(node, handle) : getDistance(node, neighbor) * HANDLE_LENGTH_RATIO;
  const tangent = getDirection(
    getDirection(node, node.handleIn ?? previous),
    getDirection(node, node.handleOut ?? next),
  );
  return {
    ...node,
    isSmooth: true,
    handleIn: movePointAlong(node, tangent, -measureHandle(node.handleIn, previous)),
    handleOut: movePointAlong(node, tangent, measureHandle(node.handleOut, next)),
  };
}

/** A corner keeps its handles. A node between two lines gains handles when it becomes smooth. */
export function setNodesSmooth(
  shapes: readonly Shape[],
  selection: readonly NodeAddress[],
  isSmooth: boolean,
): readonly Shape[] {
  return mapSelectedContours(shapes, selection, (contour, nodeIndices) => {
    const nodes = listNodes(contour);
    const updated = nodes.map((node, index) => {
      if (!nodeIndices.has(index)) return node;
      return isSmooth ? smoothNode(nodes, contour.closed, index) : { ...node, isSmooth };
    });
    return joinNodes(updated, contour.closed);
  });
}
