import { createLayer } from '@/core/font/create-glyph';
import { updateSettings } from '@/core/font/settings-edits';

import { createRectangle, createTestFont, drawCharacter, getGlyphId } from './fonts';

/** A font whose "A" has `contours`, with `settings` in place of the defaults. */
export function createFontWithA(contours = [], settings = {}) {
  return updateSettings(drawCharacter(createTestFont(), 'A', contours), settings);
}

/** "A" is a square from 100 to 400, under a layer with a square from 300 to 600. */
export function createLayeredFont(lowerChanges = {}, upperChanges = {}) {
  const layers = [
    [createRectangle(100, 100, 400, 400), lowerChanges],
    [createRectangle(300, 300, 600, 600), upperChanges],
  ].map(([contour, changes], index) => ({
    ...createLayer(index + 1),
    shapes: [{ contours: [contour] }],
    ...changes,
  }));
  return drawCharacter(createTestFont(), 'A', [], { layers });
}

export function getEditorPage(font, character = 'A') {
  return `glyph/${getGlyphId(font, character)}`;
}
