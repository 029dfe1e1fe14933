/** The central directory of a zip archive (PKWARE APPNOTE 6.3, section 4.3), including Zip64. */
import { strFromU8 } from 'fflate';

const DIRECTORY_HEADER_SIGNATURE = 0x02014b50;
const END_RECORD_SIGNATURE = 0x06054b50;
const ZIP64_LOCATOR_SIGNATURE = 0x07064b50;
const ZIP64_EXTRA_FIELD_ID = 1;
const ZIP64_MARKER = 0xffffffff;
const END_RECORD_SIZE = 22;
const ZIP64_LOCATOR_SIZE = 20;
const MAX_COMMENT_SIZE = 0xffff;

export type ZipErrorReason = 'corrupt' | 'tooLarge' | 'encrypted' | 'unsupportedCompression';

export class ZipError extends Error {
  readonly reason: ZipErrorReason;

  constructor(reason: ZipErrorReason, message: string) {
    super(message);
    this.name = 'ZipError';
    this.reason = reason;
  }
}

export interface ZipEntry {
  /** The path in the archive. A directory's ends with `/`. */
  readonly name: string;
  readonly byteCount: number;
  readonly compressedByteCount: number;
  readonly headerOffset: number;
  readonly method: number;
  readonly flags: number;
  readonly crc: number;
}

function readUint64(view: DataView, offset: number): number {
  return view.getUint32(offset, true) + view.getUint32(offset + 4, true) * 2 ** 32;
}

/**
 * macOS writes UTF-8 without setting the flag for it, and Windows a code page that the archive does
 * not name. Reading the latter as Latin-1 keeps different names different.
 */
function decodeName(bytes: Uint8Array): string {
  const name = strFromU8(bytes);
  return name.includes('\uFFFD') ? strFromU8(bytes, true) : name;
}

function findEndRecord(view: DataView): number {
  const lastOffset = view.byteLength - END_RECORD_SIZE;
  for (let offset = lastOffset; offset >= Math.max(0, lastOffset - MAX_COMMENT_SIZE); offset -= 1) {
    if (view.getUint32(offset, true) === END_RECORD_SIGNATURE) return offset;
  }
  throw new ZipError('corrupt', 'The end of central directory record is missing');
}

function locateDirectory(view: DataView): { entryCount: number; offset: number } {
  const endOffset = findEndRecord(view);
  const locatorOffset = endOffset - ZIP64_LOCATOR_SIZE;
  if (locatorOffset >= 0 && view.getUint32(locatorOffset, true) === ZIP64_LOCATOR_SIGNATURE) {
    const recordOffset = readUint64(view, locatorOffset + 8);
    return {
      entryCount: readUint64(view, recordOffset + 32),
      offset: readUint64(view, recordOffset + 48),
    };
  }
  return {
    entryCount: view.getUint16(endOffset + 10, true),
    offset: view.getUint32(endOffset + 16, true),
  };
}

/** Returns the offset of the data of the Zip64 field among the extra fields in `start`..`end`. */
function findZip64Field(view: DataView, start: number, end: number): number {
  for (let offset = start; offset < end; offset += 4 + view.getUint16(offset + 2, true)) {
    if (view.getUint16(offset, true) === ZIP64_EXTRA_FIELD_ID) return offset + 4;
  }
  throw new ZipError('corrupt', `The Zip64 extra field at offset ${start} is missing`);
}

function readEntryHeader(view: DataView, offset: number): { entry: ZipEntry; nextOffset: number } {
  const nameOffset = offset + 46;
  const nameLength = view.getUint16(offset + 28, true);
  const extraOffset = nameOffset + nameLength;
  const extraEnd = extraOffset + view.getUint16(offset + 30, true);
  const nextOffset = extraEnd + view.getUint16(offset + 32, true);
  if (view.getUint32(offset, true) !== DIRECTORY_HEADER_SIGNATURE || nextOffset > view.byteLength) {
    throw new ZipError('corrupt', `The central directory header at offset ${offset} is invalid`);
  }

  // The Zip64 field holds only the values whose 32-bit field is the marker, in the order below.
  let zip64ValueCount = 0;
  function readSize(fieldOffset: number): number {
    const value = view.getUint32(offset + fieldOffset, true);
    if (value !== ZIP64_MARKER) return value;
    zip64ValueCount += 1;
    return readUint64(
      view,
      findZip64Field(view, extraOffset, extraEnd) + 8 * (zip64ValueCount - 1),
    );
  }

  const entry = {
    name: decodeName(new Uint8Array(view.buffer, view.byteOffset + nameOffset, nameLength)),
    byteCount: readSize(24),
    compressedByteCount: readSize(20),
    headerOffset: readSize(42),
    flags: view.getUint16(offset + 8, true),
    method: view.getUint16(offset + 10, true),
    crc: view.getInt32(offset + 16, true),
  };
  return { entry, nextOffset };
}

/** Throws `ZipError`, or `RangeError` when an offset lies outside `view`. */
export function readZipDirectory(view: DataView, maxEntryCount: number): ZipEntry[] {
  const directory = locateDirectory(view);
  if (directory.entryCount > maxEntryCount) {
    throw new ZipError(
      'tooLarge',
      `entryCount must be at most ${maxEntryCount}, received ${directory.entryCount}`,
    );
  }
  const entries: ZipEntry[] = [];
  let { offset } = directory;
  while (entries.length < directory.entryCount) {
    const { entry, nextOffset } = readEntryHeader(view, offset);
    entries.push(entry);
    offset = nextOffset;
  }
  return entries;
}
