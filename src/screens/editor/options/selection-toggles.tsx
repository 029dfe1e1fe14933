import Magnet from 'lucide-react-native/icons/magnet';
import SquareDashedMousePointer from 'lucide-react-native/icons/square-dashed-mouse-pointer';

import { useSettings } from '@/screens/shared/use-settings';
import { IconButton } from '@/ui/icon-button';

import { useEditorState, type EditorProps } from '../use-glyph-editor';

export function SnappingToggle() {
  const [{ isSnappingEnabled }, setSettings] = useSettings();
  return (
    <IconButton
      icon={Magnet}
      accessibilityLabel="Snapping"
      isOn={isSnappingEnabled}
      onPress={() => setSettings({ isSnappingEnabled: !isSnappingEnabled })}
    />
  );
}

export function AdditiveSelectionToggle({ editor }: EditorProps) {
  const isSelectionAdditive = useEditorState(editor, (state) => state.isSelectionAdditive);
  return (
    <IconButton
      icon={SquareDashedMousePointer}
      accessibilityLabel="Select several"
      isOn={isSelectionAdditive}
      onPress={() => editor.updateState({ isSelectionAdditive: !isSelectionAdditive })}
    />
  );
}
