import { createTestFont, getGlyphId } from '../../../test/support/fonts';
import { clearDrawings } from './family';
import { addAlternate } from './feature-edits';
import { addCharacters, clearGlyph } from './glyph-edits';

describe('an alternate of a kana', () => {
  const kanaFont = createTestFont({ characterSets: ['kana'] });
  const { font, glyphId } = addAlternate(kanaFont, getGlyphId(kanaFont, 'あ'));

  it('keeps an advance of one em after clearGlyph', () => {
    expect(clearGlyph(font, glyphId).glyphs[glyphId].advanceWidth).toBe(1000);
  });

  it('keeps an advance of one em after clearDrawings', () => {
    expect(clearDrawings(font).glyphs[glyphId].advanceWidth).toBe(1000);
  });
});

it('adds the zero width space with an advance of 0', () => {
  const font = addCharacters(createTestFont(), [0x200b]);
  expect(font.glyphs[getGlyphId(font, '\u200B')].advanceWidth).toBe(0);
});
