import { createCheckpoints } from 'tinybase/checkpoints';
import { createStore } from 'tinybase/store';

import type { Font } from '@/core/font/types';

import type { UndoState } from '../types';
import { recordChange, type FontChange } from './font-change';
import { canRevertChange, revertChange } from './revert-change';

const MAX_UNDO_STEP_COUNT = 100;

export interface UndoHistoryOptions {
  /** Whether Undo goes on to an earlier step when other scopes have superseded the latest one. */
  readonly skipsSupersededSteps: boolean;
}

export interface UndoHistory {
  addStep(before: Font, after: Font): void;
  /** Returns `font` with the latest step reverted, or `font` itself when nothing was reverted. */
  undo(font: Font): Font;
  redo(font: Font): Font;
  getState(font: Font): UndoState;
}

/**
 * The history of one undo scope. TinyBase checkpoints order and limit the steps. Their changes stay
 * outside the store, because a cell copies its value and the outline caches depend on identity.
 */
export function createUndoHistory({ skipsSupersededSteps }: UndoHistoryOptions): UndoHistory {
  const store = createStore();
  const checkpoints = createCheckpoints(store).setSize(MAX_UNDO_STEP_COUNT);
  /** By checkpoint ID: the change that the next undo or redo of that step reverts. */
  const changes = new Map<string, FontChange>();
  let stepCount = 0;

  checkpoints.addCheckpointListener(null, (_, checkpointId) => {
    if (!checkpoints.hasCheckpoint(checkpointId)) changes.delete(checkpointId);
  });

  /** The next step to undo comes first. The oldest checkpoint is the initial state, not a step. */
  function listUndoIds(): string[] {
    const [backwardIds, currentId] = checkpoints.getCheckpointIds();
    return [...backwardIds, currentId as string].slice(1).reverse();
  }

  function listRedoIds(): string[] {
    return checkpoints.getCheckpointIds()[2];
  }

  function listCandidateIds(checkpointIds: string[]): string[] {
    return skipsSupersededSteps ? checkpointIds : checkpointIds.slice(0, 1);
  }

  function revertFirstStep(font: Font, checkpointIds: string[], moveCheckpoint: () => void): Font {
    for (const checkpointId of listCandidateIds(checkpointIds)) {
      const change = changes.get(checkpointId);
      const revertedFont = change ? revertChange(font, change) : font;
      moveCheckpoint();
      if (revertedFont !== font) {
        changes.set(checkpointId, recordChange(font, revertedFont));
        return revertedFont;
      }
      changes.delete(checkpointId);
    }
    return font;
  }

  function hasRevertibleStep(font: Font, checkpointIds: string[]): boolean {
    return listCandidateIds(checkpointIds).some((checkpointId) => {
      const change = changes.get(checkpointId);
      return change !== undefined && canRevertChange(font, change);
    });
  }

  return {
    addStep(before, after) {
      stepCount += 1;
      store.setValue('stepCount', stepCount);
      changes.set(checkpoints.addCheckpoint(), recordChange(before, after));
    },
    undo: (font) => revertFirstStep(font, listUndoIds(), checkpoints.goBackward),
    redo: (font) => revertFirstStep(font, listRedoIds(), checkpoints.goForward),
    getState: (font) => ({
      canUndo: hasRevertibleStep(font, listUndoIds()),
      canRedo: hasRevertibleStep(font, listRedoIds()),
    }),
  };
}
