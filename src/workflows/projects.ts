import { createFont, type NewFontOptions } from '@/core/font/create-font';
import { copyProject, makeUniqueName, nameStyle } from '@/core/font/family';
import { updateSettings } from '@/core/font/settings-edits';
import type { Font, ProjectId } from '@/core/font/types';
import { createSampleFont } from '@/core/sample/create-sample-font';
import type { Services } from '@/services/services';
import type { ProjectLibrary, ProjectSummary } from '@/store/types';

import { renameFamily } from './families';
import { runTask, type RunTaskOptions } from './run-task';
import { explainDiskFull } from './storage-errors';

export type NewProject = Pick<NewFontOptions, 'familyName' | 'styleName' | 'characterSets'>;
export type ProjectNames = Pick<Font, 'familyName' | 'styleName'>;

async function storeProject(library: ProjectLibrary, font: Font): Promise<Font> {
  await explainDiskFull(library.addProjects([font]));
  return font;
}

export function createProject(
  library: ProjectLibrary,
  { clock, idGenerator }: Services,
  project: NewProject,
): Promise<Font> {
  const font = createFont({
    ...project,
    id: idGenerator.createId(),
    timestamp: clock.getTimestamp(),
  });
  return storeProject(library, font);
}

export async function createSampleProject(
  library: ProjectLibrary,
  { clock, idGenerator }: Services,
  options: RunTaskOptions,
): Promise<Font> {
  const task = createSampleFont({ id: idGenerator.createId(), timestamp: clock.getTimestamp() });
  return storeProject(library, await runTask(task, options));
}

/** The copy is a family of its own, with another name, so that both fonts can be installed. */
export async function duplicateProject(
  library: ProjectLibrary,
  { clock, idGenerator }: Services,
  projectId: ProjectId,
): Promise<Font> {
  const copy = copyProject(
    await library.readFont(projectId),
    idGenerator.createId(),
    clock.getTimestamp(),
  );
  const usedNames = library.getState().summaries.map((summary) => summary.familyName);
  const familyName = makeUniqueName(copy.familyName, usedNames).trim();
  return storeProject(
    library,
    updateSettings({ ...copy, familyId: copy.id, familyName }, { backgroundStyleId: null }),
  );
}

export async function renameProject(
  library: ProjectLibrary,
  project: ProjectSummary,
  { familyName, styleName }: ProjectNames,
): Promise<void> {
  if (familyName !== project.familyName) await renameFamily(library, project.familyId, familyName);
  if (styleName !== project.styleName)
    await library.editProjects([project.id], (font) => nameStyle(font, styleName));
}
