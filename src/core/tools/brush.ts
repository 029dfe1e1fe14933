import { reduceStroke, type StrokeState } from './stroke-input';
import type { ToolReducer } from './types';

/** Adds each stroke as a shape of its own, so that it stays selectable. */
function createInkReducer(tool: 'brush' | 'pencil'): ToolReducer<StrokeState> {
  return (state, event, context) =>
    reduceStroke(tool, state, event, context, (contours) => [...context.shapes, { contours }]);
}

export const reduceBrush = createInkReducer('brush');

/** A thin stroke of constant width that ignores pressure. */
export const reducePencil = createInkReducer('pencil');
