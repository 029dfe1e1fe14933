import { deleteGlyph } from '../font/delete-glyph';
import { listAlternateIds, updateFeatures } from '../font/feature-edits';
import { getGlyph, hasDrawing } from '../font/glyph-lookup';
import type { Font, GlyphId } from '../font/types';
import { scaleProgress, type Task } from '../runtime/task';
import { autoKernFont } from '../spacing/auto-kern';
import { autoSpaceFont, setAutomaticSideBearings, spaceNewGlyph } from '../spacing/auto-space';
import { KEEP_MANUAL_VALUES } from '../spacing/kept-kerning';
import { evenOutGlyphSize } from '../styling/even-out-size';
import { listQuickDrawSections, listQuickDrawSteps } from './sequence';

export const MAX_VERSION_COUNT = 3;

/** The letter itself, then its alternates. */
export function listVersionIds(font: Font, baseId: GlyphId): GlyphId[] {
  return [baseId, ...listAlternateIds(font, baseId)];
}

/**
 * Completes a version of `baseId` that the user changed and now leaves. A drawn extra version
 * switches on Vary letters, and an empty one is deleted.
 */
export function completeDrawing(font: Font, baseId: GlyphId, glyphId: GlyphId): Font {
  const glyph = font.glyphs[glyphId];
  const isExtraVersion = glyphId !== baseId;
  if (!glyph) return font;
  if (!hasDrawing(glyph)) return isExtraVersion ? deleteGlyph(font, glyphId) : font;
  const spacedFont = spaceNewGlyph(font, glyphId);
  return isExtraVersion ? updateFeatures(spacedFont, { cyclesAlternates: true }) : spacedFont;
}

/** Fits every drawn letter of Quick draw to the guides, with its other versions. */
export function* evenOutLetters(font: Font): Task<Font> {
  const glyphIds = listQuickDrawSteps(listQuickDrawSections(font))
    .flatMap(({ glyph }) => listVersionIds(font, glyph.id))
    .filter((glyphId) => hasDrawing(getGlyph(font, glyphId)));
  let result = font;
  for (const [index, glyphId] of glyphIds.entries()) {
    result = setAutomaticSideBearings(evenOutGlyphSize(result, glyphId), glyphId);
    yield index / glyphIds.length;
  }
  return result;
}

/** Spaces and kerns the font now that its slant is known, leaving what was set by hand. */
export function* finishQuickDraw(font: Font): Task<Font> {
  const settings = font.settings.autoSpacing;
  const spacedFont = yield* scaleProgress(
    autoSpaceFont(font, settings, KEEP_MANUAL_VALUES),
    0,
    0.4,
  );
  return yield* scaleProgress(autoKernFont(spacedFont, settings, KEEP_MANUAL_VALUES), 0.4, 1);
}
