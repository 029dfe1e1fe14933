/** A contour as the user edits it: on-curve nodes that own their handles. */
import type { Shape } from '../font/types';
import { arePointsEqual } from '../geometry/points';
import type { Contour, ContourPoint, Point } from '../geometry/types';
import { memoizeByIdentity } from '../runtime/memoize';

export type HandleSide = 'handleIn' | 'handleOut';

/** A handle is `null` when its segment is a line or the handle is retracted into the node. */
export interface ContourNode extends Point {
  readonly isSmooth: boolean;
  readonly handleIn: Point | null;
  readonly handleOut: Point | null;
}

export interface ContourAddress {
  readonly shapeIndex: number;
  readonly contourIndex: number;
}

export interface NodeAddress extends ContourAddress {
  readonly nodeIndex: number;
}

export interface LocatedNode {
  readonly address: NodeAddress;
  readonly node: ContourNode;
}

function readHandle(point: ContourPoint | undefined, node: Point): Point | null {
  return point?.type === 'offCubic' && !arePointsEqual(point, node) ? point : null;
}

export const listNodes = memoizeByIdentity(({ points }: Contour): readonly ContourNode[] => {
  const nodes: ContourNode[] = [];
  points.forEach((point, index) => {
    if (point.type !== 'on') return;
    nodes.push({
      x: point.x,
      y: point.y,
      isSmooth: point.smooth ?? false,
      handleIn: readHandle(points[(index === 0 ? points.length : index) - 1], point),
      handleOut: readHandle(points[index + 1], point),
    });
  });
  return nodes;
});

/** The node `offset` (1 or -1) positions after `index`; none past the end of an open contour. */
export function findNeighbor(
  nodes: readonly ContourNode[],
  closed: boolean,
  index: number,
  offset: 1 | -1,
): ContourNode | undefined {
  return nodes[closed ? (index + offset + nodes.length) % nodes.length : index + offset];
}

/** The inverse of `listNodes`. An open contour drops the outer handles of its end nodes. */
export function joinNodes(nodes: readonly ContourNode[], closed: boolean): Contour {
  const points: ContourPoint[] = [];
  nodes.forEach((node, index) => {
    const { x, y } = node;
    points.push(node.isSmooth ? { x, y, type: 'on', smooth: true } : { x, y, type: 'on' });
    const next = findNeighbor(nodes, closed, index, 1);
    if (!next || (!node.handleOut && !next.handleIn)) return;
    const control1 = node.handleOut ?? node;
    const control2 = next.handleIn ?? next;
    points.push(
      { x: control1.x, y: control1.y, type: 'offCubic' },
      { x: control2.x, y: control2.y, type: 'offCubic' },
    );
  });
  return { closed, points };
}

export function findContour(
  shapes: readonly Shape[],
  address: ContourAddress,
): Contour | undefined {
  return shapes[address.shapeIndex]?.contours[address.contourIndex];
}

export function findNode(shapes: readonly Shape[], address: NodeAddress): ContourNode | undefined {
  const contour = findContour(shapes, address);
  return contour && listNodes(contour)[address.nodeIndex];
}

/** Skips addresses that no longer exist, such as after an undo. */
export function locateNodes(
  shapes: readonly Shape[],
  addresses: readonly NodeAddress[],
): LocatedNode[] {
  return addresses.flatMap((address) => {
    const node = findNode(shapes, address);
    return node ? [{ address, node }] : [];
  });
}

export function listContours(
  shapes: readonly Shape[],
): { address: ContourAddress; contour: Contour }[] {
  return shapes.flatMap(({ contours }, shapeIndex) =>
    contours.map((contour, contourIndex) => ({ address: { shapeIndex, contourIndex }, contour })),
  );
}

export function listAllNodes(shapes: readonly Shape[]): LocatedNode[] {
  return listContours(shapes).flatMap(({ address, contour }) =>
    listNodes(contour).map((node, nodeIndex) => ({ address: { ...address, nodeIndex }, node })),
  );
}

export function isSameContour(first: ContourAddress, second: ContourAddress): boolean {
  return first.shapeIndex === second.shapeIndex && first.contourIndex === second.contourIndex;
}

export function isSameNode(first: NodeAddress, second: NodeAddress): boolean {
  return first.nodeIndex === second.nodeIndex && isSameContour(first, second);
}

/**
 * Replaces each contour with the result of `update`. `null` removes the contour, and a shape goes
 * with its last contour. Unchanged shapes, and an unchanged list, keep their identity.
 */
export function mapContours(
  shapes: readonly Shape[],
  update: (contour: Contour, address: ContourAddress) => Contour | null,
): readonly Shape[] {
  const updatedShapes = shapes.map((shape, shapeIndex) => {
    const contours = shape.contours.map((contour, contourIndex) =>
      update(contour, { shapeIndex, contourIndex }),
    );
    return contours.every((contour, index) => contour === shape.contours[index])
      ? shape
      : { contours: contours.filter((contour) => contour !== null) };
  });
  return updatedShapes.every((shape, index) => shape === shapes[index])
    ? shapes
    : updatedShapes.filter((shape) => shape.contours.length > 0);
}

export function replaceContour(
  shapes: readonly Shape[],
  target: ContourAddress,
  replacement: Contour | null,
): readonly Shape[] {
  return mapContours(shapes, (contour, address) =>
    isSameContour(address, target) ? replacement : contour,
  );
}

/** Calls `update` for each contour that has a node in `selection`, with those nodes' indices. */
export function mapSelectedContours(
  shapes: readonly Shape[],
  selection: readonly NodeAddress[],
  update: (contour: Contour, nodeIndices: ReadonlySet<number>) => Contour | null,
): readonly Shape[] {
  return mapContours(shapes, (contour, address) => {
    const selected = selection.filter((node) => isSameContour(node, address));
    if (selected.length === 0) return contour;
    return update(contour, new Set(selected.map(({ nodeIndex }) => nodeIndex)));
  });
}
