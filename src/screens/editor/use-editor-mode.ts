import { useState } from 'react';

import { resolveGlyph } from '@/core/font/resolve-glyph';
import type { ToolName } from '@/core/tools/tool-states';

import type { EditorMode, GlyphEditor } from './glyph-editor';
import { useEditedGlyph } from './use-glyph-editor';

/**
 * The tool carries over from glyph to glyph. A glyph that is built from parts opens with no tool, so
 * that a stray touch cannot replace it with a dot.
 */
export function useEditorMode(editor: GlyphEditor) {
  const { font, glyph } = useEditedGlyph(editor);
  const [tool, setTool] = useState<ToolName>('brush');
  const [choice, setChoice] = useState<{ editor: GlyphEditor; isAttaching: boolean } | null>(null);
  const { status } = resolveGlyph(font, glyph.id);
  const isAttaching = choice?.editor === editor ? choice.isAttaching : status === 'built';

  function setMode(mode: EditorMode) {
    editor.resetTools();
    setChoice({ editor, isAttaching: mode === 'attachments' });
    if (mode !== 'attachments') setTool(mode);
  }

  const mode: EditorMode = isAttaching && status !== 'empty' ? 'attachments' : tool;
  return { mode, tool, setMode };
}
