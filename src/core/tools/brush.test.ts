import { createToolDriver, getShapeBounds } from '../../../test/support/tools';
import { isPointInOutline } from '../geometry/winding';

const BRUSH = { size: 40, taper: 0, smoothing: 0.5 };

function createDriver(tool = 'brush', settings = {}) {
  return createToolDriver(tool, [], { settings: { brush: BRUSH, ...settings } });
}

function listLinePoints(getPoint) {
  return Array.from({ length: 41 }, (_, index) => getPoint(index));
}

const WOBBLY_LINE = listLinePoints((index) => [index * 15, Math.sin((index / 10) * Math.PI) * 20]);

function measureHeight(shape) {
  const { yMin, yMax } = getShapeBounds(shape);
  return yMax - yMin;
}

function isCovered(driver, x, y) {
  return isPointInOutline(driver.shapes[0].contours, { x, y }, 0.1);
}

describe('Brush', () => {
  it('commits each stroke once, as a shape of its own', () => {
    const driver = createDriver().drag([0, 0], [150, 0], [300, 0]).drag([150, -100], [150, 100]);
    expect(driver.commitCount).toBe(2);
    expect(driver.shapes).toHaveLength(2);
  });

  it('narrows both ends with taper', () => {
    const driver = createDriver('brush', { brush: { ...BRUSH, taper: 0.5 } }).drag(
      [0, 0],
      [600, 0],
    );
    expect([10, 300, 590].map((x) => isCovered(driver, x, 15))).toEqual([false, true, false]);
  });

  it('makes a dot of the brush size from 1,000 resting samples', () => {
    const samples = Array.from({ length: 1000 }, (_, index) => [100 + (index % 2) * 0.2, 100]);
    expect(measureHeight(createDriver().drag(...samples).shapes[0])).toBeCloseTo(40, 0);
  });

  it('commits nothing after cancel', () => {
    const driver = createDriver().press([0, 0], [300, 0]).send('cancel').send('up', 300, 0);
    expect(driver.shapes).toEqual([]);
  });

  it('draws wider where the stylus presses harder', () => {
    const driver = createDriver().drag(...listLinePoints((index) => [index * 15, 0, index / 40]));
    expect([30, 570].map((x) => isCovered(driver, x, 16))).toEqual([false, true]);
  });

  it('gives a first sample without pressure the pressure of the next one', () => {
    const driver = createDriver().drag([0, 0], [100, 0, 0.1], [300, 0, 0.1]);
    expect(isCovered(driver, 0, 16)).toBe(false);
  });

  it('straightens the stroke when the pointer holds still', () => {
    const driver = createDriver().press(...WOBBLY_LINE);
    expect(measureHeight(driver.send('hold').send('up', 600, 0).shapes[0])).toBeCloseTo(40, 0);
  });

  it('continues the stroke after a hold at a corner', () => {
    const driver = createDriver().press(...WOBBLY_LINE);
    driver.send('hold').send('move', 600, 400).send('up', 600, 400);
    expect(isCovered(driver, 300, 0) && isCovered(driver, 600, 390)).toBe(true);
  });

  it('ignores the drift of the finger that lifts from a straightened stroke', () => {
    const driver = createDriver().press(...WOBBLY_LINE);
    expect(measureHeight(driver.send('hold').send('up', 600, 8).shapes[0])).toBeCloseTo(40, 0);
  });

  it('keeps a bowl when the pointer pauses in it', () => {
    const bowl = listLinePoints((index) => [
      Math.cos(index / 12) * 200,
      Math.sin(index / 12) * 200,
    ]);
    const driver = createDriver().press(...bowl);
    expect(driver.send('hold').states.stroke.straightRuns).toEqual([]);
  });
});

describe('Pencil', () => {
  it('draws 16 units wide, whatever the brush size and pressure', () => {
    const driver = createDriver('pencil').drag([0, 0, 0.1], [300, 0, 0.1]);
    expect(measureHeight(driver.shapes[0])).toBeCloseTo(16, 0);
  });

  it('removes a zigzag only when smoothing is on', () => {
    const zigzag = listLinePoints((index) => [index * 20, index % 40 ? (index % 2) * 20 - 10 : 0]);
    const [smoothed, raw] = [true, false].map((isPencilSmoothed) =>
      measureHeight(createDriver('pencil', { isPencilSmoothed }).drag(...zigzag).shapes[0]),
    );
    expect(smoothed).toBeLessThan(raw - 8);
  });
});
