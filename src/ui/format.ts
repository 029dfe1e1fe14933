const MINUS_SIGN = '\u2212';

/** Formats a number with a typographic minus sign. */
export function formatNumber(value: number): string {
  return String(value).replace('-', MINUS_SIGN);
}

/** Parses a whole number as typed, with either minus sign. Returns `null` for any other text. */
export function parseInteger(text: string): number | null {
  const plainText = text.trim().replace(MINUS_SIGN, '-');
  return /^[-+]?\d+$/.test(plainText) ? Number(plainText) || 0 : null;
}

/** Formats `1 glyph` or `2 glyphs`. */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** Formats `a`, `a and b`, or `a, b and c`. Past `maxCount` items, the last is such as `3 more`. */
export function formatList(items: readonly string[], maxCount = Infinity): string {
  if (items.length < 2) return items.join('');
  const isShortened = items.length > maxCount;
  const leadingItems = items.slice(0, isShortened ? maxCount - 1 : -1);
  const lastItem = isShortened
    ? `${items.length - leadingItems.length} more`
    : items[items.length - 1];
  return `${leadingItems.join(', ')} and ${lastItem}`;
}

/** Formats `a b c`, or `a b c and 3 more`. Commas would read as characters of the list. */
export function formatCharacterList(characters: readonly string[], maxCount: number): string {
  const omittedCount = characters.length - maxCount;
  return (
    characters.slice(0, maxCount).join(' ') + (omittedCount > 0 ? ` and ${omittedCount} more` : '')
  );
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
