/** The tables that differ between CFF and TrueType outlines. */
import type { Font } from '../../font/types';
import { getUnitScale } from '../../font/units';
import { getOutlineBounds, uniteBounds } from '../../geometry/bounds';
import type { Bounds } from '../../geometry/types';
import { scaleProgress, type Task } from '../../runtime/task';
import { transformGlyph, writeTransformedGlyf } from '../containers/woff2-glyf';
import type { FontNames } from '../font-names';
import { assertGlyphLength, createGlyphMetrics } from '../format-limits';
import { mapInBatches } from '../map-in-steps';
import { writeCffTable } from '../tables/cff';
import { writeGaspTable } from '../tables/gasp';
import { encodeGlyph, writeGlyfTables } from '../tables/glyf';
import { writeCffMaxpTable, writeTrueTypeMaxpTable } from '../tables/maxp';
import { writePostTable } from '../tables/post';
import type { ExportGlyph, FontTables, GlyphMetrics } from '../types';
import { encodeCharstring } from './charstring';
import { convertToQuadratic, createQuadraticOutline, getControlBounds } from './quadratic-outline';
import { roundOutline } from './round-outline';

/** The typical advance in units per 1000 em. Charstrings store their difference from it. */
const NOMINAL_WIDTH = 560;

export interface OutlineTables {
  readonly tables: FontTables;
  readonly glyphMetrics: readonly GlyphMetrics[];
  /** Of all glyphs. */
  readonly bounds: Bounds;
  readonly hasLongOffsets: boolean;
  /** What WOFF2 stores in place of `glyf` and `loca`. */
  readonly transformedGlyf: Uint8Array | null;
}

function getFontBounds(glyphMetrics: readonly GlyphMetrics[]): Bounds {
  const bounds = glyphMetrics.reduce<Bounds | null>(
    (sum, glyph) => uniteBounds(sum, glyph.bounds),
    null,
  );
  return bounds ?? { xMin: 0, yMin: 0, xMax: 0, yMax: 0 };
}

/** An extremum that misses an integer only by floating-point error counts as that integer. */
function roundOutward({ xMin, yMin, xMax, yMax }: Bounds): Bounds {
  const epsilon = 1e-6;
  return {
    xMin: Math.floor(xMin + epsilon),
    yMin: Math.floor(yMin + epsilon),
    xMax: Math.ceil(xMax - epsilon),
    yMax: Math.ceil(yMax - epsilon),
  };
}

export function* writeCffOutlines(
  font: Font,
  names: FontNames,
  glyphs: readonly ExportGlyph[],
): Task<OutlineTables> {
  const nominalWidth = Math.round(NOMINAL_WIDTH * getUnitScale(font.metrics));
  const glyphMetrics: GlyphMetrics[] = [];
  const encodeGlyphs = mapInBatches(glyphs, (glyph) => {
    const outline = roundOutline(glyph.outline);
    const bounds = getOutlineBounds(outline);
    glyphMetrics.push(createGlyphMetrics(glyph, bounds && roundOutward(bounds)));
    const charstring = encodeCharstring(outline, glyph.advanceWidth - nominalWidth);
    assertGlyphLength(glyph, charstring.length);
    return charstring;
  });
  const charstrings = yield* scaleProgress(encodeGlyphs, 0, 0.9);
  const bounds = getFontBounds(glyphMetrics);
  const glyphNames = glyphs.map((glyph) => glyph.name);
  const source = { font, names, glyphNames, charstrings, nominalWidth, bounds };
  const tables = {
    'CFF ': yield* scaleProgress(writeCffTable(source), 0.9, 1),
    maxp: writeCffMaxpTable(glyphs.length),
    post: writePostTable(font, null),
  };
  return { tables, glyphMetrics, bounds, hasLongOffsets: false, transformedGlyf: null };
}

export function* writeTrueTypeOutlines(
  font: Font,
  glyphs: readonly ExportGlyph[],
  isTransformed: boolean,
): Task<OutlineTables> {
  const unitScale = getUnitScale(font.metrics);
  let maxPointCount = 0;
  let maxContourCount = 0;
  const outline = createQuadraticOutline();
  const encodedGlyphs = yield* mapInBatches(glyphs, (glyph) => {
    convertToQuadratic(glyph.outline, unitScale, outline);
    assertGlyphLength(glyph, outline.pointCount);
    maxPointCount = Math.max(maxPointCount, outline.pointCount);
    maxContourCount = Math.max(maxContourCount, outline.contourEndIndices.length);
    const bounds = getControlBounds(outline);
    return {
      metrics: createGlyphMetrics(glyph, bounds),
      data: encodeGlyph(outline, bounds),
      transformed: isTransformed ? transformGlyph(outline) : [],
    };
  });
  // A WOFF2 decoder pads glyphs as it likes, so short offsets might not reach them all.
  const { glyf, loca, hasLongOffsets } = writeGlyfTables(
    encodedGlyphs.map((glyph) => glyph.data),
    isTransformed,
  );
  yield 1;
  const transformedGlyf = isTransformed
    ? writeTransformedGlyf(encodedGlyphs.flatMap((glyph) => glyph.transformed))
    : null;
  yield 1;
  const tables = {
    gasp: writeGaspTable(),
    glyf,
    loca,
    maxp: writeTrueTypeMaxpTable(glyphs.length, maxPointCount, maxContourCount),
    post: writePostTable(
      font,
      glyphs.map((glyph) => glyph.name),
    ),
  };
  const glyphMetrics = encodedGlyphs.map((glyph) => glyph.metrics);
  return {
    tables,
    glyphMetrics,
    bounds: getFontBounds(glyphMetrics),
    hasLongOffsets,
    transformedGlyf,
  };
}
