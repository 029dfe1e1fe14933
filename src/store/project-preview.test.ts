import { createRectangle, createTestFont, drawCharacter } from '../../test/support/fonts';
import { findGlyphByCharacter } from '@/core/font/glyph-lookup';
import { findFlattenedOutline } from '@/core/font/layer-resolution';
import { completeTask } from '@/core/runtime/task';

import { buildProjectPreview } from './project-preview';

function drawSquares(characters, sampleText = '') {
  const font = { ...createTestFont(), sampleText };
  return [...characters].reduce(
    (drawn, character) => drawCharacter(drawn, character, [createRectangle(50, 0, 450, 500)]),
    font,
  );
}

const buildPreview = (font) => completeTask(buildProjectPreview(font));

it('has no line when nothing is drawn', () => {
  expect(buildPreview(createTestFont())).toMatchObject({ line: null, drawnGlyphCount: 0 });
});

it.each([
  ['the sample text', 'abc', 'cab ba', 'cab ba'],
  [
    'whole words of a long sample text',
    'a',
    'aaaaaaaaaa aaaaaaaaaa aaaaaaaaaa',
    'aaaaaaaaaa aaaaaaaaaa',
  ],
  ['the drawn letters when the sample text needs others', '1ba', 'abc', 'ab'],
  ['a Thai greeting', 'สวัดี', '', 'สวัสดี'],
])('shows %s', (_, characters, sampleText, expected) => {
  expect(buildPreview(drawSquares(characters, sampleText)).line.text).toBe(expected);
});

it('draws a letter that is built from a base and a mark', () => {
  const { line } = buildPreview(drawSquares('e\u0301', 'é'));
  expect(line.bounds.yMax).toBeGreaterThan(500);
});

it('removes no overlaps in letters that it does not show', () => {
  const font = drawSquares('az', 'a');
  buildPreview(font);
  expect(findFlattenedOutline(findGlyphByCharacter(font, 'z').layers)).toBeUndefined();
});
