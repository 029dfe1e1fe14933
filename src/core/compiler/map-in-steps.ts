import type { Task } from '../runtime/task';

const SMALL_ITEMS_PER_STEP = 16;

/** `items.map(convert)` as a task. */
export function* mapInSteps<Item, Result>(
  items: readonly Item[],
  convert: (item: Item) => Result,
  itemsPerStep = 1,
): Task<Result[]> {
  const results: Result[] = [];
  for (let index = 0; index < items.length; index++) {
    results.push(convert(items[index]!));
    if (index % itemsPerStep === 0) yield index / items.length;
  }
  return results;
}

/** For glyphs and kerning rows, each of which takes little longer than a yield does. */
export function mapInBatches<Item, Result>(
  items: readonly Item[],
  convert: (item: Item) => Result,
): Task<Result[]> {
  return mapInSteps(items, convert, SMALL_ITEMS_PER_STEP);
}
