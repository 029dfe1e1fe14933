import { createRandom } from '../../../test/support/random';
import { indexEdges, traceOutline } from '../../../test/support/raster-oracle';
import { createCircle, createRandomPenContour } from '../../../test/support/shapes';
import { getSignedArea } from './area';
import { getOutlineBounds, getPointBounds } from './bounds';
import { flattenContour } from './flatten';
import { findNearestPoint } from './nearest-point';
import { getDistance } from './points';
import { getPolygonArea } from './polygon';
import { createContour, evaluateSegment, listSegments, sliceSegment } from './segments';
import { formatSvgPath, parseSvgPath } from './svg-path';
import {
  composeTransforms,
  createRotation,
  createScaling,
  createTranslation,
  invertTransform,
  transformOutline,
  transformPoint,
} from './transform';

const CONTOURS = Array.from({ length: 30 }, (_, seed) =>
  createRandomPenContour(createRandom(seed)),
);

describe('for random contours', () => {
  it.each([true, false])('createContour inverts listSegments when closed is %s', (closed) => {
    for (const contour of CONTOURS) {
      const segments = listSegments(contour);
      expect(listSegments(createContour(segments, closed)).length).toBe(segments.length);
      expect(createContour(segments, true)).toEqual(contour);
    }
  });

  it('a reversed slice follows its segment', () => {
    for (const segment of CONTOURS.flatMap(listSegments)) {
      const sliceMiddle = evaluateSegment(sliceSegment(segment, 0.9, 0.1), 0.25);
      expect(getDistance(sliceMiddle, evaluateSegment(segment, 0.7))).toBeLessThan(1e-9);
    }
  });

  it('findNearestPoint finds a point that lies on the segment', () => {
    for (const segment of CONTOURS.flatMap(listSegments)) {
      expect(findNearestPoint(segment, evaluateSegment(segment, 0.37)).distance).toBeLessThan(0.01);
    }
  });

  it('getOutlineBounds matches the bounds of a fine trace', () => {
    for (const contour of CONTOURS) {
      const expected = getPointBounds(traceOutline([contour]).map(({ start }) => start));
      const bounds = getOutlineBounds([contour]);
      for (const key of Object.keys(expected)) expect(bounds[key]).toBeCloseTo(expected[key], 1);
    }
  });

  it('flattenContour stays within its tolerance', () => {
    for (const contour of CONTOURS) {
      const polygon = flattenContour(contour, 0.5);
      const measureDistance = indexEdges(
        polygon.map((start, index) => ({ start, end: polygon[(index + 1) % polygon.length] })),
      );
      const distances = traceOutline([contour]).map(({ start }) => measureDistance(start));
      expect(Math.max(...distances)).toBeLessThanOrEqual(0.5);
    }
  });

  it('getSignedArea matches the area of a fine polygon', () => {
    for (const contour of CONTOURS) {
      expect(getSignedArea(contour)).toBeCloseTo(getPolygonArea(flattenContour(contour, 1e-3)), -1);
    }
  });

  it('parseSvgPath inverts formatSvgPath', () => {
    expect(parseSvgPath(formatSvgPath(CONTOURS))).toEqual(CONTOURS);
  });
});

describe('parseSvgPath', () => {
  it('converts relative commands and quadratics, and leaves a subpath without Z open', () => {
    expect(formatSvgPath(parseSvgPath('m10 10h30v30z q30 30 60 0'))).toBe(
      'M10 10L40 10L40 40ZM10 10C30 30 50 30 70 10',
    );
  });

  it('throws on malformed data', () => {
    expect(() => parseSvgPath('M0 0L5')).toThrow('data must be SVG path data');
  });
});

describe('transforms', () => {
  it('composeTransforms applies its first argument first', () => {
    const transform = composeTransforms(createTranslation(10, 0), createScaling(2, 3));
    expect(transformPoint({ x: 1, y: 1 }, transform)).toEqual({ x: 22, y: 3 });
  });

  it('invertTransform undoes a rotation around a point', () => {
    const rotation = createRotation(1, { x: 40, y: -7 });
    const point = transformPoint(
      transformPoint({ x: 3, y: 4 }, rotation),
      invertTransform(rotation),
    );
    expect(getDistance(point, { x: 3, y: 4 })).toBeLessThan(1e-9);
  });

  it('a mirrored outline keeps its direction', () => {
    const [mirrored] = transformOutline([createCircle(0, 0, 100)], createScaling(-1, 1));
    expect(getSignedArea(mirrored)).toBeGreaterThan(0);
  });
});
