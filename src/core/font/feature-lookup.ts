import { memoizeByIdentity } from '../runtime/memoize';
import type { Features, GlyphId } from './types';

const indexReplacedGlyphs = memoizeByIdentity((features: Features) => {
  const index = new Map<GlyphId, readonly GlyphId[]>();
  for (const set of features.stylisticSets) {
    for (const [baseId, replacementId] of Object.entries(set.substitutions))
      index.set(replacementId, [baseId]);
  }
  for (const { baseId, alternateIds } of features.alternates) {
    for (const alternateId of alternateIds) index.set(alternateId, [baseId]);
  }
  for (const { glyphId, componentIds } of features.ligatures) index.set(glyphId, componentIds);
  return index;
});

/** A ligature's components or an alternate's base. Empty when no rule produces the glyph. */
export function listReplacedGlyphIds(features: Features, glyphId: GlyphId): readonly GlyphId[] {
  return indexReplacedGlyphs(features).get(glyphId) ?? [];
}

/** Every glyph that a rule refers to, with repeats. */
export function listFeatureGlyphIds({ ligatures, alternates, stylisticSets }: Features): GlyphId[] {
  return [
    ...ligatures.flatMap((ligature) => [ligature.glyphId, ...ligature.componentIds]),
    ...alternates.flatMap((list) => [list.baseId, ...list.alternateIds]),
    ...stylisticSets.flatMap((set) => Object.entries(set.substitutions).flat()),
  ];
}
