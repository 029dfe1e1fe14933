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
