import { listCodePoints } from '@/core/characters/code-points';
import { compareStyles } from '@/core/font/family';
import {
  findGlyphByCodePoint,
  getGlyph,
  hasDrawing,
  listSortedGlyphs,
} from '@/core/font/glyph-lookup';
import { getKerningValue } from '@/core/font/kerning-lookup';
import { setKerningValue } from '@/core/font/kerning-edits';
import { REGULAR_WEIGHT_CLASS } from '@/core/font/style-names';
import type { Font, Glyph, GlyphId } from '@/core/font/types';

const FALLBACK_CHARACTER_COUNT = 8;

/** The family name if the font can set it, or else the font's first letters, or else any characters. */
function chooseSpecimenText(font: Font): string {
  const canSet = (text: string) =>
    listCodePoints(text.replace(/ /g, '')).every((codePoint) => {
      const glyph = findGlyphByCodePoint(font, codePoint);
      return glyph && hasDrawing(glyph);
    });
  const name = [font.familyName, font.familyName.toUpperCase()].find(canSet);
  if (name) return name;
  const characters = listSortedGlyphs(font).flatMap((glyph) =>
    glyph.codePoint !== null && hasDrawing(glyph) ? String.fromCodePoint(glyph.codePoint) : [],
  );
  const letters = characters.filter((character) => /[\p{Lu}\p{Ll}\p{Lo}]/u.test(character));
  return (letters.length > 0 ? letters : characters).slice(0, FALLBACK_CHARACTER_COUNT).join('');
}

function findRegularStyle(fonts: readonly Font[]): Font {
  const getWeightOffset = (font: Font) => Math.abs(font.weightClass - REGULAR_WEIGHT_CLASS);
  return [...fonts].sort(
    (first, second) =>
      getWeightOffset(first) - getWeightOffset(second) ||
      first.styleName.length - second.styleName.length ||
      compareStyles(first, second),
  )[0]!;
}

/** Laying out text prepares every glyph of a font, so the specimen gets a font with only its own. */
function subsetFont(font: Font, text: string): Font {
  const glyphs: Record<GlyphId, Glyph> = {};
  function addGlyph(glyphId: GlyphId): void {
    if (glyphs[glyphId]) return;
    const glyph = getGlyph(font, glyphId);
    glyphs[glyphId] = glyph;
    for (const component of glyph.components) addGlyph(component.glyphId);
  }
  const glyphIds = listCodePoints(text).flatMap((one) => findGlyphByCodePoint(font, one)?.id ?? []);
  glyphIds.forEach(addGlyph);

  const features = { ligatures: [], alternates: [], stylisticSets: [], cyclesAlternates: false };
  let subset: Font = { ...font, glyphs, features, kerning: { classes: [], pairs: {} } };
  glyphIds.slice(1).forEach((rightId, index) => {
    const leftId = glyphIds[index]!;
    subset = setKerningValue(
      subset,
      leftId,
      rightId,
      getKerningValue(font.kerning, leftId, rightId),
    );
  });
  return subset;
}

/** A short text and a font that sets it, from the style nearest to regular. */
export function createSpecimen(fonts: readonly Font[]): { font: Font; text: string } {
  const font = findRegularStyle(fonts);
  const text = chooseSpecimenText(font);
  return { font: subsetFont(font, text), text };
}
