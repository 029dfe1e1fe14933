import { createRectangle } from '../../../../test/support/fonts';
import { createRandom, pickInteger } from '../../../../test/support/random';
import { reverseContour } from '../../geometry/segments';
import { isPointInOutline } from '../../geometry/winding';
import { groupIntoShapes } from './shapes';

const outer = createRectangle(0, 0, 100, 100);
const counter = reverseContour(createRectangle(20, 20, 80, 80));
const bar = createRectangle(90, 0, 200, 10);

it('keeps a counter with its outer contour, and separates an overlapping stroke', () => {
  expect(groupIntoShapes([counter, outer, bar])).toEqual([
    { contours: [counter, outer] },
    { contours: [bar] },
  ]);
});

it('keeps the contour order when a contour lies between an outer contour and its counter', () => {
  expect(groupIntoShapes([outer, bar, counter])).toEqual([{ contours: [outer, bar, counter] }]);
});

function createPolygon(coordinates) {
  return { closed: true, points: coordinates.map(([x, y]) => ({ x, y, type: 'on' })) };
}

it('keeps the two self-intersecting contours of a figure 8 in one shape', () => {
  const contours = [
    createPolygon([
      [0, 0],
      [100, 0],
      [30, 180],
      [70, 180],
    ]),
    createPolygon([
      [100, 200],
      [0, 200],
      [70, 20],
      [30, 20],
    ]),
  ];
  expect(groupIntoShapes(contours)).toEqual([{ contours }]);
});

it('separates overlapping contours that repeat a point', () => {
  const triangle = createPolygon([
    [0, 0],
    [100, 0],
    [100, 0],
    [100, 100],
  ]);
  expect(groupIntoShapes([triangle, bar])).toEqual([{ contours: [triangle] }, { contours: [bar] }]);
});

it('fills the same points as the nonzero rule when contours intersect themselves', () => {
  const random = createRandom(3);
  const pickCoordinate = () => 10 * pickInteger(random, 0, 10);
  for (let index = 0; index < 500; index++) {
    const contours = [4, 5].map((length) =>
      createPolygon(Array.from({ length }, () => [pickCoordinate(), pickCoordinate()])),
    );
    const shapes = groupIntoShapes(contours);
    const points = Array.from({ length: 20 }, () => ({ x: random() * 100, y: random() * 100 }));
    expect(
      points.map((point) => shapes.some((shape) => isPointInOutline(shape.contours, point, 1))),
    ).toEqual(points.map((point) => isPointInOutline(contours, point, 1)));
  }
});

it('fills the same points as the nonzero rule over all contours', () => {
  const random = createRandom(2);
  for (let index = 0; index < 200; index++) {
    const contours = Array.from({ length: 5 }, () => {
      const [x, y, size] = [0, 0, 0].map(() => pickInteger(random, 1, 50));
      const square = createRectangle(2 * x, 2 * y, 2 * x + size, 2 * y + size);
      return random() < 0.5 ? square : reverseContour(square);
    });
    const shapes = groupIntoShapes(contours);
    const points = Array.from({ length: 20 }, () => ({ x: random() * 150, y: random() * 150 }));
    expect(
      points.map((point) => shapes.some((shape) => isPointInOutline(shape.contours, point, 1))),
    ).toEqual(points.map((point) => isPointInOutline(contours, point, 1)));
  }
});
