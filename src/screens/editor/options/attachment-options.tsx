import { listAttachmentTargets, moveAttachment } from '@/core/tools/attachments';
import { subtractPoints } from '@/core/tools/pointer';

import type { GlyphEditor } from '../glyph-editor';
import { useEditedGlyph, useEditorState, type EditorProps } from '../use-glyph-editor';
import { CoordinatesControl } from './coordinates-control';
import { NudgePad } from './nudge-pad';
import { OptionBar, OptionHint } from './option-bar';
import { SnappingToggle } from './selection-toggles';

function useAttachmentTargets(editor: GlyphEditor) {
  const { font, glyph } = useEditedGlyph(editor);
  const selectedKey = useEditorState(editor, (state) => state.attachments.selectedKey);
  const targets = listAttachmentTargets(font, glyph.id);
  return { targets, selected: targets.find(({ key }) => key === selectedKey) };
}

export function AttachmentOptions({ editor }: EditorProps) {
  const { targets, selected } = useAttachmentTargets(editor);
  if (targets[0]?.type === 'mark') {
    return (
      <OptionBar>
        <OptionHint>Drag a mark to move it in this letter only.</OptionHint>
      </OptionBar>
    );
  }
  return (
    <OptionBar>
      <OptionHint>
        {selected
          ? `Anchor “${selected.key}”`
          : 'Drag an anchor to set where marks attach, in every letter built from this one.'}
      </OptionHint>
      {selected && (
        <CoordinatesControl
          position={selected.position}
          onChange={(target) =>
            editor.applyEdit(
              moveAttachment(editor.glyphId, selected, subtractPoints(target, selected.position)),
            )
          }
        />
      )}
      <SnappingToggle />
    </OptionBar>
  );
}

export function AttachmentAccessory({ editor }: EditorProps) {
  const { selected } = useAttachmentTargets(editor);
  if (!selected) return null;
  return (
    <NudgePad
      onNudge={(delta) => editor.applyEdit(moveAttachment(editor.glyphId, selected, delta))}
    />
  );
}
