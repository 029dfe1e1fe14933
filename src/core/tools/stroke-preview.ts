/**
 * The picture of a stroke while the finger moves, computed on the UI thread. It sweeps the same
 * center line as the committed outline, so the stroke does not jump when the finger lifts.
 */
import { computeCenterLine, type Disc } from '../geometry/center-line';
import { getDistance } from '../geometry/points';
import type { StrokePoint, StrokeStyle } from '../geometry/types';
import { getMinPointDistance } from './stroke-input';

function roundCoordinate(value: number): number {
  'worklet';
  return Math.round(value * 100) / 100;
}

/** Two half circles joined by lines. All capsules run in one direction, so that they unite. */
function formatCapsule(start: Disc, end: Disc): string {
  'worklet';
  const length = getDistance(start, end);
  const normalX = length === 0 ? 0 : (end.y - start.y) / length;
  const normalY = length === 0 ? -1 : (start.x - end.x) / length;
  const formatCap = ({ x, y, radius }: Disc, side: number) => {
    const offsetX = normalX * radius * side;
    const offsetY = normalY * radius * side;
    // SVG enlarges an arc's radius until it spans the chord, so 0.01 gives an exact half circle.
    const arc = `A0.01 0.01 0 0 1 ${roundCoordinate(x - offsetX)} ${roundCoordinate(y - offsetY)}`;
    return `${roundCoordinate(x + offsetX)} ${roundCoordinate(y + offsetY)}${arc}`;
  };
  return `M${formatCap(end, 1)}L${formatCap(start, -1)}Z`;
}

/** SVG path data in font units, to be filled with the nonzero rule. */
export function formatStrokePreview(
  samples: readonly StrokePoint[],
  style: StrokeStyle,
  unitScale: number,
  zoom: number,
): string {
  'worklet';
  const discs = computeCenterLine(samples, style, unitScale, getMinPointDistance(unitScale, zoom));
  if (discs.length === 1) return formatCapsule(discs[0]!, discs[0]!);
  return discs
    .slice(1)
    .map((disc, index) => formatCapsule(discs[index]!, disc))
    .join('');
}
