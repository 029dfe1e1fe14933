import { createRectangle } from '../../../test/support/fonts';
import { createRandom } from '../../../test/support/random';
import { indexEdges, traceOutline } from '../../../test/support/raster-oracle';
import { countNodes, createCircle, createRandomPenContour } from '../../../test/support/shapes';
import { fitContour, mergeSegments, simplifyContour } from './fit-curves';
import { flattenContour } from './flatten';
import { getDistance } from './points';
import { createContour, listSegments, splitSegment } from './segments';
import { formatSvgPath, parseSvgPath } from './svg-path';

function splitEverySegment(contour) {
  const halves = listSegments(contour).flatMap((segment) => splitSegment(segment, 0.4));
  return createContour(halves, contour.closed);
}

function measureOneWayDistance(source, target) {
  const measureDistance = indexEdges(traceOutline([target]));
  return Math.max(...traceOutline([source]).map(({ start }) => measureDistance(start)));
}

describe('fitContour', () => {
  it('fits a circle with four smooth nodes on its extrema', () => {
    const { points } = fitContour(flattenContour(createCircle(0, 0, 250), 0.05), 0.38);
    const nodes = points.filter(({ type }) => type === 'on');
    expect(
      nodes.map(({ x, y, smooth }) => [Math.round(x) || 0, Math.round(y) || 0, smooth]),
    ).toEqual([
      [250, 0, true],
      [0, 250, true],
      [-250, 0, true],
      [0, -250, true],
    ]);
  });

  it('keeps the corners and lines of a rectangle', () => {
    const rectangle = createRectangle(0, 0, 300, 8);
    expect(fitContour(rectangle.points, 0.38)).toEqual(rectangle);
  });
});

describe('simplifyContour', () => {
  it('removes the nodes that were added to a circle', () => {
    const circle = splitEverySegment(splitEverySegment(createCircle(0, 0, 250)));
    expect(countNodes([simplifyContour(circle, 2)])).toBe(4);
  });

  it('returns the same contour when it cannot save a node', () => {
    const circle = createCircle(0, 0, 250);
    expect(simplifyContour(circle, 2)).toBe(circle);
  });

  it('keeps both ends of an open contour', () => {
    const [line] = parseSvgPath('M0 0L100 0L200 0L200 150');
    expect(formatSvgPath([simplifyContour(line, 2)])).toBe('M0 0L200 0L200 150');
  });

  it('keeps random contours within its tolerance in both directions', () => {
    for (let seed = 0; seed < 30; seed++) {
      const contour = splitEverySegment(
        splitEverySegment(createRandomPenContour(createRandom(seed))),
      );
      const simplified = simplifyContour(contour, 0.8);
      expect(measureOneWayDistance(contour, simplified)).toBeLessThanOrEqual(0.8);
      expect(measureOneWayDistance(simplified, contour)).toBeLessThanOrEqual(0.8);
    }
  });
});

describe('mergeSegments', () => {
  it('restores a cubic that was split', () => {
    const [cubic] = listSegments(parseSvgPath('M0 0C20 180 160 260 400 240')[0]);
    const merged = mergeSegments(splitSegment(cubic, 0.3));
    expect(getDistance(merged.control1, cubic.control1)).toBeLessThan(1);
    expect(getDistance(merged.control2, cubic.control2)).toBeLessThan(1);
  });

  it('merges two lines into a line', () => {
    const lines = listSegments(parseSvgPath('M0 0L50 80L100 0')[0]);
    expect(mergeSegments(lines)).toEqual({
      kind: 'line',
      start: lines[0].start,
      end: lines[1].end,
    });
  });
});
