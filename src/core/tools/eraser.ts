import { createShapes, listOpenContours } from '../font/shapes';
import type { Shape } from '../font/types';
import { getOutlineArea } from '../geometry/area';
import { combineOutlines } from '../geometry/booleans';
import { doBoundsOverlap, getOutlineBounds } from '../geometry/bounds';
import type { Outline } from '../geometry/types';
import { reduceStroke, type StrokeState } from './stroke-input';
import type { ToolReducer } from './types';

/** The pieces that remain of `shape`. A shape that `eraser` misses is returned as it is. */
function eraseShape(shape: Shape, eraser: Outline, unitScale: number): Shape[] {
  const closedContours = shape.contours.filter(({ closed }) => closed);
  const shapeBounds = getOutlineBounds(closedContours);
  const eraserBounds = getOutlineBounds(eraser);
  if (!shapeBounds || !eraserBounds || !doBoundsOverlap(shapeBounds, eraserBounds)) return [shape];
  const overlap = combineOutlines(closedContours, eraser, 'intersect', unitScale);
  if (getOutlineArea(overlap) === 0) return [shape];
  const remainder = combineOutlines(closedContours, eraser, 'subtract', unitScale);
  return createShapes([...remainder, ...listOpenContours([shape])]);
}

/** Subtracts the stroke from the active layer. Open contours have no area and are kept. */
export const reduceEraser: ToolReducer<StrokeState> = (state, event, context) =>
  reduceStroke('eraser', state, event, context, (eraser) => {
    const { shapes, unitScale } = context;
    const erased = shapes.flatMap((shape) => eraseShape(shape, eraser, unitScale));
    const isUnchanged =
      erased.length === shapes.length && erased.every((shape, index) => shape === shapes[index]);
    return isUnchanged ? shapes : erased;
  });
