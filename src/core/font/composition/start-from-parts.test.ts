import { resolveText } from '../../../../test/support/composition';
import { createTestFont, getGlyphId } from '../../../../test/support/fonts';
import { getSampleFont } from '../../../../test/support/sample-font';
import { splitIntoShapes } from '../../geometry/booleans';
import { addCharacters, clearGlyph } from '../glyph-edits';
import { startFromParts } from './start-from-parts';

function startCharacter(character) {
  const font = addCharacters(getSampleFont(), [character.codePointAt(0)]);
  const glyphId = getGlyphId(font, character);
  return startFromParts(clearGlyph(font, glyphId), glyphId);
}

it.each([...'øØđĐÐħłŁæÆœŒþ€¥¢$'])('joins the parts of %s into one shape', (character) => {
  expect(splitIntoShapes(resolveText(startCharacter(character), character).outline)).toHaveLength(
    1,
  );
});

it('keeps the letter and its stroke separately selectable', () => {
  const font = startCharacter('ø');
  expect(font.glyphs[getGlyphId(font, 'ø')].layers[0].shapes).toHaveLength(2);
});

it('ends œ with the right side bearing of e', () => {
  const font = startCharacter('œ');
  const [joined, letter] = [...'œe'].map((character) => resolveText(font, character));
  expect(joined.advanceWidth - joined.bounds.xMax).toBeCloseTo(
    letter.advanceWidth - letter.bounds.xMax,
  );
});

it('throws when a part is not drawn', () => {
  const font = createTestFont();
  expect(() => startFromParts(font, getGlyphId(font, 'æ'))).toThrow('starter parts are drawn');
});
