import { createFont } from '@/core/font/create-font';
import { addCharacters, updateGlyph } from '@/core/font/glyph-edits';
import { findGlyphByCharacter } from '@/core/font/glyph-lookup';

export const TEST_TIMESTAMP = Date.UTC(2027, 0, 1);

export function createTestFont(options = {}) {
  return createFont({
    id: 'test-project',
    familyName: 'Sample Hand',
    styleName: 'Regular',
    characterSets: ['latin'],
    timestamp: TEST_TIMESTAMP,
    ...options,
  });
}

/** A counter-clockwise rectangle. */
export function createRectangle(xMin, yMin, xMax, yMax) {
  const corners = [
    [xMin, yMin],
    [xMax, yMin],
    [xMax, yMax],
    [xMin, yMax],
  ];
  return { closed: true, points: corners.map(([x, y]) => ({ x, y, type: 'on' })) };
}

export function getGlyphId(font, character) {
  return findGlyphByCharacter(font, character).id;
}

/** Replaces the character's drawing with one shape per contour, adding the character if needed. */
export function drawCharacter(font, character, contours, glyphChanges = {}) {
  const extendedFont = addCharacters(font, [character.codePointAt(0)]);
  return updateGlyph(extendedFont, getGlyphId(extendedFont, character), (glyph) => ({
    ...glyph,
    layers: [{ ...glyph.layers[0], shapes: contours.map((contour) => ({ contours: [contour] })) }],
    ...glyphChanges,
  }));
}
