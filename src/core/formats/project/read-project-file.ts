import * as v from 'valibot';

import { listReferenceProblems } from '../../font/check-references';
import type { Font, Glyph, GlyphId, KerningKey, KerningPair } from '../../font/types';
import { scaleProgress, type Task } from '../../runtime/task';
import { MAX_FILE_BYTE_COUNT } from '../limits';
import { openZip, ZipError, type ZipArchive, type ZipEntry } from '../zip';
import { glyphSchema } from './glyph-schema';
import { parseJsonEntry, validateJsonEntry } from './json-entry';
import { FORMAT_VERSION, getPartName, MANIFEST_ENTRY_NAME, type PartKind } from './layout';
import { MAX_GLYPH_COUNT, PROJECT_ZIP_LIMITS } from './limits';
import { kerningPairSchema, manifestSchema, versionSchema, type Manifest } from './manifest-schema';
import { ProjectFileError } from './project-errors';

type ReadJson = (entryName: string) => Task<unknown>;

export function isProjectArchive(archive: ZipArchive): boolean {
  return archive.entries.some((entry) => entry.name === MANIFEST_ENTRY_NAME);
}

function createJsonReader(archive: ZipArchive): ReadJson {
  const totalByteCount = archive.entries.reduce((sum, entry) => sum + entry.byteCount, 0);
  if (totalByteCount > PROJECT_ZIP_LIMITS.maxTotalByteCount) {
    throw new ProjectFileError('tooLarge', `The entries hold ${totalByteCount} bytes`);
  }
  const entries = new Map<string, ZipEntry>(archive.entries.map((entry) => [entry.name, entry]));
  let readByteCount = 0;
  return function* readJson(entryName) {
    const entry = entries.get(entryName);
    if (!entry) throw new ProjectFileError('damaged', `Entry ${entryName} is missing`);
    const start = readByteCount / (totalByteCount || 1);
    readByteCount += entry.byteCount;
    const end = readByteCount / (totalByteCount || 1);
    const bytes = yield* scaleProgress(archive.extractEntry(entry), start, end);
    yield end;
    return parseJsonEntry(entryName, bytes);
  };
}

function* readManifest(readJson: ReadJson): Task<Manifest> {
  const json = yield* readJson(MANIFEST_ENTRY_NAME);
  const { formatVersion } = validateJsonEntry(MANIFEST_ENTRY_NAME, versionSchema, json);
  if (formatVersion !== FORMAT_VERSION) {
    throw new ProjectFileError(
      'unknownVersion',
      `formatVersion must be ${FORMAT_VERSION}, received ${formatVersion}`,
    );
  }
  return validateJsonEntry(MANIFEST_ENTRY_NAME, manifestSchema, json);
}

function* readStyle(
  readJson: ReadJson,
  family: Manifest['family'],
  { partCounts, kerningClasses, ...fields }: Manifest['styles'][number],
  styleIndex: number,
): Task<Font> {
  function* readParts<Item>(
    kind: PartKind,
    itemSchema: v.GenericSchema<unknown, Item>,
    addItem: (item: Item) => void,
  ): Task<void> {
    for (let partIndex = 0; partIndex < partCounts[kind]; partIndex += 1) {
      const entryName = getPartName(styleIndex, kind, partIndex);
      validateJsonEntry(entryName, v.array(itemSchema), yield* readJson(entryName)).forEach(
        addItem,
      );
    }
  }

  const glyphs: Record<GlyphId, Glyph> = {};
  let glyphCount = 0;
  yield* readParts('glyphs', glyphSchema, (glyph) => {
    if (glyphs[glyph.id]) throw new ProjectFileError('damaged', `Glyph ${glyph.id} is repeated`);
    glyphs[glyph.id] = glyph;
    glyphCount += 1;
    if (glyphCount > MAX_GLYPH_COUNT) {
      throw new ProjectFileError(
        'tooLarge',
        `Style ${styleIndex} exceeds ${MAX_GLYPH_COUNT} glyphs`,
      );
    }
  });

  const pairs: Record<KerningKey, Record<KerningKey, KerningPair>> = {};
  yield* readParts('kerning', kerningPairSchema, ([leftKey, rightKey, value, origin, isLocked]) => {
    (pairs[leftKey] ??= {})[rightKey] = { value, origin, isLocked };
  });

  const kerning = { classes: kerningClasses, pairs };
  const font = { ...fields, familyId: family.id, familyName: family.name, glyphs, kerning };
  const [problem] = listReferenceProblems(font);
  if (problem) throw new ProjectFileError('damaged', problem.message);
  return font;
}

/**
 * Returns the styles of a `.fontstudio` file with the IDs that they were saved with; store them
 * through `assignNewIds`. Throws `ProjectFileError`.
 */
export function* readProjectFile(bytes: Uint8Array): Task<Font[]> {
  if (bytes.length > MAX_FILE_BYTE_COUNT) {
    throw new ProjectFileError('tooLarge', `The file holds ${bytes.length} bytes`);
  }
  try {
    const readJson = createJsonReader(openZip(bytes, PROJECT_ZIP_LIMITS));
    const { family, styles } = yield* readManifest(readJson);
    const fonts: Font[] = [];
    for (const [index, style] of styles.entries()) {
      fonts.push(yield* readStyle(readJson, family, style, index));
    }
    return fonts;
  } catch (error) {
    if (!(error instanceof ZipError)) throw error;
    throw new ProjectFileError(error.reason === 'tooLarge' ? 'tooLarge' : 'damaged', error.message);
  }
}
