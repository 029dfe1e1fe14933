import {
  createRectangleFont,
  listShapedBounds,
  listShapedNames,
} from '../../../test/support/composition';
import { createRectangle, getGlyphId } from '../../../test/support/fonts';
import { addAlternate, updateFeatures } from '../font/feature-edits';
import { updateGlyph } from '../font/glyph-edits';
import { findGlyphByName } from '../font/glyph-lookup';
import { setKerningValue } from '../font/kerning-edits';
import { buildLayoutRules } from './layout-rules';
import { shapeText } from './shape-text';

const ALPHABET = 'abcdefghijklmnopqrstuvwxyz';

/** Adds one alternate per character of `variedLetters`, 100 units right of its base and 50 taller. */
function createVariedFont(variedLetters) {
  const rectangles = Object.fromEntries(
    [...ALPHABET].map((letter) => [letter, [[50, 0, 450, 500]]]),
  );
  let font = createRectangleFont({ ...rectangles, '\u0301': [[230, 570, 330, 700]] });
  for (const letter of variedLetters) {
    const addition = addAlternate(font, getGlyphId(font, letter));
    font = updateGlyph(addition.font, addition.glyphId, (glyph) => ({
      ...glyph,
      layers: [{ ...glyph.layers[0], shapes: [{ contours: [createRectangle(150, 0, 550, 550)] }] }],
    }));
  }
  return updateFeatures(font, { cyclesAlternates: true });
}

function listKerning(font, text) {
  return shapeText(buildLayoutRules(font), text).map(({ kerning }) => kerning);
}

it('varies the two l of hello', () => {
  expect(listShapedNames(createVariedFont('l'), 'hello')).toEqual(['h', 'e', 'l', 'l.alt1', 'o']);
});

it('cycles through three versions', () => {
  expect(listShapedNames(createVariedFont('aa'), 'aaaa')).toEqual(['a', 'a.alt1', 'a.alt2', 'a']);
});

it.each([
  ['banana', 1, 3],
  ['banana', 2, 4],
  ['that', 0, 3],
  ['level', 0, 4],
  ['so on', 1, 3],
  ['créée', 2, 3],
])('varies a repeat in "%s" when every letter has two versions', (text, first, second) => {
  const names = listShapedNames(createVariedFont(ALPHABET), text);
  expect(names[first]).not.toBe(names[second]);
});

it('varies nothing while cyclesAlternates is off', () => {
  expect(
    listShapedNames(updateFeatures(createVariedFont('l'), { cyclesAlternates: false }), 'll'),
  ).toEqual(['l', 'l']);
});

it("attaches a combining mark to the variant's own anchor", () => {
  expect(listShapedBounds(createVariedFont('x'), 'xx\u0301')[2]).toMatchObject({
    xMin: 560 + 300,
    yMin: 620,
  });
});

it('builds an accented letter on the variant', () => {
  expect(listShapedBounds(createVariedFont('e'), 'éé')[1]).toMatchObject({
    xMin: 560 + 150,
    yMax: 750,
  });
});

describe('kerning', () => {
  const font = createVariedFont('le');
  const [l, o, eacute] = [...'loé'].map((character) => getGlyphId(font, character));

  it("gives a variant its base's manual pairs on both sides", () => {
    expect(
      listKerning(setKerningValue(setKerningValue(font, l, l, -10), l, o, -30), 'llo'),
    ).toEqual([-10, -30, 0]);
  });

  it("prefers the variant's own pair", () => {
    const kerned = setKerningValue(
      setKerningValue(font, l, o, -30),
      findGlyphByName(font, 'l.alt1').id,
      o,
      5,
    );
    expect(listKerning(kerned, 'llo')).toEqual([0, 5, 0]);
  });

  it("does not copy a value that Auto kern measured on the base's outline", () => {
    const pairs = { [l]: { [o]: { value: -30, origin: 'automatic', isLocked: false } } };
    expect(listKerning({ ...font, kerning: { classes: [], pairs } }, 'llo')).toEqual([0, 0, 0]);
  });

  it('gives an accented variant the kerning of the accented letter', () => {
    expect(listKerning(setKerningValue(font, eacute, o, -20), 'ééo')).toEqual([0, -20, 0]);
  });
});
