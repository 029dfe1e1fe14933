/** A parsed Glyphs file, and the accessors that hide the differences between formats 2 and 3. */
import { scaleProgress, type Task } from '../../runtime/task';
import { UserError } from '../../runtime/user-error';
import {
  getDictionary,
  getString,
  listDictionaries,
  listStrings,
  type Dictionary,
} from '../sources/plist-values';
import { getBaseName, getFileLabel, type SourceFiles } from '../sources/source-files';
import { readOpenStep } from './openstep';

export interface GlyphsDocument {
  readonly fileName: string;
  readonly formatVersion: 2 | 3;
  readonly root: Dictionary;
  readonly glyphs: readonly Dictionary[];
}

export function* readGlyphsDocument(text: string, fileName: string): Task<GlyphsDocument> {
  const root = getDictionary(yield* readOpenStep(text, fileName));
  const version = getString(root['.formatVersion']) ?? '2';
  if (version !== '2' && version !== '3') {
    throw new UserError(
      `${fileName} uses Glyphs format version ${version.slice(0, 10)}`,
      'This app opens formats 2 and 3. In Glyphs, choose one under Font Info > Other, and retry.',
    );
  }
  const formatVersion = version === '2' ? 2 : 3;
  return { fileName, formatVersion, root, glyphs: listDictionaries(root.glyphs) };
}

/** A .glyphspackage is the same document with one file per glyph. `directory` holds its files. */
export function* readGlyphsPackage(
  files: SourceFiles,
  directory: string,
  archiveName: string,
): Task<GlyphsDocument> {
  function* readFile(path: string): Task<unknown> {
    return yield* readOpenStep(yield* files.readText(path), getFileLabel(path));
  }

  const fontInfo = yield* files.readText(`${directory}fontinfo.plist`);
  const fileName = getBaseName(directory) || archiveName;
  const document = yield* scaleProgress(readGlyphsDocument(fontInfo, fileName), 0, 0.1);
  const orderPath = `${directory}order.plist`;
  const order = files.hasFile(orderPath) ? yield* scaleProgress(readFile(orderPath), 0.1, 0.1) : [];

  const glyphsByName = new Map<unknown, Dictionary | null>(
    listStrings(order).map((name) => [name, null]),
  );
  const paths = files.paths.filter(
    (path) => path.startsWith(`${directory}glyphs/`) && path.endsWith('.glyph'),
  );
  for (const [index, path] of paths.entries()) {
    const progress = 0.1 + (0.9 * index) / paths.length;
    const glyph = getDictionary(yield* scaleProgress(readFile(path), progress, progress));
    glyphsByName.set(glyph.glyphname, glyph);
    yield progress;
  }
  return { ...document, glyphs: [...glyphsByName.values()].filter((glyph) => glyph !== null) };
}

export function isEnabled(item: Dictionary): boolean {
  return item.disabled !== '1';
}

export function findParameter(owner: Dictionary, name: string): unknown {
  return listDictionaries(owner.customParameters).find(
    (parameter) => parameter.name === name && isEnabled(parameter),
  )?.value;
}

/** Picks the default or the English value from a list of `{ language, value }`. */
export function getLocalizedText(values: unknown): string | undefined {
  const items = listDictionaries(values);
  const item = items.find(({ language }) => language === 'dflt' || language === 'ENG') ?? items[0];
  return getString(item?.value);
}

/** Format 3 lists a text under `properties`, in the plural when it can be localized. */
export function findText(owner: Dictionary, name: string): string | undefined {
  const property = listDictionaries(owner.properties).find(
    ({ key }) => key === name || key === `${name}s`,
  );
  return (
    getString(property?.value) ??
    getLocalizedText(property?.values) ??
    getString(owner[name]) ??
    getString(findParameter(owner, name))
  );
}
