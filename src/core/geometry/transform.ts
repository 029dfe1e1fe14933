import { reverseContour } from './segments';
import type { Contour, ContourPoint, Outline, Point, Transform } from './types';

export const IDENTITY_TRANSFORM: Transform = [1, 0, 0, 1, 0, 0];

const ORIGIN: Point = { x: 0, y: 0 };

export function createTranslation(deltaX: number, deltaY: number): Transform {
  return [1, 0, 0, 1, deltaX, deltaY];
}

/** A negative factor flips around `center`. */
export function createScaling(scaleX: number, scaleY: number, center = ORIGIN): Transform {
  return [scaleX, 0, 0, scaleY, center.x * (1 - scaleX), center.y * (1 - scaleY)];
}

/** Counter-clockwise with y up. */
export function createRotation(radians: number, center = ORIGIN): Transform {
  const cosine = Math.cos(radians);
  const sine = Math.sin(radians);
  const deltaX = center.x - cosine * center.x + sine * center.y;
  const deltaY = center.y - sine * center.x - cosine * center.y;
  return [cosine, sine, -sine, cosine, deltaX, deltaY];
}

/** Moves each point right by `slope` times its height above `pivotY`. */
export function createShear(slope: number, pivotY = 0): Transform {
  return [1, 0, slope, 1, -slope * pivotY, 0];
}

/** The transform that applies `first` and then `second`. */
export function composeTransforms(first: Transform, second: Transform): Transform {
  const [a1, b1, c1, d1, e1, f1] = first;
  const [a2, b2, c2, d2, e2, f2] = second;
  return [
    a2 * a1 + c2 * b1,
    b2 * a1 + d2 * b1,
    a2 * c1 + c2 * d1,
    b2 * c1 + d2 * d1,
    a2 * e1 + c2 * f1 + e2,
    b2 * e1 + d2 * f1 + f2,
  ];
}

/** The factor by which `transform` scales areas; negative when it mirrors. */
export function getDeterminant(transform: Transform): number {
  return transform[0] * transform[3] - transform[1] * transform[2];
}

export function invertTransform(transform: Transform): Transform {
  const [a, b, c, d, e, f] = transform;
  const determinant = getDeterminant(transform);
  if (determinant === 0) {
    throw new Error(`transform must be invertible, received [${transform.join(', ')}]`);
  }
  return [
    d / determinant,
    -b / determinant,
    -c / determinant,
    a / determinant,
    (c * f - d * e) / determinant,
    (b * e - a * f) / determinant,
  ];
}

export function transformPoint({ x, y }: Point, transform: Transform): Point {
  return {
    x: transform[0] * x + transform[2] * y + transform[4],
    y: transform[1] * x + transform[3] * y + transform[5],
  };
}

/** Keeps the order of the points, so a mirroring `transform` changes the contour's direction. */
export function transformContour(contour: Contour, transform: Transform): Contour {
  const [a, b, c, d, e, f] = transform;
  const points = contour.points.map((point): ContourPoint => {
    const x = a * point.x + c * point.y + e;
    const y = b * point.x + d * point.y + f;
    return point.smooth ? { x, y, type: point.type, smooth: true } : { x, y, type: point.type };
  });
  return { closed: contour.closed, points };
}

/** Keeps each contour's direction: a mirroring `transform` also reverses the points. */
export function transformOutline(outline: Outline, transform: Transform): Contour[] {
  const contours = outline.map((contour) => transformContour(contour, transform));
  return getDeterminant(transform) < 0 ? contours.map(reverseContour) : contours;
}

export function translateOutline(outline: Outline, deltaX: number, deltaY: number): Outline {
  if (deltaX === 0 && deltaY === 0) return outline;
  return transformOutline(outline, createTranslation(deltaX, deltaY));
}
