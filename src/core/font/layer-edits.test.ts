import { createRectangle, createTestFont, drawCharacter } from '../../../test/support/fonts';
import { getOutlineArea } from '../geometry/area';
import { createLayer } from './create-glyph';
import {
  addLayer,
  countOpenContours,
  deleteLayer,
  duplicateLayer,
  flattenGlyph,
  listFontColors,
  moveLayer,
  updateLayer,
} from './layer-edits';

const RED = '#FF0000FF';
const BLUE = '#0000FF80';

/** A layer with a square of 100 units whose left edge is at `x`. */
function createSquareLayer(id, x, changes = {}) {
  const shapes = [{ contours: [createRectangle(x, 0, x + 100, 100)] }];
  return { ...createLayer(id), shapes, ...changes };
}

const GLYPH = { layers: [createSquareLayer(1, 0), createSquareLayer(2, 50)] };

function listLayerIds(glyph) {
  return glyph.layers.map(({ id }) => id);
}

function measureLayerArea(layer) {
  return getOutlineArea(layer.shapes.flatMap(({ contours }) => contours));
}

it('adds an empty layer directly above the given one', () => {
  expect(listLayerIds(addLayer(GLYPH, 1))).toEqual([1, 3, 2]);
});

it('duplicates a layer with its shapes', () => {
  expect(duplicateLayer(GLYPH, 2).layers[2]).toEqual({ ...GLYPH.layers[1], id: 3 });
});

it('leaves an empty layer when the last one is deleted', () => {
  expect(deleteLayer(deleteLayer(GLYPH, 1), 2).layers).toEqual([createLayer(1)]);
});

it('moves a layer to an index', () => {
  expect(listLayerIds(moveLayer(GLYPH, 1, 1))).toEqual([2, 1]);
});

it('returns the same glyph for an edit that changes nothing', () => {
  expect(moveLayer(GLYPH, 2, 5)).toBe(GLYPH);
  expect(updateLayer(GLYPH, 1, { color: null })).toBe(GLYPH);
});

describe('flattenGlyph', () => {
  it('applies a subtract layer', () => {
    const { layers } = flattenGlyph(updateLayer(GLYPH, 2, { booleanMode: 'subtract' }), 1);
    expect(layers.map(measureLayerArea)).toEqual([5000]);
  });

  it('keeps one layer per run of a color', () => {
    const layers = [RED, RED, BLUE].map((color, index) =>
      createSquareLayer(index + 1, index * 50, { color }),
    );
    const flattened = flattenGlyph({ layers }, 1);
    expect(flattened.layers.map((layer) => [layer.color, measureLayerArea(layer)])).toEqual([
      [RED, 15000],
      [BLUE, 10000],
    ]);
  });

  it('keeps a hidden layer', () => {
    const glyph = updateLayer(GLYPH, 2, { isVisible: false });
    expect(flattenGlyph(glyph, 1).layers).toContain(glyph.layers[1]);
  });

  it('keeps an open contour', () => {
    const shapes = [{ contours: [{ ...createRectangle(0, 0, 10, 10), closed: false }] }];
    expect(countOpenContours(flattenGlyph(updateLayer(GLYPH, 2, { shapes }), 1))).toBe(1);
  });
});

it('lists the colors of a font by frequency', () => {
  const layers = [BLUE, RED, RED, null].map((color, id) => createSquareLayer(id, 0, { color }));
  expect(listFontColors(drawCharacter(createTestFont(), 'a', [], { layers }))).toEqual([RED, BLUE]);
});
