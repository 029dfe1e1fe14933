import type { Contour, ContourPoint, Outline } from '../../geometry/types';

/** Fewer points enclose no area. */
export const MIN_CONTOUR_POINT_COUNT = 3;

function roundPoint({ x, y, type }: ContourPoint): ContourPoint {
  return { x: Math.round(x), y: Math.round(y), type };
}

function roundContour({ points }: Contour): Contour {
  // Hermes fills an array of known length several times faster than it pushes onto one.
  const rounded = new Array<ContourPoint>(points.length);
  let count = 0;
  const first = roundPoint(points[0]!);
  let start = first;
  for (let index = 0; index < points.length;) {
    const isCubic = points[index + 1]?.type === 'offCubic';
    const endIndex = index + (isCubic ? 3 : 1);
    const end = endIndex < points.length ? roundPoint(points[endIndex]!) : first;
    const hasLength = end.x !== start.x || end.y !== start.y;
    if (isCubic) {
      const control1 = roundPoint(points[index + 1]!);
      const control2 = roundPoint(points[index + 2]!);
      // A cubic that returns to its start is a loop when its handles span an area.
      const isLoop =
        !hasLength &&
        (control1.x - end.x) * (control2.y - end.y) !== (control1.y - end.y) * (control2.x - end.x);
      if (hasLength || isLoop) {
        rounded[count++] = start;
        rounded[count++] = control1;
        rounded[count++] = control2;
      }
    } else if (hasLength) {
      rounded[count++] = start;
    }
    start = end;
    index = endIndex;
  }
  rounded.length = count;
  return { closed: true, points: rounded };
}

/** Rounds absolute coordinates, and removes the segments and contours that this collapses. */
export function roundOutline(outline: Outline): Outline {
  return outline.map(roundContour).filter(({ points }) => points.length >= MIN_CONTOUR_POINT_COUNT);
}
