/** Data kept from an imported desktop source, so that a UFO export matches that source. */
import type { Point } from '../geometry/types';

export const SOURCE_POINT_TYPES = ['move', 'line', 'curve', 'qcurve', 'offcurve'] as const;

/** A point as in a UFO: `type` names the segment that ends at it. */
export interface SourcePoint extends Point {
  readonly type: (typeof SOURCE_POINT_TYPES)[number];
  readonly smooth?: boolean;
}

/**
 * How a source contour differs from the model's. A number counts the off-curve points (0 to 2)
 * that precede its first node. A contour that the model cannot hold point for point, such as a
 * quadratic one, keeps its source points.
 */
export type ContourSource = number | readonly SourcePoint[];

export interface GlyphSource {
  /** The glyph name in the source, which need not be a valid production name. */
  readonly name: string;
  /** By contour index. Absent when every entry would be 0. */
  readonly contours?: readonly ContourSource[];
  /** The stored anchors that the user added, which the source did not have. */
  readonly addedAnchorNames?: readonly string[];
  /** Further characters that map to this glyph, as `a` does to `A` in a capitals-only font. */
  readonly extraCodePoints?: readonly number[];
  /** The source does not export this glyph; its code points are kept here and are not mapped. */
  readonly skippedExport?: { readonly codePoints: readonly number[] };
}

/** Design coordinates by axis name. */
export type DesignLocation = Readonly<Record<string, number>>;

/** `minimum`, `default`, `maximum` and `values` are user coordinates. */
export interface DesignAxis {
  readonly name: string;
  readonly tag: string;
  readonly minimum: number;
  readonly default: number;
  readonly maximum: number;
  /** Present on a discrete axis. */
  readonly values?: readonly number[];
  /** Pairs of a user coordinate and its design coordinate; empty when they are equal. */
  readonly map: readonly (readonly [user: number, design: number])[];
}

export interface DesignInstance {
  readonly styleName: string;
  readonly location: DesignLocation;
}

export interface DesignCondition {
  readonly axisName: string;
  readonly minimum: number | null;
  readonly maximum: number | null;
}

export interface DesignRule {
  readonly name: string;
  /** The rule applies where all conditions of any one set hold. */
  readonly conditionSets: readonly (readonly DesignCondition[])[];
  /** Pairs of source glyph names. */
  readonly substitutions: readonly (readonly [name: string, replacement: string])[];
}

export interface Designspace {
  /** The file name without its extension; equal in the masters of one designspace. */
  readonly name: string;
  readonly axes: readonly DesignAxis[];
  readonly instances: readonly DesignInstance[];
  readonly rules: readonly DesignRule[];
}

/** Present on a style that was imported as a master of a designspace. */
export interface FontSource {
  readonly designspace: Designspace;
  readonly location: DesignLocation;
}
