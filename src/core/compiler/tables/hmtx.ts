/** Advances and left side bearings. OpenType: "hmtx — Horizontal Metrics Table". */
import { encodeWords } from '../binary/words';
import type { GlyphMetrics } from '../types';

/** Trailing glyphs that repeat the last advance store only their side bearing. */
export function countLongMetrics(glyphs: readonly GlyphMetrics[]): number {
  let count = glyphs.length;
  while (count > 1 && glyphs[count - 1]!.advanceWidth === glyphs[count - 2]!.advanceWidth) count--;
  return count;
}

export function writeHmtxTable(glyphs: readonly GlyphMetrics[]): Uint8Array {
  const longMetricCount = countLongMetrics(glyphs);
  const words: number[] = [];
  glyphs.forEach(({ advanceWidth, bounds }, index) => {
    if (index < longMetricCount) words.push(advanceWidth);
    words.push(bounds?.xMin ?? 0);
  });
  return encodeWords(words);
}
