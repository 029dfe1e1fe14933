import { listCodePoints } from '@/core/characters/code-points';
import { getCategory, getDisplayCharacter } from '@/core/characters/properties';
import type { LayoutRules } from '@/core/shaping/types';

const MAX_LISTED_CHARACTER_COUNT = 60;

/** In order of preference. Each script that the font can set contributes its first usable line. */
const LINES_BY_SCRIPT = [
  [
    'The quick brown fox jumps over the lazy dog 0123456789',
    'The quick brown fox jumps over the lazy dog',
    'the quick brown fox jumps over the lazy dog',
    'THE QUICK BROWN FOX JUMPS OVER THE LAZY DOG',
  ],
  ['เป็นมนุษย์สุดประเสริฐเลิศคุณค่า'],
  ['いろはにほへと ちりぬるを', 'イロハニホヘト チリヌルヲ'],
];

export function canSetText({ characterMap }: LayoutRules, text: string): boolean {
  return listCodePoints(text).every((codePoint) => characterMap.has(codePoint));
}

/** A pangram that the font can set, or else its own characters. Empty when it has none. */
export function getSpecimenText(rules: LayoutRules): string {
  const lines = LINES_BY_SCRIPT.flatMap(
    (candidates) => candidates.find((line) => canSetText(rules, line)) ?? [],
  );
  if (lines.length > 0) return lines.join('\n');
  return rules.glyphs
    .flatMap(({ codePoint, status }) => (status === 'drawn' && codePoint !== null ? codePoint : []))
    .filter((codePoint) => getCategory(codePoint) !== 'space')
    .slice(0, MAX_LISTED_CHARACTER_COUNT)
    .map(getDisplayCharacter)
    .join(' ');
}
