/** Finds what lies under a finger. Radii are screen points; `zoom` converts them to font units. */
import type { Shape } from '../font/types';
import { flattenContour } from '../geometry/flatten';
import { findNearestPoint } from '../geometry/nearest-point';
import { getDistance } from '../geometry/points';
import { listSegments } from '../geometry/segments';
import type { Point } from '../geometry/types';
import { getPolygonWinding, isPointInOutline } from '../geometry/winding';
import { listContours, type NodeAddress } from './contour-nodes';

/** Half of the minimum touch target. */
export const TOUCH_RADIUS = 22;
const OUTLINE_RADIUS = 12;

export interface SegmentHit {
  /** The node at which the segment starts. */
  readonly address: NodeAddress;
  readonly t: number;
  readonly distance: number;
}

/** The candidate nearest to `point` within `maxDistance` font units; the first one wins a tie. */
export function findNearest<Candidate extends { readonly position: Point }>(
  candidates: readonly Candidate[],
  point: Point,
  maxDistance: number,
): Candidate | null {
  let nearest: Candidate | null = null;
  let nearestDistance = maxDistance;
  for (const candidate of candidates) {
    const distance = getDistance(candidate.position, point);
    if (distance < nearestDistance) {
      nearest = candidate;
      nearestDistance = distance;
    }
  }
  return nearest;
}

export function findSegmentAt(
  shapes: readonly Shape[],
  point: Point,
  zoom: number,
): SegmentHit | null {
  let nearest: SegmentHit | null = null;
  for (const { address, contour } of listContours(shapes)) {
    listSegments(contour).forEach((segment, nodeIndex) => {
      const { t, distance } = findNearestPoint(segment, point);
      if (distance < (nearest?.distance ?? OUTLINE_RADIUS / zoom)) {
        nearest = { address: { ...address, nodeIndex }, t, distance };
      }
    });
  }
  return nearest;
}

/** The index of the topmost shape that contains `point`, or else of the one with an edge near it. */
export function findShapeAt(shapes: readonly Shape[], point: Point, zoom: number): number | null {
  for (let index = shapes.length - 1; index >= 0; index--) {
    if (isPointInOutline(shapes[index]!.contours, point, 1 / zoom)) return index;
  }
  return findSegmentAt(shapes, point, zoom)?.address.shapeIndex ?? null;
}

export function isInsideLasso(lasso: readonly Point[], point: Point): boolean {
  return getPolygonWinding(lasso, point) !== 0;
}

/** The indices of the shapes that have more than half of their outline's length inside `lasso`. */
export function findShapesInLasso(
  shapes: readonly Shape[],
  lasso: readonly Point[],
  zoom: number,
): number[] {
  return shapes.flatMap(({ contours }, shapeIndex) => {
    let balance = 0;
    for (const contour of contours) {
      flattenContour(contour, 1 / zoom).forEach((vertex, index, vertices) => {
        const previous = vertices[(index === 0 ? vertices.length : index) - 1]!;
        const next = vertices[(index + 1) % vertices.length]!;
        // A single node has no length, so every vertex weighs at least 1.
        const weight = 1 + getDistance(previous, vertex) + getDistance(vertex, next);
        balance += isInsideLasso(lasso, vertex) ? weight : -weight;
      });
    }
    return balance > 0 ? [shapeIndex] : [];
  });
}
