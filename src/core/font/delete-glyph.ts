import { omitKey } from '../runtime/records';
import { decomposeComponents } from './composition/decompose';
import { getGlyphStatus } from './composition/missing-parts';
import { listReplacedGlyphIds } from './feature-lookup';
import { getGlyph, listSortedGlyphs } from './glyph-lookup';
import { deleteKerningClass } from './kerning-classes';
import { filterKerningPairs } from './kerning-edits';
import { countKerningPairs } from './kerning-lookup';
import type { Features, Font, Glyph, GlyphId, Ligature } from './types';

/** What refers to a glyph, and so changes when it is deleted. */
export interface GlyphDependents {
  /** The ligature glyph of each rule that involves the glyph. */
  readonly ligatureIds: readonly GlyphId[];
  readonly isInAlternates: boolean;
  readonly stylisticSetNumbers: readonly number[];
  readonly kerningPairCount: number;
  readonly kerningClassNames: readonly string[];
  readonly componentUserIds: readonly GlyphId[];
  /** Built glyphs that become empty. */
  readonly builtGlyphIds: readonly GlyphId[];
}

function isInLigature(ligature: Ligature, glyphId: GlyphId): boolean {
  return ligature.glyphId === glyphId || ligature.componentIds.includes(glyphId);
}

function listComponentUserIds(font: Font, glyphId: GlyphId): GlyphId[] {
  return Object.values(font.glyphs)
    .filter((glyph) => glyph.components.some((component) => component.glyphId === glyphId))
    .map((glyph) => glyph.id);
}

function removeFromKerning(font: Font, glyphId: GlyphId): Font {
  const { classes } = font.kerning;
  const emptiedClasses = classes.filter(({ glyphIds }) => glyphIds.every((id) => id === glyphId));
  const { kerning } = emptiedClasses.reduce(
    (edited, { id }) => deleteKerningClass(edited, id),
    font,
  );
  return {
    ...font,
    kerning: {
      classes: kerning.classes.map((kerningClass) =>
        kerningClass.glyphIds.includes(glyphId)
          ? { ...kerningClass, glyphIds: kerningClass.glyphIds.filter((id) => id !== glyphId) }
          : kerningClass,
      ),
      pairs: filterKerningPairs(
        kerning.pairs,
        (left, right) => left !== glyphId && right !== glyphId,
      ),
    },
  };
}

function removeFromFeatures(features: Features, glyphId: GlyphId): Features {
  return {
    ...features,
    ligatures: features.ligatures.filter((ligature) => !isInLigature(ligature, glyphId)),
    alternates: features.alternates
      .map((list) => ({ ...list, alternateIds: list.alternateIds.filter((id) => id !== glyphId) }))
      .filter((list) => list.baseId !== glyphId && list.alternateIds.length > 0),
    stylisticSets: features.stylisticSets.map((set) => ({
      ...set,
      substitutions: Object.fromEntries(
        Object.entries(set.substitutions).filter((rule) => !rule.includes(glyphId)),
      ),
    })),
  };
}

function removeMarkOffset(glyph: Glyph, markId: GlyphId): Glyph {
  if (!glyph.markOffsets[markId]) return glyph;
  return { ...glyph, markOffsets: omitKey(glyph.markOffsets, markId) };
}

export function listGlyphDependents(font: Font, glyphId: GlyphId): GlyphDependents {
  const { ligatures, alternates, stylisticSets } = font.features;
  const remainingFont = deleteGlyph(font, glyphId);
  return {
    ligatureIds: ligatures
      .filter((rule) => isInLigature(rule, glyphId))
      .map((rule) => rule.glyphId),
    isInAlternates: alternates.some(
      (list) => list.baseId === glyphId || list.alternateIds.includes(glyphId),
    ),
    stylisticSetNumbers: stylisticSets
      .filter((set) => Object.entries(set.substitutions).some((rule) => rule.includes(glyphId)))
      .map((set) => set.number),
    kerningPairCount: countKerningPairs(font) - countKerningPairs(remainingFont),
    kerningClassNames: font.kerning.classes
      .filter(({ glyphIds }) => glyphIds.includes(glyphId))
      .map(({ name }) => name),
    componentUserIds: listComponentUserIds(font, glyphId),
    builtGlyphIds: listSortedGlyphs(remainingFont)
      .map(({ id }) => id)
      .filter(
        (id) =>
          getGlyphStatus(font, id) === 'built' && getGlyphStatus(remainingFont, id) === 'empty',
      ),
  };
}

/** Deletes the glyph with its kerning and rules. Glyphs that use it as a component keep its outline. */
export function deleteGlyph(font: Font, glyphId: GlyphId): Font {
  const decomposedFont = listComponentUserIds(font, glyphId).reduce(
    (edited, userId) =>
      decomposeComponents(edited, userId, (component) => component.glyphId === glyphId),
    font,
  );
  const glyphs: Record<GlyphId, Glyph> = {};
  for (const glyph of Object.values(decomposedFont.glyphs)) {
    if (glyph.id !== glyphId) glyphs[glyph.id] = removeMarkOffset(glyph, glyphId);
  }
  return {
    ...removeFromKerning(font, glyphId),
    glyphs,
    features: removeFromFeatures(font.features, glyphId),
  };
}

/** Those of `glyphIds` that no character and no rule leads to. */
export function listUnreachableGlyphIds(font: Font, glyphIds: readonly GlyphId[]): GlyphId[] {
  return [...new Set(glyphIds)].filter(
    (id) =>
      getGlyph(font, id).codePoint === null && listReplacedGlyphIds(font.features, id).length === 0,
  );
}

export function deleteUnreachableGlyphs(font: Font, glyphIds: readonly GlyphId[]): Font {
  return listUnreachableGlyphIds(font, glyphIds).reduce(deleteGlyph, font);
}
