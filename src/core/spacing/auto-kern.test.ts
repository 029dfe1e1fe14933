import { createRectangle, drawCharacter, getGlyphId } from '../../../test/support/fonts';
import { createRandom, pickInteger, pickItem } from '../../../test/support/random';
import {
  addClassPair,
  COMBINING_ACUTE,
  createLetterFont,
  createPolygon,
  getGlyphIds,
  getPairValue,
} from '../../../test/support/spacing-fonts';
import { setKerningPairLock, setKerningValue } from '../font/kerning-edits';
import { findKerningClass, getKerningValue } from '../font/kerning-lookup';
import { listPairKeys } from '../font/kerning-target';
import { adjustSideBearings } from '../font/side-bearings';
import { completeTask } from '../runtime/task';
import { autoKernFont, computeAutoKerningValue } from './auto-kern';
import { autoSpaceFont, spaceNewGlyph } from './auto-space';

const CLASSIC = { method: 'classic', targetGap: 80, kerningStrength: 0.5 };
const OPTICAL = { method: 'optical', targetGap: 80, kerningStrength: 0.7 };
const font = completeTask(autoSpaceFont(createLetterFont(), OPTICAL));
const [A, V, T] = getGlyphIds(font, 'AVT');

function kernFont(baseFont, settings = OPTICAL, options = {}) {
  return completeTask(autoKernFont(baseFont, settings, options));
}

function setLockedValue(baseFont, left, right, value) {
  return setKerningPairLock(setKerningValue(baseFont, left, right, value), left, right, true);
}

describe('Classic', () => {
  const classicFont = completeTask(autoSpaceFont(createLetterFont(), CLASSIC));

  it.each([
    // Gap 80 + 80. -0.5 * (160 - 80).
    ['II', -40],
    // Gap 19 + 19 + 245 in every band. -0.5 * (283 - 80) = -101.5.
    ['AV', -101],
    // Gap -51 + 19 in the lowest band. -0.5 * (-32 - 80).
    ['LA', 56],
    // The period and the apostrophe share no band.
    [".'", 0],
  ])('kerns %s by %d', (pair, expectedValue) => {
    expect(getPairValue(kernFont(classicFont, CLASSIC), pair)).toBe(expectedValue);
  });

  it.each([
    [2000, -300],
    [-600, 300],
  ])('clamps a pair whose side bearing grew by %d to %d', (right, expectedValue) => {
    const editedFont = adjustSideBearings(classicFont, A, { right });
    const settings = { ...CLASSIC, kerningStrength: 1 };
    expect(getPairValue(kernFont(editedFont, settings), 'AA')).toBe(expectedValue);
  });
});

describe('Optical', () => {
  const kernedFont = kernFont(font);

  it.each(['AV', 'VA', 'T.', 'LT'])('tightens %s', (pair) => {
    expect(getPairValue(kernedFont, pair)).toBeLessThan(-15);
  });

  it('leaves two straight lowercase sides unkerned', () => {
    expect(getPairValue(kernedFont, 'aa')).toBe(0);
  });

  it('moves a colliding pair apart to a gap of 30', () => {
    const tightFont = adjustSideBearings(font, getGlyphId(font, 'a'), { right: -200 });
    // The gap is -120 + 80.
    expect(getPairValue(kernFont(tightFont), 'aa')).toBe(70);
  });

  it('kerns an accented letter by its own outline', () => {
    const hook = createPolygon(80, 0, 160, 0, 160, 600, 560, 600, 560, 700, 80, 700);
    const hookFont = drawCharacter(font, 'f', [hook], { advanceWidth: 440 });
    const wideAccent = createRectangle(100, 560, 600, 660);
    const result = kernFont(drawCharacter(hookFont, COMBINING_ACUTE, [wideAccent]));
    expect(getPairValue(result, 'fa')).toBe(0);
    expect(getPairValue(result, 'fá')).toBeGreaterThan(100);
  });

  it('puts a letter and its accented forms in one class', () => {
    expect(findKerningClass(kernedFont.kerning, A, 'left')).toMatchObject({
      name: 'A',
      glyphIds: getGlyphIds(font, 'AÁ'),
      origin: 'automatic',
    });
  });
});

describe.each([CLASSIC, OPTICAL])('autoKernFont with the $method method', (settings) => {
  const kernedFont = kernFont(font, settings);

  it('changes nothing in a second run', () => {
    expect(kernFont(kernedFont, settings)).toEqual(kernedFont);
  });

  it('keeps a locked pair at -80', () => {
    expect(getPairValue(kernFont(setLockedValue(font, A, V, -80), settings), 'AV')).toBe(-80);
  });

  it('keeps every pair of a locked class pair', () => {
    const lockedFont = setLockedValue(addClassPair(font, 'AL', 'VT'), '@1', '@2', -7);
    const result = kernFont(lockedFont, settings);
    expect(['AV', 'AT', 'LV', 'LT'].map((pair) => getPairValue(result, pair))).toEqual([
      -7, -7, -7, -7,
    ]);
  });

  it('replaces an unlocked manual pair', () => {
    const result = kernFont(setKerningValue(font, A, V, 500), settings);
    expect(getPairValue(result, 'AV')).toBe(getPairValue(kernedFont, 'AV'));
  });

  it('keeps an unlocked manual pair with keepsManualValues', () => {
    const result = kernFont(setKerningValue(font, A, V, 500), settings, {
      keepsManualValues: true,
    });
    expect(getPairValue(result, 'AV')).toBe(500);
  });

  it('keeps a manual pair with the space, for which it has no value', () => {
    const result = kernFont(setKerningValue(font, T, getGlyphId(font, ' '), -30), settings);
    expect(getPairValue(result, 'T ')).toBe(-30);
  });

  it.each(['Aก', 'Aあ', 'ああ', `A${COMBINING_ACUTE}`, 'AB'])('does not kern %j', (pair) => {
    const shape = createRectangle(400, 0, 500, 700);
    const mixedFont = drawCharacter(drawCharacter(font, 'あ', [shape]), 'ก', [shape]);
    expect(getPairValue(kernFont(mixedFont, settings), pair)).toBe(0);
  });

  it('gives every pair its previewed value under random classes, exceptions and locks', () => {
    const characters = [..."AÁVIÍLTaá.'"];
    const glyphIds = getGlyphIds(font, characters);
    const glyphPairs = glyphIds.flatMap((left) => glyphIds.map((right) => [left, right]));
    for (let seed = 1; seed <= 40; seed++) {
      const random = createRandom(seed);
      const pickMembers = () => ['A', ...characters.filter(() => random() < 0.4)];
      let editedFont = addClassPair(font, pickMembers(), pickMembers());
      if (random() < 0.5) editedFont = kernFont(editedFont, settings);
      for (let editIndex = 0; editIndex < 8; editIndex++) {
        const keys = listPairKeys(editedFont.kerning, ...pickItem(random, glyphPairs));
        const setValue = random() < 0.4 ? setLockedValue : setKerningValue;
        editedFont = setValue(editedFont, ...pickItem(random, keys), pickInteger(random, -99, 99));
      }
      const { kerning } = kernFont(editedFont, settings);
      expect(glyphPairs.map((pair) => getKerningValue(kerning, ...pair))).toEqual(
        glyphPairs.map((pair) => computeAutoKerningValue(editedFont, ...pair, settings)),
      );
    }
  });
});

describe('a kerned glyph that is redrawn', () => {
  const kernedFont = setLockedValue(setKerningValue(kernFont(font), V, T, -9), T, V, -8);
  const redrawnFont = spaceNewGlyph(
    drawCharacter(kernedFont, 'V', [createRectangle(100, 0, 600, 700)]),
    V,
  );

  it.each(['AV', 'VA', 'VÁ'])('gives %s the value of the new outline', (pair) => {
    expect(getPairValue(redrawnFont, pair)).not.toBe(getPairValue(kernedFont, pair));
    expect(getPairValue(redrawnFont, pair)).toBe(getPairValue(kernFont(redrawnFont), pair));
  });

  it('keeps its manual and locked pairs', () => {
    expect(['VT', 'TV'].map((pair) => getPairValue(redrawnFont, pair))).toEqual([-9, -8]);
  });
});
