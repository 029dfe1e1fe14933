import { execFileSync } from 'node:child_process';
import path from 'node:path';

/**
 * Shapes `[{ bytes, runs: [{ text, switches }] }]` and returns, by font and by run, the glyphs as
 * `{ glyphIndex, cluster, xAdvance, xOffset, yOffset }`. harfbuzzjs uses top-level await, which
 * Jest cannot load, so it runs in a child process; pass many jobs in one call.
 */
export function shapeWithHarfBuzz(jobs) {
  const input = JSON.stringify(
    jobs.map(({ bytes, runs }) => ({ fontBase64: Buffer.from(bytes).toString('base64'), runs })),
  );
  const output = execFileSync(process.execPath, [path.join(__dirname, 'harfbuzz-process.mjs')], {
    input,
    encoding: 'utf8',
    maxBuffer: 2 ** 30,
  });
  return JSON.parse(output);
}
