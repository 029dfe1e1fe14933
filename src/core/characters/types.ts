export const CHARACTER_SET_IDS = ['latin', 'nordic', 'vietnamese', 'kana', 'thai'] as const;

export type CharacterSetId = (typeof CHARACTER_SET_IDS)[number];

export interface CharacterSet {
  readonly id: CharacterSetId;
  readonly label: string;
  readonly description: string;
  /** A few characters that identify the set in a list. */
  readonly sample: string;
  /** Ascending, including the spaces and combining marks that the set needs. */
  readonly codePoints: readonly number[];
}

/** `common` covers digits, punctuation, symbols and spaces. */
export type Script = 'latin' | 'thai' | 'kana' | 'common' | 'other';

export type CharacterCategory =
  'uppercase' | 'lowercase' | 'caselessLetter' | 'digit' | 'mark' | 'space' | 'punctuation';
