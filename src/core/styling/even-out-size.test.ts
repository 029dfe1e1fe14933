import { brushCharacter, resolveLetter } from '../../../test/support/brush-fonts';
import { createTestFont, getGlyphId } from '../../../test/support/fonts';
import { measureStrokeWidth } from '../geometry/stroke-width';
import { evenOutGlyphSize } from './even-out-size';

const SMALL_V = 'M100 380L200 90L300 380';
const LARGE_V = 'M100 780L300-60L500 780';

function evenOut(character, pathData, brushChanges) {
  const font = brushCharacter(createTestFont(), character, pathData, brushChanges);
  return evenOutGlyphSize(font, getGlyphId(font, character));
}

function measureHeights(font, character) {
  const { yMin, yMax } = resolveLetter(font, character).bounds;
  return [Math.round(yMin) || 0, Math.round(yMax)];
}

describe('evenOutGlyphSize', () => {
  it.each([
    ['v', [0, 500]],
    ['V', [0, 700]],
    ['7', [0, 700]],
    ['y', [-200, 500]],
    ['k', [0, 760]],
    ['ก', [0, 550]],
  ])('fits %s to the heights %j', (character, expectedHeights) => {
    expect(measureHeights(evenOut(character, SMALL_V), character)).toEqual(expectedHeights);
  });

  it.each([
    ['enlarges', SMALL_V],
    ['reduces', LARGE_V],
  ])('keeps the stroke width when it %s a letter', (_, pathData) => {
    const { outline } = resolveLetter(evenOut('v', pathData), 'v');
    expect(Math.abs(measureStrokeWidth(outline, 1) - 60)).toBeLessThan(3);
  });

  it('fits a tapered letter to the guides', () => {
    expect(measureHeights(evenOut('v', SMALL_V, { taper: 1 }), 'v')).toEqual([0, 500]);
  });

  it('keeps the tail of an f that descends', () => {
    expect(measureHeights(evenOut('f', 'M200 570L200-120'), 'f')).toEqual([-190, 760]);
  });

  it('keeps each stroke a shape of its own', () => {
    const font = evenOut('x', 'M100 100L400 400M100 400L400 100');
    expect(font.glyphs[getGlyphId(font, 'x')].layers[0].shapes).toHaveLength(2);
  });

  it('centers a kana in its frame', () => {
    const { bounds } = resolveLetter(evenOut('い', SMALL_V), 'い');
    expect([bounds.xMin + bounds.xMax, bounds.yMin, bounds.yMax].map(Math.round)).toEqual([
      1000, -40, 800,
    ]);
  });

  it.each([
    ['a comma', ',', 'M100 40L80-100'],
    ['a letter that is only a dot so far', 'i', 'M100 600h0'],
  ])('leaves %s alone', (_, character, pathData) => {
    const font = brushCharacter(createTestFont(), character, pathData);
    expect(evenOutGlyphSize(font, getGlyphId(font, character))).toBe(font);
  });
});
