import type { Task } from '../runtime/task';

/** `items.map(convert)` as a task with one step per item. */
export function* mapInSteps<Item, Result>(
  items: readonly Item[],
  convert: (item: Item) => Result,
): Task<Result[]> {
  const results: Result[] = [];
  for (let index = 0; index < items.length; index++) {
    results.push(convert(items[index]!));
    yield (index + 1) / items.length;
  }
  return results;
}
