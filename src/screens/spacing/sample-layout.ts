import type { Font, FontMetrics } from '@/core/font/types';
import { buildLayoutRules } from '@/core/shaping/layout-rules';
import { layoutParagraph } from '@/core/shaping/layout-paragraph';

import type { Line } from './selection';

/** Points on each side of the text, which overhanging glyphs may use. */
export const PARAGRAPH_PADDING = 16;
/** The em as a share of the width, which fits about 28 letters on a line, up to a limit. */
const EM_PER_WIDTH = 0.073;
const MAX_EM_SIZE = 36;
/** Ems added to each line for accents and stacked marks. */
const LINE_PADDING = 0.36;

export interface SampleLayout {
  readonly lines: readonly Line[];
  readonly metrics: FontMetrics;
  /** Points, padding included. */
  readonly width: number;
  /** Points per font unit. */
  readonly scale: number;
  /** Font units. */
  readonly lineHeight: number;
  /** Font units from the top of a line. */
  readonly baseline: number;
}

export function layoutSample(font: Font, text: string, width: number): SampleLayout {
  const { metrics } = font;
  const scale = Math.min(width * EM_PER_WIDTH, MAX_EM_SIZE) / metrics.unitsPerEm;
  const maxLineWidth = (width - 2 * PARAGRAPH_PADDING) / scale;
  const padding = LINE_PADDING * metrics.unitsPerEm;
  return {
    lines: layoutParagraph(buildLayoutRules(font), text, maxLineWidth).map((line) => line.glyphs),
    metrics,
    width,
    scale,
    lineHeight: metrics.ascender - metrics.descender + padding,
    baseline: metrics.ascender + 0.75 * padding,
  };
}
