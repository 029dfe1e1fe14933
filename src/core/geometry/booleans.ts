/**
 * Boolean operations on outlines. Results have no overlaps, with outer contours counter-clockwise
 * and counters clockwise. Open contours are ignored, and untouched segments keep their coordinates.
 */
import { getSignedArea } from './area';
import { getPointBounds, isOutsideBounds } from './bounds';
import { clipPolygons, unitePolygons, type FillRule, type GridPolygon } from './clipping';
import { flattenContour } from './flatten';
import { getPolygonArea } from './polygon';
import { recoverContours } from './recover-curves';
import { createRings, type Ring } from './rings';
import { evaluateSegment, listSegments, reverseContour } from './segments';
import type { BooleanOperation, Contour, Outline } from './types';
import { getPolygonWinding } from './winding';

export type { FillRule };

/** Whether a point is in the result, given its winding number in each operand. */
type FillTest = (windings: readonly number[]) => boolean;

interface BoundaryRing {
  readonly ring: Ring;
  readonly isReversed: boolean;
}

/** Font units: the flattening tolerance for finding the outer contour of a counter. */
const NESTING_TOLERANCE = 0.05;

const FILL_RULE_TESTS: Readonly<Record<FillRule, FillTest>> = {
  nonzero: (windings) => windings.some((winding) => winding !== 0),
  evenodd: (windings) => windings.some((winding) => winding % 2 !== 0),
};

const OPERATION_TESTS: Readonly<Record<BooleanOperation, FillTest>> = {
  unite: FILL_RULE_TESTS.nonzero,
  subtract: ([first, second]) => first !== 0 && second === 0,
  intersect: ([first, second]) => first !== 0 && second !== 0,
  exclude: ([first, second]) => (first !== 0) !== (second !== 0),
};

/** Among rings that do not touch, finds those with the result on exactly one side. */
function findBoundaryRings(
  rings: readonly Ring[],
  operandCount: number,
  isFilled: FillTest,
): BoundaryRing[] {
  const ringBounds = rings.length > 1 ? rings.map((ring) => getPointBounds(ring.polygon)!) : [];
  const boundaryRings: BoundaryRing[] = [];
  for (const ring of rings) {
    const vertex = ring.polygon[0]!;
    const windings = new Array<number>(operandCount).fill(0);
    rings.forEach((other, index) => {
      if (other === ring || isOutsideBounds(vertex, ringBounds[index]!)) return;
      windings[other.operandIndex]! += getPolygonWinding(other.polygon, vertex);
    });
    const isOutsideFilled = isFilled(windings);
    const isCounterClockwise = getPolygonArea(ring.polygon) > 0;
    windings[ring.operandIndex]! += isCounterClockwise ? 1 : -1;
    const isInsideFilled = isFilled(windings);
    if (isInsideFilled !== isOutsideFilled) {
      boundaryRings.push({ ring, isReversed: isInsideFilled !== isCounterClockwise });
    }
  }
  return boundaryRings;
}

function getBoundaryContour({ ring, isReversed }: BoundaryRing): Contour {
  return isReversed ? reverseContour(ring.contour) : ring.contour;
}

function getBoundaryPolygon({ ring, isReversed }: BoundaryRing): GridPolygon {
  return isReversed ? ring.polygon.slice().reverse() : ring.polygon;
}

function listPolygons(rings: readonly Ring[]): GridPolygon[] {
  return rings.map((ring) => ring.polygon);
}

/** The union of `outlines`, each filled on its own, so that opposite directions do not cancel. */
export function uniteOutlines(
  outlines: readonly Outline[],
  unitScale: number,
  fillRule: FillRule = 'nonzero',
): Contour[] {
  const { operands, hasContact, selfTouchingIndexes } = createRings(outlines, unitScale);
  const rings = operands.flat();
  const isFilled = FILL_RULE_TESTS[fillRule];
  if (!hasContact) {
    return findBoundaryRings(rings, operands.length, isFilled).map(getBoundaryContour);
  }
  const regions = operands.map((operand, index) =>
    selfTouchingIndexes.has(index)
      ? unitePolygons(listPolygons(operand), fillRule)
      : findBoundaryRings(operand, operands.length, isFilled).map(getBoundaryPolygon),
  );
  const polygons = regions.length === 1 ? regions[0]! : unitePolygons(regions.flat());
  return recoverContours(polygons, rings, unitScale);
}

export function removeOverlaps(
  outline: Outline,
  unitScale: number,
  fillRule?: FillRule,
): Contour[] {
  return uniteOutlines([outline], unitScale, fillRule);
}

/** Both operands are filled with the nonzero rule and may have overlaps. */
export function combineOutlines(
  first: Outline,
  second: Outline,
  operation: BooleanOperation,
  unitScale: number,
): Contour[] {
  const { operands, hasContact } = createRings([first, second], unitScale);
  const rings = operands.flat();
  if (!hasContact) {
    return findBoundaryRings(rings, 2, OPERATION_TESTS[operation]).map(getBoundaryContour);
  }
  const polygons = clipPolygons(listPolygons(operands[0]!), listPolygons(operands[1]!), operation);
  return recoverContours(polygons, rings, unitScale);
}

/**
 * Groups the result of a boolean operation into outer contours, each followed by its counters.
 * An open contour, or a clockwise one that no outer contour holds, is a group of its own.
 */
export function splitIntoShapes(outline: Outline): Contour[][] {
  const measured = outline.map((contour, order) => ({
    contour,
    order,
    area: getSignedArea(contour),
  }));
  const counters = measured.filter(({ area }) => area < 0);
  const groups = measured
    .filter(({ area }) => area >= 0)
    .map((outer) => ({ ...outer, contours: [outer.contour] }));
  const shapes = groups.map((group) => group.contours);
  if (counters.length === 0) return shapes;

  const candidates = groups
    .filter(({ area }) => area > 0)
    .sort((first, second) => first.area - second.area || first.order - second.order)
    .map((group) => ({ ...group, polygon: flattenContour(group.contour, NESTING_TOLERANCE) }));
  for (const { contour, area } of counters) {
    // A counter can touch its outer contour at a node, so test the middle of a segment.
    const point = evaluateSegment(listSegments(contour)[0]!, 0.5);
    const largerGroups = candidates.filter((group) => group.area > -area);
    const owner = largerGroups.find((group) => getPolygonWinding(group.polygon, point) !== 0);
    if (owner) owner.contours.push(contour);
    else shapes.push([contour]);
  }
  return shapes;
}
