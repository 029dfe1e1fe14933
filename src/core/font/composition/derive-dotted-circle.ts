import type { Contour, ContourPoint, Point } from '../../geometry/types';
import type { FontMetrics } from '../types';
import { getUnitScale } from '../units';
import { createOutlineGeometry, type GlyphGeometry } from './glyph-geometry';
import { getThaiConsonantHeight } from './guides';
import { STEM_INSET } from './thai-anchors';

/** Units per 1000 em. */
const SIDE_BEARING = 55;
/** A fraction of the circle's diameter. */
const DOT_RADIUS = 0.055;
/** The handle length of a cubic quarter circle of radius 1. */
const CIRCLE_HANDLE_LENGTH = 0.5523;
/** The directions of the dots in one quadrant, 30 degrees apart. */
const QUADRANT_DIRECTIONS: readonly Point[] = [
  { x: 1, y: 0 },
  { x: 0.866, y: 0.5 },
  { x: 0.5, y: 0.866 },
];

/** `points` and their three quarter turns, counter-clockwise. */
function repeatInQuadrants<Item extends Point>(points: readonly Item[]): Item[] {
  return [
    ...points,
    ...points.map((point) => ({ ...point, x: -point.y, y: point.x })),
    ...points.map((point) => ({ ...point, x: -point.x, y: -point.y })),
    ...points.map((point) => ({ ...point, x: point.y, y: -point.x })),
  ];
}

const UNIT_CIRCLE = repeatInQuadrants<ContourPoint>([
  { x: 1, y: 0, type: 'on', smooth: true },
  { x: 1, y: CIRCLE_HANDLE_LENGTH, type: 'offCubic' },
  { x: CIRCLE_HANDLE_LENGTH, y: 1, type: 'offCubic' },
]);

function createCircle(center: Point, radius: number): Contour {
  const points = UNIT_CIRCLE.map((point) => ({
    ...point,
    x: center.x + point.x * radius,
    y: center.y + point.y * radius,
  }));
  return { closed: true, points };
}

/** U+25CC, on which apps show a mark that has no base. In a Thai font it takes marks at its right. */
export function createDottedCircle(metrics: FontMetrics, isThai: boolean): GlyphGeometry {
  const unitScale = getUnitScale(metrics);
  const diameter = Math.max(
    isThai ? getThaiConsonantHeight(metrics) : metrics.xHeight,
    metrics.unitsPerEm / 4,
  );
  const sideBearing = SIDE_BEARING * unitScale;
  const center = { x: sideBearing + diameter / 2, y: diameter / 2 };
  const right = sideBearing + diameter;
  const dotRadius = DOT_RADIUS * diameter;
  const ringRadius = diameter / 2 - dotRadius;
  const outline = repeatInQuadrants(QUADRANT_DIRECTIONS).map(({ x, y }) =>
    createCircle({ x: center.x + x * ringRadius, y: center.y + y * ringRadius }, dotRadius),
  );
  const markX = isThai ? right - 2 * STEM_INSET * unitScale : center.x;
  return {
    ...createOutlineGeometry(outline, right + sideBearing),
    getAnchors: () => ({
      top: { x: markX, y: diameter },
      bottom: { x: markX, y: 0 },
      center,
      cedilla: { x: center.x, y: 0 },
      ogonek: { x: center.x + diameter / 4, y: dotRadius },
      horn: { x: right - dotRadius, y: 0.75 * diameter },
      voicing: { x: right - dotRadius, y: diameter },
    }),
  };
}
