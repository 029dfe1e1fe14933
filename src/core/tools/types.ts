/**
 * Each tool is a reducer over pointer events in font units. Only `commit` reaches the store, so one
 * gesture is one undo step and `cancel` needs no rollback.
 */
import type { ProjectSettings, Shape } from '../font/types';
import type { Point, StrokePoint } from '../geometry/types';

export type ToolEvent =
  | { readonly type: 'down' | 'move' | 'up'; readonly point: StrokePoint }
  /** The pointer is down and has stopped moving. */
  | { readonly type: 'hold' }
  | { readonly type: 'cancel' };

/** Coordinates of vertical (`x`) and horizontal (`y`) lines. */
export interface SnapLines {
  readonly x: readonly number[];
  readonly y: readonly number[];
}

/** The lines that a position has snapped to. */
export interface Snap {
  readonly x: number | null;
  readonly y: number | null;
}

export interface ToolContext {
  /** The committed shapes of the active layer. */
  readonly shapes: readonly Shape[];
  readonly settings: ProjectSettings;
  readonly unitScale: number;
  /** Screen points per font unit. Touch tolerances are constant on the screen. */
  readonly zoom: number;
  readonly guideLines: SnapLines;
  /** A tap or lasso adds to the selection instead of replacing it. */
  readonly isSelectionAdditive: boolean;
}

export interface ToolPreview {
  /** Shown instead of the active layer's shapes. */
  readonly shapes?: readonly Shape[];
  readonly lasso?: readonly Point[];
  readonly snap?: Snap;
  /** The position that the loupe magnifies. */
  readonly loupeTarget?: Point;
}

export interface ToolResult<State> {
  readonly state: State;
  readonly preview?: ToolPreview;
  /** The new shapes of the active layer. */
  readonly commit?: readonly Shape[];
}

export type ToolReducer<State> = (
  state: State,
  event: ToolEvent,
  context: ToolContext,
) => ToolResult<State>;
