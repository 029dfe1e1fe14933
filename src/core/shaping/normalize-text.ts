/** The steps that HarfBuzz takes before it maps characters to glyphs. */
import { memoizeByCodePoint } from '../characters/memoize-by-code-point';
import {
  composeCharacters,
  decomposeCharacter,
  getCombiningClass,
} from '../characters/normalization';
import { NIKHAHIT, SARA_AA, SARA_AM, UPPER_MARKS } from '../characters/thai';

export interface TextCharacter {
  readonly codePoint: number;
  /** The UTF-16 index of the base character that this character belongs to. */
  readonly cluster: number;
}

type IsMapped = (codePoint: number) => boolean;

const FIRST_COMBINING_CHARACTER = 0x300;
const ZERO_WIDTH_JOINER = 0x200d;
const THAI_LOWER_VOWEL_CLASS = 103;
/** HarfBuzz gives the Thai lower vowels this class, so that they precede phinthu. */
const MODIFIED_LOWER_VOWEL_CLASS = 3;
/** HarfBuzz leaves a longer run of marks unsorted. */
const MAX_SORTED_MARK_COUNT = 32;

const hasMarkCategory = memoizeByCodePoint((codePoint) =>
  /\p{M}/u.test(String.fromCodePoint(codePoint)),
);

function isCombining(codePoint: number): boolean {
  return codePoint >= FIRST_COMBINING_CHARACTER && hasMarkCategory(codePoint);
}

function getSortClass({ codePoint }: TextCharacter): number {
  const combiningClass = isCombining(codePoint) ? getCombiningClass(codePoint) : 0;
  return combiningClass === THAI_LOWER_VOWEL_CLASS ? MODIFIED_LOWER_VOWEL_CLASS : combiningClass;
}

/** Splits sara am, and moves its nikhahit before the upper marks that precede it. */
function appendSaraAm(characters: TextCharacter[], cluster: number): void {
  let index = characters.length;
  while (index > 0 && UPPER_MARKS.includes(characters[index - 1]!.codePoint)) index--;
  characters.splice(index, 0, { codePoint: NIKHAHIT, cluster });
  characters.push({ codePoint: SARA_AA, cluster });
}

function listCharacters(text: string): TextCharacter[] {
  const characters: TextCharacter[] = [];
  let cluster = 0;
  for (let index = 0; index < text.length;) {
    const codePoint = text.codePointAt(index)!;
    const continuesCluster =
      isCombining(codePoint) || codePoint === SARA_AM || codePoint === ZERO_WIDTH_JOINER;
    if (!continuesCluster) cluster = index;
    if (codePoint === SARA_AM) appendSaraAm(characters, cluster);
    else characters.push({ codePoint, cluster });
    index += codePoint > 0xffff ? 2 : 1;
  }
  return characters;
}

/** The parts of the character that the font maps: the fewest with `isShortest`, else the most. */
function findMappedParts(
  codePoint: number,
  isMapped: IsMapped,
  isShortest: boolean,
): number[] | null {
  const decomposition = decomposeCharacter(codePoint);
  if (!decomposition) return null;
  const [first, ...rest] = decomposition as readonly [number, ...number[]];
  if (!rest.every(isMapped)) return null;
  const deeperParts =
    isShortest && isMapped(first) ? null : findMappedParts(first, isMapped, isShortest);
  if (deeperParts) return [...deeperParts, ...rest];
  return isMapped(first) ? [first, ...rest] : null;
}

/** A mapped character stays whole unless a mark follows it. */
function decomposeText(characters: readonly TextCharacter[], isMapped: IsMapped): TextCharacter[] {
  const result: TextCharacter[] = [];
  characters.forEach((character, index) => {
    const { codePoint, cluster } = character;
    const next = characters[index + 1];
    const isAlone =
      !(index > 0 && isCombining(codePoint)) && !(next && isCombining(next.codePoint));
    const parts =
      isAlone && isMapped(codePoint) ? null : findMappedParts(codePoint, isMapped, isAlone);
    if (parts) result.push(...parts.map((part) => ({ codePoint: part, cluster })));
    else result.push(character);
  });
  return result;
}

/** Sorts each run of marks by combining class in place, keeping the order within a class. */
function reorderMarks(characters: TextCharacter[]): void {
  for (let start = 0; start < characters.length; start++) {
    let end = start;
    while (end < characters.length && getSortClass(characters[end]!) !== 0) end++;
    if (end - start > 1 && end - start <= MAX_SORTED_MARK_COUNT) {
      const sorted = characters
        .slice(start, end)
        .map((character, index) => ({ character, index }))
        .sort(
          (first, second) =>
            getSortClass(first.character) - getSortClass(second.character) ||
            first.index - second.index,
        );
      characters.splice(start, end - start, ...sorted.map(({ character }) => character));
    }
    start = end;
  }
}

function recomposeText(characters: readonly TextCharacter[], isMapped: IsMapped): TextCharacter[] {
  const result: TextCharacter[] = [];
  let starterIndex = 0;
  for (const character of characters) {
    const starter = result[starterIndex];
    const isUnblocked =
      starter !== undefined &&
      isCombining(character.codePoint) &&
      (starterIndex === result.length - 1 ||
        getSortClass(result[result.length - 1]!) < getSortClass(character));
    const composed = isUnblocked ? composeCharacters(starter.codePoint, character.codePoint) : null;
    if (composed !== null && isMapped(composed)) {
      result[starterIndex] = { codePoint: composed, cluster: starter!.cluster };
      continue;
    }
    if (getSortClass(character) === 0) starterIndex = result.length;
    result.push(character);
  }
  return result;
}

/** Gives canonically equivalent texts the same characters, preferring those that the font maps. */
export function normalizeText(text: string, isMapped: IsMapped): TextCharacter[] {
  const characters = listCharacters(text);
  const decomposed = decomposeText(characters, isMapped);
  if (!characters.some(({ codePoint }) => isCombining(codePoint))) return decomposed;
  reorderMarks(decomposed);
  return recomposeText(decomposed, isMapped);
}
