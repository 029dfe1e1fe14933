import type { Glyph, Kerning, KerningClass, KerningKey, KerningPair } from '../../font/types';
import { clamp } from '../../runtime/clamp';
import type { Task } from '../../runtime/task';
import { addNote, type ImportNotes } from './import-notes';
import { MAX_COORDINATE } from './limits';
import { LEFT_GROUP_PREFIX, type SourceFont } from './types';

const PAIRS_PER_STEP = 500;

/** Returns the classes by group name. A glyph in two groups of one side stays in the last. */
function convertGroups(
  groups: SourceFont['kerningGroups'],
  glyphsByName: ReadonlyMap<string, Glyph>,
  notes: ImportNotes,
): Map<string, KerningClass> {
  const getSide = (groupName: string) =>
    groupName.startsWith(LEFT_GROUP_PREFIX) ? 'left' : 'right';
  const groupNamesByGlyph = { left: new Map<string, string>(), right: new Map<string, string>() };
  for (const [groupName, glyphNames] of groups) {
    for (const name of glyphNames) groupNamesByGlyph[getSide(groupName)].set(name, groupName);
  }

  const classes = new Map<string, KerningClass>();
  for (const [groupName, glyphNames] of groups) {
    const side = getSide(groupName);
    const glyphIds = [...new Set(glyphNames)].flatMap((name) => {
      const glyph = glyphsByName.get(name);
      if (glyph && groupNamesByGlyph[side].get(name) === groupName) return glyph.id;
      addNote(notes, 'unusedKerning', name);
      return [];
    });
    if (glyphIds.length === 0) continue;
    const name = groupName.slice(LEFT_GROUP_PREFIX.length) || 'Group';
    classes.set(groupName, { id: `@${classes.size + 1}`, name, side, glyphIds, origin: 'manual' });
  }
  return classes;
}

export function* convertKerning(
  { kerningGroups, kerningPairs }: SourceFont,
  glyphsByName: ReadonlyMap<string, Glyph>,
  notes: ImportNotes,
): Task<Kerning> {
  const classes = convertGroups(kerningGroups, glyphsByName, notes);
  const findKey = (name: string, side: KerningClass['side']): KerningKey | undefined => {
    const kerningClass = classes.get(name);
    const key = kerningClass?.side === side ? kerningClass.id : glyphsByName.get(name)?.id;
    if (!key) addNote(notes, 'unusedKerning', name.replace(/^public\.kern[12]\./, '@'));
    return key;
  };

  const pairs: Record<KerningKey, Record<KerningKey, KerningPair>> = {};
  for (let index = 0; index < kerningPairs.length; index++) {
    if (index % PAIRS_PER_STEP === 0) yield index / kerningPairs.length;
    const pair = kerningPairs[index]!;
    const leftKey = findKey(pair[0], 'left');
    const rightKey = findKey(pair[1], 'right');
    if (!leftKey || !rightKey) continue;
    const value = clamp(Math.round(pair[2]), -MAX_COORDINATE, MAX_COORDINATE) + 0;
    if (value !== pair[2]) addNote(notes, 'adjustedValues', 'kerning');
    (pairs[leftKey] ??= {})[rightKey] = { value, origin: 'manual', isLocked: false };
  }
  return { classes: [...classes.values()], pairs };
}
