/** Edits of whole shapes. A selection holds indices into the layer's shapes. */
import type { Shape } from '../font/types';
import { getBoundsCenter, getOutlineBounds } from '../geometry/bounds';
import { createScaling, createTranslation, transformOutline } from '../geometry/transform';
import type { Bounds, Point, Transform } from '../geometry/types';

export type ShapeSelection = readonly number[];

export interface ShapeEditResult {
  readonly shapes: readonly Shape[];
  readonly selection: ShapeSelection;
}

/** Units per 1000 em: enough to show that a duplicate is there. */
const DUPLICATE_OFFSET = 40;

export function listSelectedShapes(shapes: readonly Shape[], selection: ShapeSelection): Shape[] {
  return shapes.filter((_, index) => selection.includes(index));
}

export function getSelectionBounds(
  shapes: readonly Shape[],
  selection: ShapeSelection,
): Bounds | null {
  return getOutlineBounds(
    listSelectedShapes(shapes, selection).flatMap(({ contours }) => contours),
  );
}

export function transformShape(shape: Shape, transform: Transform): Shape {
  return { contours: transformOutline(shape.contours, transform) };
}

export function transformShapes(
  shapes: readonly Shape[],
  selection: ShapeSelection,
  transform: Transform,
): readonly Shape[] {
  return shapes.map((shape, index) =>
    selection.includes(index) ? transformShape(shape, transform) : shape,
  );
}

/** Applies the transform that `createTransform` makes for the center of the selection. */
export function transformAroundCenter(
  shapes: readonly Shape[],
  selection: ShapeSelection,
  createTransform: (center: Point) => Transform,
): readonly Shape[] {
  const bounds = getSelectionBounds(shapes, selection);
  if (!bounds) return shapes;
  return transformShapes(shapes, selection, createTransform(getBoundsCenter(bounds)));
}

export function flipShapes(
  shapes: readonly Shape[],
  selection: ShapeSelection,
  direction: 'horizontal' | 'vertical',
): readonly Shape[] {
  const scaleX = direction === 'horizontal' ? -1 : 1;
  return transformAroundCenter(shapes, selection, (center) =>
    createScaling(scaleX, -scaleX, center),
  );
}

export function deleteShapes(shapes: readonly Shape[], selection: ShapeSelection): Shape[] {
  return shapes.filter((_, index) => !selection.includes(index));
}

/** Adds `addedShapes` on top and selects them. */
function appendShapes(shapes: readonly Shape[], addedShapes: readonly Shape[]): ShapeEditResult {
  return {
    shapes: [...shapes, ...addedShapes],
    selection: addedShapes.map((_, index) => shapes.length + index),
  };
}

export function duplicateShapes(
  shapes: readonly Shape[],
  selection: ShapeSelection,
  unitScale: number,
): ShapeEditResult {
  const offset = Math.round(DUPLICATE_OFFSET * unitScale);
  const translation = createTranslation(offset, -offset);
  const copies = listSelectedShapes(shapes, selection).map((shape) =>
    transformShape(shape, translation),
  );
  return appendShapes(shapes, copies);
}

/** Copied shapes, with the scale of the font that they came from. */
export interface ShapeClipboard {
  readonly shapes: readonly Shape[];
  readonly unitScale: number;
}

/** Pastes at the copied position and the same size relative to the em. */
export function pasteShapes(
  shapes: readonly Shape[],
  clipboard: ShapeClipboard,
  unitScale: number,
): ShapeEditResult {
  const factor = unitScale / clipboard.unitScale;
  const scaling = createScaling(factor, factor);
  return appendShapes(
    shapes,
    clipboard.shapes.map((shape) => transformShape(shape, scaling)),
  );
}
