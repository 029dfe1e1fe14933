import { createTestFont, getGlyphId } from '../../../../test/support/fonts';
import { addAlternate } from '../feature-edits';
import { getGuides } from './guides';

const font = createTestFont({ characterSets: ['latin', 'kana', 'thai'] });

function getCharacterGuides(character) {
  return getGuides(font, font.glyphs[getGlyphId(font, character)]);
}

it("gives a Latin letter the font's metrics", () => {
  expect(getCharacterGuides('a').lines.map(({ y }) => y)).toEqual([800, 700, 500, 0, -200]);
});

it('gives a Thai letter the zones of its marks', () => {
  expect(getCharacterGuides('ก').lines.map(({ y }) => y)).toEqual([790, 550, 0, -240]);
});

it('gives a kana the em square', () => {
  expect(getCharacterGuides('あ').frame.outer).toEqual({
    xMin: 0,
    yMin: -120,
    xMax: 1000,
    yMax: 880,
  });
});

it('gives an alternate the guides of its base', () => {
  const addition = addAlternate(font, getGlyphId(font, 'ก'));
  expect(getGuides(addition.font, addition.font.glyphs[addition.glyphId])).toEqual(
    getCharacterGuides('ก'),
  );
});
