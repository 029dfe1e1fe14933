import { createShape, createToolDriver, listNodePositions } from '../../../test/support/tools';
import { formatSvgPath } from '../geometry/svg-path';
import { isPointInOutline } from '../geometry/winding';
import { listNodes } from './contour-nodes';

function formatShapes({ shapes }) {
  return shapes.map(({ contours }) => formatSvgPath(contours));
}

it('adds a corner per tap, each as one undo step', () => {
  const driver = createToolDriver('pen').tap(100, 100).tap(300.4, 100).tap(200, 300);
  expect(formatShapes(driver)).toEqual(['M100 100L300 100L200 300']);
  expect(driver.commitCount).toBe(3);
});

it('closes the contour on a tap of its first node', () => {
  const driver = createToolDriver('pen').tap(100, 100).tap(300, 100).tap(200, 300).tap(105, 97);
  expect(formatShapes(driver)).toEqual(['M100 100L300 100L200 300Z']);
});

it('starts a new shape after closing', () => {
  const driver = createToolDriver('pen').tap(100, 100).tap(300, 100).tap(200, 300).tap(100, 100);
  expect(driver.tap(500, 500).shapes).toHaveLength(2);
});

it('makes a smooth node with mirrored handles from a drag', () => {
  const driver = createToolDriver('pen').tap(100, 100).drag([300, 300], [380, 300]).tap(500, 100);
  expect(listNodes(driver.shapes[0].contours[0])[1]).toMatchObject({
    isSmooth: true,
    handleIn: { x: 220, y: 300 },
    handleOut: { x: 380, y: 300 },
  });
});

it('keeps both handles of a dragged first node when the contour closes', () => {
  const driver = createToolDriver('pen').drag([100, 300], [100, 200]).drag([500, 300], [500, 400]);
  expect(formatShapes(driver.tap(100, 300))).toEqual([
    'M100 300C100 200 500 200 500 300C500 400 100 400 100 300Z',
  ]);
});

it('continues an open contour from its last node', () => {
  const driver = createToolDriver('pen', [createShape('M100 100L300 100')]);
  expect(formatShapes(driver.tap(300, 100).tap(300, 300))).toEqual(['M100 100L300 100L300 300']);
});

it('continues an open contour from its first node', () => {
  const driver = createToolDriver('pen', [createShape('M100 100L300 100')]);
  driver.tap(100, 100).tap(100, 300).tap(200, 400);
  expect(formatShapes(driver)).toEqual(['M300 100L100 100L100 300L200 400']);
});

it('leaves the contour open on a tap of its last node', () => {
  const driver = createToolDriver('pen').tap(100, 100).tap(300, 100).tap(300, 100).tap(500, 500);
  expect(formatShapes(driver)).toEqual(['M100 100L300 100', 'M500 500']);
});

it('turns a contour inside a filled shape into its counter', () => {
  const driver = createToolDriver('pen', [createShape('M0 0H600V600H0Z')]);
  driver.tap(200, 200).tap(400, 200).tap(300, 400).tap(200, 200);
  expect(driver.shapes).toHaveLength(1);
  expect(isPointInOutline(driver.shapes[0].contours, { x: 300, y: 250 }, 1)).toBe(false);
});

it('keeps a contour that only overlaps a shape as a shape of its own', () => {
  const driver = createToolDriver('pen', [createShape('M0 0H600V600H0Z')]);
  expect(driver.tap(200, 200).tap(800, 200).tap(300, 400).tap(200, 200).shapes).toHaveLength(2);
});

it('snaps a new node to a guide', () => {
  const driver = createToolDriver('pen', [], { settings: { isSnappingEnabled: true } });
  expect(listNodePositions(driver.tap(100, 695).shapes)).toEqual([[100, 700]]);
});

it('adds no node after cancel', () => {
  const driver = createToolDriver('pen').tap(100, 100).press([300, 100]).send('cancel');
  expect(listNodePositions(driver.shapes)).toEqual([[100, 100]]);
});

it('starts a new contour when an undo has removed the current one', () => {
  const driver = createToolDriver('pen').tap(100, 100);
  driver.shapes = [];
  expect(formatShapes(driver.tap(300, 100))).toEqual(['M300 100']);
});
