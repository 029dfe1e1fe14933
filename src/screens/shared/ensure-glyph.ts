import { addCharacters } from '@/core/font/glyph-edits';
import { findGlyphByCodePoint } from '@/core/font/glyph-lookup';
import type { GlyphId } from '@/core/font/types';
import type { ProjectSession } from '@/store/types';

/** Returns the glyph of `codePoint`, which it adds to the project if it is missing. */
export function ensureGlyph(session: ProjectSession, codePoint: number): GlyphId {
  session.applyEdit((font) => addCharacters(font, [codePoint]));
  return findGlyphByCodePoint(session.getFont(), codePoint)!.id;
}
