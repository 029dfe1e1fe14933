/** The files of a zip, found by path as the disk that they came from would find them. */
import { scaleProgress, type Task } from '../../runtime/task';
import { UserError } from '../../runtime/user-error';
import { openZip, type ZipArchive } from '../zip';

export interface SourceFiles {
  /** Sorted, with `/` as the separator. */
  readonly paths: readonly string[];
  readonly hasFile: (path: string) => boolean;
  /** Throws a `UserError` when the file is missing or is not UTF-8. */
  readonly readText: (path: string) => Task<string>;
  readonly readBytes: (path: string) => Task<Uint8Array>;
}

type FileReader = () => Task<Uint8Array>;

/** What macOS adds to a zip: resource forks, beside the files or in a directory of their own. */
const RESOURCE_FORK = /(^|\/)(__MACOSX\/|\._)/;
const ENTRIES_PER_STEP = 500;

export function getDirectory(path: string): string {
  return path.slice(0, path.lastIndexOf('/') + 1);
}

/** The last segment of a file's or a directory's path. */
export function getBaseName(path: string): string {
  return path.split('/').filter(Boolean).pop() ?? '';
}

export function removeExtension(fileName: string): string {
  return fileName.replace(/\.[^.]*$/, '');
}

/** `directory` is empty or ends with a slash. */
export function resolvePath(directory: string, relativePath: string): string {
  const segments: string[] = [];
  for (const segment of (directory + relativePath).split(/[\\/]/)) {
    if (segment === '..') segments.pop();
    else if (segment !== '' && segment !== '.') segments.push(segment);
  }
  return segments.join('/');
}

/** Names a file in a message, from the font's own directory on. */
export function getFileLabel(path: string): string {
  return /[^/]*\.(ufoz?|glyphspackage)\/.*$/i.exec(path)?.[0] ?? getBaseName(path);
}

/** macOS and Windows ignore case, and macOS decomposes accented letters. */
export function foldPath(path: string): string {
  return (/^[ -~]*$/.test(path) ? path : path.normalize('NFC')).toLowerCase();
}

export function decodeText(bytes: Uint8Array, path: string): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new UserError(
      `${getFileLabel(path)} is not UTF-8 text`,
      'Save it with the UTF-8 encoding.',
    );
  }
}

/** A .ufoz inside the zip appears as a directory. */
function* addEntries(
  readers: Map<string, FileReader>,
  zip: ZipArchive,
  directory: string,
): Task<void> {
  for (const entry of zip.entries) {
    const path = directory + entry.name.replace(/\\/g, '/').replace(/^\.?\//, '');
    if (path.endsWith('/') || RESOURCE_FORK.test(path)) continue;
    if (directory === '' && /\.ufoz$/i.test(path)) {
      yield* addEntries(readers, openZip(yield* zip.extractEntry(entry)), `${path}/`);
    } else {
      readers.set(path, () => zip.extractEntry(entry));
      if (readers.size % ENTRIES_PER_STEP === 0) yield 0;
    }
  }
}

export function* openSourceFiles(zip: ZipArchive): Task<SourceFiles> {
  const readers = new Map<string, FileReader>();
  yield* scaleProgress(addEntries(readers, zip, ''), 0, 0);
  const paths = [...readers.keys()].sort();
  let foldedReaders: Map<string, FileReader | undefined> | undefined;

  function findReader(path: string): FileReader | undefined {
    if (readers.has(path)) return readers.get(path);
    foldedReaders ??= new Map(paths.map((known) => [foldPath(known), readers.get(known)]));
    return foldedReaders.get(foldPath(path));
  }

  function readBytes(path: string): Task<Uint8Array> {
    const read = findReader(path);
    if (read) return scaleProgress(read(), 0, 0);
    throw new UserError(`${getFileLabel(path)} is missing`, 'Zip the whole font folder again.');
  }

  return {
    paths,
    hasFile: (path) => findReader(path) !== undefined,
    *readText(path) {
      return decodeText(yield* readBytes(path), path);
    },
    readBytes,
  };
}
