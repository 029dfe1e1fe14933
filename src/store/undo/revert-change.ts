import type { Font } from '@/core/font/types';

import type { FontChange } from './font-change';

export function canRevertChange(font: Font, { after }: FontChange): boolean {
  return font.id === after.id;
}

export function revertChange(font: Font, { before, after }: FontChange): Font {
  const glyphs = { ...font.glyphs };
  for (const glyphId of Object.keys(after.glyphs)) {
    if (!before.glyphs[glyphId]) delete glyphs[glyphId];
  }
  return {
    ...font,
    glyphs: { ...glyphs, ...before.glyphs },
    kerning: before.kerning === after.kerning ? font.kerning : before.kerning,
    features: before.features === after.features ? font.features : before.features,
  };
}
