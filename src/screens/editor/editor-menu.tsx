import Anchor from 'lucide-react-native/icons/anchor';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Layers from 'lucide-react-native/icons/layers-2';
import Shuffle from 'lucide-react-native/icons/shuffle';
import Tag from 'lucide-react-native/icons/tag';
import Trash from 'lucide-react-native/icons/trash-2';

import { clearGlyph } from '@/core/font/glyph-edits';
import { getGlyphLabel, hasDrawing } from '@/core/font/glyph-lookup';
import { resolveGlyph } from '@/core/font/resolve-glyph';
import type { GlyphId } from '@/core/font/types';
import { listAttachmentTargets } from '@/core/tools/attachments';
import { addLetterVersion, findVersionBaseId } from '@/core/tools/letter-versions';
import { getGlyphLabelById } from '@/screens/shared/glyph-labels';
import { useProjectSession } from '@/store/session-context';
import { ActionSheet, type SheetAction } from '@/ui/action-sheet';
import { showMessage } from '@/ui/message-bar';

import { useEditedGlyph, type EditorProps } from './use-glyph-editor';
import { useTemplateVisibility } from './use-template-visibility';

interface EditorMenuProps extends EditorProps {
  readonly isOpen: boolean;
  readonly onClose: () => void;
  readonly onOpenGlyph: (glyphId: GlyphId) => void;
  readonly onEditIdentity: () => void;
  readonly onSwitchStyle: () => void;
  readonly onEditAttachments: () => void;
}

export function EditorMenu(props: EditorMenuProps) {
  const { editor, isOpen, onClose } = props;
  const session = useProjectSession();
  const { font, glyph } = useEditedGlyph(editor);
  const [isTemplateVisible, setTemplateVisibility] = useTemplateVisibility(editor);
  const versionBaseId = findVersionBaseId(font, glyph.id);
  const resolved = resolveGlyph(font, glyph.id);
  // Default anchors are costly to compute after every stroke.
  const [attachment] = isOpen ? listAttachmentTargets(font, glyph.id) : [];

  function drawAnotherVersion(baseId: GlyphId) {
    const addition = addLetterVersion(session.getFont(), baseId);
    session.applyEdit(() => addition.font);
    props.onOpenGlyph(addition.glyphId);
    showMessage({
      title: `Draw another “${getGlyphLabelById(font, baseId)}”`,
      detail: 'Your font takes turns between its versions, like real handwriting.',
    });
  }

  const actions: (SheetAction | false)[] = [
    {
      label: isTemplateVisible ? 'Hide template letter' : 'Show template letter',
      icon: isTemplateVisible ? EyeOff : Eye,
      onPress: () => setTemplateVisibility(!isTemplateVisible),
    },
    versionBaseId !== null && {
      label: 'Draw another version',
      description: 'Repeated letters then differ, as in handwriting',
      icon: Shuffle,
      isDisabled: resolved.status === 'empty',
      onPress: () => drawAnotherVersion(versionBaseId),
    },
    attachment !== undefined && {
      label: attachment.type === 'mark' ? 'Move marks' : 'Move anchors',
      description: 'Where accents and other marks attach',
      icon: Anchor,
      onPress: props.onEditAttachments,
    },
    {
      label: 'Styles',
      description: `Switch from ${font.styleName}, or show another style behind`,
      icon: Layers,
      onPress: props.onSwitchStyle,
    },
    {
      label: 'Name and code point',
      description: glyph.name,
      icon: Tag,
      onPress: props.onEditIdentity,
    },
    {
      label: 'Clear drawing',
      description: 'Undo brings it back',
      icon: Trash,
      isDestructive: true,
      isDisabled: !hasDrawing(glyph),
      onPress: () => editor.applyEdit((current) => clearGlyph(current, glyph.id)),
    },
  ];
  return (
    <ActionSheet
      isOpen={isOpen}
      title={getGlyphLabel(glyph)}
      onClose={onClose}
      actions={actions.filter((action) => action !== false)}
    />
  );
}
