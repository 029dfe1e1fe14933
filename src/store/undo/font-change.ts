import type { Font, Glyph, GlyphId } from '@/core/font/types';

/** The font before and after an edit. Both hold only the glyphs that the edit changed. */
export interface FontChange {
  readonly before: Font;
  readonly after: Font;
}

function pickChangedGlyphs(font: Font, otherFont: Font): Font {
  const glyphs: Record<GlyphId, Glyph> = {};
  if (font.glyphs !== otherFont.glyphs) {
    for (const glyph of Object.values(font.glyphs)) {
      if (otherFont.glyphs[glyph.id] !== glyph) glyphs[glyph.id] = glyph;
    }
  }
  return { ...font, glyphs };
}

export function recordChange(before: Font, after: Font): FontChange {
  return { before: pickChangedGlyphs(before, after), after: pickChangedGlyphs(after, before) };
}
