/** The frame around selected shapes: where its handles are, and what dragging one does. */
import { getBoundsCenter } from '../geometry/bounds';
import { addPoints, roundPoint, subtractPoints } from '../geometry/point-arithmetic';
import { getCrossProduct, getDotProduct } from '../geometry/points';
import { createRotation, createScaling, createTranslation } from '../geometry/transform';
import type { Bounds, Point, Transform } from '../geometry/types';
import { findSnap, NO_SNAP_LINES } from './snapping';
import type { Snap, ToolContext } from './types';

/** Screen points. The padding leaves a thin stroke room to be grabbed between its handles. */
const FRAME_PADDING = 12;
const ROTATION_HANDLE_DISTANCE = 32;
/** Screen points. A shorter side has no handle of its own between its corners. */
const MIN_SIDE_LENGTH = 48;
const ROTATION_STEP = Math.PI / 12;
const ROTATION_SNAP_ANGLE = Math.PI / 60;
/** Scaling never collapses or mirrors the selection; Flip mirrors it. */
const MIN_SCALE = 0.02;

/** `direction` points from the center to a scale handle, with components of -1, 0 or 1. */
export type FrameHandle =
  | { readonly type: 'scale'; readonly position: Point; readonly direction: Point }
  | { readonly type: 'rotate'; readonly position: Point };

export interface FrameDrag {
  /** `null` moves the selection. */
  readonly handle: FrameHandle | null;
  readonly bounds: Bounds;
  readonly downPoint: Point;
}

export interface FrameTransform {
  readonly transform: Transform;
  readonly snap?: Snap;
}

const HANDLE_DIRECTIONS: readonly Point[] = [-1, 0, 1]
  .flatMap((x) => [-1, 0, 1].map((y) => ({ x, y })))
  .filter(({ x, y }) => x !== 0 || y !== 0);

function getBoundsPoint(bounds: Bounds, direction: Point): Point {
  const center = getBoundsCenter(bounds);
  return {
    x: center.x + (direction.x * (bounds.xMax - bounds.xMin)) / 2,
    y: center.y + (direction.y * (bounds.yMax - bounds.yMin)) / 2,
  };
}

export function getFrameBounds({ xMin, yMin, xMax, yMax }: Bounds, zoom: number): Bounds {
  const padding = FRAME_PADDING / zoom;
  return { xMin: xMin - padding, yMin: yMin - padding, xMax: xMax + padding, yMax: yMax + padding };
}

export function listFrameHandles(bounds: Bounds, zoom: number): FrameHandle[] {
  const frame = getFrameBounds(bounds, zoom);
  const isWide = (frame.xMax - frame.xMin) * zoom >= MIN_SIDE_LENGTH;
  const isTall = (frame.yMax - frame.yMin) * zoom >= MIN_SIDE_LENGTH;
  const scaleHandles = HANDLE_DIRECTIONS.filter(
    ({ x, y }) => (x !== 0 || isWide) && (y !== 0 || isTall),
  ).map((direction): FrameHandle => {
    return { type: 'scale', direction, position: getBoundsPoint(frame, direction) };
  });
  const top = getBoundsPoint(frame, { x: 0, y: 1 });
  const position = { x: top.x, y: top.y + ROTATION_HANDLE_DISTANCE / zoom };
  return [...scaleHandles, { type: 'rotate', position }];
}

function computeMove(bounds: Bounds, offset: Point, context: ToolContext): FrameTransform {
  const delta = roundPoint(offset);
  const corners = [
    { x: bounds.xMin + delta.x, y: bounds.yMin + delta.y },
    { x: bounds.xMax + delta.x, y: bounds.yMax + delta.y },
  ];
  const { correction, snap } = findSnap(corners, NO_SNAP_LINES, context);
  return { transform: createTranslation(delta.x + correction.x, delta.y + correction.y), snap };
}

/** A corner scales proportionally and a side along one axis, both from the opposite handle. */
function computeScale(bounds: Bounds, direction: Point, offset: Point, context: ToolContext) {
  const origin = getBoundsPoint(bounds, { x: -direction.x, y: -direction.y });
  const grabbed = getBoundsPoint(bounds, direction);
  const span = subtractPoints(grabbed, origin);
  const squaredLength = getDotProduct(span, span);
  const draggedScale = squaredLength === 0 ? 1 : 1 + getDotProduct(span, offset) / squaredLength;

  const target = addPoints(origin, { x: span.x * draggedScale, y: span.y * draggedScale });
  const lines = findSnap([target], NO_SNAP_LINES, context).snap;
  const axis = span.y === 0 ? 'x' : 'y';
  const line = span[axis] === 0 ? null : lines[axis];
  const scale = Math.max(
    MIN_SCALE,
    line === null ? draggedScale : (line - origin[axis]) / span[axis],
  );
  return {
    transform: createScaling(direction.x === 0 ? 1 : scale, direction.y === 0 ? 1 : scale, origin),
    snap: { x: null, y: null, [axis]: line },
  };
}

function computeRotation(drag: FrameDrag, point: Point, context: ToolContext): FrameTransform {
  const center = getBoundsCenter(drag.bounds);
  const from = subtractPoints(drag.downPoint, center);
  const to = subtractPoints(point, center);
  const angle = Math.atan2(getCrossProduct(from, to), getDotProduct(from, to));
  const stepAngle = Math.round(angle / ROTATION_STEP) * ROTATION_STEP;
  const snaps =
    context.settings.isSnappingEnabled && Math.abs(angle - stepAngle) < ROTATION_SNAP_ANGLE;
  return { transform: createRotation(snaps ? stepAngle : angle, center) };
}

export function computeFrameTransform(
  drag: FrameDrag,
  point: Point,
  context: ToolContext,
): FrameTransform {
  if (drag.handle?.type === 'rotate') return computeRotation(drag, point, context);
  const offset = subtractPoints(point, drag.downPoint);
  return drag.handle
    ? computeScale(drag.bounds, drag.handle.direction, offset, context)
    : computeMove(drag.bounds, offset, context);
}
