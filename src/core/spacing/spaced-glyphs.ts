/** Decides which glyphs automatic spacing applies to, and as what kind of character. */
import { getCategory, getScript } from '../characters/properties';
import { SARA_AM } from '../characters/thai';
import { listDepictedCodePoints } from '../font/composition/base-character';
import { resolveGlyph } from '../font/resolve-glyph';
import type { Font, GlyphId } from '../font/types';
import { memoizeByIdentity } from '../runtime/memoize';
import type { CharacterTraits, SpacedGlyph } from './types';

function findTraits(codePoint: number | undefined): CharacterTraits | null {
  // Shapers replace sara am with two other glyphs, and its ring overhangs the previous letter.
  if (codePoint === undefined || codePoint === SARA_AM) return null;
  const traits = { category: getCategory(codePoint), script: getScript(codePoint) };
  const isSkipped = ['space', 'mark'].includes(traits.category) || traits.script === 'kana';
  return isSkipped ? null : traits;
}

function createSpacedGlyph(font: Font, glyphId: GlyphId): SpacedGlyph | null {
  const storedGlyph = font.glyphs[glyphId];
  const codePoints = storedGlyph ? listDepictedCodePoints(font, storedGlyph) : [];
  const left = findTraits(codePoints[0]);
  const right = findTraits(codePoints[codePoints.length - 1]);
  if (!left || !right) return null;
  const glyph = resolveGlyph(font, glyphId);
  const { bounds, status, advanceWidth } = glyph;
  if (glyph.isMark || !bounds || bounds.yMax === bounds.yMin) return null;
  return {
    id: glyphId,
    status,
    advanceWidth,
    outline: glyph.outline,
    bounds,
    traits: { left, right },
  };
}

const getCache = memoizeByIdentity<Font, Map<GlyphId, SpacedGlyph | null>>(() => new Map());

/** Returns `null` for empty glyphs, spaces, marks, kana, U+0E33 and glyphs outside the font. */
export function findSpacedGlyph(font: Font, glyphId: GlyphId): SpacedGlyph | null {
  const cache = getCache(font);
  if (!cache.has(glyphId)) cache.set(glyphId, createSpacedGlyph(font, glyphId));
  return cache.get(glyphId) ?? null;
}

/** Caseless letters of other scripts are square, joined or right to left, and are not kerned. */
export function findKernedGlyph(font: Font, glyphId: GlyphId): SpacedGlyph | null {
  const glyph = findSpacedGlyph(font, glyphId);
  const traits = glyph?.traits.left;
  return traits?.script === 'other' && traits.category === 'caselessLetter' ? null : glyph;
}

/** Pairs are kerned within one script, and with digits and punctuation. */
export function isKernedPair(first: SpacedGlyph, second: SpacedGlyph): boolean {
  const firstScript = first.traits.right.script;
  const secondScript = second.traits.left.script;
  return firstScript === secondScript || firstScript === 'common' || secondScript === 'common';
}
