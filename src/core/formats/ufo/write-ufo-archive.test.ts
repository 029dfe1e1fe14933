import { strFromU8, unzipSync } from 'fflate';

import {
  createUfoFamilyFiles,
  createUfoFiles,
  findSourceGlyph,
  formatGlyph,
  formatGlyphs3Source,
  formatPlist,
  importSource,
} from '../../../../test/support/desktop-sources';
import { createRectangle, createTestFont, drawCharacter } from '../../../../test/support/fonts';
import { createLayer } from '../../font/create-glyph';
import { findGlyphByCharacter } from '../../font/glyph-lookup';
import { resolveGlyph } from '../../font/resolve-glyph';
import { getOutlineArea } from '../../geometry/area';
import { reverseContour } from '../../geometry/segments';
import { completeTask } from '../../runtime/task';
import { writeUfoArchive } from './write-ufo-archive';

const writeArchive = (fonts) => completeTask(writeUfoArchive(fonts));
const readBack = (fonts) => importSource(writeArchive(fonts).bytes);

function writeFiles(fonts) {
  const entries = Object.entries(unzipSync(writeArchive(fonts).bytes));
  return Object.fromEntries(entries.map(([path, bytes]) => [path, strFromU8(bytes)]));
}

function measureCharacter(font, character) {
  return getOutlineArea(resolveGlyph(font, findGlyphByCharacter(font, character).id).outline);
}

describe('an imported family', () => {
  const sourceFiles = createUfoFamilyFiles();
  const { fonts } = importSource(sourceFiles);

  it('is read back unchanged', () => {
    expect(readBack(fonts).fonts).toEqual(fonts);
  });

  it('keeps quadratic points and an off-curve start point', () => {
    const listPoints = (glif) => glif.match(/<point .*?>/g);
    expect(listPoints(writeFiles(fonts)['Harbour-Bold.ufo/glyphs/O_.glif'])).toEqual(
      listPoints(sourceFiles['Harbour-Bold.ufo/glyphs/glyph3.glif']),
    );
  });

  it('moves the default of the designspace to a master that is in the export', () => {
    expect(readBack(fonts.slice(1)).font.source.designspace.axes[0].default).toBe(700);
  });

  it('is read back unchanged when it came from a Glyphs file', () => {
    const glyphsFonts = importSource(formatGlyphs3Source(), 'Quay.glyphs').fonts;
    expect(readBack(glyphsFonts).fonts).toEqual(glyphsFonts);
  });
});

it('keeps a glyph non-exporting, with its code point', () => {
  const files = { 'lib.plist': formatPlist({ 'public.skipExportGlyphs': ['A'] }) };
  const [glyph] = Object.values(
    readBack(importSource(createUfoFiles({ files })).fonts).font.glyphs,
  );
  expect([glyph.codePoint, glyph.source.skippedExport]).toEqual([null, { codePoints: [65] }]);
});

it('gives .notdef no production name, because a compiler would rename it', () => {
  const { fonts } = importSource(createUfoFiles({ glyphs: { '.notdef': formatGlyph({}) } }));
  expect(writeFiles(fonts)['Test-Regular.ufo/lib.plist']).not.toMatch('postscriptNames');
});

it('gives glyphs file names that are distinct and valid on every disk', () => {
  const names = ['a_', 'A', 'con', '../x', '.notdef'];
  const glyphs = Object.fromEntries(names.map((name) => [name, formatGlyph({})]));
  const paths = Object.keys(writeFiles(importSource(createUfoFiles({ glyphs })).fonts));
  expect(
    paths.filter((path) => path.endsWith('.glif')).map((path) => path.split('glyphs/')[1]),
  ).toEqual(['a_.glif', 'A_2.glif', '_con.glif', '_._x.glif', '_notdef.glif']);
});

describe('a drawn font', () => {
  const square = createRectangle(0, 0, 100, 100);
  const font = drawCharacter(createTestFont(), 'e', [square]);

  it('has no designspace', () => {
    expect(Object.keys(writeFiles([font])).join()).not.toMatch('.designspace');
  });

  it('leaves undrawn characters out', () => {
    const codePoints = Object.values(readBack([font]).font.glyphs).map((glyph) => glyph.codePoint);
    expect(String.fromCodePoint(...codePoints).replace(/\s/g, '')).toBe('e');
  });

  it('writes a built letter as its outline', () => {
    const accented = drawCharacter(font, '\u0301', [createRectangle(0, 600, 10, 610)]);
    expect(findSourceGlyph(readBack([accented]).font, 'eacute').layers[0].shapes).toHaveLength(2);
  });

  it('applies a subtracting layer', () => {
    const createShapes = (contour) => [{ contours: [contour] }];
    const layers = [
      { ...createLayer(1), shapes: createShapes(square) },
      {
        ...createLayer(2),
        booleanMode: 'subtract',
        shapes: createShapes(createRectangle(0, 0, 50, 50)),
      },
    ];
    expect(measureCharacter(readBack([drawCharacter(font, 'e', [], { layers })]).font, 'e')).toBe(
      7500,
    );
  });

  it('unites overlapping shapes that run in opposite directions', () => {
    const drawn = drawCharacter(font, 'e', [
      square,
      reverseContour(createRectangle(50, 0, 150, 100)),
    ]);
    expect(measureCharacter(readBack([drawn]).font, 'e')).toBe(15000);
  });

  it('keeps markup in the family name as text, and out of paths', () => {
    const named = { ...font, familyName: '../<A> & ก' };
    expect([writeArchive([named]).fileName, readBack([named]).font.familyName]).toEqual([
      '_.__A_&ก-UFO.zip',
      '../<A> & ก',
    ]);
  });
});

it('keeps a version number that is a year', () => {
  const font = createTestFont();
  const info = { ...font.info, version: '2027.100' };
  expect(readBack([{ ...font, info }]).font.info.version).toBe('2027.100');
});
