import { createRandom, pickInteger, pickItem } from '../../../../test/support/random';
import { evaluateSegment, listSegments } from '../../geometry/segments';
import { exportContour, importContour } from './contours';

function parsePoints(text) {
  return text.split(', ').map((point) => {
    const [x, y, type = 'offcurve', smooth] = point.split(' ');
    return { x: Number(x), y: Number(y), type, ...(smooth && { smooth: true }) };
  });
}

function createRandomContour(random) {
  const createPoint = (type) => ({ x: random() * 900, y: pickInteger(random, -200, 800), type });
  const points = Array.from({ length: pickInteger(random, 1, 6) }, () => {
    const [type, handleCount] = pickItem(random, [
      ['line', 0],
      ['curve', 2],
      ['curve', pickInteger(random, 0, 2)],
      ['qcurve', pickInteger(random, 0, 4)],
    ]);
    const handles = Array.from({ length: handleCount }, () => createPoint('offcurve'));
    return [...handles, { ...createPoint(type), ...(random() < 0.5 && { smooth: true }) }];
  }).flat();
  if (random() < 0.2) return [createPoint('move'), ...points];
  const rotation = pickInteger(random, 0, points.length - 1);
  return [...points.slice(rotation), ...points.slice(0, rotation)];
}

it('starts a contour at its first node and keeps only the offset', () => {
  const { contour, source } = importContour(
    parsePoints('1 1, 2 2, 3 3 curve smooth, 4 0 line'),
    'a',
  );
  expect(source).toBe(2);
  expect(contour.points).toEqual([
    { x: 3, y: 3, type: 'on', smooth: true },
    { x: 4, y: 0, type: 'on' },
    { x: 1, y: 1, type: 'offCubic' },
    { x: 2, y: 2, type: 'offCubic' },
  ]);
});

it('converts a quadratic spline to the same curve, with a smooth node at each implied point', () => {
  const { contour } = importContour(parsePoints('0 0 line, 0 60, 120 60, 120 0 qcurve'), 'a');
  const [first, second] = listSegments(contour);
  expect(first.end).toMatchObject({ x: 60, y: 60, smooth: true });
  expect([evaluateSegment(first, 0.5), evaluateSegment(second, 0.5)]).toEqual([
    { x: 15, y: 45 },
    { x: 105, y: 45 },
  ]);
});

it('converts a contour without any node', () => {
  const { contour } = importContour(parsePoints('0 0, 60 0, 60 60, 0 60'), 'a');
  const nodes = contour.points.filter((point) => point.type === 'on');
  expect(nodes.map(({ x, y }) => [x, y])).toEqual([
    [0, 30],
    [30, 0],
    [60, 30],
    [30, 60],
  ]);
});

it('refuses a cubic with three handles', () => {
  expect(() => importContour(parsePoints('0 0 line, 1 1, 2 2, 3 3, 4 0 curve'), 'a')).toThrow(
    'Glyph “a” has a curve with more than two handles',
  );
});

it('exports every untouched contour point for point', () => {
  const random = createRandom(1);
  for (let index = 0; index < 500; index++) {
    const points = createRandomContour(random);
    const { contour, source } = importContour(points, 'a');
    expect(exportContour(contour, source)).toEqual(points);
  }
});

it('keeps the point order of a contour whose node has moved', () => {
  const { contour, source } = importContour(parsePoints('1 1, 2 2, 3 3 curve, 4 0 line'), 'a');
  const moved = { ...contour, points: contour.points.with(1, { x: 9, y: 0, type: 'on' }) };
  expect(exportContour(moved, source)).toEqual(parsePoints('1 1, 2 2, 3 3 curve, 9 0 line'));
});

it('exports an edited quadratic contour as cubics', () => {
  const { contour, source } = importContour(parsePoints('0 0 line, 30 90, 60 0 qcurve'), 'a');
  const moved = { ...contour, points: contour.points.with(0, { x: -5, y: 0, type: 'on' }) };
  expect(exportContour(moved, source)).toEqual(parsePoints('-5 0 line, 20 60, 40 60, 60 0 curve'));
});
