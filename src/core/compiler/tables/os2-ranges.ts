/** The Unicode range and code page bits of the OS/2 table, from which Windows picks a font. */
import { splitUint32, type Words } from '../binary/words';

type BitRange = readonly [bit: number, first: number, last: number];

// prettier-ignore
const UNICODE_RANGES: readonly BitRange[] = [
  [0, 0x20, 0x7e], [1, 0x80, 0xff], [2, 0x100, 0x17f], [3, 0x180, 0x24f], [4, 0x250, 0x2af],
  [5, 0x2b0, 0x2ff], [6, 0x300, 0x36f], [7, 0x370, 0x3ff], [9, 0x400, 0x52f], [10, 0x530, 0x58f],
  [11, 0x590, 0x5ff], [13, 0x600, 0x6ff], [15, 0x900, 0x97f], [16, 0x980, 0x9ff],
  [17, 0xa00, 0xa7f], [18, 0xa80, 0xaff], [19, 0xb00, 0xb7f], [20, 0xb80, 0xbff],
  [21, 0xc00, 0xc7f], [22, 0xc80, 0xcff], [23, 0xd00, 0xd7f], [24, 0xe00, 0xe7f],
  [25, 0xe80, 0xeff], [26, 0x10a0, 0x10ff], [28, 0x1100, 0x11ff], [29, 0x1e00, 0x1eff],
  [30, 0x1f00, 0x1fff], [31, 0x2000, 0x206f], [32, 0x2070, 0x209f], [33, 0x20a0, 0x20cf],
  [34, 0x20d0, 0x20ff], [35, 0x2100, 0x214f], [36, 0x2150, 0x218f], [37, 0x2190, 0x21ff],
  [38, 0x2200, 0x22ff], [39, 0x2300, 0x23ff], [42, 0x2460, 0x24ff], [43, 0x2500, 0x257f],
  [44, 0x2580, 0x259f], [45, 0x25a0, 0x25ff], [46, 0x2600, 0x26ff], [47, 0x2700, 0x27bf],
  [48, 0x3000, 0x303f], [49, 0x3040, 0x309f], [50, 0x30a0, 0x30ff], [51, 0x3100, 0x312f],
  [52, 0x3130, 0x318f], [56, 0xac00, 0xd7af], [57, 0x10000, 0x10ffff], [59, 0x3400, 0x9fff],
  [60, 0xe000, 0xf8ff], [62, 0xfb00, 0xfb4f], [68, 0xff00, 0xffef],
];

const LATIN_1_CODE_PAGE_BIT = 0;

/** Each code page is claimed by characters that only its languages use. */
const CODE_PAGE_RANGES: readonly BitRange[] = [
  [1, 0x0141, 0x0142], // Central European: Ł ł
  [2, 0x0410, 0x044f], // Cyrillic
  [3, 0x0391, 0x03a8], // Greek
  [4, 0x011e, 0x011f], // Turkish: Ğ ğ
  [5, 0x05d0, 0x05ea], // Hebrew
  [6, 0x0621, 0x064a], // Arabic
  [7, 0x0172, 0x0173], // Baltic: Ų ų
  [8, 0x01a0, 0x01a1], // Vietnamese: Ơ ơ
  [8, 0x01af, 0x01b0], // Vietnamese: Ư ư
  [8, 0x1ea0, 0x1ef1], // Vietnamese: vowels with tones
  [16, 0x0e01, 0x0e5b], // Thai
  [17, 0x3041, 0x30ff], // Japanese
  [19, 0xac00, 0xd7a3], // Korean
];

function hasCodePointInRange(codePoints: readonly number[], first: number, last: number): boolean {
  let low = 0;
  let high = codePoints.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (codePoints[middle]! < first) low = middle + 1;
    else high = middle;
  }
  return low < codePoints.length && codePoints[low]! <= last;
}

function listBits(ranges: readonly BitRange[], codePoints: readonly number[]): number[] {
  return ranges
    .filter(([, first, last]) => hasCodePointInRange(codePoints, first, last))
    .map(([bit]) => bit);
}

function packBits(bits: readonly number[], fieldCount: number): Words {
  const fields = Array<number>(fieldCount).fill(0);
  for (const bit of bits) fields[bit >> 5]! |= 1 << (bit & 31);
  return fields.flatMap(splitUint32);
}

/** `codePoints` is ascending. */
export function getUnicodeRangeWords(codePoints: readonly number[]): Words {
  return packBits(listBits(UNICODE_RANGES, codePoints), 4);
}

/** Word substitutes another font for one that claims no code page, so Latin 1 is always set. */
export function getCodePageWords(codePoints: readonly number[]): Words {
  return packBits([LATIN_1_CODE_PAGE_BIT, ...listBits(CODE_PAGE_RANGES, codePoints)], 2);
}
