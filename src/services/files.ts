export class FileTooLargeError extends Error {
  constructor(byteCount: number, maxByteCount: number) {
    super(`File size must be at most ${maxByteCount} bytes, received ${byteCount}`);
    this.name = 'FileTooLargeError';
  }
}

export interface FileSystem {
  /**
   * Writes `bytes` to the cache directory and returns the file's URI. `fileName` must not contain
   * a path separator. Rejects with `DiskFullError` when the disk is full.
   */
  writeTemporaryFile(fileName: string, bytes: Uint8Array): Promise<string>;
  /**
   * Reads a picked or incoming `file:` or `content:` URI. Rejects with `FileTooLargeError`, before
   * loading anything into memory, when the file is larger than `maxByteCount`. Read an incoming
   * file once: the app's temporary copy of it is then deleted.
   */
  readFile(uri: string, maxByteCount: number): Promise<Uint8Array>;
}

export interface PickedFile {
  readonly uri: string;
  /** Android may report a name without an extension, so identify a file by its content. */
  readonly name: string;
}

export interface FilePicker {
  /** Resolves to `null` when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
}

export interface ShareSheet {
  /** Resolves when the sheet closes. Neither platform reports whether the user shared the file. */
  shareFile(uri: string, mimeType: string): Promise<void>;
}
