import type { Font, ProjectId } from '@/core/font/types';
import { PROJECT_FILE_EXTENSION, PROJECT_MIME_TYPE } from '@/core/formats/project/layout';
import { writeProjectFile } from '@/core/formats/project/write-project-file';
import type { Services } from '@/services/services';
import type { ProjectLibrary } from '@/store/types';

import { runTask, type RunTaskOptions } from './run-task';
import { createFileName, shareBytes } from './share-bytes';

/** Shares the styles `projectIds` of one family from memory, so unsaved edits are included. */
export async function shareProjectFile(
  library: ProjectLibrary,
  services: Services,
  projectIds: readonly ProjectId[],
  options: RunTaskOptions,
): Promise<void> {
  const fonts = await Promise.all(projectIds.map(library.readFont));
  const bytes = await runTask(writeProjectFile(fonts), options);
  const { familyName, styleName } = fonts[0] as Font;
  const name = fonts.length > 1 ? familyName : `${familyName} ${styleName}`;
  await shareBytes(services, {
    fileName: createFileName(name, PROJECT_FILE_EXTENSION),
    mimeType: PROJECT_MIME_TYPE,
    bytes,
  });
}
