import {
  createRectangle,
  createTestFont,
  drawCharacter,
  getGlyphId,
} from '../../../../test/support/fonts';
import {
  formatRectangle,
  readArtworks,
  readSvgFixture,
  wrapInSvg,
} from '../../../../test/support/svg';
import { DEFAULT_METRICS } from '../../font/create-font';
import { findGlyphByName } from '../../font/glyph-lookup';
import { resolveGlyph } from '../../font/resolve-glyph';
import { getSideBearings } from '../../font/side-bearings';
import { getOutlineArea } from '../../geometry/area';
import { completeTask } from '../../runtime/task';
import { assignCharacters, joinWithNext } from './assignment';
import { listConflicts, pasteArtworks } from './paste-artworks';
import { adjustPlacement, estimatePlacement, NO_ADJUSTMENT } from './placement';

const EMPTY_FONT = createTestFont();

function pasteSvg(
  text,
  { font = EMPTY_FONT, characters = '', adjustment = NO_ADJUSTMENT, resolutions = {} } = {},
) {
  const artworks = assignCharacters(font, readArtworks(text, font), characters);
  const placement = adjustPlacement(estimatePlacement(artworks, font.metrics), adjustment);
  return completeTask(pasteArtworks(font, artworks, placement, resolutions));
}

function getVerticalRange(font, name) {
  const { yMin, yMax } = resolveGlyph(font, findGlyphByName(font, name).id).bounds;
  return [Math.round(yMin) + 0, Math.round(yMax)];
}

/** Each entry is the id, top and bottom of a rectangle. */
function formatRow(...letters) {
  const rectangles = letters.map(([id, top, bottom], index) =>
    formatRectangle(`id="${id}"`, index * 100, top, 40, bottom - top),
  );
  return rectangles.join('');
}

describe('placement', () => {
  it('stands capitals and lower case on the baseline at one scale', () => {
    const font = pasteSvg(wrapInSvg(formatRow(['H', 10, 80], ['x', 35, 80], ['E', 10, 80])));
    expect(['H', 'x'].map((name) => getVerticalRange(font, name))).toEqual([
      [0, 700],
      [0, 450],
    ]);
  });

  it('hangs descenders below the baseline although they are the majority', () => {
    const font = pasteSvg(wrapInSvg(formatRow(['p', 30, 110], ['q', 30, 110], ['x', 30, 80])));
    expect(getVerticalRange(font, 'p')).toEqual([-300, 500]);
  });

  it('finds a baseline for each row', () => {
    const font = pasteSvg(wrapInSvg(formatRow(['H', 10, 80]) + formatRow(['x', 230, 280])));
    expect(getVerticalRange(font, 'x')).toEqual([0, 500]);
  });

  it.each([
    ['period', [0, 120]],
    ['g', [-200, 500]],
    ['eacute', [-10, 730]],
    ['quotesingle', [448, 700]],
    ['uni0E01', [0, 550]],
    ['logo', [0, 700]],
  ])('sizes %s on its own', (name, range) => {
    expect(getVerticalRange(pasteSvg(wrapInSvg(formatRow([name, 10, 60]))), name)).toEqual(range);
  });

  it.each([1e-3, 1e4])('gives the same result for a document scaled by %d', (scale) => {
    const text = readSvgFixture('figma_strokes.svg');
    const scaledText = text.replace('id="Group 3"', `transform="scale(${scale})"`);
    expect(getVerticalRange(pasteSvg(scaledText), 'o')).toEqual(
      getVerticalRange(pasteSvg(text), 'o'),
    );
  });

  it('follows the metrics of the font', () => {
    const metrics = { ...DEFAULT_METRICS, unitsPerEm: 2048, capHeight: 1400 };
    const font = pasteSvg(wrapInSvg(formatRow(['H', 10, 80])), {
      font: createTestFont({ metrics }),
    });
    expect(getVerticalRange(font, 'H')).toEqual([0, 1400]);
  });

  it('applies the adjusted size and baseline', () => {
    const adjustment = { sizeFactor: 0.5, rowShifts: { 0: 30 } };
    const font = pasteSvg(wrapInSvg(formatRow(['H', 10, 80])), { adjustment });
    expect(getVerticalRange(font, 'H')).toEqual([30, 380]);
  });

  it('shrinks a drawing that would exceed the coordinates of a font', () => {
    const font = pasteSvg(wrapInSvg(formatRow(['H', 79, 80], ['logo', 0, 80])));
    expect(getVerticalRange(font, 'logo')).toEqual([0, 8000]);
  });
});

describe('glyphs', () => {
  it('creates no glyph for matched names and duplicates', () => {
    const font = pasteSvg(readSvgFixture('illustrator_data_name.svg'));
    expect(Object.keys(font.glyphs)).toEqual(Object.keys(EMPTY_FONT.glyphs));
  });

  it('orients outer contours counter-clockwise', () => {
    const font = pasteSvg(wrapInSvg(formatRow(['H', 10, 80])));
    const { contours } = findGlyphByName(font, 'H').layers[0].shapes[0];
    expect(getOutlineArea(contours)).toBeCloseTo(400 * 700);
  });

  it('gives a pasted letter positive side bearings', () => {
    const font = pasteSvg(wrapInSvg(formatRow(['H', 10, 80])));
    const { left, right } = getSideBearings(font, getGlyphId(font, 'H'));
    expect(Math.min(left, right)).toBeGreaterThan(10);
  });

  it('keeps kana one em wide', () => {
    const font = pasteSvg(wrapInSvg(formatRow(['く', 10, 80])));
    expect(findGlyphByName(font, 'uni304F').advanceWidth).toBe(1000);
  });

  it('adds the rules for a new alternate and a new ligature', () => {
    const font = pasteSvg(readSvgFixture('unmatched_names.svg'));
    const getId = (name) => findGlyphByName(font, name).id;
    expect(font.features).toMatchObject({
      alternates: [{ baseId: getId('a'), alternateIds: [getId('a.alt')] }],
      ligatures: [{ componentIds: [getId('f'), getId('i')], glyphId: getId('f_i') }],
    });
  });

  it('reuses the glyphs that an earlier paste created', () => {
    const text = readSvgFixture('unmatched_names.svg');
    const font = pasteSvg(text);
    expect(Object.keys(pasteSvg(text, { font }).glyphs)).toEqual(Object.keys(font.glyphs));
  });
});

describe('pasting over a drawing', () => {
  const font = drawCharacter(EMPTY_FONT, 'H', [createRectangle(100, 0, 200, 300)]);
  const glyphId = getGlyphId(font, 'H');
  const text = wrapInSvg(formatRow(['H', 10, 80], ['E', 10, 80]));

  it('lists only the drawn glyph as a conflict', () => {
    const conflicts = listConflicts(font, readArtworks(text, font));
    expect(conflicts.map(({ glyph }) => glyph.name)).toEqual(['H']);
  });

  it('leaves one layer after replace', () => {
    const pastedFont = pasteSvg(text, { font, resolutions: { [glyphId]: 'replace' } });
    expect(pastedFont.glyphs[glyphId].layers).toHaveLength(1);
    expect(getVerticalRange(pastedFont, 'H')).toEqual([0, 700]);
  });

  it('keeps the old layer and the advance width after addLayer', () => {
    const { layers, advanceWidth } = font.glyphs[glyphId];
    const pastedFont = pasteSvg(text, { font, resolutions: { [glyphId]: 'addLayer' } });
    expect(pastedFont.glyphs[glyphId]).toMatchObject({
      advanceWidth,
      layers: [layers[0], { id: 2 }],
    });
  });
});

describe('assignment', () => {
  const artworks = readArtworks(readSvgFixture('figma_unnamed.svg'));
  const listNames = (text, list = artworks) =>
    assignCharacters(EMPTY_FONT, list, text).map(({ target, isDuplicate }) =>
      isDuplicate ? 'duplicate' : (target?.name ?? null),
    );

  it.each([
    ['a b\no', ['a', 'b', 'o']],
    ['e\u0301😀', ['eacute', 'u1F600', null]],
    ['aab', ['a', 'duplicate', 'b']],
  ])('assigns %j in reading order', (text, names) => {
    expect(listNames(text)).toEqual(names);
  });

  it('gives two joined drawings one character', () => {
    const joined = joinWithNext(artworks, 0);
    expect(listNames('ыo', joined)).toEqual(['uni044B', 'o']);
    expect(joined[0].bounds).toMatchObject({ xMin: 20, xMax: 172 });
  });
});
