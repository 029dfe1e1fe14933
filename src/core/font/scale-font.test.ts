import {
  createRectangle,
  createTestFont,
  drawCharacter,
  getGlyphId,
} from '../../../test/support/fonts';
import { completeTask } from '../runtime/task';
import { DEFAULT_METRICS } from './create-font';
import { setKerningValue } from './kerning-edits';
import { getKerningValue } from './kerning-lookup';
import { resolveGlyph } from './resolve-glyph';
import { changeUnitsPerEm } from './scale-font';

const drawnFont = drawCharacter(createTestFont(), 'A', [createRectangle(50, 0, 150, 700)], {
  advanceWidth: 200,
});
const [A, V] = [...'AV'].map((character) => getGlyphId(drawnFont, character));

function doubleUnitsPerEm(font) {
  return completeTask(changeUnitsPerEm(font, 2000));
}

it('scales the metrics', () => {
  expect(doubleUnitsPerEm(drawnFont).metrics).toEqual({
    unitsPerEm: 2000,
    ascender: 1600,
    descender: -400,
    xHeight: 1000,
    capHeight: 1400,
    lineGap: 0,
  });
});

it('scales outlines and advances', () => {
  expect(resolveGlyph(doubleUnitsPerEm(drawnFont), A)).toMatchObject({
    advanceWidth: 400,
    bounds: { xMin: 100, yMin: 0, xMax: 300, yMax: 1400 },
  });
});

it('scales kerning', () => {
  expect(
    getKerningValue(doubleUnitsPerEm(setKerningValue(drawnFont, A, V, -80)).kerning, A, V),
  ).toBe(-160);
});

it('scales a component once', () => {
  const font = drawCharacter(drawnFont, 'V', [], {
    components: [{ glyphId: A, transform: [1, 0, 0, 1, 10, 0] }],
  });
  expect(resolveGlyph(doubleUnitsPerEm(font), V).bounds).toEqual({
    xMin: 120,
    yMin: 0,
    xMax: 320,
    yMax: 1400,
  });
});

it('keeps the ascender above the x-height when both round to one value', () => {
  const font = createTestFont({ metrics: { ...DEFAULT_METRICS, ascender: 510 } });
  expect(completeTask(changeUnitsPerEm(font, 16)).metrics).toMatchObject({
    xHeight: 8,
    ascender: 9,
  });
});
