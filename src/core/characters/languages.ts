import { VIETNAMESE_LETTERS } from './character-sets';
import { listCodePointRange, listCodePoints } from './code-points';
import { OBSOLETE_THAI } from './thai';
import type { CharacterSetId } from './types';

export interface Language {
  /** The English name, as shown to the user. */
  readonly name: string;
  readonly characterSet: CharacterSetId;
  /** The letters of everyday spelling, and punctuation that is particular to the language. */
  readonly codePoints: readonly number[];
}

export interface LanguageCoverage {
  readonly language: Language;
  /** Empty when the language is ready. */
  readonly missingCodePoints: readonly number[];
}

const ENGLISH_LETTERS = 'abcdefghijklmnopqrstuvwxyz';
const OBSOLETE_CHARACTERS = [...OBSOLETE_THAI, ...listCodePoints('ゎゐゑヮヰヱ')];

function defineLatinLanguage(
  name: string,
  characterSet: CharacterSetId,
  extraLetters: string,
  caselessCharacters = '',
): Language {
  const letters = ENGLISH_LETTERS + extraLetters;
  const codePoints = listCodePoints(letters + letters.toUpperCase() + caselessCharacters);
  return { name, characterSet, codePoints };
}

function listModernCharacters(first: number, last: number): number[] {
  return listCodePointRange(first, last).filter(
    (codePoint) => !OBSOLETE_CHARACTERS.includes(codePoint),
  );
}

export const LANGUAGES: readonly Language[] = [
  defineLatinLanguage('English', 'latin', ''),
  defineLatinLanguage('Spanish', 'latin', 'áéíñóúü', '¡¿'),
  defineLatinLanguage('Portuguese', 'latin', 'àáâãçéêíóôõú'),
  defineLatinLanguage('French', 'latin', 'àâæçèéêëîïôœùûüÿ'),
  defineLatinLanguage('German', 'latin', 'äöü', 'ß'),
  defineLatinLanguage('Italian', 'latin', 'àèéìòóù'),
  defineLatinLanguage('Dutch', 'latin', 'áäèéëíïóöúü'),
  defineLatinLanguage('Danish', 'nordic', 'åæéø'),
  defineLatinLanguage('Norwegian', 'nordic', 'åæéø'),
  defineLatinLanguage('Swedish', 'nordic', 'åäéö'),
  defineLatinLanguage('Finnish', 'nordic', 'åäöšž'),
  defineLatinLanguage('Icelandic', 'nordic', 'áæðéíóöúýþ'),
  defineLatinLanguage('Faroese', 'nordic', 'áæðíóøúý'),
  defineLatinLanguage('Vietnamese', 'vietnamese', VIETNAMESE_LETTERS),
  {
    name: 'Japanese kana',
    characterSet: 'kana',
    codePoints: [
      ...listModernCharacters(0x3041, 0x3093),
      ...listModernCharacters(0x30a1, 0x30f4),
      ...listCodePoints('ー、。'),
    ],
  },
  {
    name: 'Thai',
    characterSet: 'thai',
    codePoints: [
      ...listModernCharacters(0x0e01, 0x0e39),
      ...listCodePointRange(0x0e40, 0x0e44),
      ...listCodePointRange(0x0e46, 0x0e4c),
    ],
  },
];

/** Covers the languages of `setIds`, and each other language that is ready anyway. */
export function computeLanguageCoverage(
  setIds: readonly CharacterSetId[],
  characterMap: ReadonlyMap<number, unknown>,
): LanguageCoverage[] {
  return LANGUAGES.map((language) => ({
    language,
    missingCodePoints: language.codePoints.filter((codePoint) => !characterMap.has(codePoint)),
  })).filter(
    ({ language, missingCodePoints }) =>
      missingCodePoints.length === 0 || setIds.includes(language.characterSet),
  );
}
