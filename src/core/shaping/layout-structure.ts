/** The part of the layout rules that names glyphs but measures none, so it outlives most edits. */
import { SARA_AM } from '../characters/thai';
import { hasFilledDrawing } from '../font/composition/missing-parts';
import { resolveGlyph } from '../font/resolve-glyph';
import type { Features, Font, GlyphId, Kerning } from '../font/types';
import type { Task } from '../runtime/task';
import { buildCharacterMap, listScriptTags } from './character-map';
import { createGlyphInventory, type GlyphInventory } from './glyph-inventory';
import { createKerningInheritance, type KerningHeir } from './inherit-kerning';
import type { LookupList } from './lookup-list';
import { buildSubstitutionRules } from './substitution-rules';

export interface LayoutStructure {
  readonly selectors: GlyphInventory['selectors'];
  readonly characterMap: ReadonlyMap<number, GlyphId>;
  readonly scriptTags: readonly string[];
  readonly substitutions: LookupList;
  readonly inheritKerning: (kerning: Kerning) => Kerning;
}

interface CacheEntry {
  readonly font: Font;
  readonly glyphCount: number;
  readonly structure: LayoutStructure;
}

const lastStructures = new WeakMap<Features, CacheEntry>();

/** A dotless letter inherits nothing: kerning that suits the dot could collide with its accent. */
function listKerningHeirs(features: Features, { forms }: GlyphInventory): KerningHeir[] {
  const variants = (features.cyclesAlternates ? features.alternates : []).flatMap(
    ({ baseId, alternateIds }) =>
      alternateIds.map((glyphId) => ({ glyphId, sourceId: baseId, isGenerated: false })),
  );
  const generated = forms
    .filter(({ kind }) => kind === 'tailless' || kind === 'variant')
    .map(({ glyphId, sourceId }) => ({ glyphId, sourceId, isGenerated: true }));
  return [...variants, ...generated];
}

function* buildStructure(font: Font): Task<LayoutStructure> {
  const inventory = yield* createGlyphInventory(font);
  const characterMap = buildCharacterMap(font, inventory.glyphs);
  yield 0;
  const scriptTags = listScriptTags(characterMap);
  yield 0;
  return {
    selectors: inventory.selectors,
    characterMap,
    scriptTags,
    substitutions: buildSubstitutionRules(font.features, inventory, characterMap),
    inheritKerning: createKerningInheritance(listKerningHeirs(font.features, inventory)),
  };
}

/**
 * Whether the edit only reshaped or moved a letter. A mark's edit may change its anchor names, and
 * an edit of sara am may add or remove the nikhahit that is derived from it.
 */
function isShapeEdit(lastFont: Font, font: Font, glyphId: GlyphId): boolean {
  const before = lastFont.glyphs[glyphId];
  const after = font.glyphs[glyphId]!;
  return (
    before !== undefined &&
    before.name === after.name &&
    before.codePoint === after.codePoint &&
    before.source === after.source &&
    !before.isMark &&
    !after.isMark &&
    after.codePoint !== SARA_AM &&
    hasFilledDrawing(before) === hasFilledDrawing(after) &&
    resolveGlyph(lastFont, glyphId).status === resolveGlyph(font, glyphId).status
  );
}

function hasSameStructure({ font: lastFont, glyphCount }: CacheEntry, font: Font): boolean {
  const glyphIds = Object.keys(font.glyphs);
  return (
    font.metrics === lastFont.metrics &&
    glyphIds.length === glyphCount &&
    glyphIds.every(
      (id) => font.glyphs[id] === lastFont.glyphs[id] || isShapeEdit(lastFont, font, id),
    )
  );
}

export function* getLayoutStructure(font: Font): Task<LayoutStructure> {
  const last = lastStructures.get(font.features);
  const entry =
    last && hasSameStructure(last, font)
      ? { ...last, font }
      : {
          font,
          glyphCount: Object.keys(font.glyphs).length,
          structure: yield* buildStructure(font),
        };
  lastStructures.set(font.features, entry);
  return entry.structure;
}
