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

/** Lays the children out after the fields. Equal children share one copy. */
export function packTable(fields: readonly Field[]): Words {
  const words: number[] = [];
  const children: Words[] = [];
  const offsetsByContent = new Map<string, number>();
  let nextOffset = 2 * fields.length;
  for (const field of fields) {
    if (typeof field === 'number') {
      words.push(field);
      continue;
    }
    const content = field.length > MAX_SHARED_WORD_COUNT ? `@${nextOffset}` : field.join();
    if (!offsetsByContent.has(content)) {
      if (nextOffset > MAX_UINT16) {
        throw new RangeError(`A child's offset must fit in 16 bits, received ${nextOffset}`);
      }
      offsetsByContent.set(content, nextOffset);
      children.push(field);
      nextOffset += 2 * field.length;
    }
    words.push(offsetsByContent.get(content)!);
  }
  return words.concat(...children);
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
