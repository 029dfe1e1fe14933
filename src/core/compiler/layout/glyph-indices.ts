import type { GlyphId } from '../../font/types';

/** The position of each glyph in the glyph order. */
export type GlyphIndices = ReadonlyMap<GlyphId, number>;

export interface IndexedEntry<Value> {
  readonly glyphIndex: number;
  readonly value: Value;
}

export function getGlyphIndex(glyphIndices: GlyphIndices, glyphId: GlyphId): number {
  const glyphIndex = glyphIndices.get(glyphId);
  if (glyphIndex === undefined) {
    throw new Error(`glyphId must be in the glyph order, received ${glyphId}`);
  }
  return glyphIndex;
}

/** Most lists follow the glyph order already, and Hermes does not sort those any faster. */
export function sortIntegers(values: number[]): number[] {
  for (let index = 1; index < values.length; index++) {
    if (values[index - 1]! > values[index]!) return values.sort((first, second) => first - second);
  }
  return values;
}

export function listSortedIndices(glyphIndices: GlyphIndices, glyphIds: Iterable<GlyphId>) {
  return sortIntegers(Array.from(glyphIds, (glyphId) => getGlyphIndex(glyphIndices, glyphId)));
}

/** The entries in ascending order of their keys, which are glyph indices. */
export function sortEntries<Value>(values: ReadonlyMap<number, Value>): IndexedEntry<Value>[] {
  return sortIntegers([...values.keys()]).map((glyphIndex) => ({
    glyphIndex,
    value: values.get(glyphIndex)!,
  }));
}

/** The entries in glyph order, which is the order of a coverage table. */
export function indexEntries<Value>(
  glyphIndices: GlyphIndices,
  values: ReadonlyMap<GlyphId, Value>,
): IndexedEntry<Value>[] {
  const valuesByIndex = new Map<number, Value>();
  values.forEach((value, glyphId) =>
    valuesByIndex.set(getGlyphIndex(glyphIndices, glyphId), value),
  );
  return sortEntries(valuesByIndex);
}
