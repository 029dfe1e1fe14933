import { DiskFullError } from '@/services/disk-full-error';
import { FileTooLargeError, type FileSystem, type PickedFile } from '@/services/files';

export interface MemoryFile {
  readonly name: string;
  readonly bytes: Uint8Array;
}

export interface MemoryFileSystem extends FileSystem {
  /** Stores a file as another app would, also while the disk is full. */
  addFile(name: string, bytes: Uint8Array): PickedFile;
  getFile(uri: string): MemoryFile;
  setDiskFull(isDiskFull: boolean): void;
}

export function createMemoryFileSystem(): MemoryFileSystem {
  const files = new Map<string, MemoryFile>();
  let isDiskFull = false;

  function addFile(name: string, bytes: Uint8Array): PickedFile {
    const uri = `file:///cache/${encodeURIComponent(name)}`;
    files.set(uri, { name, bytes });
    return { uri, name };
  }

  function getFile(uri: string): MemoryFile {
    const file = files.get(uri);
    if (!file) throw new Error(`uri must name an existing file, received ${uri}`);
    return file;
  }

  return {
    addFile,
    getFile,
    setDiskFull(value) {
      isDiskFull = value;
    },
    async writeTemporaryFile(fileName, bytes) {
      if (isDiskFull) throw new DiskFullError();
      return addFile(fileName, bytes).uri;
    },
    async readFile(uri, maxByteCount) {
      const { bytes } = getFile(uri);
      if (bytes.length > maxByteCount) throw new FileTooLargeError(bytes.length, maxByteCount);
      return bytes;
    },
  };
}
