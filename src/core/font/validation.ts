/** Each function returns the message to show beside the field, or `null` for a valid value. */
import { isSurrogate, MAX_CODE_POINT } from '../characters/code-points';
import { formatCodePoint } from '../characters/production-names';
import { findGlyphByCodePoint, findGlyphByName } from './glyph-lookup';
import { isValidGlyphName, MAX_GLYPH_NAME_LENGTH } from './glyph-names';
import type { Font, FontMetrics, GlyphId } from './types';

export const MAX_NAME_LENGTH = 63;
export const MIN_UNITS_PER_EM = 16;
export const MAX_UNITS_PER_EM = 16384;
/** OpenType stores metrics as signed 16-bit integers. */
const MAX_METRIC_VALUE = 32767;
/** The `name` table holds 64 KB of UTF-16 text in all. The Open Font License takes 4,400. */
export const MAX_LICENSE_LENGTH = 20000;
export const MAX_CREDIT_LENGTH = 1000;

function validateName(name: string, subject: string): string | null {
  const length = Array.from(name.trim()).length;
  if (length === 0) return `Enter a ${subject}.`;
  return length > MAX_NAME_LENGTH ? `Use at most ${MAX_NAME_LENGTH} characters.` : null;
}

export function validateFamilyName(name: string): string | null {
  return validateName(name, 'family name');
}

export function validateStyleName(name: string): string | null {
  return validateName(name, 'style name');
}

export function validateVersion(version: string): string | null {
  return /^\d{1,4}\.\d{1,3}$/.test(version.trim()) ? null : 'Use a number such as 1.000 or 2.5.';
}

export function validateLicenseUrl(url: string): string | null {
  return /^(https?:\/\/\S+\.\S+)?$/i.test(url.trim())
    ? null
    : 'Enter a web address that starts with https://.';
}

export function validateGlyphName(font: Font, glyphId: GlyphId, name: string): string | null {
  if (name === '') return 'Enter a name.';
  if (name.length > MAX_GLYPH_NAME_LENGTH)
    return `Use at most ${MAX_GLYPH_NAME_LENGTH} characters.`;
  if (/^[0-9.]/.test(name)) return 'Start the name with a letter or “_”.';
  if (!isValidGlyphName(name)) return 'Use only A–Z, a–z, 0–9, “.” and “_”.';
  const owner = findGlyphByName(font, name);
  return owner && owner.id !== glyphId ? `Another glyph is already named “${name}”.` : null;
}

/** Checks that `codePoint` is a character that a font can hold. */
export function validateCharacter(codePoint: number): string | null {
  if (codePoint > MAX_CODE_POINT) return 'Code points end at U+10FFFF.';
  const label = formatCodePoint(codePoint);
  if (isSurrogate(codePoint)) return `${label} is a surrogate, not a character.`;
  if (codePoint < 0x20 || (codePoint >= 0x7f && codePoint <= 0x9f)) {
    return `${label} is a control code, which fonts do not draw.`;
  }
  return codePoint % 0x10000 >= 0xfffe ? `${label} is not a character.` : null;
}

export function validateCodePoint(font: Font, glyphId: GlyphId, codePoint: number): string | null {
  const owner = findGlyphByCodePoint(font, codePoint);
  return owner && owner.id !== glyphId
    ? `${formatCodePoint(codePoint)} already belongs to “${owner.name}”.`
    : validateCharacter(codePoint);
}

/** Checks one metric against the others in `metrics`. */
export function validateMetric(metrics: FontMetrics, key: keyof FontMetrics): string | null {
  const value = metrics[key];
  if (!Number.isInteger(value)) return 'Enter a whole number.';
  if (key === 'unitsPerEm') {
    return value < MIN_UNITS_PER_EM || value > MAX_UNITS_PER_EM
      ? `Units per em must be between ${MIN_UNITS_PER_EM} and ${MAX_UNITS_PER_EM}.`
      : null;
  }
  if (Math.abs(value) > MAX_METRIC_VALUE) return `Fonts hold values up to ${MAX_METRIC_VALUE}.`;
  switch (key) {
    case 'ascender':
      return value > metrics.xHeight
        ? null
        : `Ascender must be above the x-height (${metrics.xHeight}).`;
    case 'xHeight':
      if (value <= 0) return 'x-height must be above 0.';
      return value < metrics.ascender
        ? null
        : `x-height must be below the ascender (${metrics.ascender}).`;
    case 'capHeight':
      return value > 0 ? null : 'Cap height must be above 0.';
    case 'descender':
      return value <= 0 ? null : 'Descender must be 0 or below.';
    case 'lineGap':
      return value >= 0 ? null : 'Line gap must be 0 or more.';
  }
}
