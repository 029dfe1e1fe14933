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
import type { Contour, Outline, Point } from './types';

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

export interface RingEdge {
  readonly ring: Ring;
  readonly edgeIndex: number;
  readonly start: Point;
  readonly end: Point;
}

/** Two parts of the outlines that cross or come within `CONTACT_DISTANCE`. */
export interface Contact<Part> {
  readonly first: Part;
  readonly second: Part;
}

/**
 * A stretch of one ring that is part of a result's contour. A position is an edge index plus a
 * fraction of that edge; it leaves the range of the indexes when the run passes the ring's start.
 */
export interface Run {
  readonly ring: Ring;
  readonly direction: 1 | -1;
  readonly startVertex: Point;
  readonly startPosition: number;
  readonly endPosition: number;
}

export interface RingSet {
  readonly rings: readonly Ring[];
  readonly contacts: readonly Contact<RingEdge>[];
}

interface ContactSearch {
  readonly squaredFlatness: number;
  readonly contactDistance: number;
  readonly contacts: Contact<CurvePiece>[];
}

/** Subdivides both pieces until their parts are separated, or flat and in contact. */
function findContacts(first: CurvePiece, second: CurvePiece, search: ContactSearch): void {
  if (arePiecesSeparated(first, second, search.contactDistance)) return;
  const coarser = first.squaredError >= second.squaredError ? first : second;
  if (coarser.squaredError > search.squaredFlatness) {
    const finer = coarser === first ? second : first;
    bisectPiece(coarser);
    findContacts(coarser.firstHalf!, finer, search);
    findContacts(coarser.secondHalf!, finer, search);
  } else {
    first.hasContact = true;
    second.hasContact = true;
    search.contacts.push({ first, second });
  }
}

/** Appends the largest parts of `piece` that cannot cross themselves. */
function appendSimplePieces(pieces: CurvePiece[], piece: CurvePiece, squaredFlatness: number) {
  if (piece.squaredError > squaredFlatness && !isMonotonicAlongChord(piece)) {
    bisectPiece(piece);
    appendSimplePieces(pieces, piece.firstHalf!, squaredFlatness);
    appendSimplePieces(pieces, piece.secondHalf!, squaredFlatness);
  } else {
    pieces.push(piece);
  }
}

/** Tests the pairs whose bounds overlap, sweeping upwards. */
function sweepContacts(pieces: readonly CurvePiece[], search: ContactSearch): void {
  const sorted = pieces
    .map((piece, order) => ({ piece, order, yMin: piece.yMin }))
    .sort((first, second) => first.yMin - second.yMin || first.order - second.order);
  const { contactDistance } = search;
  const count = sorted.length;
  for (let index = 0; index < count; index++) {
    const { piece } = sorted[index]!;
    const left = piece.xMin - contactDistance;
    const right = piece.xMax + contactDistance;
    const top = piece.yMax + contactDistance;
    for (let otherIndex = index + 1; otherIndex < count; otherIndex++) {
      const other = sorted[otherIndex]!.piece;
      if (other.yMin > top) break;
      if (other.xMin <= right && other.xMax >= left) findContacts(piece, other, search);
    }
  }
}

export function wrapIndex(index: number, length: number): number {
  return ((index % length) + length) % length;
}

export function getRingEdge(ring: Ring, edgeIndex: number): RingEdge {
  const { polygon } = ring;
  return {
    ring,
    edgeIndex,
    start: polygon[edgeIndex]!,
    end: polygon[edgeIndex + 1] ?? polygon[0]!,
  };
}

function appendEdges(ring: Ring, piece: CurvePiece, segmentIndex: number, scale: number): void {
  if (piece.firstHalf) {
    appendEdges(ring, piece.firstHalf, segmentIndex, scale);
    appendEdges(ring, piece.secondHalf!, segmentIndex, scale);
  } else {
    const edgeIndex = ring.polygon.length;
    ring.polygon[edgeIndex] = { x: Math.round(piece.x0 * scale), y: Math.round(piece.y0 * scale) };
    ring.pieces[edgeIndex] = piece;
    ring.segmentIndexes[edgeIndex] = segmentIndex;
  }
}

/** Open contours and contours of zero length get no ring. */
export function createRings(operands: readonly Outline[], unitScale: number): RingSet {
  const flatness = FLATNESS * unitScale;
  const search: ContactSearch = {
    squaredFlatness: flatness * flatness,
    contactDistance: CONTACT_DISTANCE * unitScale,
    contacts: [],
  };
  const rings = operands
    .flatMap((outline, operandIndex) =>
      outline.map((contour): Ring => {
        const segments = contour.closed ? listSegments(contour).filter(hasLength) : [];
        return { contour, operandIndex, segments, polygon: [], pieces: [], segmentIndexes: [] };
      }),
    )
    .filter((ring) => ring.segments.length > 0);
  const rootPieceLists = rings.map((ring) => ring.segments.map(createRootPiece));
  const simplePieces: CurvePiece[] = [];
  for (const rootPieces of rootPieceLists) {
    rootPieces.forEach((piece) => appendSimplePieces(simplePieces, piece, search.squaredFlatness));
  }
  sweepContacts(simplePieces, search);

  const scale = GRID_RESOLUTION / unitScale;
  const contactEdges = new Map<CurvePiece, RingEdge>();
  rings.forEach((ring, ringIndex) => {
    rootPieceLists[ringIndex]!.forEach((piece, index) => appendEdges(ring, piece, index, scale));
    if (search.contacts.length === 0) return;
    ring.pieces.forEach((piece, edgeIndex) => {
      if (piece.hasContact) contactEdges.set(piece, getRingEdge(ring, edgeIndex));
    });
  });
  const contacts = search.contacts.map(({ first, second }) => ({
    first: contactEdges.get(first)!,
    second: contactEdges.get(second)!,
  }));
  return { rings, contacts };
}
