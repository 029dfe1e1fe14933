/** Builds GSUB in its order of application: ccmp, stylistic sets, salt, liga, calt. */
import { getStylisticSetTag } from '../font/feature-edits';
import type { Features, GlyphId, Ligature, StylisticSet } from '../font/types';
import { isUsableGlyph } from './character-map';
import { addCompositionFeature } from './composition-feature';
import { addCyclingFeature } from './cycling-feature';
import { NOTDEF_ID } from './generated-glyphs';
import type { GlyphInventory } from './glyph-inventory';
import { addFeature, type LookupList } from './lookup-list';

type IsUsable = (glyphId: GlyphId) => boolean;

function listVariantForms({ forms }: GlyphInventory) {
  return forms.filter((form) => form.kind === 'variant');
}

function mapStylisticSet(
  set: StylisticSet,
  inventory: GlyphInventory,
  isUsable: IsUsable,
): Map<GlyphId, GlyphId> {
  const entries = Object.entries(set.substitutions).filter((glyphIds) => glyphIds.every(isUsable));
  const substitutions = new Map(entries);
  for (const { sourceId, glyphId, baseId, alternateId } of listVariantForms(inventory)) {
    if (set.substitutions[baseId] === alternateId && !substitutions.has(sourceId))
      substitutions.set(sourceId, glyphId);
  }
  return substitutions;
}

/** A composite with alternates of its own keeps those, and gets none from its base. */
function mapAlternates(
  features: Features,
  inventory: GlyphInventory,
  isUsable: IsUsable,
): Map<GlyphId, GlyphId[]> {
  const ownAlternates = new Map<GlyphId, GlyphId[]>();
  for (const { baseId, alternateIds } of features.alternates) {
    const usableIds = alternateIds.filter(isUsable);
    if (isUsable(baseId) && usableIds.length > 0) ownAlternates.set(baseId, usableIds);
  }
  const alternates = new Map(ownAlternates);
  for (const { sourceId, glyphId, baseId, alternateId } of listVariantForms(inventory)) {
    if (ownAlternates.has(sourceId) || !ownAlternates.get(baseId)?.includes(alternateId)) continue;
    alternates.set(sourceId, [...(alternates.get(sourceId) ?? []), glyphId]);
  }
  return alternates;
}

/** Longest first, so that f f i is tried before f f. Equal lengths keep the user's order. */
function sortLigatures(ligatures: readonly Ligature[]): Ligature[] {
  return ligatures
    .map((ligature, index) => ({ ligature, index }))
    .sort(
      (first, second) =>
        second.ligature.componentIds.length - first.ligature.componentIds.length ||
        first.index - second.index,
    )
    .map(({ ligature }) => ligature);
}

export function buildSubstitutionRules(
  features: Features,
  inventory: GlyphInventory,
  characterMap: ReadonlyMap<number, GlyphId>,
): LookupList {
  const isUsable: IsUsable = (glyphId) => isUsableGlyph(inventory.glyphsById.get(glyphId));
  const list: LookupList = { lookups: [], features: [] };
  addCompositionFeature(list, inventory, characterMap);

  for (const set of [...features.stylisticSets].sort(
    (first, second) => first.number - second.number,
  )) {
    const substitutions = mapStylisticSet(set, inventory, isUsable);
    addFeature(list, { tag: getStylisticSetTag(set.number), label: set.label }, [
      { type: 'single', substitutions },
    ]);
  }

  const alternates = mapAlternates(features, inventory, isUsable);
  addFeature(list, { tag: 'salt' }, [{ type: 'alternate', alternates }]);

  const ligatures = features.ligatures.filter(
    ({ componentIds, glyphId }) => isUsable(glyphId) && componentIds.every(isUsable),
  );
  addFeature(list, { tag: 'liga' }, [{ type: 'ligature', rules: sortLigatures(ligatures) }]);

  if (features.cyclesAlternates) {
    const spacingIds = inventory.glyphs
      .filter(({ id, isMark }) => id !== NOTDEF_ID && !isMark && isUsable(id))
      .map(({ id }) => id);
    const letters = spacingIds
      .filter((id) => alternates.has(id))
      .map((id) => [id, ...alternates.get(id)!]);
    addCyclingFeature(list, letters, new Set(spacingIds));
  }
  return list;
}
