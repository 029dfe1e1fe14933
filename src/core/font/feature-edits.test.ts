import {
  createRectangle,
  createTestFont,
  drawCharacter,
  getGlyphId,
} from '../../../test/support/fonts';
import {
  addAlternate,
  addLigature,
  addStylisticAlternate,
  findUnusedStylisticSetNumber,
  putStylisticSet,
  setAlternateIds,
} from './feature-edits';
import { setKerningValue } from './kerning-edits';
import { resolveGlyph } from './resolve-glyph';
import { startFromReplacedGlyphs } from './start-from-replaced';

const font = drawCharacter(createTestFont(), 'f', [createRectangle(50, 0, 150, 700)], {
  advanceWidth: 200,
});
const f = getGlyphId(font, 'f');

function addSet(target, number) {
  return putStylisticSet(target, { number, label: 'Set', substitutions: {} });
}

it('names a ligature glyph after its components', () => {
  const addition = addLigature(font, [f, f]);
  expect(addition.font.glyphs[addition.glyphId]).toMatchObject({
    name: 'f_f',
    kind: 'ligature',
    codePoint: null,
  });
});

it('gives an alternate a unique name when an earlier one left its rule', () => {
  const addition = addAlternate(setAlternateIds(addAlternate(font, f).font, f, []), f);
  expect(addition.font.glyphs[addition.glyphId].name).toBe('f.alt1.2');
});

it('makes the alternate of a mark a mark', () => {
  const addition = addAlternate(font, getGlyphId(font, '\u0301'));
  expect(addition.font.glyphs[addition.glyphId].isMark).toBe(true);
});

it('adds a letter to a stylistic set', () => {
  const addition = addStylisticAlternate(addSet(font, 3), 3, f);
  expect(addition.font.features.stylisticSets[0].substitutions).toEqual({ [f]: addition.glyphId });
});

it('finds no unused set number after ss20', () => {
  const numbers = Array.from({ length: 20 }, (_, index) => index + 1);
  expect(findUnusedStylisticSetNumber(numbers.reduce(addSet, font))).toBeNull();
});

it('starts a ligature from its kerned components', () => {
  const addition = addLigature(setKerningValue(font, f, f, -20), [f, f]);
  expect(
    resolveGlyph(startFromReplacedGlyphs(addition.font, addition.glyphId), addition.glyphId),
  ).toMatchObject({
    advanceWidth: 380,
    bounds: { xMin: 50, xMax: 330 },
  });
});
