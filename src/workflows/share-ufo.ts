import { writeUfoArchive } from '@/core/formats/ufo/write-ufo-archive';
import type { Services } from '@/services/services';
import type { ProjectLibrary } from '@/store/types';

import { readFamilyFonts } from './families';
import { runTask, type RunTaskOptions } from './run-task';
import { shareBytes } from './share-bytes';

/** Shares every style of the family as one zip of UFOs. */
export async function shareFamilyAsUfo(
  services: Services,
  library: ProjectLibrary,
  familyId: string,
  options: RunTaskOptions,
): Promise<void> {
  const fonts = await readFamilyFonts(library, familyId);
  const archive = await runTask(writeUfoArchive(fonts), options);
  await shareBytes(services, { ...archive, mimeType: 'application/zip' });
}
