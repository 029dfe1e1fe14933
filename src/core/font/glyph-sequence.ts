/** Glyphs as typed text: characters, and `/name` for a glyph without one, as in `ff/i.alt1`. */
import { findGlyphByCharacter, findGlyphByName, getGlyph, isSpaceGlyph } from './glyph-lookup';
import type { Font, GlyphId } from './types';

/** A slash before a name, or any other visible character. */
const TOKEN_PATTERN = /\/([A-Za-z_][A-Za-z0-9._]*)|\S/gu;

export interface GlyphSequence {
  readonly glyphIds: readonly GlyphId[];
  /** The characters and names that the font lacks. */
  readonly unknownTokens: readonly string[];
}

export function parseGlyphSequence(font: Font, text: string): GlyphSequence {
  const glyphIds: GlyphId[] = [];
  const unknownTokens: string[] = [];
  for (const [token, name] of text.normalize('NFC').matchAll(TOKEN_PATTERN)) {
    const glyph = name ? findGlyphByName(font, name) : findGlyphByCharacter(font, token);
    if (glyph) glyphIds.push(glyph.id);
    else unknownTokens.push(token);
  }
  return { glyphIds, unknownTokens };
}

export function formatGlyphSequence(font: Font, glyphIds: readonly GlyphId[]): string {
  const tokens = glyphIds.map((glyphId) => {
    const glyph = getGlyph(font, glyphId);
    const character = glyph.codePoint === null ? '' : String.fromCodePoint(glyph.codePoint);
    // Written as characters, these would vanish, combine with their neighbor or start a name.
    const needsName =
      ['', '/'].includes(character) ||
      glyph.isMark ||
      isSpaceGlyph(glyph) ||
      character !== character.normalize('NFC');
    return needsName ? `/${glyph.name} ` : character;
  });
  return tokens.join('').trim();
}
