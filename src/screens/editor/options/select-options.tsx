import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Copy from 'lucide-react-native/icons/copy';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import FlipHorizontal from 'lucide-react-native/icons/triangles-centerline-dashed-vertical';
import FlipVertical from 'lucide-react-native/icons/triangles-centerline-dashed-horizontal';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash from 'lucide-react-native/icons/trash-2';

import { createRotation, createTranslation } from '@/core/geometry/transform';
import {
  deleteShapes,
  duplicateShapes,
  flipShapes,
  listSelectedShapes,
  pasteShapes,
  transformAroundCenter,
  transformShapes,
  type ShapeEditResult,
} from '@/core/tools/shape-edits';
import { IconButton } from '@/ui/icon-button';
import { showMessage } from '@/ui/message-bar';

import { useEditedGlyph, useEditorState, type EditorProps } from '../use-glyph-editor';
import { NudgePad } from './nudge-pad';
import { OptionBar, OptionHint, OptionPill, ScrollingOptionBar } from './option-bar';
import { AdditiveSelectionToggle, SnappingToggle } from './selection-toggles';
import { copyShapes, useShapeClipboard } from './shape-clipboard';

export function SelectOptions({ editor }: EditorProps) {
  const { layer, unitScale } = useEditedGlyph(editor);
  const shapes = layer.isVisible ? layer.shapes : [];
  const selection = useEditorState(editor, (state) => state.toolStates.select.selection);
  const selectedShapes = listSelectedShapes(shapes, selection);
  const clipboard = useShapeClipboard();

  function commitResult(result: ShapeEditResult) {
    editor.setShapes(result.shapes);
    editor.updateToolStates({ select: { selection: result.selection, gesture: null } });
  }

  const pasteButton = (
    <IconButton
      icon={ClipboardPaste}
      accessibilityLabel="Paste"
      isDisabled={!clipboard || !layer.isVisible}
      onPress={() => clipboard && commitResult(pasteShapes(shapes, clipboard, unitScale))}
    />
  );
  if (selectedShapes.length === 0) {
    return (
      <OptionBar>
        <OptionHint>Tap a shape, or draw around several.</OptionHint>
        <OptionPill
          accessibilityLabel="Select all"
          isDisabled={shapes.length === 0}
          onPress={() => commitResult({ shapes, selection: shapes.map((_, index) => index) })}
        />
        {pasteButton}
      </OptionBar>
    );
  }

  function rotateClockwise() {
    editor.setShapes(
      transformAroundCenter(shapes, selection, (center) => createRotation(-Math.PI / 2, center)),
    );
  }

  function copySelection() {
    copyShapes({ shapes: selectedShapes, unitScale });
    showMessage({
      tone: 'success',
      title: 'Copied',
      detail: 'Paste it into any glyph with Select.',
    });
  }

  return (
    <ScrollingOptionBar>
      <IconButton
        icon={FlipHorizontal}
        accessibilityLabel="Flip horizontally"
        onPress={() => editor.setShapes(flipShapes(shapes, selection, 'horizontal'))}
      />
      <IconButton
        icon={FlipVertical}
        accessibilityLabel="Flip vertically"
        onPress={() => editor.setShapes(flipShapes(shapes, selection, 'vertical'))}
      />
      <IconButton icon={RotateCw} accessibilityLabel="Rotate 90°" onPress={rotateClockwise} />
      <IconButton
        icon={CopyPlus}
        accessibilityLabel="Duplicate"
        onPress={() => commitResult(duplicateShapes(shapes, selection, unitScale))}
      />
      <IconButton icon={Copy} accessibilityLabel="Copy" onPress={copySelection} />
      {pasteButton}
      <IconButton
        icon={Trash}
        accessibilityLabel="Delete"
        onPress={() => commitResult({ shapes: deleteShapes(shapes, selection), selection: [] })}
      />
    </ScrollingOptionBar>
  );
}

export function SelectAccessory({ editor }: EditorProps) {
  const { shapes } = useEditedGlyph(editor).layer;
  const selection = useEditorState(editor, (state) => state.toolStates.select.selection);
  return (
    <NudgePad
      onNudge={({ x, y }) =>
        editor.setShapes(transformShapes(shapes, selection, createTranslation(x, y)))
      }
    >
      <AdditiveSelectionToggle editor={editor} />
      <SnappingToggle />
    </NudgePad>
  );
}
