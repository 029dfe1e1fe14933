/** Exports the validation fonts in every format, and checks them with ots-sanitize and fontTools. */
import { spawnSync } from 'node:child_process';
import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { compileFont } from '@/core/compiler/compile-font';
import { FONT_FORMATS } from '@/core/compiler/types';
import type { Font } from '@/core/font/types';
import { completeTask } from '@/core/runtime/task';

import { listValidationFonts } from './validation-fonts';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../build/validate');
/** The system's Python, which sees the distribution's fontTools where a virtual environment may not. */
const PYTHON_PATH = process.env.PYTHON ?? '/usr/bin/python3';

function writeFontFiles(font: Font): string[] {
  return FONT_FORMATS.map((format) => {
    const options = { format, includesColor: true, timestamp: font.updatedAt };
    const { fileName, bytes } = completeTask(compileFont(font, options));
    const filePath = path.join(OUTPUT_DIRECTORY, fileName);
    writeFileSync(filePath, bytes);
    return filePath;
  });
}

/** Returns the failures. A warning on stderr counts as one. */
function runValidator(command: string, args: readonly string[]): string[] {
  const { error, status, stderr } = spawnSync(command, args, { encoding: 'utf8' });
  if (error) return [`${command} could not be run: ${error.message}`];
  return status === 0 && stderr === ''
    ? []
    : [`${command} exited with ${status}: ${stderr.trim()}`];
}

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const font of listValidationFonts()) {
  const filePaths = writeFontFiles(font);
  const failures = [
    ...filePaths.flatMap((filePath) => runValidator('ots-sanitize', [filePath])),
    ...runValidator(PYTHON_PATH, [path.join(__dirname, 'check_tables.py'), ...filePaths]),
  ];
  console.log(
    [
      `${failures.length > 0 ? 'FAIL' : 'ok  '} ${path.parse(filePaths[0]!).name}`,
      ...failures,
    ].join('\n'),
  );
  if (failures.length > 0) process.exitCode = 1;
}
