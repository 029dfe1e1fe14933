import type { Bounds, Outline } from '../geometry/types';

export const FONT_FORMATS = ['otf', 'ttf', 'woff', 'woff2'] as const;

export type FontFormat = (typeof FONT_FORMATS)[number];

export interface CompileOptions {
  readonly format: FontFormat;
  readonly includesColor: boolean;
  /** Milliseconds since the Unix epoch; the font's modification date. */
  readonly timestamp: number;
}

export interface CompiledFont {
  readonly bytes: Uint8Array;
  readonly fileName: string;
  readonly mimeType: string;
  readonly postScriptName: string;
  readonly fullName: string;
  readonly uniqueId: string;
  /** The number of the user's glyphs that have an outline. */
  readonly glyphCount: number;
}

/** One entry of the glyph order: a glyph of the layout rules, or a color layer. */
export interface ExportGlyph {
  readonly name: string;
  readonly advanceWidth: number;
  readonly outline: Outline;
}

/** A glyph as written, after rounding. */
export interface GlyphMetrics {
  readonly advanceWidth: number;
  /** Integers; `null` for an empty glyph. */
  readonly bounds: Bounds | null;
}

/** Table data by tag. */
export type FontTables = Readonly<Record<string, Uint8Array>>;
