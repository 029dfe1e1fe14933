/** Writes the model's ligatures, alternates and stylistic sets in the feature file syntax. */
import type { Font, GlyphId } from '../../font/types';
import type { SourceGlyph } from '../sources/types';

/** Character sets whose ID is also their script's tag. */
const SCRIPT_SET_IDS = ['thai', 'kana'] as const;

function escapeLabel(label: string): string {
  return label.replace(
    /[^ !#-[\]-~]/g,
    (character) => `\\${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

function formatFeature(tag: string, rules: readonly string[], label = ''): string[] {
  if (rules.length === 0) return [];
  const names = label === '' ? [] : [`featureNames { name "${escapeLabel(label)}"; };`];
  return ['', `feature ${tag} {`, ...[...names, ...rules].map((line) => `  ${line}`), `} ${tag};`];
}

/** A rule that names a glyph outside `glyphs`, which is an undrawn one, is left out. */
export function writeFeatures(font: Font, glyphs: ReadonlyMap<GlyphId, SourceGlyph>): string {
  const { ligatures, alternates, stylisticSets } = font.features;
  const isExported = (id: GlyphId) => glyphs.get(id)?.isExported === true;
  // The backslash keeps a glyph named like a keyword from being read as one.
  const formatNames = (ids: readonly GlyphId[]) =>
    ids.map((id) => `\\${glyphs.get(id)!.name}`).join(' ');
  const formatRule = (inputIds: readonly GlyphId[], outputId: GlyphId) =>
    [...inputIds, outputId].every(isExported)
      ? [`sub ${formatNames(inputIds)} by ${formatNames([outputId])};`]
      : [];

  const alternateRules = alternates.flatMap(({ baseId, alternateIds }) => {
    const exportedIds = alternateIds.filter(isExported);
    if (!isExported(baseId) || exportedIds.length === 0) return [];
    return `sub ${formatNames([baseId])} from [${formatNames(exportedIds)}];`;
  });
  const scriptTags = SCRIPT_SET_IDS.filter((setId) => font.characterSets.includes(setId));
  const lines = [
    ...['DFLT', 'latn', ...scriptTags].map((tag) => `languagesystem ${tag} dflt;`),
    ...stylisticSets.flatMap(({ number, label, substitutions }) =>
      formatFeature(
        `ss${String(number).padStart(2, '0')}`,
        Object.entries(substitutions).flatMap(([baseId, id]) => formatRule([baseId], id)),
        label,
      ),
    ),
    ...formatFeature('salt', alternateRules),
    ...formatFeature(
      'liga',
      ligatures.flatMap(({ componentIds, glyphId }) => formatRule(componentIds, glyphId)),
    ),
  ];
  return `${lines.join('\n')}\n`;
}
