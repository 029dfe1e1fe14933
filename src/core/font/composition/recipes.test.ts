import {
  createRectangleFont,
  doOutlinesOverlap,
  listPartOutlines,
  listShapedNames,
  resolveText,
} from '../../../../test/support/composition';
import { getSampleFont } from '../../../../test/support/sample-font';
import { CHARACTER_SETS } from '../../characters/character-sets';
import { getOutlineBounds } from '../../geometry/bounds';
import { getSideBearings } from '../side-bearings';
import { isBuildable } from './missing-parts';
import { measureStrokeWidth } from '../../geometry/stroke-width';

describe('punctuation', () => {
  const font = createRectangleFont({
    '-': [[40, 250, 300, 310]],
    '.': [[40, 0, 120, 80]],
    '!': [
      [60, 0, 140, 80],
      [60, 200, 140, 700],
    ],
    "'": [[60, 500, 120, 700]],
    '\u0301': [[230, 570, 330, 700]],
  });

  it.each([
    ['–', 500],
    ['—', 920],
  ])('stretches the hyphen into %s at the same thickness', (dash, xMax) => {
    expect(resolveText(font, dash).bounds).toEqual({ xMin: 40, yMin: 250, xMax, yMax: 310 });
  });

  it('repeats the period in the ellipsis', () => {
    expect(resolveText(font, '…').outline).toHaveLength(3);
  });

  it('turns ! so that its dot is at the x-height', () => {
    const dot = resolveText(font, '¡')
      .outline.map((contour) => getOutlineBounds([contour]))
      .find(({ yMin }) => yMin > 0);
    expect(dot).toMatchObject({ yMin: 420, yMax: 500 });
  });

  it('leans the opening and the closing quote in opposite directions', () => {
    const getLean = (quote) => {
      const { outline, bounds } = resolveText(font, quote);
      return outline[0].points.find(({ x }) => x === bounds.xMax).y;
    };
    expect([getLean('‘'), getLean('’')]).toEqual([500, 700]);
  });

  it('puts the low quote across the baseline', () => {
    expect(resolveText(font, '‚').bounds).toMatchObject({ yMin: -110, yMax: 90 });
  });

  it.each(['—', '…', '¡', '’'])('gives %s the side bearings of its source', (character) => {
    const { id, construction } = resolveText(font, character);
    expect(getSideBearings(font, id)).toEqual(getSideBearings(font, construction.sources[0].id));
  });

  it('gives a spacing accent an advance', () => {
    expect(resolveText(font, '´')).toMatchObject({
      advanceWidth: 220,
      bounds: { xMin: 60, yMin: 570 },
    });
  });
});

it('builds accented letters from a drawn spacing accent', () => {
  const font = createRectangleFont({ e: [[50, 0, 450, 500]], '`': [[60, 570, 160, 700]] });
  expect(resolveText(font, 'è').status).toBe('built');
});

it('leaves no glyph of the sample font empty but the space', () => {
  const font = getSampleFont();
  const codePoints = Object.values(font.glyphs).map(({ codePoint }) =>
    String.fromCodePoint(codePoint),
  );
  expect(codePoints.filter((character) => !resolveText(font, character).bounds)).toEqual([' ']);
});

describe('kana', () => {
  const FULL_WIDTH_BAR = [
    [100, 700, 900, 760],
    [470, 0, 530, 760],
  ];
  const font = createRectangleFont(
    {
      て: FULL_WIDTH_BAR,
      つ: FULL_WIDTH_BAR,
      は: [[100, 0, 900, 760]],
      '\u3099': [[750, 650, 930, 800]],
      '\u309A': [[700, 560, 960, 820]],
    },
    ['kana'],
  );

  it('builds the 56 voiced and the 24 small kana', () => {
    const letters = CHARACTER_SETS.kana.codePoints.filter((codePoint) =>
      /\p{Lo}/u.test(String.fromCodePoint(codePoint)),
    );
    expect(letters.filter(isBuildable)).toHaveLength(56 + 24);
  });

  it.each([...'でばぱ'])('keeps the mark of %s clear of the letter', (character) => {
    expect(doOutlinesOverlap(...listPartOutlines(font, character))).toBe(false);
  });

  it.each([...'でっ゛'])('gives %s an advance of one em', (character) => {
    expect(resolveText(font, character).advanceWidth).toBe(1000);
  });

  it('composes a combining mark with its kana', () => {
    expect(listShapedNames(font, 'は\u309A')).toEqual(['uni3071']);
  });

  it('makes a small kana about 80% as wide', () => {
    const { xMin, xMax } = getOutlineBounds(resolveText(font, 'っ').outline);
    expect((xMax - xMin) / 800).toBeCloseTo(0.8, 1);
  });

  it('keeps the stroke width in a small kana', () => {
    const [small, full] = [...'っつ'].map((kana) =>
      measureStrokeWidth(resolveText(font, kana).outline, 1),
    );
    expect(small / full).toBeCloseTo(1, 1);
  });
});
