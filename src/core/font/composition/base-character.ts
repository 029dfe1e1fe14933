import { MAX_CODE_POINT } from '../../characters/code-points';
import { parseProductionName } from '../../characters/production-names';
import { listReplacedGlyphIds } from '../feature-lookup';
import type { Font, Glyph } from '../types';

/**
 * The character that a glyph depicts: its own, that of the glyph it is an alternate of, or the one
 * in a name such as `uni0E48.small`.
 */
export function findBaseCodePoint(font: Font, glyph: Glyph): number | null {
  if (glyph.codePoint !== null) return glyph.codePoint;
  const [baseId, secondId] = listReplacedGlyphIds(font.features, glyph.id);
  const baseCodePoint = baseId && !secondId ? font.glyphs[baseId]?.codePoint : null;
  if (typeof baseCodePoint === 'number') return baseCodePoint;
  const namedCodePoint = parseProductionName(glyph.name.split('.')[0]!);
  return namedCodePoint !== null && namedCodePoint <= MAX_CODE_POINT ? namedCodePoint : null;
}

/** The characters that a glyph depicts; a ligature has those of its components. */
export function listDepictedCodePoints(font: Font, glyph: Glyph): number[] {
  const replacedIds = listReplacedGlyphIds(font.features, glyph.id);
  const parts = replacedIds.length > 1 ? replacedIds.map((id) => font.glyphs[id]) : [glyph];
  return parts.flatMap((part) => (part && findBaseCodePoint(font, part)) ?? []);
}
