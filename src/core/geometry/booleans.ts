/**
 * Boolean operations on outlines. Results have no overlaps, with outer contours counter-clockwise
 * and counters clockwise. Open contours are ignored, and untouched segments keep their coordinates.
 */
import { getSignedArea } from './area';
import { clipPolygons, unitePolygons, type FillRule, type GridPolygon } from './clipping';
import { flattenContour } from './flatten';
import { recoverContours } from './recover-curves';
import { matchRuns } from './ring-matching';
import { walkRings, type FillTest } from './ring-walk';
import { createRings, type Ring } from './rings';
import { evaluateSegment, listSegments } from './segments';
import type { BooleanOperation, Contour, Outline } from './types';
import { getPolygonWinding } from './winding';

export type { FillRule };

/** Font units: the flattening tolerance for finding the outer contour of a counter. */
const NESTING_TOLERANCE = 0.05;

const FILL_RULE_TESTS: Readonly<Record<FillRule, FillTest>> = {
  nonzero: (windings) => windings.some((winding) => winding !== 0),
  evenodd: (windings) => windings.some((winding) => winding % 2 !== 0),
};

const OPERATION_TESTS: Readonly<Record<BooleanOperation, FillTest>> = {
  unite: FILL_RULE_TESTS.nonzero,
  subtract: (windings) => windings[0] !== 0 && windings[1] === 0,
  intersect: (windings) => windings[0] !== 0 && windings[1] !== 0,
  exclude: (windings) => (windings[0] !== 0) !== (windings[1] !== 0),
};

function listPolygons(rings: readonly Ring[], operandIndex: number): GridPolygon[] {
  return rings.filter((ring) => ring.operandIndex === operandIndex).map((ring) => ring.polygon);
}

/** Walks the rings when they cross cleanly, and otherwise matches them to the result of `clip`. */
function computeBoundary(
  operands: readonly Outline[],
  isFilled: FillTest,
  clip: (polygonLists: GridPolygon[][]) => GridPolygon[],
  unitScale: number,
): Contour[] {
  const { rings, contacts } = createRings(operands, unitScale);
  const cycles =
    walkRings(rings, contacts, operands.length, isFilled) ??
    matchRuns(clip(operands.map((_, index) => listPolygons(rings, index))), rings);
  return recoverContours(cycles, unitScale);
}

/** The union of `outlines`, each filled on its own, so that opposite directions do not cancel. */
export function uniteOutlines(
  outlines: readonly Outline[],
  unitScale: number,
  fillRule: FillRule = 'nonzero',
): Contour[] {
  const clip = (polygonLists: GridPolygon[][]) => {
    const regions = polygonLists.map((polygons) => unitePolygons(polygons, fillRule));
    return regions.length === 1 ? regions[0]! : unitePolygons(regions.flat());
  };
  return computeBoundary(outlines, FILL_RULE_TESTS[fillRule], clip, unitScale);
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
  const clip = ([subjects, clips]: GridPolygon[][]) => clipPolygons(subjects!, clips!, operation);
  return computeBoundary([first, second], OPERATION_TESTS[operation], clip, unitScale);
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
