/** Kerning. OpenType: "GPOS", lookup type 2. */
import { scaleProgress, type Task } from '../../runtime/task';
import { packTable, splitIntoSubtables } from '../binary/offset-table';
import type { Words } from '../binary/words';
import { mapInBatches, mapInSteps } from '../map-in-steps';
import { packClassDefinition, packCoverage, packEntryCoverage } from './coverage';
import { sortEntries, sortIntegers, type IndexedEntry } from './glyph-indices';
import type { ClassRow, GlyphClass, IndexedKerning } from './indexed-kerning';

/** The first glyph gets an advance adjustment, and the second nothing. */
const VALUE_FORMATS = [0x0004, 0];
/** A glyph takes at most one word of a coverage table and three of a class definition. */
const MAX_WORDS_PER_CLASS_MEMBER = 4;

function packPairSet(row: ReadonlyMap<number, number>): Words {
  const words = [row.size];
  const rightIndices = sortIntegers([...row.keys()]);
  rightIndices.forEach((rightIndex) => words.push(rightIndex, row.get(rightIndex)!));
  return words;
}

function packGlyphPairs(pairSets: readonly IndexedEntry<Words>[]): Words {
  const coverage = packEntryCoverage(pairSets);
  return packTable([
    1,
    coverage,
    ...VALUE_FORMATS,
    pairSets.length,
    ...pairSets.map(({ value }) => value),
  ]);
}

function listRightClasses(rows: readonly ClassRow[]): GlyphClass[] {
  const rightClasses = new Set<GlyphClass>();
  for (const { values } of rows) values.forEach((_, rightClass) => rightClasses.add(rightClass));
  return [...rightClasses];
}

/** Numbers the classes from 1. */
function packClasses(classes: readonly GlyphClass[]): Words {
  const classesByGlyph = new Map<number, number>();
  classes.forEach((members, index) => {
    for (const glyphIndex of members) classesByGlyph.set(glyphIndex, index + 1);
  });
  return packClassDefinition(classesByGlyph);
}

/** The first row is left class 0. Right class 0 holds all other glyphs and has no kerning. */
function packClassPairs(rows: readonly ClassRow[]): Words {
  const leftClasses = rows.map((row) => row.leftClass);
  const rightClasses = listRightClasses(rows);
  const matrix: number[] = [];
  for (const { values } of rows) {
    matrix.push(0, ...rightClasses.map((rightClass) => values.get(rightClass) ?? 0));
  }
  const header = [
    2,
    packCoverage(sortIntegers(leftClasses.flat())),
    ...VALUE_FORMATS,
    packClasses(leftClasses.slice(1)),
    packClasses(rightClasses),
    rows.length,
    rightClasses.length + 1,
  ];
  return packTable(header.concat(matrix));
}

/** Glyph pairs come first, because the first subtable that has a pair decides its value. */
export function* packPairSubtables({ glyphRows, classRows }: IndexedKerning): Task<Words[]> {
  const packRows = mapInBatches(sortEntries(glyphRows), ({ glyphIndex, value }) => ({
    glyphIndex,
    value: packPairSet(value),
  }));
  const pairSets = yield* scaleProgress(packRows, 0, 0.6);
  const glyphGroups = splitIntoSubtables(pairSets, ({ value }) => value.length + 2);
  const columnCount = listRightClasses(classRows).length + 1;
  const classGroups = splitIntoSubtables(
    classRows,
    ({ leftClass }) => columnCount + MAX_WORDS_PER_CLASS_MEMBER * leftClass.length,
  );
  return [
    ...(yield* scaleProgress(mapInSteps(glyphGroups, packGlyphPairs), 0.6, 0.8)),
    ...(yield* scaleProgress(mapInSteps(classGroups, packClassPairs), 0.8, 1)),
  ];
}
