/** Glyphs as stacks of colored layers. OpenType: "COLR — Color Table", version 0. */
import type { Color } from '../../font/types';
import { encodeWords, splitUint32 } from '../binary/words';
import type { ColorGlyph } from '../glyph-order';

const HEADER_BYTE_COUNT = 14;
const TEXT_COLOR_INDEX = 0xffff;

export function writeColrTable(
  colorGlyphs: readonly ColorGlyph[],
  palette: readonly Color[],
): Uint8Array {
  const paletteIndices = new Map<Color | null, number>(
    palette.map((color, index) => [color, index]),
  );
  const baseRecords: number[] = [];
  const layerRecords: number[] = [];
  for (const { glyphIndex, layers } of colorGlyphs) {
    baseRecords.push(glyphIndex, layerRecords.length / 2, layers.length);
    for (const layer of layers) {
      layerRecords.push(layer.glyphIndex, paletteIndices.get(layer.color) ?? TEXT_COLOR_INDEX);
    }
  }
  const header = [
    0, // version
    colorGlyphs.length,
    ...splitUint32(HEADER_BYTE_COUNT),
    ...splitUint32(HEADER_BYTE_COUNT + 2 * baseRecords.length),
    layerRecords.length / 2,
  ];
  return encodeWords(header.concat(baseRecords, layerRecords));
}
