import { createTestFont } from '../../../test/support/fonts';
import { getSampleWord } from './sample-word';

it('contains the character, for every glyph of every character set', () => {
  const font = createTestFont({ characterSets: ['latin', 'nordic', 'vietnamese', 'kana', 'thai'] });
  const missing = Object.values(font.glyphs).filter(
    (glyph) => !getSampleWord(font, glyph).includes(String.fromCodePoint(glyph.codePoint)),
  );
  expect(missing).toEqual([]);
});
