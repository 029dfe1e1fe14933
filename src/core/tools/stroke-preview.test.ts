import { createRandom } from '../../../test/support/random';
import { flattenContour } from '../geometry/flatten';
import { outlineStroke } from '../geometry/stroke';
import { parseSvgPath } from '../geometry/svg-path';
import { getPolygonWinding } from '../geometry/winding';
import { formatStrokePreview } from './stroke-preview';

function createCoverageTest(outline) {
  const polygons = outline.map((contour) => flattenContour(contour, 0.05));
  return (x, y) =>
    polygons.reduce((sum, polygon) => sum + getPolygonWinding(polygon, { x, y }), 0) !== 0;
}

const LOOP = Array.from({ length: 30 }, (_, index) => ({
  x: 60 + index * 6 + Math.cos(index / 4) * 70,
  y: 150 + Math.sin(index / 4) * 100,
}));

it.each([
  ['a loop', LOOP, 0],
  ['a tapered loop', LOOP, 0.8],
  ['a dot', [{ x: 150, y: 150 }], 0.5],
])('covers the committed outline of %s to within a unit', (_, samples, taper) => {
  const style = { size: 64, taper, smoothing: 0.5 };
  const isInPreview = createCoverageTest(parseSvgPath(formatStrokePreview(samples, style, 1, 0.4)));
  const isInOutline = createCoverageTest(outlineStroke(samples, style, 1));
  const random = createRandom(1);
  const probes = Array.from({ length: 1500 }, () => [random() * 320, random() * 300]);
  const isNearEdge = (x, y) =>
    isInOutline(x - 1, y) !== isInOutline(x + 1, y) ||
    isInOutline(x, y - 1) !== isInOutline(x, y + 1);
  const mismatches = probes.filter(
    ([x, y]) => isInPreview(x, y) !== isInOutline(x, y) && !isNearEdge(x, y),
  );
  expect(probes.filter(([x, y]) => isInPreview(x, y)).length).toBeGreaterThan(20);
  expect(mismatches).toEqual([]);
});
