/** `ccmp`: the substitutions that make room for marks. */
import {
  ASCENDER_CONSONANTS,
  LOWER_MARKS,
  NIKHAHIT,
  SARA_AA,
  SARA_AM,
  TONE_MARKS,
  UPPER_MARKS,
  UPPER_VOWELS,
} from '../characters/thai';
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

function mapGeneratedForms(
  { forms }: GlyphInventory,
  kind: ContextualFormKind,
): Map<GlyphId, GlyphId> {
  return new Map(
    forms.filter((form) => form.kind === kind).map((form) => [form.sourceId, form.glyphId]),
  );
}

/** The font's own forms of `markIds`, which Thai fonts name `uni0E49.narrow` and `uni0E49.small`. */
function mapDrawnForms(
  { glyphs }: GlyphInventory,
  markIds: ReadonlySet<GlyphId>,
  suffix: 'narrow' | 'small',
): Map<GlyphId, GlyphId> {
  const marks = glyphs.filter(
    ({ isMark, bounds, generatedFromId }) => isMark && bounds && !generatedFromId,
  );
  const idsByName = new Map(marks.map(({ name, id }) => [name, id]));
  const forms = new Map<GlyphId, GlyphId>();
  for (const { id, name } of marks) {
    const formId = idsByName.get(`${name}.${suffix}`);
    if (formId && markIds.has(id)) forms.set(id, formId);
  }
  return forms;
}

/** Applies `substitutions` in any of the `contexts`. */
function createFormRules(
  list: LookupList,
  substitutions: ReadonlyMap<GlyphId, GlyphId>,
  contexts: readonly Context[],
): ContextRule[] {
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

/** Narrow marks beside an ascender, and small tones on an upper vowel. */
function createThaiMarkRules(
  list: LookupList,
  inventory: GlyphInventory,
  characterMap: ReadonlyMap<number, GlyphId>,
): ContextRule[] {
  const narrowForms = new Map([
    ...mapGeneratedForms(inventory, 'narrow'),
    ...mapDrawnForms(inventory, mapCharacters(UPPER_MARKS, characterMap), 'narrow'),
  ]);
  const smallForms = mapDrawnForms(inventory, mapCharacters(TONE_MARKS, characterMap), 'small');
  const ascenders = mapCharacters(ASCENDER_CONSONANTS, characterMap);
  const lowerVowels = mapCharacters(LOWER_MARKS, characterMap);
  const upperVowels = new Set(
    [...mapCharacters(UPPER_VOWELS, characterMap)].flatMap((id) => [id, narrowForms.get(id) ?? id]),
  );
  return [
    ...createFormRules(list, narrowForms, [
      { backtrack: [ascenders] },
      { backtrack: [lowerVowels, ascenders] },
    ]),
    ...createFormRules(list, smallForms, [{ backtrack: [upperVowels] }]),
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
    ...createFormRules(list, mapGeneratedForms(inventory, 'dotless'), [
      { lookahead: [upperMarks] },
      { lookahead: [lowerMarks, upperMarks] },
    ]),
    ...createFormRules(list, mapGeneratedForms(inventory, 'tailless'), [
      { lookahead: [lowerMarks] },
      { lookahead: [upperMarks, lowerMarks] },
    ]),
    ...createThaiMarkRules(list, inventory, characterMap),
  ];
  addFeature(list, { tag: 'ccmp' }, [{ type: 'context', rules, ignoresMarks: false }]);
}
