/** Empty glyphs for characters that the font has no glyph for, such as the dotless i. */
import { parseProductionName } from '../../characters/production-names';
import { memoizeByIdentity } from '../../runtime/memoize';
import { createGlyph, defineCharacterGlyph } from '../create-glyph';
import type { FontMetrics, Glyph, GlyphId } from '../types';

const ID_PREFIX = 'implicit.';

const getImplicitGlyphs = memoizeByIdentity((_metrics: FontMetrics) => new Map<number, Glyph>());

export function getImplicitGlyph(codePoint: number, metrics: FontMetrics): Glyph {
  const glyphs = getImplicitGlyphs(metrics);
  if (!glyphs.has(codePoint)) {
    const definition = defineCharacterGlyph(codePoint);
    glyphs.set(codePoint, createGlyph(ID_PREFIX + definition.name, definition, metrics));
  }
  return glyphs.get(codePoint)!;
}

export function findImplicitCodePoint(glyphId: GlyphId): number | null {
  return glyphId.startsWith(ID_PREFIX)
    ? parseProductionName(glyphId.slice(ID_PREFIX.length))
    : null;
}
