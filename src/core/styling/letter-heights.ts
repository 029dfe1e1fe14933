/** The heights that "Even out sizes" fits each character to. */
import { getCategory, getScript } from '../characters/properties';
import { ASCENDER_CONSONANTS, isThaiConsonant, TAILED_CONSONANTS } from '../characters/thai';
import { getThaiConsonantHeight } from '../font/composition/guides';
import type { FontMetrics } from '../font/types';

export interface LetterHeights {
  readonly top: number;
  /** `null` when writers differ on whether the letter has a tail below the baseline. */
  readonly bottom: number | null;
}

/** Ascenders end this far along the way from the cap height to the ascender guide. */
const ASCENDER_RATIO = 0.6;
/** The top of t, as a fraction of the way from the x-height to the cap height. */
const SHORT_ASCENDER_RATIO = 0.75;
/** Thai consonants with a stem above the consonant height or a part below the baseline. */
const IRREGULAR_CONSONANTS = 'ฎฏฤฦชซศสฮ';

function findLowercaseHeights(character: string, metrics: FontMetrics): LetterHeights | null {
  const { xHeight, capHeight, ascender, descender } = metrics;
  const ascenderTop = capHeight + ASCENDER_RATIO * Math.max(0, ascender - capHeight);
  const heightsByLetters: readonly (readonly [string, LetterHeights])[] = [
    ['acemnorsuvwxæœı', { top: xHeight, bottom: 0 }],
    ['bdhklðđ', { top: ascenderTop, bottom: 0 }],
    ['gpqy', { top: xHeight, bottom: descender }],
    ['fß', { top: ascenderTop, bottom: null }],
    ['i', { top: capHeight, bottom: 0 }],
    ['j', { top: capHeight, bottom: descender }],
    ['t', { top: xHeight + SHORT_ASCENDER_RATIO * (capHeight - xHeight), bottom: 0 }],
    ['z', { top: xHeight, bottom: null }],
    ['þ', { top: ascenderTop, bottom: descender }],
  ];
  return heightsByLetters.find(([letters]) => letters.includes(character))?.[1] ?? null;
}

/** Returns `null` for a character that has no standard height, such as a comma or a mark. */
export function findLetterHeights(codePoint: number, metrics: FontMetrics): LetterHeights | null {
  const character = String.fromCodePoint(codePoint);
  if (isThaiConsonant(codePoint)) {
    const isIrregular =
      IRREGULAR_CONSONANTS.includes(character) ||
      [...ASCENDER_CONSONANTS, ...TAILED_CONSONANTS].includes(codePoint);
    return isIrregular ? null : { top: getThaiConsonantHeight(metrics), bottom: 0 };
  }
  const category = getCategory(codePoint);
  if (category === 'lowercase') return findLowercaseHeights(character, metrics);
  if ('JQ'.includes(character)) return { top: metrics.capHeight, bottom: null };
  const isBareCapital =
    category === 'uppercase' &&
    getScript(codePoint) === 'latin' &&
    character.normalize('NFD') === character;
  const hasCapHeight = isBareCapital || category === 'digit' || '!?&'.includes(character);
  return hasCapHeight ? { top: metrics.capHeight, bottom: 0 } : null;
}
