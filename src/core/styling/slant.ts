import { transformLayers } from '../font/glyph-transform';
import type { Font, Glyph } from '../font/types';
import { createShear } from '../geometry/transform';
import type { Task } from '../runtime/task';
import { transformAttachments } from './reshape';

export const ITALIC_DEGREES = 12;
/** The tangent of `ITALIC_DEGREES`. A literal gives the same bits on every engine. */
const ITALIC_SLOPE = 0.21256;

/** Shears `glyph` around half the x-height, which keeps lowercase letters centered in their width. */
export function* slantGlyph(font: Font, glyph: Glyph): Task<Glyph> {
  const shear = createShear(ITALIC_SLOPE, font.metrics.xHeight / 2);
  const layers = transformLayers(glyph.layers, shear);
  yield 1;
  return { ...transformAttachments(font, glyph, () => shear), layers };
}
