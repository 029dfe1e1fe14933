/** Fuzzes each file reader in a process with a time and memory cap. Usage: npm run fuzz [CASE_COUNT] */
import { execFileSync } from 'node:child_process';

const TEST_FILES = [
  'src/core/formats/project/damaged-files.test.ts',
  'src/core/formats/svg/fuzz.test.ts',
  'src/core/formats/sources/fuzz.test.ts',
];
/** Includes Jest itself. */
const MAX_HEAP_MB = 256;
/** A hang blocks Jest's own timer, so the process gets a timeout too. */
const TIMEOUT_MS = 10 * 60 * 1000;

const caseCount = process.argv[2] ?? '500';
for (const testFile of TEST_FILES) {
  const jestArguments = [
    testFile,
    '--runInBand',
    `--testTimeout=${TIMEOUT_MS}`,
    '--selectProjects',
    'node',
  ];
  execFileSync(
    process.execPath,
    [`--max-old-space-size=${MAX_HEAP_MB}`, 'node_modules/jest/bin/jest.js', ...jestArguments],
    {
      stdio: 'inherit',
      timeout: TIMEOUT_MS,
      env: { ...process.env, FUZZ_CASE_COUNT: caseCount },
    },
  );
}
