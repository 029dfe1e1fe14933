import { resolveLetter } from '../../../test/support/brush-fonts';
import { getGlyphId } from '../../../test/support/fonts';
import { getSampleFont } from '../../../test/support/sample-font';
import { getKerningValue } from '../font/kerning-lookup';
import { resolveGlyph } from '../font/resolve-glyph';
import { getSignedArea } from '../geometry/area';

const font = getSampleFont();

describe('the sample font', () => {
  it('has an outline for every character of its sets but the space', () => {
    const emptyGlyphs = Object.values(font.glyphs).filter(
      ({ id }) => resolveGlyph(font, id).status === 'empty',
    );
    expect(font.characterSets).toEqual(['latin', 'nordic', 'vietnamese']);
    expect(emptyGlyphs.map(({ name }) => name)).toEqual(['space']);
  });

  it.each([
    ['acemnorsuvwxz', 500],
    ['ABCDEFGHIKLMNOPRSTUVWXYZ0123456789', 700],
  ])('has %s between the baseline and %i, overshoot aside', (characters, height) => {
    const strayCharacters = [...characters].filter((character) => {
      const { yMin, yMax } = resolveLetter(font, character).bounds;
      return Math.abs(yMin) > 10 || Math.abs(yMax - height) > 10;
    });
    expect(strayCharacters).toEqual([]);
  });

  it.each([
    ['ø', [1, -1, -1]],
    ['8', [1, -1, -1]],
    ['t', [1]],
  ])('resolves %s to contours with the directions %j', (character, expectedDirections) => {
    const areas = resolveLetter(font, character).outline.map(getSignedArea);
    expect(areas.sort((first, second) => second - first).map(Math.sign)).toEqual(
      expectedDirections,
    );
  });

  it('is kerned', () => {
    const value = getKerningValue(font.kerning, getGlyphId(font, 'A'), getGlyphId(font, 'V'));
    expect(value).toBeLessThan(-20);
  });
});
