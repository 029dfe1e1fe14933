import { getProductionName } from '../characters/production-names';
import { getCategory, getScript, isInvisible } from '../characters/properties';
import type { CharacterCategory } from '../characters/types';
import type { FontMetrics, Glyph, GlyphId, GlyphKind, Layer } from './types';
import { getUnitScale } from './units';

/** Units per 1000 em: room to draw in until the glyph is spaced. */
const DEFAULT_ADVANCE_WIDTHS: Readonly<Record<CharacterCategory, number>> = {
  uppercase: 680,
  lowercase: 560,
  caselessLetter: 600,
  digit: 580,
  mark: 560,
  space: 280,
  punctuation: 460,
};

export interface GlyphDefinition {
  readonly name: string;
  readonly codePoint: number | null;
  readonly kind: GlyphKind;
}

export function defineCharacterGlyph(codePoint: number): GlyphDefinition {
  return { name: getProductionName(codePoint), codePoint, kind: 'base' };
}

export function createLayer(id: number): Layer {
  return { id, isVisible: true, color: null, booleanMode: 'none', shapes: [] };
}

export function getDefaultAdvanceWidth(codePoint: number | null, metrics: FontMetrics): number {
  if (codePoint !== null && isInvisible(codePoint)) return 0;
  if (codePoint !== null && getScript(codePoint) === 'kana') return metrics.unitsPerEm;
  const category = codePoint === null ? 'lowercase' : getCategory(codePoint);
  return Math.round(DEFAULT_ADVANCE_WIDTHS[category] * getUnitScale(metrics));
}

export function createGlyph(id: GlyphId, definition: GlyphDefinition, metrics: FontMetrics): Glyph {
  const { name, codePoint, kind } = definition;
  return {
    id,
    name,
    codePoint,
    kind,
    isMark: codePoint !== null && getCategory(codePoint) === 'mark',
    advanceWidth: getDefaultAdvanceWidth(codePoint, metrics),
    leftSideBearingMode: 'automatic',
    rightSideBearingMode: 'automatic',
    layers: [createLayer(1)],
    components: [],
    anchors: {},
    markOffsets: {},
  };
}
