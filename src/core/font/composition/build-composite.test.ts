import {
  createRectangleFont,
  doOutlinesOverlap,
  drawRectangles,
  listPartBounds,
  listPartOutlines,
  listShapedOutlines,
  resolveText,
} from '../../../../test/support/composition';
import { getGlyphId } from '../../../../test/support/fonts';
import { getSampleFont } from '../../../../test/support/sample-font';
import { LANGUAGES } from '../../characters/languages';
import { getBoundsCenter } from '../../geometry/bounds';
import { createShear } from '../../geometry/transform';
import { addCharacters, clearGlyph, putGlyphs, updateGlyph } from '../glyph-edits';
import { transformGlyph } from '../glyph-transform';
import { decomposeGlyph } from './decompose';
import { moveAnchor, moveMark, resetAnchor } from './edits';

const LETTERS = {
  e: [[50, 0, 450, 500]],
  '\u0301': [[230, 570, 330, 700]],
  '\u0302': [[180, 570, 380, 680]],
  '\u0323': [[240, -150, 320, -70]],
};
const VIETNAMESE_MARKS = '\u0300\u0301\u0302\u0303\u0306\u0309\u031B\u0323';
const VIETNAMESE_LETTERS = LANGUAGES.find(({ name }) => name === 'Vietnamese')
  .codePoints.filter((codePoint) => codePoint > 0x7f)
  .map((codePoint) => String.fromCodePoint(codePoint));

function shearFont(font, slope) {
  return putGlyphs(
    font,
    Object.values(font.glyphs).map((glyph) => transformGlyph(glyph, createShear(slope))),
  );
}

describe('position', () => {
  it('centers a mark over its base, at the height at which it was drawn', () => {
    expect(listPartBounds(createRectangleFont(LETTERS), 'é')[1]).toEqual({
      xMin: 200,
      yMin: 570,
      xMax: 300,
      yMax: 700,
    });
  });

  it('keeps a mark that was drawn on the baseline clear of its base', () => {
    const font = createRectangleFont({ ...LETTERS, '\u0301': [[0, 0, 100, 130]] });
    expect(listPartBounds(font, 'é')[1].yMin).toBe(550);
  });

  it('follows an edit of the base', () => {
    const font = drawRectangles(createRectangleFont(LETTERS), { e: [[150, 0, 550, 600]] });
    expect(listPartBounds(font, 'é')[1]).toMatchObject({ xMin: 300, yMin: 670 });
  });

  it("takes the base's advance", () => {
    const font = getSampleFont();
    expect(resolveText(font, 'ự').advanceWidth).toBe(resolveText(font, 'u').advanceWidth);
  });

  it.each([...'áéíóúÁÉÜýž'])('continues the slant of the letter in %s', (letter) => {
    const slope = 0.3;
    const upright = getBoundsCenter(listPartBounds(getSampleFont(), letter)[1]);
    const slanted = getBoundsCenter(listPartBounds(shearFont(getSampleFont(), slope), letter)[1]);
    expect(Math.abs(slanted.x - (upright.x + slope * upright.y))).toBeLessThan(45);
  });

  it('builds a custom character from a mark that the font has', () => {
    expect(resolveText(addCharacters(getSampleFont(), [0x1e83]), 'ẃ').status).toBe('built');
  });

  it("builds ệ on the user's own ê", () => {
    const font = createRectangleFont({ ...LETTERS, ê: [[0, 0, 300, 700]] }, ['vietnamese']);
    expect(resolveText(font, 'ệ').construction.parts.map(({ glyph }) => glyph.name)).toEqual([
      'ecircumflex',
      'dotbelowcomb',
    ]);
  });
});

describe('imported anchors', () => {
  const importAnchors = (font, character, anchors) =>
    updateGlyph(font, getGlyphId(font, character), (glyph) => ({
      ...glyph,
      anchors,
      source: { name: glyph.name },
    }));
  const font = importAnchors(createRectangleFont(LETTERS), 'e', { top: { x: 300, y: 250 } });

  it('position a mark that has one too', () => {
    const imported = importAnchors(font, '\u0301', { _top: { x: 280, y: 250 } });
    expect(listPartBounds(imported, 'é')[1]).toMatchObject({ xMin: 250, yMin: 570 });
  });

  it('are replaced by an anchor that the user adds to an imported glyph', () => {
    const imported = importAnchors(font, 'e', {});
    const edited = moveAnchor(imported, getGlyphId(imported, 'e'), 'top', { x: 400, y: 600 });
    expect(listPartBounds(edited, 'é')[1].yMin).toBe(670);
  });

  it('give way to the default anchors for a mark that has none', () => {
    expect(listPartBounds(font, 'é')[1]).toMatchObject({ xMin: 200, yMin: 570 });
  });
});

describe('the dot of i', () => {
  const createFont = (rectangles) =>
    createRectangleFont({ ...LETTERS, i: rectangles }, ['vietnamese']);
  const DOTTED_STEM = [
    [100, 0, 170, 500],
    [100, 600, 170, 670],
  ];

  it('gives way to a top mark', () => {
    expect(listPartBounds(createFont(DOTTED_STEM), 'í')[0].yMax).toBe(500);
  });

  it('stays with a mark below', () => {
    expect(listPartBounds(createFont(DOTTED_STEM), 'ị')[0].yMax).toBe(670);
  });

  it('is cut off when it touches the stem', () => {
    expect(
      listPartBounds(
        createFont([
          [100, 0, 170, 560],
          [80, 540, 190, 680],
        ]),
        'í',
      )[0].yMax,
    ).toBe(500);
  });

  it('stays below a combining mark on ị', () => {
    const [letter, mark] = listShapedOutlines(createFont(DOTTED_STEM), 'ị\u0301');
    expect(doOutlinesOverlap(letter, mark)).toBe(false);
  });
});

describe.each([0, 0.3, -0.15])('Vietnamese at the slope %d', (slope) => {
  let font;
  beforeAll(() => {
    const sample = shearFont(getSampleFont(), slope);
    const isNeeded = ({ codePoint }) =>
      new RegExp(`[a-zA-ZđĐ${VIETNAMESE_MARKS}]`).test(String.fromCodePoint(codePoint));
    font = Object.values(sample.glyphs)
      .filter((glyph) => !isNeeded(glyph))
      .reduce((current, { id }) => clearGlyph(current, id), sample);
  });

  it('has all 134 letters from a-z, A-Z, đ, Đ and eight marks', () => {
    expect(VIETNAMESE_LETTERS.filter((letter) => resolveText(font, letter).bounds)).toHaveLength(
      134,
    );
  });

  it('lets no part touch another, except the horn and its vowel', () => {
    const listTouchingPairs = (letter) =>
      listPartOutlines(font, letter).flatMap((outline, index, outlines) =>
        outlines
          .slice(0, index)
          .flatMap((other, otherIndex) =>
            doOutlinesOverlap(outline, other) ? [[otherIndex, index]] : [],
          ),
      );
    for (const letter of VIETNAMESE_LETTERS.filter((candidate) => !'đĐ'.includes(candidate))) {
      const expected = letter.normalize('NFD').includes('\u031B') ? [[0, 1]] : [];
      expect([letter, listTouchingPairs(letter)]).toEqual([letter, expected]);
    }
  });

  it('shapes NFC and NFD text the same', () => {
    const text = VIETNAMESE_LETTERS.join('');
    expect(listShapedOutlines(font, text.normalize('NFD'))).toEqual(listShapedOutlines(font, text));
  });
});

describe('edits', () => {
  const font = createRectangleFont(LETTERS, ['vietnamese']);
  const getId = (character) => getGlyphId(font, character);

  it('moves a mark in one glyph only', () => {
    const edited = moveMark(font, getId('é'), getId('\u0301'), { x: 30, y: 0 });
    expect([listPartBounds(edited, 'é')[1].xMin, listPartBounds(edited, 'ế')[2].xMin]).toEqual([
      230, 200,
    ]);
  });

  it('moves the inner mark of a glyph with two marks', () => {
    const edited = moveMark(font, getId('ế'), getId('\u0302'), { x: -20, y: 0 });
    expect(listPartBounds(edited, 'ế').map(({ xMin }) => xMin)).toEqual([50, 130, 200]);
  });

  it('adds the glyph of a derived mark when that mark is moved', () => {
    const drawn = addCharacters(
      createRectangleFont({ e: LETTERS.e, '´': LETTERS['\u0301'] }, []),
      [0xe9],
    );
    const edited = moveMark(drawn, getGlyphId(drawn, 'é'), resolveText(drawn, '\u0301').id, {
      x: 30,
      y: 0,
    });
    expect(listPartBounds(edited, 'é')[1].xMin).toBe(230);
  });

  it('moves the marks of every composite with an anchor', () => {
    const edited = moveAnchor(font, getId('e'), 'top', { x: 300, y: 500 });
    expect([listPartBounds(edited, 'é')[1].xMin, listPartBounds(edited, 'ế')[2].xMin]).toEqual([
      250, 250,
    ]);
  });

  it('derives an anchor from the outline again after resetAnchor', () => {
    const edited = resetAnchor(
      moveAnchor(font, getId('e'), 'top', { x: 0, y: 0 }),
      getId('e'),
      'top',
    );
    expect(resolveText(edited, 'e').anchors.top).toEqual({ x: 250, y: 500 });
  });

  it('keeps the appearance of a decomposed glyph', () => {
    const { bounds, advanceWidth } = resolveText(font, 'ệ');
    expect(resolveText(decomposeGlyph(font, getId('ệ')), 'ệ')).toMatchObject({
      status: 'drawn',
      bounds,
      advanceWidth,
    });
  });

  it('gives each part of a decomposed glyph its own shape', () => {
    expect(decomposeGlyph(font, getId('ệ')).glyphs[getId('ệ')].layers[0].shapes).toHaveLength(3);
  });
});
