/** Tap for a corner, drag for a smooth node, and tap the first node to close the contour. */
import type { Shape } from '../font/types';
import { addPoints, subtractPoints } from '../geometry/point-arithmetic';
import { interpolatePoints } from '../geometry/points';
import { reverseContour } from '../geometry/segments';
import type { Contour, Point } from '../geometry/types';
import { closeContour } from './close-contour';
import {
  findContour,
  joinNodes,
  listAllNodes,
  listContours,
  listNodes,
  replaceContour,
  type ContourAddress,
  type ContourNode,
} from './contour-nodes';
import { exceedsDragThreshold } from './drag-threshold';
import { findNearest } from './hit-testing';
import { listLinesThrough, snapPoint } from './snapping';
import type { Snap, ToolContext, ToolEvent, ToolReducer, ToolResult } from './types';

/** Screen points. Smaller than a touch target, so that nodes can be placed close together. */
const END_NODE_RADIUS = 16;

/** The open contour that the next node extends. */
interface PenPath extends ContourAddress {
  /** The user continues from the stored contour's first node. */
  readonly isReversed: boolean;
  /** A contour of one node has no segment in which to store its handle. */
  readonly firstHandle: Point | null;
}

interface PenGesture {
  readonly action: 'add' | 'close' | 'resume' | 'finish';
  readonly path: PenPath | null;
  readonly downPoint: Point;
  /** The node that is added or touched. */
  readonly node: ContourNode;
  readonly snap?: Snap;
  readonly isDragging: boolean;
}

export interface PenState {
  readonly path: PenPath | null;
  readonly gesture: PenGesture | null;
}

export const INITIAL_PEN_STATE: PenState = { path: null, gesture: null };

function mirrorHandle(handle: Point | null, node: Point): Point | null {
  return handle && interpolatePoints(handle, node, 2);
}

/** The nodes in drawing order, with the outer handles that an open contour cannot store. */
function listPathNodes(shapes: readonly Shape[], path: PenPath | null): ContourNode[] {
  const contour = path && findContour(shapes, path);
  // An undo can remove or close the contour.
  if (!contour || contour.closed) return [];
  const nodes = listNodes(path.isReversed ? reverseContour(contour) : contour);
  return nodes.map((node, index) => {
    if (!node.isSmooth || (index > 0 && index < nodes.length - 1)) return node;
    const handleOut =
      nodes.length === 1 ? path.firstHandle : (node.handleOut ?? mirrorHandle(node.handleIn, node));
    return { ...node, handleOut, handleIn: node.handleIn ?? mirrorHandle(handleOut, node) };
  });
}

/** The node being placed, or else the end of the contour being drawn. */
export function findPenTip(state: PenState, shapes: readonly Shape[]): ContourNode | undefined {
  return state.gesture?.node ?? listPathNodes(shapes, state.path).pop();
}

export function canClosePenPath(state: PenState, shapes: readonly Shape[]): boolean {
  return enclosesArea(listPathNodes(shapes, state.path));
}

function enclosesArea(nodes: readonly ContourNode[]): boolean {
  return nodes.length > 2 || (nodes.length === 2 && nodes.some(({ handleOut }) => handleOut));
}

export function closePenPath(state: PenState, shapes: readonly Shape[], unitScale: number) {
  if (!state.path || !canClosePenPath(state, shapes)) return shapes;
  const contour = joinNodes(listPathNodes(shapes, state.path), true);
  return closeContour(shapes, state.path, contour, unitScale);
}

function listEndNodes(shapes: readonly Shape[], activePath: PenPath | null) {
  const nodes = listPathNodes(shapes, activePath);
  const last = nodes[nodes.length - 1];
  if (last) {
    const finish = { action: 'finish', path: activePath, position: last } as const;
    const close = { action: 'close', path: activePath, position: nodes[0]! } as const;
    return enclosesArea(nodes) ? [close, finish] : [finish];
  }
  return listContours(shapes).flatMap(({ address, contour }) =>
    (contour.closed ? [] : [false, true]).map((isReversed) => {
      const path = { ...address, isReversed, firstHandle: null };
      return { action: 'resume', path, position: listPathNodes(shapes, path).pop()! } as const;
    }),
  );
}

function beginGesture(state: PenState, downPoint: Point, context: ToolContext): PenGesture {
  const { shapes, zoom } = context;
  const endNodes = listEndNodes(shapes, state.path);
  const hit = findNearest<(typeof endNodes)[number]>(endNodes, downPoint, END_NODE_RADIUS / zoom);
  if (hit) {
    return { action: hit.action, path: hit.path, node: hit.position, downPoint, isDragging: false };
  }
  const nodeLines = listLinesThrough(listAllNodes(shapes).map(({ node }) => node));
  const { point, snap } = snapPoint(downPoint, nodeLines, context);
  const node = { ...point, isSmooth: false, handleIn: null, handleOut: null };
  const path = listPathNodes(shapes, state.path).length > 0 ? state.path : null;
  return { action: 'add', path, node, snap, downPoint, isDragging: false };
}

function dragHandle(gesture: PenGesture, point: Point, context: ToolContext): PenGesture {
  const { action, node, downPoint } = gesture;
  const isDragging = gesture.isDragging || exceedsDragThreshold(downPoint, point, context.zoom);
  if (!isDragging || action === 'resume' || action === 'finish') return gesture;
  const target = addPoints(node, subtractPoints(point, downPoint));
  const handleOut = snapPoint(target, listLinesThrough([node]), context).point;
  const handleIn = mirrorHandle(handleOut, node);
  return { ...gesture, isDragging, node: { ...node, isSmooth: true, handleIn, handleOut } };
}

function applyGesture(gesture: PenGesture, { shapes, unitScale }: ToolContext) {
  const { action, path, node } = gesture;
  if (action === 'resume') return { shapes, path };
  if (action === 'finish') return { shapes, path: null };
  const nodes = listPathNodes(shapes, path);
  if (action === 'close' && path) {
    const closedContour = joinNodes([node, ...nodes.slice(1)], true);
    return { shapes: closeContour(shapes, path, closedContour, unitScale), path: null };
  }
  const contour: Contour = joinNodes([...nodes, node], false);
  if (path) {
    return { shapes: replaceContour(shapes, path, contour), path: { ...path, isReversed: false } };
  }
  const address = { shapeIndex: shapes.length, contourIndex: 0 };
  return {
    shapes: [...shapes, { contours: [contour] }],
    path: { ...address, isReversed: false, firstHandle: node.handleOut },
  };
}

function previewGesture(state: PenState, gesture: PenGesture, context: ToolContext) {
  const { shapes } = applyGesture(gesture, context);
  return { state: { ...state, gesture }, preview: { shapes, snap: gesture.snap } };
}

function continueGesture(
  state: PenState,
  gesture: PenGesture,
  event: ToolEvent,
  context: ToolContext,
): ToolResult<PenState> {
  if (event.type === 'cancel') return { state: { ...state, gesture: null } };
  if (event.type === 'hold') return previewGesture(state, gesture, context);
  const dragged = dragHandle(gesture, event.point, context);
  if (event.type !== 'up') return previewGesture(state, dragged, context);
  const { shapes, path } = applyGesture(dragged, context);
  return { state: { path, gesture: null }, commit: shapes };
}

export const reducePen: ToolReducer<PenState> = (state, event, context) => {
  if (event.type === 'down') {
    return previewGesture(state, beginGesture(state, event.point, context), context);
  }
  return state.gesture ? continueGesture(state, state.gesture, event, context) : { state };
};
