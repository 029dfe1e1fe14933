import { readdirSync } from 'node:fs';
import { join } from 'node:path';

import { TEST_TIMESTAMP } from '../../../../test/support/fonts';
import {
  expectExportOrRefusal,
  getFuzzCaseCount,
  replaceRandomMatch,
} from '../../../../test/support/fuzz';
import { createRandom, pickInteger, pickItem } from '../../../../test/support/random';
import { readSvgFixture } from '../../../../test/support/svg';
import { listReferenceProblems } from '../../font/check-references';
import { isValidGlyphName } from '../../font/glyph-names';
import { completeTask } from '../../runtime/task';
import { UserError } from '../../runtime/user-error';
import { createFontFromSvg } from './create-font-from-svg';

const CASE_COUNT = getFuzzCaseCount(100);
const OPTIONS = {
  id: 'fuzz',
  familyName: 'Fuzz',
  styleName: 'Regular',
  characterSets: ['latin'],
  timestamp: TEST_TIMESTAMP,
};

const SAMPLES = readdirSync(join(__dirname, '../../../../test/fixtures/svg'))
  .filter((fileName) => fileName.endsWith('.svg'))
  .map(readSvgFixture);
const NUMBERS = ['0', '-1', '1e-9', '1e-300', '99999', '-1e8', '1e999', 'NaN', '.', '50%'];
const ATTRIBUTES = [
  'transform="scale(1e-7 1e5)"',
  'transform="rotate(45) skewX(89)"',
  'transform="scale(1e-200)"',
  'stroke="red" stroke-width="400" stroke-miterlimit="1e9"',
  'stroke="#000" stroke-width="1e-12"',
  'stroke="#000" stroke-dasharray="0 3" stroke-linecap="round"',
  'clip-path="url(#clip0_4_21)"',
  'mask="url(#a)"',
  'data-name="f_f_i.a.b"',
  'data-name="__proto__"',
  'style="fill:#fff"',
  'style="fill:url(#a);opacity:x"',
];
const ELEMENTS = ['<use href="#a" x="3"/>', '<svg viewBox="0 0 1e-9 1">', '<path d="M5 5z"/>'];

const MUTATIONS = [
  (random, text) => replaceRandomMatch(random, text, /[\d.]+/g, () => pickItem(random, NUMBERS)),
  (random, text) =>
    replaceRandomMatch(random, text, /\d+/g, () => String(pickInteger(random, 0, 999))),
  (random, text) =>
    replaceRandomMatch(
      random,
      text,
      /<(?:path|g|rect) /g,
      (tag) => `${tag}${pickItem(random, ATTRIBUTES)} `,
    ),
  (random, text) =>
    replaceRandomMatch(random, text, /<path/g, (tag) => pickItem(random, ELEMENTS) + tag),
  (random, text) => replaceRandomMatch(random, text, / [\w:-]+="[^"]*"/g, () => ''),
  (random, text) =>
    replaceRandomMatch(random, text, /[^]/g, () =>
      String.fromCharCode(pickInteger(random, 0, 255)),
    ),
];

/** Returns `null` for a refusal. */
function readFont(text) {
  try {
    return completeTask(createFontFromSvg(text, OPTIONS));
  } catch (error) {
    if (error instanceof UserError) return null;
    throw new Error(`createFontFromSvg threw for ${text}`, { cause: error });
  }
}

function listProblems(font) {
  const invalidGlyphs = Object.values(font.glyphs).filter(({ name, advanceWidth, layers }) => {
    const points = layers.flatMap(({ shapes }) =>
      shapes.flatMap(({ contours }) => contours.flatMap((contour) => contour.points)),
    );
    const values = [advanceWidth, ...points.flatMap(({ x, y }) => [x, y])];
    return !isValidGlyphName(name) || !values.every((value) => Math.abs(value) <= 32767);
  });
  return [...listReferenceProblems(font), ...invalidGlyphs.map(({ name }) => name)];
}

it('gives a valid font or a refusal for mutated documents', () => {
  let fontCount = 0;
  for (let seed = 1; seed <= CASE_COUNT; seed++) {
    const random = createRandom(seed);
    let text = pickItem(random, SAMPLES);
    for (let count = pickInteger(random, 1, 4); count > 0; count--) {
      text = pickItem(random, MUTATIONS)(random, text);
    }
    const font = readFont(text);
    if (!font) continue;
    fontCount += 1;
    expect({ seed, problems: listProblems(font) }).toEqual({ seed, problems: [] });
    expectExportOrRefusal(font, seed);
  }
  expect(fontCount).toBeGreaterThan(CASE_COUNT / 3);
});
