/** Reads the single, alternate and ligature substitutions of the OpenType feature file syntax. */
import { listCodePointRange } from '../../characters/code-points';
import { UserError } from '../../runtime/user-error';
import { MAX_FEATURE_NAME_COUNT } from './limits';

export interface Substitution {
  /** One glyph name, or the components of a ligature. */
  readonly inputs: readonly string[];
  /** One glyph name, or the alternates to choose from. */
  readonly outputs: readonly string[];
}

export interface FeatureScope {
  readonly hasGlyph: (name: string) => boolean;
  readonly classes: Map<string, readonly string[]>;
  expandedNameCount: number;
}

const MAX_SEQUENCE_LENGTH = 32;
/** Classes in a ligature rule multiply. */
const MAX_SEQUENCE_COUNT = 2_000;

/** Classes and lookups that refer to each other grow exponentially, so their total is bounded. */
export function countExpandedNames(scope: FeatureScope, nameCount: number): void {
  scope.expandedNameCount += nameCount;
  if (scope.expandedNameCount > MAX_FEATURE_NAME_COUNT) {
    throw new UserError('The feature code has too many rules');
  }
}

/** Expands `a-z` or `a.sc-z.sc`: the two names differ in one character. */
function expandRange(first: string, last: string): string[] | null {
  const index = Array.from(first).findIndex((character, at) => character !== last[at]);
  if (index < 0 || first.slice(index + 1) !== last.slice(index + 1)) return null;
  if (!/^(\d\d|[a-z]{2}|[A-Z]{2})$/.test(`${first[index]}${last[index]}`)) return null;
  return listCodePointRange(first.charCodeAt(index), last.charCodeAt(index)).map(
    (code) => first.slice(0, index) + String.fromCharCode(code) + first.slice(index + 1),
  );
}

function resolveWord(word: string, scope: FeatureScope): readonly string[] | null {
  if (word.startsWith('@')) return scope.classes.get(word) ?? null;
  const name = word.replace(/^\\/, '');
  const [first, last] = name.split('-');
  return (!scope.hasGlyph(name) && first && last && expandRange(first, last)) || [name];
}

/** One list of names per glyph, class name or bracketed class. `null` when one is unreadable. */
function parseGlyphLists(words: readonly string[], scope: FeatureScope): string[][] | null {
  const lists: string[][] = [];
  let isInBrackets = false;
  for (let index = 0; index < words.length; index++) {
    const word = words[index]!;
    if (word === '[' || word === ']') {
      isInBrackets = word === '[';
      if (isInBrackets) lists.push([]);
      continue;
    }
    const isSpacedRange = words[index + 1] === '-';
    const names = isSpacedRange
      ? expandRange(word, words[index + 2] ?? '')
      : resolveWord(word, scope);
    if (isSpacedRange) index += 2;
    if (!isInBrackets) lists.push([]);
    const list = lists[lists.length - 1]!;
    if (!names) return null;
    countExpandedNames(scope, names.length);
    for (const name of names) list.push(name);
  }
  return lists;
}

/** `words` is a statement of the form `@name = glyphs`. */
export function defineClass(words: readonly string[], scope: FeatureScope): void {
  const lists = parseGlyphLists(words.slice(2), scope);
  if (lists?.length === 1) scope.classes.set(words[0]!, lists[0]!);
  else scope.classes.delete(words[0]!);
}

function listSequences(lists: readonly string[][]): string[][] | null {
  if (lists.reduce((count, list) => count * list.length, 1) > MAX_SEQUENCE_COUNT) return null;
  if (lists.some((list) => list.length === 0)) return [];
  return lists.reduce<string[][]>(
    (sequences, list) => sequences.flatMap((sequence) => list.map((name) => [...sequence, name])),
    [[]],
  );
}

/** Returns `null` for a contextual or one-to-many substitution, and for any other statement. */
export function parseSubstitutions(
  words: readonly string[],
  scope: FeatureScope,
): Substitution[] | null {
  const keywordIndex = words.findIndex((word) => word === 'by' || word === 'from');
  const isSubstitution = words[0] === 'sub' || words[0] === 'substitute';
  if (!isSubstitution || keywordIndex < 2 || words.includes("'")) return null;
  const inputLists = parseGlyphLists(words.slice(1, keywordIndex), scope);
  const outputLists = parseGlyphLists(words.slice(keywordIndex + 1), scope);
  if (!inputLists?.[0] || outputLists?.length !== 1) return null;

  const outputs = outputLists[0]!;
  if (inputLists.length > 1) {
    if (outputs.length !== 1 || inputLists.length > MAX_SEQUENCE_LENGTH) return null;
    return listSequences(inputLists)?.map((inputs) => ({ inputs, outputs })) ?? null;
  }
  const inputs = inputLists[0];
  if (words[keywordIndex] === 'from' || outputs.length === 1) {
    return inputs.map((input) => ({ inputs: [input], outputs }));
  }
  if (inputs.length !== outputs.length) return null;
  return inputs.map((input, index) => ({ inputs: [input], outputs: [outputs[index]!] }));
}
