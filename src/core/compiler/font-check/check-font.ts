/** What a user should know before sharing a font. None of it blocks an export. */
import { listSortedGlyphs } from '../../font/glyph-lookup';
import type { Font, GlyphId } from '../../font/types';
import type { LayoutRules } from '../../shaping/types';
import { hasOpenContour, isFarOffGuides, listEmptyRuleGlyphIds } from './glyph-problems';
import { summarizeCoverage, type CoverageSummary } from './language-coverage';

export interface FontCheck extends CoverageSummary {
  readonly openContourGlyphIds: readonly GlyphId[];
  readonly emptyRuleGlyphIds: readonly GlyphId[];
  readonly offGuideGlyphIds: readonly GlyphId[];
}

/** `rules` are the layout rules of `font`. */
export function checkFont(font: Font, rules: LayoutRules): FontCheck {
  return {
    ...summarizeCoverage(font, rules),
    openContourGlyphIds: listSortedGlyphs(font)
      .filter(hasOpenContour)
      .map(({ id }) => id),
    emptyRuleGlyphIds: listEmptyRuleGlyphIds(font),
    offGuideGlyphIds: rules.glyphs
      .filter((glyph) => glyph.id in font.glyphs && isFarOffGuides(glyph, font.metrics))
      .map(({ id }) => id),
  };
}
