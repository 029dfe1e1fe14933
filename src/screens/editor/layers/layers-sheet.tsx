import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { addLayer, flattenGlyph, getNextLayerId } from '@/core/font/layer-edits';
import { clamp } from '@/core/runtime/clamp';
import { Button } from '@/ui/button';
import { IconButton } from '@/ui/icon-button';
import { Sheet } from '@/ui/sheet';

import { useEditedGlyph, type EditorProps } from '../use-glyph-editor';
import { LayerColorForm } from './layer-color-form';
import { LayerList } from './layer-list';

const HEADER_HEIGHT = 73;
/** Two layers on a small phone, and three or more on others. */
const MIN_BODY_HEIGHT = 210;
const MAX_BODY_HEIGHT = 340;
const BODY_HEIGHT_RATIO = 0.33;

/** The height above the safe area. It is fixed, so that the glyph above stays in place. */
export function useLayersSheetHeight(): number {
  const bodyHeight = Math.round(useWindowDimensions().height * BODY_HEIGHT_RATIO);
  return HEADER_HEIGHT + clamp(bodyHeight, MIN_BODY_HEIGHT, MAX_BODY_HEIGHT);
}

interface LayersSheetProps extends EditorProps {
  readonly isOpen: boolean;
  readonly onClose: () => void;
}

export function LayersSheet({ editor, isOpen, onClose }: LayersSheetProps) {
  const { glyph, layer, unitScale } = useEditedGlyph(editor);
  const [isEditingColor, setIsEditingColor] = useState(false);
  const bodyHeight = useLayersSheetHeight() - HEADER_HEIGHT;

  function closeSheet() {
    setIsEditingColor(false);
    onClose();
  }

  function addLayerAboveActive() {
    editor.editGlyph((current) => addLayer(current, layer.id));
    editor.activateLayer(getNextLayerId(glyph));
  }

  function flattenAllLayers() {
    editor.editGlyph((current) => flattenGlyph(current, unitScale));
    editor.resetTools();
  }

  const headerActions = isEditingColor ? (
    <Button label="Done" variant="plain" size="medium" onPress={() => setIsEditingColor(false)} />
  ) : (
    <>
      <Button
        label="Flatten"
        variant="plain"
        size="medium"
        isDisabled={!glyph.layers.some(({ isVisible, shapes }) => isVisible && shapes.length > 0)}
        onPress={flattenAllLayers}
      />
      <IconButton
        icon={Plus}
        color="accent"
        accessibilityLabel="Add layer"
        onPress={addLayerAboveActive}
      />
      <IconButton icon={X} color="textSecondary" accessibilityLabel="Close" onPress={closeSheet} />
    </>
  );
  return (
    <Sheet
      isOpen={isOpen}
      title={isEditingColor ? `Layer ${layer.id} colour` : 'Layers'}
      backdrop="clear"
      headerActions={headerActions}
      onClose={closeSheet}
    >
      <View style={{ height: bodyHeight, flexShrink: 1 }}>
        {isEditingColor ? (
          <LayerColorForm editor={editor} />
        ) : (
          <LayerList editor={editor} onEditColor={() => setIsEditingColor(true)} />
        )}
      </View>
    </Sheet>
  );
}
