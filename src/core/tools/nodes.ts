/** Selects and drags nodes and handles, adds a node on a tapped segment, and lassos nodes. */
import { addPoints, subtractPoints } from '../geometry/point-arithmetic';
import type { Point } from '../geometry/types';
import {
  findNode,
  isSameNode,
  listAllNodes,
  locateNodes,
  type HandleSide,
  type NodeAddress,
} from './contour-nodes';
import { exceedsDragThreshold } from './drag-threshold';
import { findNearest, findSegmentAt, isInsideLasso, TOUCH_RADIUS } from './hit-testing';
import { insertNode } from './node-count';
import { moveHandle, moveNodes } from './node-movement';
import { listLinesThrough, snapPoint } from './snapping';
import type { SnapLines, ToolContext, ToolPreview, ToolReducer, ToolResult } from './types';

interface DragTarget {
  readonly address: NodeAddress;
  /** `null` for the node itself. */
  readonly side: HandleSide | null;
  readonly position: Point;
}

interface NodeDrag {
  readonly type: 'drag';
  readonly target: DragTarget;
  readonly downPoint: Point;
  readonly point: Point;
  readonly snapLines: SnapLines;
  readonly isDragging: boolean;
  readonly previousSelection: readonly NodeAddress[];
}

interface NodeLasso {
  readonly type: 'lasso';
  readonly points: readonly Point[];
  readonly isDragging: boolean;
}

export interface NodesState {
  readonly selection: readonly NodeAddress[];
  readonly gesture: NodeDrag | NodeLasso | null;
}

export const INITIAL_NODES_STATE: NodesState = { selection: [], gesture: null };

function includesNode(selection: readonly NodeAddress[], address: NodeAddress): boolean {
  return selection.some((selected) => isSameNode(selected, address));
}

/** Every node, and the handles of the selected nodes, which are the only ones shown. */
function listDragTargets(selection: readonly NodeAddress[], context: ToolContext): DragTarget[] {
  const nodes = listAllNodes(context.shapes).map(({ address, node }) => ({
    address,
    side: null,
    position: node,
  }));
  const handles = locateNodes(context.shapes, selection).flatMap(({ address, node }) =>
    (['handleIn', 'handleOut'] as const).flatMap((side) => {
      const position = node[side];
      return position ? [{ address, side, position }] : [];
    }),
  );
  return [...nodes, ...handles];
}

function beginGesture(state: NodesState, point: Point, context: ToolContext): NodesState {
  const previousSelection = locateNodes(context.shapes, state.selection).map(
    ({ address }) => address,
  );
  const targets = listDragTargets(previousSelection, context);
  const target = findNearest(targets, point, TOUCH_RADIUS / context.zoom);
  if (!target) {
    const gesture = { type: 'lasso', points: [point], isDragging: false } as const;
    return { selection: previousSelection, gesture };
  }
  const selection = includesNode(previousSelection, target.address)
    ? previousSelection
    : [...(context.isSelectionAdditive ? previousSelection : []), target.address];
  // A handle snaps level with its own node, and a node with the nodes that stay in place.
  const snapTargets = targets.filter(
    ({ address, side }) =>
      !side &&
      (target.side ? isSameNode(address, target.address) : !includesNode(selection, address)),
  );
  const snapLines = listLinesThrough(snapTargets.map(({ position }) => position));
  const drag = { target, downPoint: point, point, snapLines, previousSelection };
  return { selection, gesture: { type: 'drag', isDragging: false, ...drag } };
}

/** The drag is relative, so that the target does not jump under the finger. */
function previewDrag(
  selection: readonly NodeAddress[],
  drag: NodeDrag,
  context: ToolContext,
): ToolPreview {
  const { address, side, position } = drag.target;
  if (!drag.isDragging) return { loupeTarget: position };
  const offset = subtractPoints(drag.point, drag.downPoint);
  const { point, snap } = snapPoint(addPoints(position, offset), drag.snapLines, context);
  if (!side) {
    const shapes = moveNodes(context.shapes, selection, subtractPoints(point, position));
    return { shapes, snap, loupeTarget: point };
  }
  const shapes = moveHandle(context.shapes, address, side, point);
  return { shapes, snap, loupeTarget: findNode(shapes, address)?.[side] ?? point };
}

function previewGesture(state: NodesState, context: ToolContext): ToolResult<NodesState> {
  const { selection, gesture } = state;
  if (gesture?.type === 'drag') return { state, preview: previewDrag(selection, gesture, context) };
  return gesture?.isDragging ? { state, preview: { lasso: gesture.points } } : { state };
}

function continueGesture(gesture: NodeDrag | NodeLasso, point: Point, zoom: number) {
  const start = gesture.type === 'drag' ? gesture.downPoint : gesture.points[0]!;
  const isDragging = gesture.isDragging || exceedsDragThreshold(start, point, zoom);
  return gesture.type === 'drag'
    ? { ...gesture, isDragging, point }
    : { ...gesture, isDragging, points: [...gesture.points, point] };
}

function endWithSelection(selection: readonly NodeAddress[]): ToolResult<NodesState> {
  return { state: { selection, gesture: null } };
}

function endDrag(selection: readonly NodeAddress[], drag: NodeDrag, context: ToolContext) {
  const { address, side } = drag.target;
  if (drag.isDragging) {
    return { ...endWithSelection(selection), commit: previewDrag(selection, drag, context).shapes };
  }
  if (side) return endWithSelection(selection);
  if (!context.isSelectionAdditive) return endWithSelection([address]);
  const wasSelected = includesNode(drag.previousSelection, address);
  return endWithSelection(
    selection.filter((other) => !(wasSelected && isSameNode(other, address))),
  );
}

function endLasso(selection: readonly NodeAddress[], lasso: NodeLasso, context: ToolContext) {
  const { shapes, zoom } = context;
  const keptSelection = context.isSelectionAdditive ? selection : [];
  if (lasso.isDragging) {
    const selected = listAllNodes(shapes).filter(
      ({ address, node }) =>
        isInsideLasso(lasso.points, node) || includesNode(keptSelection, address),
    );
    return endWithSelection(selected.map(({ address }) => address));
  }
  const hit = findSegmentAt(shapes, lasso.points[0]!, zoom);
  if (!hit) return endWithSelection(keptSelection);
  const newAddress = { ...hit.address, nodeIndex: hit.address.nodeIndex + 1 };
  return { ...endWithSelection([newAddress]), commit: insertNode(shapes, hit.address, hit.t) };
}

export const reduceNodes: ToolReducer<NodesState> = (state, event, context) => {
  if (event.type === 'down') {
    return previewGesture(beginGesture(state, event.point, context), context);
  }
  if (!state.gesture) return { state };
  if (event.type === 'hold') return previewGesture(state, context);
  if (event.type === 'cancel') {
    return endWithSelection(
      state.gesture.type === 'drag' ? state.gesture.previousSelection : state.selection,
    );
  }
  const gesture = continueGesture(state.gesture, event.point, context.zoom);
  if (event.type === 'move') return previewGesture({ ...state, gesture }, context);
  return gesture.type === 'drag'
    ? endDrag(state.selection, gesture, context)
    : endLasso(state.selection, gesture, context);
};
