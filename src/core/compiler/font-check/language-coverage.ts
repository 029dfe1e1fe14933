import { listCodePoints } from '../../characters/code-points';
import { computeLanguageCoverage, type LanguageCoverage } from '../../characters/languages';
import type { Font } from '../../font/types';
import type { LayoutRules } from '../../shaping/types';

const DIGITS_AND_PUNCTUATION = listCodePoints('0123456789.,!?\'"-:;()');

export interface CoverageGap {
  /** Languages that lack the same characters. Empty for digits and punctuation. */
  readonly languageNames: readonly string[];
  readonly codePoints: readonly number[];
}

export interface CoverageSummary {
  readonly readyLanguageNames: readonly string[];
  /** Ordered by the number of missing characters, with digits and punctuation last. */
  readonly gaps: readonly CoverageGap[];
}

function usesLatinLetters({ language }: LanguageCoverage): boolean {
  return language.characterSet !== 'kana' && language.characterSet !== 'thai';
}

function groupGaps(coverages: readonly LanguageCoverage[]): CoverageGap[] {
  const gaps = new Map<string, CoverageGap>();
  for (const { language, missingCodePoints: codePoints } of coverages) {
    const key = codePoints.join();
    const languageNames = [...(gaps.get(key)?.languageNames ?? []), language.name];
    if (codePoints.length > 0) gaps.set(key, { languageNames, codePoints });
  }
  return [...gaps.values()].sort(
    (first, second) => first.codePoints.length - second.codePoints.length,
  );
}

export function summarizeCoverage(font: Font, { characterMap }: LayoutRules): CoverageSummary {
  const coverages = computeLanguageCoverage(font.characterSets, characterMap);
  const expectsLatin = coverages.some(usesLatinLetters);
  const english = computeLanguageCoverage(['latin'], characterMap)[0]!;
  // Until the alphabet is complete, its gap stands for every language that uses it.
  const reportedCoverages =
    expectsLatin && english.missingCodePoints.length > 0
      ? [english, ...coverages.filter((coverage) => !usesLatinLetters(coverage))]
      : coverages;
  const gaps = groupGaps(reportedCoverages);
  const missingSymbols = DIGITS_AND_PUNCTUATION.filter((codePoint) => !characterMap.has(codePoint));
  if (expectsLatin && missingSymbols.length > 0) {
    gaps.push({ languageNames: [], codePoints: missingSymbols });
  }
  const readyLanguageNames = coverages
    .filter(({ missingCodePoints }) => missingCodePoints.length === 0)
    .map(({ language }) => language.name);
  return { readyLanguageNames, gaps };
}
