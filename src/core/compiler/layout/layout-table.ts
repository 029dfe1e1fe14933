/** The structure that GSUB and GPOS share. OpenType: "Layout Common Table Formats". */
import type { Task } from '../../runtime/task';
import { concatenateBytes } from '../binary/bytes';
import { packTable, splitIntoSubtables } from '../binary/offset-table';
import { encodeWords, MAX_UINT16, splitTag, splitUint32, type Words } from '../binary/words';
import { mapInSteps } from '../map-in-steps';

export const IGNORE_MARKS = 0x08;
const USE_MARK_FILTERING_SET = 0x10;
const NO_REQUIRED_FEATURE = 0xffff;
const EXTENSION_WORD_COUNT = 4;

export interface Lookup {
  readonly type: number;
  readonly flags: number;
  /** An index into the mark glyph sets of GDEF. */
  readonly markSetIndex?: number;
  readonly subtables: readonly Words[];
}

export interface Feature {
  readonly tag: string;
  readonly lookupIndices: readonly number[];
  /** The name ID of a stylistic set's label. */
  readonly nameId?: number;
}

export interface LayoutTable {
  readonly scriptTags: readonly string[];
  readonly features: readonly Feature[];
  readonly lookups: readonly Lookup[];
  readonly extensionLookupType: number;
}

/** Every script has every feature, in its default language. */
function packScriptList(scriptTags: readonly string[], featureCount: number): Words {
  const featureIndices = Array.from({ length: featureCount }, (_, index) => index);
  const languageSystem = [0, NO_REQUIRED_FEATURE, featureCount, ...featureIndices];
  const script = packTable([languageSystem, 0]);
  const records = [...scriptTags].sort().flatMap((tag) => [...splitTag(tag), script]);
  return packTable([scriptTags.length, ...records]);
}

function packFeatureList(features: readonly Feature[]): Words {
  const records = [...features]
    .sort((first, second) => (first.tag < second.tag ? -1 : 1))
    .flatMap(({ tag, lookupIndices, nameId }) => {
      const parameters = nameId === undefined ? 0 : [0, nameId];
      return [...splitTag(tag), packTable([parameters, lookupIndices.length, ...lookupIndices])];
    });
  return packTable([features.length, ...records]);
}

function packLookupHeader(lookup: Lookup, type: number, offsets: readonly number[]): Words {
  const { flags, markSetIndex } = lookup;
  return markSetIndex === undefined
    ? [type, flags, offsets.length, ...offsets]
    : [type, flags | USE_MARK_FILTERING_SET, offsets.length, ...offsets, markSetIndex];
}

function countHeaderWords({ subtables, markSetIndex }: Lookup): number {
  return 3 + subtables.length + (markSetIndex === undefined ? 0 : 1);
}

function concatenateWords(parts: readonly Words[]): Words {
  return ([] as Words).concat(...parts);
}

function sumValues(values: readonly number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

/**
 * Packs the lookup list up to its subtables, which follow it in order. When 16-bit offsets cannot
 * reach them all, each is reached through an Extension subtable, which has a 32-bit offset.
 */
function packLookupList(lookups: readonly Lookup[], extensionType: number): Words {
  const subtables = lookups.flatMap((lookup) => lookup.subtables);
  const headersEnd = 1 + lookups.length + sumValues(lookups.map(countHeaderWords));
  const usesExtensions =
    2 * (headersEnd + sumValues(subtables.map(({ length }) => length))) > MAX_UINT16;
  const lookupOffsets: number[] = [];
  const headers: number[] = [];
  const extensions: number[] = [];
  // Positions are counted in words from the start of the list.
  let subtableStart = headersEnd + (usesExtensions ? EXTENSION_WORD_COUNT * subtables.length : 0);
  for (const lookup of lookups) {
    const lookupStart = 1 + lookups.length + headers.length;
    const offsets: number[] = [];
    for (const subtable of lookup.subtables) {
      const extensionStart = headersEnd + extensions.length;
      offsets.push(2 * ((usesExtensions ? extensionStart : subtableStart) - lookupStart));
      if (usesExtensions) {
        extensions.push(1, lookup.type, ...splitUint32(2 * (subtableStart - extensionStart)));
      }
      subtableStart += subtable.length;
    }
    lookupOffsets.push(2 * lookupStart);
    headers.push(
      ...packLookupHeader(lookup, usesExtensions ? extensionType : lookup.type, offsets),
    );
  }
  return [lookups.length].concat(lookupOffsets, headers, extensions);
}

export function* writeLayoutTable(table: LayoutTable): Task<Uint8Array> {
  const { scriptTags, features, lookups } = table;
  const head = packTable([
    ...[1, 0], // version
    packScriptList(scriptTags, features.length),
    packFeatureList(features),
    packLookupList(lookups, table.extensionLookupType),
  ]);
  const subtables = lookups.flatMap((lookup) => lookup.subtables);
  const groups = splitIntoSubtables([head, ...subtables], ({ length }) => length);
  return concatenateBytes(
    yield* mapInSteps(groups, (group) => encodeWords(concatenateWords(group))),
  );
}
