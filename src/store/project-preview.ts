import { listCodePoints } from '@/core/characters/code-points';
import { getDrawingProgress, type DrawingProgress } from '@/core/font/drawing-progress';
import { listPaintedLayers } from '@/core/font/layer-resolution';
import type { Color, Font, Glyph, GlyphId } from '@/core/font/types';
import { getUnitScale } from '@/core/font/units';
import { getOutlineBounds } from '@/core/geometry/bounds';
import { formatSvgPath } from '@/core/geometry/svg-path';
import { transformOutline } from '@/core/geometry/transform';
import type { Bounds } from '@/core/geometry/types';
import type { Task } from '@/core/runtime/task';
import { buildLayoutRulesInSteps } from '@/core/shaping/layout-rules';
import { shapeText } from '@/core/shaping/shape-text';

import { choosePreviewText } from './preview-text';

/** A line of text as SVG paths, in units per 1000 em with y up and the baseline at 0. */
export interface PreviewLine {
  readonly text: string;
  readonly bounds: Bounds;
  /** A `null` color is the text color. */
  readonly paths: readonly { readonly data: string; readonly color: Color | null }[];
}

export interface ProjectPreview extends DrawingProgress {
  /** The `updatedAt` of the font that this preview shows. */
  readonly updatedAt: number;
  /** `null` when nothing is drawn. */
  readonly line: PreviewLine | null;
}

/** Keeps the glyphs that `text` needs, so that a large font's other overlaps are not removed. */
function createSubsetFont(font: Font, text: string): Font {
  const codePoints = new Set(listCodePoints(text + text.normalize('NFD')));
  const glyphs: Record<GlyphId, Glyph> = {};
  function addGlyph(glyph: Glyph | undefined): void {
    if (!glyph || glyphs[glyph.id]) return;
    glyphs[glyph.id] = glyph;
    for (const { glyphId } of glyph.components) addGlyph(font.glyphs[glyphId]);
  }
  for (const glyph of Object.values(font.glyphs)) {
    // Curly quotes, dashes and other derived characters come from ASCII punctuation and from marks.
    const { codePoint, isMark } = glyph;
    if (codePoint !== null && (isMark || codePoint < 0x41 || codePoints.has(codePoint)))
      addGlyph(glyph);
  }
  const features = { ligatures: [], alternates: [], stylisticSets: [], cyclesAlternates: false };
  return { ...font, glyphs, features };
}

function* buildPreviewLine(font: Font, text: string): Task<PreviewLine | null> {
  const rules = yield* buildLayoutRulesInSteps(createSubsetFont(font, text));
  const scale = 1 / getUnitScale(font.metrics);
  const layers = shapeText(rules, text).flatMap(({ glyph, x, y }) => {
    if (!glyph) return [];
    return listPaintedLayers(glyph).map(({ color, outline }) => ({
      color,
      outline: transformOutline(outline, [scale, 0, 0, scale, x * scale, y * scale]),
    }));
  });
  yield 1;
  const bounds = getOutlineBounds(layers.flatMap((layer) => layer.outline));
  const paths = layers.map(({ color, outline }) => ({ color, data: formatSvgPath(outline) }));
  return bounds && { text, bounds, paths: paths.filter(({ data }) => data !== '') };
}

export function* buildProjectPreview(font: Font): Task<ProjectPreview> {
  const progress = getDrawingProgress(font);
  yield 0;
  const line = yield* buildPreviewLine(font, choosePreviewText(font));
  return { ...progress, updatedAt: font.updatedAt, line };
}
