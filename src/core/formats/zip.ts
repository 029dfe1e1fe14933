/**
 * Zip archives. fflate deflates and inflates; this module adds what its `unzipSync` lacks: CRC-32
 * verification, size limits, and extraction of one entry at a time.
 */
import { Inflate, inflateSync, Zip, ZipDeflate, ZipPassThrough } from 'fflate';

import { completeTask, scaleProgress, type Task } from '../runtime/task';
import { readZipDirectory, ZipError, type ZipEntry } from './zip-directory';

export { ZipError, type ZipEntry };

const LOCAL_HEADER_SIGNATURE = 0x04034b50;
const ENCRYPTED_FLAG = 1;
const STORED_METHOD = 0;
const DEFLATED_METHOD = 8;

/** Bytes per task step. DEFLATE expands at most 1,032 times, which bounds a step's output. */
const CHUNK_SIZE = 16_384;

/** The fastest level, and a 64 KB hash table in place of the 2 MB one that each entry would allocate. */
const DEFLATE_OPTIONS = { level: 1, mem: 3 } as const;

export interface ZipLimits {
  readonly maxEntryCount: number;
  readonly maxEntryByteCount: number;
  /** The sum over the entries that are read. */
  readonly maxTotalByteCount: number;
}

const DEFAULT_LIMITS: ZipLimits = {
  maxEntryCount: 200_000,
  maxEntryByteCount: 64 * 2 ** 20,
  maxTotalByteCount: 512 * 2 ** 20,
};

export interface ZipArchive {
  readonly entries: readonly ZipEntry[];
  /** Inflates `entry` and verifies its size and CRC-32. Throws `ZipError`. */
  extractEntry(entry: ZipEntry): Task<Uint8Array>;
  /** `extractEntry` in one step, for small entries. */
  readEntry(entry: ZipEntry): Uint8Array;
}

export interface ZipFile {
  readonly name: string;
  readonly bytes: Uint8Array;
}

function createView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

export function isZip(bytes: Uint8Array): boolean {
  return bytes.length >= 4 && createView(bytes).getUint32(0, true) === LOCAL_HEADER_SIGNATURE;
}

/** DataView and fflate throw their own errors on damaged input. */
function convertToZipError(error: unknown): ZipError {
  return error instanceof ZipError ? error : new ZipError('corrupt', String(error));
}

function* pushChunks(
  stream: { push(chunk: Uint8Array, isFinal: boolean): void },
  bytes: Uint8Array,
): Task<void> {
  let offset = 0;
  for (; offset + CHUNK_SIZE < bytes.length; offset += CHUNK_SIZE) {
    stream.push(bytes.subarray(offset, offset + CHUNK_SIZE), false);
    yield offset / bytes.length;
  }
  stream.push(bytes.subarray(offset), true);
}

/** Stops as soon as the output exceeds `byteCount`, with a longer result or a `RangeError`. */
function* inflateBounded(data: Uint8Array, byteCount: number): Task<Uint8Array> {
  const output = new Uint8Array(byteCount + 1);
  // A stream allocates its own window, which costs more than inflating a small entry.
  if (data.length <= CHUNK_SIZE) return inflateSync(data, { out: output });
  let offset = 0;
  const stream = new Inflate((chunk) => {
    output.set(chunk, offset);
    offset += chunk.length;
  });
  yield* pushChunks(stream, data);
  return output.subarray(0, offset);
}

function* computeCrc(bytes: Uint8Array): Task<number> {
  const stream = new ZipPassThrough('');
  stream.ondata = () => undefined;
  yield* pushChunks(stream, bytes);
  return stream.crc | 0;
}

function* extractEntryData(archiveBytes: Uint8Array, entry: ZipEntry): Task<Uint8Array> {
  const { name, method, headerOffset } = entry;
  if (entry.flags & ENCRYPTED_FLAG) throw new ZipError('encrypted', `Entry ${name} is encrypted`);
  if (method !== STORED_METHOD && method !== DEFLATED_METHOD) {
    throw new ZipError('unsupportedCompression', `method must be 0 or 8, received ${method}`);
  }
  const header = createView(archiveBytes.subarray(headerOffset));
  const dataOffset = headerOffset + 30 + header.getUint16(26, true) + header.getUint16(28, true);
  const data = archiveBytes.subarray(dataOffset, dataOffset + entry.compressedByteCount);
  const bytes =
    method === STORED_METHOD
      ? data
      : yield* scaleProgress(inflateBounded(data, entry.byteCount), 0, 0.7);
  if (
    bytes.length !== entry.byteCount ||
    (yield* scaleProgress(computeCrc(bytes), 0.7, 1)) !== entry.crc
  ) {
    throw new ZipError('corrupt', `Entry ${name} does not match its size and CRC-32`);
  }
  return bytes;
}

/** Lists the entries without inflating any. Throws `ZipError`. */
export function openZip(bytes: Uint8Array, limits: ZipLimits = DEFAULT_LIMITS): ZipArchive {
  let totalByteCount = 0;

  function* extractEntry(entry: ZipEntry): Task<Uint8Array> {
    const byteCount = Math.max(entry.byteCount, entry.compressedByteCount);
    totalByteCount += byteCount;
    if (byteCount > limits.maxEntryByteCount || totalByteCount > limits.maxTotalByteCount) {
      throw new ZipError('tooLarge', `Entry ${entry.name} of ${byteCount} bytes exceeds a limit`);
    }
    try {
      return yield* extractEntryData(bytes, entry);
    } catch (error) {
      throw convertToZipError(error);
    }
  }

  try {
    const entries = readZipDirectory(createView(bytes), limits.maxEntryCount);
    return { entries, extractEntry, readEntry: (entry) => completeTask(extractEntry(entry)) };
  } catch (error) {
    throw convertToZipError(error);
  }
}

/**
 * `files` may be a generator, so that each file is built in the step that compresses it.
 * `fileCount` only scales the progress. Equal files give equal bytes.
 */
export function* writeZip(files: Iterable<ZipFile>, fileCount: number): Task<Uint8Array> {
  const chunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    chunks.push(chunk);
  });
  let fileIndex = 0;
  for (const { name, bytes } of files) {
    const stream = new ZipDeflate(name, DEFLATE_OPTIONS);
    // fflate writes the local time's fields, so this gives the same bytes in every time zone.
    stream.mtime = new Date(2000, 0, 1, 12);
    zip.add(stream);
    const start = fileIndex / fileCount;
    fileIndex += 1;
    yield* scaleProgress(pushChunks(stream, bytes), start, fileIndex / fileCount);
    yield fileIndex / fileCount;
  }
  zip.end();

  const output = new Uint8Array(chunks.reduce((sum, chunk) => sum + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    output.set(chunk, offset);
    offset += chunk.length;
  }
  return output;
}
