import type { Font } from '@/core/font/types';
import type { Clock } from '@/services/system';

import { createListeners } from './listeners';
import type { ProjectSession, UndoScope, UndoState } from './types';
import { createUndoHistory, type UndoHistory } from './undo/undo-history';

function hasContentChanges(font: Font, nextFont: Font): boolean {
  const fields = Object.keys({ ...font, ...nextFont }) as (keyof Font)[];
  return fields.some((field) => field !== 'settings' && font[field] !== nextFont[field]);
}

export function createProjectSession(initialFont: Font, clock: Clock): ProjectSession {
  let font = initialFont;
  const listeners = createListeners();
  const histories = new Map<UndoScope, UndoHistory>();
  const undoStates = new Map<UndoScope, UndoState>();

  function getHistory(scope: UndoScope): UndoHistory {
    // The grid offers Undo for one named action, such as a paste, and must revert no other.
    const history =
      histories.get(scope) ?? createUndoHistory({ skipsSupersededSteps: scope !== 'grid' });
    histories.set(scope, history);
    return history;
  }

  function setFont(nextFont: Font): void {
    // `updatedAt` identifies a revision, so it grows even when the clock is set back.
    font = hasContentChanges(font, nextFont)
      ? { ...nextFont, updatedAt: Math.max(clock.getTimestamp(), font.updatedAt + 1) }
      : nextFont;
    undoStates.clear();
    listeners.notify();
  }

  function setRevertedFont(revertedFont: Font): boolean {
    const isChanged = revertedFont !== font;
    setFont(revertedFont);
    return isChanged;
  }

  return {
    getFont: () => font,
    subscribe: listeners.subscribe,
    applyEdit(edit, undoScope) {
      const nextFont = edit(font);
      if (nextFont === font) return;
      // Steps hold coordinates in the old units, which no longer match any glyph.
      if (nextFont.metrics.unitsPerEm !== font.metrics.unitsPerEm) histories.clear();
      else if (undoScope && hasContentChanges(font, nextFont)) {
        getHistory(undoScope).addStep(font, nextFont);
      }
      setFont(nextFont);
    },
    undo: (scope) => setRevertedFont(getHistory(scope).undo(font)),
    redo: (scope) => setRevertedFont(getHistory(scope).redo(font)),
    getUndoState(scope) {
      const state = undoStates.get(scope) ?? getHistory(scope).getState(font);
      undoStates.set(scope, state);
      return state;
    },
  };
}
