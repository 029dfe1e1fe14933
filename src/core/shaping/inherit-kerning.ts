/** Gives a glyph that replaces another in running text the kerning of the glyph that it replaces. */
import type {
  GlyphId,
  Kerning,
  KerningClass,
  KerningKey,
  KerningPair,
  KerningRow,
} from '../font/types';
import { memoizeByIdentity } from '../runtime/memoize';

export interface KerningHeir {
  readonly glyphId: GlyphId;
  readonly sourceId: GlyphId;
  /**
   * Auto kern measures each of the project's glyphs by its own outline, so those inherit manual
   * kerning only. A generated glyph inherits all of it.
   */
  readonly isGenerated: boolean;
}

const EMPTY_ROW: KerningRow = {};

/** A variant's own manual or locked pair wins over its base's. */
function choosePair(own: KerningPair | undefined, source: KerningPair): KerningPair | undefined {
  const keepsOwn = source.origin === 'automatic' || own?.origin === 'manual' || own?.isLocked;
  return keepsOwn ? own : source;
}

const mergeRows = memoizeByIdentity((sourceRow: KerningRow) =>
  memoizeByIdentity((ownRow: KerningRow): KerningRow => {
    const row = { ...ownRow };
    for (const [right, sourcePair] of Object.entries(sourceRow)) {
      const pair = choosePair(ownRow[right], sourcePair);
      if (pair) row[right] = pair;
    }
    return row;
  }),
);

function extendRow(row: KerningRow, heirs: readonly KerningHeir[]): KerningRow {
  const additions: Record<KerningKey, KerningPair> = {};
  for (const { glyphId, sourceId, isGenerated } of heirs) {
    const sourcePair = row[sourceId];
    const pair = sourcePair && (isGenerated ? sourcePair : choosePair(row[glyphId], sourcePair));
    if (pair) additions[glyphId] = pair;
  }
  return Object.keys(additions).length > 0 ? { ...row, ...additions } : row;
}

function extendClasses(
  classes: readonly KerningClass[],
  heirs: readonly KerningHeir[],
): KerningClass[] {
  const classified = { left: new Set<GlyphId>(), right: new Set<GlyphId>() };
  for (const { side, glyphIds } of classes)
    for (const glyphId of glyphIds) classified[side].add(glyphId);
  return classes.map((kerningClass) => {
    const { side, origin } = kerningClass;
    const glyphIds = new Set(kerningClass.glyphIds);
    for (const { glyphId, sourceId, isGenerated } of heirs) {
      const inherits = glyphIds.has(sourceId) && (isGenerated || origin === 'manual');
      if (!inherits || classified[side].has(glyphId)) continue;
      classified[side].add(glyphId);
      glyphIds.add(glyphId);
    }
    return { ...kerningClass, glyphIds: [...glyphIds] };
  });
}

/** The result keeps each row that it has extended, so a kerning edit costs one row. */
export function createKerningInheritance(
  heirs: readonly KerningHeir[],
): (kerning: Kerning) => Kerning {
  if (heirs.length === 0) return (kerning) => kerning;
  const getRow = memoizeByIdentity((row: KerningRow) => extendRow(row, heirs));
  const getClasses = memoizeByIdentity((classes: readonly KerningClass[]) =>
    extendClasses(classes, heirs),
  );
  return memoizeByIdentity((kerning: Kerning): Kerning => {
    const pairs: Record<KerningKey, KerningRow> = {};
    for (const left of Object.keys(kerning.pairs)) pairs[left] = getRow(kerning.pairs[left]!);
    for (const { glyphId, sourceId, isGenerated } of heirs) {
      const sourceRow = pairs[sourceId];
      if (!sourceRow) continue;
      pairs[glyphId] = isGenerated ? sourceRow : mergeRows(sourceRow)(pairs[glyphId] ?? EMPTY_ROW);
    }
    return { classes: getClasses(kerning.classes), pairs };
  });
}
