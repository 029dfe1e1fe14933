import {
  CIRCLE_PATH,
  createShape,
  createToolDriver,
  getShapeBounds,
} from '../../../test/support/tools';
import { listSegments } from '../geometry/segments';

const BAR = createShape('M0 0H600V100H0Z');

function createDriver(shapes, eraserSize = 60) {
  return createToolDriver('eraser', shapes, { settings: { eraserSize } });
}

it('cuts a shape into separately selectable pieces, with a gap of its own size', () => {
  const { shapes } = createDriver([BAR]).drag([300, -100], [300, 200]);
  const spans = shapes.map(getShapeBounds).map(({ xMin, xMax }) => [xMin, xMax].map(Math.round));
  expect(spans.sort()).toEqual([
    [0, 270],
    [330, 600],
  ]);
});

it('makes a counter inside a shape', () => {
  const { shapes } = createDriver([BAR]).tap(300, 50);
  expect(shapes.map(({ contours }) => contours.length)).toEqual([2]);
});

it('removes a shape that it covers', () => {
  expect(createDriver([createShape('M0 0H20V20H0Z')]).tap(10, 10).shapes).toEqual([]);
});

it('adds no undo step when it touches only empty space inside the bounds', () => {
  expect(createDriver([createShape(CIRCLE_PATH)], 20).tap(110, 110).commitCount).toBe(0);
});

it('keeps an open contour', () => {
  const openShape = createShape('M0 0L600 0');
  expect(createDriver([openShape]).drag([300, -100], [300, 100]).shapes).toEqual([openShape]);
});

it('leaves untouched segments identical after 30 passes', () => {
  const circle = createShape(CIRCLE_PATH);
  const driver = createDriver([circle], 20);
  for (let pass = 0; pass < 30; pass++) driver.drag([500 - pass * 3, 340], [340, 500 - pass * 3]);
  const listControls = ({ contours }) =>
    contours.flatMap(listSegments).map(({ control1, control2 }) => [control1, control2]);
  expect(driver.commitCount).toBe(30);
  expect(driver.shapes.flatMap(listControls)).toEqual(
    expect.arrayContaining(listControls(circle).slice(1)),
  );
});
