import { findKerningPair, listGlyphKeys } from './kerning-lookup';
import type { GlyphId, Kerning, KerningKey, KerningPair } from './types';

/** The stored pair that an edit of the gap between two glyphs writes. */
export interface KerningTarget {
  readonly left: KerningKey;
  readonly right: KerningKey;
  /** `undefined` until the pair is first written. */
  readonly pair: KerningPair | undefined;
  /** The value of the class pair that the target overrides, or `null` when there is none. */
  readonly classValue: number | null;
}

/** The glyphs that `key` stands for: the members of a class, or the one glyph. */
export function listKeyGlyphIds(kerning: Kerning, key: KerningKey): readonly GlyphId[] {
  return kerning.classes.find(({ id }) => id === key)?.glyphIds ?? [key];
}

/** Lists the keys of the pairs that can apply to two glyphs, highest precedence first. */
export function listPairKeys(
  kerning: Kerning,
  leftGlyphId: GlyphId,
  rightGlyphId: GlyphId,
): (readonly [KerningKey, KerningKey])[] {
  const leftKeys = listGlyphKeys(kerning, leftGlyphId, 'left');
  const rightKeys = listGlyphKeys(kerning, rightGlyphId, 'right');
  return leftKeys.flatMap((left) => rightKeys.map((right) => [left, right] as const));
}

/**
 * With `isPairOnly`, the target is the pair of the two glyphs. Otherwise it is the pair that
 * already applies, so that the edit is visible, or else the pair of their classes.
 */
export function getKerningTarget(
  kerning: Kerning,
  leftGlyphId: GlyphId,
  rightGlyphId: GlyphId,
  isPairOnly: boolean,
): KerningTarget {
  const keys = listPairKeys(kerning, leftGlyphId, rightGlyphId);
  const pairs = keys.map(([left, right]) => kerning.pairs[left]?.[right]);
  const appliedIndex = pairs.findIndex(Boolean);
  const classIndex = appliedIndex === -1 ? keys.length - 1 : appliedIndex;
  const targetIndex = isPairOnly ? 0 : classIndex;
  const [left, right] = keys[targetIndex] as readonly [KerningKey, KerningKey];
  const hasClassPair = targetIndex < keys.length - 1;
  return {
    left,
    right,
    pair: pairs[targetIndex],
    classValue: hasClassPair ? (pairs.slice(targetIndex + 1).find(Boolean)?.value ?? 0) : null,
  };
}

/** Counts the glyph pairs whose kerning follows the pair `left`-`right`, exceptions excluded. */
export function countAffectedPairs(kerning: Kerning, left: KerningKey, right: KerningKey): number {
  const pair: KerningPair = { value: 0, origin: 'manual', isLocked: false };
  const row = { ...kerning.pairs[left], [right]: pair };
  const kerningWithPair = { ...kerning, pairs: { ...kerning.pairs, [left]: row } };
  const rightGlyphIds = listKeyGlyphIds(kerning, right);
  return listKeyGlyphIds(kerning, left).flatMap((leftId) =>
    rightGlyphIds.filter(
      (rightId) => findKerningPair(kerningWithPair, leftId, rightId)?.pair === pair,
    ),
  ).length;
}
