import type { FontEdit, GlyphId } from '@/core/font/types';
import { useProjectSession } from '@/store/session-context';

/** Returns a function that applies an edit as one step of the glyph's undo history. */
export function useGlyphEdit(glyphId: GlyphId): (edit: FontEdit) => void {
  const session = useProjectSession();
  return (edit) => session.applyEdit(edit, `glyph:${glyphId}`);
}
