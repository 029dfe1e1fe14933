import { getGlyph } from '../font/glyph-lookup';
import { makeUniqueGlyphName } from '../font/glyph-names';
import { getNextClassId } from '../font/kerning-classes';
import { findKerningClass } from '../font/kerning-lookup';
import { findSpacingSourceId } from '../font/side-bearings';
import type { Font, GlyphId, Kerning, KerningClass, KerningKey, KerningSide } from '../font/types';
import { findSpacedGlyph } from './spaced-glyphs';

/** The glyphs that share one key on one side of a pair: a class, or a single glyph. */
export interface KerningGroup {
  readonly key: KerningKey;
  /** Indices into the list of kerned glyphs. The first glyph gives the group its values. */
  readonly glyphIndices: readonly number[];
}

function groupByKey<Item>(items: readonly Item[], getKey: (item: Item) => string) {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return [...groups];
}

/** The letter that an accented glyph is kerned with, such as e for é; otherwise `glyphId` itself. */
export function findKerningKeyGlyphId(font: Font, glyphId: GlyphId): GlyphId {
  // Derived punctuation shares the side bearings of its source, but not its shape.
  const isPunctuation = findSpacedGlyph(font, glyphId)?.traits.left.category === 'punctuation';
  return isPunctuation ? glyphId : findSpacingSourceId(font, glyphId);
}

/** Adds a class on each side for every letter with its accented forms, unless they have one. */
export function addAutomaticClasses(
  font: Font,
  kerning: Kerning,
  glyphIds: readonly GlyphId[],
): Kerning {
  const classes: KerningClass[] = [...kerning.classes];
  for (const side of ['left', 'right'] as const) {
    const names = new Set(classes.filter((other) => other.side === side).map(({ name }) => name));
    const unclassifiedIds = glyphIds.filter((id) => !findKerningClass(kerning, id, side));
    const families = groupByKey(unclassifiedIds, (id) => findKerningKeyGlyphId(font, id));
    for (const [sourceId, memberIds] of families) {
      if (memberIds.length < 2) continue;
      const name = makeUniqueGlyphName(getGlyph(font, sourceId).name, names);
      names.add(name);
      const id = getNextClassId(classes);
      classes.push({ id, name, side, glyphIds: memberIds, origin: 'automatic' });
    }
  }
  return { ...kerning, classes };
}

/** Adds each accented glyph without a class to the automatic class of its letter. */
export function extendAutomaticClasses(font: Font, glyphIds: readonly GlyphId[]): Kerning {
  const { kerning } = font;
  const classes = kerning.classes.map((kerningClass) => {
    if (kerningClass.origin === 'manual') return kerningClass;
    const addedIds = glyphIds.filter(
      (id) =>
        !findKerningClass(kerning, id, kerningClass.side) &&
        findKerningClass(kerning, findKerningKeyGlyphId(font, id), kerningClass.side) ===
          kerningClass,
    );
    if (addedIds.length === 0) return kerningClass;
    return { ...kerningClass, glyphIds: [...kerningClass.glyphIds, ...addedIds] };
  });
  return { ...kerning, classes };
}

export function listKerningGroups(
  kerning: Kerning,
  glyphIds: readonly GlyphId[],
  side: KerningSide,
): KerningGroup[] {
  const getKey = (index: number) =>
    findKerningClass(kerning, glyphIds[index]!, side)?.id ?? glyphIds[index]!;
  return groupByKey([...glyphIds.keys()], getKey).map(([key, glyphIndices]) => ({
    key,
    glyphIndices,
  }));
}
