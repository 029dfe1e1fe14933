/** Restyles only the glyphs of one text, coarsely and without respacing, for a live preview. */
import type { ResolvedGlyph } from '../font/resolved-types';
import type { Font, Glyph } from '../font/types';
import type { Task } from '../runtime/task';
import { buildLayoutRules } from '../shaping/layout-rules';
import { shapeText } from '../shaping/shape-text';
import { getBoldWeightRatio, type DerivedStyle } from './derive-style';
import { getOffsetDistance, restyleGlyphs } from './restyle-font';
import { slantGlyph } from './slant';
import { offsetGlyph } from './weight';

/** Outlines are then within 2 units per 1000 em: a tenth of a point at the preview's size. */
const PREVIEW_TOLERANCE_SCALE = 4;

/** A style, or the factor by which strokes thicken. */
export type PreviewChange = DerivedStyle | number;

/** The glyphs of `text` with the parts and components that they are made of. */
function listGlyphsInText(font: Font, text: string): Glyph[] {
  const glyphs = new Set<Glyph>();
  const addGlyph = (glyph: Glyph | undefined) => {
    if (!glyph || glyphs.has(glyph)) return;
    glyphs.add(glyph);
    glyph.components.forEach(({ glyphId }) => addGlyph(font.glyphs[glyphId]));
  };
  const addResolvedGlyph = ({ id, generatedFromId, construction }: ResolvedGlyph) => {
    addGlyph(font.glyphs[generatedFromId ?? id]);
    if (construction?.kind === 'derived') construction.sources.forEach(addResolvedGlyph);
    else construction?.parts.forEach((part) => addResolvedGlyph(part.glyph));
  };
  for (const { glyph } of shapeText(buildLayoutRules(font), text)) {
    if (glyph) addResolvedGlyph(glyph);
  }
  return Array.from(glyphs);
}

export function* previewChange(font: Font, text: string, change: PreviewChange): Task<Font> {
  if (change === 1) return font;
  const glyphs = listGlyphsInText(font, text);
  if (change === 'italic')
    return yield* restyleGlyphs(font, glyphs, (glyph) => slantGlyph(font, glyph));
  const distance = getOffsetDistance(font, change === 'bold' ? getBoldWeightRatio(font) : change);
  return yield* restyleGlyphs(font, glyphs, (glyph) =>
    offsetGlyph(font, glyph, distance, PREVIEW_TOLERANCE_SCALE),
  );
}
