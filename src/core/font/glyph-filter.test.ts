import {
  createRectangle,
  createTestFont,
  drawCharacter,
  getGlyphId,
} from '../../../test/support/fonts';
import { addAlternate, addLigature } from './feature-edits';
import { updateGlyph } from './glyph-edits';
import { filterGlyphs } from './glyph-filter';

const square = [createRectangle(0, 0, 100, 100)];
const emptyFont = createTestFont({ characterSets: ['latin', 'thai'] });
const drawnFont = drawCharacter(drawCharacter(emptyFont, 'ก', square), 'b', square);

function listNames(font, filter, query?) {
  return filterGlyphs(font, filter, query).map((glyph) => glyph.name);
}

it('sorts by code point, then the glyphs without one by name', () => {
  const [a, f] = [...'af'].map((character) => getGlyphId(emptyFont, character));
  const { font } = addAlternate(addLigature(emptyFont, [f, f]).font, a);
  expect(listNames(font, 'all').slice(-3)).toEqual(['Euro', 'a.alt1', 'f_f']);
});

it('lists drawn glyphs', () => {
  expect(listNames(drawnFont, 'drawn')).toEqual(['b', 'uni0E01']);
});

it('lists neither drawn glyphs nor spaces as empty', () => {
  expect(
    listNames(drawnFont, 'empty').filter((name) => ['space', 'a', 'b'].includes(name)),
  ).toEqual(['a']);
});

it('lists glyphs with a color layer', () => {
  const font = updateGlyph(drawnFont, getGlyphId(drawnFont, 'b'), (glyph) => ({
    ...glyph,
    layers: [{ ...glyph.layers[0], color: '#FF0000FF' }],
  }));
  expect(listNames(font, 'color')).toEqual(['b']);
});

it('lists the glyphs of one character set', () => {
  expect(listNames(emptyFont, 'thai', 'aก')).toEqual(['uni0E01']);
});

it.each([
  ['a', ['a']],
  ['e\u0301', ['eacute']],
  ['U+00DF', ['germandbls']],
  ['00DF', ['germandbls']],
  ['ntilde', ['Ntilde', 'ntilde']],
  ['cat', ['a', 'c', 't']],
])('finds %s', (query, expectedNames) => {
  expect(listNames(emptyFont, 'all', query)).toEqual(expectedNames);
});
