import { addAlternate, listAlternateIds, updateFeatures } from '../font/feature-edits';
import type { GlyphAddition } from '../font/feature-edits';
import { getGlyph, hasDrawing, isSpaceGlyph } from '../font/glyph-lookup';
import type { Font, GlyphId } from '../font/types';

/** The letter of which `glyphId` is a version, or `null` when it cannot have versions. */
export function findVersionBaseId(font: Font, glyphId: GlyphId): GlyphId | null {
  const list = font.features.alternates.find(({ alternateIds }) => alternateIds.includes(glyphId));
  const base = getGlyph(font, list?.baseId ?? glyphId);
  return base.codePoint === null || base.isMark || isSpaceGlyph(base) ? null : base.id;
}

/** Turns on "Vary letters" and returns an empty alternate of `baseId`, reusing one left undrawn. */
export function addLetterVersion(font: Font, baseId: GlyphId): GlyphAddition {
  const varyingFont = updateFeatures(font, { cyclesAlternates: true });
  const emptyId = listAlternateIds(font, baseId).find((id) => !hasDrawing(getGlyph(font, id)));
  return emptyId ? { font: varyingFont, glyphId: emptyId } : addAlternate(varyingFont, baseId);
}
