import { getCrossProduct } from './points';
import { listSegments, type Segment } from './segments';
import type { Contour, Outline } from './types';

/** The segment's term in Green's theorem. */
function getSweptArea(segment: Segment): number {
  const { start, end } = segment;
  if (segment.kind === 'line') return getCrossProduct(start, end) / 2;
  const { control1, control2 } = segment;
  const weightedSum =
    6 * getCrossProduct(start, control1) +
    3 * getCrossProduct(start, control2) +
    getCrossProduct(start, end) +
    3 * getCrossProduct(control1, control2) +
    3 * getCrossProduct(control1, end) +
    6 * getCrossProduct(control2, end);
  return weightedSum / 20;
}

/** The exact area: positive when counter-clockwise, and 0 for an open contour. */
export function getSignedArea(contour: Contour): number {
  if (!contour.closed) return 0;
  return listSegments(contour).reduce((area, segment) => area + getSweptArea(segment), 0);
}

/** The filled area of an outline without overlaps. */
export function getOutlineArea(outline: Outline): number {
  return outline.reduce((area, contour) => area + getSignedArea(contour), 0);
}
