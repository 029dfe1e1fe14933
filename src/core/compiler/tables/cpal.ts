/** The one color palette. OpenType: "CPAL — Color Palette Table", version 0. */
import type { Color } from '../../font/types';
import { encodeWords, splitUint32 } from '../binary/words';
import type { ColorGlyph } from '../glyph-order';

const HEADER_BYTE_COUNT = 14;

/** Each color once, in order of first use. */
export function listPaletteColors(colorGlyphs: readonly ColorGlyph[]): Color[] {
  return [
    ...new Set(colorGlyphs.flatMap(({ layers }) => layers.flatMap(({ color }) => color ?? []))),
  ];
}

/** Converts `#RRGGBBAA` to the table's byte order: blue, green, red, alpha. */
function splitColor(color: Color): number[] {
  const [red, green, blue, alpha] = [1, 3, 5, 7].map((start) => color.slice(start, start + 2));
  return splitUint32(parseInt(`${blue}${green}${red}${alpha}`, 16));
}

export function writeCpalTable(palette: readonly Color[]): Uint8Array {
  return encodeWords([
    0, // version
    palette.length,
    1, // numPalettes
    palette.length,
    ...splitUint32(HEADER_BYTE_COUNT),
    0, // the palette's first color record
    ...palette.flatMap(splitColor),
  ]);
}
