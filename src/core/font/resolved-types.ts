import type { Bounds, Outline, Point } from '../geometry/types';
import type { Color, GlyphId } from './types';

export interface ColorLayer {
  /** `null` is the text color. */
  readonly color: Color | null;
  readonly outline: Outline;
}

/** What the grid, the previews, spacing and the export all see of a glyph. */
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
  /** Default anchors, overridden by the stored ones. */
  readonly anchors: Readonly<Record<string, Point>>;
}
