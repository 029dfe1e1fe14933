/** Lazy binary subdivision of segments, with the convex hull tests that decide where to subdivide. */
import type { Segment } from './segments';

/** The part of a segment from `startT` to `endT`, as a cubic. Flat fields keep Hermes fast. */
export interface CurvePiece {
  readonly x0: number;
  readonly y0: number;
  readonly x1: number;
  readonly y1: number;
  readonly x2: number;
  readonly y2: number;
  readonly x3: number;
  readonly y3: number;
  readonly startT: number;
  readonly endT: number;
  /** The bounds of the control points. */
  readonly xMin: number;
  readonly yMin: number;
  readonly xMax: number;
  readonly yMax: number;
  /** The unit direction of the chord. */
  readonly directionX: number;
  readonly directionY: number;
  /** The curve lies between these signed distances from the chord's line. */
  readonly minOffset: number;
  readonly maxOffset: number;
  /** An upper bound on the squared distance between the curve and the chord at equal parameters. */
  readonly squaredError: number;
  firstHalf: CurvePiece | null;
  secondHalf: CurvePiece | null;
  /** Set on a flat piece that crosses or nearly touches another. */
  hasContact: boolean;
}

/** A cubic deviates from its chord by at most this fraction of its control points' deviation. */
const CONTROL_POINT_WEIGHT = 0.75;
/** Bounds the subdivision of a cubic with extreme coordinates at 1,024 pieces. */
const MIN_PARAMETER_RANGE = 1 / 1024;

// prettier-ignore
function createPiece(
  x0: number, y0: number, x1: number, y1: number, x2: number, y2: number, x3: number, y3: number,
  startT: number, endT: number,
): CurvePiece {
  const chordX = x3 - x0;
  const chordY = y3 - y0;
  const chordLength = Math.sqrt(chordX * chordX + chordY * chordY) || 1;
  const directionX = chordX / chordLength;
  const directionY = chordY / chordLength;
  const errorX1 = CONTROL_POINT_WEIGHT * (x1 - x0 - chordX / 3);
  const errorY1 = CONTROL_POINT_WEIGHT * (y1 - y0 - chordY / 3);
  const errorX2 = CONTROL_POINT_WEIGHT * (x2 - x3 + chordX / 3);
  const errorY2 = CONTROL_POINT_WEIGHT * (y2 - y3 + chordY / 3);
  const offset1 = directionX * errorY1 - directionY * errorX1;
  const offset2 = directionX * errorY2 - directionY * errorX2;
  const { min, max } = Math;
  return {
    x0, y0, x1, y1, x2, y2, x3, y3, startT, endT,
    xMin: min(x0, x1, x2, x3),
    yMin: min(y0, y1, y2, y3),
    xMax: max(x0, x1, x2, x3),
    yMax: max(y0, y1, y2, y3),
    directionX,
    directionY,
    minOffset: min(0, offset1, offset2),
    maxOffset: max(0, offset1, offset2),
    squaredError: endT - startT <= MIN_PARAMETER_RANGE
      ? 0
      : max(errorX1 * errorX1 + errorY1 * errorY1, errorX2 * errorX2 + errorY2 * errorY2),
    firstHalf: null,
    secondHalf: null,
    hasContact: false,
  };
}

// prettier-ignore
export function createRootPiece(segment: Segment): CurvePiece {
  const { start, end } = segment;
  if (segment.kind === 'cubic') {
    const { control1, control2 } = segment;
    return createPiece(start.x, start.y, control1.x, control1.y, control2.x, control2.y, end.x, end.y, 0, 1);
  }
  const thirdX = (end.x - start.x) / 3;
  const thirdY = (end.y - start.y) / 3;
  return createPiece(
    start.x, start.y, start.x + thirdX, start.y + thirdY, end.x - thirdX, end.y - thirdY, end.x, end.y, 0, 1,
  );
}

/** Sets `firstHalf` and `secondHalf` unless they exist. */
export function bisectPiece(piece: CurvePiece): void {
  if (piece.firstHalf) return;
  const { x0, y0, x1, y1, x2, y2, x3, y3, startT, endT } = piece;
  const firstX1 = (x0 + x1) / 2;
  const firstY1 = (y0 + y1) / 2;
  const secondX2 = (x2 + x3) / 2;
  const secondY2 = (y2 + y3) / 2;
  const firstX2 = firstX1 / 2 + (x1 + x2) / 4;
  const firstY2 = firstY1 / 2 + (y1 + y2) / 4;
  const secondX1 = secondX2 / 2 + (x1 + x2) / 4;
  const secondY1 = secondY2 / 2 + (y1 + y2) / 4;
  const x = (firstX2 + secondX1) / 2;
  const y = (firstY2 + secondY1) / 2;
  const t = (startT + endT) / 2;
  piece.firstHalf = createPiece(x0, y0, firstX1, firstY1, firstX2, firstY2, x, y, startT, t);
  piece.secondHalf = createPiece(x, y, secondX1, secondY1, secondX2, secondY2, x3, y3, t, endT);
}

/** Whether the curve always advances along its chord, which rules out a loop or a cusp. */
export function isMonotonicAlongChord(piece: CurvePiece): boolean {
  const { directionX, directionY } = piece;
  const step0 = (piece.x1 - piece.x0) * directionX + (piece.y1 - piece.y0) * directionY;
  const step1 = (piece.x2 - piece.x1) * directionX + (piece.y2 - piece.y1) * directionY;
  const step2 = (piece.x3 - piece.x2) * directionX + (piece.y3 - piece.y2) * directionY;
  return step0 >= 0 && step2 >= 0 && (step1 > 0 || step1 * step1 < step0 * step2);
}

/** Whether `other` lies more than `margin` outside the strip that holds `piece`. */
function isOutsideStrip(piece: CurvePiece, other: CurvePiece, margin: number): boolean {
  const { directionX, directionY } = piece;
  const chordOffset = directionX * piece.y0 - directionY * piece.x0;
  const offset0 = directionX * other.y0 - directionY * other.x0;
  const upperLimit = chordOffset + piece.maxOffset + margin;
  const lowerLimit = chordOffset + piece.minOffset - margin;
  if (offset0 <= upperLimit && offset0 >= lowerLimit) return false;
  const offset1 = directionX * other.y1 - directionY * other.x1;
  const offset2 = directionX * other.y2 - directionY * other.x2;
  const offset3 = directionX * other.y3 - directionY * other.x3;
  return offset0 > upperLimit
    ? offset1 > upperLimit && offset2 > upperLimit && offset3 > upperLimit
    : offset1 < lowerLimit && offset2 < lowerLimit && offset3 < lowerLimit;
}

/**
 * Whether a line through the point where `before` ends and `after` starts separates them, with
 * their far ends more than `margin` from it.
 */
function isSeparatedAtJoint(before: CurvePiece, after: CurvePiece, margin: number): boolean {
  const normalX = before.directionX + after.directionX;
  const normalY = before.directionY + after.directionY;
  const clearance = margin * Math.sqrt(normalX * normalX + normalY * normalY);
  const { x0: x, y0: y } = after;
  return (
    (before.x0 - x) * normalX + (before.y0 - y) * normalY < -clearance &&
    (before.x1 - x) * normalX + (before.y1 - y) * normalY <= 0 &&
    (before.x2 - x) * normalX + (before.y2 - y) * normalY <= 0 &&
    (after.x1 - x) * normalX + (after.y1 - y) * normalY >= 0 &&
    (after.x2 - x) * normalX + (after.y2 - y) * normalY >= 0 &&
    (after.x3 - x) * normalX + (after.y3 - y) * normalY > clearance
  );
}

/**
 * Whether the convex hulls of the curves are provably more than `margin` apart, or meet only where
 * one ends and the other starts.
 */
export function arePiecesSeparated(first: CurvePiece, second: CurvePiece, margin: number): boolean {
  if (
    first.xMin > second.xMax + margin ||
    second.xMin > first.xMax + margin ||
    first.yMin > second.yMax + margin ||
    second.yMin > first.yMax + margin
  ) {
    return true;
  }
  if (first.x3 === second.x0 && first.y3 === second.y0)
    return isSeparatedAtJoint(first, second, margin);
  if (second.x3 === first.x0 && second.y3 === first.y0)
    return isSeparatedAtJoint(second, first, margin);
  return isOutsideStrip(first, second, margin) || isOutsideStrip(second, first, margin);
}
