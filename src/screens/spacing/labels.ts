import { getGlyphLabel } from '@/core/font/glyph-lookup';
import type { ShapedGlyph } from '@/core/shaping/types';

export function getShapedLabel({ glyph, text }: ShapedGlyph): string {
  return glyph ? getGlyphLabel(glyph) : text;
}
