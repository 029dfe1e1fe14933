import {
  createRectangleFont,
  doOutlinesOverlap,
  drawRectangles,
  listShapedBounds,
  listShapedNames,
  listShapedOutlines,
  THAI_RECTANGLES,
} from '../../../test/support/composition';

import { addGlyphs, clearGlyph, putGlyphs, updateGlyph } from '../font/glyph-edits';
import { findGlyphByCharacter } from '../font/glyph-lookup';
import { buildLayoutRules } from './layout-rules';

const font = createRectangleFont(THAI_RECTANGLES, ['thai']);
const CLUSTERS = [...'กปฎญฐ◌'].flatMap((base) =>
  ['ี', '่', 'ี่', 'ี้', 'ุ', 'ุ้', '้ำ'].map((marks) => base + marks),
);

function hasOverlap(outlines) {
  return outlines.some((outline, index) =>
    outlines.slice(0, index).some((other) => doOutlinesOverlap(outline, other)),
  );
}

describe('marks', () => {
  it('overlap nothing in any cluster', () => {
    expect(CLUSTERS.filter((cluster) => hasOverlap(listShapedOutlines(font, cluster)))).toEqual([]);
  });

  it('stand over the right stem', () => {
    expect(listShapedBounds(font, 'ก่')[1]).toMatchObject({ xMin: 445, xMax: 505 });
  });

  it('put a tone low when it is alone, and above an upper vowel', () => {
    expect([listShapedBounds(font, 'ก่')[1].yMin, listShapedBounds(font, 'กี่')[2].yMin]).toEqual([
      605, 813,
    ]);
  });

  it('move left of an ascender and stay at the height of the body', () => {
    const vowel = listShapedBounds(font, 'ปี')[1];
    expect([vowel.xMax < 470, vowel.yMin]).toEqual([true, 605]);
  });

  it('clear the vowel of the preceding consonant beside an ascender', () => {
    expect(hasOverlap(listShapedOutlines(font, 'กีปี'))).toBe(false);
  });

  it('put a lower vowel under a descender', () => {
    expect(listShapedBounds(font, 'ฎุ')[1].yMax).toBe(-315);
  });

  it.each([
    ['ญุ', 0],
    ['ฐุ', -15],
  ])('remove the tail in %s', (cluster, yMin) => {
    expect(listShapedBounds(font, cluster)[0].yMin).toBe(yMin);
  });

  it('keep the tail under an upper vowel', () => {
    expect(listShapedBounds(font, 'ญี')[0].yMin).toBe(-220);
  });

  it('stay apart in an app that ignores GSUB and GPOS', () => {
    expect(
      hasOverlap(listShapedOutlines(font, 'กีุ่', { ccmp: false, mark: false, mkmk: false })),
    ).toBe(false);
  });
});

describe('mark forms that the font has', () => {
  function addMarkForm(baseFont, name) {
    const { font: extendedFont, glyphs } = addGlyphs(baseFont, [
      { name, codePoint: null, kind: 'alternate' },
    ]);
    const { layers } = findGlyphByCharacter(font, '\u0E48');
    return putGlyphs(extendedFont, [{ ...glyphs[0], isMark: true, layers }]);
  }
  const formFont = ['uni0E35.narrow', 'uni0E49.narrow', 'uni0E49.small'].reduce(addMarkForm, font);

  it.each([
    ['ป้', ['uni0E49.narrow']],
    ['ปุ้', ['uni0E38', 'uni0E49.narrow']],
    ['ปี้', ['uni0E35.narrow', 'uni0E49.small']],
    ['กี้', ['uni0E35', 'uni0E49.small']],
    ['ก้', ['uni0E49']],
  ])('give %s the marks %j', (cluster, expectedNames) => {
    expect(listShapedNames(formFont, cluster).slice(1)).toEqual(expectedNames);
  });
});

it('positions an imported mark that was cleared and redrawn like a new one', () => {
  const toneId = findGlyphByCharacter(font, '\u0E48').id;
  const importedFont = updateGlyph(font, toneId, (glyph) => ({
    ...glyph,
    leftSideBearingMode: 'manual',
    source: { name: glyph.name },
  }));
  const redrawnFont = drawRectangles(clearGlyph(importedFont, toneId), THAI_RECTANGLES);
  const withoutGpos = { mark: false, mkmk: false };
  expect(listShapedBounds(redrawnFont, 'ก่', withoutGpos)).toEqual(
    listShapedBounds(font, 'ก่', withoutGpos),
  );
});

describe('sara am', () => {
  const EXPECTED_NAMES = ['uni0E01', 'uni0E4D', 'uni0E49', 'uni0E32'];
  const { ก, า: saraAa, '\u0E49': tone } = THAI_RECTANGLES;

  it('is built from nikhahit and sara aa', () => {
    expect(buildLayoutRules(font).characterMap.has(0x0e33)).toBe(true);
  });

  it('puts its nikhahit below the tone', () => {
    expect(listShapedNames(font, 'ก้ำ')).toEqual(EXPECTED_NAMES);
  });

  it.each([
    ['separate', [-160, 620, 0, 780]],
    ['joined', [-40, 540, 120, 780]],
  ])('provides both parts when only it is drawn, with a %s ring', (_label, ring) => {
    const drawnFont = createRectangleFont({ ก, '\u0E49': tone, ำ: [...saraAa, ring] }, []);
    expect(listShapedNames(drawnFont, 'ก้ำ')).toEqual(EXPECTED_NAMES);
  });
});

it('leaves room in the line for every cluster', () => {
  const { ascender, descender } = buildLayoutRules(font).lineMetrics;
  const bounds = CLUSTERS.flatMap((cluster) => listShapedBounds(font, cluster));
  expect([ascender, descender]).toEqual([
    Math.max(...bounds.map(({ yMax }) => yMax)),
    Math.min(...bounds.map(({ yMin }) => yMin)),
  ]);
});
