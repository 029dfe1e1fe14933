import { saveKerningClass } from '@/core/font/kerning-classes';
import { getKerningValue } from '@/core/font/kerning-lookup';
import { adjustSideBearings, getSideBearings } from '@/core/font/side-bearings';
import { createRectangle, createTestFont, drawCharacter, getGlyphId } from './fonts';

/** A counter-clockwise polygon from alternating x and y coordinates. */
export function createPolygon(...coordinates) {
  const points = Array.from({ length: coordinates.length / 2 }, (_, index) => ({
    x: coordinates[2 * index],
    y: coordinates[2 * index + 1],
    type: 'on',
  }));
  return { closed: true, points };
}

export const COMBINING_ACUTE = '\u0301';

/** Straight-sided letters whose band edges can be computed by hand. The cap height is 700. */
const LETTER_CONTOURS = {
  A: [createPolygon(100, 0, 660, 0, 380, 700)],
  V: [createPolygon(380, 0, 660, 700, 100, 700)],
  I: [createRectangle(100, 0, 200, 700)],
  L: [createPolygon(100, 0, 500, 0, 500, 87.5, 200, 87.5, 200, 700, 100, 700)],
  T: [createPolygon(300, 0, 400, 0, 400, 620, 600, 620, 600, 700, 100, 700, 100, 620, 300, 620)],
  a: [createRectangle(100, 0, 450, 500)],
  '.': [createRectangle(100, 0, 180, 80)],
  "'": [createRectangle(100, 500, 160, 700)],
  [COMBINING_ACUTE]: [createRectangle(200, 560, 400, 660)],
};

/** A font with A V I L T a, a period, an apostrophe and the acute, which builds Á, Í and á. */
export function createLetterFont(options = {}) {
  return Object.entries(LETTER_CONTOURS).reduce(
    (font, [character, contours]) => drawCharacter(font, character, contours),
    createTestFont(options),
  );
}

export function getGlyphIds(font, characters) {
  return [...characters].map((character) => getGlyphId(font, character));
}

export function getPairValue(font, pair) {
  return getKerningValue(font.kerning, ...getGlyphIds(font, pair));
}

export function getCharacterSideBearings(font, character) {
  return getSideBearings(font, getGlyphId(font, character));
}

/** Adds the left class `@1` and the right class `@2`, each named after its first character. */
export function addClassPair(font, leftCharacters, rightCharacters) {
  const addClass = (baseFont, side, characters) =>
    saveKerningClass(baseFont, {
      id: null,
      name: characters[0],
      side,
      glyphIds: getGlyphIds(baseFont, characters),
    });
  return addClass(addClass(font, 'left', leftCharacters), 'right', rightCharacters);
}

export function setSideBearing(font, glyphId, side, value) {
  return adjustSideBearings(font, glyphId, {
    [side]: value - getSideBearings(font, glyphId)[side],
  });
}
