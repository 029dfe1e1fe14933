/** Decides which existing kerning Auto kern leaves as it is. */
import { filterKerningPairs } from '../font/kerning-edits';
import { findKerningClass } from '../font/kerning-lookup';
import { listKeyGlyphIds, listPairKeys } from '../font/kerning-target';
import type { Font, GlyphId, Kerning, KerningKey, KerningPair, KerningRow } from '../font/types';
import type { Task } from '../runtime/task';
import { findKernedGlyph, isKernedPair } from './spaced-glyphs';

export interface AutoKernOptions {
  /** Treats every pair that the user or an imported file set as locked. */
  readonly keepsManualValues?: boolean;
}

/** For Auto space and Auto kern as part of another edit, which the user did not ask to respace. */
export const KEEP_MANUAL_VALUES = { keepsManualValues: true };

export function hasAutomaticKerning({ kerning }: Font): boolean {
  return Object.values(kerning.pairs).some((row) =>
    Object.values(row).some((pair) => pair.origin === 'automatic'),
  );
}

function isFixed(pair: KerningPair | undefined, { keepsManualValues }: AutoKernOptions): boolean {
  return pair !== undefined && (pair.isLocked || (!!keepsManualValues && pair.origin === 'manual'));
}

/** Whether a lock is on the pair, or on a class pair to which it is an exception. */
export function isUnderLock(
  kerning: Kerning,
  left: KerningKey,
  right: KerningKey,
  options: AutoKernOptions = {},
): boolean {
  const leftClassId = findKerningClass(kerning, left, 'left')?.id ?? left;
  const rightClassId = findKerningClass(kerning, right, 'right')?.id ?? right;
  return (
    isFixed(kerning.pairs[left]?.[right], options) ||
    isFixed(kerning.pairs[left]?.[rightClassId], options) ||
    isFixed(kerning.pairs[leftClassId]?.[right], options) ||
    isFixed(kerning.pairs[leftClassId]?.[rightClassId], options)
  );
}

function coversKernedPair(font: Font, left: KerningKey, right: KerningKey): boolean {
  const listGlyphs = (key: KerningKey) =>
    listKeyGlyphIds(font.kerning, key).flatMap((id) => findKernedGlyph(font, id) ?? []);
  const rightGlyphs = listGlyphs(right);
  return listGlyphs(left).some((first) => rightGlyphs.some((next) => isKernedPair(first, next)));
}

/** Auto kern keeps locked pairs with their exceptions, and manual pairs that it has no value for. */
function isPairKept(
  font: Font,
  left: KerningKey,
  right: KerningKey,
  options: AutoKernOptions,
): boolean {
  const pair = font.kerning.pairs[left]?.[right];
  if (!pair) return false;
  return (
    isUnderLock(font.kerning, left, right, options) ||
    (pair.origin === 'manual' && !coversKernedPair(font, left, right))
  );
}

/** The kerning of two glyphs from the kept pairs alone. */
export function getKeptValue(font: Font, leftGlyphId: GlyphId, rightGlyphId: GlyphId): number {
  for (const [left, right] of listPairKeys(font.kerning, leftGlyphId, rightGlyphId)) {
    if (isPairKept(font, left, right, {})) return font.kerning.pairs[left]![right]!.value;
  }
  return 0;
}

/** The kept pairs, with the manual classes and the classes that a kept pair refers to. */
export function* selectKeptKerning(font: Font, options: AutoKernOptions): Task<Kerning> {
  const { kerning } = font;
  const rows = Object.entries(kerning.pairs);
  const pairs: Record<KerningKey, KerningRow> = {};
  const usedKeys = new Set<KerningKey>();
  for (const [index, [rowKey, row]] of rows.entries()) {
    const keptRows = filterKerningPairs({ [rowKey]: row }, (left, right) => {
      const isKept = isPairKept(font, left, right, options);
      if (isKept) usedKeys.add(left).add(right);
      return isKept;
    });
    Object.assign(pairs, keptRows);
    yield index / rows.length;
  }
  const classes = kerning.classes.filter(
    ({ id, origin }) => origin === 'manual' || usedKeys.has(id),
  );
  return { classes, pairs };
}
