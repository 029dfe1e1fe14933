import { createTestFont, getGlyphId } from '../../../test/support/fonts';
import { createRandom, pickItem } from '../../../test/support/random';
import { addAlternate } from './feature-edits';
import { formatGlyphSequence, parseGlyphSequence } from './glyph-sequence';

const baseFont = createTestFont();
const { font, glyphId: alternateId } = addAlternate(baseFont, getGlyphId(baseFont, 'a'));

it('parses characters and names', () => {
  expect(parseGlyphSequence(font, 'f/a.alt1 i').glyphIds).toEqual([
    getGlyphId(font, 'f'),
    alternateId,
    getGlyphId(font, 'i'),
  ]);
});

it('reports the characters and names that the font lacks', () => {
  expect(parseGlyphSequence(font, 'aΩ/nothing').unknownTokens).toEqual(['Ω', '/nothing']);
});

it('parses every formatted sequence back to its glyphs', () => {
  const random = createRandom(1);
  for (let caseIndex = 0; caseIndex < 300; caseIndex += 1) {
    const glyphIds = Array.from({ length: 8 }, () => pickItem(random, Object.keys(font.glyphs)));
    expect(parseGlyphSequence(font, formatGlyphSequence(font, glyphIds)).glyphIds).toEqual(
      glyphIds,
    );
  }
});
