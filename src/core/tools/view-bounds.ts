import { getGuides } from '../font/composition/guides';
import { getMarkBackdrop } from '../font/composition/mark-previews';
import { resolveGlyph } from '../font/resolve-glyph';
import type { Font, Glyph } from '../font/types';
import { getOutlineBounds, uniteBounds } from '../geometry/bounds';
import type { Bounds } from '../geometry/types';

/** The area that the editor fits: the guides, the advance width and all of the drawing. */
export function getViewBounds(font: Font, glyph: Glyph): Bounds {
  const { lines, frame } = getGuides(font, glyph);
  const resolved = resolveGlyph(font, glyph.id);
  const { x, advanceWidth } = getMarkBackdrop(font, glyph.id) ?? {
    x: 0,
    advanceWidth: resolved.advanceWidth,
  };
  const heights = lines.map(({ y }) => y);
  const guideBounds = frame?.outer ?? {
    xMin: x,
    xMax: x + Math.max(1, advanceWidth),
    // Scripts with fewer guides are shown at the same scale.
    yMin: Math.min(font.metrics.descender, ...heights),
    yMax: Math.max(font.metrics.ascender, ...heights),
  };
  const shapes = glyph.layers.flatMap((layer) => (layer.isVisible ? layer.shapes : []));
  const drawingBounds = getOutlineBounds(shapes.flatMap(({ contours }) => contours));
  return uniteBounds(guideBounds, uniteBounds(resolved.bounds, drawingBounds))!;
}
