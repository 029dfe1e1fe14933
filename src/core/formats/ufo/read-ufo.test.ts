import {
  createUfoFamilyFiles,
  createUfoFiles,
  findSourceGlyph,
  formatGlyph,
  formatPlist,
  getRefusalCause,
  importSource,
  zipFiles,
} from '../../../../test/support/desktop-sources';
import { getKerningValue } from '../../font/kerning-lookup';

function getKerning(font, leftName, rightName) {
  const [left, right] = [leftName, rightName].map((name) => findSourceGlyph(font, name).id);
  return getKerningValue(font.kerning, left, right);
}

function mapFiles(files, mapEntry) {
  return Object.fromEntries(Object.entries(files).map(([path, text]) => mapEntry(path, text)));
}

describe('a UFO 3 family', () => {
  const files = createUfoFamilyFiles();
  const { fonts, font, notes } = importSource(files);

  it('becomes linked styles in the order of the designspace', () => {
    expect(
      fonts.map((one) => [one.familyId, one.familyName, one.styleName, one.weightClass]),
    ).toEqual([
      ['id-1', 'Harbour', 'Regular', 400],
      ['id-1', 'Harbour', 'Bold', 700],
    ]);
  });

  it('keeps its metrics and credits', () => {
    expect(font).toMatchObject({
      metrics: { unitsPerEm: 1000, ascender: 780, descender: -220, xHeight: 510, capHeight: 700 },
      info: { version: '2.005', copyright: 'Copyright © Harbour & Co' },
    });
  });

  it('keeps advances and anchors, with manual side bearings', () => {
    expect(findSourceGlyph(font, 'A')).toMatchObject({
      codePoint: 65,
      advanceWidth: 600,
      anchors: { top: { x: 300, y: 700 } },
      leftSideBearingMode: 'manual',
      rightSideBearingMode: 'manual',
    });
  });

  it('keeps components', () => {
    expect(findSourceGlyph(font, 'Aacute').components).toEqual([
      { glyphId: findSourceGlyph(font, 'A').id, transform: [1, 0, 0, 1, 0, 0] },
      { glyphId: findSourceGlyph(font, 'acutecomb').id, transform: [1, 0, 0, 1, 300, 0] },
    ]);
  });

  it('keeps group kerning and its exception of 0', () => {
    expect([getKerning(font, 'A', 'V'), getKerning(font, 'Aacute', 'V')]).toEqual([-60, 0]);
  });

  it('lists what does not come over', () => {
    expect(notes).toEqual({
      interpolation: [],
      hints: [],
      featureCode: ['calt'],
      renamedGlyphs: ['A_V-latin'],
    });
  });

  it.each([
    ['nested directories with spaces', (path, text) => [`My Fonts/v 2/${path}`, text]],
    ['backslashes', (path, text) => [`fonts/${path}`.replaceAll('/', '\\'), text]],
    [
      'a designspace in another directory',
      (path, text) => [path.replace(/^H.*space$/, 'x/$&'), text],
    ],
    [
      'file names in another case',
      (path, text) => [path.replace(/glyph\d/, (name) => name.toUpperCase()), text],
    ],
    [
      'Windows line breaks and a byte order mark',
      (path, text) => [path, `\uFEFF${text.replaceAll('\n', '\r\n')}`],
    ],
    [
      'comments and single quotes',
      (path, text) => [
        path,
        text.replace(/x="(\w+)"/g, "x='$1'").replace('<outline>', '$&<!-- -->'),
      ],
    ],
  ])('reads the same with %s', (_, mapEntry) => {
    expect(importSource(mapFiles(files, mapEntry)).fonts).toEqual(fonts);
  });

  it('reads the same with the resource forks of macOS', () => {
    const forks = mapFiles(files, (path) => [`__MACOSX/${path}`, 'junk']);
    expect(importSource({ ...forks, '._Harbour.designspace': 'junk', ...files }).fonts).toEqual(
      fonts,
    );
  });

  it('reports a master that the zip lacks', () => {
    const entries = Object.entries(files).filter(([path]) => !path.includes('Bold'));
    expect(importSource(Object.fromEntries(entries)).notes.missingFiles).toEqual([
      'Harbour-Bold.ufo',
    ]);
  });
});

describe('a UFO 2', () => {
  const anchor = '<contour><point x="5" y="6" type="move" name="top"/></contour>';
  const { font } = importSource(
    createUfoFiles({
      version: 2,
      glyphs: { A: formatGlyph({ outline: anchor }), V: formatGlyph({}) },
      files: {
        'groups.plist': formatPlist({ '@MMK_L_A': ['A'], diagonals: ['A', 'V'] }),
        'kerning.plist': formatPlist({ '@MMK_L_A': { diagonals: -40 } }),
      },
    }),
  );

  it('reads a contour of one point as an anchor', () => {
    expect(font.glyphs.g1).toMatchObject({
      anchors: { top: { x: 5, y: 6 } },
      layers: [{ shapes: [] }],
    });
  });

  it('gives each kerned group its side', () => {
    expect(font.kerning.classes.map(({ name, side }) => [name, side])).toEqual([
      ['A', 'left'],
      ['diagonals', 'right'],
    ]);
    expect(getKerning(font, 'A', 'V')).toBe(-40);
  });
});

it.each([
  ['a UFO whose files are at the top of the zip', createUfoFiles({ directory: '' })],
  ['a .ufoz inside a zip', { 'fonts/Test.ufoz': zipFiles(createUfoFiles()) }],
])('opens %s', (_, files) => {
  expect(importSource(files).font.glyphs.g1.name).toBe('A');
});

it('follows an include beside the UFO', () => {
  const glyphs = { A: formatGlyph({}), B: formatGlyph({}) };
  const files = {
    ...createUfoFiles({ glyphs, files: { 'features.fea': 'include(shared/liga.fea);' } }),
    'shared/liga.fea': 'feature liga { sub A A by B; } liga;',
  };
  expect(importSource(files).font.features.ligatures).toHaveLength(1);
});

it('reports a background layer', () => {
  const layers = formatPlist([
    ['public.default', 'glyphs'],
    ['public.background', 'glyphs.back'],
  ]);
  const files = { 'layercontents.plist': layers, 'glyphs.back/A_.glif': '' };
  expect(importSource(createUfoFiles({ files })).notes.layers).toEqual(['background']);
});

it.each([
  ['Test.ufo uses UFO version 1', { version: 1 }],
  ['Test.ufo uses UFO version 4', { version: 4 }],
  [
    'Test.ufo/glyphs/gone.glif is missing',
    { files: { 'glyphs/contents.plist': formatPlist({ A: 'gone.glif' }) } },
  ],
  ['glyph0.glif is damaged', { files: { 'glyphs/glyph0.glif': '<glyph format="2"><outline>' } }],
  ['glyph0.glif uses glyph format 3', { files: { 'glyphs/glyph0.glif': '<glyph format="3"/>' } }],
  [
    'glyph0.glif has “1,5” where a number belongs',
    { glyphs: { A: formatGlyph({ width: '1,5' }) } },
  ],
  ['fontinfo.plist is not UTF-8', { files: { 'fontinfo.plist': Uint8Array.of(0x3c, 0xe9) } }],
  [
    'too many axes',
    {
      files: { 'a.designspace': `<designspace><axes>${'<axis/>'.repeat(65)}</axes></designspace>` },
    },
  ],
  ['includes itself', { files: { 'features.fea': 'include(features.fea);' } }],
  ['uses designspace version 6.0', { files: { 'a.designspace': '<designspace format="6.0"/>' } }],
])('refuses with the cause: %s', (cause, options) => {
  expect(getRefusalCause(createUfoFiles(options))).toMatch(cause);
});
