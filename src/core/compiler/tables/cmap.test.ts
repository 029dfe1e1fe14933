import { compileAndDecode, createDrawnFont } from '../../../../test/support/compiled-fonts';
import { listCodePointRange } from '../../characters/code-points';
import { writeCmapTable } from './cmap';

function listSubtables(font) {
  return compileAndDecode(font).cmap.tables.map(({ platformID, encodingID, table }) => [
    platformID,
    encodingID,
    table.version,
  ]);
}

it('has format 4 for the Unicode and Windows platforms', () => {
  expect(listSubtables(createDrawnFont())).toEqual([
    [0, 3, 4],
    [3, 1, 4],
  ]);
});

it('adds format 12 for a character above U+FFFF', () => {
  expect(listSubtables(createDrawnFont('A😀'))).toEqual([
    [0, 3, 4],
    [0, 4, 12],
    [3, 1, 4],
    [3, 10, 12],
  ]);
});

it('maps each drawn character to its glyph', () => {
  const { glyphs } = compileAndDecode(createDrawnFont('ABDก\uFFFD😀')).layout(
    'ABDก\uFFFD😀',
    [],
    'latn',
  );
  expect(glyphs.map(({ name }) => name)).toEqual(['A', 'B', 'D', 'uni0E01', 'uniFFFD', 'u1F600']);
});

it('maps no undrawn visible character', () => {
  const decoded = compileAndDecode(createDrawnFont('A'));
  expect(
    listCodePointRange(0, 0x2fff).filter((codePoint) => decoded.hasGlyphForCodePoint(codePoint)),
  ).toEqual([0x20, 0x41, 0xa0]);
});

it('maps both spaces with an equal advance in a project that has neither', () => {
  const { positions } = compileAndDecode(createDrawnFont('A', { characterSets: [] })).layout(
    ' \u00A0',
  );
  expect(positions.map(({ xAdvance }) => xAdvance)).toEqual([280, 280]);
});

it('moves to format 12 when the ranges overflow format 4', () => {
  const mappings = Array.from({ length: 9000 }, (_, index) => [0x4e00 + 2 * index, index + 1]);
  const table = Buffer.from(writeCmapTable(mappings));
  const format12Offset = table.readUInt32BE(4 + 8 * 3 + 4);
  expect(table.readUInt32BE(format12Offset + 12)).toBe(9000);
});
