/**
 * Polygons that stand in for contours in a boolean operation. A curve is flattened finely only
 * where it comes near another; elsewhere a long chord has the same topology and clips much faster.
 */
import { GRID_RESOLUTION, type GridPolygon } from './clipping';
import {
  arePiecesSeparated,
  bisectPiece,
  createRootPiece,
  isMonotonicAlongChord,
  type CurvePiece,
} from './curve-pieces';
import { hasLength, listSegments, type Segment } from './segments';
import type { Contour, Outline } from './types';

/** Per 1000 em: the largest distance between a curve and its chords near a contact. */
const FLATNESS = 0.025;
/** Per 1000 em: curves that come closer than this are in contact. */
export const CONTACT_DISTANCE = 0.06;

export interface Ring {
  readonly contour: Contour;
  readonly operandIndex: number;
  /** The contour's segments, without those of zero length. */
  readonly segments: readonly Segment[];
  /** Edge n runs from vertex n to the next. */
  readonly polygon: GridPolygon;
  /** By edge: the curve that it stands in for, and the index of that curve's segment. */
  readonly pieces: CurvePiece[];
  readonly segmentIndexes: number[];
}

export interface RingSet {
  /** By operand index. */
  readonly operands: readonly (readonly Ring[])[];
  readonly hasContact: boolean;
  /** The operands whose own contours cross or touch. */
  readonly selfTouchingIndexes: ReadonlySet<number>;
}

interface SweepItem {
  readonly piece: CurvePiece;
  readonly operandIndex: number;
  readonly order: number;
}

interface Tolerances {
  readonly squaredFlatness: number;
  readonly contactDistance: number;
}

/** Subdivides both pieces until their parts are separated or flat; returns whether they touch. */
function findContact(first: CurvePiece, second: CurvePiece, tolerances: Tolerances): boolean {
  if (arePiecesSeparated(first, second, tolerances.contactDistance)) return false;
  const coarser = first.squaredError >= second.squaredError ? first : second;
  if (coarser.squaredError > tolerances.squaredFlatness) {
    const finer = coarser === first ? second : first;
    bisectPiece(coarser);
    const touchesFirstHalf = findContact(coarser.firstHalf!, finer, tolerances);
    return findContact(coarser.secondHalf!, finer, tolerances) || touchesFirstHalf;
  }
  first.hasContact = true;
  second.hasContact = true;
  return true;
}

/** Appends the largest parts of `piece` that cannot cross themselves. */
function appendSweepItems(
  items: SweepItem[],
  piece: CurvePiece,
  operandIndex: number,
  squaredFlatness: number,
): void {
  if (piece.squaredError > squaredFlatness && !isMonotonicAlongChord(piece)) {
    bisectPiece(piece);
    appendSweepItems(items, piece.firstHalf!, operandIndex, squaredFlatness);
    appendSweepItems(items, piece.secondHalf!, operandIndex, squaredFlatness);
  } else {
    items.push({ piece, operandIndex, order: items.length });
  }
}

/** Tests the pairs whose bounds overlap, sweeping upwards. */
function sweepContacts(items: SweepItem[], tolerances: Tolerances): Omit<RingSet, 'operands'> {
  items.sort((first, second) => first.piece.yMin - second.piece.yMin || first.order - second.order);
  const { contactDistance } = tolerances;
  const selfTouchingIndexes = new Set<number>();
  const itemCount = items.length;
  let hasContact = false;
  for (let index = 0; index < itemCount; index++) {
    const { piece, operandIndex } = items[index]!;
    const left = piece.xMin - contactDistance;
    const right = piece.xMax + contactDistance;
    const top = piece.yMax + contactDistance;
    for (let otherIndex = index + 1; otherIndex < itemCount; otherIndex++) {
      const other = items[otherIndex]!.piece;
      if (other.yMin > top) break;
      if (other.xMin > right || other.xMax < left) continue;
      if (findContact(piece, other, tolerances)) {
        hasContact = true;
        if (items[otherIndex]!.operandIndex === operandIndex) selfTouchingIndexes.add(operandIndex);
      }
    }
  }
  return { hasContact, selfTouchingIndexes };
}

function appendEdges(ring: Ring, piece: CurvePiece, segmentIndex: number, scale: number): void {
  if (piece.firstHalf) {
    appendEdges(ring, piece.firstHalf, segmentIndex, scale);
    appendEdges(ring, piece.secondHalf!, segmentIndex, scale);
  } else {
    ring.polygon.push({ x: Math.round(piece.x0 * scale), y: Math.round(piece.y0 * scale) });
    ring.pieces.push(piece);
    ring.segmentIndexes.push(segmentIndex);
  }
}

/** Open contours and contours of zero length get no ring. */
export function createRings(outlines: readonly Outline[], unitScale: number): RingSet {
  const flatness = FLATNESS * unitScale;
  const squaredFlatness = flatness * flatness;
  const items: SweepItem[] = [];
  const drafts = outlines.map((outline, operandIndex) =>
    outline.map((contour) => {
      const segments = contour.closed ? listSegments(contour).filter(hasLength) : [];
      const rootPieces = segments.map(createRootPiece);
      rootPieces.forEach((piece) => appendSweepItems(items, piece, operandIndex, squaredFlatness));
      const ring: Ring = {
        contour,
        operandIndex,
        segments,
        polygon: [],
        pieces: [],
        segmentIndexes: [],
      };
      return { ring, rootPieces };
    }),
  );
  const contactDistance = CONTACT_DISTANCE * unitScale;
  const contacts = sweepContacts(items, { squaredFlatness, contactDistance });
  const scale = GRID_RESOLUTION / unitScale;
  const operands = drafts.map((operandDrafts) =>
    operandDrafts
      .map(({ ring, rootPieces }) => {
        rootPieces.forEach((piece, index) => appendEdges(ring, piece, index, scale));
        return ring;
      })
      .filter((ring) => ring.polygon.length >= 3),
  );
  return { operands, ...contacts };
}
