/** The table directory of an OTF or TTF file. OpenType: "The OpenType Font File". */
import type { Task } from '../../runtime/task';
import { concatenateBytes, listOffsets } from '../binary/bytes';
import {
  encodeWords,
  getSearchFields,
  splitFixed,
  splitTag,
  splitUint32,
  type Words,
} from '../binary/words';
import { CHECKSUM_ADJUSTMENT_OFFSET } from '../tables/head';
import type { FontTables } from '../types';

export const TABLE_ALIGNMENT = 4;

const HEADER_BYTE_COUNT = 12;
const RECORD_BYTE_COUNT = 16;
/** The checksum that the whole file must have. */
const FILE_CHECKSUM = 0xb1b0afba;
const CHECKSUM_STEP_BYTE_COUNT = 0x10000;

export interface SfntTable {
  readonly tag: string;
  readonly data: Uint8Array;
  readonly checksum: number;
}

export interface Sfnt {
  /** The `sfntVersion` field, which tells CFF from TrueType outlines. */
  readonly flavor: Words;
  /** Sorted by tag. */
  readonly tables: readonly SfntTable[];
  readonly bytes: Uint8Array;
}

/** The sum of the 32-bit words from `start` to `end`, which are multiples of 4. */
function sumWords(view: DataView, start: number, end: number): number {
  let sum = 0;
  for (let offset = start; offset < end; offset += 4) sum += view.getUint32(offset);
  return sum >>> 0;
}

export function* assembleSfnt(fontTables: FontTables): Task<Sfnt> {
  const tags = Object.keys(fontTables).sort();
  const flavor = 'CFF ' in fontTables ? splitTag('OTTO') : splitFixed(1);
  const directoryByteCount = HEADER_BYTE_COUNT + RECORD_BYTE_COUNT * tags.length;
  const parts = [new Uint8Array(directoryByteCount), ...tags.map((tag) => fontTables[tag]!)];
  const offsets = listOffsets(parts, TABLE_ALIGNMENT).slice(1);
  const bytes = concatenateBytes(parts, TABLE_ALIGNMENT);
  const view = new DataView(bytes.buffer);

  const directory = [...flavor, tags.length, ...getSearchFields(tags.length, RECORD_BYTE_COUNT)];
  const tables: SfntTable[] = [];
  for (const [index, tag] of tags.entries()) {
    const start = offsets[index]!;
    const end = offsets[index + 1]!;
    let checksum = 0;
    for (let offset = start; offset < end; offset += CHECKSUM_STEP_BYTE_COUNT) {
      checksum += sumWords(view, offset, Math.min(end, offset + CHECKSUM_STEP_BYTE_COUNT));
      yield offset / bytes.length;
    }
    const data = bytes.subarray(start, start + fontTables[tag]!.length);
    tables.push({ tag, data, checksum: checksum >>> 0 });
    directory.push(...splitTag(tag), ...[checksum, start, data.length].flatMap(splitUint32));
  }
  bytes.set(encodeWords(directory));

  const directoryChecksum = sumWords(view, 0, directoryByteCount);
  const total = tables.reduce((sum, { checksum }) => sum + checksum, directoryChecksum);
  view.setUint32(
    offsets[tags.indexOf('head')]! + CHECKSUM_ADJUSTMENT_OFFSET,
    FILE_CHECKSUM - total,
  );
  return { flavor, tables, bytes };
}
