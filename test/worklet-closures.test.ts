/** Jest and browsers have one thread, so a worklet that crashes on a phone passes in them. */
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const WORKLET_PATTERN = /'worklet'|useAnimated[A-Z]|useDerivedValue|use[A-Za-z]+Gesture\(/;
const FAULTY_FILE = 'test/fixtures/faulty-worklets.js';

const sourceFiles = readdirSync('src', { recursive: true })
  .filter((name) => /(?<!\.test)\.tsx?$/.test(name))
  .map((name) => join('src', name))
  .filter((file) => WORKLET_PATTERN.test(readFileSync(file, 'utf8')));

let report;
beforeAll(() => {
  const command = ['test/support/worklet-closures.mjs', FAULTY_FILE, ...sourceFiles];
  report = JSON.parse(execFileSync(process.execPath, command, { encoding: 'utf8' }));
});

it('finds the known faults of the fixture', () => {
  expect(report.faults.filter((fault) => fault.startsWith(FAULTY_FILE))).toEqual([
    `${FAULTY_FILE}: a worklet calls addOne, which is not a worklet`,
    `${FAULTY_FILE}: a worklet captures doubleValue before its definition`,
  ]);
});

it('finds only worklets in the closures of the worklets in src', () => {
  expect(report.workletCount).toBeGreaterThan(sourceFiles.length);
  expect(report.faults.filter((fault) => !fault.startsWith(FAULTY_FILE))).toEqual([]);
});
