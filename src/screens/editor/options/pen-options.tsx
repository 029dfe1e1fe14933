import { canClosePenPath, closePenPath, findPenTip, INITIAL_PEN_STATE } from '@/core/tools/pen';

import { useEditedGlyph, useEditorState, type EditorProps } from '../use-glyph-editor';
import { OptionBar, OptionHint, OptionPill } from './option-bar';
import { SnappingToggle } from './selection-toggles';

export function PenOptions({ editor }: EditorProps) {
  const { layer, unitScale } = useEditedGlyph(editor);
  const path = useEditorState(editor, (state) => state.toolStates.pen.path);
  const state = { path, gesture: null };
  const finishPath = () => editor.updateToolStates({ pen: INITIAL_PEN_STATE });

  function closePath() {
    editor.setShapes(closePenPath(state, layer.shapes, unitScale));
    finishPath();
  }

  return (
    <OptionBar>
      {findPenTip(state, layer.shapes) ? (
        <>
          <OptionHint>Add the next node.</OptionHint>
          <OptionPill
            accessibilityLabel="Close path"
            isDisabled={!canClosePenPath(state, layer.shapes)}
            onPress={closePath}
          >
            Close
          </OptionPill>
          <OptionPill accessibilityLabel="Leave open" onPress={finishPath} />
        </>
      ) : (
        <OptionHint>Tap for a corner, drag for a curve. Tap an open end to continue it.</OptionHint>
      )}
      <SnappingToggle />
    </OptionBar>
  );
}
