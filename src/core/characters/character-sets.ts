import { listCodePointRange, listCodePoints } from './code-points';
import { CHARACTER_SET_IDS, type CharacterSet, type CharacterSetId } from './types';

/** Printable ASCII with typographic punctuation; part of every set that uses Latin letters. */
const BASIC_LATIN = [...listCodePointRange(0x20, 0x7e), ...listCodePoints('‘’“”–—…€')];

/** The lowercase letters that Vietnamese adds to a-z. */
export const VIETNAMESE_LETTERS =
  'àáảãạăằắẳẵặâầấẩẫậđèéẻẽẹêềếểễệìíỉĩịòóỏõọôồốổỗộơờớởỡợùúủũụưừứửữựỳýỷỹỵ';

function listBothCases(lowercaseLetters: string): number[] {
  return listCodePoints(lowercaseLetters + lowercaseLetters.toUpperCase());
}

/** Adds the space and the parts of every character that decomposes, and sorts. */
function completeCodePoints(codePoints: readonly number[]): number[] {
  const parts = listCodePoints(String.fromCodePoint(...codePoints).normalize('NFD'));
  return [...new Set([0x20, ...codePoints, ...parts])].sort((first, second) => first - second);
}

export const CHARACTER_SETS: Readonly<Record<CharacterSetId, CharacterSet>> = {
  latin: {
    id: 'latin',
    label: 'Latin',
    description: 'English, Spanish, French, German…',
    sample: 'Aa ñ ç ß',
    codePoints: completeCodePoints([
      ...BASIC_LATIN,
      ...listBothCases('àáâãäæçèéêëìíîïñòóôõöœùúûüýÿ'),
      ...listCodePoints('ß¡¿ªº«»‹›‚„•·°§©®×÷¢£¥¨´¸ˆ˜'),
    ]),
  },
  nordic: {
    id: 'nordic',
    label: 'Nordic',
    description: 'Danish, Icelandic, Swedish…',
    sample: 'Å ø þ ð',
    codePoints: completeCodePoints([
      ...BASIC_LATIN,
      ...listBothCases('áäåæéíðóöøúüýþšž'),
      ...listCodePoints('«»„'),
    ]),
  },
  vietnamese: {
    id: 'vietnamese',
    label: 'Vietnamese',
    description: 'Accents are built for you',
    sample: 'ơ ư ế ặ',
    codePoints: completeCodePoints([
      ...BASIC_LATIN,
      ...listBothCases(VIETNAMESE_LETTERS),
      ...listCodePoints('₫'),
    ]),
  },
  kana: {
    id: 'kana',
    label: 'Japanese kana',
    description: 'Hiragana and katakana',
    sample: 'あ ア が',
    codePoints: completeCodePoints([
      ...listCodePointRange(0x3041, 0x3096),
      ...listCodePointRange(0x30a1, 0x30fa),
      ...listCodePoints('\u3000、。「」・ー゛゜'),
    ]),
  },
  thai: {
    id: 'thai',
    label: 'Thai',
    description: 'Marks stack by themselves',
    sample: 'ก ข ค',
    codePoints: completeCodePoints([
      ...listCodePointRange(0x0e01, 0x0e3a),
      ...listCodePointRange(0x0e3f, 0x0e5b),
    ]),
  },
};

export function listCharacterSets(): CharacterSet[] {
  return CHARACTER_SET_IDS.map((id) => CHARACTER_SETS[id]);
}
