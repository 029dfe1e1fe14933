import { makeUniqueGlyphName, MAX_GLYPH_NAME_LENGTH } from '../font/glyph-names';
import type { ResolvedGlyph } from '../font/resolved-types';
import type { Color } from '../font/types';
import { MAX_FONT_GLYPH_COUNT } from '../formats/limits';
import { UserError } from '../runtime/user-error';
import type { ExportGlyph } from './types';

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

export function createGlyphOrder(
  resolvedGlyphs: readonly ResolvedGlyph[],
  includesColor: boolean,
): GlyphOrder {
  // A generated glyph's name may be too long, or equal one that the user chose.
  const usedNames = new Set<string>();
  const claimName = (preferredName: string) => {
    const name = makeUniqueGlyphName(preferredName.slice(0, MAX_GLYPH_NAME_LENGTH), usedNames);
    usedNames.add(name);
    return name;
  };
  const glyphs: ExportGlyph[] = resolvedGlyphs.map(({ name, advanceWidth, outline }) => ({
    name: claimName(name),
    advanceWidth: Math.max(0, Math.round(advanceWidth)),
    outline,
  }));
  const colorGlyphs: ColorGlyph[] = [];
  resolvedGlyphs.forEach(({ colorLayers }, glyphIndex) => {
    if (!includesColor || colorLayers.every(({ color }) => color === null)) return;
    const baseGlyph = glyphs[glyphIndex]!;
    const layers = colorLayers.map(({ color, outline }, layerIndex) => {
      const name = claimName(`${baseGlyph.name}.color${layerIndex}`);
      return { glyphIndex: glyphs.push({ ...baseGlyph, name, outline }) - 1, color };
    });
    colorGlyphs.push({ glyphIndex, layers });
  });
  if (glyphs.length > MAX_FONT_GLYPH_COUNT) {
    throw new UserError(
      'This font has too many glyphs for a font file',
      'A font holds 64,000 glyphs, and each colour layer counts as one. Delete some of them.',
    );
  }
  return { glyphs, colorGlyphs };
}
