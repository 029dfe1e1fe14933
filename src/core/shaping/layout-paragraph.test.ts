import { createRectangleFont } from '../../../test/support/composition';
import { layoutParagraph } from './layout-paragraph';
import { buildLayoutRules } from './layout-rules';

/** Every lowercase letter advances by 560, a Thai letter by 600, a kana by 1000 and the space by 280. */
const rules = buildLayoutRules(createRectangleFont({ a: [[50, 0, 450, 500]] }));

function wrapText(text, maxWidth) {
  return layoutParagraph(rules, text, maxWidth).map(({ glyphs }) =>
    glyphs.map((glyph) => glyph.text).join(''),
  );
}

it.each([
  ['after a space', 'aa aa aa', 2600, ['aa aa ', 'aa']],
  ['after a hyphen', 'aa-aa', 2000, ['aa-', 'aa']],
  ['inside a word that is wider than the line', 'aaaaa', 1200, ['aa', 'aa', 'a']],
  ['after each glyph that is wider than the line', 'aa', 1, ['a', 'a']],
  ['at each line feed', 'a\r\n\na', Infinity, ['a', '', 'a']],
  ['between kana, but not before a full stop', 'あいう。', 3000, ['あい', 'う。']],
  ['never between a Thai leading vowel and its consonant', 'กกเก', 1900, ['กก', 'เก']],
])('breaks %s', (_label, text, maxWidth, expected) => {
  expect(wrapText(text, maxWidth)).toEqual(expected);
});

it('leaves trailing spaces out of the width', () => {
  expect(layoutParagraph(rules, 'aa  ', Infinity)[0].width).toBe(1120);
});

it('starts each line at x = 0 and indexes clusters in the whole text', () => {
  const starts = layoutParagraph(rules, 'a\naa aa', 1200).map(({ glyphs }) => [
    glyphs[0].x,
    glyphs[0].cluster,
  ]);
  expect(starts).toEqual([
    [0, 0],
    [0, 2],
    [0, 5],
  ]);
});

it('gives an undrawn character a placeholder with an advance', () => {
  expect(layoutParagraph(rules, 'b', Infinity)[0].glyphs).toMatchObject([
    { glyph: null, text: 'b', advance: 560 },
  ]);
});
