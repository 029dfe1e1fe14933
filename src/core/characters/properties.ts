import { memoizeByCodePoint } from './memoize-by-code-point';
import type { CharacterCategory, Script } from './types';

const CATEGORY_PATTERNS: readonly (readonly [CharacterCategory, RegExp])[] = [
  ['lowercase', /\p{Ll}/u],
  ['uppercase', /[\p{Lu}\p{Lt}]/u],
  ['mark', /[\p{Mn}\p{Me}]/u],
  ['digit', /\p{Nd}/u],
  ['space', /[\p{Z}\p{Cf}]/u],
  ['caselessLetter', /[\p{Lo}\p{Mc}]/u],
];

const DOTTED_CIRCLE = '\u25CC';

/** `space` includes invisible format characters, and `punctuation` includes symbols. */
export const getCategory = memoizeByCodePoint((codePoint): CharacterCategory => {
  const character = String.fromCodePoint(codePoint);
  return CATEGORY_PATTERNS.find(([, pattern]) => pattern.test(character))?.[0] ?? 'punctuation';
});

/** CJK punctuation counts as `kana`, because it shares the square frame. */
export const getScript = memoizeByCodePoint((codePoint): Script => {
  if (codePoint >= 0x0e01 && codePoint <= 0x0e5b) return 'thai';
  if (codePoint >= 0x3000 && codePoint <= 0x30ff) return 'kana';
  const character = String.fromCodePoint(codePoint);
  if (/\p{Script=Latin}/u.test(character)) return 'latin';
  return /[\p{Lu}\p{Ll}\p{Lo}]/u.test(character) ? 'other' : 'common';
});

/** The character as shown on its own: a combining mark sits on a dotted circle. */
export function getDisplayCharacter(codePoint: number): string {
  const character = String.fromCodePoint(codePoint);
  return getCategory(codePoint) === 'mark' ? DOTTED_CIRCLE + character : character;
}

export function isLetter(codePoint: number): boolean {
  return ['lowercase', 'uppercase', 'caselessLetter'].includes(getCategory(codePoint));
}

/** Soft hyphens, joiners, variation selectors and the like, which take no room. */
export const isInvisible = memoizeByCodePoint((codePoint) =>
  /\p{Default_Ignorable_Code_Point}/u.test(String.fromCodePoint(codePoint)),
);
