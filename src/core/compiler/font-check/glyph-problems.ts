import { getCategory, getScript } from '../../characters/properties';
import { listFeatureGlyphIds } from '../../font/feature-lookup';
import { getGlyph, isSpaceGlyph } from '../../font/glyph-lookup';
import { resolveGlyph } from '../../font/resolve-glyph';
import type { ResolvedGlyph } from '../../font/resolved-types';
import { listOpenContours } from '../../font/shapes';
import type { Font, FontMetrics, Glyph, GlyphId } from '../../font/types';
import { getUnitScale } from '../../font/units';

/** How far a letter may miss a guide before it looks like a mistake, in units per 1000 em. */
const GUIDE_TOLERANCE = 170;

const X_HEIGHT_LETTERS = 'acegmnopqrsuvwxyz';
/** Handwriting often takes f, z, J, Q and some digits below the baseline too. */
const DESCENDING_CHARACTERS = 'fgjpqyzGJQYZ34579';

export function hasOpenContour(glyph: Glyph): boolean {
  return glyph.layers.some(
    ({ isVisible, shapes }) => isVisible && listOpenContours(shapes).length > 0,
  );
}

/** The empty glyphs that keep a ligature, an alternate or a stylistic set out of the font. */
export function listEmptyRuleGlyphIds(font: Font): GlyphId[] {
  return [...new Set(listFeatureGlyphIds(font.features))].filter(
    (id) => resolveGlyph(font, id).status === 'empty' && !isSpaceGlyph(getGlyph(font, id)),
  );
}

type Range = readonly [min: number, max: number];

/** Where the bottom and the top of a letter or digit belong; `null` for other characters. */
function getExpectedExtent(codePoint: number, metrics: FontMetrics): [Range, Range] | null {
  const { ascender, descender, xHeight, capHeight } = metrics;
  const character = String.fromCodePoint(codePoint);
  const tallest = Math.max(ascender, capHeight);
  if (/[A-Za-z0-9]/.test(character)) {
    const bottom = DESCENDING_CHARACTERS.includes(character) ? descender : 0;
    const lowestTop = /[A-Zbdfhkl]/.test(character) ? Math.min(capHeight, ascender) : xHeight;
    return [
      [bottom, 0],
      [lowestTop, X_HEIGHT_LETTERS.includes(character) ? xHeight : tallest],
    ];
  }
  const isCheckedLetter =
    ['thai', 'kana'].includes(getScript(codePoint)) && getCategory(codePoint) === 'caselessLetter';
  return isCheckedLetter
    ? [
        [descender, xHeight],
        [0, Math.max(tallest, metrics.unitsPerEm)],
      ]
    : null;
}

export function isFarOffGuides(glyph: ResolvedGlyph, metrics: FontMetrics): boolean {
  const { codePoint, bounds, status } = glyph;
  const extent = codePoint !== null && status === 'drawn' && getExpectedExtent(codePoint, metrics);
  if (!extent || !bounds) return false;
  const tolerance = GUIDE_TOLERANCE * getUnitScale(metrics);
  const isOutside = (value: number, [min, max]: Range) =>
    value < min - tolerance || value > max + tolerance;
  return isOutside(bounds.yMin, extent[0]) || isOutside(bounds.yMax, extent[1]);
}
