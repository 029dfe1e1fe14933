/** Reads the font info, kerning and feature code that apply to one master. */
import { scaleProgress, type Task } from '../../runtime/task';
import { expandIncludes } from '../sources/feature-includes';
import { addNote, type ImportNotes } from '../sources/import-notes';
import {
  getArray,
  getDictionary,
  getNumber,
  getString,
  listDictionaries,
  requireNumber,
  type Dictionary,
} from '../sources/plist-values';
import type { SourceFiles } from '../sources/source-files';
import {
  LEFT_GROUP_PREFIX,
  RIGHT_GROUP_PREFIX,
  type SourceFont,
  type SourceKerningPair,
} from '../sources/types';
import { formatVersion } from '../sources/version';
import {
  findParameter,
  findText,
  getLocalizedText,
  isEnabled,
  type GlyphsDocument,
} from './document';
import { readMasterGlyphs } from './read-glyphs';

/** Where `include` statements are looked up. */
export interface DocumentLocation {
  readonly files: SourceFiles | null;
  readonly directory: string;
}

const HINT_KEYS = ['alignmentZones', 'horizontalStems', 'verticalStems', 'stemValues'];

/** Format 2 has a key per metric. Format 3 has one list of types, and per master one of values. */
function readMetric(document: GlyphsDocument, master: Dictionary, key: string, type: string) {
  const { root, fileName } = document;
  if (document.formatVersion === 2) return getNumber(master[key], fileName);
  const index = getArray(root.metrics)
    .map(getDictionary)
    .findIndex((metric) => (metric.type ?? metric.name) === type && metric.filter === undefined);
  if (index < 0) return undefined;
  return requireNumber(getDictionary(getArray(master.metricValues)[index]).pos ?? 0, fileName);
}

/** Degrees counter-clockwise from the vertical, where Glyphs counts clockwise. */
export function readItalicAngle(document: GlyphsDocument, master: Dictionary): number {
  return 0 - (readMetric(document, master, 'italicAngle', 'italic angle') ?? 0);
}

/** A master can take its advances and kerning from another one. */
function findMetricsMasterId({ root }: GlyphsDocument, master: Dictionary): string {
  const masters = listDictionaries(root.fontMaster);
  const link = findParameter(master, 'Link Metrics With Master');
  const linkedMaster =
    findParameter(master, 'Link Metrics With First Master') === '1'
      ? masters[0]
      : masters.find(({ id, name }) => link !== undefined && (id === link || name === link));
  return getString((linkedMaster ?? master).id) ?? '';
}

function readKerningGroups({ glyphs }: GlyphsDocument): Map<string, string[]> {
  const groups = new Map<string, string[]>();
  const addMember = (prefix: string, group: unknown, glyphName: unknown) => {
    if (!getString(group)) return;
    const groupName = prefix + String(group);
    if (!groups.has(groupName)) groups.set(groupName, []);
    groups.get(groupName)!.push(getString(glyphName) ?? '');
  };
  // A glyph's right side is what kerns when it is on the left of a pair.
  for (const glyph of glyphs) {
    addMember(LEFT_GROUP_PREFIX, glyph.kernRight ?? glyph.rightKerningGroup, glyph.glyphname);
    addMember(RIGHT_GROUP_PREFIX, glyph.kernLeft ?? glyph.leftKerningGroup, glyph.glyphname);
  }
  return groups;
}

function* readKerningPairs(
  document: GlyphsDocument,
  master: Dictionary,
): Task<SourceKerningPair[]> {
  const { root, fileName } = document;
  const kerningByMaster = getDictionary(root.kerningLTR ?? root.kerning);
  const rows = getDictionary(kerningByMaster[findMetricsMasterId(document, master)]);
  const pairs: SourceKerningPair[] = [];
  for (const leftName in rows) {
    const left = leftName.replace('@MMK_L_', LEFT_GROUP_PREFIX);
    const row = getDictionary(rows[leftName]);
    for (const rightName in row) {
      const right = rightName.replace('@MMK_R_', RIGHT_GROUP_PREFIX);
      pairs.push([left, right, requireNumber(row[rightName], fileName)]);
    }
    yield 1;
  }
  return pairs;
}

/** Format 2 names a stylistic set in its notes, as `Name: Round dots`. */
function formatFeature(feature: Dictionary): string {
  const tag = getString(feature.tag) ?? getString(feature.name) ?? '';
  const label =
    getLocalizedText(feature.labels) ?? /^Name: *(.+)$/m.exec(getString(feature.notes) ?? '')?.[1];
  const escapedLabel = label?.replace(/\\/g, '\\005c').replace(/"/g, '\\0022');
  const names = escapedLabel ? `featureNames { name "${escapedLabel}"; };\n` : '';
  return `feature ${tag} {\n${names}${getString(feature.code) ?? ''}\n} ${tag};`;
}

function assembleFeatureCode({ root }: GlyphsDocument): string {
  const listEnabled = (value: unknown) => listDictionaries(value).filter(isEnabled);
  return [
    ...listEnabled(root.classes).map(
      ({ name, code }) => `@${getString(name) ?? ''} = [${getString(code) ?? ''}\n];`,
    ),
    ...listEnabled(root.featurePrefixes).map(({ code }) => getString(code) ?? ''),
    ...listEnabled(root.features).map(formatFeature),
  ].join('\n');
}

function noteOtherContent({ root }: GlyphsDocument, master: Dictionary, notes: ImportNotes): void {
  // Every Glyphs file has a creation date, and most have a vendor and export settings.
  addNote(notes, 'fontInfo');
  if (HINT_KEYS.some((key) => key in master)) addNote(notes, 'hints');
  if ('guides' in master || 'guideLines' in master || 'note' in root) addNote(notes, 'editorData');
  if (['kerningRTL', 'kerningVertical', 'vertKerning'].some((key) => key in root)) {
    addNote(notes, 'directionalKerning');
  }
}

export function* readMaster(
  document: GlyphsDocument,
  master: Dictionary,
  { files, directory }: DocumentLocation,
  notes: ImportNotes,
): Task<SourceFont> {
  const { root, fileName } = document;
  const readNumber = (value: unknown) => getNumber(value, fileName);
  const readParameter = (name: string) =>
    readNumber(findParameter(master, name) ?? findParameter(root, name));
  const masterIds = { outlines: master.id, metrics: findMetricsMasterId(document, master) };
  noteOtherContent(document, master, notes);
  return {
    info: {
      version: formatVersion(readNumber(root.versionMajor), readNumber(root.versionMinor)),
      designer: findText(root, 'designer') ?? '',
      copyright: findText(root, 'copyright') ?? '',
      license: findText(root, 'license') ?? findText(root, 'openTypeNameLicense') ?? '',
      licenseUrl: findText(root, 'licenseURL') ?? findText(root, 'openTypeNameLicenseURL') ?? '',
    },
    metrics: {
      unitsPerEm: readNumber(root.unitsPerEm),
      ascender: readMetric(document, master, 'ascender', 'ascender'),
      descender: readMetric(document, master, 'descender', 'descender'),
      xHeight: readMetric(document, master, 'xHeight', 'x-height'),
      capHeight: readMetric(document, master, 'capHeight', 'cap height'),
      lineGap: readParameter('typoLineGap') ?? readParameter('hheaLineGap'),
    },
    weightClass: undefined,
    italicAngle: readItalicAngle(document, master),
    glyphs: yield* scaleProgress(readMasterGlyphs(document, masterIds, notes), 0, 0.98),
    kerningGroups: readKerningGroups(document),
    kerningPairs: yield* readKerningPairs(document, master),
    featureCode: expandIncludes(assembleFeatureCode(document), files, [directory], notes),
  };
}
