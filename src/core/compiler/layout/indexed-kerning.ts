/** Kerning by glyph index, in the two levels that GPOS has: glyph pairs over class pairs. */
import type { Kerning, KerningKey, KerningRow, KerningSide } from '../../font/types';
import { scaleProgress, type Task } from '../../runtime/task';
import { requireInt16 } from '../format-limits';
import { mapInBatches, mapInSteps } from '../map-in-steps';
import type { GlyphIndices } from './glyph-indices';

/** The glyph indices of a class. Classes are compared by identity. */
export type GlyphClass = readonly number[];

export interface ClassRow {
  readonly leftClass: GlyphClass;
  /** No value is 0. */
  readonly values: ReadonlyMap<GlyphClass, number>;
}

export interface IndexedKerning {
  /** Values by left and right glyph, which override `classRows`. A value may be 0. */
  readonly glyphRows: ReadonlyMap<number, ReadonlyMap<number, number>>;
  readonly classRows: readonly ClassRow[];
}

type GlyphClasses = ReadonlyMap<KerningKey, GlyphClass>;

function indexClasses(kerning: Kerning, side: KerningSide, indices: GlyphIndices): GlyphClasses {
  const classes = new Map<KerningKey, GlyphClass>();
  for (const { id, side: classSide, glyphIds } of kerning.classes) {
    if (classSide !== side) continue;
    const members = glyphIds.flatMap((glyphId) => indices.get(glyphId) ?? []);
    if (members.length > 0) classes.set(id, members);
  }
  return classes;
}

/** Splits a row into its values for right glyphs and for right classes. */
function indexRow(row: KerningRow, rightClasses: GlyphClasses, indices: GlyphIndices) {
  const glyphValues = new Map<number, number>();
  const classValues = new Map<GlyphClass, number>();
  for (const rightKey in row) {
    const value = requireInt16(row[rightKey]!.value, 'A kerning value');
    const rightIndex = indices.get(rightKey);
    if (rightIndex !== undefined) glyphValues.set(rightIndex, value);
    else if (rightClasses.has(rightKey)) classValues.set(rightClasses.get(rightKey)!, value);
  }
  return { glyphValues, classValues };
}

/** Adds the values for the right glyphs that `row` has no value for yet. */
function fillFromClasses(
  row: Map<number, number>,
  classValues: ReadonlyMap<GlyphClass, number>,
): void {
  classValues.forEach((value, rightClass) => {
    for (const rightIndex of rightClass) if (!row.has(rightIndex)) row.set(rightIndex, value);
  });
}

/**
 * Glyph-class and class-glyph pairs become glyph pairs, in order of precedence. Glyphs that
 * `indices` lacks are dropped.
 */
export function* indexKerning(kerning: Kerning, indices: GlyphIndices): Task<IndexedKerning> {
  const leftClasses = indexClasses(kerning, 'left', indices);
  const rightClasses = indexClasses(kerning, 'right', indices);
  const glyphRows = new Map<number, Map<number, number>>();
  const classRows: ClassRow[] = [];
  const indexGlyphRows = mapInBatches(Object.keys(kerning.pairs), (leftKey) => {
    const leftIndex = indices.get(leftKey);
    if (leftIndex === undefined) return;
    const { glyphValues, classValues } = indexRow(kerning.pairs[leftKey]!, rightClasses, indices);
    fillFromClasses(glyphValues, classValues);
    if (glyphValues.size > 0) glyphRows.set(leftIndex, glyphValues);
  });
  yield* scaleProgress(indexGlyphRows, 0, 0.5);

  const indexClassRows = mapInSteps([...leftClasses], ([leftKey, leftClass]) => {
    const row = kerning.pairs[leftKey] ?? {};
    const { glyphValues, classValues } = indexRow(row, rightClasses, indices);
    for (const leftIndex of glyphValues.size > 0 ? leftClass : []) {
      const mergedRow = new Map(glyphValues);
      glyphRows.get(leftIndex)?.forEach((value, rightIndex) => mergedRow.set(rightIndex, value));
      glyphRows.set(leftIndex, mergedRow);
    }
    classValues.forEach((value, rightClass) => {
      if (value === 0) classValues.delete(rightClass);
    });
    if (classValues.size > 0) classRows.push({ leftClass, values: classValues });
  });
  yield* scaleProgress(indexClassRows, 0.5, 1);
  return { glyphRows, classRows };
}
