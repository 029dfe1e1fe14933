/** Refuses tangled drawings before overlap removal, whose time grows with the number of crossings. */
import { doBoundsOverlap, getPointBounds } from '../../geometry/bounds';
import { listSegments } from '../../geometry/segments';
import { transformContour } from '../../geometry/transform';
import type { Bounds } from '../../geometry/types';
import type { Task } from '../../runtime/task';
import {
  createComplexityError,
  MAX_CROSSINGS_PER_DOCUMENT,
  MAX_CROSSINGS_PER_GROUP,
} from './limits';
import type { PaintGroup } from './paint-groups';
import type { Paint } from './types';

/** A segment touches its neighbors, and their copies in a stroke, an outline or a shadow. */
const FREE_OVERLAPS_PER_SEGMENT = 10;
const COMPARISONS_PER_STEP = 10_000;
const MAX_COMPARISON_COUNT = 30_000_000;

function listSegmentBounds({ contours, transform }: Paint): Bounds[] {
  return contours
    .flatMap((contour) => listSegments(transformContour(contour, transform)))
    .map((segment) => {
      const handles = segment.kind === 'cubic' ? [segment.control1, segment.control2] : [];
      return getPointBounds([segment.start, segment.end, ...handles])!;
    });
}

/** Estimates crossings as the pairs of segments whose bounds overlap. Stops above `maxCount`. */
function* countCrossings(paints: readonly Paint[], maxCount: number): Task<number> {
  const segmentBounds: Bounds[] = [];
  for (const paint of paints) {
    yield 0;
    for (const bounds of listSegmentBounds(paint)) segmentBounds.push(bounds);
  }
  segmentBounds.sort((first, second) => first.xMin - second.xMin);

  let count = -FREE_OVERLAPS_PER_SEGMENT * segmentBounds.length;
  let comparisonCount = 0;
  for (let index = 0; index < segmentBounds.length && count <= maxCount; index++) {
    const bounds = segmentBounds[index]!;
    for (let later = index + 1; (segmentBounds[later]?.xMin ?? Infinity) <= bounds.xMax; later++) {
      if (doBoundsOverlap(bounds, segmentBounds[later]!)) count += 1;
      if (++comparisonCount % COMPARISONS_PER_STEP === 0) yield 0;
    }
    if (comparisonCount > MAX_COMPARISON_COUNT) throw createComplexityError();
  }
  return Math.max(count, 0);
}

export function* checkCrossings(groups: readonly PaintGroup[]): Task<void> {
  let documentCount = 0;
  for (const { paints } of groups) {
    const clips = new Set(paints.flatMap((paint) => paint.clips));
    // Frames repeat one clip for each letter, so clips do not count as crossing one another.
    for (const paintList of [paints, ...Array.from(clips, (clip) => clip.paints)]) {
      const count = yield* countCrossings(paintList, MAX_CROSSINGS_PER_GROUP);
      documentCount += count;
      if (count > MAX_CROSSINGS_PER_GROUP || documentCount > MAX_CROSSINGS_PER_DOCUMENT) {
        throw createComplexityError();
      }
    }
  }
}
