import { createRectangle, createTestFont, drawCharacter } from '../../../test/support/fonts';
import { addLigature } from '../font/feature-edits';
import { findGlyphByCharacter } from '../font/glyph-lookup';
import { getTemplate } from './template';

const FONT = createTestFont({ characterSets: ['latin', 'kana', 'thai'] });

function getCharacterTemplate(character, font = FONT) {
  return getTemplate(font, findGlyphByCharacter(font, character));
}

it.each([
  ['x', 943],
  ['H', 986],
  ['ก', 982],
  ['あ', 1000],
])('sizes %s to the guides of its script', (character, fontSize) => {
  expect(getCharacterTemplate(character).fontSize).toBeCloseTo(fontSize, 0);
});

it('shows the components of a ligature', () => {
  const componentIds = ['f', 'i'].map((character) => findGlyphByCharacter(FONT, character).id);
  const { font, glyphId } = addLigature(FONT, componentIds);
  expect(getTemplate(font, font.glyphs[glyphId]).text).toBe('fi');
});

it('shows a mark on a base letter until the user has drawn that letter', () => {
  const fontWithBase = drawCharacter(FONT, 'o', [createRectangle(50, 0, 500, 500)]);
  expect(getCharacterTemplate('\u0301').text).toBe('ó');
  expect(getCharacterTemplate('\u0301', fontWithBase)).toBeNull();
});

it('has no template for a space', () => {
  expect(getCharacterTemplate(' ')).toBeNull();
});
