import type { Point } from './types';

export interface Disc extends Point {
  readonly radius: number;
}

/**
 * Douglas-Peucker decimation in (x, y, radius): the dropped discs lie within `tolerance` of the
 * linear interpolation of the kept ones. The first and the last are always kept.
 */
export function decimateDiscs(discs: readonly Disc[], tolerance: number): Disc[] {
  'worklet';
  const kept = discs.slice(0, 1);
  const pendingEndIndexes = discs.length > 1 ? [discs.length - 1] : [];
  let startIndex = 0;
  while (pendingEndIndexes.length > 0) {
    const endIndex = pendingEndIndexes[pendingEndIndexes.length - 1]!;
    const { x, y, radius } = discs[startIndex]!;
    const end = discs[endIndex]!;
    const chordX = end.x - x;
    const chordY = end.y - y;
    const chordRadius = end.radius - radius;
    const squaredLength = chordX * chordX + chordY * chordY + chordRadius * chordRadius || 1;
    let farthestIndex = -1;
    let largestSquaredError = tolerance * tolerance;
    for (let index = startIndex + 1; index < endIndex; index++) {
      const disc = discs[index]!;
      const deltaX = disc.x - x;
      const deltaY = disc.y - y;
      const deltaRadius = disc.radius - radius;
      const projected =
        (deltaX * chordX + deltaY * chordY + deltaRadius * chordRadius) / squaredLength;
      const t = projected < 0 ? 0 : projected > 1 ? 1 : projected;
      const errorX = deltaX - t * chordX;
      const errorY = deltaY - t * chordY;
      const errorRadius = deltaRadius - t * chordRadius;
      const squaredError = errorX * errorX + errorY * errorY + errorRadius * errorRadius;
      if (squaredError > largestSquaredError) {
        largestSquaredError = squaredError;
        farthestIndex = index;
      }
    }
    if (farthestIndex >= 0) {
      pendingEndIndexes.push(farthestIndex);
    } else {
      kept.push(end);
      startIndex = endIndex;
      pendingEndIndexes.pop();
    }
  }
  return kept;
}
