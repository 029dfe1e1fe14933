import type { ResolvedGlyph } from '../../font/resolved-types';
import { uniteBounds } from '../../geometry/bounds';
import type { Bounds } from '../../geometry/types';
import { layoutParagraph, type ShapedLine } from '../../shaping/layout-paragraph';
import { shapeText } from '../../shaping/shape-text';
import type { LayoutRules } from '../../shaping/types';

/** Long text wraps into a block about this many times as wide as it is tall. */
const ASPECT_RATIO = 2;
const MIN_WRAP_WIDTH_EM = 8;
const MIN_LINE_HEIGHT_EM = 1.2;
const MARGIN_EM = 0.5;

const ALIGNMENT_RATIOS = { left: 0, center: 0.5, right: 1 };

export type TextAlignment = keyof typeof ALIGNMENT_RATIOS;

export interface PlacedGlyph {
  readonly glyph: ResolvedGlyph;
  /** The glyph origin, in font units with y up. */
  readonly x: number;
  readonly y: number;
  /** Of the placed outline. */
  readonly bounds: Bounds;
}

export interface TextImage {
  /** The glyphs that have an outline, in reading order. */
  readonly glyphs: readonly PlacedGlyph[];
  /** The outlines with a margin around them; `null` when there is nothing to show. */
  readonly frame: Bounds | null;
  /** The characters that the font lacks, each once. The image leaves them out. */
  readonly missingCharacters: readonly string[];
}

function positionLine(line: ShapedLine, originX: number, originY: number): PlacedGlyph[] {
  return line.glyphs.flatMap(({ glyph, ...position }) => {
    if (!glyph?.bounds) return [];
    const x = originX + position.x;
    const y = originY + position.y;
    const { xMin, yMin, xMax, yMax } = glyph.bounds;
    return {
      glyph,
      x,
      y,
      bounds: { xMin: x + xMin, yMin: y + yMin, xMax: x + xMax, yMax: y + yMax },
    };
  });
}

function getFrame(glyphs: readonly PlacedGlyph[], margin: number): Bounds | null {
  const ink = glyphs.reduce<Bounds | null>((sum, { bounds }) => uniteBounds(sum, bounds), null);
  return (
    ink && {
      xMin: Math.floor(ink.xMin - margin),
      yMin: Math.floor(ink.yMin - margin),
      xMax: Math.ceil(ink.xMax + margin),
      yMax: Math.ceil(ink.yMax + margin),
    }
  );
}

function listMissingCharacters(rules: LayoutRules, text: string): string[] {
  const missingGlyphs = shapeText(rules, text).filter(
    (shaped) => shaped.glyph === null && shaped.text.trim() !== '',
  );
  return [...new Set(missingGlyphs.map((shaped) => shaped.text))];
}

export function layoutTextImage(
  rules: LayoutRules,
  message: string,
  alignment: TextAlignment,
): TextImage {
  const { unitsPerEm } = rules.metrics;
  const { ascender, descender, lineGap } = rules.lineMetrics;
  const lineHeight = Math.max(ascender - descender + lineGap, MIN_LINE_HEIGHT_EM * unitsPerEm);
  const missingCharacters = listMissingCharacters(rules, message);
  const text = missingCharacters.reduce(
    (rest, character) => rest.split(character).join(''),
    message,
  );
  const textWidth = layoutParagraph(rules, text, Infinity).reduce(
    (sum, line) => sum + line.width,
    0,
  );
  const wrapWidth = Math.max(
    Math.sqrt(textWidth * lineHeight * ASPECT_RATIO),
    MIN_WRAP_WIDTH_EM * unitsPerEm,
  );
  const glyphs = layoutParagraph(rules, text, wrapWidth).flatMap((line, index) =>
    positionLine(line, -line.width * ALIGNMENT_RATIOS[alignment], -index * lineHeight),
  );
  return { glyphs, frame: getFrame(glyphs, MARGIN_EM * unitsPerEm), missingCharacters };
}
