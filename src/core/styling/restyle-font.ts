import { putGlyphs } from '../font/glyph-edits';
import { hasDrawing, isSpaceGlyph } from '../font/glyph-lookup';
import { updateSettings } from '../font/settings-edits';
import type { Font, Glyph } from '../font/types';
import { getUnitScale } from '../font/units';
import { clamp } from '../runtime/clamp';
import { scaleProgress, type Task } from '../runtime/task';
import { UserError } from '../runtime/user-error';
import { autoKernFont } from '../spacing/auto-kern';
import { autoSpaceFont } from '../spacing/auto-space';
import { hasAutomaticKerning, KEEP_MANUAL_VALUES } from '../spacing/kept-kerning';
import { measureStemWidth } from './stem-width';
import { offsetGlyph } from './weight';

/** Units per 1000 em. Beyond this growth of a stem, the counters of lowercase letters fill in. */
const MAX_STEM_GROWTH = 80;
const MIN_BRUSH_SIZE = 1;
const MAX_BRUSH_SIZE = 200;

export const MIN_WEIGHT_RATIO = 0.5;
const MAX_WEIGHT_RATIO = 2;

export type GlyphRestyling = (glyph: Glyph) => Task<Glyph>;

export function assertDrawn(font: Font): void {
  if (measureStemWidth(font) === null) throw new UserError('Draw at least one glyph');
}

function getStemWidth(font: Font): number {
  assertDrawn(font);
  return measureStemWidth(font)!;
}

/** The factor by which the font's strokes thicken when they gain `growth` units per 1000 em. */
export function getWeightRatioForGrowth(font: Font, growth: number): number {
  return 1 + (growth * getUnitScale(font.metrics)) / getStemWidth(font);
}

/** The largest factor by which the strokes of `font` can thicken. */
export function getMaxWeightRatio(font: Font): number {
  return Math.min(MAX_WEIGHT_RATIO, getWeightRatioForGrowth(font, MAX_STEM_GROWTH));
}

/** How far each edge moves when the font's strokes become `weightRatio` times as wide. */
export function getOffsetDistance(font: Font, weightRatio: number): number {
  return (getStemWidth(font) * (weightRatio - 1)) / 2;
}

/** An empty glyph keeps its room to draw in, and a built one follows its parts. */
function isRestyled(glyph: Glyph): boolean {
  const hasAttachments = Object.keys({ ...glyph.anchors, ...glyph.markOffsets }).length > 0;
  return hasDrawing(glyph) || isSpaceGlyph(glyph) || hasAttachments;
}

export function* restyleGlyphs(
  font: Font,
  glyphs: readonly Glyph[],
  restyle: GlyphRestyling,
): Task<Font> {
  const sourceGlyphs = glyphs.filter(isRestyled);
  const restyledGlyphs: Glyph[] = [];
  for (const glyph of sourceGlyphs) {
    const start = restyledGlyphs.length / sourceGlyphs.length;
    const end = (restyledGlyphs.length + 1) / sourceGlyphs.length;
    restyledGlyphs.push(yield* scaleProgress(restyle(glyph), start, end));
    yield end;
  }
  return putGlyphs(font, restyledGlyphs);
}

/** Restyles every glyph, then renews the automatic side bearings and kerning. Manual ones stay. */
export function* restyleFont(font: Font, restyle: GlyphRestyling): Task<Font> {
  const settings = font.settings.autoSpacing;
  const glyphs = Object.values(font.glyphs);
  const restyledFont = yield* scaleProgress(restyleGlyphs(font, glyphs, restyle), 0, 0.6);
  const spacing = autoSpaceFont(restyledFont, settings, KEEP_MANUAL_VALUES);
  const spacedFont = yield* scaleProgress(spacing, 0.6, 0.75);
  if (!hasAutomaticKerning(font)) return spacedFont;
  return yield* scaleProgress(autoKernFont(spacedFont, settings, KEEP_MANUAL_VALUES), 0.75, 1);
}

/** Makes strokes `weightRatio` times as wide. The Brush follows, so that new letters match. */
export function* changeWeight(font: Font, weightRatio: number): Task<Font> {
  const distance = getOffsetDistance(font, weightRatio);
  if (distance === 0) return font;
  const changedFont = yield* restyleFont(font, (glyph) => offsetGlyph(font, glyph, distance));
  const { brush } = font.settings;
  const size = Math.round(brush.size + (2 * distance) / getUnitScale(font.metrics));
  return updateSettings(changedFont, {
    brush: { ...brush, size: clamp(size, MIN_BRUSH_SIZE, MAX_BRUSH_SIZE) },
  });
}
