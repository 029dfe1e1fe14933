/** Lists the masters of a desktop source, and imports a selection of them. */
import type { Font, ProjectId } from '../../font/types';
import { scaleProgress, type Task } from '../../runtime/task';
import { UserError } from '../../runtime/user-error';
import { readGlyphsDocument, readGlyphsPackage } from '../glyphs/document';
import { listGlyphsMasters } from '../glyphs/list-glyphs-masters';
import { listUfoMasters } from '../ufo/list-ufo-masters';
import type { ZipArchive } from '../zip';
import { importMaster } from './convert-font';
import { copyNotes, type ImportNotes } from './import-notes';
import { MAX_MASTER_COUNT } from './limits';
import { unifyMasterNames } from './master-names';
import {
  decodeText,
  getBaseName,
  getDirectory,
  openSourceFiles,
  type SourceFiles,
} from './source-files';
import type { SourceMaster } from './types';

export interface DesktopSource {
  readonly masters: readonly SourceMaster[];
  /** What is left out whichever masters are imported. */
  readonly notes: ImportNotes;
}

export interface ImportContext {
  readonly createId: () => ProjectId;
  /** Milliseconds since the Unix epoch. */
  readonly timestamp: number;
}

export interface SourceImport {
  readonly fonts: readonly Font[];
  readonly notes: ImportNotes;
}

export function* openGlyphsFile(bytes: Uint8Array, fileName: string): Task<DesktopSource> {
  const notes: ImportNotes = new Map();
  const document = yield* readGlyphsDocument(decodeText(bytes, fileName), fileName);
  const masters = listGlyphsMasters(document, { files: null, directory: '' }, notes);
  return { masters: unifyMasterNames(masters), notes };
}

function* listZippedGlyphsMasters(
  files: SourceFiles,
  archiveName: string,
  notes: ImportNotes,
): Task<SourceMaster[]> {
  const filePaths = files.paths.filter((path) => /\.glyphs$/i.test(path));
  const packageDirectories = files.paths
    .filter((path) => path.endsWith('.glyph'))
    .map((path) => getDirectory(getDirectory(path).slice(0, -1)));
  const paths = [...filePaths, ...new Set(packageDirectories)];

  function* readDocument(path: string) {
    return filePaths.includes(path)
      ? yield* readGlyphsDocument(yield* files.readText(path), getBaseName(path))
      : yield* readGlyphsPackage(files, path, archiveName);
  }

  const masters: SourceMaster[] = [];
  for (const [index, path] of paths.entries()) {
    const start = index / paths.length;
    const document = yield* scaleProgress(readDocument(path), start, start + 1 / paths.length);
    const directory = getDirectory(path.replace(/\/$/, ''));
    masters.push(...listGlyphsMasters(document, { files, directory }, notes));
    if (masters.length > MAX_MASTER_COUNT) break;
  }
  return masters;
}

export function* openSourceArchive(zip: ZipArchive, fileName: string): Task<DesktopSource> {
  const notes: ImportNotes = new Map();
  const files = yield* openSourceFiles(zip);
  const masters = [
    ...(yield* scaleProgress(listUfoMasters(files, fileName, notes), 0, 0.2)),
    ...(yield* scaleProgress(listZippedGlyphsMasters(files, fileName, notes), 0.2, 1)),
  ];
  if (masters.length > MAX_MASTER_COUNT) {
    throw new UserError(`This zip has more than ${MAX_MASTER_COUNT} fonts`);
  }
  return { masters: unifyMasterNames(masters), notes };
}

/** Masters with the same family name become linked styles. Every ID is new. */
export function* importMasters(
  source: DesktopSource,
  masters: readonly SourceMaster[],
  { createId, timestamp }: ImportContext,
): Task<SourceImport> {
  const notes = copyNotes(source.notes);
  const familyIds = new Map<string, string>();
  const fonts: Font[] = [];
  for (const master of masters) {
    const familyId = familyIds.get(master.familyName) ?? createId();
    familyIds.set(master.familyName, familyId);
    const task = importMaster(master, { id: createId(), familyId, createdAt: timestamp }, notes);
    const start = fonts.length / masters.length;
    fonts.push(yield* scaleProgress(task, start, start + 1 / masters.length));
  }
  return { fonts, notes };
}
