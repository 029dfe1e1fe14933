import CopyPlus from 'lucide-react-native/icons/copy-plus';
import Trash from 'lucide-react-native/icons/trash-2';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';

import { deleteLayer, duplicateLayer, getNextLayerId, moveLayer } from '@/core/font/layer-edits';
import { useServices } from '@/services/services-context';
import { Button } from '@/ui/button';
import { SCREEN_MARGIN } from '@/ui/tokens';

import { useEditedGlyph, type EditorProps } from '../use-glyph-editor';
import { LayerRow } from './layer-row';

/** The layers, top first, with the actions on the active one. */
export function LayerList({
  editor,
  onEditColor,
}: EditorProps & { readonly onEditColor: () => void }) {
  const { haptics } = useServices();
  const { glyph, layer } = useEditedGlyph(editor);
  const scrollRef = useAnimatedRef<Animated.ScrollView>();

  function duplicateActiveLayer() {
    editor.editGlyph((current) => duplicateLayer(current, layer.id));
    editor.activateLayer(getNextLayerId(glyph));
  }

  function deleteActiveLayer() {
    editor.editGlyph((current) => deleteLayer(current, layer.id));
    editor.resetTools();
  }

  return (
    <>
      <Animated.ScrollView ref={scrollRef} contentContainerStyle={styles.list}>
        <Sortable.Grid
          data={[...glyph.layers].reverse()}
          keyExtractor={({ id }) => String(id)}
          renderItem={({ item }) => (
            <LayerRow
              editor={editor}
              layer={item}
              onEditColor={() => {
                editor.activateLayer(item.id);
                onEditColor();
              }}
            />
          )}
          customHandle
          dragActivationDelay={0}
          activeItemScale={1.02}
          enableActiveItemSnap={false}
          overDrag="vertical"
          rowGap={4}
          scrollableRef={scrollRef}
          onDragStart={() => haptics.playFeedback('impact')}
          onDragEnd={({ key, toIndex }) => {
            // Without this, the layer that lands on top would become the active one.
            editor.activateLayer(layer.id);
            editor.editGlyph((current) =>
              moveLayer(current, Number(key), current.layers.length - 1 - toIndex),
            );
          }}
        />
      </Animated.ScrollView>
      <View style={styles.actions}>
        <Button
          label="Duplicate"
          accessibilityLabel="Duplicate layer"
          icon={CopyPlus}
          variant="plain"
          size="medium"
          onPress={duplicateActiveLayer}
        />
        <Button
          label="Delete"
          accessibilityLabel="Delete layer"
          icon={Trash}
          variant="plainDestructive"
          size="medium"
          isDisabled={glyph.layers.length === 1 && layer.shapes.length === 0}
          onPress={deleteActiveLayer}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SCREEN_MARGIN },
  actions: { flexDirection: 'row', justifyContent: 'space-between', paddingHorizontal: 20 },
});
