import { createTestFont, getGlyphId } from '../../../test/support/fonts';
import { DEFAULT_METRICS } from './create-font';
import { applyValidMetrics } from './info-edits';
import {
  validateCodePoint,
  validateFamilyName,
  validateGlyphName,
  validateMetric,
} from './validation';

const font = createTestFont();
const glyphId = getGlyphId(font, 'A');

it.each([
  ['A', null],
  ['A.swash_2', null],
  ['x'.repeat(63), null],
  ['x'.repeat(64), 'Use at most 63 characters.'],
  ['B', 'Another glyph is already named “B”.'],
  ['ha-hira', 'Use only A–Z, a–z, 0–9, “.” and “_”.'],
  ['2nd', 'Start the name with a letter or “_”.'],
  ['.notdef', 'Start the name with a letter or “_”.'],
])('validates the glyph name %s', (name, expectedMessage) => {
  expect(validateGlyphName(font, glyphId, name)).toBe(expectedMessage);
});

it.each([
  [0x41, null],
  [0x1f600, null],
  [0x42, 'U+0042 already belongs to “B”.'],
  [0xd800, 'U+D800 is a surrogate, not a character.'],
  [0xffff, 'U+FFFF is not a character.'],
  [0x110000, 'Code points end at U+10FFFF.'],
])('validates the code point %i', (codePoint, expectedMessage) => {
  expect(validateCodePoint(font, glyphId, codePoint)).toBe(expectedMessage);
});

it.each([
  ['   ', 'Enter a family name.'],
  ['😀'.repeat(63), null],
  ['x'.repeat(64), 'Use at most 63 characters.'],
])('validates the family name %s', (name, expectedMessage) => {
  expect(validateFamilyName(name)).toBe(expectedMessage);
});

it.each([
  ['unitsPerEm', 16, null],
  ['unitsPerEm', 16384, null],
  ['unitsPerEm', 15, 'Units per em must be between 16 and 16384.'],
  ['unitsPerEm', 16385, 'Units per em must be between 16 and 16384.'],
  ['ascender', 500, 'Ascender must be above the x-height (500).'],
  ['xHeight', 800, 'x-height must be below the ascender (800).'],
  ['descender', 0, null],
  ['descender', 1, 'Descender must be 0 or below.'],
  ['lineGap', NaN, 'Enter a whole number.'],
])('validates a %s of %d', (key, value, expectedMessage) => {
  expect(validateMetric({ ...DEFAULT_METRICS, [key]: value }, key)).toBe(expectedMessage);
});

it('applies an ascender that a lower x-height makes valid', () => {
  expect(applyValidMetrics(font, { ascender: 450, xHeight: 400 }).metrics).toMatchObject({
    ascender: 450,
    xHeight: 400,
  });
});

it('applies the valid metrics beside an invalid one', () => {
  expect(applyValidMetrics(font, { ascender: 450, lineGap: 90 }).metrics).toMatchObject({
    ascender: 800,
    lineGap: 90,
  });
});
