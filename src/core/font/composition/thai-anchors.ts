/** Default anchors of Thai letters and marks. Marks align with the right side of their base. */
import { ASCENDER_CONSONANTS } from '../../characters/thai';
import type { Bounds, Point } from '../../geometry/types';
import type { Anchors } from '../resolved-types';
import { MARK_CENTER_DISTANCE } from './latin-anchors';
import { interpolateHeight, measureRegion, type OutlineSamples } from './outline-samples';
import { measureStemSlope } from './slant';

/** Units per 1000 em, like the other lengths here. */
const MARK_GAP = 55;
const STACKED_MARK_GAP = 38;
/** A mark's anchor lies this far left of its right edge, or at the center of a narrower mark. */
const MARK_INSET = 60;
/** A base's anchor lies this far left of its right edge: near the middle of the stem. */
export const STEM_INSET = 45;
const ASCENDER_CLEARANCE = 40;
/** The share of an ascender consonant's width, from the left, that gives its body height. */
const BODY_WIDTH_FRACTION = 0.45;
/** With less of the width free of the ascender, as under the curl of some ฬ, marks go above it. */
const MIN_ROOM_FRACTION = 0.48;

/** Left of the ascender, at the height of the body; `null` when the design has no such room. */
function findAnchorBesideAscender(samples: OutlineSamples, unitScale: number): Point | null {
  const { bounds } = samples;
  const width = bounds.xMax - bounds.xMin;
  const bodyRight = bounds.xMin + width * BODY_WIDTH_FRACTION;
  const bodyTop = measureRegion(samples, ({ x }) => x <= bodyRight).yMax;
  const ascenderBottom = bodyTop + (MARK_GAP - ASCENDER_CLEARANCE) * unitScale;
  if (bounds.yMax < bodyTop + MARK_GAP * unitScale) return null;
  const ascender = measureRegion(samples, ({ y }) => y > ascenderBottom);
  if (ascender.xMin < bounds.xMin + width * MIN_ROOM_FRACTION) return null;
  return { x: ascender.xMin - (ASCENDER_CLEARANCE + MARK_INSET) * unitScale, y: bodyTop };
}

export function computeThaiBaseAnchors(
  samples: OutlineSamples,
  codePoint: number,
  unitScale: number,
): Anchors {
  const { bounds } = samples;
  const slantShift = measureStemSlope(samples) * MARK_CENTER_DISTANCE * unitScale;
  const inset = STEM_INSET * unitScale;
  const body = { yMin: Math.max(bounds.yMin, 0), yMax: bounds.yMax };
  const upperPart = measureRegion(samples, ({ y }) => y >= interpolateHeight(body, 0.55));
  const lowerPart = measureRegion(samples, ({ y }) => y <= interpolateHeight(body, 0.3));
  const besideAscender = ASCENDER_CONSONANTS.includes(codePoint)
    ? findAnchorBesideAscender(samples, unitScale)
    : null;
  return {
    top: besideAscender ?? { x: upperPart.xMax - inset + slantShift, y: bounds.yMax },
    bottom: { x: lowerPart.xMax - inset - slantShift, y: bounds.yMin },
  };
}

export function computeThaiMarkAnchors(
  bounds: Bounds,
  isUpper: boolean,
  unitScale: number,
): Anchors {
  const x = bounds.xMax - Math.min(MARK_INSET * unitScale, (bounds.xMax - bounds.xMin) / 2);
  const gap = MARK_GAP * unitScale;
  const tightening = gap - STACKED_MARK_GAP * unitScale;
  return isUpper
    ? { _top: { x, y: bounds.yMin - gap }, top: { x, y: bounds.yMax - tightening } }
    : { _bottom: { x, y: bounds.yMax + gap }, bottom: { x, y: bounds.yMin + tightening } };
}
