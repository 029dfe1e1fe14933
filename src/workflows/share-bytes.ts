import type { Services } from '@/services/services';

import { explainDiskFull } from './storage-errors';

/** With an extension and 4 bytes per character, a name stays below the usual limit of 255 bytes. */
const MAX_BASE_NAME_LENGTH = 56;

export interface SharedFile {
  readonly fileName: string;
  readonly mimeType: string;
  readonly bytes: Uint8Array;
}

/** Returns a file name from a user's text that is valid on iOS, Android, macOS and Windows. */
export function createFileName(text: string, extension: string): string {
  const words = text.replace(/[\u0000-\u001f\\/:*?"<>|\s]+/g, ' ');
  const baseName = Array.from(words).slice(0, MAX_BASE_NAME_LENGTH).join('');
  return `${baseName.replace(/^[. ]+|[. ]+$/g, '') || 'Font'}.${extension}`;
}

/** Writes `file` to the cache directory and presents the share sheet. */
export async function shareBytes(
  { fileSystem, shareSheet }: Pick<Services, 'fileSystem' | 'shareSheet'>,
  { fileName, mimeType, bytes }: SharedFile,
): Promise<void> {
  const uri = await explainDiskFull(fileSystem.writeTemporaryFile(fileName, bytes));
  await shareSheet.shareFile(uri, mimeType);
}
