import { createScaling } from '../geometry/transform';
import type { Point } from '../geometry/types';
import { mapValues } from '../runtime/records';
import type { Task } from '../runtime/task';
import { transformLayers } from './glyph-transform';
import type { Font, FontMetrics, Glyph, KerningRow } from './types';

/** Rounds to an integer; `|| 0` turns -0 into 0. */
function scaleLength(length: number, factor: number): number {
  return Math.round(length * factor) || 0;
}

function scaleMetrics(metrics: FontMetrics, unitsPerEm: number): FontMetrics {
  const factor = unitsPerEm / metrics.unitsPerEm;
  // Rounding must not break the rule 0 < xHeight < ascender.
  const xHeight = Math.max(1, scaleLength(metrics.xHeight, factor));
  return {
    unitsPerEm,
    ascender: Math.max(xHeight + 1, scaleLength(metrics.ascender, factor)),
    descender: scaleLength(metrics.descender, factor),
    xHeight,
    capHeight: Math.max(1, scaleLength(metrics.capHeight, factor)),
    lineGap: scaleLength(metrics.lineGap, factor),
  };
}

function scaleGlyph(glyph: Glyph, factor: number): Glyph {
  const scalePoint = ({ x, y }: Point) => ({
    x: scaleLength(x, factor),
    y: scaleLength(y, factor),
  });
  return {
    ...glyph,
    advanceWidth: scaleLength(glyph.advanceWidth, factor),
    layers: transformLayers(glyph.layers, createScaling(factor, factor)),
    // A component's own glyph is scaled too, so only its offset changes.
    components: glyph.components.map(({ glyphId, transform: [a, b, c, d, e, f] }) => ({
      glyphId,
      transform: [a, b, c, d, e * factor, f * factor],
    })),
    anchors: mapValues(glyph.anchors, scalePoint),
    markOffsets: mapValues(glyph.markOffsets, scalePoint),
  };
}

/** Scales outlines, metrics and kerning together, so that text keeps its appearance. */
export function* changeUnitsPerEm(font: Font, unitsPerEm: number): Task<Font> {
  const factor = unitsPerEm / font.metrics.unitsPerEm;
  const glyphs = Object.values(font.glyphs);
  const kerningRows = Object.entries(font.kerning.pairs);
  const stepCount = glyphs.length + kerningRows.length;

  const scaledGlyphs: Record<string, Glyph> = {};
  for (const [index, glyph] of glyphs.entries()) {
    scaledGlyphs[glyph.id] = scaleGlyph(glyph, factor);
    yield index / stepCount;
  }
  const pairs: Record<string, KerningRow> = {};
  for (const [index, [left, row]] of kerningRows.entries()) {
    pairs[left] = mapValues(row, (pair) => ({ ...pair, value: scaleLength(pair.value, factor) }));
    yield (glyphs.length + index) / stepCount;
  }
  return {
    ...font,
    metrics: scaleMetrics(font.metrics, unitsPerEm),
    glyphs: scaledGlyphs,
    kerning: { ...font.kerning, pairs },
  };
}
