/** Copies the WebAssembly builds of Skia and SQLite to where public/index.html loads them. */
import { copyFileSync, mkdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import { basename } from 'node:path';

const ASSETS = [
  'canvaskit-wasm/bin/full/canvaskit.js',
  'canvaskit-wasm/bin/full/canvaskit.wasm',
  'sql.js/dist/sql-wasm.js',
  'sql.js/dist/sql-wasm.wasm',
];

const require = createRequire(import.meta.url);
const outputDirectory = new URL('public/runtime/', import.meta.url);
mkdirSync(outputDirectory, { recursive: true });
for (const asset of ASSETS) {
  copyFileSync(require.resolve(asset), new URL(basename(asset), outputDirectory));
}
