import { isLetter } from '../characters/properties';
import { hasFilledDrawing } from '../font/composition/missing-parts';
import { listSortedGlyphs } from '../font/glyph-lookup';
import { flattenLayers } from '../font/layer-resolution';
import type { Font } from '../font/types';
import { getUnitScale } from '../font/units';
import { measureStrokeWidth } from '../geometry/stroke-width';
import { memoizeByIdentity } from '../runtime/memoize';

/** Enough glyphs for a stable median, and few enough to measure during a render. */
const MAX_MEASURED_GLYPH_COUNT = 15;

/** The font's typical stroke width in font units, or `null` when nothing is drawn. */
export const measureStemWidth = memoizeByIdentity((font: Font): number | null => {
  const unitScale = getUnitScale(font.metrics);
  const drawnGlyphs = listSortedGlyphs(font).filter(hasFilledDrawing);
  const letters = drawnGlyphs.filter(({ codePoint }) => codePoint !== null && isLetter(codePoint));
  const widths: number[] = [];
  for (const { layers } of letters.length > 0 ? letters : drawnGlyphs) {
    const width = measureStrokeWidth(flattenLayers(layers, unitScale), unitScale);
    if (width > 0) widths.push(width);
    if (widths.length === MAX_MEASURED_GLYPH_COUNT) break;
  }
  return widths.sort((first, second) => first - second)[widths.length >> 1] ?? null;
});
