import { parseHexCodePoint } from '../characters/character-input';
import { CHARACTER_SETS } from '../characters/character-sets';
import { listCodePoints } from '../characters/code-points';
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

/** A query matches its own characters, a code point in hexadecimal, or a part of a glyph name. */
function matchQuery(query: string): (glyph: Glyph) => boolean {
  const text = query.trim().normalize('NFC');
  if (text === '') return () => true;
  const isLong = text.length >= MIN_NAME_QUERY_LENGTH;
  const isCodePoint = /^(U\+|0x|uni)[0-9a-f]+$/i.test(text);
  const codePoints = new Set<number | null>(
    isCodePoint ? [] : listCodePoints(text.replace(/\s/g, '')),
  );
  const hexCodePoint = isLong ? parseHexCodePoint(text) : null;
  if (hexCodePoint !== null) codePoints.add(hexCodePoint);
  const namePart = text.toLowerCase();
  return (glyph) =>
    codePoints.has(glyph.codePoint) ||
    (isLong
      ? glyph.name.toLowerCase().includes(namePart)
      : glyph.name.split(/[._]/).includes(text));
}

/** The glyphs that the grid shows, in grid order. */
export function filterGlyphs(font: Font, filter: GlyphFilter, query = ''): Glyph[] {
  return listSortedGlyphs(font).filter(matchQuery(query)).filter(matchFilter(font, filter));
}
