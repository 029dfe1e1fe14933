import { UserError } from '@/core/runtime/user-error';

import { compileBytes } from './compiled-fonts';
import { pickItem } from './random';

/** `FUZZ_CASE_COUNT` overrides `defaultCount` for a long run. */
export function getFuzzCaseCount(defaultCount: number): number {
  return Number(process.env.FUZZ_CASE_COUNT ?? defaultCount);
}

/** `pattern` must have the global flag. */
export function replaceRandomMatch(random, text, pattern, getReplacement) {
  const matches = [...text.matchAll(pattern)];
  if (matches.length === 0) return text;
  const { index, 0: match } = pickItem(random, matches);
  return text.slice(0, index) + getReplacement(match) + text.slice(index + match.length);
}

/** Compiles `font` as OTF or TTF, depending on `seed`. Any error but a refusal fails the test. */
export function expectExportOrRefusal(font, seed: number): void {
  try {
    expect(compileBytes(font, seed % 2 ? 'otf' : 'ttf').length).toBeGreaterThan(0);
  } catch (error) {
    if (!(error instanceof UserError)) throw new Error(`seed ${seed}: ${error.stack}`);
  }
}
