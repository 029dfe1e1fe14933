import { createLayer, setLayers } from '../../../../test/support/color-font';
import {
  compileAndDecode,
  compileBytes,
  createDrawnFont,
  readSfntTables,
} from '../../../../test/support/compiled-fonts';
import { createRectangle } from '../../../../test/support/fonts';
import { FONT_FORMATS } from '../types';

const FONT = setLayers(createDrawnFont('B'), 'A', [
  createLayer(1, '#11223380', [createRectangle(0, 0, 400, 400)]),
  createLayer(2, null, [createRectangle(0, 500, 400, 700)]),
  createLayer(3, null, [createRectangle(300, -50, 500, 750)], 'subtract'),
]);

it.each(FONT_FORMATS)(
  'has the layers bottom to top in %s, with 0xFFFF for the text color',
  (format) => {
    const { COLR } = compileAndDecode(FONT, format);
    expect(COLR.version).toBe(0);
    expect(COLR.baseGlyphRecord).toHaveLength(1);
    expect(COLR.layerRecords.map(({ paletteIndex }) => paletteIndex)).toEqual([0, 0xffff]);
  },
);

it('stores the palette as blue, green, red, alpha', () => {
  expect([...readSfntTables(compileBytes(FONT)).CPAL.data.subarray(14)]).toEqual([
    0x33, 0x22, 0x11, 0x80,
  ]);
});

it('cuts each color layer with a subtract layer above it', () => {
  const { layers } = compileAndDecode(FONT).glyphForCodePoint(0x41);
  expect(layers.map(({ glyph }) => glyph.bbox)).toMatchObject([
    { minX: 0, minY: 0, maxX: 300, maxY: 400 },
    { minX: 0, minY: 500, maxX: 300, maxY: 700 },
  ]);
});

it('keeps the flattened outline as the fallback', () => {
  const withColor = readSfntTables(compileBytes(FONT)).glyf.data;
  const withoutColor = readSfntTables(compileBytes(FONT, 'ttf', false)).glyf.data;
  expect(withColor.subarray(0, withoutColor.length)).toEqual(withoutColor);
});

it('writes no color tables when Include colour is off', () => {
  expect(Object.keys(readSfntTables(compileBytes(FONT, 'ttf', false)))).not.toContain('COLR');
});

it('writes no color tables for a font without color', () => {
  expect(Object.keys(readSfntTables(compileBytes(createDrawnFont())))).not.toContain('CPAL');
});
