import { clamp } from '../runtime/clamp';
import { findKerningPair, isClassKey } from './kerning-lookup';
import type { Font, FontMetrics, Kerning, KerningKey, KerningPair } from './types';
import { getUnitScale } from './units';

/** Units per 1000 em. */
const MAX_KERNING_MAGNITUDE = 1000;

/** The largest magnitude of a kerning value, in font units. */
export function getKerningLimit(metrics: FontMetrics): number {
  return Math.round(MAX_KERNING_MAGNITUDE * getUnitScale(metrics));
}

function clampKerningValue(value: number, metrics: FontMetrics): number {
  const limit = getKerningLimit(metrics);
  // `|| 0` replaces -0, which JSON does not round-trip.
  return clamp(Math.round(value), -limit, limit) || 0;
}

function putKerningPair(font: Font, left: KerningKey, right: KerningKey, pair: KerningPair): Font {
  const { pairs } = font.kerning;
  const row = { ...pairs[left], [right]: pair };
  return { ...font, kerning: { ...font.kerning, pairs: { ...pairs, [left]: row } } };
}

/** Stores `value`, rounded and clamped. A value of 0 is kept, because it can override a class. */
export function setKerningValue(
  font: Font,
  left: KerningKey,
  right: KerningKey,
  value: number,
): Font {
  return putKerningPair(font, left, right, {
    value: clampKerningValue(value, font.metrics),
    origin: 'manual',
    isLocked: font.kerning.pairs[left]?.[right]?.isLocked ?? false,
  });
}

function getInheritedValue(kerning: Kerning, left: KerningKey, right: KerningKey): number {
  if (isClassKey(left) || isClassKey(right)) return 0;
  return findKerningPair(kerning, left, right)?.pair.value ?? 0;
}

/** Locks or unlocks a pair against Auto kern. A missing pair is stored with its current value. */
export function setKerningPairLock(
  font: Font,
  left: KerningKey,
  right: KerningKey,
  isLocked: boolean,
): Font {
  const pair = font.kerning.pairs[left]?.[right] ?? {
    value: getInheritedValue(font.kerning, left, right),
    origin: 'manual',
  };
  return putKerningPair(font, left, right, { ...pair, isLocked });
}

/** Keeps the pairs for which `isRetained` returns true, and drops rows that become empty. */
export function filterKerningPairs(
  pairs: Kerning['pairs'],
  isRetained: (left: KerningKey, right: KerningKey, pair: KerningPair) => boolean,
): Kerning['pairs'] {
  const rows = Object.entries(pairs).flatMap(([left, row]) => {
    const entries = Object.entries(row);
    const retainedEntries = entries.filter(([right, pair]) => isRetained(left, right, pair));
    if (retainedEntries.length === 0) return [];
    return [
      [left, retainedEntries.length === entries.length ? row : Object.fromEntries(retainedEntries)],
    ];
  });
  return Object.fromEntries(rows);
}

export function removeKerningPair(font: Font, left: KerningKey, right: KerningKey): Font {
  const { [left]: row, ...otherRows } = font.kerning.pairs;
  if (!row?.[right]) return font;
  const retainedRow = filterKerningPairs({ [left]: row }, (_, rightKey) => rightKey !== right);
  return { ...font, kerning: { ...font.kerning, pairs: { ...otherRows, ...retainedRow } } };
}
