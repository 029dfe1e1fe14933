import { copyProject } from '@/core/font/family';
import type { Font, ProjectId } from '@/core/font/types';
import { deriveStyle, type DerivedStyle } from '@/core/styling/derive-style';
import type { Services } from '@/services/services';
import type { ProjectLibrary } from '@/store/types';

import { runTask, type RunTaskOptions } from './run-task';
import { explainDiskFull } from './storage-errors';

export interface DerivedStyleRequest {
  readonly font: Font;
  readonly style: DerivedStyle;
  /** The project to overwrite, or `null` to add one to the family. */
  readonly replacedId: ProjectId | null;
}

/** Makes the bold or the italic of `font` and stores it as a linked style. */
export async function saveDerivedStyle(
  library: ProjectLibrary,
  { clock, idGenerator }: Services,
  { font, style, replacedId }: DerivedStyleRequest,
  options: RunTaskOptions,
): Promise<Font> {
  const derivedFont = copyProject(
    await runTask(deriveStyle(font, style), options),
    replacedId ?? idGenerator.createId(),
    clock.getTimestamp(),
  );
  await explainDiskFull(
    replacedId === null
      ? library.addProjects([derivedFont])
      : library.editProjects([replacedId], ({ createdAt }) => ({ ...derivedFont, createdAt })),
  );
  return derivedFont;
}
