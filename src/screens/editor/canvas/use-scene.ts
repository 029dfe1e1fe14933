import { getGuides } from '@/core/font/composition/guides';
import { getMarkBackdrop } from '@/core/font/composition/mark-previews';
import { resolveGlyph } from '@/core/font/resolve-glyph';
import type { Outline } from '@/core/geometry/types';
import { listAttachmentTargets } from '@/core/tools/attachments';
import { listComponentInk, listLayerInk, listResolvedInk } from '@/core/tools/ink-layers';
import { findPenTip } from '@/core/tools/pen';

import type { EditorMode, GlyphEditor } from '../glyph-editor';
import { useEditedGlyph, useEditorState } from '../use-glyph-editor';

/** Collects what the canvas draws. It selects no stroke samples, so a stroke causes no render. */
export function useScene(editor: GlyphEditor, mode: EditorMode, backdrop: Outline | undefined) {
  const { font, glyph, layer, unitScale } = useEditedGlyph(editor);
  const preview = useEditorState(editor, (state) => state.preview);
  const penState = useEditorState(editor, (state) => state.toolStates.pen);
  const nodeSelection = useEditorState(editor, (state) => state.toolStates.nodes.selection);
  const shapeSelection = useEditorState(editor, (state) => state.toolStates.select.selection);
  const selectedAttachmentKey = useEditorState(editor, (state) => state.attachments.selectedKey);
  // Only a glyph with boolean modes is drawn differently during a stroke.
  const hasBooleanModes = glyph.layers.some(({ booleanMode }) => booleanMode !== 'none');
  const isStroking = useEditorState(
    editor,
    (state) => hasBooleanModes && state.toolStates.stroke !== null,
  );

  const activeLayer = preview?.shapes ? { ...layer, shapes: preview.shapes } : layer;
  const isEditing = isStroking || preview?.shapes !== undefined;
  const resolved = resolveGlyph(font, glyph.id);
  const isAttaching = mode === 'attachments';
  return {
    mode,
    unitsPerEm: font.metrics.unitsPerEm,
    guides: getGuides(font, glyph),
    backdrops: [
      backdrop,
      getMarkBackdrop(font, glyph.id)?.outline,
      // Under a drawing tool, a built glyph is a model to trace.
      resolved.status === 'built' && !isAttaching ? resolved.outline : undefined,
    ].filter((outline) => outline !== undefined),
    componentInk: isAttaching ? [] : listComponentInk(font, glyph),
    ink: isAttaching
      ? listResolvedInk(resolved)
      : listLayerInk(glyph, activeLayer, isEditing, unitScale),
    layers: glyph.layers.map((other) => (other === layer ? activeLayer : other)),
    shapes: layer.isVisible ? activeLayer.shapes : [],
    nodeSelection,
    shapeSelection,
    penTip: findPenTip(penState, layer.shapes),
    attachmentTargets: isAttaching ? listAttachmentTargets(font, glyph.id) : [],
    selectedAttachmentKey,
    preview,
  };
}

export type SceneContent = ReturnType<typeof useScene>;
