export const MAX_GLYPH_NAME_LENGTH = 63;

/** Room for the numeric suffix that `makeUniqueGlyphName` appends. */
const SUFFIX_LENGTH = 6;

/** Other font tools reject a leading digit or period. */
export function isValidGlyphName(name: string): boolean {
  return name.length <= MAX_GLYPH_NAME_LENGTH && /^[A-Za-z_][A-Za-z0-9._]*$/.test(name);
}

/** Converts any text to a valid glyph name. */
export function sanitizeGlyphName(text: string): string {
  const name = text.replace(/[^A-Za-z0-9._]+/g, '_');
  return (/^[A-Za-z_]/.test(name) ? name : `_${name}`).slice(0, MAX_GLYPH_NAME_LENGTH);
}

/** Returns `name`, or the first of `name.2`, `name.3` and so on that is not in `usedNames`. */
export function makeUniqueGlyphName(name: string, usedNames: ReadonlySet<string>): string {
  let candidate = name;
  for (let number = 2; usedNames.has(candidate); number += 1) {
    candidate = `${name.slice(0, MAX_GLYPH_NAME_LENGTH - SUFFIX_LENGTH)}.${number}`;
  }
  return candidate;
}
