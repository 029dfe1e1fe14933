import { View } from 'react-native';

import { countOpenContours, updateLayer } from '@/core/font/layer-edits';
import { Button } from '@/ui/button';
import { formatCount } from '@/ui/format';
import { Text } from '@/ui/text';
import { createThemedStyles } from '@/ui/theme';
import { MAX_BAR_FONT_SCALE, RADII } from '@/ui/tokens';

import type { EditorMode } from '../glyph-editor';
import { useEditedGlyph, useEditorState, type EditorProps } from '../use-glyph-editor';

/** Says why the canvas ignores a touch, or why a line is dashed. */
export function CanvasNotice({ editor, mode }: EditorProps & { readonly mode: EditorMode }) {
  const styles = useStyles();
  const { glyph, layer } = useEditedGlyph(editor);
  // The notice would cover the loupe or the rotation handle.
  const hasOverlayAtTop = useEditorState(
    editor,
    ({ preview, toolStates }) =>
      preview?.loupeTarget !== undefined || toolStates.select.selection.length > 0,
  );
  if (!layer.isVisible && mode !== 'attachments') {
    const showLayer = () =>
      editor.editGlyph((current) => updateLayer(current, layer.id, { isVisible: true }));
    return (
      <View style={styles.position}>
        <Button
          label={`Show Layer ${layer.id} to edit it`}
          variant="secondary"
          size="medium"
          onPress={showLayer}
        />
      </View>
    );
  }
  const openContourCount = countOpenContours(glyph);
  if (openContourCount === 0 || hasOverlayAtTop) return null;
  return (
    <View style={[styles.position, styles.inert]}>
      <View style={styles.badge}>
        <Text variant="captionStrong" color="warning" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {formatCount(openContourCount, 'open path')} · not exported
        </Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  position: { position: 'absolute', top: 4, alignSelf: 'center' },
  inert: { pointerEvents: 'none' },
  badge: {
    paddingHorizontal: 10,
    paddingVertical: 2,
    borderRadius: RADII.full,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.warning,
    backgroundColor: colors.surface,
  },
}));
