import { createRectangle, drawCharacter, getGlyphId } from '../../../test/support/fonts';
import { createRandom, pickInteger, pickItem } from '../../../test/support/random';
import {
  addClassPair,
  createLetterFont,
  createPolygon,
  getGlyphIds,
} from '../../../test/support/spacing-fonts';
import { listReferenceProblems } from '../font/check-references';
import { addAlternate } from '../font/feature-edits';
import { updateGlyph } from '../font/glyph-edits';
import { setKerningValue } from '../font/kerning-edits';
import { findKerningClass, getKerningValue } from '../font/kerning-lookup';
import { completeTask } from '../runtime/task';
import { autoKernFont } from './auto-kern';
import { autoSpaceFont, spaceNewGlyph } from './auto-space';
import { KEEP_MANUAL_VALUES } from './kept-kerning';

const COMBINING_GRAVE = '\u0300';
const spacedFont = completeTask(autoSpaceFont(createLetterFont()));
const kernedFont = kernFont(spacedFont);
const [A, V] = getGlyphIds(spacedFont, 'AV');

function kernFont(font) {
  return completeTask(autoKernFont(font, font.settings.autoSpacing, KEEP_MANUAL_VALUES));
}

function drawAndLeave(font, character, contour) {
  return spaceNewGlyph(drawCharacter(font, character, [contour]), getGlyphId(font, character));
}

it('kerns a variant that is drawn after Auto kern', () => {
  const { font, glyphId } = addAlternate(kernedFont, V);
  const drawnFont = updateGlyph(font, glyphId, (glyph) => ({
    ...glyph,
    layers: font.glyphs[V].layers,
  }));
  const { kerning } = spaceNewGlyph(drawnFont, glyphId);
  expect(getKerningValue(kerning, A, glyphId)).toBeLessThan(0);
  expect(getKerningValue(kerning, A, glyphId)).toBe(getKerningValue(kerning, A, V));
});

it('adds the letters of a new accent to the classes of their bases', () => {
  const font = drawAndLeave(kernedFont, COMBINING_GRAVE, createRectangle(200, 560, 400, 660));
  expect(findKerningClass(font.kerning, A, 'right').glyphIds).toEqual(getGlyphIds(font, 'AÁÀ'));
});

it('adds no kerning to a font that Auto kern has not run on', () => {
  const font = drawAndLeave(spacedFont, 'W', createPolygon(380, 0, 660, 700, 100, 700));
  expect(font.kerning).toBe(spacedFont.kerning);
});

it.each([1, 2, 3, 4, 5, 6])('equals a full Auto kern after random drawings, seed %i', (seed) => {
  const random = createRandom(seed);
  const glyphIds = getGlyphIds(spacedFont, "AÁÀVLTWaáàeéè.…'’");
  const listValues = ({ kerning }) =>
    glyphIds.flatMap((left) => glyphIds.map((right) => getKerningValue(kerning, left, right)));
  const pickX = () => pickInteger(random, 100, 500);
  let font = kernFont(setKerningValue(addClassPair(spacedFont, 'VWT', '.e'), V, A, -7));
  for (let step = 0; step < 6; step++) {
    const character = pickItem(random, [...`AVWae.'${COMBINING_GRAVE}`]);
    const x = pickX();
    font = drawAndLeave(
      font,
      character,
      createPolygon(x, 0, x + 90, 0, pickX(), pickInteger(random, 400, 700)),
    );
    expect(listValues(font)).toEqual(listValues(kernFont(font)));
    expect(listReferenceProblems(font)).toEqual([]);
  }
});
