/** Interprets the GSUB part of the layout rules. */
import type { GlyphId } from '../font/types';
import { memoizeByIdentity } from '../runtime/memoize';
import type { ContextLookup, ContextRule, LigatureLookup, SubstitutionLookup } from './types';

export interface RunItem {
  readonly glyphId: GlyphId;
  readonly text: string;
  readonly cluster: number;
  /** A zero-width non-joiner precedes the item, so no ligature continues into it. */
  readonly followsNonJoiner: boolean;
}

export interface SubstitutionContext {
  readonly lookups: readonly SubstitutionLookup[];
  readonly isMark: (glyphId: GlyphId) => boolean;
}

function indexRules<Rule>(
  rules: readonly Rule[],
  listFirstGlyphIds: (rule: Rule) => Iterable<GlyphId>,
): Map<GlyphId, Rule[]> {
  const index = new Map<GlyphId, Rule[]>();
  for (const rule of rules) {
    for (const glyphId of listFirstGlyphIds(rule)) {
      if (!index.has(glyphId)) index.set(glyphId, []);
      index.get(glyphId)!.push(rule);
    }
  }
  return index;
}

const indexLigatureRules = memoizeByIdentity(({ rules }: LigatureLookup) =>
  indexRules(rules, ({ componentIds }) => componentIds.slice(0, 1)),
);

const indexContextRules = memoizeByIdentity(({ rules }: ContextLookup) =>
  indexRules(rules, ({ input }) => input),
);

/** The index of the next item in the direction of `step`; outside the run when there is none. */
function findNeighborIndex(
  run: readonly RunItem[],
  index: number,
  step: 1 | -1,
  isSkipped: (glyphId: GlyphId) => boolean,
): number {
  let neighborIndex = index + step;
  while (run[neighborIndex] && isSkipped(run[neighborIndex]!.glyphId)) neighborIndex += step;
  return neighborIndex;
}

const skipNothing = () => false;

function matchesContext(
  run: readonly RunItem[],
  index: number,
  { backtrack, lookahead }: ContextRule,
  isSkipped: (glyphId: GlyphId) => boolean,
): boolean {
  const matchesSide = (glyphSets: ContextRule['backtrack'], step: 1 | -1) => {
    let position = index;
    for (const glyphSet of glyphSets) {
      position = findNeighborIndex(run, position, step, isSkipped);
      const item = run[position];
      if (!item || !glyphSet.has(item.glyphId)) return false;
    }
    return true;
  };
  return matchesSide(backtrack, -1) && matchesSide(lookahead, 1);
}

function applyLigatures(run: RunItem[], index: number, lookup: LigatureLookup): void {
  const first = run[index]!;
  const rule = indexLigatureRules(lookup)
    .get(first.glyphId)
    ?.find(({ componentIds }) =>
      componentIds.every((glyphId, offset) => {
        const item = run[index + offset];
        return item?.glyphId === glyphId && (offset === 0 || !item.followsNonJoiner);
      }),
    );
  if (!rule) return;
  const components = run.slice(index, index + rule.componentIds.length);
  const text = components.map((item) => item.text).join('');
  run.splice(index, components.length, { ...first, glyphId: rule.glyphId, text });
  // The marks of the last component join the ligature's cluster.
  const lastCluster = components[components.length - 1]!.cluster;
  for (let next = index + 1; run[next]?.cluster === lastCluster; next++) {
    run[next] = { ...run[next]!, cluster: first.cluster };
  }
}

/** Applies `lookup` to the item at `index`, and returns how many items now stand in its position. */
function applyLookupAt(
  run: RunItem[],
  index: number,
  lookup: SubstitutionLookup,
  context: SubstitutionContext,
): number {
  const item = run[index]!;
  switch (lookup.type) {
    case 'single':
    case 'alternate': {
      const glyphId =
        lookup.type === 'single'
          ? lookup.substitutions.get(item.glyphId)
          : lookup.alternates.get(item.glyphId)?.[0];
      if (glyphId !== undefined) run[index] = { ...item, glyphId };
      return 1;
    }
    case 'multiple': {
      const glyphIds = lookup.substitutions.get(item.glyphId);
      if (!glyphIds) return 1;
      run.splice(index, 1, ...glyphIds.map((glyphId) => ({ ...item, glyphId })));
      return glyphIds.length;
    }
    case 'ligature':
      applyLigatures(run, index, lookup);
      return 1;
    case 'context': {
      const isSkipped = lookup.ignoresMarks ? context.isMark : skipNothing;
      const rules = indexContextRules(lookup).get(item.glyphId);
      if (!rules || isSkipped(item.glyphId)) return 1;
      const rule = rules.find((candidate) => matchesContext(run, index, candidate, isSkipped));
      return rule ? applyLookupAt(run, index, context.lookups[rule.lookupIndex]!, context) : 1;
    }
  }
}

/** Changes `run` in place. Each lookup passes over the whole run before the next one starts. */
export function substituteGlyphs(
  run: RunItem[],
  lookupIndices: readonly number[],
  context: SubstitutionContext,
): void {
  for (const lookupIndex of lookupIndices) {
    const lookup = context.lookups[lookupIndex]!;
    for (let index = 0; index < run.length;) index += applyLookupAt(run, index, lookup, context);
  }
}
