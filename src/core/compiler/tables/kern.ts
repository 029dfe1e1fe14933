/** Kerning for apps that ignore GPOS, such as PowerPoint. OpenType: "kern — Kerning", format 0. */
import type { ResolvedGlyph } from '../../font/resolved-types';
import { scaleProgress, type Task } from '../../runtime/task';
import { concatenateBytes } from '../binary/bytes';
import { encodeWords, getSearchFields } from '../binary/words';
import { sortIntegers } from '../layout/glyph-indices';
import type { GlyphClass, IndexedKerning } from '../layout/indexed-kerning';
import { mapInBatches } from '../map-in-steps';

/** Windows reads one subtable, whose length has 16 bits. */
export const MAX_LEGACY_PAIR_COUNT = 10_920;

const PAIR_BYTE_COUNT = 6;
const SUBTABLE_HEADER_BYTE_COUNT = 14;
const HORIZONTAL_COVERAGE = 0x0001;
const TIER_COUNT = 3;

/** Larger magnitudes count as equally useful. */
const MAX_RANKED_MAGNITUDE = 1023;
const RANKS_PER_TIER = MAX_RANKED_MAGNITUDE + 1;
const RANK_COUNT = TIER_COUNT * RANKS_PER_TIER;

/** A lower `rank` is more useful. */
type VisitPair = (rank: number, rightIndex: number, value: number) => void;

/**
 * Tier 0 is ASCII with curly quotes, 1 is Latin-1, and 2 is the other characters. Apps that read
 * this table apply no substitutions, so a glyph without a code point is in no tier.
 */
function getTier({ codePoint }: ResolvedGlyph): number {
  if (codePoint === null) return TIER_COUNT;
  if (codePoint < 0x80 || (codePoint >= 0x2018 && codePoint <= 0x201d)) return 0;
  return codePoint <= 0xff ? 1 : 2;
}

/** Returns a function that expands one left glyph's kerning into its nonzero pairs. */
function createRowVisitor(kerning: IndexedKerning, glyphs: readonly ResolvedGlyph[]) {
  const tiers = glyphs.map(getTier);
  const classValuesByGlyph = new Map<number, ReadonlyMap<GlyphClass, number>>();
  for (const { leftClass, values } of kerning.classRows) {
    for (const leftIndex of leftClass) classValuesByGlyph.set(leftIndex, values);
  }
  const leftIndices = sortIntegers([
    ...new Set([...kerning.glyphRows.keys(), ...classValuesByGlyph.keys()]),
  ]).filter((leftIndex) => tiers[leftIndex]! < TIER_COUNT);

  function visitRow(leftIndex: number, visitPair: VisitPair): void {
    const leftTier = tiers[leftIndex]!;
    const visitValue = (value: number, rightIndex: number) => {
      const tier = tiers[rightIndex]! > leftTier ? tiers[rightIndex]! : leftTier;
      if (value === 0 || tier === TIER_COUNT) return;
      const magnitude = Math.min(Math.abs(value), MAX_RANKED_MAGNITUDE);
      visitPair(tier * RANKS_PER_TIER + MAX_RANKED_MAGNITUDE - magnitude, rightIndex, value);
    };
    const glyphValues = kerning.glyphRows.get(leftIndex);
    glyphValues?.forEach(visitValue);
    classValuesByGlyph.get(leftIndex)?.forEach((value, rightClass) => {
      for (let index = 0; index < rightClass.length; index++) {
        if (!glyphValues?.has(rightClass[index]!)) visitValue(value, rightClass[index]!);
      }
    });
  }
  return { leftIndices, visitRow };
}

/** Limits the count of each rank, most useful first, to the table's capacity. Returns the total. */
function limitPairCounts(countsByRank: Uint32Array): number {
  let pairCount = 0;
  for (let rank = 0; rank < RANK_COUNT; rank++) {
    const remainingCount = MAX_LEGACY_PAIR_COUNT - pairCount;
    if (countsByRank[rank]! > remainingCount) countsByRank[rank] = remainingCount;
    pairCount += countsByRank[rank]!;
  }
  return pairCount;
}

/** Holds the most useful pairs: by tier, then by magnitude. Returns `null` for no pairs. */
export function* writeKernTable(
  kerning: IndexedKerning,
  glyphs: readonly ResolvedGlyph[],
): Task<Uint8Array | null> {
  const { leftIndices, visitRow } = createRowVisitor(kerning, glyphs);
  const countsByRank = new Uint32Array(RANK_COUNT);
  const countPairs = mapInBatches(leftIndices, (leftIndex) =>
    visitRow(leftIndex, (rank) => countsByRank[rank]!++),
  );
  yield* scaleProgress(countPairs, 0, 0.4);
  const pairCount = limitPairCounts(countsByRank);
  if (pairCount === 0) return null;

  const valuesByRightIndex = new Int16Array(glyphs.length);
  const pairWords = new Int32Array(3 * pairCount);
  let wordCount = 0;
  const writeRows = mapInBatches(leftIndices, (leftIndex) => {
    const rightIndices: number[] = [];
    visitRow(leftIndex, (rank, rightIndex, value) => {
      if (countsByRank[rank] === 0) return;
      countsByRank[rank]!--;
      rightIndices.push(rightIndex);
      valuesByRightIndex[rightIndex] = value;
    });
    for (const rightIndex of sortIntegers(rightIndices)) {
      pairWords[wordCount++] = leftIndex;
      pairWords[wordCount++] = rightIndex;
      pairWords[wordCount++] = valuesByRightIndex[rightIndex]!;
    }
  });
  yield* scaleProgress(writeRows, 0.4, 1);
  const header = encodeWords([
    ...[0, 1], // version and subtable count
    ...[0, SUBTABLE_HEADER_BYTE_COUNT + PAIR_BYTE_COUNT * pairCount, HORIZONTAL_COVERAGE],
    ...[pairCount, ...getSearchFields(pairCount, PAIR_BYTE_COUNT)],
  ]);
  return concatenateBytes([header, encodeWords(pairWords)]);
}
