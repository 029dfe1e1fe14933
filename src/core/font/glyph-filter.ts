import { parseHexCodePoint, parseTypedCharacters } from '../characters/character-input';
import { CHARACTER_SETS } from '../characters/character-sets';
import type { CharacterSetId } from '../characters/types';
import { getGlyphStatus } from './composition/missing-parts';
import { isSpaceGlyph, listSortedGlyphs } from './glyph-lookup';
import type { Font, Glyph } from './types';

export type GlyphFilter = 'all' | 'drawn' | 'empty' | 'color' | CharacterSetId;

/** Shorter queries are characters, although `a` and `ad` are also names or hexadecimal numbers. */
const MIN_NAME_QUERY_LENGTH = 3;

/** Spaces have nothing to draw, so they are neither drawn nor empty. */
function matchFilter(font: Font, filter: GlyphFilter): (glyph: Glyph) => boolean {
  switch (filter) {
    case 'all':
      return () => true;
    case 'drawn':
      return (glyph) => getGlyphStatus(font, glyph.id) !== 'empty';
    case 'empty':
      return (glyph) => getGlyphStatus(font, glyph.id) === 'empty' && !isSpaceGlyph(glyph);
    case 'color':
      return (glyph) =>
        glyph.layers.some(
          (layer) => layer.isVisible && layer.color !== null && layer.shapes.length > 0,
        );
    default: {
      const codePoints = new Set<number | null>(CHARACTER_SETS[filter].codePoints);
      return (glyph) => codePoints.has(glyph.codePoint);
    }
  }
}

/** A query is a code point in hexadecimal or a part of glyph names; failing both, characters. */
function searchGlyphs(glyphs: readonly Glyph[], query: string): readonly Glyph[] {
  const text = query.trim().normalize('NFC');
  if (text === '') return glyphs;
  if (text.length >= MIN_NAME_QUERY_LENGTH) {
    const hexCodePoint = parseHexCodePoint(text) ?? NaN;
    const namePart = text.toLowerCase();
    const matches = glyphs.filter(
      (glyph) => glyph.codePoint === hexCodePoint || glyph.name.toLowerCase().includes(namePart),
    );
    if (matches.length > 0 || /^U\+/i.test(text)) return matches;
  }
  // `a` also finds `a.alt1`, and `f` finds `f_i`.
  const codePoints = new Set<number | null>(parseTypedCharacters(text));
  return glyphs.filter(
    (glyph) => codePoints.has(glyph.codePoint) || glyph.name.split(/[._]/).includes(text),
  );
}

/** The glyphs that the grid shows, in grid order. */
export function filterGlyphs(font: Font, filter: GlyphFilter, query = ''): Glyph[] {
  return searchGlyphs(listSortedGlyphs(font), query).filter(matchFilter(font, filter));
}
