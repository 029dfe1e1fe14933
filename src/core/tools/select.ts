/** Selects shapes by tap or lasso, and moves, scales and rotates them with a frame. */
import { isOutsideBounds } from '../geometry/bounds';
import type { Point } from '../geometry/types';
import { exceedsDragThreshold } from './drag-threshold';
import { findNearest, findShapeAt, findShapesInLasso, TOUCH_RADIUS } from './hit-testing';
import {
  computeFrameTransform,
  getFrameBounds,
  listFrameHandles,
  type FrameDrag,
} from './selection-frame';
import { getSelectionBounds, transformShapes, type ShapeSelection } from './shape-edits';
import type { ToolContext, ToolPreview, ToolReducer, ToolResult } from './types';

interface SelectGesture {
  /** `null` for a lasso. */
  readonly drag: FrameDrag | null;
  readonly points: readonly Point[];
  readonly touchedIndex: number | null;
  readonly previousSelection: ShapeSelection;
  readonly isDragging: boolean;
}

export interface SelectState {
  readonly selection: ShapeSelection;
  readonly gesture: SelectGesture | null;
}

export const INITIAL_SELECT_STATE: SelectState = { selection: [], gesture: null };

function beginGesture(state: SelectState, downPoint: Point, context: ToolContext): SelectState {
  const { shapes, zoom } = context;
  // An undo can remove selected shapes.
  const previousSelection = state.selection.filter((index) => index < shapes.length);
  const bounds = getSelectionBounds(shapes, previousSelection);
  const touchedIndex = findShapeAt(shapes, downPoint, zoom);
  const gesture = { points: [downPoint], touchedIndex, previousSelection, isDragging: false };

  if (bounds) {
    const handles = isOutsideBounds(downPoint, bounds) ? listFrameHandles(bounds, zoom) : [];
    const handle = findNearest(handles, downPoint, TOUCH_RADIUS / zoom);
    if (handle || !isOutsideBounds(downPoint, getFrameBounds(bounds, zoom))) {
      const drag = { handle, bounds, downPoint };
      return { selection: previousSelection, gesture: { ...gesture, drag } };
    }
  }
  if (touchedIndex === null) {
    return { selection: previousSelection, gesture: { ...gesture, drag: null } };
  }
  const selection = [...(context.isSelectionAdditive ? previousSelection : []), touchedIndex];
  const drag = { handle: null, bounds: getSelectionBounds(shapes, selection)!, downPoint };
  return { selection, gesture: { ...gesture, drag } };
}

function previewGesture(
  selection: ShapeSelection,
  { drag, points, isDragging }: SelectGesture,
  context: ToolContext,
): ToolPreview {
  if (!isDragging) return {};
  if (!drag) return { lasso: points };
  const { transform, snap } = computeFrameTransform(drag, points[points.length - 1]!, context);
  return { shapes: transformShapes(context.shapes, selection, transform), snap };
}

/** The selection after a tap or a lasso. */
function pickShapes(gesture: SelectGesture, context: ToolContext): ShapeSelection {
  const { touchedIndex, previousSelection } = gesture;
  const keptSelection = context.isSelectionAdditive ? previousSelection : [];
  if (gesture.isDragging) {
    const enclosed = findShapesInLasso(context.shapes, gesture.points, context.zoom);
    return [...new Set([...keptSelection, ...enclosed])];
  }
  if (touchedIndex === null) return gesture.drag?.handle ? previousSelection : keptSelection;
  return keptSelection.includes(touchedIndex)
    ? keptSelection.filter((index) => index !== touchedIndex)
    : [...keptSelection, touchedIndex];
}

function endGesture(
  selection: ShapeSelection,
  gesture: SelectGesture,
  context: ToolContext,
): ToolResult<SelectState> {
  const { shapes } = previewGesture(selection, gesture, context);
  return shapes
    ? { state: { selection, gesture: null }, commit: shapes }
    : { state: { selection: pickShapes(gesture, context), gesture: null } };
}

export const reduceSelect: ToolReducer<SelectState> = (state, event, context) => {
  if (event.type === 'down') return { state: beginGesture(state, event.point, context) };
  const { selection, gesture } = state;
  if (!gesture) return { state };
  if (event.type === 'cancel') {
    return { state: { selection: gesture.previousSelection, gesture: null } };
  }
  if (event.type === 'hold') return { state, preview: previewGesture(selection, gesture, context) };
  const moved = {
    ...gesture,
    points: [...gesture.points, event.point],
    isDragging:
      gesture.isDragging || exceedsDragThreshold(gesture.points[0]!, event.point, context.zoom),
  };
  if (event.type === 'up') return endGesture(selection, moved, context);
  return {
    state: { selection, gesture: moved },
    preview: previewGesture(selection, moved, context),
  };
};
