/** Fixed and seeded shapes for geometry tests. */
import { outlineStroke } from '@/core/geometry/stroke';
import { pickInteger, pickItem } from './random';

/** The handle length, per unit of radius, of the cubic that best matches a quarter circle. */
const CIRCLE_HANDLE_RATIO = 0.5523;

/** A counter-clockwise circle of four cubics. */
export function createCircle(centerX, centerY, radius) {
  const handle = CIRCLE_HANDLE_RATIO * radius;
  const quadrants = [
    [1, 0],
    [0, 1],
    [-1, 0],
    [0, -1],
  ];
  const points = quadrants.flatMap(([cosine, sine]) =>
    [
      [radius, 0, 'on'],
      [radius, handle, 'offCubic'],
      [handle, radius, 'offCubic'],
    ].map(([x, y, type]) => ({
      x: centerX + cosine * x - sine * y,
      y: centerY + sine * x + cosine * y,
      type,
    })),
  );
  return { closed: true, points };
}

export function createPoints(...coordinates) {
  return coordinates.map(([x, y]) => ({ x, y }));
}

export function countNodes(outline) {
  return outline.flatMap(({ points }) => points).filter(({ type }) => type === 'on').length;
}

/** Touch samples of a finger that wanders with changing speed and curvature, and may turn sharply. */
export function createRandomTouchPoints(random, sampleCount = pickInteger(random, 2, 40)) {
  let [x, y] = [150 + 200 * random(), 150 + 200 * random()];
  let heading = 2 * Math.PI * random();
  let turn = 0;
  const speed = 4 + 30 * random();
  return Array.from({ length: sampleCount }, () => {
    turn = 0.85 * turn + 0.3 * (random() - 0.5);
    heading += random() < 0.04 ? Math.PI * (0.5 + random()) : turn;
    x += speed * Math.cos(heading);
    y += speed * Math.sin(heading);
    return { x: Math.round(x), y: Math.round(y) };
  });
}

export function createRandomStrokeStyle(random) {
  return {
    size: pickItem(random, [1, 8, 24, 40, 64, 64, 100, 200]),
    taper: pickItem(random, [0, 0, 0.5, 1, random()]),
    smoothing: pickItem(random, [0, 0.5, 0.5, 1, random()]),
  };
}

export function createRandomStroke(random) {
  return outlineStroke(createRandomTouchPoints(random), createRandomStrokeStyle(random), 1);
}

/** A closed Pen path of lines and cubics, which usually crosses itself. */
export function createRandomPenContour(random) {
  const createPoint = (type) => ({
    x: pickInteger(random, 0, 500),
    y: pickInteger(random, 0, 500),
    type,
  });
  const points = Array.from({ length: pickInteger(random, 2, 7) }).flatMap(() =>
    (random() < 0.3 ? ['on'] : ['on', 'offCubic', 'offCubic']).map(createPoint),
  );
  return { closed: true, points };
}
