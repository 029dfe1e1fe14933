import type { Font, FontEdit, GlyphId, ProjectId } from '@/core/font/types';

import type { ProjectPreview } from './project-preview';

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
  /** Keeps what other scopes did since. Returns false when that leaves nothing to revert. */
  undo(scope: UndoScope): boolean;
  redo(scope: UndoScope): boolean;
  getUndoState(scope: UndoScope): UndoState;
}

/** What the Projects list shows of a project, stored apart so that the list loads no glyph. */
export interface ProjectSummary extends Pick<
  Font,
  'id' | 'familyId' | 'familyName' | 'styleName' | 'weightClass' | 'italicAngle' | 'updatedAt'
> {
  /** `null` until `refreshPreviews` has built it. */
  readonly preview: ProjectPreview | null;
}

export interface LibraryState {
  readonly status: 'loading' | 'ready' | 'failed';
  readonly summaries: readonly ProjectSummary[];
}

/** After `diskFull` or `failed`, the edits stay in memory and are retried until they are saved. */
export type SaveStatus = 'saved' | 'pending' | 'diskFull' | 'failed';

export interface ProjectLibrary {
  getState(): LibraryState;
  getSaveStatus(): SaveStatus;
  /** Calls `listener` when the state or the save status changes. */
  subscribe(listener: () => void): () => void;
  /** Reads the summaries. A failure sets the status `failed`; call it again to retry. */
  load(): Promise<void>;
  /** Stores all of `fonts`, whose IDs must be new, or none. Rejects with `DiskFullError`. */
  addProjects(fonts: readonly Font[]): Promise<void>;
  deleteProject(projectId: ProjectId): Promise<void>;
  /** Rejects with `ProjectNotFoundError` or the read error. Pair it with `closeProject`. */
  openProject(projectId: ProjectId): Promise<ProjectSession>;
  /** Releases the session. Its pending edits are still saved. */
  closeProject(projectId: ProjectId): void;
  /** Returns the current font, including unsaved edits. */
  readFont(projectId: ProjectId): Promise<Font>;
  /** Applies `edit` to each project. The changes are saved in one transaction. */
  editProjects(projectIds: readonly ProjectId[], edit: FontEdit): Promise<void>;
  /** Rebuilds each preview that is older than its project's last edit. */
  refreshPreviews(): Promise<void>;
  /** Saves pending edits now. A failure is reported through the save status. */
  flush(): Promise<void>;
}
