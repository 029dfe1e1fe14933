import { getScript } from '../characters/properties';
import { isSpaceGlyph } from '../font/glyph-lookup';
import type { ResolvedGlyph } from '../font/resolved-types';
import type { Font, GlyphId } from '../font/types';
import { SPACE } from './glyph-inventory';

const NO_BREAK_SPACE = 0xa0;
const SCRIPT_TAGS = { kana: 'kana', latin: 'latn', thai: 'thai' } as const;

/** An empty glyph stays out of the character map and of all rules, so apps use a fallback font. */
export function isUsableGlyph(glyph: ResolvedGlyph | undefined): boolean {
  return glyph !== undefined && (glyph.bounds !== null || isSpaceGlyph(glyph));
}

export function buildCharacterMap(
  font: Font,
  glyphs: readonly ResolvedGlyph[],
): Map<number, GlyphId> {
  const usableGlyphs = glyphs.filter(isUsableGlyph);
  const characterMap = new Map<number, GlyphId>();
  const mapOwnCodePoint = ({ id, codePoint }: ResolvedGlyph) => {
    if (codePoint !== null) characterMap.set(codePoint, id);
  };
  // A later entry replaces an earlier one: drawn glyphs win over extra code points, and those over built glyphs.
  usableGlyphs.forEach(mapOwnCodePoint);
  for (const { id } of usableGlyphs) {
    for (const codePoint of font.glyphs[id]?.source?.extraCodePoints ?? [])
      characterMap.set(codePoint, id);
  }
  usableGlyphs.filter(({ status }) => status !== 'built').forEach(mapOwnCodePoint);
  characterMap.set(NO_BREAK_SPACE, characterMap.get(SPACE)!);
  return characterMap;
}

/** `DFLT`, then the tag of each script that has a visible mapped character, in tag order. */
export function listScriptTags(characterMap: ReadonlyMap<number, GlyphId>): string[] {
  const visibleCodePoints = [...characterMap.keys()].filter(
    (codePoint) => !isSpaceGlyph({ codePoint }),
  );
  const scripts = new Set<string>(visibleCodePoints.map(getScript));
  const usedEntries = Object.entries(SCRIPT_TAGS).filter(([script]) => scripts.has(script));
  return ['DFLT', ...usedEntries.map(([, tag]) => tag)];
}
