import { parseHexCodePoint, parseTypedCharacters } from '@/core/characters/character-input';
import { listCodePointRange } from '@/core/characters/code-points';
import { validateCharacter } from '@/core/font/validation';

export type CharacterInputMode = 'characters' | 'codePoints';

/** A font holds 65,535 glyphs; this limit catches a mistyped range long before that. */
export const MAX_NEW_CHARACTER_COUNT = 3000;

export type NewCharacters =
  | { readonly codePoints: readonly number[]; readonly error?: undefined }
  | { readonly error: string };

const TOO_MANY_ERROR = `Add at most ${MAX_NEW_CHARACTER_COUNT} characters at a time.`;

function parseCodePointList(text: string): NewCharacters {
  const codePoints: number[] = [];
  for (const token of text
    .replace(/\s*[-–]\s*/g, '-')
    .split(/[\s,;]+/)
    .filter(Boolean)) {
    const ends = token.split('-').map(parseHexCodePoint);
    const [first = null, last = first] = ends;
    if (first === null || last === null || last < first || ends.length > 2) {
      return {
        error: `“${token}” isn’t a code point. Use hex such as 00DF, or a range such as 0391-03A1.`,
      };
    }
    if (codePoints.length + last - first >= MAX_NEW_CHARACTER_COUNT)
      return { error: TOO_MANY_ERROR };
    codePoints.push(...listCodePointRange(first, last));
  }
  return { codePoints };
}

/** In both modes, text such as `U+00DF` is a code point. */
export function parseNewCharacters(text: string, mode: CharacterInputMode): NewCharacters {
  const isCodePointList = mode === 'codePoints' || /^\s*U\+[0-9a-f]{2}/i.test(text);
  const result: NewCharacters = isCodePointList
    ? parseCodePointList(text)
    : { codePoints: parseTypedCharacters(text) };
  if (result.error !== undefined) return result;
  if (result.codePoints.length > MAX_NEW_CHARACTER_COUNT) return { error: TOO_MANY_ERROR };
  const error = result.codePoints.map(validateCharacter).find((message) => message !== null);
  return error ? { error } : { codePoints: [...new Set(result.codePoints)] };
}
