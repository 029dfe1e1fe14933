import { hasDrawing } from '@/core/font/glyph-lookup';
import { useSettings } from '@/screens/shared/use-settings';

import type { GlyphEditor } from './glyph-editor';
import { useEditedGlyph, useEditorState } from './use-glyph-editor';

export function useTemplateVisibility(
  editor: GlyphEditor,
): [boolean, (isVisible: boolean) => void] {
  const { glyph } = useEditedGlyph(editor);
  const [{ isTemplateVisible }, setSettings] = useSettings();
  const needsTemplate = useEditorState(editor, (state) => state.needsTemplate);

  function setVisibility(isVisible: boolean) {
    setSettings({ isTemplateVisible: isVisible });
    editor.updateState({ needsTemplate: isVisible });
  }

  return [isTemplateVisible && (needsTemplate || !hasDrawing(glyph)), setVisibility];
}
