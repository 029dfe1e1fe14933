import { getCategory } from '../characters/properties';
import { getGlyphLabel, listSortedGlyphs } from './glyph-lookup';
import { findKerningClass, isClassKey, listGlyphKeys, type KerningMatch } from './kerning-lookup';
import type { Font, Glyph, Kerning, KerningKey } from './types';

function isDigitOrPunctuation({ codePoint }: Glyph): boolean {
  return codePoint !== null && ['punctuation', 'digit'].includes(getCategory(codePoint));
}

/** Lists the stored pairs in grid order, letters first. A class sorts before its first glyph. */
export function listKerningPairs(font: Font): KerningMatch[] {
  const glyphs = listSortedGlyphs(font);
  const ranks = new Map<KerningKey, number>(
    glyphs.map((glyph, index) => [
      glyph.id,
      isDigitOrPunctuation(glyph) ? glyphs.length + index : index,
    ]),
  );
  for (const { id, glyphIds } of font.kerning.classes) {
    ranks.set(id, (ranks.get(glyphIds[0] ?? '') ?? 0) - 0.5);
  }
  const sortEntries = <Value>(record: Readonly<Record<KerningKey, Value>>) =>
    Object.entries(record).sort(([a], [b]) => (ranks.get(a) ?? 0) - (ranks.get(b) ?? 0));
  return sortEntries(font.kerning.pairs).flatMap(([left, row]) =>
    sortEntries(row).map(([right, pair]) => ({ left, right, pair })),
  );
}

/** Whether the pair names a glyph that also has a class on that side, and so overrides it. */
export function isKerningException(kerning: Kerning, left: KerningKey, right: KerningKey): boolean {
  return !!(findKerningClass(kerning, left, 'left') ?? findKerningClass(kerning, right, 'right'));
}

/** A glyph's character, or a class's name after `@`, as in other font editors. */
export function getKerningKeyLabel(font: Font, key: KerningKey): string {
  if (isClassKey(key)) return `@${font.kerning.classes.find(({ id }) => id === key)?.name ?? ''}`;
  const glyph = font.glyphs[key];
  return glyph ? getGlyphLabel(glyph) : key;
}

/**
 * Keeps the pairs that apply to `glyphIds`: for one glyph, on either side; for two or more, with
 * the first on the left and the second on the right.
 */
export function filterPairsByGlyphs(
  kerning: Kerning,
  pairs: readonly KerningMatch[],
  [firstId, secondId]: readonly KerningKey[],
): KerningMatch[] {
  if (firstId === undefined) return [];
  const leftKeys = listGlyphKeys(kerning, firstId, 'left');
  const rightKeys = listGlyphKeys(kerning, secondId ?? firstId, 'right');
  return pairs.filter(({ left, right }) =>
    secondId === undefined
      ? leftKeys.includes(left) || rightKeys.includes(right)
      : leftKeys.includes(left) && rightKeys.includes(right),
  );
}
