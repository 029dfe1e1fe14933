/** Unicode canonical equivalence, one step at a time, read from `String.prototype.normalize`. */
import { listCodePoints } from './code-points';
import { memoizeByCodePoint } from './memoize-by-code-point';

/** One mark of each combining class that the app distinguishes, in ascending class order. */
const CLASS_REPRESENTATIVES: readonly (readonly [combiningClass: number, mark: string])[] = [
  [1, '\u0334'],
  [7, '\u093C'],
  [8, '\u3099'],
  [9, '\u094D'],
  [103, '\u0E38'],
  [107, '\u0E48'],
  [202, '\u0327'],
  [216, '\u031B'],
  [220, '\u0323'],
  [230, '\u0301'],
  [232, '\u0315'],
  [233, '\u035C'],
  [234, '\u035D'],
  [240, '\u0345'],
];

export type Decomposition = readonly [first: number, second?: number];

/** Whether canonical ordering swaps the marks, which means that `first` has the higher class. */
function isReordered(first: string, second: string): boolean {
  return (first + second).normalize('NFD') !== first + second;
}

/** The canonical combining class. A class without a representative rounds up to the next one. */
export const getCombiningClass = memoizeByCodePoint((codePoint) => {
  const [mark = ''] = String.fromCodePoint(codePoint).normalize('NFD');
  if (!isReordered('\u0345', mark) && !isReordered(mark, '\u0334')) return 0;
  return CLASS_REPRESENTATIVES.find(([, other]) => !isReordered(mark, other))?.[0] ?? 0;
});

/** One step of canonical decomposition: ế gives ê and U+0301, and U+212B gives Å alone. */
export const decomposeCharacter = memoizeByCodePoint((codePoint): Decomposition | null => {
  const character = String.fromCodePoint(codePoint);
  const parts = listCodePoints(character.normalize('NFD'));
  if (parts[0] === codePoint) return null;
  const composed = listCodePoints(character.normalize('NFC'));
  if (composed.length === 1 && composed[0] !== codePoint) return [composed[0]!];
  const first = listCodePoints(String.fromCodePoint(...parts.slice(0, -1)).normalize('NFC'));
  return first.length === 1 ? [first[0]!, parts[parts.length - 1]!] : null;
});

/** The character that is canonically equivalent to `first` followed by `second`. */
export function findEquivalentCharacter(first: number, second: number): number | null {
  const composed = listCodePoints(String.fromCodePoint(first, second).normalize('NFC'));
  return composed.length === 1 ? composed[0]! : null;
}

/** The inverse of `decomposeCharacter`. */
export function composeCharacters(first: number, second: number): number | null {
  const composed = findEquivalentCharacter(first, second);
  return composed !== null && decomposeCharacter(composed)?.[1] === second ? composed : null;
}

/** The letter without its marks: e for ế. */
export const getBareCharacter = memoizeByCodePoint((codePoint) =>
  String.fromCodePoint(codePoint).normalize('NFD').codePointAt(0)!,
);
