import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import { createFeaturedFont } from '../../../../test/support/featured-font';
import { expectExportOrRefusal, getFuzzCaseCount } from '../../../../test/support/fuzz';
import { createRandom, pickInteger, pickItem } from '../../../../test/support/random';
import { listReferenceProblems } from '../../font/check-references';
import { completeTask } from '../../runtime/task';
import { ProjectFileError } from './project-errors';
import { readProjectFile } from './read-project-file';
import { writeProjectFile } from './write-project-file';

const FUZZ_CASE_COUNT = getFuzzCaseCount(300);
const FILE = completeTask(writeProjectFile([createFeaturedFont()]));
const REPLACEMENTS = [
  null,
  true,
  0,
  -1,
  0.5,
  3,
  40_000,
  -999_999,
  999_999_999,
  1e300,
  '',
  'g2',
  'g4',
  'g99',
  '@1',
  'left',
  '__proto__',
  '\ud800',
  [],
  {},
  [[]],
  ['g2'],
];

/** Returns the fonts, or `null` for a refusal. Any other error fails the test. */
function tryReading(bytes) {
  try {
    return completeTask(readProjectFile(bytes));
  } catch (error) {
    if (error instanceof ProjectFileError) return null;
    throw error;
  }
}

/** Mostly of the same type as `value`, so that the mutation passes the schema's type checks. */
function pickReplacement(random, value) {
  const sameType = REPLACEMENTS.filter((replacement) => typeof replacement === typeof value);
  return structuredClone(pickItem(random, random() < 0.7 ? sameType : REPLACEMENTS));
}

/** Replaces, deletes or duplicates one value at a random depth. */
function mutateJson(random, container) {
  const key = pickItem(random, Object.keys(container));
  const value = container[key];
  const hasChildren = typeof value === 'object' && value !== null && Object.keys(value).length > 0;
  if (hasChildren && random() < 0.9) mutateJson(random, value);
  else if (random() < 0.8) container[key] = pickReplacement(random, value);
  else if (!Array.isArray(container)) delete container[key];
  else container.splice(Number(key), 1, ...(random() < 0.5 ? [] : [value, value]));
}

function createMutatedFile(seed) {
  const random = createRandom(seed);
  const files = unzipSync(FILE);
  const name = pickItem(random, Object.keys(files));
  const json = JSON.parse(strFromU8(files[name]));
  for (let count = pickInteger(random, 1, 2); count > 0; count -= 1) mutateJson(random, json);
  return zipSync({ ...files, [name]: strToU8(JSON.stringify(json)) }, { level: 0 });
}

it('imports no different data after any single flipped bit', () => {
  const expected = JSON.stringify(tryReading(FILE));
  const misreadBits = [];
  for (let bitIndex = 0; bitIndex < FILE.length * 8; bitIndex += 1) {
    const bytes = FILE.slice();
    bytes[bitIndex >> 3] ^= 1 << (bitIndex & 7);
    const fonts = tryReading(bytes);
    if (fonts && JSON.stringify(fonts) !== expected) misreadBits.push(bitIndex);
  }
  expect(misreadBits).toEqual([]);
});

it('refuses every truncation', () => {
  const lengths = [...Array(FILE.length).keys()];
  expect(lengths.filter((length) => tryReading(FILE.subarray(0, length)))).toEqual([]);
});

it('refuses mutated JSON, or returns a font that exports or is refused with a message', () => {
  let acceptedCount = 0;
  for (let seed = 0; seed < FUZZ_CASE_COUNT; seed += 1) {
    for (const font of tryReading(createMutatedFile(seed)) ?? []) {
      acceptedCount += 1;
      expect(listReferenceProblems(font)).toEqual([]);
      expectExportOrRefusal(font, seed);
    }
  }
  expect(acceptedCount).toBeGreaterThan(FUZZ_CASE_COUNT / 20);
});
