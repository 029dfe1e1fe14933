import { hasDrawing } from '@/core/font/glyph-lookup';
import type { Font } from '@/core/font/types';
import type { Task } from '@/core/runtime/task';

export interface ProjectPreview {
  /** The `updatedAt` of the font that this preview shows. */
  readonly updatedAt: number;
  readonly glyphCount: number;
  readonly drawnGlyphCount: number;
}

export function* buildProjectPreview(font: Font): Task<ProjectPreview> {
  const glyphs = Object.values(font.glyphs);
  yield 0;
  return {
    updatedAt: font.updatedAt,
    glyphCount: glyphs.length,
    drawnGlyphCount: glyphs.filter(hasDrawing).length,
  };
}
