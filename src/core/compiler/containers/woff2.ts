/** W3C: "WOFF File Format 2.0". */
import { brotliEncode } from 'brotli-lib/encode-no-dict';
import { alignUp, concatenateBytes } from '../binary/bytes';
import { encodeWords, splitUint32 } from '../binary/words';
import { TABLE_ALIGNMENT, type Sfnt } from './sfnt';
import { HEADER_TRAILER, packHeaderStart } from './woff';

const HEADER_BYTE_COUNT = 48;
/** `EncoderMode.FONT`, which is a const enum and so cannot be imported. */
const BROTLI_FONT_MODE = 2;
/**
 * Larger data gets quality 7, the fastest that models the context of a byte, which saves about 7%.
 * Quality 11 takes Hermes many seconds for any real font.
 */
const MAX_HIGH_QUALITY_BYTE_COUNT = 0x10000;

/** The start of the format's table of known tags, which covers every table that is written. */
// prettier-ignore
const KNOWN_TAGS = [
  'cmap', 'head', 'hhea', 'hmtx', 'maxp', 'name', 'OS/2', 'post', 'cvt ', 'fpgm', 'glyf', 'loca',
  'prep', 'CFF ', 'VORG', 'EBDT', 'EBLC', 'gasp', 'hdmx', 'kern', 'LTSH', 'PCLT', 'VDMX', 'vhea',
  'vmtx', 'BASE', 'GDEF', 'GPOS', 'GSUB', 'EBSC', 'JSTF', 'MATH', 'CBDT', 'CBLC', 'COLR', 'CPAL',
];

/** The variable-length UIntBase128 type. */
function encodeBase128(value: number): number[] {
  const bytes = [value & 0x7f];
  for (let rest = value >>> 7; rest > 0; rest >>>= 7) bytes.unshift((rest & 0x7f) | 0x80);
  return bytes;
}

/** Some decoders need `loca` directly after `glyf`. */
function getTableOrderKey(tag: string): string {
  return tag === 'loca' ? 'glyf+' : tag;
}

export function wrapWoff2(sfnt: Sfnt, transformedGlyf: Uint8Array): Uint8Array {
  const transformedTables: Partial<Record<string, Uint8Array>> = {
    glyf: transformedGlyf,
    loca: new Uint8Array(0),
  };
  const tables = [...sfnt.tables].sort((first, second) =>
    getTableOrderKey(first.tag) < getTableOrderKey(second.tag) ? -1 : 1,
  );
  // Transform version 0 means transformed for `glyf` and `loca`, and unchanged for other tables.
  const directory = tables.flatMap(({ tag, data }) => {
    const transformed = transformedTables[tag];
    const lengths = transformed ? [data.length, transformed.length] : [data.length];
    return [KNOWN_TAGS.indexOf(tag), ...lengths.flatMap(encodeBase128)];
  });
  const stream = concatenateBytes(tables.map(({ tag, data }) => transformedTables[tag] ?? data));
  const quality = stream.length <= MAX_HIGH_QUALITY_BYTE_COUNT ? 9 : 7;
  const compressed = brotliEncode(stream, { quality, mode: BROTLI_FONT_MODE });

  const byteCount = HEADER_BYTE_COUNT + directory.length + compressed.length;
  const fileByteCount = alignUp(byteCount, TABLE_ALIGNMENT);
  const header = encodeWords([
    ...packHeaderStart('wOF2', sfnt, fileByteCount),
    ...splitUint32(compressed.length),
    ...HEADER_TRAILER,
  ]);
  const padding = new Uint8Array(fileByteCount - byteCount);
  return concatenateBytes([header, directory, compressed, padding]);
}
