/** Reads a UFO 2 or UFO 3 directory. */
import { scaleProgress, type Task } from '../../runtime/task';
import { UserError } from '../../runtime/user-error';
import { expandIncludes, readFeatureFile } from '../sources/feature-includes';
import { addNote, type ImportNotes } from '../sources/import-notes';
import {
  getArray,
  getDictionary,
  getString,
  listStrings,
  type Dictionary,
} from '../sources/plist-values';
import {
  getBaseName,
  getDirectory,
  getFileLabel,
  removeExtension,
  type SourceFiles,
} from '../sources/source-files';
import type { SourceFont, SourceGlyph, SourceMaster } from '../sources/types';
import { readFontInfo } from './font-info';
import { LIB_KEYS, noteLibKeys } from './lib-keys';
import { readPlist } from './plist';
import { readGlif } from './read-glif';
import { readKerning } from './read-kerning';

const SUPPORTED_VERSIONS: readonly unknown[] = [2, 3];

interface Ufo {
  readonly files: SourceFiles;
  /** Empty, or ends with a slash. */
  readonly directory: string;
  readonly fontInfo: Dictionary;
  /** File names by glyph name. */
  readonly contents: Dictionary;
}

function* readRequiredPlist(files: SourceFiles, path: string): Task<unknown> {
  const text = yield* files.readText(path);
  yield 0;
  return yield* readPlist(text, getFileLabel(path));
}

function* readOptionalPlist(files: SourceFiles, path: string): Task<unknown> {
  return files.hasFile(path) ? yield* readRequiredPlist(files, path) : undefined;
}

function* readGlyphs(ufo: Ufo, lib: Dictionary, notes: ImportNotes): Task<SourceGlyph[]> {
  const { files, directory, contents } = ufo;
  const orderedNames = [...listStrings(lib[LIB_KEYS.glyphOrder]), ...Object.keys(contents)];
  const names = [...new Set(orderedNames)].filter((name) => name in contents);
  const productionNames = getDictionary(lib[LIB_KEYS.productionNames]);
  const categories = getDictionary(lib[LIB_KEYS.categories]);
  const skippedNames = new Set(listStrings(lib[LIB_KEYS.skippedGlyphs]));
  const directoryLabel = getFileLabel(`${directory}glyphs/`).replace(/\/?$/, '/');

  const glyphs: SourceGlyph[] = [];
  for (const name of names) {
    const fileName = getString(contents[name]) ?? `${name}.glif`;
    const text = yield* files.readText(`${directory}glyphs/${fileName}`);
    const progress = glyphs.length / names.length;
    const task = readGlif(text, directoryLabel + fileName, notes);
    const glyph = yield* scaleProgress(task, progress, progress);
    glyphs.push({
      name,
      productionName: getString(productionNames[name]),
      isMark: name in categories ? categories[name] === 'mark' : undefined,
      ...glyph,
      isExported: glyph.isExported && !skippedNames.has(name),
    });
    yield progress;
  }
  return glyphs;
}

function* noteOtherContent({ files, directory }: Ufo, notes: ImportNotes): Task<void> {
  const hasFilesIn = (subdirectory: string, extension: string) => {
    const prefix = `${directory}${subdirectory}/`;
    return files.paths.some((path) => path.startsWith(prefix) && path.endsWith(extension));
  };
  const layers = yield* readOptionalPlist(files, `${directory}layercontents.plist`);
  for (const [name = '', subdirectory = ''] of getArray(layers).map(listStrings)) {
    if (subdirectory !== 'glyphs' && hasFilesIn(subdirectory, '.glif')) {
      addNote(notes, 'layers', name.replace(/^public\./, ''));
    }
  }
  if (hasFilesIn('images', '') || hasFilesIn('data', '')) addNote(notes, 'editorData');
}

function* readUfo(ufo: Ufo, notes: ImportNotes): Task<SourceFont> {
  const { files, directory } = ufo;
  function* readDictionary(fileName: string, start: number, end: number): Task<Dictionary> {
    const task = readOptionalPlist(files, directory + fileName);
    return getDictionary(yield* scaleProgress(task, start, end));
  }

  const lib = yield* readDictionary('lib.plist', 0, 0.02);
  noteLibKeys(lib, Object.values(LIB_KEYS), notes);
  yield* scaleProgress(noteOtherContent(ufo, notes), 0.02, 0.02);
  const glyphs = yield* scaleProgress(readGlyphs(ufo, lib, notes), 0.02, 0.88);
  const kerningFiles = {
    groups: yield* readDictionary('groups.plist', 0.88, 0.89),
    kerning: yield* readDictionary('kerning.plist', 0.89, 0.98),
    glyphNames: new Set(Object.keys(ufo.contents)),
    fileLabel: getFileLabel(`${directory}kerning.plist`),
  };
  const kerning = yield* scaleProgress(readKerning(kerningFiles, notes), 0.98, 1);

  const featurePath = `${directory}features.fea`;
  const featureCode = files.hasFile(featurePath) ? yield* readFeatureFile(files, featurePath) : '';
  const includeDirectories = [getDirectory(directory.slice(0, -1)), directory];
  return {
    ...readFontInfo(ufo.fontInfo, getFileLabel(`${directory}fontinfo.plist`), notes),
    ...kerning,
    glyphs,
    featureCode: expandIncludes(featureCode, files, includeDirectories, notes),
  };
}

/** `archiveName` names a UFO whose files lie at the top of the zip. */
export function* openUfo(
  files: SourceFiles,
  directory: string,
  archiveName: string,
): Task<SourceMaster> {
  const fileName = getBaseName(directory) || archiveName;
  const metaInfo = getDictionary(yield* readRequiredPlist(files, `${directory}metainfo.plist`));
  if (!SUPPORTED_VERSIONS.includes(metaInfo.formatVersion)) {
    throw new UserError(
      `${fileName} uses UFO version ${String(Number(metaInfo.formatVersion) || 'unknown')}`,
      'This app opens UFO 2 and UFO 3. Save it as one of those and retry.',
    );
  }
  const fontInfo = getDictionary(yield* readOptionalPlist(files, `${directory}fontinfo.plist`));
  const contentsPath = `${directory}glyphs/contents.plist`;
  const contents = getDictionary(yield* readRequiredPlist(files, contentsPath));
  const [fileFamilyName = '', ...fileStyleWords] = removeExtension(fileName).split('-');
  return {
    familyName: getString(fontInfo.familyName) ?? fileFamilyName,
    styleName: getString(fontInfo.styleName) ?? fileStyleWords.join(' '),
    fileName,
    glyphCount: Object.keys(contents).length,
    source: undefined,
    readFont: (notes) => readUfo({ files, directory, fontInfo, contents }, notes),
  };
}
