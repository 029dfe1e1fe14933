import { createRectangle } from '../../../test/support/fonts';
import { createRandom, pickInteger, pickItem } from '../../../test/support/random';
import { measureDeviation } from '../../../test/support/raster-oracle';
import { createRandomStroke } from '../../../test/support/shapes';
import { getOutlineArea } from '../geometry/area';
import { uniteOutlines } from '../geometry/booleans';
import { getOutlineBounds } from '../geometry/bounds';
import { createTranslation } from '../geometry/transform';
import { createLayer } from './create-glyph';
import { transformLayers } from './glyph-transform';
import {
  deferFlattenedOutline,
  findFlattenedOutline,
  flattenLayers,
  resolveColorLayers,
} from './layer-resolution';

const RED = '#FF0000FF';
const BLUE = '#0000FFFF';
const MODES = ['none', 'unite', 'subtract', 'intersect', 'exclude'];

function createFilledLayer(contours, changes = {}) {
  return { ...createLayer(1), shapes: [{ contours }], ...changes };
}

/** A square of 10,000 square units, and one of 20,000 above it that covers a quarter of it. */
function createStack(lowerChanges, upperChanges) {
  return [
    createFilledLayer([createRectangle(0, 0, 100, 100)], lowerChanges),
    createFilledLayer([createRectangle(50, 50, 250, 150)], upperChanges),
  ];
}

const measureArea = (outline) => Math.round(getOutlineArea(outline));

describe('flattenLayers', () => {
  it.each([
    ['none', 27500],
    ['unite', 27500],
    ['subtract', 7500],
    ['intersect', 2500],
    ['exclude', 25000],
  ])('applies an upper layer in mode %s', (booleanMode, expectedArea) => {
    expect(measureArea(flattenLayers(createStack({}, { booleanMode }), 1))).toBe(expectedArea);
  });

  it('does not let a subtract layer cut the layers above it', () => {
    expect(measureArea(flattenLayers(createStack({ booleanMode: 'subtract' }), 1))).toBe(20000);
  });

  it('ignores a hidden layer', () => {
    const layers = createStack({}, { booleanMode: 'subtract', isVisible: false });
    expect(measureArea(flattenLayers(layers, 1))).toBe(10000);
  });

  it('ignores an intersect layer that is still empty', () => {
    const layers = createStack({}, { booleanMode: 'intersect', shapes: [] });
    expect(measureArea(flattenLayers(layers, 1))).toBe(10000);
  });

  it('loads a deferred outline once, when it is first needed', () => {
    const layers = createStack();
    const savedOutline = [createRectangle(0, 0, 1, 1)];
    const loadOutline = jest.fn(() => savedOutline);
    deferFlattenedOutline(layers, loadOutline);
    expect(loadOutline).not.toHaveBeenCalled();
    expect([flattenLayers(layers, 1), flattenLayers(layers, 1)]).toEqual([
      savedOutline,
      savedOutline,
    ]);
    expect(loadOutline).toHaveBeenCalledTimes(1);
  });

  it('has its cached outline moved by transformLayers', () => {
    const layers = createStack();
    flattenLayers(layers, 1);
    const movedLayers = transformLayers(layers, createTranslation(30, 0));
    expect(getOutlineBounds(findFlattenedOutline(movedLayers)).xMin).toBe(30);
  });
});

describe('resolveColorLayers', () => {
  const describeLayers = (layers) =>
    resolveColorLayers(layers, 1).map(({ color, outline }) => [color, measureArea(outline)]);

  it('is empty when no visible layer has a color', () => {
    expect(describeLayers(createStack({}, { color: RED, isVisible: false }))).toEqual([]);
  });

  it('is empty when the only color is on a layer that subtracts', () => {
    expect(describeLayers(createStack({}, { color: RED, booleanMode: 'subtract' }))).toEqual([]);
  });

  // prettier-ignore
  it.each([
    ['none', [[RED, 10000], [BLUE, 20000]]],
    ['unite', [[RED, 10000], [BLUE, 20000]]],
    ['subtract', [[RED, 7500]]],
    ['intersect', [[RED, 2500]]],
    ['exclude', [[RED, 7500], [BLUE, 17500]]],
  ])('applies a blue layer in mode %s to a red one', (booleanMode, expected) => {
    expect(describeLayers(createStack({ color: RED }, { color: BLUE, booleanMode }))).toEqual(expected);
  });

  it('merges a unite layer into a layer of the same color', () => {
    const layers = createStack({ color: RED }, { color: RED, booleanMode: 'unite' });
    expect(describeLayers(layers)).toEqual([[RED, 27500]]);
  });

  it('covers the same area as flattenLayers for random stacks', () => {
    for (let seed = 0; seed < 15; seed++) {
      const random = createRandom(seed);
      const layers = Array.from({ length: pickInteger(random, 2, 6) }, () =>
        createFilledLayer(createRandomStroke(random), {
          color: pickItem(random, [RED, BLUE]),
          booleanMode: pickItem(random, MODES),
        }),
      );
      const outlines = resolveColorLayers(layers, 1).map(({ outline }) => outline);
      const union = uniteOutlines(outlines, 1);
      const isFilled = ([winding]) => winding !== 0;
      expect(measureDeviation(union, [flattenLayers(layers, 1)], isFilled)).toBeLessThan(0.3);
    }
  });
});
