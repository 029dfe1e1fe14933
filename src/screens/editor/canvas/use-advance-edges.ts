import { useState } from 'react';

import { resolveGlyph } from '@/core/font/resolve-glyph';
import { adjustSideBearings, limitSideBearingChange } from '@/core/font/side-bearings';

import type { GlyphEditor } from '../glyph-editor';
import { useEditedGlyph } from '../use-glyph-editor';
import type { ViewportProps } from './use-viewport';
import type { EdgeMove } from './width-handles';

/** The edges of the advance width while one is dragged, and the edit that ends the drag. */
export function useAdvanceEdges(editor: GlyphEditor, viewport: ViewportProps['viewport']) {
  const { font, glyph } = useEditedGlyph(editor);
  const [previewedMove, previewMove] = useState<EdgeMove | null>(null);
  const { advanceWidth } = resolveGlyph(font, glyph.id);

  function getChange(move: EdgeMove | null) {
    const change = move
      ? { [move.edge]: move.edge === 'left' ? -move.distance : move.distance }
      : {};
    return limitSideBearingChange(font, advanceWidth, change);
  }

  function commitMove(move: EdgeMove) {
    const change = getChange(move);
    editor.applyEdit((current) => adjustSideBearings(current, glyph.id, change));
    // The left edge is the origin. The view follows it, so that the drawing does not jump.
    const { zoom, originX, originY } = viewport.get();
    viewport.set({ zoom, originX: originX - change.left * zoom, originY });
  }

  const { left, right } = getChange(previewedMove);
  return { edges: { left: -left, right: advanceWidth + right }, previewMove, commitMove };
}
