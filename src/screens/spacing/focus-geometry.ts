/** The measurements of the enlarged line above the sample text. Lengths are points. */
import type { FontMetrics } from '@/core/font/types';
import { MIN_TOUCH_SIZE } from '@/ui/tokens';

import type { SelectedItem } from './selection';

const SIDE_PADDING = 20;
/** The em as a share of the width, so that about four capitals are visible, up to a limit. */
const EM_PER_WIDTH = 0.35;
const MAX_EM_SIZE = 170;
/** The handle rows overlap the mostly empty space at the ascender and the descender. */
const HANDLE_ROW_HEIGHT = { top: 26, bottom: 26 };
/** A selection outside this share of the width, around the middle, is brought to the middle. */
const CENTRAL_SHARE = 0.6;

export interface FocusGeometry {
  readonly width: number;
  readonly height: number;
  /** Points per font unit. */
  readonly scale: number;
  readonly baselineY: number;
  /** The top of the row of gap handles. */
  readonly gapRowY: number;
}

export function getFocusGeometry(metrics: FontMetrics, width: number): FocusGeometry {
  const scale =
    Math.min(width * EM_PER_WIDTH, MAX_EM_SIZE) / (metrics.ascender - metrics.descender);
  const baselineY = HANDLE_ROW_HEIGHT.top + metrics.ascender * scale;
  const height = baselineY - metrics.descender * scale + HANDLE_ROW_HEIGHT.bottom;
  return { width, height, scale, baselineY, gapRowY: height - MIN_TOUCH_SIZE };
}

/** Where the item's first glyph starts when the item is centered, or its line starts at the left. */
export function getCenteredOriginX({ kind, first }: SelectedItem, geometry: FocusGeometry): number {
  const glyphWidth = (first.advance - first.kerning) * geometry.scale;
  const centeredX = geometry.width / 2 - (kind === 'gap' ? glyphWidth : glyphWidth / 2);
  return Math.min(centeredX, SIDE_PADDING + first.x * geometry.scale);
}

export function isCentral(x: number, { width }: FocusGeometry): boolean {
  return Math.abs(x - width / 2) <= (width * CENTRAL_SHARE) / 2;
}
