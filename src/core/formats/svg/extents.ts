/** Comparisons of bounds, for grouping shapes into letters and rows. */
import { uniteBounds } from '../../geometry/bounds';
import type { Bounds } from '../../geometry/types';

export function getWidth(bounds: Bounds): number {
  return bounds.xMax - bounds.xMin;
}

export function getHeight(bounds: Bounds): number {
  return bounds.yMax - bounds.yMin;
}

/** Negative when the bounds are apart. */
export function getHorizontalOverlap(first: Bounds, second: Bounds): number {
  return Math.min(first.xMax, second.xMax) - Math.max(first.xMin, second.xMin);
}

/** Negative when the bounds are apart. */
export function getVerticalOverlap(first: Bounds, second: Bounds): number {
  return Math.min(first.yMax, second.yMax) - Math.max(first.yMin, second.yMin);
}

/** `inner` may exceed `outer` by `tolerance`, a fraction of the size of `inner`. */
export function containsBounds(outer: Bounds, inner: Bounds, tolerance = 0): boolean {
  const marginX = getWidth(inner) * tolerance;
  const marginY = getHeight(inner) * tolerance;
  return (
    outer.xMin <= inner.xMin + marginX &&
    outer.xMax >= inner.xMax - marginX &&
    outer.yMin <= inner.yMin + marginY &&
    outer.yMax >= inner.yMax - marginY
  );
}

/** The bounds around all `items`, which must not be empty. */
export function getEnclosingBounds(items: readonly { readonly bounds: Bounds }[]): Bounds {
  return items.map((item) => item.bounds).reduce((first, second) => uniteBounds(first, second)!);
}
