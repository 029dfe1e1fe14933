import {
  createRectangle,
  createTestFont,
  drawCharacter,
  getGlyphId,
} from '../../../test/support/fonts';
import {
  COMBINING_ACUTE,
  createLetterFont,
  createPolygon,
  getCharacterSideBearings,
  getGlyphIds,
  setSideBearing,
} from '../../../test/support/spacing-fonts';
import { addAlternate, addLigature } from '../font/feature-edits';
import { updateGlyph } from '../font/glyph-edits';
import { resolveGlyph } from '../font/resolve-glyph';
import { getSideBearings } from '../font/side-bearings';
import { completeTask } from '../runtime/task';
import { autoSpaceFont, spaceNewGlyph } from './auto-space';

const CLASSIC = { method: 'classic', targetGap: 80, kerningStrength: 0.5 };
const OPTICAL = { method: 'optical', targetGap: 80, kerningStrength: 0.7 };
const font = createLetterFont();

function spaceFont(baseFont, settings = OPTICAL, options = {}) {
  return completeTask(autoSpaceFont(baseFont, settings, options));
}

function drawAddedGlyph({ font: baseFont, glyphId }, contour) {
  return updateGlyph(baseFont, glyphId, (glyph) => ({
    ...glyph,
    layers: [{ ...glyph.layers[0], shapes: [{ contours: [contour] }] }],
  }));
}

describe('Classic', () => {
  it.each([
    ['I', 80, 80],
    // Right edge distances: 0 in the lowest band and 300 in seven. 80 - 262.5 / 2 = -51.25.
    ['L', 80, -51],
    // Edge distances 0, 35, ..., 245. 80 - 122.5 / 2 = 18.75.
    ['A', 19, 19],
    // Edge distances 0 in the top band and 200 in seven. 80 - 175 / 2 = -7.5.
    ['T', -7, -7],
    // The seven empty bands are skipped.
    ['.', 80, 80],
  ])('gives %s the side bearings %d and %d', (character, left, right) => {
    expect(getCharacterSideBearings(spaceFont(font, CLASSIC), character)).toEqual({ left, right });
  });
});

describe('Optical', () => {
  it.each([
    ['a', 80],
    ['I', 92],
    ['.', 80],
  ])('gives the straight sides of %s a side bearing of %d', (character, value) => {
    expect(getCharacterSideBearings(spaceFont(font), character)).toEqual({
      left: value,
      right: value,
    });
  });

  it('sets the open side of L tighter than its stem', () => {
    const { left, right } = getCharacterSideBearings(spaceFont(font), 'L');
    expect(right).toBeLessThan(left - 80);
  });

  it('keeps the horizontal distance between slanted stems at twice the target gap', () => {
    const stem = createPolygon(100, 0, 180, 0, 320, 700, 240, 700);
    const slantedFont = [...'bdl'].reduce(
      (result, character) => drawCharacter(result, character, [stem]),
      createTestFont(),
    );
    expect(spaceFont(slantedFont).glyphs[getGlyphId(font, 'l')].advanceWidth).toBe(80 + 160);
  });

  it('limits the overhang of an ascender to 60', () => {
    const hook = createPolygon(100, 0, 180, 0, 180, 620, 500, 620, 500, 700, 100, 700);
    const spacedFont = spaceFont(drawCharacter(font, 'f', [hook]));
    expect(getCharacterSideBearings(spacedFont, 'f').right).toBe(-60);
  });

  it('spaces a letter that was drawn outside its zone', () => {
    const spacedFont = spaceFont(drawCharacter(font, 'n', [createRectangle(0, 600, 90, 800)]));
    expect(getCharacterSideBearings(spacedFont, 'n')).toEqual({ left: 80, right: 80 });
  });

  it('spaces an alternate as its base category', () => {
    const addition = addAlternate(font, getGlyphId(font, 'I'));
    const spacedFont = spaceFont(drawAddedGlyph(addition, createRectangle(0, 0, 90, 700)));
    expect(getSideBearings(spacedFont, addition.glyphId)).toEqual({ left: 92, right: 92 });
  });

  it('spaces each side of a ligature as the component on that side', () => {
    const addition = addLigature(font, getGlyphIds(font, 'Ia'));
    const spacedFont = spaceFont(drawAddedGlyph(addition, createRectangle(0, 0, 400, 700)));
    expect(getSideBearings(spacedFont, addition.glyphId)).toEqual({ left: 92, right: 80 });
  });
});

describe.each([CLASSIC, OPTICAL])('autoSpaceFont with the $method method', (settings) => {
  const spacedFont = spaceFont(font, settings);

  it('changes nothing in a second run', () => {
    expect(spaceFont(spacedFont, settings)).toBe(spacedFont);
  });

  it('gives a built glyph the advance width of its base', () => {
    const [base, built] = getGlyphIds(font, 'AÁ').map((id) => resolveGlyph(spacedFont, id));
    expect(built.advanceWidth).toBe(base.advanceWidth);
  });

  it.each([' ', 'B', COMBINING_ACUTE, 'あ', '\u0E33'])('skips %j', (character) => {
    const shape = createRectangle(300, 0, 400, 500);
    const mixedFont = drawCharacter(drawCharacter(font, 'あ', [shape]), '\u0E33', [shape]);
    const glyphId = getGlyphId(mixedFont, character);
    expect(spaceFont(mixedFont, settings).glyphs[glyphId]).toBe(mixedFont.glyphs[glyphId]);
  });

  it('scales the target gap with unitsPerEm', () => {
    const scaledFont = spaceFont(
      { ...font, metrics: { ...font.metrics, unitsPerEm: 2000 } },
      settings,
    );
    expect(getCharacterSideBearings(scaledFont, 'a')).toEqual({ left: 160, right: 160 });
  });
});

describe('a side bearing that the user set', () => {
  const glyphId = getGlyphId(font, 'a');
  const editedFont = setSideBearing(font, glyphId, 'left', 10);

  it('stays when the glyph is spaced as a new drawing', () => {
    const spacedFont = spaceNewGlyph(editedFont, glyphId);
    expect(getSideBearings(spacedFont, glyphId)).toEqual({ left: 10, right: 80 });
  });

  it('stays with keepsManualValues', () => {
    const spacedFont = spaceFont(editedFont, OPTICAL, { keepsManualValues: true });
    expect(getSideBearings(spacedFont, glyphId)).toEqual({ left: 10, right: 80 });
  });

  it('is replaced by Auto space', () => {
    expect(getSideBearings(spaceFont(editedFont), glyphId)).toEqual({ left: 80, right: 80 });
  });
});
