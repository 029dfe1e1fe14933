import type { Bounds, Outline, Point } from '../geometry/types';
import type { Color, GlyphId } from './types';

export interface ColorLayer {
  /** `null` is the text color. */
  readonly color: Color | null;
  readonly outline: Outline;
}

export type Anchors = Readonly<Record<string, Point>>;

export interface GlyphPart {
  readonly glyph: ResolvedGlyph;
  /** The position of the part's origin in the built glyph. */
  readonly offset: Point;
}

/** How a built glyph is made from other glyphs. */
export type Construction =
  | {
      readonly kind: 'composite';
      /** The glyph that the last mark was added to: ê for ế. */
      readonly base: ResolvedGlyph;
      /** The letter, then each mark in attachment order: e, circumflex and acute for ế. */
      readonly parts: readonly GlyphPart[];
    }
  | {
      readonly kind: 'derived';
      readonly sources: readonly ResolvedGlyph[];
      /** Whether the glyph has the origin and the advance of its first source. */
      readonly sharesSpacing: boolean;
    };

/**
 * What the grid, the previews, spacing and the export all see of a glyph. `outline`, `colorLayers`
 * and `anchors` are computed when they are first read.
 */
export interface ResolvedGlyph {
  readonly id: GlyphId;
  readonly name: string;
  readonly codePoint: number | null;
  readonly isMark: boolean;
  /** `drawn`: from its own layers or components. `built`: composed or derived from other glyphs. */
  readonly status: 'empty' | 'drawn' | 'built';
  /** 0 for a mark. */
  readonly advanceWidth: number;
  /** Closed contours without overlaps; outer contours run counter-clockwise. */
  readonly outline: Outline;
  /** Bottom to top. Empty when no visible layer has a color. */
  readonly colorLayers: readonly ColorLayer[];
  /** `null` for an empty outline. */
  readonly bounds: Bounds | null;
  /** Default anchors, overridden by moved ones. Imported ones are added beside them. */
  readonly anchors: Anchors;
  /** Set on a glyph that is built from other glyphs. */
  readonly construction?: Construction | undefined;
  /** Set on a glyph that the layout rules generate: the project's glyph whose kerning it has. */
  readonly generatedFromId?: GlyphId | undefined;
}
