/** Which characters are built from which, when the user has not drawn them. */
import { listCodePoints } from '../../characters/code-points';
import { FULL_SIZE_KANA, SMALL_KANA } from '../../characters/kana';
import { memoizeByCodePoint } from '../../characters/memoize-by-code-point';
import { decomposeCharacter, findEquivalentCharacter } from '../../characters/normalization';
import { getCategory } from '../../characters/properties';
import { NIKHAHIT, SARA_AA, SARA_AM } from '../../characters/thai';
import type { ResolvedGlyph } from '../resolved-types';
import type { FontMetrics, Glyph } from '../types';
import { findMarkAnchorName } from './attachment';
import { buildComposite } from './build-composite';
import { deriveSmallKana, deriveSpacingVoicingMark } from './derive-kana';
import {
  createDotlessGlyph,
  deriveDotless,
  deriveSaraAm,
  extractNikhahit,
  extractSaraAa,
} from './derive-letters';
import {
  deriveDash,
  deriveEllipsis,
  deriveInverted,
  deriveQuote,
  deriveSpacingAccent,
} from './derive-punctuation';
import { deriveGeometry, type GlyphGeometry } from './glyph-geometry';
import { isSoftDotted } from './remove-parts';

export interface Recipe {
  readonly partCodePoints: readonly number[];
  /**
   * The recipe applies only when its first part is drawn, not built. That lets two characters
   * derive from each other, whichever of them the user draws, without a cycle.
   */
  readonly requiresDrawnSource: boolean;
  /** Each of `parts` has an outline. */
  readonly build: (
    parts: readonly ResolvedGlyph[],
    metrics: FontMetrics,
    glyph: Glyph,
  ) => GlyphGeometry;
}

type Derive = (source: ResolvedGlyph, metrics: FontMetrics) => GlyphGeometry;

export const DOTLESS_CODE_POINTS: ReadonlyMap<number, number> = new Map([
  [0x69, 0x131],
  [0x6a, 0x237],
]);

const SPACING_ACCENTS = '`´ˆ˜¯˘˙¨˚˝ˇ¸˛';
const COMBINING_ACCENTS =
  '\u0300\u0301\u0302\u0303\u0304\u0306\u0307\u0308\u030A\u030B\u030C\u0327\u0328';

const copySource: Derive = (source) => deriveGeometry(source, (outline) => outline);

/** Derives each of `targets` from the character at the same index of `sources`. */
function defineDerivations(
  targets: string,
  sources: string,
  derive: Derive,
  requiresDrawnSource = false,
): [number, Recipe][] {
  const sourceCodePoints = listCodePoints(sources);
  return listCodePoints(targets).map((target, index) => [
    target,
    {
      partCodePoints: [sourceCodePoints[index]!],
      requiresDrawnSource,
      build: (parts, metrics) => derive(parts[0]!, metrics),
    },
  ]);
}

const DERIVATIONS = new Map<number, Recipe>([
  ...defineDerivations('ıȷ', 'ij', deriveDotless),
  ...defineDerivations('‘“', `'"`, (source) => deriveQuote(source, 'opening')),
  ...defineDerivations('’”', `'"`, (source) => deriveQuote(source, 'closing')),
  ...defineDerivations('‚„', `'"`, (source) => deriveQuote(source, 'low')),
  ...defineDerivations('–', '-', (hyphen, { unitsPerEm }) =>
    deriveDash(hyphen, 0.46 * unitsPerEm, 1.4),
  ),
  ...defineDerivations('—', '-', (hyphen, { unitsPerEm }) =>
    deriveDash(hyphen, 0.88 * unitsPerEm, 2.4),
  ),
  ...defineDerivations('…', '.', deriveEllipsis),
  ...defineDerivations('¡¿', '!?', deriveInverted),
  ...defineDerivations(SPACING_ACCENTS, COMBINING_ACCENTS, deriveSpacingAccent),
  ...defineDerivations(COMBINING_ACCENTS, SPACING_ACCENTS, copySource, true),
  ...defineDerivations(SMALL_KANA, FULL_SIZE_KANA, deriveSmallKana),
  ...defineDerivations('゛゜', '\u3099\u309A', deriveSpacingVoicingMark),
  ...defineDerivations('\u3099\u309A', '゛゜', copySource, true),
  ...defineDerivations('า', 'ำ', extractSaraAa, true),
  ...defineDerivations('\u0E4D', 'ำ', extractNikhahit, true),
  [
    SARA_AM,
    {
      partCodePoints: [SARA_AA, NIKHAHIT],
      requiresDrawnSource: false,
      build: ([saraAa, nikhahit], metrics) => deriveSaraAm(saraAa!, nikhahit!, metrics),
    },
  ],
]);

function defineComposite(base: number, mark: number, requiresDrawnSource = false): Recipe {
  const replacesDot = isSoftDotted(base) && findMarkAnchorName(mark) === 'top';
  const dotless = replacesDot ? DOTLESS_CODE_POINTS.get(base) : undefined;
  return {
    partCodePoints: [dotless ?? base, mark],
    requiresDrawnSource,
    build: (parts, metrics, { markOffsets }) => {
      const body = replacesDot && !dotless ? createDotlessGlyph(parts[0]!, metrics) : parts[0]!;
      return buildComposite(body, parts[1]!, markOffsets, metrics);
    },
  };
}

function listCompositeRecipes(base: number, mark: number): Recipe[] {
  // Unicode splits ậ into ạ and a circumflex. Building it on â makes it follow the user's â.
  const [letter, innerMark] = decomposeCharacter(base) ?? [base];
  const hasLowerMark = innerMark !== undefined && findMarkAnchorName(innerMark) === 'bottom';
  const accentedLetter = hasLowerMark ? findEquivalentCharacter(letter, mark) : null;
  if (!hasLowerMark || accentedLetter === null) return [defineComposite(base, mark)];
  return [defineComposite(base, mark, true), defineComposite(accentedLetter, innerMark)];
}

/** In order of preference. Empty for a character that must be drawn. */
export const listRecipes = memoizeByCodePoint((codePoint): readonly Recipe[] => {
  const derivation = DERIVATIONS.get(codePoint);
  if (derivation) return [derivation];
  const decomposition = decomposeCharacter(codePoint);
  if (!decomposition) return [];
  const [base, mark] = decomposition;
  if (mark !== undefined)
    return getCategory(mark) === 'mark' ? listCompositeRecipes(base, mark) : [];
  // A second code point for the same character, such as the ångström sign for Å.
  const build: Recipe['build'] = ([source], metrics) => ({
    ...copySource(source!, metrics),
    getAnchors: () => source!.anchors,
  });
  return [{ partCodePoints: [base], requiresDrawnSource: false, build }];
});
