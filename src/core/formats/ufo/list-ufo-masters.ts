/** Finds the UFOs in a zip, and places those that a designspace names. */
import { scaleProgress, type Task } from '../../runtime/task';
import { UserError } from '../../runtime/user-error';
import { addNote, type ImportNotes } from '../sources/import-notes';
import { MAX_MASTER_COUNT } from '../sources/limits';
import {
  foldPath,
  getBaseName,
  getDirectory,
  resolvePath,
  type SourceFiles,
} from '../sources/source-files';
import type { SourceMaster } from '../sources/types';
import {
  readDesignspace,
  type DesignspaceDocument,
  type DesignspaceSource,
} from './read-designspace';
import { openUfo } from './read-ufo';

interface Placement {
  readonly document: DesignspaceDocument;
  readonly source: DesignspaceSource;
}

/** Also lists a UFO that lacks its metainfo.plist, so that opening it names that cause. */
function listUfoDirectories({ paths }: SourceFiles): string[] {
  const directories = paths.map((path) =>
    path.endsWith('.plist')
      ? /^(|.*\/)(?:metainfo|glyphs\/contents)\.plist$/.exec(path)?.[1]
      : undefined,
  );
  return [...new Set(directories.filter((directory) => directory !== undefined))];
}

/** People often zip a designspace and its UFOs side by side, wherever those were on disk. */
function findUfoDirectory(directories: readonly string[], path: string): string | undefined {
  const prefix = foldPath(`${path}/`);
  const baseName = foldPath(getBaseName(path));
  return (
    directories.find((directory) => foldPath(directory).startsWith(prefix)) ??
    directories.find((directory) => foldPath(getBaseName(directory)) === baseName)
  );
}

/** Returns placements by UFO directory. Of two designspaces with one UFO, the larger places it. */
function* readPlacements(
  files: SourceFiles,
  directories: readonly string[],
  notes: ImportNotes,
): Task<Map<string, Placement>> {
  const documents: { path: string; document: DesignspaceDocument }[] = [];
  for (const path of files.paths.filter((one) => /\.designspace$/i.test(one))) {
    const task = readDesignspace(yield* files.readText(path), getBaseName(path));
    documents.push({ path, document: yield* task });
    addNote(notes, 'interpolation');
  }
  documents.sort(
    (first, second) =>
      second.document.sources.length - first.document.sources.length ||
      (first.path < second.path ? -1 : 1),
  );

  const placements = new Map<string, Placement>();
  for (const { path, document } of documents) {
    for (const source of document.sources) {
      const directory = findUfoDirectory(directories, resolvePath(getDirectory(path), source.path));
      if (directory === undefined) addNote(notes, 'missingFiles', getBaseName(source.path));
      else if (!placements.has(directory)) placements.set(directory, { document, source });
      yield 1;
    }
  }
  return placements;
}

function locateMaster(master: SourceMaster, { document, source }: Placement): SourceMaster {
  const { designspace, skippedGlyphNames } = document;
  return {
    ...master,
    styleName: source.styleName ?? master.styleName,
    source: { designspace, location: source.location },
    *readFont(notes) {
      const font = yield* master.readFont(notes);
      const glyphs = font.glyphs.map((glyph) =>
        skippedGlyphNames.has(glyph.name) ? { ...glyph, isExported: false } : glyph,
      );
      return { ...font, glyphs };
    },
  };
}

/** The masters of each designspace come first, in its order. */
export function* listUfoMasters(
  files: SourceFiles,
  archiveName: string,
  notes: ImportNotes,
): Task<SourceMaster[]> {
  const directories = listUfoDirectories(files);
  if (directories.length > MAX_MASTER_COUNT) {
    throw new UserError(`This zip has more than ${MAX_MASTER_COUNT} fonts`);
  }
  yield 0;
  const placements = yield* scaleProgress(readPlacements(files, directories, notes), 0, 0.1);
  const masters: SourceMaster[] = [];
  for (const directory of new Set([...placements.keys(), ...directories])) {
    const progress = 0.1 + (0.9 * masters.length) / directories.length;
    const master = yield* scaleProgress(openUfo(files, directory, archiveName), progress, progress);
    const placement = placements.get(directory);
    masters.push(placement ? locateMaster(master, placement) : master);
  }
  return masters;
}
