import { createRectangle } from '../../../test/support/fonts';
import { countNodes, createCircle, createPoints } from '../../../test/support/shapes';
import { getOutlineArea } from './area';
import { getOutlineBounds } from './bounds';
import { offsetOutline } from './offset';
import { reverseContour } from './segments';
import { outlineStroke } from './stroke';
import { strokePath } from './stroke-path';
import { measureStrokeWidth } from './stroke-width';
import { parseSvgPath } from './svg-path';

const RING = [createCircle(0, 0, 200), reverseContour(createCircle(0, 0, 140))];
const PATH_STYLE = { width: 20, cap: 'butt', join: 'miter', miterLimit: 4 };

const listRoundedBounds = (outline) =>
  Object.values(getOutlineBounds(outline)).map((value) => Math.round(value) || 0);

describe('offsetOutline', () => {
  it('grows the outer contour and shrinks the counter', () => {
    const radii = offsetOutline(RING, 15, 1).map((contour) => listRoundedBounds([contour])[2]);
    expect(radii).toEqual([215, 125]);
  });

  it('keeps the four corners of a rectangle', () => {
    const result = offsetOutline([createRectangle(0, 0, 100, 300)], 10, 1);
    expect([countNodes(result), ...listRoundedBounds(result)]).toEqual([4, -10, -10, 110, 310]);
  });

  it('removes a shape that is thinner than twice a negative distance', () => {
    expect(offsetOutline(RING, -31, 1)).toEqual([]);
  });
});

describe('strokePath', () => {
  it.each([
    ['butt', 2000],
    ['square', 2400],
    ['round', 2314],
  ])('gives a line with %s caps an area of %i', (cap, expectedArea) => {
    const outline = strokePath(parseSvgPath('M0 0H100'), { ...PATH_STYLE, cap }, 1);
    expect(getOutlineArea(outline)).toBeCloseTo(expectedArea, -1);
  });

  it.each([
    ['miter', 8000],
    ['round', 7914],
    ['bevel', 7800],
  ])('gives a closed square with %s joins an area of %i', (join, expectedArea) => {
    const outline = strokePath(parseSvgPath('M0 0H100V100H0Z'), { ...PATH_STYLE, join }, 1);
    expect(getOutlineArea(outline)).toBeCloseTo(expectedArea, -1);
  });

  it('bevels a miter that exceeds miterLimit', () => {
    const spike = parseSvgPath('M0 0L100 0L0 20');
    const bevelled = strokePath(spike, { ...PATH_STYLE, join: 'bevel' }, 1);
    expect(strokePath(spike, PATH_STYLE, 1)).toEqual(bevelled);
  });

  it('draws a subpath of zero length as a dot when its cap is round', () => {
    const outline = strokePath(parseSvgPath('M5 5h0'), { ...PATH_STYLE, cap: 'round' }, 1);
    expect(listRoundedBounds(outline)).toEqual([-5, -5, 15, 15]);
  });
});

describe('measureStrokeWidth', () => {
  const brush = { size: 60, taper: 0, smoothing: 0 };
  it.each([
    ['a loop', RING],
    ['a short stroke', outlineStroke(createPoints([0, 0], [0, 90]), brush, 1)],
  ])('measures the width of %s', (_, outline) => {
    expect(measureStrokeWidth(outline, 1)).toBeCloseTo(60, -0.3);
  });
});
