import { useState } from 'react';

import { listAttachmentTargets, moveAttachment } from '@/core/tools/attachments';
import { AnchorSheet } from '@/screens/composition/anchor-sheet';

import type { GlyphEditor } from '../glyph-editor';
import { useEditedGlyph, useEditorState, type EditorProps } from '../use-glyph-editor';
import { NudgePad } from './nudge-pad';
import { OptionBar, OptionHint, OptionPill } from './option-bar';
import { SnappingToggle } from './selection-toggles';

function useAttachmentTargets(editor: GlyphEditor) {
  const { font, glyph } = useEditedGlyph(editor);
  const selectedKey = useEditorState(editor, (state) => state.attachments.selectedKey);
  const targets = listAttachmentTargets(font, glyph.id);
  return { targets, selected: targets.find(({ key }) => key === selectedKey) };
}

export function AttachmentOptions({ editor }: EditorProps) {
  const { targets } = useAttachmentTargets(editor);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (targets[0]?.type !== 'anchor') {
    return (
      <OptionBar>
        <OptionHint>
          {targets.length > 0
            ? 'Drag a mark to move it in this letter only, or choose a tool to draw your own.'
            : 'Choose a tool to draw your own version.'}
        </OptionHint>
      </OptionBar>
    );
  }
  return (
    <OptionBar>
      <OptionHint>Drag an anchor to set where marks attach.</OptionHint>
      <OptionPill accessibilityLabel="Anchor details" onPress={() => setIsSheetOpen(true)}>
        Details
      </OptionPill>
      <SnappingToggle />
      <AnchorSheet
        glyphId={editor.glyphId}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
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
