import type { AlternateList, Features, Font, GlyphId, StylisticSet } from '@/core/font/types';

import {
  mergeFields,
  mergeList,
  mergeRecord,
  mergeValue,
  setField,
  type MergeEntry,
} from './three-way-merge';

function removeMissingGlyphs(features: Features, glyphs: Font['glyphs']): Features {
  const exists = (glyphId: GlyphId) => glyphId in glyphs;
  return {
    ...features,
    ligatures: features.ligatures.filter((rule) =>
      [rule.glyphId, ...rule.componentIds].every(exists),
    ),
    alternates: features.alternates
      .map((list) => ({ ...list, alternateIds: list.alternateIds.filter(exists) }))
      .filter((list) => exists(list.baseId) && list.alternateIds.length > 0),
    stylisticSets: features.stylisticSets.map((set) => ({
      ...set,
      substitutions: Object.fromEntries(
        Object.entries(set.substitutions).filter((ids) => ids.every(exists)),
      ),
    })),
  };
}

const mergeAlternateList: MergeEntry<AlternateList> = (base, target, current, baseId) => {
  const alternateIds = mergeList(
    base?.alternateIds ?? [],
    target?.alternateIds ?? [],
    current?.alternateIds ?? [],
    String,
  );
  if (alternateIds.length === 0) return undefined;
  return alternateIds === current?.alternateIds ? current : { baseId, alternateIds };
};

const mergeStylisticSet: MergeEntry<StylisticSet> = (base, target, current) => {
  if (!base || !target || !current) return mergeValue(base, target, current);
  const substitutions = mergeRecord(
    base.substitutions,
    target.substitutions,
    current.substitutions,
  );
  return mergeFields(base, target, setField(current, 'substitutions', substitutions), ['label']);
};

/** Merges into `font.features`, and restores nothing that names a glyph missing from `glyphs`. */
export function mergeFeatures(
  baseFeatures: Features,
  targetFeatures: Features,
  font: Font,
  glyphs: Font['glyphs'],
): Features {
  const current = font.features;
  if (baseFeatures === targetFeatures) return current;
  const base = removeMissingGlyphs(baseFeatures, font.glyphs);
  const target = removeMissingGlyphs(targetFeatures, glyphs);

  const ligatures = mergeList(base.ligatures, target.ligatures, current.ligatures, (rule) =>
    [rule.glyphId, ...rule.componentIds].join(),
  );
  const alternates = mergeList(
    base.alternates,
    target.alternates,
    current.alternates,
    (list) => list.baseId,
    mergeAlternateList,
  );
  const sets = mergeList(
    base.stylisticSets,
    target.stylisticSets,
    current.stylisticSets,
    (set) => `ss${set.number}`,
    mergeStylisticSet,
  );

  let merged = mergeFields(base, target, current, ['cyclesAlternates']);
  merged = setField(merged, 'ligatures', ligatures);
  merged = setField(merged, 'alternates', alternates);
  return setField(merged, 'stylisticSets', sets);
}
