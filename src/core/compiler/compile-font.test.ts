import {
  createRectangle,
  createTestFont,
  drawCharacter,
  getGlyphId,
} from '../../../test/support/fonts';
import {
  compileAndDecode,
  compileBytes,
  createDrawnFont,
} from '../../../test/support/compiled-fonts';
import { createLayer, setLayers } from '../../../test/support/color-font';
import { completeTask } from '../runtime/task';
import { assertExportable, compileFont } from './compile-font';
import { FONT_FORMATS } from './types';

const OPTIONS = { format: 'otf', includesColor: true, timestamp: Date.UTC(2027, 5, 1) };

it.each(FONT_FORMATS)('keeps the family name in %s', (format) => {
  expect(compileAndDecode(createDrawnFont(), format).familyName).toBe('Sample Hand');
});

it('names the file after the PostScript name', () => {
  expect(completeTask(compileFont(createDrawnFont('AB'), OPTIONS))).toMatchObject({
    fileName: 'SampleHand-Regular.otf',
    mimeType: 'font/otf',
    glyphCount: 2,
  });
});

it('reports progress that never decreases and ends at 1', () => {
  const steps = [...compileFont(createDrawnFont(), { ...OPTIONS, format: 'woff' })];
  expect(steps.every((step, index) => step >= (steps[index - 1] ?? 0) - 1e-9 && step <= 1)).toBe(
    true,
  );
  expect(steps.at(-1)).toBeGreaterThan(0.9);
});

describe('refusals', () => {
  it('refuses a font without a drawn glyph', () => {
    expect(() => compileBytes(createTestFont())).toThrow('Draw at least one glyph');
  });

  it('refuses a font whose only drawing is an open contour', () => {
    const font = drawCharacter(createTestFont(), 'A', [
      { ...createRectangle(0, 0, 9, 9), closed: false },
    ]);
    expect(() => compileBytes(font)).toThrow('Draw at least one glyph');
  });

  it('refuses a font whose only drawing is subtracted away', () => {
    const square = createRectangle(0, 0, 100, 100);
    const layers = [createLayer(1, null, [square]), createLayer(2, null, [square], 'subtract')];
    expect(() => compileBytes(setLayers(createTestFont(), 'A', layers))).toThrow(
      'Draw at least one glyph',
    );
  });

  it('refuses a family name of only spaces', () => {
    expect(() => compileBytes(createDrawnFont('A', { familyName: '  ' }))).toThrow(
      'Give the font a family name',
    );
  });

  it('names both missing parts', () => {
    expect(() => assertExportable(createTestFont({ familyName: '' }))).toThrow(
      expect.objectContaining({
        message: 'Draw at least one glyph',
        advice: expect.stringContaining('family name'),
      }),
    );
  });

  it.each(['otf', 'ttf'])('refuses a glyph wider than 16 bits in %s, naming it', (format) => {
    const font = drawCharacter(createTestFont(), 'A', [createRectangle(-20000, 0, 20000, 9)]);
    expect(() => compileBytes(font, format)).toThrow('The glyph “A” is too large');
  });

  it('refuses a metric beyond 16 bits', () => {
    const font = createDrawnFont();
    const metrics = { ...font.metrics, lineGap: 40000 };
    expect(() => compileBytes({ ...font, metrics })).toThrow('A metric of 40000 is too large');
  });

  it('refuses a kerning value beyond 16 bits', () => {
    const font = createDrawnFont();
    const glyphId = getGlyphId(font, 'A');
    const kerning = { classes: [], pairs: { [glyphId]: { [glyphId]: { value: 40000 } } } };
    expect(() => compileBytes({ ...font, kerning })).toThrow(
      'A kerning value of 40000 is too large',
    );
  });

  it('refuses an anchor beyond 16 bits', () => {
    const anchors = { top: { x: 40000, y: 700 } };
    const font = drawCharacter(createDrawnFont('\u0301'), 'X', [createRectangle(0, 0, 9, 700)], {
      anchors,
    });
    expect(() => compileBytes(font)).toThrow('An anchor position of 40000 is too large');
  });

  it('refuses a license that overflows the name table', () => {
    const font = createDrawnFont();
    const info = { ...font.info, license: 'x'.repeat(33000) };
    expect(() => compileBytes({ ...font, info })).toThrow('too long for a font file');
  });
});
