/** Most OpenType data is a sequence of big-endian 16-bit words, signed or unsigned. */

export type Words = readonly number[];

export const MAX_UINT16 = 0xffff;
export const MAX_INT16 = 0x7fff;

export function encodeWords(words: ArrayLike<number>): Uint8Array {
  const wordCount = words.length;
  const bytes = new Uint8Array(2 * wordCount);
  for (let index = 0; index < wordCount; index++) {
    const word = words[index]!;
    if (!(word >= -MAX_INT16 - 1 && word <= MAX_UINT16)) {
      throw new RangeError(`words[${index}] must fit in 16 bits, received ${word}`);
    }
    bytes[2 * index] = word >> 8;
    bytes[2 * index + 1] = word;
  }
  return bytes;
}

export function splitUint32(value: number): [number, number] {
  return [value >>> 16, value & MAX_UINT16];
}

/** A 16.16 fixed-point number. */
export function splitFixed(value: number): [number, number] {
  return splitUint32(Math.round(value * 0x10000));
}

/** A four-character tag. */
export function splitTag(tag: string): [number, number] {
  const getWord = (index: number) => (tag.charCodeAt(index) << 8) | tag.charCodeAt(index + 1);
  return [getWord(0), getWord(2)];
}

/** ASCII bytes for ASCII text, and UTF-16 words for any text. */
export function listCodeUnits(text: string): number[] {
  const codeUnits: number[] = [];
  for (let index = 0; index < text.length; index++) codeUnits.push(text.charCodeAt(index));
  return codeUnits;
}

/** The `searchRange`, `entrySelector` and `rangeShift` fields of a binary search header. */
export function getSearchFields(recordCount: number, recordByteCount: number): Words {
  const entrySelector = 31 - Math.clz32(recordCount);
  const searchRange = recordByteCount << entrySelector;
  return [searchRange, entrySelector, recordCount * recordByteCount - searchRange];
}
