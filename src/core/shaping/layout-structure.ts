/** The part of the layout rules that names glyphs but measures none, so it outlives most edits. */
import type { ResolvedGlyph } from '../font/resolved-types';
import type { Features, Font, GlyphId, Kerning } from '../font/types';
import { buildCharacterMap, listScriptTags } from './character-map';
import type { GlyphInventory } from './glyph-inventory';
import { createKerningInheritance, type KerningHeir } from './inherit-kerning';
import type { LookupList } from './lookup-list';
import { buildSubstitutionRules } from './substitution-rules';

export interface LayoutStructure {
  readonly characterMap: ReadonlyMap<number, GlyphId>;
  readonly scriptTags: readonly string[];
  readonly substitutions: LookupList;
  readonly inheritKerning: (kerning: Kerning) => Kerning;
}

interface CacheEntry {
  readonly font: Font;
  readonly glyphs: readonly ResolvedGlyph[];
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

function buildStructure(font: Font, inventory: GlyphInventory): LayoutStructure {
  const characterMap = buildCharacterMap(font, inventory.glyphs);
  return {
    characterMap,
    scriptTags: listScriptTags(characterMap),
    substitutions: buildSubstitutionRules(font.features, inventory, characterMap),
    inheritKerning: createKerningInheritance(listKerningHeirs(font.features, inventory)),
  };
}

function listAnchorNames({ anchors }: ResolvedGlyph): string {
  return Object.keys(anchors).join();
}

/** Compares everything that `buildStructure` reads from a glyph. */
function hasSameStructure(last: CacheEntry, font: Font, glyphs: readonly ResolvedGlyph[]): boolean {
  return (
    glyphs.length === last.glyphs.length &&
    glyphs.every((glyph, index) => {
      const lastGlyph = last.glyphs[index]!;
      return (
        glyph === lastGlyph ||
        (glyph.id === lastGlyph.id &&
          glyph.codePoint === lastGlyph.codePoint &&
          glyph.status === lastGlyph.status &&
          glyph.isMark === lastGlyph.isMark &&
          (!glyph.isMark || listAnchorNames(glyph) === listAnchorNames(lastGlyph)) &&
          font.glyphs[glyph.id]?.source === last.font.glyphs[glyph.id]?.source)
      );
    })
  );
}

export function getLayoutStructure(font: Font, inventory: GlyphInventory): LayoutStructure {
  const { glyphs } = inventory;
  const last = lastStructures.get(font.features);
  const structure =
    last && hasSameStructure(last, font, glyphs) ? last.structure : buildStructure(font, inventory);
  lastStructures.set(font.features, { font, glyphs, structure });
  return structure;
}
