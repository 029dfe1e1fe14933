/** Set STROKE_CASE_COUNT=2000 for the full run. */
import { createRandom } from '../../../test/support/random';
import { indexEdges, traceOutline } from '../../../test/support/raster-oracle';
import {
  countNodes,
  createPoints,
  createRandomStrokeStyle,
  createRandomTouchPoints,
} from '../../../test/support/shapes';
import { getOutlineBounds } from './bounds';
import { computeCenterLine } from './center-line';
import { outlineStroke } from './stroke';
import { isPointInOutline } from './winding';

const CASE_COUNT = Number(process.env.STROKE_CASE_COUNT ?? 30);
const BRUSH = { size: 64, taper: 0, smoothing: 0.5 };
const VERTICAL_LINE = createPoints([0, 0], [0, 600]);

function measureWidthAt(outline, y) {
  let x = 0;
  while (isPointInOutline(outline, { x, y }, 0.05)) x += 0.25;
  return 2 * x;
}

/** The signed distance from `point` to the area swept from the disc `start` to the disc `end`. */
function measureSweepDistance(start, end, point) {
  const [deltaX, deltaY] = [end.x - start.x, end.y - start.y];
  const length = Math.sqrt(deltaX ** 2 + deltaY ** 2) || 1e-9;
  const along = ((point.x - start.x) * deltaX + (point.y - start.y) * deltaY) / length;
  const across = Math.abs((point.y - start.y) * deltaX - (point.x - start.x) * deltaY) / length;
  const growth = Math.max(-0.999999, Math.min(0.999999, (end.radius - start.radius) / length));
  const nearest = along + (across * growth) / Math.sqrt(1 - growth ** 2);
  const t = Math.max(0, Math.min(1, nearest / length));
  const [x, y] = [start.x + t * deltaX - point.x, start.y + t * deltaY - point.y];
  return Math.sqrt(x ** 2 + y ** 2) - (start.radius + t * (end.radius - start.radius));
}

/** The largest distance between the outline and the edge of the swept discs, in both directions. */
function measureStrokeDeviation(outline, discs) {
  const measureToDiscs = (point) =>
    discs.reduce(
      (distance, disc, index) =>
        Math.min(distance, measureSweepDistance(disc, discs[index + 1] ?? disc, point)),
      Infinity,
    );
  const edges = traceOutline(outline);
  const measureToOutline = indexEdges(edges);
  const rimPoints = discs.flatMap(({ x, y, radius }) =>
    Array.from({ length: 24 }, (_, index) => ({
      x: x + radius * Math.cos((index * Math.PI) / 12),
      y: y + radius * Math.sin((index * Math.PI) / 12),
    })).filter((point) => {
      // A point counts when there is free space beyond it, and not only a hairline gap.
      const beyond = {
        x: x + (point.x - x) * (1 + 0.2 / radius),
        y: y + (point.y - y) * (1 + 0.2 / radius),
      };
      return measureToDiscs(beyond) > 0.19;
    }),
  );
  return Math.max(
    ...edges.map(({ start }) => Math.abs(measureToDiscs(start))),
    ...rimPoints.map(measureToOutline),
  );
}

describe('outlineStroke', () => {
  it('stays within 0.5 units of the discs that the live preview draws', () => {
    const deviations = Array.from({ length: CASE_COUNT }, (_, seed) => {
      const random = createRandom(seed);
      const hasStylus = random() < 0.25;
      const points = createRandomTouchPoints(random).map((point) =>
        hasStylus ? { ...point, pressure: random() } : point,
      );
      const style = createRandomStrokeStyle(random);
      const discs = computeCenterLine(points, style, 1);
      return { seed, deviation: measureStrokeDeviation(outlineStroke(points, style, 1), discs) };
    });
    expect(deviations.filter(({ deviation }) => !(deviation <= 0.5))).toEqual([]);
  });

  it('returns no contour for no points', () => {
    expect(outlineStroke([], BRUSH, 1)).toEqual([]);
  });

  it('draws a tap as a round dot of four nodes, whatever the taper', () => {
    const outline = outlineStroke(createPoints([100, 100]), { ...BRUSH, taper: 1 }, 1);
    expect(countNodes(outline)).toBe(4);
    expect(Object.values(getOutlineBounds(outline)).map(Math.round)).toEqual([68, 68, 132, 132]);
  });

  it('reduces a finger that rests for 1,000 samples to the single disc of a tap', () => {
    const random = createRandom(1);
    const jitter = Array.from({ length: 999 }, () => ({ x: 4 * random(), y: 4 * random() }));
    const points = [{ x: 2, y: 2 }, ...jitter];
    expect(computeCenterLine(points, BRUSH, 1)).toEqual([{ x: 2, y: 2, radius: 32 }]);
    expect(outlineStroke(points, BRUSH, 1)).toEqual(outlineStroke([points[0]], BRUSH, 1));
  });

  it('draws a straight stroke as two lines and two round caps', () => {
    expect(countNodes(outlineStroke(VERTICAL_LINE, BRUSH, 1))).toBe(6);
  });

  it('narrows both ends with taper', () => {
    const outline = outlineStroke(VERTICAL_LINE, { ...BRUSH, size: 40, taper: 0.5 }, 1);
    expect(measureWidthAt(outline, 300)).toBeCloseTo(40, -0.3);
    expect(measureWidthAt(outline, 10)).toBeLessThan(12);
    expect(measureWidthAt(outline, 590)).toBeLessThan(12);
  });

  it.each([
    [0, 19.2],
    [0.5, 64],
    [1, 108.8],
  ])('draws a stylus pressure of %f at a width of %f', (pressure, expectedWidth) => {
    const points = VERTICAL_LINE.map((point) => ({ ...point, pressure }));
    expect(measureWidthAt(outlineStroke(points, BRUSH, 1), 300)).toBeCloseTo(expectedWidth, -0.3);
  });

  it.each([12, 40, 400])('keeps the diameter of a circle drawn with %i samples', (sampleCount) => {
    const points = Array.from({ length: sampleCount + 1 }, (_, index) => {
      const angle = (2 * Math.PI * index) / sampleCount;
      return { x: 250 * Math.cos(angle), y: 250 * Math.sin(angle) };
    });
    const { yMin, yMax } = getOutlineBounds(outlineStroke(points, BRUSH, 1));
    expect(yMax - yMin - BRUSH.size).toBeCloseTo(497, -0.7);
  });

  it('rounds the turning point of an exact reversal', () => {
    const points = createPoints([0, 0], [0, 600], [0, 0]);
    const outline = outlineStroke(points, { ...BRUSH, smoothing: 0 }, 1);
    expect(getOutlineBounds(outline).yMax).toBeCloseTo(632, 0);
  });

  it('scales the size with unitScale', () => {
    expect(measureWidthAt(outlineStroke(VERTICAL_LINE, BRUSH, 2), 300)).toBeCloseTo(128, -0.3);
  });

  it('outlines a scribble that is united in parts', () => {
    const points = createRandomTouchPoints(createRandom(5), 120);
    const style = { size: 200, taper: 0, smoothing: 0 };
    const discs = computeCenterLine(points, style, 1);
    expect(measureStrokeDeviation(outlineStroke(points, style, 1), discs)).toBeLessThan(0.5);
  });
});
