import type { FontEdit } from '@/core/font/types';
import { useProjectSession } from '@/store/session-context';
import { showMessage } from '@/ui/message-bar';

/** For screens without an Undo button: applies an edit and offers Undo in the message bar. */
export function useUndoableEdit(): (edit: FontEdit, messageTitle: string) => void {
  const session = useProjectSession();
  return (edit, messageTitle) => {
    session.applyEdit(edit, 'grid');
    showMessage({
      title: messageTitle,
      tone: 'success',
      action: { label: 'Undo', onPress: () => session.undo('grid') },
    });
  };
}
