import { makeUniqueGlyphName, MAX_GLYPH_NAME_LENGTH } from '../font/glyph-names';
import type { ResolvedGlyph } from '../font/resolved-types';
import type { Color } from '../font/types';
import { UserError } from '../runtime/user-error';
import type { ExportGlyph } from './types';

/** Glyph indices and CFF string IDs have 16 bits, and the latter must stay below 65,000. */
const MAX_GLYPH_COUNT = 64_000;

export interface ColorGlyph {
  readonly glyphIndex: number;
  /** Bottom to top. A `null` color is the text color. */
  readonly layers: readonly { readonly glyphIndex: number; readonly color: Color | null }[];
}

export interface GlyphOrder {
  /** The glyphs of the layout rules, then one glyph per color layer. */
  readonly glyphs: readonly ExportGlyph[];
  readonly colorGlyphs: readonly ColorGlyph[];
}

function getLayerGlyphName(glyphName: string, layerIndex: number): string {
  const suffix = `.color${layerIndex}`;
  return glyphName.slice(0, MAX_GLYPH_NAME_LENGTH - suffix.length) + suffix;
}

export function createGlyphOrder(
  resolvedGlyphs: readonly ResolvedGlyph[],
  includesColor: boolean,
): GlyphOrder {
  const glyphs: ExportGlyph[] = resolvedGlyphs.map(({ name, advanceWidth, outline }) => ({
    name,
    advanceWidth: Math.max(0, Math.round(advanceWidth)),
    outline,
  }));
  const colorGlyphs: ColorGlyph[] = [];
  const usedNames = new Set(includesColor ? glyphs.map(({ name }) => name) : []);
  resolvedGlyphs.forEach(({ colorLayers }, glyphIndex) => {
    if (!includesColor || colorLayers.every(({ color }) => color === null)) return;
    const baseGlyph = glyphs[glyphIndex]!;
    const layers = colorLayers.map(({ color, outline }, layerIndex) => {
      const name = makeUniqueGlyphName(getLayerGlyphName(baseGlyph.name, layerIndex), usedNames);
      usedNames.add(name);
      return { glyphIndex: glyphs.push({ ...baseGlyph, name, outline }) - 1, color };
    });
    colorGlyphs.push({ glyphIndex, layers });
  });
  if (glyphs.length > MAX_GLYPH_COUNT) {
    throw new UserError(
      'This font has too many glyphs for a font file',
      'A font holds 64,000 glyphs, and each colour layer counts as one. Delete some of them.',
    );
  }
  return { glyphs, colorGlyphs };
}
