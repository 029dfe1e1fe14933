import { getGlyph } from '../font/glyph-lookup';
import {
  findSpacingSourceId,
  moveSideBearings,
  NO_SIDE_BEARING_CHANGE,
  type SideBearings,
} from '../font/side-bearings';
import { putGlyphs } from '../font/glyph-edits';
import type { AutoSpacingSettings, Font, Glyph, GlyphId } from '../font/types';
import { completeTask, scaleProgress, type Task } from '../runtime/task';
import { hasAutomaticKerning, KEEP_MANUAL_VALUES } from './kept-kerning';
import { getSpacingMethod } from './methods';
import { refreshAutomaticKerning } from './refresh-kerning';
import { isSlantDecidedBy } from './slant';
import { findSpacedGlyph } from './spaced-glyphs';

export interface AutoSpaceOptions {
  /** Leaves the side bearings that the user or an imported file set. */
  readonly keepsManualValues?: boolean;
}

/** Returns `null` for a glyph that is not spaced, or that follows another glyph. */
function computeOwnChange(
  font: Font,
  glyphId: GlyphId,
  settings: AutoSpacingSettings,
  { keepsManualValues }: AutoSpaceOptions,
): SideBearings | null {
  const glyph = findSpacedGlyph(font, glyphId);
  if (glyph?.status !== 'drawn' || findSpacingSourceId(font, glyphId) !== glyphId) return null;
  const change = getSpacingMethod(font, settings.method).computeSideBearingChange(glyph, settings);
  const { leftSideBearingMode, rightSideBearingMode } = getGlyph(font, glyphId);
  const left = keepsManualValues && leftSideBearingMode === 'manual' ? 0 : change.left;
  const right = keepsManualValues && rightSideBearingMode === 'manual' ? 0 : change.right;
  return { left: Math.round(left), right: Math.round(right) };
}

/** How much `autoSpaceFont` would add to each side bearing of one glyph. */
export function computeAutoSpaceChange(
  font: Font,
  glyphId: GlyphId,
  settings: AutoSpacingSettings,
): SideBearings {
  const sourceId = findSpacingSourceId(font, glyphId);
  return computeOwnChange(font, sourceId, settings, {}) ?? NO_SIDE_BEARING_CHANGE;
}

function resetSideBearingModes(glyph: Glyph): Glyph {
  const isAutomatic =
    glyph.leftSideBearingMode === 'automatic' && glyph.rightSideBearingMode === 'automatic';
  if (isAutomatic) return glyph;
  return { ...glyph, leftSideBearingMode: 'automatic', rightSideBearingMode: 'automatic' };
}

/** Sets the side bearings of every drawn glyph. Built glyphs follow their bases. */
export function* autoSpaceFont(
  font: Font,
  settings: AutoSpacingSettings = font.settings.autoSpacing,
  options: AutoSpaceOptions = {},
): Task<Font> {
  const glyphIds = Object.keys(font.glyphs);
  const changes = new Map<GlyphId, SideBearings>();
  for (const [index, glyphId] of glyphIds.entries()) {
    const change = computeOwnChange(font, glyphId, settings, options);
    if (change) changes.set(glyphId, change);
    yield (0.7 * index) / glyphIds.length;
  }
  const spacedFont = yield* scaleProgress(moveSideBearings(font, changes), 0.7, 1);
  if (options.keepsManualValues) return spacedFont;
  const spacedGlyphs = [...changes.keys()].map((glyphId) => getGlyph(spacedFont, glyphId));
  return putGlyphs(spacedFont, spacedGlyphs.map(resetSideBearingModes));
}

/** Sets the side bearings of one glyph, except those that the user set. */
export function setAutomaticSideBearings(font: Font, glyphId: GlyphId): Font {
  const settings = font.settings.autoSpacing;
  const change = computeOwnChange(font, glyphId, settings, KEEP_MANUAL_VALUES);
  return change ? completeTask(moveSideBearings(font, new Map([[glyphId, change]]))) : font;
}

/** Updates the automatic side bearings and kerning of one glyph after its drawing changed. */
export function spaceNewGlyph(font: Font, glyphId: GlyphId): Font {
  // Earlier glyphs were spaced without the slant. Moving them would invalidate automatic kerning.
  if (isSlantDecidedBy(font, glyphId) && !hasAutomaticKerning(font)) {
    return completeTask(autoSpaceFont(font, font.settings.autoSpacing, KEEP_MANUAL_VALUES));
  }
  return refreshAutomaticKerning(setAutomaticSideBearings(font, glyphId), glyphId);
}
