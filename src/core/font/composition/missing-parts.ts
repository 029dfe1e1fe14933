/** Questions about building that need no outline, so they are cheap for a whole font. */
import { findGlyphByCodePoint, getGlyph } from '../glyph-lookup';
import type { ResolvedGlyph } from '../resolved-types';
import { hasClosedContour } from '../shapes';
import type { Font, Glyph, GlyphId } from '../types';
import { listRecipes, type Recipe } from './recipes';

export const DOTTED_CIRCLE = 0x25cc;

/** Whether the glyph has a component, or a closed contour on a visible layer. */
export function hasFilledDrawing(glyph: Glyph): boolean {
  return (
    glyph.components.length > 0 ||
    glyph.layers.some(({ isVisible, shapes }) => isVisible && hasClosedContour(shapes))
  );
}

export function isCharacterDrawn(font: Font, codePoint: number): boolean {
  const glyph = findGlyphByCodePoint(font, codePoint);
  return glyph !== undefined && hasFilledDrawing(glyph);
}

function findDefaultRecipe(codePoint: number): Recipe | undefined {
  return listRecipes(codePoint).find(({ requiresDrawnSource }) => !requiresDrawnSource);
}

/** Whether the character comes from other characters, so that the user need not draw it. */
export function isBuildable(codePoint: number): boolean {
  return codePoint === DOTTED_CIRCLE || findDefaultRecipe(codePoint) !== undefined;
}

function isCharacterAvailable(font: Font, codePoint: number): boolean {
  if (codePoint === DOTTED_CIRCLE || isCharacterDrawn(font, codePoint)) return true;
  return listRecipes(codePoint).some(
    ({ partCodePoints, requiresDrawnSource }) =>
      (!requiresDrawnSource || isCharacterDrawn(font, partCodePoints[0]!)) &&
      partCodePoints.every((part) => isCharacterAvailable(font, part)),
  );
}

function listUndrawnParts(font: Font, codePoint: number): number[] {
  if (isCharacterAvailable(font, codePoint)) return [];
  const recipe = findDefaultRecipe(codePoint);
  return recipe
    ? recipe.partCodePoints.flatMap((part) => listUndrawnParts(font, part))
    : [codePoint];
}

/**
 * The code points to draw so that an empty glyph is built: e and U+0301 for é. Empty when the
 * glyph is drawn or built, or cannot be built. The font may have no glyph for a part yet.
 */
export function listMissingParts(font: Font, glyphId: GlyphId): number[] {
  const { codePoint } = getGlyph(font, glyphId);
  if (codePoint === null || !isBuildable(codePoint)) return [];
  return [...new Set(listUndrawnParts(font, codePoint))];
}

/** Equals `resolveGlyph(...).status`, except when a drawing's booleans leave nothing. */
export function getGlyphStatus(font: Font, glyphId: GlyphId): ResolvedGlyph['status'] {
  const glyph = getGlyph(font, glyphId);
  if (hasFilledDrawing(glyph)) return 'drawn';
  return glyph.codePoint !== null && isCharacterAvailable(font, glyph.codePoint)
    ? 'built'
    : 'empty';
}
