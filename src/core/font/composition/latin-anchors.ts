/** Default anchors of Latin letters and marks, also used for every script without its own rules. */
import { listCodePoints } from '../../characters/code-points';
import { getBoundsCenter } from '../../geometry/bounds';
import { getDistance } from '../../geometry/points';
import type { Point } from '../../geometry/types';
import { clamp } from '../../runtime/clamp';
import type { Anchors } from '../resolved-types';
import type { FontMetrics } from '../types';
import { getUnitScale } from '../units';
import type { DefaultAnchorName } from './attachment';
import {
  findBestPoint,
  interpolateHeight,
  measureCenter,
  type OutlineSamples,
} from './outline-samples';
import { measureAxisSlope, measureStemSlope } from './slant';

/** Units per 1000 em. A mark keeps the distance at which it was drawn, within these limits. */
const MIN_MARK_GAP = 50;
const MAX_MARK_GAP = 90;
/** A second mark sits this much closer than the first. Being below `MIN_MARK_GAP`, it never touches. */
const STACK_TIGHTENING = 22;
/** From a base to the middle of a typical mark, over which the base's slant is extended. */
export const MARK_CENTER_DISTANCE = 130;
/** How far each of two joining anchors lies inside its ink, so that the shapes overlap. */
const JOIN_DEPTH = 12;

/** Their diagonal or spine says nothing about the writer's slant. */
const DIAGONAL_LETTERS = listCodePoints('sSzZN');
const HORN_LETTERS = listCodePoints('oOuU');
const OGONEK_LETTERS = listCodePoints('aAeEiIoOuU');

function findHornAnchor(samples: OutlineSamples, depth: number): Point {
  const { bounds } = samples;
  // The rightmost ink near the top, even when the right stem of a u is the shorter one.
  const shoulderY = interpolateHeight(bounds, 0.85);
  const shoulder = findBestPoint(samples.points, ({ x, y }) => x - 1.5 * Math.abs(y - shoulderY));
  return { x: shoulder.x - depth, y: shoulder.y };
}

/** `letter` is the character without its marks. */
export function computeLatinBaseAnchors(
  samples: OutlineSamples,
  letter: number | null,
  metrics: FontMetrics,
): Anchors {
  const { bounds, points } = samples;
  const unitScale = getUnitScale(metrics);
  const isOneOf = (letters: readonly number[]) => letter !== null && letters.includes(letter);
  const slope = isOneOf(DIAGONAL_LETTERS) ? measureAxisSlope(samples) : measureStemSlope(samples);
  const markDistance = MARK_CENTER_DISTANCE * unitScale;
  const depth = JOIN_DEPTH * unitScale;

  // Halves are measured apart, so that a tail or a foot does not pull an accent sideways.
  const middleY = (clamp(0, bounds.yMin, bounds.yMax) + bounds.yMax) / 2;
  const topX = measureCenter(samples, middleY, bounds.yMax, slope);
  const bottomX = measureCenter(samples, bounds.yMin, middleY, slope);
  const belowBase = { x: bottomX + slope * bounds.yMin, y: bounds.yMin - markDistance };
  const underside = findBestPoint(points, (point) => -getDistance(point, belowBase));
  const anchors: Record<string, Point> = {
    top: { x: topX + slope * (bounds.yMax + markDistance), y: bounds.yMax },
    bottom: { x: bottomX + slope * belowBase.y, y: bounds.yMin },
    center: getBoundsCenter(bounds),
    cedilla: { x: underside.x, y: underside.y + depth },
  };
  if (isOneOf(OGONEK_LETTERS)) {
    const foot = findBestPoint(points, ({ x, y }) => x - 2 * y);
    anchors.ogonek = { x: foot.x - depth, y: foot.y + depth };
  }
  if (isOneOf(HORN_LETTERS)) anchors.horn = findHornAnchor(samples, depth);
  return anchors;
}

export function computeLatinMarkAnchors(
  samples: OutlineSamples,
  anchorName: Exclude<DefaultAnchorName, 'voicing'>,
  metrics: FontMetrics,
): Anchors {
  const { bounds, points } = samples;
  const unitScale = getUnitScale(metrics);
  const center = getBoundsCenter(bounds);
  const depth = JOIN_DEPTH * unitScale;
  const tightening = STACK_TIGHTENING * unitScale;
  const clampGap = (gap: number) => clamp(gap, MIN_MARK_GAP * unitScale, MAX_MARK_GAP * unitScale);
  const bottom = { x: center.x, y: bounds.yMin + tightening };

  switch (anchorName) {
    case 'top': {
      // An acute or a grave looks centered when its foot is near the middle of the letter.
      const footX = measureCenter(samples, bounds.yMin, interpolateHeight(bounds, 0.4));
      const y = bounds.yMin - clampGap(bounds.yMin - metrics.xHeight);
      return {
        _top: { x: (center.x + footX) / 2, y },
        top: { x: center.x, y: bounds.yMax - tightening },
      };
    }
    case 'bottom':
      return { _bottom: { x: center.x, y: bounds.yMax + clampGap(-bounds.yMax) }, bottom };
    case 'center':
      return { _center: center };
    case 'cedilla':
    case 'ogonek': {
      const tip = findBestPoint(points, ({ y }) => y);
      return { [`_${anchorName}`]: { x: tip.x, y: tip.y - depth } };
    }
    case 'horn': {
      const root = findBestPoint(points, ({ x, y }) => -x - y);
      return { _horn: { x: root.x + depth, y: root.y + depth } };
    }
  }
}
