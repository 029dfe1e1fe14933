import { removeOverlaps } from './booleans';
import { computeCenterLine, type Disc } from './center-line';
import { convertToGrid, unitePolygons, type GridPolygon } from './clipping';
import { createEnvelope } from './envelope';
import { fitContour, fitGridPolygons, FITTING_TOLERANCE } from './fit-curves';
import type { Contour, StrokePoint, StrokeStyle } from './types';

/** Per 1000 em: the largest distance between an arc and its chords. */
const ARC_TOLERANCE = 0.05;
/** A stroke with more inner joins than this is united in halves, which keeps the time near linear. */
const MAX_INNER_JOIN_COUNT = 48;
/** A hairline is fitted within this fraction of its size, so that its width stays even. */
const MAX_TOLERANCE_TO_SIZE_RATIO = 1 / 10;

function sweepDiscs(
  discs: readonly Disc[],
  unitScale: number,
  { polygon, innerJoinCount } = createEnvelope(discs, ARC_TOLERANCE * unitScale),
): GridPolygon[] {
  if (innerJoinCount <= MAX_INNER_JOIN_COUNT) {
    return unitePolygons([convertToGrid(polygon, unitScale)]);
  }
  const middleIndex = discs.length >> 1;
  const firstHalf = sweepDiscs(discs.slice(0, middleIndex + 1), unitScale);
  return unitePolygons(firstHalf.concat(sweepDiscs(discs.slice(middleIndex), unitScale)));
}

/**
 * The outline of a Brush or Pencil stroke: one outer contour with its counters, within 0.5 units
 * per 1000 em of the discs of `computeCenterLine`. Empty when there are no `points`.
 */
export function outlineStroke(
  points: readonly StrokePoint[],
  style: StrokeStyle,
  unitScale: number,
  minPointDistance?: number,
): Contour[] {
  const discs = computeCenterLine(points, style, unitScale, minPointDistance);
  if (discs.length === 0) return [];
  const tolerance = Math.min(FITTING_TOLERANCE, MAX_TOLERANCE_TO_SIZE_RATIO * style.size);
  const envelope = createEnvelope(discs, ARC_TOLERANCE * unitScale);
  if (envelope.innerJoinCount > 0) {
    return fitGridPolygons(sweepDiscs(discs, unitScale, envelope), unitScale, tolerance);
  }
  // A smooth envelope can be fitted first. Its few cubics are far cheaper to unite than its edges.
  return removeOverlaps([fitContour(envelope.polygon, tolerance * unitScale)], unitScale);
}
