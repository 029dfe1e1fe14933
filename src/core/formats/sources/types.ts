/** What the UFO and Glyphs readers produce: one master in UFO terms, with its source names. */
import type { FontSource, SourcePoint } from '../../font/source-types';
import type { FontInfo, FontMetrics } from '../../font/types';
import type { Point, Transform } from '../../geometry/types';
import type { Task } from '../../runtime/task';
import type { ImportNotes } from './import-notes';

export const LEFT_GROUP_PREFIX = 'public.kern1.';
export const RIGHT_GROUP_PREFIX = 'public.kern2.';

/** An open contour starts with a `move` point. */
export type SourceContour = readonly SourcePoint[];

export interface SourceComponent {
  readonly baseName: string;
  readonly transform: Transform;
  /** In a Glyphs file, the anchor that the user chose to attach the component to, such as `top_2`. */
  readonly anchorName?: string;
}

export interface SourceAnchor extends Point {
  readonly name: string;
}

export interface SourceGlyph {
  readonly name: string;
  readonly productionName: string | undefined;
  readonly codePoints: readonly number[];
  readonly advanceWidth: number;
  readonly isExported: boolean;
  /** Whether the source classifies the glyph as a mark; `undefined` when it does not say. */
  readonly isMark: boolean | undefined;
  readonly contours: readonly SourceContour[];
  readonly components: readonly SourceComponent[];
  readonly anchors: readonly SourceAnchor[];
}

/** Each side is a glyph name, or a group name with its prefix. */
export type SourceKerningPair = readonly [left: string, right: string, value: number];

export interface SourceFont {
  readonly info: FontInfo;
  readonly metrics: { readonly [Key in keyof FontMetrics]: number | undefined };
  readonly weightClass: number | undefined;
  /** Degrees counter-clockwise from the vertical. */
  readonly italicAngle: number;
  /** In the source's glyph order. */
  readonly glyphs: readonly SourceGlyph[];
  /** Glyph names by group name, which starts with `LEFT_GROUP_PREFIX` or `RIGHT_GROUP_PREFIX`. */
  readonly kerningGroups: ReadonlyMap<string, readonly string[]>;
  readonly kerningPairs: readonly SourceKerningPair[];
  /** In the OpenType feature file syntax, with includes expanded. */
  readonly featureCode: string;
}

/** A master whose names are known and whose glyphs are not read yet. */
export interface SourceMaster {
  readonly familyName: string;
  readonly styleName: string;
  /** The UFO or Glyphs file that holds the master, without its directory. */
  readonly fileName: string;
  readonly glyphCount: number;
  readonly source: FontSource | undefined;
  readonly readFont: (notes: ImportNotes) => Task<SourceFont>;
}
