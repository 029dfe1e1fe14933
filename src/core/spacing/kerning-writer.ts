/** Stores a value for every glyph pair as class pairs, with an exception wherever one differs. */
import { isClassKey } from '../font/kerning-lookup';
import type { GlyphId, Kerning, KerningKey, KerningPair } from '../font/types';
import type { KerningGroup } from './kerning-groups';

/** The kerning of one left glyph with every right glyph, by index. */
export type KerningValues = readonly number[];

export interface KerningWriter {
  /** `rows` has one entry per glyph of `leftGroup`. */
  writeGroup(leftGroup: KerningGroup, rows: readonly KerningValues[]): void;
  getPairs(): Kerning['pairs'];
}

/** The writer adds to `keptPairs` and never replaces one of them. */
export function createKerningWriter(
  keptPairs: Kerning['pairs'],
  leftGlyphIds: readonly GlyphId[],
  rightGlyphIds: readonly GlyphId[],
  rightGroups: readonly KerningGroup[],
): KerningWriter {
  const pairs: Record<KerningKey, Record<KerningKey, KerningPair>> = {};
  for (const [left, row] of Object.entries(keptPairs)) pairs[left] = { ...row };

  /** Stores `value` unless the pair inherits it or exists. Returns the value that then applies. */
  function writePair(left: KerningKey, right: KerningKey, value: number, inherited: number | null) {
    const existingPair = pairs[left]?.[right];
    if (existingPair) return existingPair.value;
    if (value !== inherited) {
      (pairs[left] ??= {})[right] = { value, origin: 'automatic', isLocked: false };
    }
    return value;
  }

  /** Writes the pairs of `left`, and returns the value that applies to each right glyph. */
  function writeRow(left: KerningKey, values: KerningValues): KerningValues {
    const appliedValues = values.slice();
    for (const { key, glyphIndices } of rightGroups) {
      const groupValue = writePair(left, key, values[glyphIndices[0]!]!, 0);
      for (const index of glyphIndices) {
        appliedValues[index] = writePair(left, rightGlyphIds[index]!, values[index]!, groupValue);
      }
    }
    return appliedValues;
  }

  function writeExceptions(
    glyphId: GlyphId,
    values: KerningValues,
    classValues: KerningValues,
    canOverrideClasses: boolean,
  ) {
    for (const { key, glyphIndices } of rightGroups) {
      const differingCount = countDifferences(glyphIndices, values, (index) => classValues[index]!);
      const existingPair = pairs[glyphId]?.[key];
      if (differingCount === 0 && !existingPair) continue;
      const firstValue = values[glyphIndices[0]!]!;
      const isGroupPairShorter =
        canOverrideClasses &&
        1 + countDifferences(glyphIndices, values, () => firstValue) < differingCount;
      const groupValue =
        existingPair || isGroupPairShorter ? writePair(glyphId, key, firstValue, null) : null;
      for (const index of glyphIndices) {
        writePair(
          glyphId,
          rightGlyphIds[index]!,
          values[index]!,
          groupValue ?? classValues[index]!,
        );
      }
    }
  }

  return {
    writeGroup({ key, glyphIndices }, rows) {
      const classValues = writeRow(key, rows[0]!);
      if (!isClassKey(key)) return;
      // A glyph-class pair takes precedence over a kept class-glyph pair and would hide it.
      const canOverrideClasses = !keptPairs[key];
      for (const [rowIndex, glyphIndex] of glyphIndices.entries()) {
        writeExceptions(
          leftGlyphIds[glyphIndex]!,
          rows[rowIndex]!,
          classValues,
          canOverrideClasses,
        );
      }
    },
    getPairs: () => pairs,
  };
}

function countDifferences(
  indices: readonly number[],
  values: KerningValues,
  getExpectedValue: (index: number) => number,
): number {
  let count = 0;
  for (let position = 0; position < indices.length; position++) {
    const index = indices[position]!;
    if (values[index] !== getExpectedValue(index)) count++;
  }
  return count;
}
