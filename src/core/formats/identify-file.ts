/** Identifies a file by its first bytes, because Android often hands over no file name. */
import { strFromU8 } from 'fflate';

import { isZip } from './zip';

export type FileType =
  | 'zip'
  | 'glyphs'
  | 'svg'
  | 'compiledFont'
  | 'designspace'
  | 'ufoPart'
  | 'otherEditor'
  | 'otherArchive'
  | 'utf16Text'
  | 'empty'
  | 'unknown';

/** Illustrator writes a long DOCTYPE before the root element. */
const HEADER_BYTE_COUNT = 8192;

/** Matched against the header, read as one character per byte. */
const SIGNATURES: readonly (readonly [RegExp, FileType])[] = [
  [/^(\0\x01\0\0|OTTO|true\0|ttcf|wOFF|wOF2)/, 'compiledFont'],
  [/^(Rar!|7z\xBC\xAF|\x1F\x8B)/, 'otherArchive'],
  [/^(\xFF\xFE|\xFE\xFF)/, 'utf16Text'],
  [/^(SplineFontDB|.WLF)/, 'otherEditor'],
  [/^(\xEF\xBB\xBF)?\s*\{\s*("[^"]*"|[\w.]+)\s*=/, 'glyphs'],
  [/^[^{]*?<(\w+:)?svg[\s>]/, 'svg'],
  [/<designspace[\s>]/, 'designspace'],
  [/<(glyph|plist)[\s>]/, 'ufoPart'],
];

export function identifyFile(bytes: Uint8Array): FileType {
  if (bytes.length === 0) return 'empty';
  if (isZip(bytes)) return 'zip';
  const header = strFromU8(bytes.subarray(0, HEADER_BYTE_COUNT), true);
  return SIGNATURES.find(([pattern]) => pattern.test(header))?.[1] ?? 'unknown';
}
