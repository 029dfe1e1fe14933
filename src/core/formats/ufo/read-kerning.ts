import type { Task } from '../../runtime/task';
import { addNote, type ImportNotes } from '../sources/import-notes';
import {
  getDictionary,
  listStrings,
  requireNumber,
  type Dictionary,
} from '../sources/plist-values';
import {
  LEFT_GROUP_PREFIX,
  RIGHT_GROUP_PREFIX,
  type SourceFont,
  type SourceKerningPair,
} from '../sources/types';

export interface KerningFiles {
  readonly groups: Dictionary;
  readonly kerning: Dictionary;
  readonly glyphNames: ReadonlySet<string>;
  readonly fileLabel: string;
}

/**
 * UFO 3 marks a kerning group by its prefix. In UFO 2 any group may be kerned, and it is renamed
 * here as the UFO 3 specification describes: `@MMK_L_A` on the left becomes `public.kern1.A`.
 */
export function* readKerning(
  { groups, kerning, glyphNames, fileLabel }: KerningFiles,
  notes: ImportNotes,
): Task<Pick<SourceFont, 'kerningGroups' | 'kerningPairs'>> {
  const kerningGroups = new Map<string, readonly string[]>();
  const kernedGroupNames = new Set<string>();

  function createResolver(prefix: string, legacyPrefix: string): (name: string) => string {
    const renamedGroups = new Map<string, string>();
    const resolveName = (name: string) => {
      if (!(name in groups) || glyphNames.has(name)) return name;
      let groupName = renamedGroups.get(name);
      if (groupName !== undefined) return groupName;
      groupName = name;
      if (!name.startsWith(prefix)) {
        groupName = prefix + name.replace(legacyPrefix, '');
        while (groupName in groups || kerningGroups.has(groupName)) groupName += '1';
      }
      renamedGroups.set(name, groupName);
      kernedGroupNames.add(name);
      kerningGroups.set(groupName, listStrings(groups[name]));
      return groupName;
    };
    Object.keys(groups)
      .filter((name) => name.startsWith(prefix) || name.startsWith(legacyPrefix))
      .forEach(resolveName);
    return resolveName;
  }

  const resolveLeft = createResolver(LEFT_GROUP_PREFIX, '@MMK_L_');
  const resolveRight = createResolver(RIGHT_GROUP_PREFIX, '@MMK_R_');
  const kerningPairs: SourceKerningPair[] = [];
  const leftNames = Object.keys(kerning);
  for (const [index, leftName] of leftNames.entries()) {
    const row = getDictionary(kerning[leftName]);
    const left = resolveLeft(leftName);
    for (const rightName in row) {
      kerningPairs.push([left, resolveRight(rightName), requireNumber(row[rightName], fileLabel)]);
    }
    yield index / leftNames.length;
  }
  for (const name of Object.keys(groups)) {
    if (!kernedGroupNames.has(name)) addNote(notes, 'otherGroups', name);
  }
  return { kerningGroups, kerningPairs };
}
