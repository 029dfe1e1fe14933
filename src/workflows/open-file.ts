/** The steps of Open file that need services. Nothing is stored until `addProjects` succeeds. */
import { MAX_FILE_BYTE_COUNT } from '@/core/formats/limits';
import {
  CANNOT_OPEN_MESSAGE,
  FILE_TOO_LARGE_CAUSE,
  openFontFile,
  readSourceMasters,
  type OpenedFile,
} from '@/core/formats/read-file';
import type { DesktopSource, SourceImport } from '@/core/formats/sources/open-source';
import type { SourceMaster } from '@/core/formats/sources/types';
import { UserError } from '@/core/runtime/user-error';
import { FileTooLargeError, type PickedFile } from '@/services/files';
import type { Services } from '@/services/services';

import { runTask, type RunTaskOptions } from './run-task';

function createImportContext({ idGenerator, clock }: Services) {
  return { createId: () => idGenerator.createId(), timestamp: clock.getTimestamp() };
}

async function readBytes({ fileSystem }: Services, uri: string): Promise<Uint8Array> {
  try {
    return await fileSystem.readFile(uri, MAX_FILE_BYTE_COUNT);
  } catch (error) {
    const cause =
      error instanceof FileTooLargeError
        ? FILE_TOO_LARGE_CAUSE
        : 'The file could not be read. If it is in cloud storage, download it first. If it is a folder, compress it and open the zip.';
    throw new UserError(CANNOT_OPEN_MESSAGE, cause);
  }
}

export async function openPickedFile(
  services: Services,
  { uri, name }: PickedFile,
  options: RunTaskOptions,
): Promise<OpenedFile> {
  const file = { name: name || 'Untitled', bytes: await readBytes(services, uri) };
  return runTask(openFontFile(file, createImportContext(services)), options);
}

export function readChosenMasters(
  services: Services,
  source: DesktopSource,
  masters: readonly SourceMaster[],
  options: RunTaskOptions,
): Promise<SourceImport> {
  return runTask(readSourceMasters(source, masters, createImportContext(services)), options);
}
