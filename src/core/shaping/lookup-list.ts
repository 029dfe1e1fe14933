import type { SubstitutionFeature, SubstitutionLookup } from './types';

/** Collects GSUB lookups in application order, with the features that switch them on. */
export interface LookupList {
  readonly lookups: SubstitutionLookup[];
  readonly features: SubstitutionFeature[];
}

/** Appends a lookup and returns its index. One that no feature lists runs only from a context rule. */
export function addLookup(list: LookupList, lookup: SubstitutionLookup): number {
  return list.lookups.push(lookup) - 1;
}

function countRules(lookup: SubstitutionLookup): number {
  if ('rules' in lookup) return lookup.rules.length;
  return lookup.type === 'alternate' ? lookup.alternates.size : lookup.substitutions.size;
}

/** Adds the feature with those of `lookups` that have a rule; with none, it adds nothing. */
export function addFeature(
  list: LookupList,
  feature: Omit<SubstitutionFeature, 'lookupIndices'>,
  lookups: readonly SubstitutionLookup[],
): void {
  const lookupIndices = lookups
    .filter((lookup) => countRules(lookup) > 0)
    .map((lookup) => addLookup(list, lookup));
  if (lookupIndices.length > 0) list.features.push({ ...feature, lookupIndices });
}
