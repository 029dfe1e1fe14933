/** Glyph sets and glyph classes. OpenType: "Layout Common Table Formats". */
import type { Words } from '../binary/words';
import { sortEntries, type IndexedEntry } from './glyph-indices';

/** `glyphIndices` is ascending. Uses the shorter of the list format and the range format. */
export function packCoverage(glyphIndices: readonly number[]): Words {
  const ranges: number[] = [];
  glyphIndices.forEach((glyphIndex, coverageIndex) => {
    if (ranges[ranges.length - 2] === glyphIndex - 1) ranges[ranges.length - 2] = glyphIndex;
    else ranges.push(glyphIndex, glyphIndex, coverageIndex);
  });
  return ranges.length < glyphIndices.length
    ? [2, ranges.length / 3].concat(ranges)
    : [1, glyphIndices.length].concat(glyphIndices);
}

export function packEntryCoverage(entries: readonly IndexedEntry<unknown>[]): Words {
  return packCoverage(entries.map((entry) => entry.glyphIndex));
}

/** Other glyphs are in class 0. Uses the shorter of the array format and the range format. */
export function packClassDefinition(classesByGlyph: ReadonlyMap<number, number>): Words {
  const ranges: number[] = [];
  for (const { glyphIndex, value } of sortEntries(classesByGlyph)) {
    const isContinued =
      ranges[ranges.length - 2] === glyphIndex - 1 && ranges[ranges.length - 1] === value;
    if (isContinued) ranges[ranges.length - 2] = glyphIndex;
    else ranges.push(glyphIndex, glyphIndex, value);
  }
  const firstIndex = ranges[0] ?? 0;
  const span = (ranges[ranges.length - 2] ?? 0) - firstIndex + 1;
  if (ranges.length <= span) return [2, ranges.length / 3].concat(ranges);
  const classes = Array.from(
    { length: span },
    (_, offset) => classesByGlyph.get(firstIndex + offset) ?? 0,
  );
  return [1, firstIndex, span].concat(classes);
}
