import { createFont, DEFAULT_STYLE_NAME } from '../font/create-font';
import { createLayer } from '../font/create-glyph';
import { putGlyphs } from '../font/glyph-edits';
import { findGlyphByCharacter } from '../font/glyph-lookup';
import type { Font, Glyph, ProjectId } from '../font/types';
import { getOutlineBounds } from '../geometry/bounds';
import { scaleProgress, type Task } from '../runtime/task';
import { autoKernFont } from '../spacing/auto-kern';
import { autoSpaceFont } from '../spacing/auto-space';
import { DIGITS } from './digits';
import { drawCenterLinesInSteps, SAMPLE_BRUSH } from './draw-center-lines';
import { LOWERCASE } from './lowercase';
import { MARKS } from './marks';
import { SYMBOLS } from './symbols';
import { UPPERCASE } from './uppercase';

const SAMPLE_FAMILY_NAME = 'Sample Hand';

export interface SampleFontOptions {
  readonly id: ProjectId;
  /** Milliseconds since the Unix epoch. */
  readonly timestamp: number;
}

function* drawSampleGlyphs(font: Font): Task<Font> {
  const drawings = Object.entries({ ...LOWERCASE, ...UPPERCASE, ...DIGITS, ...SYMBOLS, ...MARKS });
  const glyphs: Glyph[] = [];
  for (const [character, pathData] of drawings) {
    const glyph = findGlyphByCharacter(font, character);
    if (!glyph) throw new Error(`character must be in the sample's sets, received ${character}`);
    const shapes = yield* scaleProgress(
      drawCenterLinesInSteps(pathData, glyph.isMark),
      glyphs.length / drawings.length,
      (glyphs.length + 1) / drawings.length,
    );
    const bounds = getOutlineBounds(shapes.flatMap((shape) => shape.contours))!;
    const advanceWidth = Math.round(bounds.xMin + bounds.xMax);
    glyphs.push({ ...glyph, advanceWidth, layers: [{ ...createLayer(1), shapes }] });
  }
  return putGlyphs(font, glyphs);
}

/** A handwriting font that covers the Latin, Nordic and Vietnamese sets, spaced and kerned. */
export function* createSampleFont({ id, timestamp }: SampleFontOptions): Task<Font> {
  const emptyFont = createFont({
    id,
    timestamp,
    familyName: SAMPLE_FAMILY_NAME,
    styleName: DEFAULT_STYLE_NAME,
    characterSets: ['latin', 'nordic', 'vietnamese'],
  });
  const settings = { ...emptyFont.settings, brush: SAMPLE_BRUSH };
  const drawnFont = yield* scaleProgress(drawSampleGlyphs({ ...emptyFont, settings }), 0, 0.6);
  const spacedFont = yield* scaleProgress(autoSpaceFont(drawnFont), 0.6, 0.75);
  return yield* scaleProgress(autoKernFont(spacedFont), 0.75, 1);
}
