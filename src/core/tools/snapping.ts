import type { Point } from '../geometry/types';
import type { Snap, SnapLines, ToolContext } from './types';

/** Screen points. Guides attract from further away, because nodes are many. */
const GUIDE_SNAP_DISTANCE = 7;
const NODE_SNAP_DISTANCE = 4;

export const NO_SNAP_LINES: SnapLines = { x: [], y: [] };

interface LineMatch {
  readonly line: number;
  readonly correction: number;
}

function findNearestLine(
  coordinates: readonly number[],
  lines: readonly number[],
  maxDistance: number,
): LineMatch | null {
  let nearest: LineMatch | null = null;
  for (const coordinate of coordinates) {
    for (const line of lines) {
      const correction = line - coordinate;
      const limit: number = nearest ? Math.abs(nearest.correction) : maxDistance;
      if (Math.abs(correction) < limit) nearest = { line, correction };
    }
  }
  return nearest;
}

export function listLinesThrough(points: readonly Point[]): SnapLines {
  return { x: points.map(({ x }) => x), y: points.map(({ y }) => y) };
}

/**
 * Returns the shift that puts the nearest of `points` on a guide or a node line, for each axis.
 * The shift is 0 on an axis with no line in range, and whenever snapping is switched off.
 */
export function findSnap(
  points: readonly Point[],
  nodeLines: SnapLines,
  context: ToolContext,
): { correction: Point; snap: Snap } {
  const [x, y] = (['x', 'y'] as const).map((axis) => {
    if (!context.settings.isSnappingEnabled) return null;
    const coordinates = points.map((point) => point[axis]);
    return (
      findNearestLine(coordinates, context.guideLines[axis], GUIDE_SNAP_DISTANCE / context.zoom) ??
      findNearestLine(coordinates, nodeLines[axis], NODE_SNAP_DISTANCE / context.zoom)
    );
  });
  return {
    correction: { x: x?.correction ?? 0, y: y?.correction ?? 0 },
    snap: { x: x?.line ?? null, y: y?.line ?? null },
  };
}

/** Moves `point` to a nearby line, or else to whole units. */
export function snapPoint(
  point: Point,
  nodeLines: SnapLines,
  context: ToolContext,
): { point: Point; snap: Snap } {
  const { snap } = findSnap([point], nodeLines, context);
  return { point: { x: snap.x ?? Math.round(point.x), y: snap.y ?? Math.round(point.y) }, snap };
}

/** Whether `current` has reached a line that `previous` was not on. */
export function hasNewSnap(previous: Snap | undefined, current: Snap | undefined): boolean {
  if (!current) return false;
  return (
    (current.x !== null && current.x !== previous?.x) ||
    (current.y !== null && current.y !== previous?.y)
  );
}
