/**
 * The font model of format version 1. Every value is immutable, JSON-serializable data. An edit
 * returns a new font that shares its unchanged parts, so identity comparison detects changes.
 */
import type { CharacterSetId } from '../characters/types';
import type { BooleanOperation, Contour, Point, StrokeStyle, Transform } from '../geometry/types';
import type { FontSource, GlyphSource } from './source-types';

export type ProjectId = string;
/** `g` followed by a decimal number; unique within a font. */
export type GlyphId = string;
/** `@` followed by a decimal number, so that it never equals a glyph ID. */
export type KerningClassId = string;
/** `#RRGGBBAA` in upper case. */
export type Color = string;

/** A separately selectable part of a layer: an outer contour with its counters, or one open path. */
export interface Shape {
  readonly contours: readonly Contour[];
}

/** `none` unites in the flattened outline and stays a separate layer in a color font. */
export type BooleanMode = 'none' | BooleanOperation;

export interface Layer {
  /** Unique within its glyph. Layer n is labelled "Layer n". */
  readonly id: number;
  readonly isVisible: boolean;
  /** `null` is the text color. */
  readonly color: Color | null;
  readonly booleanMode: BooleanMode;
  /** Each shape is filled with the nonzero rule, and the layer is their union. */
  readonly shapes: readonly Shape[];
}

export interface Component {
  readonly glyphId: GlyphId;
  readonly transform: Transform;
}

export type GlyphKind = 'base' | 'ligature' | 'alternate';

/**
 * `automatic`: automatic spacing sets the side bearing after the drawing changes.
 * `manual`: the user or an imported file set it, and only an explicit Auto space changes it.
 */
export type SideBearingMode = 'automatic' | 'manual';

export interface Glyph {
  readonly id: GlyphId;
  /** The production name; unique within the font. */
  readonly name: string;
  readonly codePoint: number | null;
  readonly kind: GlyphKind;
  /** A combining mark: exported with an advance of 0 and attached by anchors. */
  readonly isMark: boolean;
  readonly advanceWidth: number;
  readonly leftSideBearingMode: SideBearingMode;
  readonly rightSideBearingMode: SideBearingMode;
  /** Bottom to top; never empty. */
  readonly layers: readonly Layer[];
  readonly components: readonly Component[];
  /**
   * Moved or imported anchors by name; the others derive from the outline. A mark's `_top`
   * attaches to a base's `top`.
   */
  readonly anchors: Readonly<Record<string, Point>>;
  /** In a glyph built from a base and marks: the user's shift of each mark, by the mark's ID. */
  readonly markOffsets: Readonly<Record<GlyphId, Point>>;
  readonly source?: GlyphSource;
}

export interface FontMetrics {
  readonly unitsPerEm: number;
  readonly ascender: number;
  readonly descender: number;
  readonly xHeight: number;
  readonly capHeight: number;
  readonly lineGap: number;
}

export interface FontInfo {
  /** Such as `1.000`. */
  readonly version: string;
  readonly designer: string;
  readonly copyright: string;
  readonly license: string;
  readonly licenseUrl: string;
}

/** The position in a pair: `left` is the first glyph. */
export type KerningSide = 'left' | 'right';

/** A glyph is in at most one class per side. */
export interface KerningClass {
  readonly id: KerningClassId;
  readonly name: string;
  readonly side: KerningSide;
  readonly glyphIds: readonly GlyphId[];
  /** Auto kern replaces its own classes on each run and keeps manual ones. */
  readonly origin: 'manual' | 'automatic';
}

export type KerningKey = GlyphId | KerningClassId;

export interface KerningPair {
  readonly value: number;
  readonly origin: 'manual' | 'automatic';
  /** Auto kern never changes a locked pair. */
  readonly isLocked: boolean;
}

export type KerningRow = Readonly<Record<KerningKey, KerningPair>>;

export interface Kerning {
  readonly classes: readonly KerningClass[];
  /** `pairs[left][right]`. Precedence: glyph-glyph, glyph-class, class-glyph, class-class. */
  readonly pairs: Readonly<Record<KerningKey, KerningRow>>;
}

export interface Ligature {
  /** 2 to 8 glyphs. */
  readonly componentIds: readonly GlyphId[];
  readonly glyphId: GlyphId;
}

export interface AlternateList {
  readonly baseId: GlyphId;
  readonly alternateIds: readonly GlyphId[];
}

export interface StylisticSet {
  /** 1 to 20, exported as ss01 to ss20. */
  readonly number: number;
  readonly label: string;
  /** Replacement glyph by base glyph. */
  readonly substitutions: Readonly<Record<GlyphId, GlyphId>>;
}

export interface Features {
  /** Exported as `liga`. */
  readonly ligatures: readonly Ligature[];
  /** Exported as `salt`. */
  readonly alternates: readonly AlternateList[];
  readonly stylisticSets: readonly StylisticSet[];
  /** "Vary letters": exported as `calt`, which cycles through each base and its alternates. */
  readonly cyclesAlternates: boolean;
}

export interface AutoSpacingSettings {
  readonly method: 'optical' | 'classic';
  /** Units per 1000 em. */
  readonly targetGap: number;
  /** In 0..1. */
  readonly kerningStrength: number;
}

/** Per-project preferences. They do not affect the exported font and are not undoable. */
export interface ProjectSettings {
  readonly brush: StrokeStyle;
  readonly isPencilSmoothed: boolean;
  /** Units per 1000 em. */
  readonly eraserSize: number;
  readonly isSnappingEnabled: boolean;
  readonly isTemplateVisible: boolean;
  /** The style of the same family that is shown faintly behind the drawing. */
  readonly backgroundStyleId: ProjectId | null;
  /** Keeps "This pair only" switched on across sessions. */
  readonly isPairOnlyLocked: boolean;
  readonly autoSpacing: AutoSpacingSettings;
  /** The character at which Quick draw resumes. */
  readonly quickDrawCodePoint: number | null;
  readonly evensOutSizes: boolean;
}

/** One style of a family; the app calls it a project. */
export interface Font {
  readonly id: ProjectId;
  /** Equal in linked styles. */
  readonly familyId: string;
  readonly familyName: string;
  readonly styleName: string;
  /** 1 to 1000; 400 is regular and 700 is bold. */
  readonly weightClass: number;
  /** Degrees counter-clockwise from the vertical, as in the `post` table: italics are negative. */
  readonly italicAngle: number;
  /** Milliseconds since the Unix epoch. */
  readonly createdAt: number;
  /** Milliseconds since the Unix epoch; the store sets it on each edit. */
  readonly updatedAt: number;
  readonly characterSets: readonly CharacterSetId[];
  readonly sampleText: string;
  readonly info: FontInfo;
  readonly metrics: FontMetrics;
  readonly glyphs: Readonly<Record<GlyphId, Glyph>>;
  readonly kerning: Kerning;
  readonly features: Features;
  readonly settings: ProjectSettings;
  /** The number in the next glyph ID. It only grows, so a deleted glyph's ID is never reused. */
  readonly nextGlyphNumber: number;
  readonly source?: FontSource;
}

export type FontEdit = (font: Font) => Font;
