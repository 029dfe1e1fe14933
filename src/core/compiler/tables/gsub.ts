/** Ligatures, alternates and contextual forms. OpenType: "GSUB — Glyph Substitution Table". */
import type { GlyphId } from '../../font/types';
import { memoizeByIdentity } from '../../runtime/memoize';
import { scaleProgress, type Task } from '../../runtime/task';
import type {
  ContextRule,
  LayoutRules,
  LigatureLookup,
  SubstitutionLookup,
} from '../../shaping/types';
import { packTable, packTables, splitIntoSubtables, type Field } from '../binary/offset-table';
import type { Words } from '../binary/words';
import { packCoverage, packEntryCoverage } from '../layout/coverage';
import {
  getGlyphIndex,
  indexEntries,
  listSortedIndices,
  type GlyphIndices,
} from '../layout/glyph-indices';
import { IGNORE_MARKS, writeLayoutTable, type Lookup } from '../layout/layout-table';
import { mapInSteps } from '../map-in-steps';
import { FIRST_FEATURE_NAME_ID } from './name';

const LOOKUP_TYPES = { single: 1, multiple: 2, alternate: 3, ligature: 4, context: 6 } as const;
const EXTENSION_LOOKUP_TYPE = 7;

function countChildWords(field: Field): number {
  return typeof field === 'number' ? 0 : field.length;
}

/** Lookup types 1 to 4 all have a format, a coverage table and one field per covered glyph. */
function packCoveredFields<Value>(
  format: number,
  values: ReadonlyMap<GlyphId, Value>,
  indices: GlyphIndices,
  packValue: (value: Value) => Field,
): Words[] {
  const entries = indexEntries(indices, values).map(({ glyphIndex, value }) => ({
    glyphIndex,
    value: packValue(value),
  }));
  return splitIntoSubtables(entries, ({ value }) => 2 + countChildWords(value)).map((group) =>
    packTable([format, packEntryCoverage(group), group.length, ...group.map(({ value }) => value)]),
  );
}

function packLigatureSubtables({ rules }: LigatureLookup, indices: GlyphIndices): Words[] {
  const ligaturesByFirstGlyph = new Map<GlyphId, Words[]>();
  for (const { componentIds, glyphId } of rules) {
    const ligatures = ligaturesByFirstGlyph.get(componentIds[0]!) ?? [];
    const followingIndices = componentIds.slice(1).map((id) => getGlyphIndex(indices, id));
    ligatures.push([getGlyphIndex(indices, glyphId), componentIds.length, ...followingIndices]);
    ligaturesByFirstGlyph.set(componentIds[0]!, ligatures);
  }
  // One glyph's ligatures may exceed a subtable. A shaper that finds no match tries the next one.
  const ligatureSetsByPart: Map<GlyphId, Words>[] = [];
  ligaturesByFirstGlyph.forEach((ligatures, firstGlyphId) => {
    splitIntoSubtables(ligatures, ({ length }) => 1 + length).forEach((part, partIndex) => {
      ligatureSetsByPart[partIndex] ??= new Map();
      ligatureSetsByPart[partIndex].set(firstGlyphId, packTable([part.length, ...part]));
    });
  });
  return ligatureSetsByPart.flatMap((ligatureSets) =>
    packCoveredFields(1, ligatureSets, indices, (ligatureSet) => ligatureSet),
  );
}

/** One subtable per rule. The rules repeat a few large glyph sets, whose coverage they share. */
function packContextSubtables(rules: readonly ContextRule[], indices: GlyphIndices): Words[] {
  const getCoverage = memoizeByIdentity((glyphSet: ReadonlySet<GlyphId>) =>
    packCoverage(listSortedIndices(indices, glyphSet)),
  );
  const listFields = ({ backtrack, input, lookahead, lookupIndex }: ContextRule): Field[] => [
    3, // format
    backtrack.length,
    ...backtrack.map(getCoverage),
    1, // inputGlyphCount
    getCoverage(input),
    lookahead.length,
    ...lookahead.map(getCoverage),
    1, // one nested lookup,
    0, // at this input position
    lookupIndex,
  ];
  const countWords = (fields: readonly Field[]) =>
    fields.reduce<number>((sum, field) => sum + 1 + countChildWords(field), 0);
  return splitIntoSubtables(rules.map(listFields), countWords).flatMap(packTables);
}

function packSubtables(lookup: SubstitutionLookup, indices: GlyphIndices): Words[] {
  const getIndex = (glyphId: GlyphId) => getGlyphIndex(indices, glyphId);
  const packList = (glyphIds: readonly GlyphId[]) => [glyphIds.length, ...glyphIds.map(getIndex)];
  switch (lookup.type) {
    case 'single':
      return packCoveredFields(2, lookup.substitutions, indices, getIndex);
    case 'multiple':
      return packCoveredFields(1, lookup.substitutions, indices, packList);
    case 'alternate':
      return packCoveredFields(1, lookup.alternates, indices, packList);
    case 'ligature':
      return packLigatureSubtables(lookup, indices);
    case 'context':
      return packContextSubtables(lookup.rules, indices);
  }
}

/** The labels that the `name` table holds, in the order of their name IDs. */
export function listFeatureLabels(rules: LayoutRules): string[] {
  return [...new Set(rules.substitutionFeatures.flatMap(({ label }) => label || []))];
}

export function* writeGsubTable(rules: LayoutRules, indices: GlyphIndices): Task<Uint8Array> {
  const packLookups = mapInSteps<SubstitutionLookup, Lookup>(
    rules.substitutionLookups,
    (lookup) => ({
      type: LOOKUP_TYPES[lookup.type],
      flags: lookup.type === 'context' && lookup.ignoresMarks ? IGNORE_MARKS : 0,
      subtables: packSubtables(lookup, indices),
    }),
  );
  const lookups = yield* scaleProgress(packLookups, 0, 0.8);
  const labels = listFeatureLabels(rules);
  const features = rules.substitutionFeatures.map(({ tag, lookupIndices, label }) => ({
    tag,
    lookupIndices,
    nameId: label ? FIRST_FEATURE_NAME_ID + labels.indexOf(label) : undefined,
  }));
  const { scriptTags } = rules;
  const table = { scriptTags, features, lookups, extensionLookupType: EXTENSION_LOOKUP_TYPE };
  return yield* scaleProgress(writeLayoutTable(table), 0.8, 1);
}
