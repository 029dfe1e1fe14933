import { strToU8, unzipSync, zipSync } from 'fflate';

import { createRandom } from '../../../test/support/random';
import { completeTask } from '../runtime/task';
import { isZip, openZip, writeZip } from './zip';

const LIMITS = { maxEntryCount: 2, maxEntryByteCount: 100, maxTotalByteCount: 150 };

function createRandomBytes(byteCount) {
  const random = createRandom(1);
  return Uint8Array.from({ length: byteCount }, () => random() * 64);
}

function readAll(bytes, limits?) {
  const archive = openZip(bytes, limits);
  return Object.fromEntries(archive.entries.map((entry) => [entry.name, archive.readEntry(entry)]));
}

/** Returns a zip of `content` with one 16-bit field of its central directory header replaced. */
function patchHeader(content, fieldOffset, value) {
  const bytes = Buffer.from(zipSync({ a: content }));
  bytes.writeUInt16LE(value, bytes.lastIndexOf('PK\x01\x02') + fieldOffset);
  return bytes;
}

const withReason = (reason) => expect.objectContaining({ name: 'ZipError', reason });

const FILES = {
  empty: new Uint8Array(0),
  'ไทย/a.txt': strToU8('a'),
  large: createRandomBytes(100_000),
};

it.each([0, 6])('reads empty, small and large entries of level %i', (level) => {
  expect(readAll(zipSync(FILES, { level }))).toEqual(FILES);
});

it('writes an archive that fflate reads', () => {
  const files = Object.entries(FILES).map(([name, bytes]) => ({ name, bytes }));
  expect(unzipSync(completeTask(writeZip(files, files.length)))).toEqual(FILES);
});

it('reads a Zip64 archive', () => {
  // `zip -fz -X` on a file "a" that holds "hello".
  const bytes = Buffer.from(
    'UEsDBC0AAAAAAAAtK16GphA2//////////8BABQAYQEAEAAFAAAAAAAAAAUAAAAAAAAAaGVsbG9QSwECHgMtAAAAAAAALStehqYQNgUAAAD/////AQAMAAAAAAABAAAApIEAAAAAYQEACAAFAAAAAAAAAFBLBgYsAAAAAAAAAB4DLQAAAAAAAAAAAAEAAAAAAAAAAQAAAAAAAAA7AAAAAAAAADgAAAAAAAAAUEsGBwAAAABzAAAAAAAAAAEAAABQSwUGAAAAAAEAAQA7AAAA/////wAA',
    'base64',
  );
  expect(Buffer.from(readAll(bytes).a).toString()).toBe('hello');
});

it('keeps names in a Windows code page distinct', () => {
  const zipText = Buffer.from(zipSync({ 'name-1': FILES.empty, 'name-2': FILES.empty })).toString(
    'latin1',
  );
  // The Thai letters ก and ข in code page 874.
  const patchedText = zipText.replaceAll('name-1', 'name-\xA1').replaceAll('name-2', 'name-\xA2');
  expect(Object.keys(readAll(Buffer.from(patchedText, 'latin1')))).toHaveLength(2);
});

it('recognizes a zip by its first bytes', () => {
  expect([zipSync(FILES), strToU8('PK'), strToU8('<svg/>')].map(isZip)).toEqual([
    true,
    false,
    false,
  ]);
});

it.each([
  ['a wrong CRC-32', patchHeader(FILES.large, 16, 0), 'corrupt'],
  ['a small entry that inflates past its size', patchHeader(new Uint8Array(999), 24, 9), 'corrupt'],
  ['a large entry that inflates past its size', patchHeader(FILES.large, 26, 0), 'corrupt'],
  ['an encrypted entry', patchHeader(FILES.large, 8, 1), 'encrypted'],
  ['bzip2', patchHeader(FILES.large, 10, 12), 'unsupportedCompression'],
])('refuses %s', (_, bytes, reason) => {
  expect(() => readAll(bytes)).toThrow(withReason(reason));
});

it.each([
  ['maxEntryCount', [1, 1, 1]],
  ['maxEntryByteCount', [101]],
  ['maxTotalByteCount', [100, 51]],
])('enforces %s', (_, byteCounts) => {
  const files = byteCounts.map((byteCount, index) => [index, new Uint8Array(byteCount)]);
  expect(() => readAll(zipSync(Object.fromEntries(files)), LIMITS)).toThrow(withReason('tooLarge'));
});
