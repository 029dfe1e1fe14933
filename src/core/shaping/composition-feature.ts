/** `ccmp`: the substitutions that make room for marks. */
import { ASCENDER_CONSONANTS, NIKHAHIT, SARA_AA, SARA_AM, TONE_MARKS } from '../characters/thai';
import type { GlyphId } from '../font/types';
import type { ContextualFormKind, GlyphInventory } from './glyph-inventory';
import { addFeature, addLookup, type LookupList } from './lookup-list';
import type { ContextRule } from './types';

function listMarkIds({ glyphs }: GlyphInventory, anchorName: string): Set<GlyphId> {
  const marks = glyphs.filter((glyph) => glyph.isMark && glyph.bounds && glyph.anchors[anchorName]);
  return new Set(marks.map(({ id }) => id));
}

type Context = Partial<Pick<ContextRule, 'backtrack' | 'lookahead'>>;

function mapCharacters(
  codePoints: readonly number[],
  characterMap: ReadonlyMap<number, GlyphId>,
): Set<GlyphId> {
  return new Set(codePoints.flatMap((codePoint) => characterMap.get(codePoint) ?? []));
}

/** Replaces each glyph with its form of `kind` in any of the `contexts`. */
function createFormRules(
  list: LookupList,
  { forms }: GlyphInventory,
  kind: ContextualFormKind,
  contexts: readonly Context[],
): ContextRule[] {
  const substitutions = new Map(
    forms.filter((form) => form.kind === kind).map((form) => [form.sourceId, form.glyphId]),
  );
  const possibleContexts = contexts
    .map(({ backtrack = [], lookahead = [] }) => ({ backtrack, lookahead }))
    .filter(({ backtrack, lookahead }) =>
      [...backtrack, ...lookahead].every(({ size }) => size > 0),
    );
  if (substitutions.size === 0 || possibleContexts.length === 0) return [];
  const lookupIndex = addLookup(list, { type: 'single', substitutions });
  const input = new Set(substitutions.keys());
  return possibleContexts.map((context) => ({ ...context, input, lookupIndex }));
}

/**
 * HarfBuzz splits sara am before GSUB. These rules do the same for engines that do not: sara am
 * becomes nikhahit and sara aa, and a preceding tone moves on top of the nikhahit.
 */
function createSaraAmRules(
  list: LookupList,
  characterMap: ReadonlyMap<number, GlyphId>,
): ContextRule[] {
  const [saraAmId, nikhahitId, saraAaId] = [SARA_AM, NIKHAHIT, SARA_AA].map((codePoint) =>
    characterMap.get(codePoint),
  );
  if (!saraAmId || !nikhahitId || !saraAaId) return [];
  const saraAm = new Set([saraAmId]);
  const tones = mapCharacters(TONE_MARKS, characterMap);
  const splitIndex = addLookup(list, {
    type: 'multiple',
    substitutions: new Map([
      [saraAmId, [nikhahitId, saraAaId]],
      ...[...tones].map((toneId) => [toneId, [nikhahitId, toneId]] as const),
    ]),
  });
  const splitRule = { backtrack: [], input: saraAm, lookahead: [], lookupIndex: splitIndex };
  if (tones.size === 0) return [splitRule];
  const remainderIndex = addLookup(list, {
    type: 'single',
    substitutions: new Map([[saraAmId, saraAaId]]),
  });
  return [
    { backtrack: [], input: tones, lookahead: [saraAm], lookupIndex: splitIndex },
    { backtrack: [tones], input: saraAm, lookahead: [], lookupIndex: remainderIndex },
    splitRule,
  ];
}

export function addCompositionFeature(
  list: LookupList,
  inventory: GlyphInventory,
  characterMap: ReadonlyMap<number, GlyphId>,
): void {
  const upperMarks = listMarkIds(inventory, '_top');
  const lowerMarks = listMarkIds(inventory, '_bottom');
  const rules = [
    ...createSaraAmRules(list, characterMap),
    ...createFormRules(list, inventory, 'dotless', [
      { lookahead: [upperMarks] },
      { lookahead: [lowerMarks, upperMarks] },
    ]),
    ...createFormRules(list, inventory, 'tailless', [
      { lookahead: [lowerMarks] },
      { lookahead: [upperMarks, lowerMarks] },
    ]),
    ...createFormRules(list, inventory, 'narrow', [
      { backtrack: [mapCharacters(ASCENDER_CONSONANTS, characterMap)] },
    ]),
  ];
  addFeature(list, { tag: 'ccmp' }, [{ type: 'context', rules, ignoresMarks: false }]);
}
