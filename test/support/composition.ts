import { resolveCharacter } from '@/core/font/resolve-glyph';
import { combineOutlines } from '@/core/geometry/booleans';
import { getOutlineBounds } from '@/core/geometry/bounds';
import { translateOutline } from '@/core/geometry/transform';
import { buildLayoutRules } from '@/core/shaping/layout-rules';
import { shapeText } from '@/core/shaping/shape-text';

import { createRectangle, createTestFont, drawCharacter } from './fonts';

/** Draws `{ character: [[xMin, yMin, xMax, yMax], ...] }` as rectangles. */
export function drawRectangles(font, rectanglesByCharacter) {
  return Object.entries(rectanglesByCharacter).reduce(
    (current, [character, rectangles]) =>
      drawCharacter(
        current,
        character,
        rectangles.map((corners) => createRectangle(...corners)),
      ),
    font,
  );
}

export function createRectangleFont(rectanglesByCharacter, characterSets = ['latin']) {
  return drawRectangles(createTestFont({ characterSets }), rectanglesByCharacter);
}

export function resolveText(font, character) {
  return resolveCharacter(font, character.codePointAt(0));
}

/** The outlines of a composite's parts, in position. */
export function listPartOutlines(font, character) {
  return resolveText(font, character).construction.parts.map(({ glyph, offset }) =>
    translateOutline(glyph.outline, offset.x, offset.y),
  );
}

export function listPartBounds(font, character) {
  return listPartOutlines(font, character).map(getOutlineBounds);
}

export function listShapedOutlines(font, text, switches = {}) {
  return shapeText(buildLayoutRules(font), text, switches).map(({ glyph, x, y }) =>
    translateOutline(glyph.outline, x, y),
  );
}

export function listShapedBounds(font, text, switches = {}) {
  return listShapedOutlines(font, text, switches).map(getOutlineBounds);
}

export function listShapedNames(font, text, switches = {}) {
  return shapeText(buildLayoutRules(font), text, switches).map(({ glyph }) => glyph?.name ?? null);
}

export function doOutlinesOverlap(first, second) {
  return combineOutlines(first, second, 'intersect', 1).length > 0;
}

/** A block-letter Thai font with an ascender, a descender, a loose tail and a joined tail. */
export const THAI_RECTANGLES = {
  ก: [
    [60, 0, 130, 550],
    [60, 480, 520, 550],
    [450, 0, 520, 550],
  ],
  ป: [
    [60, 0, 130, 550],
    [60, 0, 540, 70],
    [470, 0, 540, 800],
  ],
  ฎ: [
    [60, 0, 130, 550],
    [60, 480, 520, 550],
    [450, -260, 520, 550],
  ],
  ญ: [
    [60, 0, 560, 550],
    [250, -220, 560, -80],
  ],
  ฐ: [
    [60, 0, 500, 550],
    [400, -240, 500, 10],
  ],
  า: [
    [40, 480, 380, 550],
    [310, 0, 380, 550],
  ],
  '\u0E35': [
    [80, 620, 500, 690],
    [430, 620, 500, 790],
  ],
  '\u0E38': [[200, -260, 320, -70]],
  '\u0E48': [[250, 620, 310, 790]],
  '\u0E49': [[120, 620, 440, 800]],
  '\u0E4D': [[200, 620, 360, 780]],
};
