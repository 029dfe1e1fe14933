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
  const [choice, setChoice] = useState<{ editor: GlyphEditor; mode: EditorMode } | null>(null);
  const defaultMode = resolveGlyph(font, glyph.id).status === 'built' ? 'attachments' : tool;

  function setMode(mode: EditorMode) {
    editor.resetTools();
    setChoice({ editor, mode });
    if (mode !== 'attachments') setTool(mode);
  }

  return { mode: choice?.editor === editor ? choice.mode : defaultMode, setMode };
}
