import { useMemo, useSyncExternalStore } from 'react';

import { getGlyph } from '@/core/font/glyph-lookup';
import { findLayerOrTop } from '@/core/font/layer-edits';
import type { Font, Glyph, GlyphId, Layer } from '@/core/font/types';
import { getUnitScale } from '@/core/font/units';
import { useFont, useProjectSession } from '@/store/session-context';

import { createGlyphEditor, type EditorState, type GlyphEditor } from './glyph-editor';

export interface EditorProps {
  readonly editor: GlyphEditor;
}

export interface EditedGlyph {
  readonly font: Font;
  readonly glyph: Glyph;
  /** The active layer. */
  readonly layer: Layer;
  readonly unitScale: number;
}

/** A new editor for each glyph, so that no selection or gesture carries over. */
export function useGlyphEditor(glyphId: GlyphId): GlyphEditor {
  const session = useProjectSession();
  return useMemo(() => createGlyphEditor(session, glyphId), [session, glyphId]);
}

/** Re-renders only when the selected value changes by identity. */
export function useEditorState<Value>(
  editor: GlyphEditor,
  select: (state: EditorState) => Value,
): Value {
  return useSyncExternalStore(editor.subscribe, () => select(editor.getState()));
}

/** The glyph as the user sees it, with a previewed edit applied. */
export function useEditedGlyph(editor: GlyphEditor): EditedGlyph {
  const savedFont = useFont();
  const font = useEditorState(editor, (state) => state.previewFont) ?? savedFont;
  const layerId = useEditorState(editor, (state) => state.layerId);
  const glyph = getGlyph(font, editor.glyphId);
  return {
    font,
    glyph,
    layer: findLayerOrTop(glyph, layerId),
    unitScale: getUnitScale(font.metrics),
  };
}
