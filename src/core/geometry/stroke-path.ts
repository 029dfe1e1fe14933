/** Outlines an exact path with a constant width, as SVG defines its `stroke` properties. */
import { ClipperOffset, EndType, JoinType } from 'clipper2-ts';

import { convertToGrid, GRID_RESOLUTION, unitePolygons, type GridPolygon } from './clipping';
import { fitGridPolygons } from './fit-curves';
import { flattenSegments } from './flatten';
import {
  getCrossProduct,
  getDirection,
  getDistance,
  getDotProduct,
  movePointAlong,
} from './points';
import { getPolygonArea } from './polygon';
import { getEndTangent, getStartTangent, hasLength, listSegments, type Segment } from './segments';
import type { Contour, Point } from './types';

export type LineCap = 'butt' | 'round' | 'square';
export type LineJoin = 'miter' | 'round' | 'bevel';

export interface PathStrokeStyle {
  /** Font units. */
  readonly width: number;
  readonly cap: LineCap;
  readonly join: LineJoin;
  /** A miter longer than this many widths becomes a bevel. */
  readonly miterLimit: number;
}

/** Per 1000 em. Fine, because the error of a chord's direction grows with the stroke's width. */
const FLATNESS = 0.01;
/** Per 1000 em. */
const ARC_TOLERANCE = 0.05;
/** The cosine of 1 degree. Segments that turn less than this join without a corner. */
const SMOOTH_COSINE = 0.99985;

const CAP_END_TYPES: Readonly<Record<LineCap, EndType>> = {
  butt: EndType.Butt,
  round: EndType.Round,
  square: EndType.Square,
};

/** The area that a join adds to the bevel at the node between two segments, if any. */
function createMiterTip(before: Segment, after: Segment, style: PathStrokeStyle): Point[] | null {
  const incoming = getEndTangent(before);
  const outgoing = getStartTangent(after);
  const cosine = getDotProduct(incoming, outgoing);
  const miterRatio = Math.sqrt(2 / (1 + cosine));
  if (cosine > SMOOTH_COSINE || !(miterRatio <= style.miterLimit)) return null;
  const node = after.start;
  const outerDistance = (Math.sign(getCrossProduct(incoming, outgoing)) * style.width) / 2;
  const getOuterPoint = ({ x, y }: Point) => movePointAlong(node, { x: y, y: -x }, outerDistance);
  const tip = movePointAlong(
    node,
    getDirection(outgoing, incoming),
    (miterRatio * style.width) / 2,
  );
  const kite = [node, getOuterPoint(incoming), tip, getOuterPoint(outgoing)];
  return getPolygonArea(kite) > 0 ? kite : kite.reverse();
}

/** Flattens so that the first and the last chord of each cubic lie along its exact tangents. */
function flattenWithTangents(segments: readonly Segment[], tolerance: number): Point[] {
  return segments.flatMap((segment) => {
    const vertices = flattenSegments([segment], tolerance);
    if (vertices.length === 2) return vertices;
    const { start, end } = segment;
    const startDistance = getDistance(start, vertices[1]!) / 2;
    const endDistance = getDistance(end, vertices[vertices.length - 2]!) / 2;
    const afterStart = movePointAlong(start, getStartTangent(segment), startDistance);
    const beforeEnd = movePointAlong(end, getEndTangent(segment), -endDistance);
    return [start, afterStart, ...vertices.slice(1, -1), beforeEnd, end];
  });
}

function strokeContour(contour: Contour, style: PathStrokeStyle, unitScale: number): GridPolygon[] {
  const segments = listSegments(contour).filter(hasLength);
  const isDot = segments.length === 0;
  if (isDot && style.cap === 'butt') return [];
  const isLoop = contour.closed && !isDot;
  const vertices = isDot
    ? contour.points.slice(0, 1)
    : flattenWithTangents(segments, FLATNESS * unitScale);
  const isRound = isDot ? style.cap === 'round' : style.join === 'round';

  // Clipper squares a miter past its limit where SVG bevels it, so miters are added to bevels.
  const offsetter = new ClipperOffset();
  offsetter.arcTolerance = ARC_TOLERANCE * GRID_RESOLUTION;
  offsetter.addPath(
    convertToGrid(vertices, unitScale),
    isRound ? JoinType.Round : JoinType.Bevel,
    isLoop ? EndType.Joined : CAP_END_TYPES[style.cap],
  );
  const polygons: GridPolygon[] = [];
  offsetter.execute((style.width * GRID_RESOLUTION) / (2 * unitScale), polygons);
  if (style.join !== 'miter') return polygons;
  segments.forEach((segment, index) => {
    const next = segments[index + 1] ?? (isLoop ? segments[0] : undefined);
    const tip = next && createMiterTip(segment, next, style);
    if (tip) polygons.push(convertToGrid(tip, unitScale));
  });
  return polygons;
}

/** The area that the strokes of all `contours` cover, without overlaps. */
export function strokePath(
  contours: readonly Contour[],
  style: PathStrokeStyle,
  unitScale: number,
): Contour[] {
  if (style.width <= 0) return [];
  const polygons = contours.flatMap((contour) => strokeContour(contour, style, unitScale));
  return fitGridPolygons(unitePolygons(polygons), unitScale);
}
