/**
 * Previews ask for the rules after every edit and drag step, so each part is kept for as long as
 * its inputs: a kerning edit resolves no glyph, and a drawing edit resolves only the glyphs
 * of the text and rebuilds no substitution.
 */
import { listSortedGlyphs } from '../font/glyph-lookup';
import { resolveGlyph } from '../font/resolve-glyph';
import type { ResolvedGlyph } from '../font/resolved-types';
import type { Features, Font, FontMetrics, GlyphId } from '../font/types';
import { computeOnce } from '../runtime/compute-once';
import { memoizeByIdentity } from '../runtime/memoize';
import { completeTask, scaleProgress, type Task } from '../runtime/task';
import { buildAttachmentLookups } from './attachment-rules';
import { selectGlyph } from './glyph-inventory';
import { getLayoutStructure } from './layout-structure';
import { computeLineMetrics } from './line-metrics';
import type { LayoutRules } from './types';

type CreateRules = (kerning: Font['kerning']) => LayoutRules;

const lastFactories = new WeakMap<
  Font['glyphs'],
  { metrics: FontMetrics; features: Features; createRules: CreateRules }
>();

/** Does the work that is independent of kerning. A glyph is resolved when a text first needs it. */
function createRulesFactory(font: Font): CreateRules {
  const { selectors, characterMap, scriptTags, substitutions, inheritKerning } = completeTask(
    getLayoutStructure(font),
  );
  const selectedGlyphs = new Map<GlyphId, ResolvedGlyph>();
  const findGlyph = (glyphId: GlyphId) => {
    const select = selectors.get(glyphId);
    if (select && !selectedGlyphs.has(glyphId))
      selectedGlyphs.set(glyphId, selectGlyph(font, select));
    return selectedGlyphs.get(glyphId);
  };
  const listGlyphs = computeOnce(() =>
    Array.from(selectors.keys(), (glyphId) => findGlyph(glyphId)!),
  );
  const getAttachmentLookups = computeOnce(() => buildAttachmentLookups(listGlyphs()));
  const getLineMetrics = computeOnce(() => computeLineMetrics(listGlyphs(), font.metrics));
  return memoizeByIdentity((kerning: Font['kerning']) => ({
    findGlyph,
    characterMap,
    scriptTags,
    substitutionLookups: substitutions.lookups,
    substitutionFeatures: substitutions.features,
    kerning: inheritKerning(kerning),
    metrics: font.metrics,
    get glyphs() {
      return listGlyphs();
    },
    get attachmentLookups() {
      return getAttachmentLookups();
    },
    get lineMetrics() {
      return getLineMetrics();
    },
  }));
}

/** Returns the same object while the font's glyphs, metrics, features and kerning are the same. */
export function buildLayoutRules(font: Font): LayoutRules {
  const { glyphs, metrics, features } = font;
  let last = lastFactories.get(glyphs);
  if (last?.metrics !== metrics || last.features !== features) {
    last = { metrics, features, createRules: createRulesFactory(font) };
    lastFactories.set(glyphs, last);
  }
  return last.createRules(font.kerning);
}

/** The share of a cold build that goes to overlap removal. */
const RESOLUTION_PROGRESS = 0.8;

/** `buildLayoutRules` in short steps, with every outline and anchor computed ahead of its use. */
export function* buildLayoutRulesInSteps(font: Font): Task<LayoutRules> {
  const storedGlyphs = listSortedGlyphs(font);
  for (const [index, { id }] of storedGlyphs.entries()) {
    resolveGlyph(font, id);
    yield (RESOLUTION_PROGRESS * index) / storedGlyphs.length;
  }
  yield* scaleProgress(getLayoutStructure(font), RESOLUTION_PROGRESS, RESOLUTION_PROGRESS);
  yield RESOLUTION_PROGRESS;
  const rules = buildLayoutRules(font);
  const hasMarks = rules.glyphs.some(({ isMark, bounds }) => isMark && bounds);
  for (const [index, glyph] of rules.glyphs.entries()) {
    void glyph.outline;
    void glyph.colorLayers;
    if (hasMarks) void glyph.anchors;
    yield RESOLUTION_PROGRESS + ((1 - RESOLUTION_PROGRESS) * index) / rules.glyphs.length;
  }
  return rules;
}
