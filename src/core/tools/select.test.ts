import { createShape, createToolDriver, getShapeBounds } from '../../../test/support/tools';
import { getSignedArea } from '../geometry/area';
import { deleteShapes, duplicateShapes, flipShapes, pasteShapes } from './shape-edits';

const STEM = createShape('M100 100H200V500H100Z');
const BAR = createShape('M400 300H700V400H400Z');

function createDriver(context) {
  return createToolDriver('select', [STEM, BAR], context);
}

function listRoundedBounds(shape) {
  return Object.values(getShapeBounds(shape)).map(Math.round);
}

describe('Select', () => {
  it('selects the tapped shape without an undo step', () => {
    const driver = createDriver().tap(150, 300).tap(500, 350);
    expect(driver.states.select.selection).toEqual([1]);
    expect(driver.commitCount).toBe(0);
  });

  it('selects an open contour by a tap near it', () => {
    const driver = createToolDriver('select', [createShape('M0 0L300 0')]).tap(150, 8);
    expect(driver.states.select.selection).toEqual([0]);
  });

  it('selects the shapes that lie mostly inside a lasso', () => {
    const driver = createDriver().drag([0, 0], [450, 0], [450, 600], [0, 600]);
    expect(driver.states.select.selection).toEqual([0]);
  });

  it('toggles tapped shapes while the selection is additive', () => {
    const driver = createDriver({ isSelectionAdditive: true }).tap(150, 300).tap(500, 350);
    expect(driver.states.select.selection).toEqual([0, 1]);
    expect(driver.tap(150, 300).states.select.selection).toEqual([1]);
  });

  it('moves a shape that is dragged without being selected first', () => {
    const { shapes } = createDriver().drag([150, 300], [180, 250]);
    expect(listRoundedBounds(shapes[0])).toEqual([130, 50, 230, 450]);
    expect(shapes[1]).toBe(BAR);
  });

  it('snaps an edge of the moved shape to a guide', () => {
    const driver = createDriver({ settings: { isSnappingEnabled: true } });
    expect(getShapeBounds(driver.drag([150, 300], [150, 204]).shapes[0]).yMin).toBe(0);
  });

  it('scales proportionally from the opposite corner', () => {
    const { shapes } = createDriver().tap(150, 300).drag([212, 512], [262, 712]);
    expect(listRoundedBounds(shapes[0])).toEqual([100, 100, 250, 700]);
  });

  it('scales along one axis with a side handle', () => {
    const { shapes } = createDriver().tap(150, 300).drag([212, 300], [262, 340]);
    expect(listRoundedBounds(shapes[0])).toEqual([100, 100, 250, 500]);
  });

  it('does not collapse a shape that is scaled past its opposite side', () => {
    const { shapes } = createDriver().tap(150, 300).drag([212, 300], [0, 300]);
    expect(listRoundedBounds(shapes[0])).toEqual([100, 100, 102, 500]);
  });

  it('rotates around the center with the rotation handle', () => {
    const { shapes } = createDriver().tap(150, 300).drag([150, 544], [400, 300]);
    expect(listRoundedBounds(shapes[0])).toEqual([-50, 250, 350, 350]);
  });

  it('restores the selection and commits nothing on cancel', () => {
    const driver = createDriver().tap(500, 350).press([150, 300], [250, 300]).send('cancel');
    expect(driver.states.select.selection).toEqual([1]);
    expect(driver.commitCount).toBe(0);
  });
});

describe('shape edits', () => {
  it('flips in place and keeps the contour direction', () => {
    const [flipped] = flipShapes([createShape('M0 0H100L0 200Z')], [0], 'horizontal');
    expect(flipped.contours[0].points).toContainEqual({ x: 100, y: 200, type: 'on' });
    expect(getSignedArea(flipped.contours[0])).toBe(10000);
  });

  it('selects an offset duplicate', () => {
    const { shapes, selection } = duplicateShapes([STEM, BAR], [0], 1);
    expect(selection).toEqual([2]);
    expect(listRoundedBounds(shapes[2])).toEqual([140, 60, 240, 460]);
  });

  it('deletes only the selection', () => {
    expect(deleteShapes([STEM, BAR], [0])).toEqual([BAR]);
  });

  it('pastes at the same size relative to the em', () => {
    const { shapes } = pasteShapes([], { shapes: [STEM], unitScale: 1 }, 2);
    expect(listRoundedBounds(shapes[0])).toEqual([200, 200, 400, 1000]);
  });
});
