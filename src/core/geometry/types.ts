/** The one outline representation. Coordinates are font units with y up. */

export interface Point {
  readonly x: number;
  readonly y: number;
}

export interface ContourPoint extends Point {
  readonly type: 'on' | 'offCubic';
  /** Set on an on-curve point whose handles stay collinear while it is edited. */
  readonly smooth?: boolean;
}

/**
 * `points` starts with an on-curve point. Between two on-curve points lie no off-curve points
 * (a line) or two (a cubic). A closed contour does not repeat its first point: trailing off-curve
 * points are the handles of the closing segment.
 */
export interface Contour {
  readonly closed: boolean;
  readonly points: readonly ContourPoint[];
}

/**
 * Contours filled together with the nonzero rule. Boolean operations return outlines without
 * overlaps, with outer contours counter-clockwise and counters clockwise.
 */
export type Outline = readonly Contour[];

export interface Bounds {
  readonly xMin: number;
  readonly yMin: number;
  readonly xMax: number;
  readonly yMax: number;
}

/** An affine transform in SVG order: x' = a x + c y + e, y' = b x + d y + f. */
export type Transform = readonly [a: number, b: number, c: number, d: number, e: number, f: number];

export type BooleanOperation = 'unite' | 'subtract' | 'intersect' | 'exclude';

/** One touch sample of a stroke. `pressure` is in 0..1 and is absent without a stylus. */
export interface StrokePoint extends Point {
  readonly pressure?: number;
}

export interface StrokeStyle {
  /** Stroke width in units per 1000 em, in 1..200. */
  readonly size: number;
  /** Fraction of the stroke length that narrows, in 0..1. */
  readonly taper: number;
  /** In 0..1. */
  readonly smoothing: number;
}
