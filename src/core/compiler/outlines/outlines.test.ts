import {
  compileAndDecode,
  createDrawnFont,
  decodeFont,
  readPath,
} from '../../../../test/support/compiled-fonts';
import { createRectangle, createTestFont, drawCharacter } from '../../../../test/support/fonts';
import { createRandom, pickInteger, pickItem } from '../../../../test/support/random';
import { addGlyphs } from '../../font/glyph-edits';
import { findNearestPoint } from '../../geometry/nearest-point';
import { evaluateSegment, listSegments } from '../../geometry/segments';
import { parseSvgPath } from '../../geometry/svg-path';
import { completeTask } from '../../runtime/task';
import { buildLayoutRules } from '../../shaping/layout-rules';
import { compileLayoutRules } from '../compile-layout-rules';
import { FONT_FORMATS } from '../types';
import { encodeCharstring } from './charstring';

/** Writes `outline` as the glyph of "A" exactly as given, without overlap removal. */
function compileOutline(outline, format) {
  const font = createDrawnFont('A', { characterSets: [] });
  const rules = buildLayoutRules(font);
  const glyphs = rules.glyphs.map((glyph) => (glyph.name === 'A' ? { ...glyph, outline } : glyph));
  const options = { format, includesColor: false, timestamp: 0 };
  return decodeFont(completeTask(compileLayoutRules(font, { ...rules, glyphs }, options)));
}

function readOutline(decodedFont) {
  return parseSvgPath(decodedFont.glyphForCodePoint(0x41).path.toSVG());
}

/** A walk whose steps are often 0 on one axis, and straddle each limit of the number encodings. */
function createRandomContour(random, segmentCount) {
  const magnitudes = [
    0, 0, 0, 0, 1, 16, 17, 64, 65, 107, 108, 255, 256, 768, 769, 1131, 1132, 1279, 1280, 4095, 4096,
  ];
  const move = (value) => value + (value > 0 ? -1 : 1) * pickItem(random, magnitudes);
  const points = [{ x: pickInteger(random, 5000, 6000), y: 7, type: 'on' }];
  while (points.filter(({ type }) => type === 'on').length < segmentCount) {
    const start = points.at(-1);
    const segment = [];
    for (const type of random() < 0.4 ? ['on'] : ['offCubic', 'offCubic', 'on']) {
      const previous = segment.at(-1) ?? start;
      segment.push({ x: move(previous.x), y: move(previous.y), type });
    }
    if (segment.at(-1).x !== start.x || segment.at(-1).y !== start.y) points.push(...segment);
  }
  return { closed: true, points };
}

function getSignedArea(path) {
  const points = path
    .filter(([command]) => command !== 'closePath')
    .map((command) => command.slice(-2));
  return points.reduce((sum, [x, y], index) => {
    const [nextX, nextY] = points[(index + 1) % points.length];
    return sum + (x * nextY - nextX * y) / 2;
  }, 0);
}

describe.each(['otf', 'ttf'])('in %s', (format) => {
  it('draws .notdef', () => {
    expect(compileAndDecode(createDrawnFont(), format).getGlyph(0).path.commands).not.toEqual([]);
  });

  it('has the empty space as glyph 1', () => {
    const glyph = compileAndDecode(createDrawnFont('A', { characterSets: [] }), format).getGlyph(1);
    expect([glyph.name, glyph.path.commands]).toEqual(['space', []]);
  });

  it('unites overlapping shapes into one contour', () => {
    const cross = [createRectangle(200, 0, 300, 700), createRectangle(50, 400, 450, 500)];
    const path = readPath(
      compileAndDecode(drawCharacter(createTestFont(), 't', cross), format),
      't',
    );
    expect(path.filter(([command]) => command === 'moveTo')).toHaveLength(1);
  });

  it('removes a line and a contour that rounding collapses', () => {
    const outline = parseSvgPath('M0 0L100 0L100.2 0.2L100 100Z M300 0L300.3 0L300 0.3Z');
    expect(readOutline(compileOutline(outline, format)).map(({ points }) => points.length)).toEqual(
      [3],
    );
  });

  it('makes a glyph name unique that equals a generated one', () => {
    const { font } = addGlyphs(createDrawnFont('A', { characterSets: [] }), [
      { name: 'space', codePoint: null, kind: 'base' },
    ]);
    expect(compileAndDecode(font, format).getGlyph(3).name).toBe('space.2');
  });
});

it('winds an outer contour counter-clockwise in CFF', () => {
  expect(getSignedArea(readPath(compileAndDecode(createDrawnFont(), 'otf'), 'A'))).toBe(280000);
});

it('winds an outer contour clockwise in glyf', () => {
  expect(getSignedArea(readPath(compileAndDecode(createDrawnFont(), 'ttf'), 'A'))).toBe(-280000);
});

it('rounds absolute coordinates, so that errors do not add up', () => {
  const steps = Array.from({ length: 20 }, (_, index) => `L${10.4 * (index + 1)} ${index % 2}`);
  const [{ points }] = readOutline(compileOutline(parseSvgPath(`M0 50${steps.join('')}Z`), 'otf'));
  expect(points.at(-1).x).toBe(208);
});

it('keeps every point of seeded contours in CFF', () => {
  const random = createRandom(1);
  const outline = Array.from({ length: 30 }, () => createRandomContour(random, 40));
  expect(readOutline(compileOutline(outline, 'otf'))).toEqual(outline);
});

it('passes at most 48 operands to a charstring operator', () => {
  const points = Array.from({ length: 60 }, (_, index) => ({ x: index, y: index % 2, type: 'on' }));
  // Each of these operands is one byte from 32 up, and each operator one byte below 32.
  const bytes = encodeCharstring([{ closed: true, points }], 0);
  const operandRuns = Buffer.from(bytes)
    .toString('latin1')
    .split(/[^\x20-\xff]/);
  expect(Math.max(...operandRuns.map((run) => run.length))).toBe(48);
});

it('stays within the tolerance plus rounding of seeded cubics in glyf', () => {
  const random = createRandom(2);
  const pickPoint = (type) => ({ x: 600 * random(), y: 600 * random(), type });
  for (let caseIndex = 0; caseIndex < 12; caseIndex++) {
    const points = ['on', 'offCubic', 'offCubic', 'on', 'offCubic', 'offCubic'].map(pickPoint);
    const source = { closed: true, points };
    const [decoded] = readOutline(compileOutline([source], 'ttf'));
    const distances = listSegments(decoded).flatMap((segment) =>
      [0, 0.21, 0.5, 0.79].map((t) => {
        const point = evaluateSegment(segment, t);
        return Math.min(
          ...listSegments(source).map((cubic) => findNearestPoint(cubic, point).distance),
        );
      }),
    );
    expect(Math.max(...distances)).toBeLessThan(0.3 + Math.SQRT1_2);
  }
});

it('keeps the points of a quadratic spline, with its implied node left out', () => {
  const outline = parseSvgPath('M0 0Q101 0 100.5 100.5Q100 201 0 201Z');
  expect(readPath(compileOutline(outline, 'ttf'), 'A')).toEqual([
    ['moveTo', 0, 0],
    ['lineTo', 0, 201],
    ['quadraticCurveTo', 100, 201, 100.5, 100.5],
    ['quadraticCurveTo', 101, 0, 0, 0],
    ['closePath'],
  ]);
});

it.each(FONT_FORMATS.slice(1))('keeps every vertex of seeded polygons in %s', (format) => {
  const random = createRandom(3);
  const staircase = Array.from({ length: 800 }, (_, index) => ({
    x: index,
    y: 2 * index,
    type: 'on',
  }));
  const polygons = [60, 253, 506].map((count) =>
    createRandomContour(random, count).points.filter(({ type }) => type === 'on'),
  );
  const outline = [...polygons, staircase].map((points) => ({ closed: true, points }));
  const reversed = outline.map(({ points: [first, ...rest] }) => [first, ...rest.reverse()]);
  expect(readOutline(compileOutline(outline, format)).map(({ points }) => points)).toEqual(
    reversed,
  );
});
