import {
  createRectangleFont,
  drawRectangles,
  listShapedNames,
  resolveText,
} from '../../../test/support/composition';
import { getGlyphId } from '../../../test/support/fonts';
import { createRandom, pickItem } from '../../../test/support/random';
import {
  ALPHABETS,
  createRandomLayoutFont,
  drawRandomly,
} from '../../../test/support/random-layout';
import { getSampleFont, getSampleFontWithFeatures } from '../../../test/support/sample-font';
import { addLigature } from '../font/feature-edits';
import { clearGlyph, updateGlyph } from '../font/glyph-edits';
import { setKerningValue } from '../font/kerning-edits';
import { buildLayoutRules } from './layout-rules';
import { shapeText } from './shape-text';

const BOX = [[50, 0, 450, 500]];

describe('glyphs and characters', () => {
  const rules = buildLayoutRules(createRectangleFont({ a: BOX, ' ': BOX }));

  it('start with a drawn .notdef and an empty space', () => {
    expect(rules.glyphs.slice(0, 2).map(({ name, outline }) => [name, outline.length])).toEqual([
      ['.notdef', 2],
      ['space', 0],
    ]);
  });

  it('map both spaces and no undrawn character', () => {
    expect(new Set(rules.characterMap.keys())).toEqual(new Set([0x20, 0x61, 0xa0]));
  });

  it('include a space that the font lacks', () => {
    expect(listShapedNames(createRectangleFont({ a: BOX }, []), ' \u00A0')).toEqual([
      'space',
      'space',
    ]);
  });

  it('map the extra code points of an imported glyph, except those that are drawn', () => {
    const drawn = createRectangleFont({ A: BOX, b: BOX });
    const font = updateGlyph(drawn, getGlyphId(drawn, 'A'), (glyph) => ({
      ...glyph,
      source: { name: 'A', extraCodePoints: [0x61, 0x62] },
    }));
    expect(listShapedNames(font, 'ab')).toEqual(['A', 'b']);
  });

  it('have the script tags in use', () => {
    expect(buildLayoutRules(createRectangleFont({ a: BOX, ก: BOX }, ['kana'])).scriptTags).toEqual([
      'DFLT',
      'latn',
      'thai',
    ]);
  });
});

describe('features', () => {
  it('prefer the longest ligature', () => {
    expect(listShapedNames(getSampleFontWithFeatures(), 'ffi fi')).toEqual([
      'f_f_i',
      'space',
      'f_i',
    ]);
  });

  it('drop a rule whose glyph is empty', () => {
    const drawn = createRectangleFont({ f: BOX });
    const { font } = addLigature(drawn, [getGlyphId(drawn, 'f'), getGlyphId(drawn, 'f')]);
    expect(buildLayoutRules(font).substitutionLookups).toEqual([]);
  });

  it('are in the order ccmp, sets, salt, liga', () => {
    const { substitutionFeatures } = buildLayoutRules(getSampleFontWithFeatures());
    expect(substitutionFeatures.map(({ tag }) => tag)).toEqual(['ccmp', 'ss01', 'salt', 'liga']);
  });

  it('apply an alternate to the accented letters too', () => {
    expect(listShapedNames(getSampleFontWithFeatures(), 'aá', { salt: true })).toEqual([
      'a.alt1',
      'aacute.alt1',
    ]);
  });

  it('form no ligature across a zero-width non-joiner', () => {
    expect(listShapedNames(getSampleFontWithFeatures(), 'f\u200Ci')).toEqual(['f', 'i']);
  });

  it('kern across a mark', () => {
    const drawn = createRectangleFont({ x: BOX, '\u0301': [[200, 570, 300, 700]] });
    const font = setKerningValue(drawn, getGlyphId(drawn, 'x'), getGlyphId(drawn, 'x'), -40);
    expect(shapeText(buildLayoutRules(font), 'x\u0301x')[2].x).toBe(520);
  });
});

describe('line metrics', () => {
  it("are the font's own without marks", () => {
    const { lineMetrics } = buildLayoutRules(createRectangleFont({ l: [[0, -250, 80, 830]] }));
    expect(lineMetrics).toEqual({
      ascender: 800,
      descender: -200,
      lineGap: 0,
      yMax: 830,
      yMin: -250,
    });
  });

  it('leave room for two marks on a capital', () => {
    const font = getSampleFont();
    expect(buildLayoutRules(font).lineMetrics.ascender).toBeGreaterThanOrEqual(
      resolveText(font, 'Ẳ').bounds.yMax,
    );
  });
});

describe('caching', () => {
  const font = createRectangleFont({ a: BOX, b: BOX });

  it('keeps the glyphs after a kerning edit', () => {
    const { glyphs } = buildLayoutRules(font);
    expect(
      buildLayoutRules(setKerningValue(font, getGlyphId(font, 'a'), getGlyphId(font, 'b'), -10))
        .glyphs,
    ).toBe(glyphs);
  });

  it('keeps the character map after a drawing edit', () => {
    const { characterMap } = buildLayoutRules(font);
    expect(buildLayoutRules(drawRectangles(font, { a: [[0, 0, 90, 90]] })).characterMap).toBe(
      characterMap,
    );
  });

  it.each(Object.keys(ALPHABETS))(
    'gives the rules of a cold build after random %s edits',
    (script) => {
      const describeRules = (rules) =>
        JSON.stringify(rules, (key, value) =>
          key === 'construction'
            ? undefined
            : value instanceof Map || value instanceof Set
              ? [...value]
              : value,
        );
      const random = createRandom(7);
      let edited = createRandomLayoutFont(random, ALPHABETS[script]);
      for (let step = 0; step < 25; step++) {
        const glyphId = pickItem(random, Object.keys(edited.glyphs));
        edited =
          random() < 0.3 ? clearGlyph(edited, glyphId) : drawRandomly(random, edited, glyphId);
        expect(describeRules(buildLayoutRules(edited))).toBe(
          describeRules(buildLayoutRules(JSON.parse(JSON.stringify(edited)))),
        );
      }
    },
  );
});
