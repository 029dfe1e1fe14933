/**
 * `calt` for Vary letters. A letter takes the version after that of its nearest earlier occurrence,
 * so repeats differ. Without one nearby, it takes the version after that of the preceding letter.
 */
import type { GlyphId } from '../font/types';
import { addFeature, addLookup, type LookupList } from './lookup-list';
import type { ContextRule } from './types';

/** A base glyph followed by its alternates. */
export type VersionList = readonly GlyphId[];

/** How many glyphs back an earlier occurrence is found; "level" needs 4. */
const MAX_REPEAT_DISTANCE = 4;
/**
 * Letters share rules in this many groups, which bounds the table for any number of glyphs. A
 * group counts as one letter. Groups are dealt in glyph order, so a to z are all in different ones.
 */
const GROUP_COUNT = 26;

/** One rule per version: after that version of any of `letters`, apply that version's lookup. */
function createSuccessorRules(
  letters: readonly VersionList[],
  lookupIndices: readonly number[],
): ContextRule[] {
  const input = new Set(letters.map((versions) => versions[0]!));
  return lookupIndices.flatMap((lookupIndex, versionIndex) => {
    const predecessors = new Set(letters.flatMap((versions) => versions[versionIndex] ?? []));
    return predecessors.size > 0
      ? [{ backtrack: [predecessors], input, lookahead: [], lookupIndex }]
      : [];
  });
}

/** `letters` are in glyph order. `spacingGlyphIds` holds every glyph that may lie between repeats. */
export function addCyclingFeature(
  list: LookupList,
  letters: readonly VersionList[],
  spacingGlyphIds: ReadonlySet<GlyphId>,
): void {
  const versionCount = letters.reduce((count, versions) => Math.max(count, versions.length), 0);
  const lookupIndices = Array.from({ length: versionCount }, (_, versionIndex) => {
    const successors = letters.map(
      (versions) => [versions[0]!, versions[(versionIndex + 1) % versions.length]!] as const,
    );
    return addLookup(list, { type: 'single', substitutions: new Map(successors) });
  });
  const adjacentRules = Array.from({ length: GROUP_COUNT }, (_, group) =>
    createSuccessorRules(
      letters.filter((_versions, index) => index % GROUP_COUNT === group),
      lookupIndices,
    ),
  ).flat();

  const rules: ContextRule[] = [];
  for (let gap = 0; gap < MAX_REPEAT_DISTANCE; gap++) {
    const skipped = Array.from({ length: gap }, () => spacingGlyphIds);
    rules.push(
      ...adjacentRules.map((rule) => ({ ...rule, backtrack: [...skipped, ...rule.backtrack] })),
    );
  }
  rules.push(...createSuccessorRules(letters, lookupIndices));
  addFeature(list, { tag: 'calt' }, [{ type: 'context', rules, ignoresMarks: true }]);
}
