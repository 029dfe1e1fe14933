import { CHARACTER_SETS } from '../characters/character-sets';
import { CHARACTER_SET_IDS, type CharacterSetId } from '../characters/types';
import { listDepictedCodePoints } from './composition/base-character';
import {
  createGlyph,
  defineCharacterGlyph,
  getDefaultAdvanceWidth,
  type GlyphDefinition,
} from './create-glyph';
import { findGlyphByCodePoint, getGlyph } from './glyph-lookup';
import { makeUniqueGlyphName } from './glyph-names';
import type { Font, Glyph, GlyphId } from './types';

/** Adds or replaces many glyphs with one copy of the glyph record. */
export function putGlyphs(font: Font, changedGlyphs: readonly Glyph[]): Font {
  if (changedGlyphs.every((glyph) => font.glyphs[glyph.id] === glyph)) return font;
  const glyphs = { ...font.glyphs };
  for (const glyph of changedGlyphs) glyphs[glyph.id] = glyph;
  return { ...font, glyphs };
}

export function updateGlyph(font: Font, glyphId: GlyphId, update: (glyph: Glyph) => Glyph): Font {
  return putGlyphs(font, [update(getGlyph(font, glyphId))]);
}

/** Adds one empty glyph per definition. A name that is already in use gets a numeric suffix. */
export function addGlyphs(
  font: Font,
  definitions: readonly GlyphDefinition[],
): { font: Font; glyphs: Glyph[] } {
  if (definitions.length === 0) return { font, glyphs: [] };
  const usedNames = new Set(Object.values(font.glyphs).map((glyph) => glyph.name));
  const glyphs = definitions.map((definition, index) => {
    const name = makeUniqueGlyphName(definition.name, usedNames);
    usedNames.add(name);
    return createGlyph(`g${font.nextGlyphNumber + index}`, { ...definition, name }, font.metrics);
  });
  const nextGlyphNumber = font.nextGlyphNumber + glyphs.length;
  return { font: { ...putGlyphs(font, glyphs), nextGlyphNumber }, glyphs };
}

/** Adds an empty glyph for each code point that the font lacks. */
export function addCharacters(font: Font, codePoints: readonly number[]): Font {
  const missing = [...new Set(codePoints)].filter(
    (codePoint) => !findGlyphByCodePoint(font, codePoint),
  );
  return addGlyphs(font, missing.map(defineCharacterGlyph)).font;
}

export function addCharacterSets(font: Font, setIds: readonly CharacterSetId[]): Font {
  const characterSets = CHARACTER_SET_IDS.filter(
    (id) => font.characterSets.includes(id) || setIds.includes(id),
  );
  const codePoints = setIds.flatMap((id) => CHARACTER_SETS[id].codePoints);
  return { ...addCharacters(font, codePoints), characterSets };
}

/** The glyph in its empty state. An alternate or a ligature is as wide as what it depicts. */
export function createClearedGlyph(font: Font, glyph: Glyph): Glyph {
  const emptyGlyph = createGlyph(glyph.id, glyph, font.metrics);
  const depictedWidth = listDepictedCodePoints(font, glyph).reduce(
    (sum, codePoint) => sum + getDefaultAdvanceWidth(codePoint, font.metrics),
    0,
  );
  return {
    ...emptyGlyph,
    isMark: glyph.isMark,
    advanceWidth: depictedWidth || emptyGlyph.advanceWidth,
    ...(glyph.source && { source: glyph.source }),
  };
}

/** Returns the glyph to its empty state, keeping its identity, kerning and features. */
export function clearGlyph(font: Font, glyphId: GlyphId): Font {
  return updateGlyph(font, glyphId, (glyph) => createClearedGlyph(font, glyph));
}
