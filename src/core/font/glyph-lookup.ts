import { getDisplayCharacter, getCategory } from '../characters/properties';
import { memoizeByIdentity } from '../runtime/memoize';
import type { Font, Glyph, GlyphId } from './types';

type GlyphRecord = Font['glyphs'];

function compareGlyphs(first: Glyph, second: Glyph): number {
  if (first.codePoint !== null && second.codePoint !== null) {
    return first.codePoint - second.codePoint;
  }
  if (first.codePoint !== null) return -1;
  if (second.codePoint !== null) return 1;
  return first.name < second.name ? -1 : 1;
}

const sortGlyphs = memoizeByIdentity((glyphs: GlyphRecord) =>
  Object.values(glyphs).sort(compareGlyphs),
);

const indexByCodePoint = memoizeByIdentity(
  (glyphs: GlyphRecord) => new Map(Object.values(glyphs).map((glyph) => [glyph.codePoint, glyph])),
);

const indexByName = memoizeByIdentity(
  (glyphs: GlyphRecord) => new Map(Object.values(glyphs).map((glyph) => [glyph.name, glyph])),
);

/** Grid order: by code point, then the glyphs without one by name. */
export function listSortedGlyphs(font: Font): readonly Glyph[] {
  return sortGlyphs(font.glyphs);
}

export function getGlyph(font: Font, glyphId: GlyphId): Glyph {
  const glyph = font.glyphs[glyphId];
  if (!glyph) throw new Error(`glyphId must name a glyph of the font, received ${glyphId}`);
  return glyph;
}

export function findGlyphByCodePoint(font: Font, codePoint: number): Glyph | undefined {
  return indexByCodePoint(font.glyphs).get(codePoint);
}

export function findGlyphByCharacter(font: Font, character: string): Glyph | undefined {
  const codePoint = character.codePointAt(0);
  return codePoint === undefined ? undefined : findGlyphByCodePoint(font, codePoint);
}

export function findGlyphByName(font: Font, name: string): Glyph | undefined {
  return indexByName(font.glyphs).get(name);
}

export function isSpaceGlyph({ codePoint }: Pick<Glyph, 'codePoint'>): boolean {
  return codePoint !== null && getCategory(codePoint) === 'space';
}

/** The character, or the name of a glyph that has no visible character. */
export function getGlyphLabel(glyph: Pick<Glyph, 'name' | 'codePoint'>): string {
  return glyph.codePoint === null || isSpaceGlyph(glyph)
    ? glyph.name
    : getDisplayCharacter(glyph.codePoint);
}

/** Whether the glyph has content of its own, visible or not. */
export function hasDrawing(glyph: Glyph): boolean {
  return glyph.components.length > 0 || glyph.layers.some((layer) => layer.shapes.length > 0);
}

export function hasAnyDrawing(font: Font): boolean {
  return Object.values(font.glyphs).some(hasDrawing);
}
