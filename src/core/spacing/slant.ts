import { findGlyphByCharacter } from '../font/glyph-lookup';
import { resolveGlyph } from '../font/resolve-glyph';
import type { Font } from '../font/types';
import { getUnitScale } from '../font/units';
import { memoizeByIdentity } from '../runtime/memoize';
import { getPolygons, type Polygon, type Slant } from './bands';

/** Letters that are narrowest when their stems are upright. */
const STEM_LETTERS = [...'HIMNUbdhilmnpu'];
const MIN_STEM_LETTER_COUNT = 3;

/** Shear is searched in steps of about 1 degree, from -20 to 30 degrees. */
const SHEAR_STEP = 0.02;
const MIN_STEP_INDEX = -18;
const MAX_STEP_INDEX = 29;

function measureShearedWidth(polygons: readonly Polygon[], shear: number): number {
  let xMin = Infinity;
  let xMax = -Infinity;
  for (const polygon of polygons) {
    for (let index = 0; index < polygon.length; index++) {
      const x = polygon[index]!.x - shear * polygon[index]!.y;
      if (x < xMin) xMin = x;
      if (x > xMax) xMax = x;
    }
  }
  return xMax - xMin;
}

/** The width is convex in the shear, so a binary search on its slope finds the minimum. */
function findNarrowestShear(letters: readonly (readonly Polygon[])[]): number {
  const sumWidths = (stepIndex: number) =>
    letters.reduce((sum, letter) => sum + measureShearedWidth(letter, stepIndex * SHEAR_STEP), 0);
  let low = MIN_STEP_INDEX;
  let high = MAX_STEP_INDEX;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (sumWidths(middle) <= sumWidths(middle + 1)) high = middle;
    else low = middle + 1;
  }
  return low * SHEAR_STEP;
}

/** Measures the slant of the drawn stems. It is 0 until three stem letters are drawn. */
export const measureSlant = memoizeByIdentity((font: Font): Slant => {
  const letters = STEM_LETTERS.flatMap((character) => {
    const glyph = findGlyphByCharacter(font, character);
    const outline = glyph ? resolveGlyph(font, glyph.id).outline : [];
    return outline.length > 0 ? [getPolygons(outline, getUnitScale(font.metrics))] : [];
  });
  return {
    shear: letters.length < MIN_STEM_LETTER_COUNT ? 0 : findNarrowestShear(letters),
    pivotY: font.metrics.xHeight / 2,
  };
});
