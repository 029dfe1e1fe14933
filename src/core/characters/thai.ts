import { listCodePointRange, listCodePoints } from './code-points';

export const KO_KAI = 0x0e01;
export const SARA_AA = 0x0e32;
/** Written as `NIKHAHIT` over the preceding consonant, followed by `SARA_AA`. */
export const SARA_AM = 0x0e33;
export const NIKHAHIT = 0x0e4d;

/** Their right stem rises through the zone of the upper marks. */
export const ASCENDER_CONSONANTS = listCodePoints('ปฝฟฬ');
/** They drop the part below the baseline before a lower vowel. */
export const TAILED_CONSONANTS = listCodePoints('ญฐ');

/** About as wide as a consonant. */
export const WIDE_UPPER_VOWELS = [0x0e31, ...listCodePointRange(0x0e34, 0x0e37), 0x0e47];
export const UPPER_VOWELS = [...WIDE_UPPER_VOWELS, NIKHAHIT];
/** The four tone marks and thanthakhat, all of which may stand on an upper vowel. */
export const TONE_MARKS = listCodePointRange(0x0e48, 0x0e4c);
export const UPPER_MARKS = [...UPPER_VOWELS, ...TONE_MARKS, 0x0e4e];
export const LOWER_MARKS = listCodePointRange(0x0e38, 0x0e3a);

export function isThaiConsonant(codePoint: number): boolean {
  return codePoint >= KO_KAI && codePoint <= 0x0e2e;
}

/** Letters that no modern Thai text uses. */
export const OBSOLETE_THAI = listCodePoints('ฃฅฦ');
