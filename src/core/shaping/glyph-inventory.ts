/** Lists the glyphs of the exported font: the project's, then the generated ones. */
import {
  NIKHAHIT,
  SARA_AA,
  SARA_AM,
  TAILED_CONSONANTS,
  WIDE_UPPER_VOWELS,
} from '../characters/thai';
import { DOTTED_CIRCLE } from '../font/composition/missing-parts';
import { DOTLESS_CODE_POINTS } from '../font/composition/recipes';
import { SOFT_DOTTED_LETTERS } from '../font/composition/remove-parts';
import { listSortedGlyphs } from '../font/glyph-lookup';
import { findBaseGlyph, resolveCharacter, resolveGlyph } from '../font/resolve-glyph';
import type { ResolvedGlyph } from '../font/resolved-types';
import type { Features, Font, GlyphId } from '../font/types';
import { memoizeByIdentity } from '../runtime/memoize';
import {
  getBlankSpace,
  getCompositeVariant,
  getDotlessForm,
  getNarrowForm,
  getNotdefGlyph,
  getTaillessForm,
} from './generated-glyphs';
import { positionMark } from './position-marks';

export const SPACE = 0x20;

/** The forms that `ccmp` selects. */
export type ContextualFormKind = 'dotless' | 'tailless' | 'narrow';

/** A generated glyph that a substitution puts in the position of one of the project's. */
export type GeneratedForm = { readonly sourceId: GlyphId; readonly glyphId: GlyphId } & (
  | { readonly kind: ContextualFormKind }
  | { readonly kind: 'variant'; readonly baseId: GlyphId; readonly alternateId: GlyphId }
);

export interface GlyphInventory {
  readonly glyphs: readonly ResolvedGlyph[];
  readonly glyphsById: ReadonlyMap<GlyphId, ResolvedGlyph>;
  readonly forms: readonly GeneratedForm[];
}

/** The glyphs that replace each base in `salt` or in a stylistic set. */
const indexReplacementIds = memoizeByIdentity(({ alternates, stylisticSets }: Features) => {
  const index = new Map(
    alternates.map(({ baseId, alternateIds }) => [baseId, new Set(alternateIds)]),
  );
  for (const { substitutions } of stylisticSets) {
    for (const [baseId, glyphId] of Object.entries(substitutions)) {
      index.set(baseId, (index.get(baseId) ?? new Set<GlyphId>()).add(glyphId));
    }
  }
  return index;
});

interface InventoryBuilder {
  readonly font: Font;
  /** Adds the glyph unless it is listed already. */
  readonly addGlyph: (glyph: ResolvedGlyph) => void;
  readonly forms: GeneratedForm[];
}

/** Shaping engines replace sara am with its two parts, so it works only when they are mapped. */
function addSaraAmParts({ font, addGlyph }: InventoryBuilder): void {
  if (!resolveCharacter(font, SARA_AM).bounds) return;
  const parts = [SARA_AA, NIKHAHIT].map((codePoint) => resolveCharacter(font, codePoint));
  for (const part of parts) if (part.bounds) addGlyph(part);
}

function addFormsForMarks({ font, addGlyph, forms }: InventoryBuilder): void {
  const addForm = (kind: ContextualFormKind, letter: ResolvedGlyph, form: ResolvedGlyph) => {
    addGlyph(form);
    forms.push({ kind, sourceId: letter.id, glyphId: form.id });
  };
  const listLetters = (codePoints: readonly number[]) =>
    codePoints.map((codePoint) => resolveCharacter(font, codePoint)).filter(({ bounds }) => bounds);

  for (const letter of listLetters(SOFT_DOTTED_LETTERS)) {
    const codePoint = DOTLESS_CODE_POINTS.get(letter.codePoint!);
    const form = codePoint
      ? resolveCharacter(font, codePoint)
      : getDotlessForm(letter, font.metrics);
    addForm('dotless', letter, form);
  }
  for (const letter of listLetters(TAILED_CONSONANTS)) {
    addForm('tailless', letter, getTaillessForm(letter, font.metrics));
  }
  for (const vowel of listLetters(WIDE_UPPER_VOWELS)) {
    if (vowel.isMark) addForm('narrow', vowel, getNarrowForm(vowel));
  }
  addGlyph(resolveCharacter(font, DOTTED_CIRCLE));
}

/** An alternate of e brings an alternate of each built é, è and ế with it. */
function addCompositeVariants(
  { font, addGlyph, forms }: InventoryBuilder,
  glyphs: readonly ResolvedGlyph[],
): void {
  const replacementIds = indexReplacementIds(font.features);
  if (replacementIds.size === 0) return;
  for (const glyph of glyphs) {
    if (glyph.construction?.kind !== 'composite' || glyph.isMark) continue;
    const baseId = findBaseGlyph(glyph).id;
    for (const alternateId of replacementIds.get(baseId) ?? []) {
      const alternate = font.glyphs[alternateId] && resolveGlyph(font, alternateId);
      if (!alternate?.bounds) continue;
      const { markOffsets } = font.glyphs[glyph.id]!;
      const variant = getCompositeVariant(
        glyph,
        glyph.construction.parts,
        alternate,
        markOffsets,
        font.metrics,
      );
      addGlyph(variant);
      forms.push({ kind: 'variant', sourceId: glyph.id, glyphId: variant.id, baseId, alternateId });
    }
  }
}

export function createGlyphInventory(font: Font): GlyphInventory {
  const glyphsById = new Map<GlyphId, ResolvedGlyph>();
  const addGlyph = (glyph: ResolvedGlyph) => {
    if (glyphsById.has(glyph.id)) return;
    glyphsById.set(glyph.id, glyph.isMark ? positionMark(font, glyph) : glyph);
  };
  const builder: InventoryBuilder = { font, addGlyph, forms: [] };

  addGlyph(getNotdefGlyph(font.metrics));
  addGlyph(getBlankSpace(resolveCharacter(font, SPACE)));
  const projectGlyphs = listSortedGlyphs(font).map(({ id }) => resolveGlyph(font, id));
  projectGlyphs.forEach(addGlyph);
  addSaraAmParts(builder);
  if ([...glyphsById.values()].some(({ isMark, bounds }) => isMark && bounds))
    addFormsForMarks(builder);
  addCompositeVariants(builder, projectGlyphs);
  return { glyphs: [...glyphsById.values()], glyphsById, forms: builder.forms };
}
