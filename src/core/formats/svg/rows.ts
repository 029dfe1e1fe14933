/** Finds the lines of a drawing, which SVG does not record. */
import type { Bounds } from '../../geometry/types';
import { getHeight, getVerticalOverlap } from './extents';
import { createComplexityError, MAX_ROW_COUNT } from './limits';

/** The fraction of an item's height that must lie within a row's tallest item. */
const MIN_OVERLAP_RATIO = 0.4;
/** Accents, dots and commas: their maximum height, and their maximum gap, relative to the row. */
const MAX_SMALL_ITEM_RATIO = 0.55;
/** Most accents are above their letter, so a gap below a row counts as this many times larger. */
const GAP_BELOW_FACTOR = 2;

interface Row<Item> {
  /** The bounds of the row's tallest item. */
  readonly band: Bounds;
  readonly items: Item[];
}

function compareLeftToRight(first: Bounds, second: Bounds): number {
  return first.xMin - second.xMin || first.yMin - second.yMin || first.xMax - second.xMax;
}

/** Higher is better; `-Infinity` if `bounds` cannot belong to the row. */
function scoreMembership(bounds: Bounds, band: Bounds): number {
  const overlap = getVerticalOverlap(bounds, band);
  if (overlap >= MIN_OVERLAP_RATIO * getHeight(bounds)) return overlap;
  const limit = MAX_SMALL_ITEM_RATIO * getHeight(band);
  if (getHeight(bounds) > limit || -overlap > limit) return -Infinity;
  return bounds.yMin > band.yMax ? overlap * GAP_BELOW_FACTOR : overlap;
}

/** Rows from top to bottom, each from left to right. Coordinates have y down. */
export function groupIntoRows<Item extends { readonly bounds: Bounds }>(
  items: readonly Item[],
): Item[][] {
  const tallestFirst = [...items].sort(
    (first, second) =>
      getHeight(second.bounds) - getHeight(first.bounds) ||
      compareLeftToRight(first.bounds, second.bounds),
  );
  const rows: Row<Item>[] = [];
  for (const item of tallestFirst) {
    let bestRow: Row<Item> | null = null;
    let bestScore = -Infinity;
    for (const row of rows) {
      const score = scoreMembership(item.bounds, row.band);
      if (score > bestScore) [bestRow, bestScore] = [row, score];
    }
    if (bestRow) bestRow.items.push(item);
    else rows.push({ band: item.bounds, items: [item] });
    if (rows.length > MAX_ROW_COUNT) throw createComplexityError();
  }
  return rows
    .sort((first, second) => first.band.yMin - second.band.yMin)
    .map((row) =>
      row.items.sort((first, second) => compareLeftToRight(first.bounds, second.bounds)),
    );
}
