import Redo2 from 'lucide-react-native/icons/redo-2';
import Undo2 from 'lucide-react-native/icons/undo-2';

import { useProjectSession, useUndoState } from '@/store/session-context';
import type { UndoScope } from '@/store/types';
import { IconButton } from '@/ui/icon-button';

export function UndoButtons({ scope }: { readonly scope: UndoScope }) {
  const session = useProjectSession();
  const { canUndo, canRedo } = useUndoState(scope);
  return (
    <>
      <IconButton
        icon={Undo2}
        accessibilityLabel="Undo"
        isDisabled={!canUndo}
        onPress={() => session.undo(scope)}
      />
      <IconButton
        icon={Redo2}
        accessibilityLabel="Redo"
        isDisabled={!canRedo}
        onPress={() => session.redo(scope)}
      />
    </>
  );
}
