import {
  createUfoFiles,
  findSourceGlyph,
  formatContour,
  formatGlyph,
  getRefusalCause,
  importSource,
  SQUARE,
} from '../../../../test/support/desktop-sources';
import { resolveGlyph } from '../../font/resolve-glyph';
import { getOutlineArea } from '../../geometry/area';

const importGlyphs = (glyphs) => importSource(createUfoFiles({ glyphs }));
const createComposite = (...names) =>
  formatGlyph({ outline: names.map((name) => `<component base="${name}"/>`).join('') });

describe('glyphs', () => {
  it('gives production names to the glyphs whose names are not valid', () => {
    const { font } = importGlyphs({
      'ha-hira': formatGlyph({ character: 'は' }),
      'ha-hira.alt': formatGlyph({}),
      'ha_ha-hira': formatGlyph({}),
      '1st part': formatGlyph({}),
      uni306F: formatGlyph({}),
    });
    expect(Object.values(font.glyphs).map((glyph) => glyph.name)).toEqual([
      'uni306F.1',
      'uni306F.alt',
      'uni306F_uni306F',
      '_1st_part',
      'uni306F',
    ]);
  });

  it('gives a repeated code point to the first glyph and reports the second', () => {
    const glyph = formatGlyph({ character: 'A' });
    const { font, notes } = importGlyphs({ A: glyph, B: glyph });
    expect(Object.values(font.glyphs).map(({ codePoint }) => codePoint)).toEqual([65, null]);
    expect(notes.duplicateCodePoints).toEqual(['B']);
  });

  it('recognizes the unencoded variant of a mark', () => {
    const { font } = importGlyphs({
      acutecomb: formatGlyph({ character: '\u0301', width: 0 }),
      'acutecomb.case': formatGlyph({ width: 0 }),
      zerowidth: formatGlyph({ width: 0 }),
    });
    expect(Object.values(font.glyphs).map(({ isMark }) => isMark)).toEqual([true, true, false]);
  });

  it('keeps the hole that a reversed component cuts', () => {
    const { font, notes } = importGlyphs({
      box: formatGlyph({ outline: SQUARE }),
      hole: formatGlyph({
        outline: formatContour('10 10 line, 10 60 line, 60 60 line, 60 10 line'),
      }),
      framed: createComposite('box', 'hole'),
    });
    expect(getOutlineArea(resolveGlyph(font, findSourceGlyph(font, 'framed').id).outline)).toBe(
      7500,
    );
    expect(notes.decomposedGlyphs).toEqual(['framed']);
  });

  it('reports a component whose glyph is missing', () => {
    const { font, notes } = importGlyphs({ A: createComposite('gone') });
    expect([font.glyphs.g1.components, notes.missingComponents]).toEqual([[], ['A']]);
  });

  it('refuses a cycle of components', () => {
    const glyphs = { A: createComposite('B'), B: createComposite('A') };
    expect(getRefusalCause(createUfoFiles({ glyphs }))).toMatch('“A” contains itself');
  });

  it('refuses components that multiply', () => {
    const glyphs = { g0: formatGlyph({ outline: SQUARE }) };
    for (let level = 1; level < 15; level++) {
      glyphs[`g${level}`] = createComposite(...Array(9).fill(`g${level - 1}`));
    }
    expect(getRefusalCause(createUfoFiles({ glyphs }))).toMatch('“g4” has too many components');
  });

  it('refuses coordinates that a font cannot hold', () => {
    const glyphs = { A: formatGlyph({ outline: formatContour('0 0 line, 1e9 0 line, 0 9 line') }) };
    expect(getRefusalCause(createUfoFiles({ glyphs }))).toMatch('“A” has points too far');
  });
});

describe('metrics', () => {
  it('scales the defaults of missing metrics to the em', () => {
    expect(importSource(createUfoFiles({ fontInfo: { unitsPerEm: 2000 } })).font.metrics).toEqual({
      unitsPerEm: 2000,
      ascender: 1600,
      descender: -400,
      xHeight: 1000,
      capHeight: 1400,
      lineGap: 0,
    });
  });

  it('reports an x-height that it lowers below the ascender', () => {
    const { font, notes } = importSource(
      createUfoFiles({ fontInfo: { ascender: 700, xHeight: 700 } }),
    );
    expect([font.metrics.xHeight, notes.adjustedValues]).toEqual([699, ['x-height']]);
  });

  it('refuses 8 units per em', () => {
    expect(getRefusalCause(createUfoFiles({ fontInfo: { unitsPerEm: 8 } }))).toMatch(
      '8 units per em',
    );
  });
});

describe('style names', () => {
  function importNames(...names) {
    const ufos = names.map(([familyName, styleName], index) =>
      createUfoFiles({ directory: `${index}.ufo/`, fontInfo: { familyName, styleName } }),
    );
    return importSource(Object.assign({}, ...ufos)).fonts.map((font) => [
      font.familyId,
      font.familyName,
      font.styleName,
    ]);
  }

  it('moves a weight out of the family name', () => {
    expect(importNames(['Big Sans Black', 'Regular'], ['Big Sans Inline', 'Italic'])).toEqual([
      ['id-1', 'Big Sans', 'Black'],
      ['id-1', 'Big Sans', 'Inline Italic'],
    ]);
  });

  it('numbers equal style names', () => {
    expect(importNames(['Sans', 'Bold'], ['Sans', 'Bold'])[1]).toEqual(['id-1', 'Sans', 'Bold 2']);
  });

  it('does not link unrelated families', () => {
    expect(importNames(['Sans', 'Bold'], ['Script', 'Bold'])).toEqual([
      ['id-1', 'Sans', 'Bold'],
      ['id-3', 'Script', 'Bold'],
    ]);
  });
});
