/**
 * Removes a dot, a tail or a ring from a letter. Each function measures the flattened outline and
 * returns an operation that also applies to the glyph's color layers.
 */
import { listCodePoints } from '../../characters/code-points';
import { getSignedArea } from '../../geometry/area';
import { combineOutlines } from '../../geometry/booleans';
import { getOutlineBounds } from '../../geometry/bounds';
import { createPolygonContour } from '../../geometry/segments';
import type { Bounds, Contour, Outline } from '../../geometry/types';
import type { FontMetrics } from '../types';
import { getUnitScale } from '../units';
import { getThaiConsonantHeight } from './guides';

export type OutlineOperation = (outline: Outline) => Outline;

/** Latin i and j, and the Cyrillic letters of the same shape. */
export const SOFT_DOTTED_LETTERS = listCodePoints('ij\u0456\u0458');
/** A single shape taller than this many body heights includes its dot or ring. */
const FUSED_HEIGHT_RATIO = 1.25;
/** Units per 1000 em. Ink further below the baseline than this belongs to a tail. */
const MAX_OVERSHOOT = 70;
const TAIL_CUT_DEPTH = 15;

export function isSoftDotted(codePoint: number | null): boolean {
  return codePoint !== null && SOFT_DOTTED_LETTERS.includes(codePoint);
}

function measureContour(contour: Contour): Bounds {
  return getOutlineBounds([contour])!;
}

function listShapeBounds(outline: Outline): Bounds[] {
  return outline.filter((contour) => getSignedArea(contour) > 0).map(measureContour);
}

function createContourFilter(isKept: (bounds: Bounds) => boolean): OutlineOperation {
  return (outline) => outline.filter((contour) => isKept(measureContour(contour)));
}

/** Keeps the ink on one side of the height `y`. */
function createCut(y: number, keptSide: 'above' | 'below', unitScale: number): OutlineOperation {
  return (outline) => {
    const bounds = getOutlineBounds(outline);
    if (!bounds) return outline;
    const farY = keptSide === 'above' ? Math.max(bounds.yMax, y) + 1 : Math.min(bounds.yMin, y) - 1;
    const region = createPolygonContour([
      { x: bounds.xMin - 1, y },
      { x: bounds.xMax + 1, y },
      { x: bounds.xMax + 1, y: farY },
      { x: bounds.xMin - 1, y: farY },
    ]);
    return combineOutlines(outline, [region], 'intersect', unitScale);
  };
}

interface VerticalSplit {
  readonly keepBody: OutlineOperation;
  readonly keepTop: OutlineOperation;
}

/** Separates a body of about `bodyHeight` from what floats above it, or is fused to its top. */
function splitAboveBody(outline: Outline, bodyHeight: number, unitScale: number): VerticalSplit {
  const shapes = listShapeBounds(outline);
  const lowestY = Math.min(...shapes.map(({ yMin }) => yMin));
  const highestY = Math.max(...shapes.map(({ yMax }) => yMax));
  const middleY = (Math.max(lowestY, 0) + highestY) / 2;
  const floatingShapes = shapes.filter(({ yMin }) => yMin > middleY && yMin > lowestY);
  const isFused =
    floatingShapes.length === 0 &&
    lowestY < bodyHeight / 2 &&
    highestY > bodyHeight * FUSED_HEIGHT_RATIO;
  if (isFused) {
    return {
      keepBody: createCut(bodyHeight, 'below', unitScale),
      keepTop: createCut(bodyHeight, 'above', unitScale),
    };
  }
  const isFloating = (bounds: Bounds) => floatingShapes.some((shape) => isInside(bounds, shape));
  return {
    keepBody: createContourFilter((bounds) => !isFloating(bounds)),
    keepTop: createContourFilter(isFloating),
  };
}

/** Allows one unit, because a color layer's contour may differ slightly from the flattened one. */
function isInside(inner: Bounds, outer: Bounds): boolean {
  return (
    inner.xMin >= outer.xMin - 1 &&
    inner.xMax <= outer.xMax + 1 &&
    inner.yMin >= outer.yMin - 1 &&
    inner.yMax <= outer.yMax + 1
  );
}

export function createDotRemover(outline: Outline, metrics: FontMetrics): OutlineOperation {
  return splitAboveBody(outline, metrics.xHeight, getUnitScale(metrics)).keepBody;
}

/** The body is sara aa and the top is nikhahit. */
export function splitSaraAm(outline: Outline, metrics: FontMetrics): VerticalSplit {
  return splitAboveBody(outline, getThaiConsonantHeight(metrics), getUnitScale(metrics));
}

/** Drops the shapes below the baseline of ญ or ฐ, and cuts off a tail that is joined to the body. */
export function createTailRemover(outline: Outline, metrics: FontMetrics): OutlineOperation {
  const unitScale = getUnitScale(metrics);
  const tails = listShapeBounds(outline).filter(({ yMin, yMax }) => yMin + yMax < 0);
  const dropTails = createContourFilter((bounds) => !tails.some((tail) => isInside(bounds, tail)));
  const body = getOutlineBounds(dropTails(outline));
  if (!body) return (unchanged) => unchanged;
  if (tails.length > 0 || body.yMin > -MAX_OVERSHOOT * unitScale) return dropTails;
  return createCut(-TAIL_CUT_DEPTH * unitScale, 'above', unitScale);
}
