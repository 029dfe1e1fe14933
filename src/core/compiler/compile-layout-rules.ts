/** Serializes layout rules as a font file. What the font contains is decided by the rules. */
import type { Font } from '../font/types';
import { scaleProgress, type Task } from '../runtime/task';
import type { LayoutRules } from '../shaping/types';
import { assembleSfnt } from './containers/sfnt';
import { wrapWoff } from './containers/woff';
import { wrapWoff2 } from './containers/woff2';
import { getFontNames } from './font-names';
import { requireInt16 } from './format-limits';
import { createGlyphOrder, type ColorGlyph } from './glyph-order';
import { getGlyphIndex, sortIntegers, type GlyphIndices } from './layout/glyph-indices';
import { writeLayoutTables } from './layout/write-layout-tables';
import {
  writeCffOutlines,
  writeTrueTypeOutlines,
  type OutlineTables,
} from './outlines/write-outline-tables';
import { writeCmapTable, type CharacterMapping } from './tables/cmap';
import { writeColrTable } from './tables/colr';
import { listPaletteColors, writeCpalTable } from './tables/cpal';
import { listFeatureLabels } from './tables/gsub';
import { writeHeadTable } from './tables/head';
import { writeHheaTable } from './tables/hhea';
import { writeHmtxTable } from './tables/hmtx';
import { writeNameTable } from './tables/name';
import { writeOs2Table } from './tables/os2';
import type { CompileOptions, FontTables } from './types';

function writeColorTables(colorGlyphs: readonly ColorGlyph[]): FontTables {
  if (colorGlyphs.length === 0) return {};
  const palette = listPaletteColors(colorGlyphs);
  return { COLR: writeColrTable(colorGlyphs, palette), CPAL: writeCpalTable(palette) };
}

/** The tables that every font has besides its outlines. */
function writeRequiredTables(
  font: Font,
  rules: LayoutRules,
  glyphIndices: GlyphIndices,
  { glyphMetrics, bounds, hasLongOffsets, transformedGlyf }: OutlineTables,
  timestamp: number,
): FontTables {
  for (const value of [...Object.values(font.metrics), ...Object.values(rules.lineMetrics)]) {
    requireInt16(value, 'A metric');
  }
  const names = getFontNames(font);
  const codePoints = sortIntegers([...rules.characterMap.keys()]);
  const mappings = codePoints.map((codePoint): CharacterMapping => [
    codePoint,
    getGlyphIndex(glyphIndices, rules.characterMap.get(codePoint)!),
  ]);
  const isTransformed = transformedGlyf !== null;
  return {
    'OS/2': writeOs2Table({
      metrics: font.metrics,
      names,
      rules,
      glyphs: glyphMetrics,
      bounds,
      codePoints,
    }),
    cmap: writeCmapTable(mappings),
    head: writeHeadTable({ font, names, bounds, timestamp, hasLongOffsets, isTransformed }),
    hhea: writeHheaTable(font, rules.lineMetrics, glyphMetrics, bounds),
    hmtx: writeHmtxTable(glyphMetrics),
    name: writeNameTable(names, font.info, listFeatureLabels(rules)),
  };
}

export function* compileLayoutRules(
  font: Font,
  rules: LayoutRules,
  { format, includesColor, timestamp }: CompileOptions,
): Task<Uint8Array> {
  const { glyphs, colorGlyphs } = createGlyphOrder(rules.glyphs, includesColor);
  const glyphIndices = new Map(rules.glyphs.map(({ id }, index) => [id, index]));
  const writeOutlines =
    format === 'otf'
      ? writeCffOutlines(font, getFontNames(font), glyphs)
      : writeTrueTypeOutlines(font, glyphs, format === 'woff2');
  const outlines = yield* scaleProgress(writeOutlines, 0, 0.5);
  const layoutTables = yield* scaleProgress(
    writeLayoutTables(rules, glyphIndices, format === 'ttf'),
    0.5,
    0.65,
  );
  yield 0.65;
  const tables = {
    ...outlines.tables,
    ...layoutTables,
    ...writeColorTables(colorGlyphs),
    ...writeRequiredTables(font, rules, glyphIndices, outlines, timestamp),
  };
  yield 0.65;
  const sfnt = yield* scaleProgress(assembleSfnt(tables), 0.65, 0.7);
  if (format === 'woff') return yield* scaleProgress(wrapWoff(sfnt), 0.7, 1);
  const bytes = outlines.transformedGlyf ? wrapWoff2(sfnt, outlines.transformedGlyf) : sfnt.bytes;
  // Brotli is one long step. This yield lets a cancellation from during that step take effect.
  yield 1;
  return bytes;
}
