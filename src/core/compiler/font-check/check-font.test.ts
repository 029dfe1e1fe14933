import { createDrawnFont } from '../../../../test/support/compiled-fonts';
import {
  createRectangle,
  createTestFont,
  drawCharacter,
  getGlyphId,
} from '../../../../test/support/fonts';
import { getSampleFont } from '../../../../test/support/sample-font';
import { addAlternate, addLigature } from '../../font/feature-edits';
import { clearGlyph } from '../../font/glyph-edits';
import { buildLayoutRules } from '../../shaping/layout-rules';
import { checkFont } from './check-font';

function runCheck(font) {
  return checkFont(font, buildLayoutRules(font));
}

function listGapsWithout(character) {
  const font = getSampleFont();
  return runCheck(clearGlyph(font, getGlyphId(font, character))).gaps.map(
    ({ languageNames, codePoints }) => [languageNames, String.fromCodePoint(...codePoints)],
  );
}

it('finds no problem in the sample font', () => {
  expect(runCheck(getSampleFont())).toEqual({
    readyLanguageNames: expect.arrayContaining(['English', 'Icelandic', 'Vietnamese']),
    gaps: [],
    openContourGlyphIds: [],
    emptyRuleGlyphIds: [],
    offGuideGlyphIds: [],
  });
});

it('names the character that a language lacks', () => {
  expect(listGapsWithout('ß')).toEqual([[['German'], 'ß']]);
});

it('groups languages that lack the same characters', () => {
  expect(listGapsWithout('ø')).toEqual([[['Danish', 'Norwegian', 'Faroese'], 'ø']]);
});

it('reports a missing basic letter for English only', () => {
  expect(listGapsWithout('q')).toEqual([[['English'], 'q']]);
});

it('reports a missing digit', () => {
  expect(listGapsWithout('7')).toEqual([[[], '7']]);
});

it('expects no Latin characters of a Thai project', () => {
  const { gaps } = runCheck(createTestFont({ characterSets: ['thai'] }));
  expect(gaps.map(({ languageNames }) => languageNames)).toEqual([['Thai']]);
});

it('finds an open contour', () => {
  const font = drawCharacter(createTestFont(), 'S', [
    { ...createRectangle(0, 0, 9, 9), closed: false },
  ]);
  expect(runCheck(font).openContourGlyphIds).toEqual([getGlyphId(font, 'S')]);
});

it('finds the empty glyph of an alternate', () => {
  const drawnFont = createDrawnFont('A');
  const { font, glyphId } = addAlternate(drawnFont, getGlyphId(drawnFont, 'A'));
  expect(runCheck(font).emptyRuleGlyphIds).toEqual([glyphId]);
});

it('accepts the space as a ligature component', () => {
  const drawnFont = createDrawnFont('A');
  const { font, glyphId } = addLigature(
    drawnFont,
    [...'A '].map((character) => getGlyphId(drawnFont, character)),
  );
  expect(runCheck(font).emptyRuleGlyphIds).toEqual([glyphId]);
});

it.each([
  ['o', 0, 750, true],
  ['o', 250, 500, true],
  ['H', 0, 450, true],
  ['o', -30, 560, false],
  ['p', -260, 500, false],
  ['t', 0, 620, false],
  ['ก', 700, 1300, true],
  ['-', 900, 950, false],
])('tells whether %s from %d to %d is far off the guides', (character, yMin, yMax, isOff) => {
  const font = drawCharacter(createTestFont(), character, [createRectangle(0, yMin, 90, yMax)]);
  expect(runCheck(font).offGuideGlyphIds).toHaveLength(isOff ? 1 : 0);
});
