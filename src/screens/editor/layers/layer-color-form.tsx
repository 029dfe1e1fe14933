import { updateGlyph } from '@/core/font/glyph-edits';
import { listFontColors, updateLayer } from '@/core/font/layer-edits';
import type { Color, FontEdit } from '@/core/font/types';
import { ColorPicker } from '@/ui/color-picker';
import { ColorSwatch } from '@/ui/color-swatch';
import { SheetBody } from '@/ui/sheet';
import { Text } from '@/ui/text';

import { useEditedGlyph, type EditorProps } from '../use-glyph-editor';

/** The color of the active layer. The canvas previews it while a finger is down. */
export function LayerColorForm({ editor }: EditorProps) {
  const { font, glyph, layer } = useEditedGlyph(editor);

  function createColorEdit(color: Color | null): FontEdit {
    return (current) =>
      updateGlyph(current, glyph.id, (edited) => updateLayer(edited, layer.id, { color }));
  }

  const onlyCuts = layer.booleanMode === 'subtract' || layer.booleanMode === 'intersect';
  return (
    <SheetBody>
      <ColorPicker
        color={layer.color}
        usedColors={listFontColors(font)}
        leadingSwatch={
          <ColorSwatch
            color={null}
            accessibilityLabel="Text colour"
            isSelected={layer.color === null}
            onPress={() => editor.applyEdit(createColorEdit(null))}
          />
        }
        onPreview={(color) => editor.previewEdit(createColorEdit(color))}
        onCommit={(color) => editor.applyEdit(createColorEdit(color))}
      />
      <Text variant="caption" color="textSecondary">
        {onlyCuts
          ? 'This layer only cuts the layers below, so its colour does not show.'
          : 'A layer without a colour, the striped swatch, takes the colour of the text.'}
      </Text>
    </SheetBody>
  );
}
