import { updateGlyph } from '@/core/font/glyph-edits';

import { getGlyphId } from './fonts';

export function createLayer(id, color, contours, booleanMode = 'none') {
  return {
    id,
    isVisible: true,
    color,
    booleanMode,
    shapes: contours.map((contour) => ({ contours: [contour] })),
  };
}

export function setLayers(font, character, layers) {
  return updateGlyph(font, getGlyphId(font, character), (glyph) => ({ ...glyph, layers }));
}
