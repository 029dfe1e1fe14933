import { createTestFont, drawCharacter, getGlyphId } from '../../../test/support/fonts';
import { createPolygon } from '../../../test/support/spacing-fonts';
import { spaceNewGlyph } from './auto-space';

/** 100 wide along a shear of 0.2, so its advance is 260 when it is spaced along that slant. */
const SLANTED_STEM = createPolygon(100, 0, 200, 0, 300, 500, 200, 500);

function drawStems(emptyFont, characters) {
  return [...characters].reduce(
    (font, character) =>
      spaceNewGlyph(drawCharacter(font, character, [SLANTED_STEM]), getGlyphId(font, character)),
    emptyFont,
  );
}

it('respaces earlier glyphs when the third stem letter is drawn', () => {
  const font = drawStems(createTestFont(), 'abdh');
  expect(font.glyphs[getGlyphId(font, 'a')].advanceWidth).toBe(260);
});

it('spaces a font without Latin stems along its italic angle', () => {
  const font = drawStems(
    { ...createTestFont({ characterSets: ['thai'] }), italicAngle: -11.3 },
    'ก',
  );
  expect(font.glyphs[getGlyphId(font, 'ก')].advanceWidth).toBe(260);
});
