import { SMALL_KANA } from '../characters/kana';
import { shapeText } from './shape-text';
import type { FeatureSwitches, LayoutRules, ShapedGlyph } from './types';

export interface ShapedLine {
  /** `x` is relative to the start of the line, and `cluster` indexes the whole text. */
  readonly glyphs: readonly ShapedGlyph[];
  /** In font units, without trailing spaces. */
  readonly width: number;
}

const BREAKING_SPACES = ' \t\u3000';
const DASHES = '-–—';
/** Japanese lines neither start with the first group nor end with the second. */
const NO_BREAK_BEFORE = `、。」』）・ー゛゜${SMALL_KANA}`;
const NO_BREAK_AFTER = '「『（';
/** Thai vowels that are written before, or after, the consonant that they belong to. */
const THAI_LEADING_VOWELS = 'เแโใไ';
const THAI_TRAILING_VOWELS = 'ะาๅๆฯ';

function isBreakingSpace({ text }: ShapedGlyph): boolean {
  return BREAKING_SPACES.includes(text);
}

function isJapanese({ text }: ShapedGlyph): boolean {
  return text >= '\u3000' && text < '\uA000';
}

function isWordBoundary(before: ShapedGlyph, after: ShapedGlyph): boolean {
  if (NO_BREAK_BEFORE.includes(after.text) || NO_BREAK_AFTER.includes(before.text)) return false;
  return (
    isBreakingSpace(before) ||
    DASHES.includes(before.text) ||
    isJapanese(before) ||
    isJapanese(after)
  );
}

/** Where a word that is wider than the line may be split. */
function isSyllableSafe(before: ShapedGlyph, after: ShapedGlyph): boolean {
  return !THAI_LEADING_VOWELS.includes(before.text) && !THAI_TRAILING_VOWELS.includes(after.text);
}

/** The index after the last glyph of the line that starts at `start`. */
function findLineEnd(glyphs: readonly ShapedGlyph[], start: number, maxWidth: number): number {
  let width = glyphs[start]!.advance;
  let wordEnd: number | undefined;
  let clusterEnd: number | undefined;
  for (let index = start + 1; index < glyphs.length; index++) {
    const before = glyphs[index - 1]!;
    const glyph = glyphs[index]!;
    width += glyph.advance;
    if (isBreakingSpace(glyph) || glyph.cluster === before.cluster) continue;
    if (isWordBoundary(before, glyph)) wordEnd = index;
    if (isSyllableSafe(before, glyph)) clusterEnd = index;
    if (width - glyph.kerning > maxWidth) return wordEnd ?? clusterEnd ?? index;
  }
  return glyphs.length;
}

function createLine(glyphs: readonly ShapedGlyph[], textOffset: number): ShapedLine {
  const startX = glyphs[0]?.x ?? 0;
  let advanceSum = 0;
  let width = 0;
  for (const glyph of glyphs) {
    advanceSum += glyph.advance;
    if (glyph.advance !== 0 && !isBreakingSpace(glyph)) width = advanceSum - glyph.kerning;
  }
  if (startX === 0 && textOffset === 0) return { glyphs, width };
  const moveGlyph = (glyph: ShapedGlyph) => ({
    ...glyph,
    x: glyph.x - startX,
    cluster: glyph.cluster + textOffset,
  });
  return { glyphs: glyphs.map(moveGlyph), width };
}

/**
 * Shapes `text` and wraps it to `maxWidth` font units. A line feed always starts a new line, and
 * an empty text gives one empty line.
 */
export function layoutParagraph(
  rules: LayoutRules,
  text: string,
  maxWidth: number,
  switches?: FeatureSwitches,
): ShapedLine[] {
  const lines: ShapedLine[] = [];
  let textOffset = 0;
  for (const paragraph of text.split('\n')) {
    const glyphs = shapeText(rules, paragraph.replace(/\r$/, ''), switches);
    if (glyphs.length === 0) lines.push(createLine([], textOffset));
    for (let start = 0; start < glyphs.length;) {
      const end = findLineEnd(glyphs, start, maxWidth);
      lines.push(createLine(glyphs.slice(start, end), textOffset));
      start = end;
    }
    textOffset += paragraph.length + 1;
  }
  return lines;
}
