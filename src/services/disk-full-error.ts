export class DiskFullError extends Error {
  constructor(cause?: unknown) {
    super('The write failed because the disk is full', { cause });
    this.name = 'DiskFullError';
  }
}

/**
 * The messages of SQLITE_FULL, of ENOSPC, and of Cocoa's NSFileWriteOutOfSpaceError (640). blob-util
 * drops the cause when it cannot create a file, which in the cache directory is a lack of space.
 */
const DISK_FULL_PATTERN =
  /disk is full|ENOSPC|No space left|out of space|enough space|Code=640|could not be created/i;

/** Returns a `DiskFullError` when a native `error` reports a full disk, and `error` otherwise. */
export function classifyWriteError(error: unknown): unknown {
  return DISK_FULL_PATTERN.test(String(error)) ? new DiskFullError(error) : error;
}
