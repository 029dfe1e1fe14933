/** The font check in plain words, with one action per finding. */
import { getDisplayCharacter } from '@/core/characters/properties';
import type { FontCheck } from '@/core/compiler/font-check/check-font';
import type { CoverageGap } from '@/core/compiler/font-check/language-coverage';
import type { Font, GlyphId } from '@/core/font/types';
import { getGlyphLabelById } from '@/screens/shared/glyph-labels';
import { formatCharacterList, formatCount, formatList } from '@/ui/format';

/** Up to this many names stand in a title. */
const MAX_TITLE_NAME_COUNT = 3;
const MAX_DETAIL_NAME_COUNT = 32;

export type CheckAction = { readonly label: string } & (
  | { readonly type: 'drawCharacter'; readonly codePoint: number }
  | { readonly type: 'openGlyph'; readonly glyphId: GlyphId }
);

export interface CheckItem {
  readonly title: string;
  readonly detail?: string;
  /** Absent for good news. */
  readonly action?: CheckAction;
}

function describeReadyLanguages(names: readonly string[]): CheckItem[] {
  if (names.length === 0) return [];
  return names.length <= MAX_TITLE_NAME_COUNT
    ? [{ title: `Ready for ${formatList(names)}` }]
    : [{ title: `Ready for ${names.length} languages`, detail: formatList(names) }];
}

function describeGap({ languageNames, codePoints }: CoverageGap): CheckItem {
  const characters = codePoints.map(getDisplayCharacter);
  const subject = formatList(languageNames) || 'Digits and punctuation';
  const needs = `${subject} still ${languageNames.length === 1 ? 'needs' : 'need'}`;
  const action = { label: 'Draw', type: 'drawCharacter', codePoint: codePoints[0]! } as const;
  // A list of punctuation marks would not read as part of a sentence.
  return characters.length <= MAX_TITLE_NAME_COUNT && languageNames.length > 0
    ? { title: `${needs} ${formatList(characters)}`, action }
    : {
        title: `${needs} ${formatCount(characters.length, 'character')}`,
        detail: formatCharacterList(characters, MAX_DETAIL_NAME_COUNT),
        action,
      };
}

interface GlyphProblemWording {
  readonly singular: string;
  readonly plural: string;
  readonly consequence: string;
  readonly actionLabel: string;
}

function describeGlyphs(
  font: Font,
  glyphIds: readonly GlyphId[],
  wording: GlyphProblemWording,
): CheckItem[] {
  if (glyphIds.length === 0) return [];
  const labels = glyphIds.map((id) => getGlyphLabelById(font, id));
  const predicate = labels.length === 1 ? wording.singular : wording.plural;
  const action = { label: wording.actionLabel, type: 'openGlyph', glyphId: glyphIds[0]! } as const;
  return labels.length <= MAX_TITLE_NAME_COUNT
    ? [
        {
          title: `${formatList(labels.map((label) => `“${label}”`))} ${predicate}`,
          detail: wording.consequence,
          action,
        },
      ]
    : [
        {
          title: `${labels.length} glyphs ${predicate}`,
          detail: `${wording.consequence}\n${formatCharacterList(labels, MAX_DETAIL_NAME_COUNT)}`,
          action,
        },
      ];
}

export function listCheckItems(font: Font, check: FontCheck): CheckItem[] {
  return [
    ...describeReadyLanguages(check.readyLanguageNames),
    ...describeGlyphs(font, check.openContourGlyphIds, {
      singular: 'has an open path',
      plural: 'have open paths',
      consequence: 'Open paths are left out of the font.',
      actionLabel: 'Open',
    }),
    ...describeGlyphs(font, check.emptyRuleGlyphIds, {
      singular: 'is not drawn yet',
      plural: 'are not drawn yet',
      consequence: 'Ligatures and alternates with an empty glyph are left out.',
      actionLabel: 'Draw',
    }),
    ...describeGlyphs(font, check.offGuideGlyphIds, {
      singular: 'is far off the guides',
      plural: 'are far off the guides',
      consequence: 'This can look uneven in a line of text.',
      actionLabel: 'Open',
    }),
    ...check.gaps.map(describeGap),
  ];
}
