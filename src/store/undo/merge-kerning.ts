import { isClassKey } from '@/core/font/kerning-lookup';
import type { Font, Kerning, KerningClass, KerningKey } from '@/core/font/types';

import {
  isEquivalent,
  mergeList,
  mergeRecord,
  mergeValue,
  setField,
  type MergeEntry,
} from './three-way-merge';

type Classes = readonly KerningClass[];

function filterMembers(
  classes: Classes,
  isKept: (glyphId: string, kerningClass: KerningClass) => boolean,
): Classes {
  return classes.flatMap((kerningClass) => {
    const glyphIds = kerningClass.glyphIds.filter((glyphId) => isKept(glyphId, kerningClass));
    if (glyphIds.length === kerningClass.glyphIds.length) return [kerningClass];
    return glyphIds.length === 0 ? [] : [{ ...kerningClass, glyphIds }];
  });
}

/** Class IDs are reused after a deletion, so an equal ID alone does not mean the same class. */
function isSameClass(first: KerningClass | undefined, second: KerningClass | undefined): boolean {
  return first?.name === second?.name && first?.side === second?.side;
}

const mergeClass: MergeEntry<KerningClass> = (base, target, current) => {
  if (!base || !target || !current || isEquivalent(base, current)) {
    return mergeValue(base, target, current);
  }
  if (!isSameClass(base, current) || !isSameClass(base, target)) return current;
  return setField(
    current,
    'glyphIds',
    mergeList(base.glyphIds, target.glyphIds, current.glyphIds, String),
  );
};

/** A glyph that is now in another class of the same side stays there. */
function removeRestoredDuplicates(merged: Classes, current: Classes): Classes {
  const currentMemberships = new Set(
    current.flatMap(({ id, glyphIds }) => glyphIds.map((glyphId) => id + glyphId)),
  );
  const keptClassIds = new Map<string, KerningKey>();
  for (const { id, side, glyphIds } of merged) {
    for (const glyphId of glyphIds) {
      if (currentMemberships.has(id + glyphId)) keptClassIds.set(side + glyphId, id);
    }
  }
  return filterMembers(
    merged,
    (glyphId, { id, side }) => (keptClassIds.get(side + glyphId) ?? id) === id,
  );
}

function mergeClasses(base: Classes, target: Classes, font: Font, glyphs: Font['glyphs']): Classes {
  const current = font.kerning.classes;
  if (base === target) return current;
  const merged = mergeList(
    filterMembers(base, (glyphId) => glyphId in font.glyphs),
    filterMembers(target, (glyphId) => glyphId in glyphs),
    current,
    ({ id }) => id,
    mergeClass,
  );
  const classes = removeRestoredDuplicates(merged, current);
  return isEquivalent(classes, current) ? current : classes;
}

/** Merges into `font.kerning`, and restores nothing that names a glyph missing from `glyphs`. */
export function mergeKerning(
  base: Kerning,
  target: Kerning,
  font: Font,
  glyphs: Font['glyphs'],
): Kerning {
  const current = font.kerning;
  if (base === target) return current;
  const classes = mergeClasses(base.classes, target.classes, font, glyphs);
  const findClass = (list: Classes, key: KerningKey) => list.find(({ id }) => id === key);
  const validClassIds = new Set(
    classes
      .filter((merged) => isSameClass(merged, findClass(target.classes, merged.id)))
      .map(({ id }) => id),
  );
  const isValidKey = (key: KerningKey) =>
    isClassKey(key) ? validClassIds.has(key) : key in glyphs;

  const pairs = mergeRecord(
    base.pairs,
    target.pairs,
    current.pairs,
    (baseRow, targetRow, currentRow, leftKey) => {
      const row = mergeRecord(
        baseRow ?? {},
        targetRow ?? {},
        currentRow ?? {},
        (basePair, targetPair, pair, rightKey) =>
          mergeValue(
            basePair,
            isValidKey(leftKey) && isValidKey(rightKey) ? targetPair : undefined,
            pair,
          ),
      );
      return Object.keys(row).length > 0 ? row : undefined;
    },
  );
  return setField(setField(current, 'classes', classes), 'pairs', pairs);
}
