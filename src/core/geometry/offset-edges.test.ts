import { ClipperOffset, EndType, JoinType } from 'clipper2-ts';

import { createRandom } from '../../../test/support/random';
import { createRandomStrokeStyle, createRandomTouchPoints } from '../../../test/support/shapes';
import { clipPolygons, GRID_RESOLUTION, unitePolygons } from './clipping';
import { flattenToGrid } from './offset';
import { offsetEdges } from './offset-edges';
import { getMeanWidth } from './polygon';
import { outlineStroke } from './stroke';

const CASE_COUNT = 30;

function offsetWithClipper(polygons, distance) {
  const offsetter = new ClipperOffset(2);
  offsetter.addPaths(polygons, JoinType.Miter, EndType.Polygon);
  const solution = [];
  offsetter.execute(distance, solution);
  return solution;
}

describe('offsetEdges', () => {
  it("fills the same area as Clipper's offsetter, within 0.01 units", () => {
    const differences = Array.from({ length: CASE_COUNT }, (_, seed) => {
      const random = createRandom(seed);
      const stroke = outlineStroke(
        createRandomTouchPoints(random),
        createRandomStrokeStyle(random),
        1,
      );
      const polygons = flattenToGrid(stroke, 1);
      const distance = (80 * random() - 40) * GRID_RESOLUTION;
      const actual = unitePolygons(
        polygons.map((polygon) => offsetEdges(polygon, distance)),
        'positive',
      );
      const slivers = clipPolygons(actual, offsetWithClipper(polygons, distance), 'exclude');
      return { seed, width: Math.max(0, ...slivers.map(getMeanWidth)) / GRID_RESOLUTION };
    });
    expect(differences.filter(({ width }) => !(width <= 0.01))).toEqual([]);
  });
});
