/** Writes one style as the files of a UFO 3. */
import { makeUniqueGlyphName } from '../../font/glyph-names';
import type { Font, GlyphId, KerningKey } from '../../font/types';
import { scaleProgress, type Task } from '../../runtime/task';
import { LEFT_GROUP_PREFIX, RIGHT_GROUP_PREFIX, type SourceGlyph } from '../sources/types';
import { createFileNamer, markCapitals } from './file-names';
import { createFontInfo } from './font-info';
import { LIB_KEYS } from './lib-keys';
import { writePlist, writePlistInSteps, type PlistValue } from './plist';
import { writeFeatures } from './write-features';
import { writeGlif } from './write-glif';

const CREATOR = 'app.fontcreationstudio';

export type UfoFile = readonly [path: string, writeText: () => string];

type ExportedGlyphs = ReadonlyMap<GlyphId, SourceGlyph>;

function* createKerning({ kerning }: Font, glyphs: ExportedGlyphs) {
  const names = new Map<KerningKey, string>(Array.from(glyphs, ([id, { name }]) => [id, name]));
  const groups = new Map<string, string[]>();
  const usedNames = new Set<string>();
  for (const { id, name, side, glyphIds } of kerning.classes) {
    const members = glyphIds.flatMap((glyphId) => names.get(glyphId) ?? []);
    if (members.length === 0) continue;
    const prefix = side === 'left' ? LEFT_GROUP_PREFIX : RIGHT_GROUP_PREFIX;
    const groupName = makeUniqueGlyphName(prefix + name, usedNames);
    usedNames.add(groupName);
    names.set(id, groupName);
    groups.set(groupName, members);
  }

  const pairs = new Map<string, PlistValue>();
  for (const [leftKey, row] of Object.entries(kerning.pairs)) {
    const values = new Map<string, number>();
    for (const rightKey in row) {
      if (names.has(rightKey)) values.set(names.get(rightKey)!, row[rightKey]!.value);
    }
    if (names.has(leftKey) && values.size > 0) pairs.set(names.get(leftKey)!, values);
    yield 0;
  }
  return { groups, pairs };
}

function createLib(glyphs: readonly SourceGlyph[]): Map<string, PlistValue> {
  const renamed = glyphs.filter(({ name, productionName }) => name !== productionName);
  const skipped = glyphs.filter(({ isExported }) => !isExported);
  // Once a font lists any category, compilers attach marks only to the glyphs listed as bases.
  const categorized = glyphs.some(({ isMark }) => isMark) ? glyphs : [];
  const entries: [string, PlistValue, readonly SourceGlyph[]][] = [
    [LIB_KEYS.glyphOrder, glyphs.map(({ name }) => name), glyphs],
    [
      LIB_KEYS.categories,
      new Map(categorized.map(({ name, isMark }) => [name, isMark ? 'mark' : 'base'])),
      categorized,
    ],
    [
      LIB_KEYS.productionNames,
      new Map(renamed.map((one) => [one.name, one.productionName])),
      renamed,
    ],
    [LIB_KEYS.skippedGlyphs, skipped.map(({ name }) => name), skipped],
  ];
  return new Map(
    entries.filter(([, , listed]) => listed.length > 0).map(([key, value]) => [key, value]),
  );
}

/** Returns each file's path inside the UFO and its text, which is written only when asked for. */
export function* writeUfo(font: Font, glyphs: ExportedGlyphs): Task<UfoFile[]> {
  const createFileName = createFileNamer();
  const contents = new Map<string, string>();
  const glyphFiles: UfoFile[] = [];
  for (const glyph of glyphs.values()) {
    const fileName = `${createFileName(markCapitals(glyph.name))}.glif`;
    contents.set(glyph.name, fileName);
    glyphFiles.push([`glyphs/${fileName}`, () => writeGlif(glyph)]);
    yield 0;
  }
  const { groups, pairs } = yield* createKerning(font, glyphs);
  const kerningText = yield* scaleProgress(writePlistInSteps(pairs), 0, 0.6);
  const libText = yield* scaleProgress(
    writePlistInSteps(createLib([...glyphs.values()])),
    0.6,
    0.8,
  );
  const contentsText = yield* scaleProgress(writePlistInSteps(contents), 0.8, 1);
  const metaInfo = new Map<string, PlistValue>([
    ['creator', CREATOR],
    ['formatVersion', 3],
  ]);
  return [
    ['metainfo.plist', () => writePlist(metaInfo)],
    ['fontinfo.plist', () => writePlist(createFontInfo(font))],
    ['layercontents.plist', () => writePlist([['public.default', 'glyphs']])],
    ['lib.plist', () => libText],
    ['features.fea', () => writeFeatures(font, glyphs)],
    ['groups.plist', () => writePlist(groups)],
    ['kerning.plist', () => kerningText],
    ['glyphs/contents.plist', () => contentsText],
    ...glyphFiles,
  ];
}
