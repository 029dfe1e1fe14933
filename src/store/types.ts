import type { Font, FontEdit, GlyphId } from '@/core/font/types';

/** Each scope has its own history, so that Undo on one glyph never reverts another. */
export type UndoScope = `glyph:${GlyphId}` | 'spacing' | 'grid';

export interface UndoState {
  readonly canUndo: boolean;
  readonly canRedo: boolean;
}

/** One open project. Edits apply synchronously and are saved in the background. */
export interface ProjectSession {
  getFont(): Font;
  /** Calls `listener` after each edit, undo and redo. Returns the function that unsubscribes. */
  subscribe(listener: () => void): () => void;
  /** With `undoScope`, the edit is one undo step of that scope. */
  applyEdit(edit: FontEdit, undoScope?: UndoScope): void;
  undo(scope: UndoScope): void;
  redo(scope: UndoScope): void;
  getUndoState(scope: UndoScope): UndoState;
}
