/** The order in which Quick draw asks for characters. It omits every one that can be built. */
import { listCodePointRange, listCodePoints } from '../characters/code-points';
import { getCategory, getScript } from '../characters/properties';
import { OBSOLETE_THAI } from '../characters/thai';
import { isBuildable } from '../font/composition/missing-parts';
import {
  findGlyphByCodePoint,
  getGlyphLabel,
  hasDrawing,
  listSortedGlyphs,
} from '../font/glyph-lookup';
import type { Font, Glyph } from '../font/types';
import { memoizeByIdentity } from '../runtime/memoize';

export interface QuickDrawSection {
  readonly title: string;
  /** One or two lines that fill in while the section is drawn. */
  readonly sentence: string;
  /** Each has a code point. */
  readonly glyphs: readonly Glyph[];
}

export interface QuickDrawStep {
  readonly section: QuickDrawSection;
  readonly glyph: Glyph;
}

interface SectionDefinition {
  readonly title: string;
  /** Without one, the sentence lists the section's characters. */
  readonly sentence?: string;
  /** A list in drawing order, or a filter on the characters that no earlier section has. */
  readonly codePoints: readonly number[] | ((codePoint: number) => boolean);
}

function isLatinLetter(codePoint: number): boolean {
  return getScript(codePoint) === 'latin' && getCategory(codePoint).endsWith('case');
}

const SECTION_DEFINITIONS: readonly SectionDefinition[] = [
  {
    title: 'Lowercase',
    sentence: 'the quick brown fox\njumps over the lazy dog',
    codePoints: listCodePointRange(0x61, 0x7a),
  },
  {
    title: 'Capitals',
    sentence: 'THE FIVE BOXING\nWIZARDS JUMP QUICKLY',
    codePoints: listCodePointRange(0x41, 0x5a),
  },
  {
    title: 'Numbers',
    sentence: 'Flight 508 leaves at 14 sharp\nfrom gate 27 with 369 people',
    codePoints: listCodePointRange(0x30, 0x39),
  },
  {
    title: 'Punctuation',
    sentence: `"Hi, it's me!" Tea & cake @ 4?\nTo-do: buy milk/eggs (two); rest.`,
    codePoints: listCodePoints(`.,!?'"-:;()&@/`),
  },
  { title: 'Accents', codePoints: listCodePointRange(0x300, 0x36f) },
  { title: 'More letters', codePoints: isLatinLetter },
  {
    title: 'Hiragana',
    sentence: 'いろはにほへと ちりぬるを\nわかよたれそ つねならむ',
    codePoints: listCodePointRange(0x3041, 0x3096),
  },
  {
    title: 'Katakana',
    sentence: 'イロハニホヘト チリヌルヲ\nワカヨタレソ ツネナラム',
    codePoints: listCodePointRange(0x30a1, 0x30fa),
  },
  {
    title: 'Japanese signs',
    sentence: '「パン・ケーキ」が、すきです。',
    codePoints: listCodePoints('\u3099\u309Aー、。「」・'),
  },
  {
    title: 'Thai letters',
    sentence: 'คนสวน ขายของ\nบนถนน เรามาหาเธอ',
    codePoints: [
      ...listCodePointRange(0x0e01, 0x0e2e).filter((point) => !OBSOLETE_THAI.includes(point)),
      ...listCodePoints('ะาเแโใไๆฯ'),
    ],
  },
  {
    title: 'Thai marks',
    sentence: 'วันนี้ ฉันก็ดื่มน้ำ\nถึงโต๊ะ ดูสิ คุณจ๋า ศิลป์',
    codePoints: listCodePoints(
      '\u0E31\u0E34\u0E35\u0E36\u0E37\u0E38\u0E39\u0E47\u0E48\u0E49\u0E4A\u0E4B\u0E4C\u0E4D',
    ),
  },
];

/** Lists the sections for which the font has a character. */
export const listQuickDrawSections = memoizeByIdentity((font: Font): QuickDrawSection[] => {
  const remaining = new Set(
    listSortedGlyphs(font)
      .flatMap(({ codePoint }) => codePoint ?? [])
      .filter((codePoint) => !isBuildable(codePoint)),
  );
  return SECTION_DEFINITIONS.flatMap(({ title, sentence, codePoints: selection }) => {
    const codePoints =
      typeof selection === 'function'
        ? [...remaining].filter(selection)
        : selection.filter((codePoint) => remaining.has(codePoint));
    for (const codePoint of codePoints) remaining.delete(codePoint);
    if (codePoints.length === 0) return [];
    const glyphs = codePoints.flatMap((codePoint) => findGlyphByCodePoint(font, codePoint) ?? []);
    return { title, sentence: sentence ?? glyphs.map(getGlyphLabel).join(' '), glyphs };
  });
});

export function listQuickDrawSteps(sections: readonly QuickDrawSection[]): QuickDrawStep[] {
  return sections.flatMap((section) => section.glyphs.map((glyph) => ({ section, glyph })));
}

/**
 * The character at which the user left. Without one: `defaultCodePoint`, or else the first
 * character that is not drawn, or else the first.
 */
export function findResumeStep(
  font: Font,
  defaultCodePoint?: number | null,
): QuickDrawStep | undefined {
  const steps = listQuickDrawSteps(listQuickDrawSections(font));
  return (
    steps.find(({ glyph }) => glyph.codePoint === font.settings.quickDrawCodePoint) ??
    steps.find(({ glyph }) => glyph.codePoint === defaultCodePoint) ??
    steps.find(({ glyph }) => !hasDrawing(glyph)) ??
    steps[0]
  );
}
