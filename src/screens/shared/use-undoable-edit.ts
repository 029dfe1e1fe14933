import type { FontEdit } from '@/core/font/types';
import { useProjectSession } from '@/store/session-context';
import type { ProjectSession } from '@/store/types';
import { showMessage, type Message } from '@/ui/message-bar';

/** The message bar's Undo for the latest edit in the `grid` scope. */
export function createUndoAction(session: ProjectSession): Message['action'] {
  return {
    label: 'Undo',
    onPress() {
      if (!session.undo('grid'))
        showMessage({ title: 'Nothing to undo', detail: 'Your later changes replaced it.' });
    },
  };
}

/** For screens without an Undo button: applies an edit and offers Undo in the message bar. */
export function useUndoableEdit(): (edit: FontEdit, messageTitle: string) => void {
  const session = useProjectSession();
  return (edit, messageTitle) => {
    session.applyEdit(edit, 'grid');
    showMessage({ title: messageTitle, tone: 'success', action: createUndoAction(session) });
  };
}
