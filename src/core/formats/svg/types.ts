import type { GlyphDefinition } from '../../font/create-glyph';
import type { Color } from '../../font/types';
import type { PathStrokeStyle } from '../../geometry/stroke-path';
import type { Bounds, Contour, Transform } from '../../geometry/types';

/** The fill or the stroke of one element. */
export interface Paint {
  /** In the element's own coordinates. */
  readonly contours: readonly Contour[];
  /** From the element's coordinates to the root's. */
  readonly transform: Transform;
  /** Of `contours` in root coordinates, without the stroke width. */
  readonly bounds: Bounds;
  readonly color: Color;
  readonly fillRule: 'nonzero' | 'evenodd';
  /** `null` for a fill. */
  readonly stroke: PathStrokeStyle | null;
  /** The clip paths and masks of the element and of its ancestors. */
  readonly clips: readonly Clip[];
}

/** A region built in order: each paint is added, or removed if it is dark in a luminance mask. */
export interface Clip {
  readonly paints: readonly Paint[];
  readonly usesLuminance: boolean;
}

/** A visible element. A shape has `paints`, and a container has `children`. */
export interface SceneNode {
  readonly name: string | null;
  readonly paints: readonly Paint[];
  readonly children: readonly SceneNode[];
}

export type UnsupportedContent = 'text' | 'image';

export interface Scene {
  readonly root: SceneNode;
  readonly viewBox: Bounds | null;
  readonly unsupportedContent: readonly UnsupportedContent[];
}

export interface PaintPosition {
  /** The position in the document's painting order. */
  readonly paintIndex: number;
  /** Equal for the paints of one element, and for those of a group without subgroups. */
  readonly partIndex: number;
}

export type IndexedPaint = Paint & PaintPosition;

/** One outer contour with its counters, in root coordinates. */
export interface ArtworkShape extends PaintPosition {
  readonly contours: readonly Contour[];
  readonly bounds: Bounds;
  /** `null` is the text color. */
  readonly color: Color | null;
}

/** The drawing for one glyph, in root coordinates with y down. */
export interface Artwork {
  /** An existing or new glyph; `null` if the drawing has no name. */
  readonly target: GlyphDefinition | null;
  readonly shapes: readonly ArtworkShape[];
  readonly bounds: Bounds;
  /** Whether an earlier drawing of the document has the same target. */
  readonly isDuplicate: boolean;
  /** Artworks in one row share a baseline. */
  readonly rowIndex: number;
}

export interface SvgImport {
  /** In reading order. */
  readonly artworks: readonly Artwork[];
  readonly unsupportedContent: readonly UnsupportedContent[];
}
