/**
 * The slant of one glyph as dx / dy. Each glyph is measured alone: handwriting varies from letter
 * to letter, and a font-wide value would make every glyph depend on every other.
 */
import { clamp } from '../../runtime/clamp';
import { interpolateHeight, measureCenter, type OutlineSamples } from './outline-samples';

const MIN_SLOPE = -0.25;
const MAX_SLOPE = 0.45;
/** The steepest and the flattest edges, by this share of the total height each, are ignored. */
const TRIMMED_FRACTION = 0.25;

function clampSlope(slope: number): number {
  return clamp(slope, MIN_SLOPE, MAX_SLOPE);
}

/** The trimmed mean slope of the edges above the baseline, weighted by their heights. */
export function measureStemSlope({ polygons }: OutlineSamples): number {
  const edges: { slope: number; height: number }[] = [];
  let totalHeight = 0;
  for (const polygon of polygons) {
    let start = polygon[polygon.length - 1]!;
    for (const end of polygon) {
      const height = Math.abs(Math.max(end.y, 0) - Math.max(start.y, 0));
      if (height > 0) edges.push({ slope: (end.x - start.x) / (end.y - start.y), height });
      totalHeight += height;
      start = end;
    }
  }
  if (totalHeight === 0) return 0;
  edges.sort((first, second) => first.slope - second.slope || first.height - second.height);
  const windowStart = totalHeight * TRIMMED_FRACTION;
  const windowEnd = totalHeight - windowStart;
  let position = 0;
  let weightedSum = 0;
  for (const { slope, height } of edges) {
    const weight = Math.min(position + height, windowEnd) - Math.max(position, windowStart);
    if (weight > 0) weightedSum += slope * weight;
    position += height;
  }
  return clampSlope(weightedSum / (windowEnd - windowStart));
}

/** The slope from the center of the lowest quarter to that of the highest, for letters like z. */
export function measureAxisSlope(samples: OutlineSamples): number {
  const { bounds } = samples;
  const height = bounds.yMax - bounds.yMin;
  if (height === 0) return 0;
  const bottomX = measureCenter(samples, bounds.yMin, interpolateHeight(bounds, 0.25));
  const topX = measureCenter(samples, interpolateHeight(bounds, 0.75), bounds.yMax);
  return clampSlope((topX - bottomX) / (0.75 * height));
}
