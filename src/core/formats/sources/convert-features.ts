import { MAX_LIGATURE_COMPONENT_COUNT } from '../../font/feature-edits';
import type { Features, Glyph, GlyphId, Ligature, StylisticSet } from '../../font/types';
import type { Task } from '../../runtime/task';
import { readFeatureCode } from './feature-code';
import { addNote, type ImportNotes } from './import-notes';

/** The ligature features that are on by default, as the model's ligatures are. */
const LIGATURE_TAGS = ['liga', 'clig', 'rlig'];
const STYLISTIC_SET_TAG = /^ss(0[1-9]|1\d|20)$/;

/** Adds a rule and returns true, or returns false when the model cannot express it. */
type RuleHandler = (inputIds: GlyphId[], outputIds: GlyphId[]) => boolean;

export function* convertFeatures(
  featureCode: string,
  glyphsByName: ReadonlyMap<string, Glyph>,
  notes: ImportNotes,
): Task<Features> {
  const rulesByTag = yield* readFeatureCode(featureCode, (name) => glyphsByName.has(name));
  const ligatures = new Map<string, Ligature>();
  const componentIdsByLigature = new Map<GlyphId, readonly GlyphId[]>();
  const alternates = new Map<GlyphId, Set<GlyphId>>();
  const stylisticSets: StylisticSet[] = [];

  function putLigature(componentIds: readonly GlyphId[], glyphId: GlyphId): boolean {
    if (componentIds.length > MAX_LIGATURE_COMPONENT_COUNT) return false;
    const key = componentIds.join();
    if (!ligatures.has(key)) ligatures.set(key, { componentIds, glyphId });
    return ligatures.get(key)!.glyphId === glyphId;
  }

  const addLigature: RuleHandler = (inputIds, [glyphId]) => {
    if (inputIds.length < 2 || !glyphId || inputIds.includes(glyphId)) return false;
    // The model applies ligatures in one pass, so `f_f i` must match as `f f i`.
    const componentIds = inputIds.flatMap((id) => componentIdsByLigature.get(id) ?? id);
    const isAdded = !componentIds.includes(glyphId) && putLigature(componentIds, glyphId);
    if (isAdded && !componentIdsByLigature.has(glyphId)) {
      componentIdsByLigature.set(glyphId, componentIds);
    }
    return isAdded;
  };

  const addAlternates: RuleHandler = ([baseId, ...otherIds], outputIds) => {
    if (!baseId || otherIds.length > 0) return false;
    const alternateIds = alternates.get(baseId) ?? new Set();
    for (const id of outputIds) if (id !== baseId) alternateIds.add(id);
    if (alternateIds.size > 0) alternates.set(baseId, alternateIds);
    return true;
  };

  function findIds(names: readonly string[]): GlyphId[] | null {
    const glyphs = names.map((name) => glyphsByName.get(name));
    const isUsable = glyphs.every((glyph) => glyph && !glyph.source?.skippedExport);
    return isUsable ? glyphs.map((glyph) => glyph!.id) : null;
  }

  for (const [tag, rules] of rulesByTag) {
    const substitutions: Record<GlyphId, GlyphId> = {};
    const addToSet: RuleHandler = ([baseId, ...otherIds], outputIds) => {
      if (!baseId || otherIds.length > 0 || outputIds.length !== 1) return false;
      return baseId === outputIds[0] || (substitutions[baseId] ??= outputIds[0]!) === outputIds[0];
    };
    let addRule: RuleHandler | undefined;
    if (LIGATURE_TAGS.includes(tag)) addRule = addLigature;
    else if (tag === 'salt') addRule = addAlternates;
    else if (STYLISTIC_SET_TAG.test(tag)) addRule = addToSet;

    let addedCount = 0;
    for (const { inputs, outputs } of addRule ? rules.substitutions : []) {
      const inputIds = findIds(inputs);
      const outputIds = findIds(outputs);
      if (inputIds && outputIds && addRule?.(inputIds, outputIds)) addedCount += 1;
      yield 1;
    }
    if (rules.hasOtherRules || addedCount < rules.substitutions.length) {
      addNote(notes, 'featureCode', addedCount > 0 ? `part of ${tag}` : tag || 'unnamed code');
    }
    if (Object.keys(substitutions).length > 0) {
      const number = Number(tag.slice(2));
      stylisticSets.push({ number, label: rules.label ?? `Set ${number}`, substitutions });
    }
  }

  return {
    ligatures: [...ligatures.values()],
    alternates: Array.from(alternates, ([baseId, ids]) => ({ baseId, alternateIds: [...ids] })),
    stylisticSets: stylisticSets.sort((first, second) => first.number - second.number),
    cyclesAlternates: false,
  };
}
