import { compileAndDecode, createDrawnFont } from '../../../../test/support/compiled-fonts';
import { DEFAULT_METRICS } from '../../font/create-font';

function readTopDict(font) {
  return compileAndDecode(font, 'otf')['CFF '].topDict;
}

it.each([16, 1000, 2048, 16384])('has 1 / %d in the FontMatrix', (unitsPerEm) => {
  const { FontMatrix } = readTopDict(
    createDrawnFont('A', { metrics: { ...DEFAULT_METRICS, unitsPerEm } }),
  );
  expect(FontMatrix.map((value) => value * unitsPerEm)).toEqual(
    [1, 0, 0, 1, 0, 0].map((value) => expect.closeTo(value, 6)),
  );
});

it('writes only ASCII strings', () => {
  const font = createDrawnFont('A', { familyName: 'Café ลายมือ', characterSets: [] });
  const cff = compileAndDecode({ ...font, info: { ...font.info, copyright: '© Zoë' } }, 'otf')[
    'CFF '
  ];
  expect(cff.stringIndex).toEqual(['1.000', '(c) Zoe', 'Cafe  Regular', 'Cafe']);
});

it('has an alignment zone at the baseline and at each height', () => {
  expect(readTopDict(createDrawnFont()).Private.BlueValues).toEqual([
    -12, 12, 500, 12, 188, 12, 88, 12,
  ]);
});

it('drops an alignment zone that would overlap another', () => {
  const font = createDrawnFont('A', { metrics: { ...DEFAULT_METRICS, capHeight: 795 } });
  expect(readTopDict(font).Private.BlueValues).toEqual([-12, 12, 500, 12, 283, 12]);
});

it.each(['otf', 'ttf'])('keeps the glyph names in %s', (format) => {
  const { glyphs } = compileAndDecode(createDrawnFont("!'`~ß"), format).layout("!'`~ß");
  expect(glyphs.map(({ name }) => name)).toEqual([
    'exclam',
    'quotesingle',
    'grave',
    'asciitilde',
    'germandbls',
  ]);
});
