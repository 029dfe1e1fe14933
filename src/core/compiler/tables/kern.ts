/** Kerning for apps that ignore GPOS, such as PowerPoint. OpenType: "kern — Kerning", format 0. */
import type { ResolvedGlyph } from '../../font/resolved-types';
import type { Task } from '../../runtime/task';
import { encodeWords, getSearchFields } from '../binary/words';
import { sortIntegers } from '../layout/glyph-indices';
import type { GlyphClass, IndexedKerning } from '../layout/indexed-kerning';

/** Windows reads one subtable, whose length has 16 bits. */
export const MAX_LEGACY_PAIR_COUNT = 10_920;

const PAIR_BYTE_COUNT = 6;
const SUBTABLE_HEADER_BYTE_COUNT = 14;
const HORIZONTAL_COVERAGE = 0x0001;
const TIER_COUNT = 3;

interface Pair {
  readonly rightIndex: number;
  readonly value: number;
}

/** Pairs by left glyph index. */
type PairRows = Pair[][];

/**
 * Tier 0 is ASCII with curly quotes, 1 is Latin-1, and 2 is the other characters. Apps that read
 * this table apply no substitutions, so a glyph without a code point is in no tier.
 */
function getTier({ codePoint }: ResolvedGlyph): number {
  if (codePoint === null) return TIER_COUNT;
  if (codePoint < 0x80 || (codePoint >= 0x2018 && codePoint <= 0x201d)) return 0;
  return codePoint <= 0xff ? 1 : 2;
}

/** Expands the classes into the nonzero pairs whose less common glyph is in `tier`. */
function* listTierPairs(kerning: IndexedKerning, tiers: number[], tier: number): Task<PairRows> {
  const classValuesByGlyph = new Map<number, ReadonlyMap<GlyphClass, number>>();
  for (const { leftClass, values } of kerning.classRows) {
    for (const leftIndex of leftClass) classValuesByGlyph.set(leftIndex, values);
  }
  const rows: PairRows = [];
  for (let leftIndex = 0; leftIndex < tiers.length; leftIndex++) {
    const leftTier = tiers[leftIndex]!;
    const glyphValues = kerning.glyphRows.get(leftIndex);
    const classValues = classValuesByGlyph.get(leftIndex);
    const row: Pair[] = [];
    rows.push(row);
    if (leftTier > tier || !(glyphValues || classValues)) continue;
    const addPair = (value: number, rightIndex: number) => {
      const rightTier = tiers[rightIndex]!;
      const pairTier = rightTier > leftTier ? rightTier : leftTier;
      if (value !== 0 && pairTier === tier) row.push({ rightIndex, value });
    };
    glyphValues?.forEach(addPair);
    classValues?.forEach((value, rightClass) => {
      for (const rightIndex of rightClass)
        if (!glyphValues?.has(rightIndex)) addPair(value, rightIndex);
    });
    yield 0;
  }
  return rows;
}

/** Keeps the `maxCount` pairs of the largest magnitude; among equals, the first in glyph order. */
function* keepLargestPairs(rows: PairRows, maxCount: number): Task<PairRows> {
  const counts: number[] = [];
  for (const row of rows) {
    row.forEach(({ value }) => (counts[Math.abs(value)] = (counts[Math.abs(value)] ?? 0) + 1));
    if (row.length > 0) yield 0;
  }
  let threshold = counts.length - 1;
  let roomAtThreshold = maxCount;
  while (threshold > 0 && (counts[threshold] ?? 0) <= roomAtThreshold) {
    roomAtThreshold -= counts[threshold] ?? 0;
    threshold--;
  }
  const keptRows: PairRows = [];
  const isKept = ({ value }: Pair) =>
    Math.abs(value) === threshold ? roomAtThreshold-- > 0 : Math.abs(value) > threshold;
  for (const row of rows) {
    keptRows.push(row.filter(isKept));
    if (row.length > 0) yield 0;
  }
  return keptRows;
}

/** Holds the most useful pairs: by tier, then by magnitude. Returns `null` for no pairs. */
export function* writeKernTable(
  kerning: IndexedKerning,
  glyphs: readonly ResolvedGlyph[],
): Task<Uint8Array | null> {
  if (kerning.glyphRows.size === 0 && kerning.classRows.length === 0) return null;
  const tiers = glyphs.map(getTier);
  const rows = new Map<number, Map<number, number>>();
  let pairCount = 0;
  for (let tier = 0; tier < TIER_COUNT && pairCount < MAX_LEGACY_PAIR_COUNT; tier++) {
    const tierRows = yield* listTierPairs(kerning, tiers, tier);
    const keptRows = yield* keepLargestPairs(tierRows, MAX_LEGACY_PAIR_COUNT - pairCount);
    keptRows.forEach((pairs, leftIndex) => {
      if (pairs.length === 0) return;
      const row = rows.get(leftIndex) ?? new Map<number, number>();
      pairs.forEach(({ rightIndex, value }) => row.set(rightIndex, value));
      rows.set(leftIndex, row);
      pairCount += pairs.length;
    });
  }
  if (pairCount === 0) return null;
  const words = [
    ...[0, 1], // version and subtable count
    ...[0, SUBTABLE_HEADER_BYTE_COUNT + PAIR_BYTE_COUNT * pairCount, HORIZONTAL_COVERAGE],
    ...[pairCount, ...getSearchFields(pairCount, PAIR_BYTE_COUNT)],
  ];
  for (const leftIndex of sortIntegers([...rows.keys()])) {
    const row = rows.get(leftIndex)!;
    for (const rightIndex of sortIntegers([...row.keys()])) {
      words.push(leftIndex, rightIndex, row.get(rightIndex)!);
    }
    yield 1;
  }
  return encodeWords(words);
}
