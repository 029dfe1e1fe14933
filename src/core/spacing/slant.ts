import { listCodePoints } from '../characters/code-points';
import { resolveCharacter } from '../font/resolve-glyph';
import type { ResolvedGlyph } from '../font/resolved-types';
import type { Font, GlyphId } from '../font/types';
import { getUnitScale } from '../font/units';
import { clamp } from '../runtime/clamp';
import { memoizeByIdentity } from '../runtime/memoize';
import { getPolygons, type Polygon, type Slant } from './bands';

/** Letters that are narrowest when their stems are upright. */
const STEM_LETTERS = listCodePoints('HIMNUbdhilmnpu');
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

/** Rounding to a search step hides the difference between engines in `Math.tan`. */
function getNominalShear({ italicAngle }: Font): number {
  const stepIndex = Math.round(Math.tan((-italicAngle * Math.PI) / 180) / SHEAR_STEP) || 0;
  return clamp(stepIndex, MIN_STEP_INDEX, MAX_STEP_INDEX) * SHEAR_STEP;
}

function listStemLetters(font: Font): ResolvedGlyph[] {
  return STEM_LETTERS.map((codePoint) => resolveCharacter(font, codePoint)).filter(
    ({ bounds }) => bounds,
  );
}

/** Measures the slant of the drawn stems. With fewer than three, it is the italic angle. */
export const measureSlant = memoizeByIdentity((font: Font): Slant => {
  const unitScale = getUnitScale(font.metrics);
  const letters = listStemLetters(font).map(({ outline }) => getPolygons(outline, unitScale));
  return {
    shear:
      letters.length < MIN_STEM_LETTER_COUNT ? getNominalShear(font) : findNarrowestShear(letters),
    pivotY: font.metrics.xHeight / 2,
  };
});

/** Whether the slant can be measured with `glyphId`, and cannot without it. */
export function isSlantDecidedBy(font: Font, glyphId: GlyphId): boolean {
  const letters = listStemLetters(font);
  return letters.length === MIN_STEM_LETTER_COUNT && letters.some(({ id }) => id === glyphId);
}
