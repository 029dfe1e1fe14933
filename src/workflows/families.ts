import { clearDrawings, compareStyles, copyProject, nameStyle } from '@/core/font/family';
import { updateSettings } from '@/core/font/settings-edits';
import type { Font, ProjectId } from '@/core/font/types';
import type { Services } from '@/services/services';
import type { ProjectLibrary, ProjectSummary } from '@/store/types';

import { explainDiskFull } from './storage-errors';

/** The styles of one family, lightest first. */
export function listFamilyStyles(
  summaries: readonly ProjectSummary[],
  familyId: string,
): ProjectSummary[] {
  return summaries.filter((summary) => summary.familyId === familyId).sort(compareStyles);
}

/** The most recently edited family comes first. */
export function groupByFamily(summaries: readonly ProjectSummary[]): ProjectSummary[][] {
  const newestFirst = [...summaries]
    .reverse()
    .sort((first, second) => second.updatedAt - first.updatedAt);
  const familyIds = new Set(newestFirst.map((summary) => summary.familyId));
  return [...familyIds].map((familyId) => listFamilyStyles(summaries, familyId));
}

export function listFamilyStyleIds(library: ProjectLibrary, familyId: string): ProjectId[] {
  return listFamilyStyles(library.getState().summaries, familyId).map(({ id }) => id);
}

/** Includes unsaved edits. */
export function readFamilyFonts(library: ProjectLibrary, familyId: string): Promise<Font[]> {
  return Promise.all(listFamilyStyleIds(library, familyId).map(library.readFont));
}

/** Renames every style of the family; the change is saved in one transaction. */
export function renameFamily(
  library: ProjectLibrary,
  familyId: string,
  familyName: string,
): Promise<void> {
  return library.editProjects(listFamilyStyleIds(library, familyId), (font) =>
    font.familyName === familyName ? font : { ...font, familyName },
  );
}

export interface NewStyle {
  readonly sourceId: ProjectId;
  readonly styleName: string;
  /** Otherwise the glyphs start empty, with the source style faintly behind them. */
  readonly copiesDrawings: boolean;
}

export async function addStyle(
  library: ProjectLibrary,
  { clock, idGenerator }: Services,
  { sourceId, styleName, copiesDrawings }: NewStyle,
): Promise<Font> {
  const copy = copyProject(
    await library.readFont(sourceId),
    idGenerator.createId(),
    clock.getTimestamp(),
  );
  const font = nameStyle(
    copiesDrawings ? copy : updateSettings(clearDrawings(copy), { backgroundStyleId: sourceId }),
    styleName,
  );
  await explainDiskFull(library.addProjects([font]));
  return font;
}
