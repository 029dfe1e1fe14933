import { createTestFont, getGlyphId } from '../../../test/support/fonts';
import { addLetterVersion, findVersionBaseId } from './letter-versions';

const FONT = createTestFont();
const BASE_ID = getGlyphId(FONT, 'l');

it('adds an alternate and turns on cyclesAlternates', () => {
  const { font, glyphId } = addLetterVersion(FONT, BASE_ID);
  expect(font.features).toMatchObject({
    alternates: [{ baseId: BASE_ID, alternateIds: [glyphId] }],
    cyclesAlternates: true,
  });
});

it('reuses a version that is still empty', () => {
  const first = addLetterVersion(FONT, BASE_ID);
  expect(addLetterVersion(first.font, BASE_ID).glyphId).toBe(first.glyphId);
});

it('finds the base letter from one of its versions', () => {
  const { font, glyphId } = addLetterVersion(FONT, BASE_ID);
  expect(findVersionBaseId(font, glyphId)).toBe(BASE_ID);
});

it.each([' ', '\u0301'])('offers no version of %j', (character) => {
  expect(findVersionBaseId(FONT, getGlyphId(FONT, character))).toBeNull();
});
