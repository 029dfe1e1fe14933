import { createRectangle } from '../../../test/support/fonts';
import { listAlteredSegments } from '../../../test/support/raster-oracle';
import { countNodes, createCircle, createPoints } from '../../../test/support/shapes';
import { getOutlineArea, getSignedArea } from './area';
import { combineOutlines, removeOverlaps, splitIntoShapes, uniteOutlines } from './booleans';
import { reverseContour } from './segments';
import { outlineStroke } from './stroke';
import { parseSvgPath } from './svg-path';

const SQUARE = createRectangle(0, 0, 100, 100);
const SHIFTED_SQUARE = createRectangle(50, 50, 150, 150);
const INNER_SQUARE = createRectangle(25, 25, 75, 75);

describe('combineOutlines', () => {
  it.each([
    ['unite', 17500],
    ['subtract', 7500],
    ['intersect', 2500],
    ['exclude', 15000],
  ])('gives %s of two overlapping squares an area of %i', (operation, expectedArea) => {
    const result = combineOutlines([SQUARE], [SHIFTED_SQUARE], operation, 1);
    expect(getOutlineArea(result)).toBeCloseTo(expectedArea);
  });

  it('turns a subtracted inner shape into a clockwise counter', () => {
    const result = combineOutlines([SQUARE], [INNER_SQUARE], 'subtract', 1);
    expect(result.map(getSignedArea)).toEqual([10000, -2500]);
  });

  it('returns the same contour object when the other operand misses it', () => {
    const result = combineOutlines([SQUARE], [createCircle(300, 300, 40)], 'subtract', 1);
    expect(result[0]).toBe(SQUARE);
  });

  it('leaves nothing of a shape subtracted from itself', () => {
    const circle = [createCircle(0, 0, 200)];
    expect(combineOutlines(circle, circle, 'subtract', 1)).toEqual([]);
  });

  it('adds one node per crossing to the curves that it cuts', () => {
    const circles = [createCircle(0, 0, 100), createCircle(150, 0, 100)];
    expect(countNodes(combineOutlines([circles[0]], [circles[1]], 'unite', 1))).toBe(8);
  });

  it('leaves the edges that 30 eraser passes miss unchanged', () => {
    const ring = [createCircle(0, 0, 300), reverseContour(createCircle(0, 0, 220))];
    const passes = Array.from({ length: 30 }, (_, index) => {
      const points = createPoints([180 + index, 40 + 4 * index], [330, 60 + 5 * index]);
      return outlineStroke(points, { size: 20, taper: 0, smoothing: 0 }, 1);
    });
    const result = passes.reduce((rest, pass) => combineOutlines(rest, pass, 'subtract', 1), ring);
    expect(getOutlineArea(result)).toBeLessThan(getOutlineArea(ring) - 5000);
    expect(listAlteredSegments(result, ring, passes)).toEqual([]);
  });
});

describe('removeOverlaps', () => {
  it('makes a clockwise outer contour counter-clockwise', () => {
    expect(removeOverlaps([reverseContour(SQUARE)], 1).map(getSignedArea)).toEqual([10000]);
  });

  it('drops an inner contour of the same direction under the nonzero rule', () => {
    expect(removeOverlaps([SQUARE, INNER_SQUARE], 1)).toEqual([SQUARE]);
  });

  it('keeps an inner contour of the same direction as a counter under the even-odd rule', () => {
    const result = removeOverlaps([SQUARE, INNER_SQUARE], 1, 'evenodd');
    expect(result.map(getSignedArea)).toEqual([10000, -2500]);
  });

  it('ignores open contours', () => {
    expect(removeOverlaps([{ ...SQUARE, closed: false }], 1)).toEqual([]);
  });

  it.each(['M5 5L5 5Z', 'M0 0L100 0Z', 'M0 0L50 50L100 100Z', 'M0 0C10 0 20 0 0 0Z'])(
    'drops the contour %s, which has no area',
    (pathData) => {
      expect(removeOverlaps(parseSvgPath(pathData), 1)).toEqual([]);
    },
  );

  it('gives the same shape at 16 and at 16384 units per em', () => {
    const measureRelativeArea = (unitScale) => {
      const circles = [0, 150].map((x) => createCircle(x * unitScale, 0, 100 * unitScale));
      return getOutlineArea(removeOverlaps(circles, unitScale)) / unitScale ** 2;
    };
    expect(measureRelativeArea(0.016)).toBeCloseTo(measureRelativeArea(16.384), 0);
  });
});

describe('uniteOutlines', () => {
  it('fills the overlap of shapes that run in opposite directions', () => {
    const result = uniteOutlines([[SQUARE], [reverseContour(SHIFTED_SQUARE)]], 1);
    expect(getOutlineArea(result)).toBeCloseTo(17500);
  });
});

describe('splitIntoShapes', () => {
  it('gives each counter to the innermost outer contour around it', () => {
    const [outer, counter, island, islandCounter] = [400, 300, 200, 100].map((radius, index) =>
      index % 2 === 0 ? createCircle(0, 0, radius) : reverseContour(createCircle(0, 0, radius)),
    );
    expect(splitIntoShapes([islandCounter, outer, island, counter])).toEqual([
      [outer, counter],
      [island, islandCounter],
    ]);
  });
});
