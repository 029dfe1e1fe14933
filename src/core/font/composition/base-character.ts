import { MAX_CODE_POINT } from '../../characters/code-points';
import { parseProductionName } from '../../characters/production-names';
import { memoizeByIdentity } from '../../runtime/memoize';
import type { Features, Font, Glyph, GlyphId } from '../types';

const indexBaseIds = memoizeByIdentity((features: Features) => {
  const baseIds = new Map<GlyphId, GlyphId>();
  for (const { substitutions } of features.stylisticSets) {
    for (const [baseId, glyphId] of Object.entries(substitutions)) baseIds.set(glyphId, baseId);
  }
  for (const { baseId, alternateIds } of features.alternates) {
    for (const glyphId of alternateIds) baseIds.set(glyphId, baseId);
  }
  return baseIds;
});

/**
 * The character that a glyph depicts: its own, that of the glyph it is an alternate of, or the one
 * in a name such as `uni0E48.small`.
 */
export function findBaseCodePoint(font: Font, glyph: Glyph): number | null {
  if (glyph.codePoint !== null) return glyph.codePoint;
  const baseId = indexBaseIds(font.features).get(glyph.id);
  const baseCodePoint = baseId === undefined ? null : font.glyphs[baseId]?.codePoint;
  if (typeof baseCodePoint === 'number') return baseCodePoint;
  const namedCodePoint = parseProductionName(glyph.name.split('.')[0]!);
  return namedCodePoint !== null && namedCodePoint <= MAX_CODE_POINT ? namedCodePoint : null;
}
