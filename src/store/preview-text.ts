import { listCodePoints } from '@/core/characters/code-points';
import { getGlyphStatus } from '@/core/font/composition/missing-parts';
import { findGlyphByCodePoint, listSortedGlyphs } from '@/core/font/glyph-lookup';
import type { Font } from '@/core/font/types';

const MAX_CHARACTER_COUNT = 24;
const MAX_LISTED_GLYPH_COUNT = 12;

const LATIN_PHRASES = ['Fresh bread daily', 'Wish you were here', 'Good morning', 'Happy birthday'];

/** Shown when the font can set it, most specific first. */
const SCRIPT_PHRASES = ['Hello สวัสดี', 'สวัสดี', 'Hello こんにちは', 'こんにちは', 'コンニチハ'];

function canSetCharacter(font: Font, codePoint: number): boolean {
  const glyph = findGlyphByCodePoint(font, codePoint);
  return glyph !== undefined && getGlyphStatus(font, glyph.id) !== 'empty';
}

function canSetText(font: Font, text: string): boolean {
  const codePoints = listCodePoints(text.replace(/ /g, ''));
  return codePoints.length > 0 && codePoints.every((codePoint) => canSetCharacter(font, codePoint));
}

/** The start of the first line, ending at a word boundary where the text has one. */
function shortenText(text: string): string {
  const characters = Array.from(text.trim().split('\n')[0] ?? '');
  const start = characters.slice(0, MAX_CHARACTER_COUNT).join('');
  return characters.length > MAX_CHARACTER_COUNT ? start.replace(/ \S*$/, '') : start;
}

/** Letters come before digits and punctuation, which sort below them. */
function listDrawnCharacters(font: Font): string {
  const codePoints = listSortedGlyphs(font).flatMap(({ id, codePoint, isMark }) =>
    codePoint !== null && !isMark && getGlyphStatus(font, id) === 'drawn' ? [codePoint] : [],
  );
  const letters = codePoints.filter((codePoint) => codePoint >= 0x41);
  const shown = letters.length > 0 ? letters : codePoints;
  return String.fromCodePoint(...shown.slice(0, MAX_LISTED_GLYPH_COUNT));
}

/** A short text of characters that the font has. Empty when nothing is drawn. */
export function choosePreviewText(font: Font): string {
  // The styles of a family show the same phrase, and neighboring families mostly differ.
  const phraseIndex = listCodePoints(font.familyName).reduce(
    (sum, codePoint) => sum + codePoint,
    0,
  );
  const latinPhrase = LATIN_PHRASES[phraseIndex % LATIN_PHRASES.length] as string;
  const isVietnamese =
    font.characterSets.includes('vietnamese') && !font.characterSets.includes('latin');
  const candidates = [
    shortenText(font.sampleText),
    ...SCRIPT_PHRASES,
    isVietnamese ? 'Xin chào bạn' : '',
    latinPhrase,
    latinPhrase.toLowerCase(),
    latinPhrase.toUpperCase(),
  ];
  return candidates.find((text) => canSetText(font, text)) ?? listDrawnCharacters(font);
}
