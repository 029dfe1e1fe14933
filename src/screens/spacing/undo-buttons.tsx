import Redo2 from 'lucide-react-native/icons/redo-2';
import Undo2 from 'lucide-react-native/icons/undo-2';

import { useProjectSession, useUndoState } from '@/store/session-context';
import { IconButton } from '@/ui/icon-button';

export function UndoButtons() {
  const session = useProjectSession();
  const { canUndo, canRedo } = useUndoState('spacing');
  return (
    <>
      <IconButton
        icon={Undo2}
        accessibilityLabel="Undo"
        isDisabled={!canUndo}
        onPress={() => session.undo('spacing')}
      />
      <IconButton
        icon={Redo2}
        accessibilityLabel="Redo"
        isDisabled={!canRedo}
        onPress={() => session.redo('spacing')}
      />
    </>
  );
}
