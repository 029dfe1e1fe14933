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

/** Formats `a`, `a and b`, or `a, b and c`. */
export function formatList(items: readonly string[]): string {
  return items.length < 2
    ? items.join('')
    : `${items.slice(0, -1).join(', ')} and ${items.slice(-1).join('')}`;
}
