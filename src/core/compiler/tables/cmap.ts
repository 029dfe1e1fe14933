/** Code points to glyphs. OpenType: "cmap — Character to Glyph Index Mapping Table". */
import { concatenateBytes } from '../binary/bytes';
import { encodeWords, getSearchFields, MAX_UINT16, splitUint32 } from '../binary/words';

/** More would overflow the 16-bit length of format 4. Format 12 then holds the complete map. */
const MAX_FORMAT_4_RANGE_COUNT = 8000;

/** Consecutive code points that map to consecutive glyphs. */
interface CharacterRange {
  readonly first: number;
  last: number;
  /** The glyph index minus the code point. */
  readonly delta: number;
}

/** A code point and its glyph index. */
export type CharacterMapping = readonly [codePoint: number, glyphIndex: number];

function listRanges(mappings: readonly CharacterMapping[]): CharacterRange[] {
  const ranges: CharacterRange[] = [];
  for (const mapping of mappings) {
    const codePoint = mapping[0];
    const delta = mapping[1] - codePoint;
    const range = ranges[ranges.length - 1];
    if (range?.last === codePoint - 1 && range.delta === delta) range.last = codePoint;
    else ranges.push({ first: codePoint, last: codePoint, delta });
  }
  return ranges;
}

function encodeFormat4(characterRanges: readonly CharacterRange[]): Uint8Array {
  const ranges = [...characterRanges, { first: MAX_UINT16, last: MAX_UINT16, delta: 1 }];
  return encodeWords([
    ...[4, 16 + 8 * ranges.length, 0, 2 * ranges.length],
    ...getSearchFields(ranges.length, 2),
    ...ranges.map(({ last }) => last),
    0, // reservedPad
    ...ranges.map(({ first }) => first),
    ...ranges.map(({ delta }) => delta & MAX_UINT16),
    ...ranges.map(() => 0), // idRangeOffsets
  ]);
}

function encodeFormat12(ranges: readonly CharacterRange[]): Uint8Array {
  const groups = ranges.flatMap(({ first, last, delta }) => [first, last, first + delta]);
  const values = [16 + 12 * ranges.length, 0, ranges.length, ...groups];
  return encodeWords([12, 0, ...values.flatMap(splitUint32)]);
}

/** `mappings` is sorted by code point. */
export function writeCmapTable(mappings: readonly CharacterMapping[]): Uint8Array {
  const basicMappings = mappings.filter((mapping) => mapping[0] < MAX_UINT16);
  const basicRanges = listRanges(basicMappings);
  const needsFormat12 =
    basicMappings.length < mappings.length || basicRanges.length > MAX_FORMAT_4_RANGE_COUNT;
  const format4 = encodeFormat4(basicRanges.slice(0, MAX_FORMAT_4_RANGE_COUNT));
  const format12 = needsFormat12 ? encodeFormat12(listRanges(mappings)) : [];
  const recordCount = needsFormat12 ? 4 : 2;
  const format4Offset = splitUint32(4 + 8 * recordCount);
  const format12Offset = splitUint32(4 + 8 * recordCount + format4.length);
  // Each record is a platform (0 Unicode, 3 Windows), an encoding and an offset.
  const records = [
    ...[0, 3, ...format4Offset],
    ...(needsFormat12 ? [0, 4, ...format12Offset] : []),
    ...[3, 1, ...format4Offset],
    ...(needsFormat12 ? [3, 10, ...format12Offset] : []),
  ];
  return concatenateBytes([encodeWords([0, recordCount, ...records]), format4, format12]);
}
