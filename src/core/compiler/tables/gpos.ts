/** Kerning and mark attachment. OpenType: "GPOS — Glyph Positioning Table". */
import type { Point } from '../../geometry/types';
import { scaleProgress, type Task } from '../../runtime/task';
import type { AttachmentLookup, LayoutRules } from '../../shaping/types';
import { packTable, splitIntoSubtables } from '../binary/offset-table';
import type { Words } from '../binary/words';
import { requireInt16 } from '../format-limits';
import { packEntryCoverage } from '../layout/coverage';
import { indexEntries, type GlyphIndices } from '../layout/glyph-indices';
import type { IndexedKerning } from '../layout/indexed-kerning';
import { IGNORE_MARKS, writeLayoutTable, type Lookup } from '../layout/layout-table';
import { packPairSubtables } from '../layout/pair-subtables';
import { mapInSteps } from '../map-in-steps';
import { listMarkSets } from './gdef';

const PAIR_LOOKUP_TYPE = 2;
const ATTACHMENT_LOOKUP_TYPES = { mark: 4, mkmk: 6 } as const;
const EXTENSION_LOOKUP_TYPE = 9;
/** A coverage entry, an offset and an anchor, doubled to leave half a subtable to the marks. */
const WORDS_PER_TARGET = 10;

type FeatureLookup = Lookup & { readonly featureTag: string };

function roundCoordinate(value: number): number {
  return requireInt16(Math.round(value), 'An anchor position');
}

function packAnchor({ x, y }: Point): Words {
  return [1, roundCoordinate(x), roundCoordinate(y)];
}

/** Mark-to-base and mark-to-mark subtables have the same layout. */
function packAttachmentSubtables(lookup: AttachmentLookup, glyphIndices: GlyphIndices): Words[] {
  const marks = indexEntries(glyphIndices, lookup.markAnchors);
  const markClass = 0;
  const markRecords = marks.flatMap(({ value }) => [markClass, packAnchor(value)]);
  const targets = indexEntries(glyphIndices, lookup.targetAnchors);
  return splitIntoSubtables(targets, () => WORDS_PER_TARGET).map((group) =>
    packTable([
      1,
      packEntryCoverage(marks),
      packEntryCoverage(group),
      1, // markClassCount
      packTable([marks.length, ...markRecords]),
      packTable([group.length, ...group.map(({ value }) => packAnchor(value))]),
    ]),
  );
}

export function* writeGposTable(
  rules: LayoutRules,
  kerning: IndexedKerning,
  glyphIndices: GlyphIndices,
): Task<Uint8Array> {
  const pairLookup: FeatureLookup = {
    featureTag: 'kern',
    type: PAIR_LOOKUP_TYPE,
    flags: IGNORE_MARKS,
    subtables: yield* scaleProgress(packPairSubtables(kerning), 0, 0.6),
  };
  const markSets = listMarkSets(rules);
  const packAttachments = mapInSteps(rules.attachmentLookups, (lookup) => ({
    featureTag: lookup.feature,
    type: ATTACHMENT_LOOKUP_TYPES[lookup.feature],
    flags: 0,
    markSetIndex: lookup.markFilter && markSets.indexOf(lookup.markFilter),
    subtables: packAttachmentSubtables(lookup, glyphIndices),
  }));
  const lookups = [pairLookup, ...(yield* scaleProgress(packAttachments, 0.6, 0.8))].filter(
    ({ subtables }) => subtables.length > 0,
  );
  const features = [...new Set(lookups.map(({ featureTag }) => featureTag))].map((tag) => ({
    tag,
    lookupIndices: lookups.flatMap(({ featureTag }, index) => (featureTag === tag ? index : [])),
  }));
  const { scriptTags } = rules;
  const table = { scriptTags, features, lookups, extensionLookupType: EXTENSION_LOOKUP_TYPE };
  return yield* scaleProgress(writeLayoutTable(table), 0.8, 1);
}
