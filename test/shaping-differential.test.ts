/** `SHAPING_FONT_COUNT=500 npx jest shaping-differential` runs more fonts per script. */
import { compileFont } from '@/core/compiler/compile-font';
import { completeTask } from '@/core/runtime/task';
import { buildLayoutRules } from '@/core/shaping/layout-rules';
import { shapeText } from '@/core/shaping/shape-text';

import { createRectangleFont, THAI_RECTANGLES } from './support/composition';
import { TEST_TIMESTAMP } from './support/fonts';
import { shapeWithHarfBuzz } from './support/harfbuzz';
import { createRandom } from './support/random';
import { ALPHABETS, createRandomLayoutFont, createRandomRun } from './support/random-layout';

const FONT_COUNT = Number(process.env.SHAPING_FONT_COUNT ?? 5);
const RUN_COUNT = 100;

/** A placeholder's advance is the preview's own choice, so that of `.notdef` is not compared. */
function formatGlyph(rules, { glyphIndex, cluster, xAdvance, xOffset, yOffset }) {
  const advance = glyphIndex === 0 ? '' : xAdvance;
  return `${rules.glyphs[glyphIndex].name}=${cluster}@${xOffset},${yOffset}+${advance}`;
}

function shapeWithPreview(rules, { text, switches }) {
  let penX = 0;
  return shapeText(rules, text, switches).map(({ glyph, cluster, x, y, advance }) => {
    const xOffset = x - penX;
    penX += advance;
    return {
      glyphIndex: glyph ? rules.glyphs.indexOf(glyph) : 0,
      cluster,
      xAdvance: advance,
      xOffset,
      yOffset: y,
    };
  });
}

function compileBytes(font, format) {
  return completeTask(
    compileFont(font, { format, includesColor: false, timestamp: TEST_TIMESTAMP }),
  ).bytes;
}

function listDifferences(alphabet, format) {
  const jobs = Array.from({ length: FONT_COUNT }, (_, seed) => {
    const random = createRandom(seed);
    const font = createRandomLayoutFont(random, alphabet);
    const bytes = compileBytes(font, format);
    const runs = Array.from({ length: RUN_COUNT }, () => createRandomRun(random, alphabet));
    return { rules: buildLayoutRules(font), bytes, runs };
  });
  const results = shapeWithHarfBuzz(jobs);
  return jobs.flatMap(({ rules, runs }, seed) =>
    runs.flatMap((run, runIndex) => {
      const formatRun = (glyphs) => glyphs.map((glyph) => formatGlyph(rules, glyph)).join(' ');
      const expected = formatRun(results[seed][runIndex]);
      const actual = formatRun(shapeWithPreview(rules, run));
      return actual === expected ? [] : [{ seed, ...run, expected, actual }];
    }),
  );
}

describe.each(['otf', 'ttf'])('shapeText and HarfBuzz on the compiled %s', (format) => {
  it.each(Object.keys(ALPHABETS))('give the same glyphs and positions for %s text', (script) => {
    expect(listDifferences(ALPHABETS[script], format).slice(0, 3)).toEqual([]);
  });
});

it('splits sara am with ccmp in an engine that has no Thai rules', () => {
  const font = createRectangleFont(THAI_RECTANGLES, ['thai']);
  // The Latin letter makes HarfBuzz use its default shaper.
  const [[run]] = shapeWithHarfBuzz([
    { bytes: compileBytes(font, 'ttf'), runs: [{ text: 'aก้ำกำ' }] },
  ]);
  const names = run
    .slice(1)
    .map(({ glyphIndex }) => buildLayoutRules(font).glyphs[glyphIndex].name);
  expect(names).toEqual([
    'uni0E01',
    'uni0E4D',
    'uni0E49',
    'uni0E32',
    'uni0E01',
    'uni0E4D',
    'uni0E32',
  ]);
});
