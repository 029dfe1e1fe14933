/**
 * A voicing mark hangs by its lower left corner. The base's anchor has no ink above it and to its
 * right, so a mark of any size stays clear of the letter.
 */
import type { Bounds, Point } from '../../geometry/types';
import type { Anchors } from '../resolved-types';
import type { FontMetrics } from '../types';
import { getUnitScale } from '../units';
import { getKanaFrame } from './guides';
import { findBestPoint, measureRegion, type OutlineSamples } from './outline-samples';

/** Units per 1000 em. */
const CLEARANCE = 30;
const TYPICAL_MARK_SIZE = 200;
const SEARCH_STEP = 25;
const SEARCH_STEP_COUNT = 24;
/** Leaving the frame costs this many times as much as moving the same distance inside it. */
const OVERFLOW_WEIGHT = 3;

export function computeKanaBaseAnchors(samples: OutlineSamples, metrics: FontMetrics): Anchors {
  const { bounds } = samples;
  const unitScale = getUnitScale(metrics);
  const clearance = CLEARANCE * unitScale;
  const markSize = TYPICAL_MARK_SIZE * unitScale;
  const frame = getKanaFrame(metrics).outer;
  const limit = { x: frame.xMax - markSize, y: frame.yMax - markSize };
  const ideal = {
    x: Math.min(bounds.xMax - markSize / 2, limit.x),
    y: Math.min(bounds.yMax - markSize / 2, limit.y),
  };

  const candidates: Point[] = [{ x: bounds.xMax + clearance, y: ideal.y }];
  for (let step = 1; step <= SEARCH_STEP_COUNT; step++) {
    const x = bounds.xMax + clearance - step * SEARCH_STEP * unitScale;
    const inkTop = measureRegion(samples, (point) => point.x > x - clearance).yMax;
    candidates.push({ x, y: Math.max(ideal.y, inkTop + clearance) });
  }
  const getCost = ({ x, y }: Point) =>
    Math.abs(x - ideal.x) +
    Math.abs(y - ideal.y) +
    OVERFLOW_WEIGHT * (Math.max(0, x - limit.x) + Math.max(0, y - limit.y));
  return { voicing: findBestPoint(candidates, (candidate) => -getCost(candidate)) };
}

export function computeVoicingMarkAnchors(bounds: Bounds): Anchors {
  return { _voicing: { x: bounds.xMin, y: bounds.yMin } };
}
