import { addCharacters, updateGlyph } from '@/core/font/glyph-edits';
import { findGlyphByCharacter } from '@/core/font/glyph-lookup';
import { resolveGlyph } from '@/core/font/resolve-glyph';
import { flattenContour } from '@/core/geometry/flatten';
import { outlineStroke } from '@/core/geometry/stroke';
import { parseSvgPath } from '@/core/geometry/svg-path';

import { getGlyphId } from './fonts';

/** Draws each subpath of `pathData` as one Brush stroke, adding the character if needed. */
export function brushCharacter(font, character, pathData, brushChanges = {}) {
  const brush = { size: 60, taper: 0, smoothing: 0, ...brushChanges };
  const shapes = parseSvgPath(pathData).map((centerLine) => ({
    contours: outlineStroke(flattenContour(centerLine, 0.2), brush, 1),
  }));
  const extendedFont = addCharacters(font, [character.codePointAt(0)]);
  return updateGlyph(extendedFont, getGlyphId(extendedFont, character), (glyph) => ({
    ...glyph,
    layers: [{ ...glyph.layers[0], shapes }],
  }));
}

export function resolveLetter(font, character) {
  return resolveGlyph(font, findGlyphByCharacter(font, character).id);
}
