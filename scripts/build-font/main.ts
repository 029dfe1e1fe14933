/** Builds font files with the app's own code, for validators and benchmarks (docs/compiler.md). */
import { randomUUID } from 'node:crypto';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { UserError } from '@/core/runtime/user-error';
import { DERIVED_STYLES } from '@/core/styling/derive-style';

import { buildFiles } from './build-files';
import { readInput } from './read-input';

const USAGE =
  'Usage: npm run --silent build-font -- INPUT OUTPUT_DIRECTORY [--auto-space] [--auto-kern] [--derive-style bold|italic]';

function parseDerivedStyle(value: string) {
  const style = DERIVED_STYLES.find((name) => name === value);
  if (!style)
    throw new UserError(`--derive-style must be bold or italic, received ${value}`, USAGE);
  return style;
}

/** SOURCE_DATE_EPOCH is the convention for reproducible builds, in seconds. */
function getTimestamp(): number {
  const seconds = Number(process.env.SOURCE_DATE_EPOCH || NaN);
  return Number.isInteger(seconds) ? 1000 * seconds : Date.now();
}

function runCommand(): void {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      'auto-space': { type: 'boolean', default: false },
      'auto-kern': { type: 'boolean', default: false },
      'derive-style': { type: 'string', multiple: true, default: [] },
    },
  });
  if (positionals.length !== 2) {
    throw new UserError(`Expected 2 paths, received ${positionals.length}`, USAGE);
  }
  // npm runs a script in the project's root, and records the caller's directory in INIT_CWD.
  const [inputPath, outputDirectory] = positionals.map((argument) =>
    path.resolve(process.env.INIT_CWD ?? '', argument),
  ) as [string, string];
  const options = {
    autoSpaces: values['auto-space'],
    autoKerns: values['auto-kern'],
    derivedStyles: values['derive-style'].map(parseDerivedStyle),
  };
  const context = { createId: randomUUID, timestamp: getTimestamp() };
  const input = { name: path.basename(inputPath), bytes: new Uint8Array(readFileSync(inputPath)) };
  const files = buildFiles(readInput(input, context), options, context);

  mkdirSync(outputDirectory, { recursive: true });
  for (const { fileName, bytes } of files) {
    const outputPath = path.join(outputDirectory, fileName);
    writeFileSync(outputPath, bytes);
    console.log(outputPath);
  }
}

try {
  runCommand();
} catch (error) {
  // Node's errors about files and arguments have a `code`. Any other error is a fault.
  if (error instanceof UserError)
    console.error([error.message, error.advice ?? []].flat().join('\n'));
  else if (error instanceof Error && 'code' in error) console.error(error.message);
  else throw error;
  process.exitCode = 1;
}
