import { getDisplayCharacter } from './properties';

/** Characters that are hard to recognize on their own, by the names that the app's users see. */
const CHARACTER_NAMES: Readonly<Record<string, string>> = {
  '!': 'exclamation mark',
  '"': 'double quote',
  "'": 'apostrophe',
  '-': 'hyphen',
  '.': 'full stop',
  '?': 'question mark',
  '\u0300': 'grave accent',
  '\u0301': 'acute accent',
  '\u0302': 'circumflex',
  '\u0303': 'tilde',
  '\u0304': 'macron',
  '\u0306': 'breve',
  '\u0307': 'dot above',
  '\u0308': 'diaeresis',
  '\u0309': 'hook above',
  '\u030A': 'ring',
  '\u030B': 'double acute',
  '\u030C': 'caron',
  '\u031B': 'horn',
  '\u0323': 'dot below',
  '\u0327': 'cedilla',
  '\u0328': 'ogonek',
  '\u0E4D': 'nikhahit',
  '\u3099': 'dakuten',
  '\u309A': 'handakuten',
};

/** "acute accent" for U+0301; a letter is its own name. */
export function getCharacterName(codePoint: number): string {
  return CHARACTER_NAMES[String.fromCodePoint(codePoint)] ?? getDisplayCharacter(codePoint);
}

/** The name as part of a sentence: "the acute accent", but "e". */
export function describeCharacter(codePoint: number): string {
  const name = getCharacterName(codePoint);
  return name === getDisplayCharacter(codePoint) ? name : `the ${name}`;
}
