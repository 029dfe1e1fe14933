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
import { splitIntoBatches } from '../runtime/batches';
import type { Task } from '../runtime/task';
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

const GLYPHS_PER_STEP = 200;

/** The forms that `ccmp` selects. */
export type ContextualFormKind = 'dotless' | 'tailless' | 'narrow';

/** A generated glyph that a substitution puts in the position of one of the project's. */
export type GeneratedForm = { readonly sourceId: GlyphId; readonly glyphId: GlyphId } & (
  | { readonly kind: ContextualFormKind }
  | { readonly kind: 'variant'; readonly baseId: GlyphId; readonly alternateId: GlyphId }
);

/** Computes one glyph of the inventory, also from a later version of the font. */
export type GlyphSelector = (font: Font) => ResolvedGlyph;

export interface GlyphInventory {
  readonly glyphs: readonly ResolvedGlyph[];
  readonly glyphsById: ReadonlyMap<GlyphId, ResolvedGlyph>;
  /** In glyph order. */
  readonly selectors: ReadonlyMap<GlyphId, GlyphSelector>;
  readonly forms: readonly GeneratedForm[];
}

interface InventoryBuilder {
  readonly font: Font;
  /** Adds the glyph unless it is listed already, and returns its ID. */
  readonly addGlyph: (select: GlyphSelector) => GlyphId;
  readonly forms: GeneratedForm[];
}

/** Shaping engines replace sara am with its two parts, so it works only when they are mapped. */
function addSaraAmParts({ font, addGlyph }: InventoryBuilder): void {
  if (!resolveCharacter(font, SARA_AM).bounds) return;
  for (const codePoint of [SARA_AA, NIKHAHIT]) {
    if (resolveCharacter(font, codePoint).bounds)
      addGlyph((current) => resolveCharacter(current, codePoint));
  }
}

function addForms(
  { font, addGlyph, forms }: InventoryBuilder,
  kind: ContextualFormKind,
  codePoints: readonly number[],
  getForm: (source: ResolvedGlyph, font: Font) => ResolvedGlyph,
): void {
  for (const codePoint of codePoints) {
    const source = resolveCharacter(font, codePoint);
    if (!source.bounds) continue;
    const glyphId = addGlyph((current) => getForm(resolveCharacter(current, codePoint), current));
    forms.push({ kind, sourceId: source.id, glyphId });
  }
}

/** The dotless i and j are characters, which the user may have drawn. */
function resolveDotless(letter: ResolvedGlyph, font: Font): ResolvedGlyph {
  const codePoint = DOTLESS_CODE_POINTS.get(letter.codePoint!);
  return codePoint ? resolveCharacter(font, codePoint) : getDotlessForm(letter, font.metrics);
}

function addGlyphsForMarks(builder: InventoryBuilder): void {
  addForms(builder, 'dotless', SOFT_DOTTED_LETTERS, resolveDotless);
  addForms(builder, 'tailless', TAILED_CONSONANTS, (consonant, font) =>
    getTaillessForm(consonant, font.metrics),
  );
  addForms(builder, 'narrow', WIDE_UPPER_VOWELS, getNarrowForm);
  builder.addGlyph((font) => resolveCharacter(font, DOTTED_CIRCLE));
}

/** The glyphs that replace each base in `salt` or in a stylistic set. */
function indexReplacementIds({ alternates, stylisticSets }: Features): Map<GlyphId, Set<GlyphId>> {
  const index = new Map(
    alternates.map(({ baseId, alternateIds }) => [baseId, new Set(alternateIds)]),
  );
  for (const { substitutions } of stylisticSets) {
    for (const [baseId, glyphId] of Object.entries(substitutions)) {
      index.set(baseId, (index.get(baseId) ?? new Set<GlyphId>()).add(glyphId));
    }
  }
  return index;
}

/** An alternate of e brings an alternate of each built é, è and ế with it. */
function addCompositeVariants({ font, addGlyph, forms }: InventoryBuilder): void {
  const replacementIds = indexReplacementIds(font.features);
  if (replacementIds.size === 0) return;
  for (const { id: sourceId } of listSortedGlyphs(font)) {
    const composite = resolveGlyph(font, sourceId);
    if (composite.construction?.kind !== 'composite' || composite.isMark) continue;
    const baseId = findBaseGlyph(composite).id;
    for (const alternateId of replacementIds.get(baseId) ?? []) {
      if (!font.glyphs[alternateId] || !resolveGlyph(font, alternateId).bounds) continue;
      const glyphId = addGlyph((current) => getCompositeVariant(current, sourceId, alternateId));
      forms.push({ kind: 'variant', sourceId, glyphId, baseId, alternateId });
    }
  }
}

/** The glyph as it is exported, which for a mark is in its default position. */
export function selectGlyph(font: Font, select: GlyphSelector): ResolvedGlyph {
  const glyph = select(font);
  return glyph.isMark ? positionMark(font, glyph) : glyph;
}

export function* createGlyphInventory(font: Font): Task<GlyphInventory> {
  const glyphsById = new Map<GlyphId, ResolvedGlyph>();
  const selectors = new Map<GlyphId, GlyphSelector>();
  const addGlyph = (select: GlyphSelector) => {
    const glyph = selectGlyph(font, select);
    if (!selectors.has(glyph.id)) {
      selectors.set(glyph.id, select);
      glyphsById.set(glyph.id, glyph);
    }
    return glyph.id;
  };
  const builder: InventoryBuilder = { font, addGlyph, forms: [] };

  addGlyph((current) => getNotdefGlyph(current.metrics));
  addGlyph((current) => getBlankSpace(resolveCharacter(current, SPACE)));
  for (const batch of splitIntoBatches(listSortedGlyphs(font), GLYPHS_PER_STEP)) {
    for (const { id } of batch) addGlyph((current) => resolveGlyph(current, id));
    yield 0;
  }
  addSaraAmParts(builder);
  if ([...glyphsById.values()].some(({ isMark, bounds }) => isMark && bounds))
    addGlyphsForMarks(builder);
  addCompositeVariants(builder);
  return { glyphs: [...glyphsById.values()], glyphsById, selectors, forms: builder.forms };
}
