/** Tables that point at their children through 16-bit offsets from their own start. */
import { MAX_UINT16, type Words } from './words';

/** A word, or a child table that is written as an offset to it. */
export type Field = number | Words;

/**
 * The size at which a subtable is split. It leaves room for the header and for size estimates that
 * omit a few words. Only the last child of a table may end beyond 64 KB.
 */
const MAX_SUBTABLE_WORD_COUNT = 30_000;

/** Larger children are rarely equal, and comparing them would cost more than it saves. */
const MAX_SHARED_WORD_COUNT = 256;

/**
 * Lays out the tables one after another, then their children. Equal children share one copy. The
 * last result includes all children, so the results must be written consecutively.
 */
export function packTables(tables: readonly (readonly Field[])[]): Words[] {
  const children: Words[] = [];
  const positions = new Map<Words | string, number>();
  let nextPosition = tables.reduce((sum, fields) => sum + fields.length, 0);
  const allocateChild = (child: Words): number => {
    const key = child.length > MAX_SHARED_WORD_COUNT ? child : child.join();
    const position = positions.get(key) ?? nextPosition;
    if (position === nextPosition) {
      children.push(child);
      nextPosition += child.length;
    }
    positions.set(key, position).set(child, position);
    return position;
  };

  let tableStart = 0;
  const packedTables = tables.map((fields) => {
    const words = fields.map((field) => {
      if (typeof field === 'number') return field;
      const offset = 2 * ((positions.get(field) ?? allocateChild(field)) - tableStart);
      if (offset <= MAX_UINT16) return offset;
      throw new RangeError(`A child's offset must fit in 16 bits, received ${offset}`);
    });
    tableStart += fields.length;
    return words;
  });
  return [...packedTables.slice(0, -1), packedTables[tables.length - 1]!.concat(...children)];
}

export function packTable(fields: readonly Field[]): Words {
  return packTables([fields])[0]!;
}

/** Splits `entries` into consecutive groups, each of which fits one subtable. */
export function splitIntoSubtables<Entry>(
  entries: readonly Entry[],
  getWordCount: (entry: Entry) => number,
): Entry[][] {
  const groups: Entry[][] = [];
  let wordCount = Infinity;
  for (const entry of entries) {
    const entryWordCount = getWordCount(entry);
    if (wordCount + entryWordCount > MAX_SUBTABLE_WORD_COUNT) {
      groups.push([]);
      wordCount = 0;
    }
    groups[groups.length - 1]!.push(entry);
    wordCount += entryWordCount;
  }
  return groups;
}
