/** Line spacing and horizontal extremes. OpenType: "hhea — Horizontal Header Table". */
import type { Font } from '../../font/types';
import type { Bounds } from '../../geometry/types';
import { clamp } from '../../runtime/clamp';
import type { LineMetrics } from '../../shaping/types';
import { encodeWords, MAX_INT16, splitFixed } from '../binary/words';
import type { GlyphMetrics } from '../types';
import { countLongMetrics } from './hmtx';

const CARET_RISE = 1000;
/** In degrees. A steeper slope's run would overflow 16 bits. */
const MAX_CARET_ANGLE = 85;

export function writeHheaTable(
  font: Font,
  lineMetrics: LineMetrics,
  glyphs: readonly GlyphMetrics[],
  fontBounds: Bounds,
): Uint8Array {
  let maxAdvanceWidth = 0;
  let minRightSideBearing = MAX_INT16;
  for (const { advanceWidth, bounds } of glyphs) {
    maxAdvanceWidth = Math.max(maxAdvanceWidth, advanceWidth);
    if (bounds) minRightSideBearing = Math.min(minRightSideBearing, advanceWidth - bounds.xMax);
  }
  const caretAngle = clamp(-font.italicAngle, -MAX_CARET_ANGLE, MAX_CARET_ANGLE);
  const caretRun = Math.round(CARET_RISE * Math.tan((caretAngle * Math.PI) / 180));
  return encodeWords([
    ...splitFixed(1),
    lineMetrics.ascender,
    lineMetrics.descender,
    lineMetrics.lineGap,
    maxAdvanceWidth,
    fontBounds.xMin,
    minRightSideBearing,
    fontBounds.xMax,
    caretRun === 0 ? 1 : CARET_RISE,
    caretRun,
    ...Array<number>(6).fill(0), // caretOffset, four reserved words and metricDataFormat
    countLongMetrics(glyphs),
  ]);
}
