/**
 * Layout rules as plain data. `shapeText` interprets them for previews and the compiler serializes
 * them, so neither makes a decision of its own.
 */
import type { ResolvedGlyph } from '../font/resolved-types';
import type { FontMetrics, GlyphId, Kerning } from '../font/types';
import type { Point } from '../geometry/types';

/** GSUB lookup type 1. */
export interface SingleLookup {
  readonly type: 'single';
  readonly substitutions: ReadonlyMap<GlyphId, GlyphId>;
}

/** GSUB lookup type 2. */
export interface MultipleLookup {
  readonly type: 'multiple';
  readonly substitutions: ReadonlyMap<GlyphId, readonly GlyphId[]>;
}

/** GSUB lookup type 3. */
export interface AlternateLookup {
  readonly type: 'alternate';
  readonly alternates: ReadonlyMap<GlyphId, readonly GlyphId[]>;
}

/** GSUB lookup type 4, which skips no marks. Rules with the same first glyph are tried in array order. */
export interface LigatureLookup {
  readonly type: 'ligature';
  readonly rules: readonly {
    readonly componentIds: readonly GlyphId[];
    readonly glyphId: GlyphId;
  }[];
}

/** Applies the lookup at `lookupIndex` to one input glyph when its context matches. */
export interface ContextRule {
  /** One glyph set per position, nearest to the input first. */
  readonly backtrack: readonly ReadonlySet<GlyphId>[];
  readonly input: ReadonlySet<GlyphId>;
  readonly lookahead: readonly ReadonlySet<GlyphId>[];
  readonly lookupIndex: number;
}

/** GSUB lookup type 6, format 3, with one subtable per rule. The first matching rule applies. */
export interface ContextLookup {
  readonly type: 'context';
  readonly rules: readonly ContextRule[];
  readonly ignoresMarks: boolean;
}

export type SubstitutionLookup =
  SingleLookup | MultipleLookup | AlternateLookup | LigatureLookup | ContextLookup;

export interface SubstitutionFeature {
  readonly tag: string;
  /** The user-visible name of a stylistic set. */
  readonly label?: string;
  readonly lookupIndices: readonly number[];
}

/** GPOS lookup type 4 (`mark`) or 6 (`mkmk`), with one mark class. */
export interface AttachmentLookup {
  readonly feature: 'mark' | 'mkmk';
  /** Each attaching mark's anchor. */
  readonly markAnchors: ReadonlyMap<GlyphId, Point>;
  /** The anchor of each base (`mark`) or preceding mark (`mkmk`). */
  readonly targetAnchors: ReadonlyMap<GlyphId, Point>;
  /** When set, the lookup skips all other marks (a GDEF mark glyph set). */
  readonly markFilter?: ReadonlySet<GlyphId>;
}

export interface LineMetrics {
  /** The font's ascender and descender, extended to the tallest stack of marks. */
  readonly ascender: number;
  readonly descender: number;
  readonly lineGap: number;
  /** The vertical extent of all outlines and stacked marks. */
  readonly yMax: number;
  readonly yMin: number;
}

/** `glyphs`, `attachmentLookups` and `lineMetrics` visit every glyph when they are first read. */
export interface LayoutRules {
  /** In glyph order, generated glyphs included: `.notdef`, then the space, then the rest. */
  readonly glyphs: readonly ResolvedGlyph[];
  readonly findGlyph: (glyphId: GlyphId) => ResolvedGlyph | undefined;
  readonly characterMap: ReadonlyMap<number, GlyphId>;
  /** OpenType script tags in use, such as `DFLT` and `latn`. */
  readonly scriptTags: readonly string[];
  /** In application order. */
  readonly substitutionLookups: readonly SubstitutionLookup[];
  readonly substitutionFeatures: readonly SubstitutionFeature[];
  /** Kerning skips marks. */
  readonly kerning: Kerning;
  /** In application order; a later attachment of a mark replaces an earlier one. */
  readonly attachmentLookups: readonly AttachmentLookup[];
  readonly lineMetrics: LineMetrics;
  readonly metrics: FontMetrics;
}

export interface ShapedGlyph {
  /** `null` when the font does not map the character; previews show `text` as a placeholder. */
  readonly glyph: ResolvedGlyph | null;
  /** The characters that produced this glyph. */
  readonly text: string;
  /** The UTF-16 index of the glyph's cluster in the input. */
  readonly cluster: number;
  /** The glyph origin relative to the start of the run, in font units. */
  readonly x: number;
  readonly y: number;
  /** Includes `kerning`. */
  readonly advance: number;
  /** The kerning between this glyph and the next one that is not a mark. */
  readonly kerning: number;
}

/** Overrides by feature tag. Without one, ccmp, liga, calt, kern, mark and mkmk are on. */
export type FeatureSwitches = Readonly<Record<string, boolean>>;
