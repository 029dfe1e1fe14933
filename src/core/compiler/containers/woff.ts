/** W3C: "WOFF File Format 1.0". */
import { Zlib } from 'fflate';
import { scaleProgress, type Task } from '../../runtime/task';
import { concatenateBytes, listOffsets } from '../binary/bytes';
import { encodeWords, splitTag, splitUint32, type Words } from '../binary/words';
import { TABLE_ALIGNMENT, type Sfnt } from './sfnt';

const HEADER_BYTE_COUNT = 44;
const RECORD_BYTE_COUNT = 20;
const COMPRESSION_STEP_BYTE_COUNT = 0x2000;

/** Version 1.0, then the offsets and lengths of the absent metadata and private blocks. */
export const HEADER_TRAILER: Words = [1, 0, ...Array<number>(10).fill(0)];

/** The start of the header, which WOFF and WOFF2 share. */
export function packHeaderStart(signature: string, sfnt: Sfnt, fileByteCount: number): Words {
  return [
    ...splitTag(signature),
    ...sfnt.flavor,
    ...splitUint32(fileByteCount),
    sfnt.tables.length,
    0, // reserved
    ...splitUint32(sfnt.bytes.length),
  ];
}

/** A table that does not shrink is stored as it is. */
function* compressTable(data: Uint8Array): Task<Uint8Array> {
  const chunks: Uint8Array[] = [];
  const stream = new Zlib((chunk) => chunks.push(chunk));
  for (let start = 0; start < data.length; start += COMPRESSION_STEP_BYTE_COUNT) {
    const end = start + COMPRESSION_STEP_BYTE_COUNT;
    stream.push(data.subarray(start, end), end >= data.length);
    // Without a flush, the stream would put off most of the work until its last chunk.
    if (end < data.length) stream.flush();
    yield start / data.length;
  }
  const compressed = concatenateBytes(chunks);
  return compressed.length < data.length ? compressed : data;
}

export function* wrapWoff(sfnt: Sfnt): Task<Uint8Array> {
  const storedTables: Uint8Array[] = [];
  for (const { data } of sfnt.tables) {
    const start = data.byteOffset / sfnt.bytes.length;
    const end = start + data.length / sfnt.bytes.length;
    storedTables.push(yield* scaleProgress(compressTable(data), start, end));
  }
  const dataStart = HEADER_BYTE_COUNT + RECORD_BYTE_COUNT * sfnt.tables.length;
  const offsets = listOffsets(storedTables, TABLE_ALIGNMENT).map((offset) => dataStart + offset);
  const directory = sfnt.tables.flatMap(({ tag, data, checksum }, index) => [
    ...splitTag(tag),
    ...[offsets[index]!, storedTables[index]!.length, data.length, checksum].flatMap(splitUint32),
  ]);
  const headerStart = packHeaderStart('wOFF', sfnt, offsets[storedTables.length]!);
  const head = encodeWords([...headerStart, ...HEADER_TRAILER, ...directory]);
  return concatenateBytes([head, ...storedTables], TABLE_ALIGNMENT);
}
