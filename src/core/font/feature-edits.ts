import { addGlyphs, updateGlyph } from './glyph-edits';
import { getGlyph } from './glyph-lookup';
import { sanitizeGlyphName } from './glyph-names';
import type { Features, Font, Glyph, GlyphId, GlyphKind, StylisticSet } from './types';

export const MIN_LIGATURE_COMPONENT_COUNT = 2;
export const MAX_LIGATURE_COMPONENT_COUNT = 8;
export const MAX_STYLISTIC_SET_NUMBER = 20;

/** The edited font, and the empty glyph that the edit created. */
export interface GlyphAddition {
  readonly font: Font;
  readonly glyphId: GlyphId;
}

export function updateFeatures(font: Font, changes: Partial<Features>): Font {
  return { ...font, features: { ...font.features, ...changes } };
}

/** Formats 1 as `ss01`. */
export function getStylisticSetTag(number: number): string {
  return `ss${String(number).padStart(2, '0')}`;
}

/** Adds an empty glyph as wide as `replacedIds`, the glyphs that it replaces in text. */
function addReplacementGlyph(
  font: Font,
  name: string,
  kind: GlyphKind,
  replacedIds: readonly GlyphId[],
): GlyphAddition {
  const replacedGlyphs = replacedIds.map((id) => getGlyph(font, id));
  const isMark = replacedGlyphs.every((glyph) => glyph.isMark);
  const advanceWidth = replacedGlyphs.reduce((sum, glyph) => sum + glyph.advanceWidth, 0);
  const addition = addGlyphs(font, [{ name: sanitizeGlyphName(name), codePoint: null, kind }]);
  const glyphId = (addition.glyphs[0] as Glyph).id;
  return {
    font: updateGlyph(addition.font, glyphId, (glyph) => ({ ...glyph, isMark, advanceWidth })),
    glyphId,
  };
}

export function addLigature(font: Font, componentIds: readonly GlyphId[]): GlyphAddition {
  const name = componentIds.map((id) => getGlyph(font, id).name).join('_');
  const { font: extendedFont, glyphId } = addReplacementGlyph(font, name, 'ligature', componentIds);
  const ligatures = [...font.features.ligatures, { componentIds, glyphId }];
  return { font: updateFeatures(extendedFont, { ligatures }), glyphId };
}

export function setLigatureComponents(
  font: Font,
  ligatureIndex: number,
  componentIds: readonly GlyphId[],
): Font {
  const ligatures = font.features.ligatures.map((ligature, index) =>
    index === ligatureIndex ? { ...ligature, componentIds } : ligature,
  );
  return updateFeatures(font, { ligatures });
}

/** Removes the rule and keeps its glyph. */
export function removeLigature(font: Font, ligatureIndex: number): Font {
  return updateFeatures(font, {
    ligatures: font.features.ligatures.filter((_, index) => index !== ligatureIndex),
  });
}

export function listAlternateIds(font: Font, baseId: GlyphId): readonly GlyphId[] {
  return font.features.alternates.find((list) => list.baseId === baseId)?.alternateIds ?? [];
}

/** Replaces the alternates of `baseId`; an empty list removes the rule. Glyphs are kept. */
export function setAlternateIds(
  font: Font,
  baseId: GlyphId,
  alternateIds: readonly GlyphId[],
): Font {
  const lists = font.features.alternates;
  const updatedLists = lists.some((list) => list.baseId === baseId)
    ? lists.map((list) => (list.baseId === baseId ? { baseId, alternateIds } : list))
    : [...lists, { baseId, alternateIds }];
  return updateFeatures(font, {
    alternates: updatedLists.filter((list) => list.alternateIds.length > 0),
  });
}

/** Adds an empty glyph, such as `a.alt1`, as the last alternate of `baseId`. */
export function addAlternate(font: Font, baseId: GlyphId): GlyphAddition {
  const alternateIds = listAlternateIds(font, baseId);
  const name = `${getGlyph(font, baseId).name}.alt${alternateIds.length + 1}`;
  const { font: extendedFont, glyphId } = addReplacementGlyph(font, name, 'alternate', [baseId]);
  return { font: setAlternateIds(extendedFont, baseId, [...alternateIds, glyphId]), glyphId };
}

export function getStylisticSet(font: Font, number: number): StylisticSet {
  const set = font.features.stylisticSets.find((candidate) => candidate.number === number);
  if (!set) throw new Error(`number must name a stylistic set of the font, received ${number}`);
  return set;
}

/** The lowest unused set number, or `null` when all 20 are in use. */
export function findUnusedStylisticSetNumber(font: Font): number | null {
  for (let number = 1; number <= MAX_STYLISTIC_SET_NUMBER; number += 1) {
    if (!font.features.stylisticSets.some((set) => set.number === number)) return number;
  }
  return null;
}

/** Adds the set, or replaces the set with the same number. */
export function putStylisticSet(font: Font, set: StylisticSet): Font {
  const otherSets = removeStylisticSet(font, set.number).features.stylisticSets;
  const stylisticSets = [...otherSets, set].sort((first, second) => first.number - second.number);
  return updateFeatures(font, { stylisticSets });
}

/** Removes the set and keeps its glyphs. */
export function removeStylisticSet(font: Font, number: number): Font {
  return updateFeatures(font, {
    stylisticSets: font.features.stylisticSets.filter((set) => set.number !== number),
  });
}

/** Makes set `number` replace `baseId` with `replacementId`, or with nothing for `null`. */
export function setStylisticSubstitution(
  font: Font,
  number: number,
  baseId: GlyphId,
  replacementId: GlyphId | null,
): Font {
  const set = getStylisticSet(font, number);
  const substitutions = { ...set.substitutions };
  if (replacementId === null) delete substitutions[baseId];
  else substitutions[baseId] = replacementId;
  return putStylisticSet(font, { ...set, substitutions });
}

/** Adds an empty glyph, such as `g.ss01`, that replaces `baseId` in set `number`. */
export function addStylisticAlternate(font: Font, number: number, baseId: GlyphId): GlyphAddition {
  const name = `${getGlyph(font, baseId).name}.${getStylisticSetTag(number)}`;
  const { font: extendedFont, glyphId } = addReplacementGlyph(font, name, 'alternate', [baseId]);
  return { font: setStylisticSubstitution(extendedFont, number, baseId, glyphId), glyphId };
}
