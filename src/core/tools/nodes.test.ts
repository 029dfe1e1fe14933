import {
  CIRCLE_PATH,
  createShape,
  createToolDriver,
  listNodePositions,
} from '../../../test/support/tools';
import { getOutlineArea } from '../geometry/area';
import { listNodes } from './contour-nodes';

const SQUARE = createShape('M100 100H500V500H100Z');
const CIRCLE = createShape(CIRCLE_PATH, { isSmooth: true });
const SNAPPING = { settings: { isSnappingEnabled: true } };

function getNode({ shapes }, nodeIndex) {
  return listNodes(shapes[0].contours[0])[nodeIndex];
}

function listSelectedIndices({ states }) {
  return states.nodes.selection.map(({ nodeIndex }) => nodeIndex);
}

it('selects the nearest node on a tap without an undo step', () => {
  const driver = createToolDriver('nodes', [SQUARE]).drag([510, 108], [511, 109]);
  expect(listSelectedIndices(driver)).toEqual([1]);
  expect(driver.commitCount).toBe(0);
});

it('moves a node by the distance of the drag, to whole units', () => {
  const driver = createToolDriver('nodes', [SQUARE]).drag([510, 110], [540.3, 90]);
  expect(getNode(driver, 1)).toMatchObject({ x: 530, y: 80 });
});

it('previews the drag with the loupe on the node and commits nothing before the pointer lifts', () => {
  const driver = createToolDriver('nodes', [SQUARE]).press([510, 110], [540, 90]);
  expect(driver.preview.loupeTarget).toEqual({ x: 530, y: 80 });
  expect(driver.send('cancel').shapes).toEqual([SQUARE]);
});

it('keeps the identity of shapes that the drag does not touch', () => {
  const driver = createToolDriver('nodes', [SQUARE, CIRCLE]).drag([100, 100], [50, 50]);
  expect(driver.shapes[1]).toBe(CIRCLE);
});

it('moves handles with their node', () => {
  const driver = createToolDriver('nodes', [CIRCLE]).drag([500, 300], [550, 300]);
  expect(getNode(driver, 0).handleOut).toMatchObject({ x: 550, y: 410.46 });
});

it('turns the opposite handle of a smooth node and keeps its length', () => {
  const driver = createToolDriver('nodes', [CIRCLE]).tap(500, 300).drag([500, 410], [600, 299.6]);
  expect(getNode(driver, 0).handleIn.x).toBeCloseTo(389.54);
  expect(getNode(driver, 0).handleIn.y).toBeCloseTo(300);
});

it('moves one handle of a corner alone', () => {
  const driver = createToolDriver('nodes', [createShape(CIRCLE_PATH)]);
  driver.tap(500, 300).drag([500, 410], [600, 400]);
  expect(getNode(driver, 0).handleIn).toMatchObject({ x: 500, y: 189.54 });
});

it('moves all nodes inside a lasso together', () => {
  const driver = createToolDriver('nodes', [SQUARE]);
  driver.drag([0, 400], [600, 400], [600, 600], [0, 600]).drag([100, 500], [100, 550]);
  expect(listNodePositions(driver.shapes).map(([, y]) => y)).toEqual([100, 100, 550, 550]);
});

it('toggles tapped nodes while the selection is additive', () => {
  const driver = createToolDriver('nodes', [SQUARE], { isSelectionAdditive: true });
  driver.tap(100, 100).tap(500, 100).tap(500, 500).tap(100, 100);
  expect(listSelectedIndices(driver)).toEqual([1, 2]);
});

it('clears the selection on a tap of empty space', () => {
  const driver = createToolDriver('nodes', [SQUARE]).tap(100, 100).tap(300, 300);
  expect(listSelectedIndices(driver)).toEqual([]);
});

it('adds and selects a node on a tapped segment without changing the shape', () => {
  const driver = createToolDriver('nodes', [CIRCLE]).tap(443, 443);
  expect(listNodePositions(driver.shapes)).toHaveLength(5);
  expect(listSelectedIndices(driver)).toEqual([1]);
  expect(getOutlineArea(driver.shapes[0].contours)).toBeCloseTo(getOutlineArea(CIRCLE.contours), 6);
});

it('snaps to a guide', () => {
  const driver = createToolDriver('nodes', [SQUARE], SNAPPING).press([500, 500], [560, 695]);
  expect(driver.preview.snap).toEqual({ x: null, y: 700 });
  expect(getNode(driver.send('up', 560, 695), 2)).toMatchObject({ x: 560, y: 700 });
});

it('snaps in line with another node', () => {
  const driver = createToolDriver('nodes', [SQUARE], SNAPPING).drag([500, 500], [503, 600]);
  expect(getNode(driver, 2)).toMatchObject({ x: 500, y: 600 });
});

it('ignores selected nodes that an undo has removed', () => {
  const driver = createToolDriver('nodes', [SQUARE]).tap(100, 100);
  driver.shapes = [];
  expect(driver.drag([100, 100], [200, 200]).commitCount).toBe(0);
});
