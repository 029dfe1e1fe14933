/** Set BOOLEAN_CASE_COUNT=10000 for the full run. */
import { createRectangle } from '../../../test/support/fonts';
import { createRandom, pickInteger, pickItem } from '../../../test/support/random';
import { listAlteredSegments, measureDeviation } from '../../../test/support/raster-oracle';
import {
  createCircle,
  createRandomPenContour,
  createRandomStroke,
  createRandomTouchPoints,
} from '../../../test/support/shapes';
import { combineOutlines, removeOverlaps, uniteOutlines } from './booleans';
import { reverseContour } from './segments';
import { outlineStroke } from './stroke';
import { createRotation, transformOutline, translateOutline } from './transform';

const CASE_COUNT = Number(process.env.BOOLEAN_CASE_COUNT ?? 120);
const MAX_DEVIATION = 0.15;
const BRUSH = { size: 64, taper: 0, smoothing: 0.5 };

const PIXEL_OPERATIONS = {
  unite: (first, second) => first || second,
  subtract: (first, second) => first && !second,
  intersect: (first, second) => first && second,
  exclude: (first, second) => first !== second,
};

const repeat = (count, create) => Array.from({ length: count }, create);
const pickOperation = (random) => pickItem(random, Object.keys(PIXEL_OPERATIONS));

function createGlyphOutline(random) {
  const drawStroke = () => outlineStroke(createRandomTouchPoints(random), BRUSH, 1);
  return uniteOutlines(repeat(pickInteger(random, 1, 3), drawStroke), 1);
}

function createGridShape(random) {
  const [x, y, width, height] = repeat(4, () => 50 * pickInteger(random, 1, 4));
  const contour =
    random() < 0.7 ? createRectangle(x, y, x + width, y + height) : createCircle(x, y, width);
  return random() < 0.3 ? reverseContour(contour) : contour;
}

/** Applies `steps` of `[operation, outline]` to `base`, in the engine and in the oracle. */
function runSteps(base, steps) {
  return {
    operands: [base, ...steps.map(([, outline]) => outline)],
    result: steps.reduce(
      (result, [operation, outline]) => combineOutlines(result, outline, operation, 1),
      base,
    ),
    isFilled: ([baseWinding, ...windings]) =>
      steps.reduce(
        (isFilled, [operation], index) =>
          PIXEL_OPERATIONS[operation](isFilled, windings[index] !== 0),
        baseWinding !== 0,
      ),
  };
}

function combinePair(random, first, second) {
  return runSteps(first, [[pickOperation(random), second]]);
}

/** Scenarios whose first operand has no overlaps of its own. */
const CLEAN_SCENARIOS = {
  'a glyph with a glyph': (random) =>
    combinePair(random, createGlyphOutline(random), createGlyphOutline(random)),
  'a stroke with a stroke': (random) =>
    combinePair(random, removeOverlaps(createRandomStroke(random), 1), createRandomStroke(random)),
  'tangent circles': (random) => {
    const [firstRadius, secondRadius] = repeat(2, () => pickInteger(random, 5, 200));
    const gap = pickItem(random, [0, 0, 0.01, -0.01, 0.1, -0.1]);
    const distance = firstRadius + pickItem(random, [1, -1]) * secondRadius + gap;
    const angle = pickItem(random, [0, Math.PI / 2, 2 * Math.PI * random()]);
    const second = createCircle(
      distance * Math.cos(angle),
      distance * Math.sin(angle),
      secondRadius,
    );
    return combinePair(random, [createCircle(0, 0, firstRadius)], [second]);
  },
  '30 eraser passes': (random) => {
    const drawPass = () => {
      const points = createRandomTouchPoints(random, pickInteger(random, 1, 8));
      return ['subtract', outlineStroke(points, { ...BRUSH, size: pickInteger(random, 8, 40) }, 1)];
    };
    return runSteps(createGlyphOutline(random), repeat(30, drawPass));
  },
};

const SCENARIOS = {
  ...CLEAN_SCENARIOS,
  'identical shapes': (random) => {
    const outline = createGlyphOutline(random);
    return combinePair(random, outline, random() < 0.5 ? outline : outline.map(reverseContour));
  },
  'nearly identical shapes': (random) => {
    const outline = createGlyphOutline(random);
    const distance = pickItem(random, [0.001, 0.01, 0.05, 0.1, 0.3, 1]);
    const moved =
      random() < 0.5
        ? translateOutline(outline, distance * random(), distance * random())
        : transformOutline(outline, createRotation(distance / 200, { x: 250, y: 250 }));
    return combinePair(random, outline, moved);
  },
  'coincident edges': (random) => {
    const [first, second] = repeat(2, () => repeat(3, () => createGridShape(random)));
    return combinePair(random, first, second);
  },
  'self-crossing pen paths': (random) =>
    combinePair(random, [createRandomPenContour(random)], [createRandomPenContour(random)]),
  'even-odd pen paths': (random) => {
    const outline = repeat(2, () => createRandomPenContour(random));
    const result = removeOverlaps(outline, 1, 'evenodd');
    return { operands: [outline], result, isFilled: ([winding]) => winding % 2 !== 0 };
  },
  'a layer of mixed shapes': (random) => {
    const operands = [
      createRandomStroke(random),
      [createRandomPenContour(random)],
      ...repeat(2, () => [createGridShape(random)]),
    ];
    const isFilled = (windings) => windings.some((winding) => winding !== 0);
    return { operands, result: uniteOutlines(operands, 1), isFilled };
  },
  '8-layer stacks': (random) => {
    // Shapes recur, so that results meet the curves that they were cut from.
    const shapes = repeat(5, () => createRandomStroke(random));
    const steps = repeat(7, () => [pickOperation(random), pickItem(random, shapes)]);
    return runSteps(createGlyphOutline(random), steps);
  },
  'retraced strokes': (random) => {
    const points = createRandomTouchPoints(random);
    const retraced = points.slice(pickInteger(random, 0, points.length - 1)).reverse();
    const [first, second] = [points, retraced].map((stroke) => outlineStroke(stroke, BRUSH, 1));
    return combinePair(random, first, second);
  },
};

/** Cases of the full run that once failed, which the quick run therefore includes. */
const REGRESSION_CASES = [
  ['even-odd pen paths', 823],
  ['retraced strokes', 494],
];

const SEEDS = repeat(
  Math.ceil(CASE_COUNT / Object.keys(SCENARIOS).length),
  (_, index) => index + 1,
);

describe.each(Object.entries(SCENARIOS))('booleans of %s', (_, runScenario) => {
  it(`stay within ${MAX_DEVIATION} units of the raster oracle`, () => {
    const deviations = SEEDS.map((seed) => {
      const { result, operands, isFilled } = runScenario(createRandom(seed));
      return { seed, deviation: measureDeviation(result, operands, isFilled) };
    });
    expect(deviations.filter(({ deviation }) => deviation > MAX_DEVIATION)).toEqual([]);
  });
});

it.each(REGRESSION_CASES)('booleans of %s agree with the oracle for seed %i', (name, seed) => {
  const { result, operands, isFilled } = SCENARIOS[name](createRandom(seed));
  expect(measureDeviation(result, operands, isFilled)).toBeLessThanOrEqual(MAX_DEVIATION);
});

describe.each(Object.entries(CLEAN_SCENARIOS))('booleans of %s', (_, runScenario) => {
  it('leave untouched segments identical', () => {
    const failingSeeds = SEEDS.filter((seed) => {
      const { result, operands } = runScenario(createRandom(seed));
      return listAlteredSegments(result, operands[0], operands.slice(1)).length > 0;
    });
    expect(failingSeeds).toEqual([]);
  });
});
