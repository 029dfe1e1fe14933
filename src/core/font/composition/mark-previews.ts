/** The letters on which a mark is drawn and previewed. */
import { listCodePoints } from '../../characters/code-points';
import { getScript } from '../../characters/properties';
import { translateOutline } from '../../geometry/transform';
import type { Outline } from '../../geometry/types';
import { putGlyphs } from '../glyph-edits';
import { findGlyphByCodePoint, getGlyph, listSortedGlyphs } from '../glyph-lookup';
import { resolveCharacter, resolveGlyph } from '../resolve-glyph';
import type { ResolvedGlyph } from '../resolved-types';
import type { Font, GlyphId } from '../types';
import { findAttachment, findMarkAnchorName, type DefaultAnchorName } from './attachment';
import { findBaseCodePoint } from './base-character';

export interface MarkBackdrop {
  readonly character: string;
  /** The user's letter in the mark's coordinates; empty when it is not drawn yet. */
  readonly outline: Outline;
  /** The origin and advance of that letter, or of the template letter that stands in for it. */
  readonly x: number;
  readonly advanceWidth: number;
}

/** The first letter is the backdrop. The others differ from it in width, height or shape. */
const LATIN_LETTERS: Readonly<Record<DefaultAnchorName, string>> = {
  top: 'oaeinAU',
  bottom: 'oaeiyAU',
  center: 'o=<O',
  cedilla: 'csCS',
  ogonek: 'aeuAE',
  horn: 'ouOU',
  voicing: 'かさたはカホ',
};
const THAI_UPPER_LETTERS = 'กนทปฟญ';
const THAI_LOWER_LETTERS = 'กนปญฐฎ';
const SEMI_VOICED_MARK = 0x309a;
const SEMI_VOICED_LETTERS = 'はひふへハホ';

/** The code points of the letters that show the mark best. Some may not be drawn yet. */
export function listMarkBases(font: Font, markId: GlyphId): number[] {
  const codePoint = findBaseCodePoint(font, getGlyph(font, markId));
  const anchorName = (codePoint === null ? null : findMarkAnchorName(codePoint)) ?? 'top';
  if (codePoint === SEMI_VOICED_MARK) return listCodePoints(SEMI_VOICED_LETTERS);
  if (codePoint !== null && getScript(codePoint) === 'thai') {
    return listCodePoints(anchorName === 'top' ? THAI_UPPER_LETTERS : THAI_LOWER_LETTERS);
  }
  return listCodePoints(LATIN_LETTERS[anchorName]);
}

/**
 * A font and a text that show the mark on several letters; `null` for a mark of no known character.
 * An alternate mark takes the position of its base in that font, so that plain text reaches it.
 */
export function createMarkPreview(
  font: Font,
  markId: GlyphId,
): { font: Font; text: string } | null {
  const mark = getGlyph(font, markId);
  const codePoint = findBaseCodePoint(font, mark);
  const base = codePoint === null ? undefined : findGlyphByCodePoint(font, codePoint);
  if (codePoint === null || !base) return null;
  const text = listMarkBases(font, markId)
    .map((letter) => String.fromCodePoint(letter, codePoint))
    .join(' ');
  if (base === mark) return { font, text };
  return {
    font: putGlyphs(font, [
      { ...base, layers: mark.layers, components: mark.components, anchors: mark.anchors },
    ]),
    text,
  };
}

const MAX_PREVIEW_MARK_COUNT = 5;

/** A text that shows the letter with several of the drawn marks that attach to its anchor. */
export function createAnchorPreviewText(font: Font, glyphId: GlyphId, anchorName: string): string {
  const { codePoint } = getGlyph(font, glyphId);
  if (codePoint === null) return '';
  const isThai = (candidate: number) => getScript(candidate) === 'thai';
  return listSortedGlyphs(font)
    .flatMap((glyph) => (glyph.isMark && glyph.codePoint !== null ? [glyph.codePoint] : []))
    .filter(
      (mark) =>
        isThai(mark) === isThai(codePoint) &&
        resolveCharacter(font, mark).anchors[`_${anchorName}`],
    )
    .slice(0, MAX_PREVIEW_MARK_COUNT)
    .map((mark) => String.fromCodePoint(codePoint, mark))
    .join(' ');
}

/** A mark with no advance, as imported, lies wherever its designer put it; the letter goes under it. */
function findBackdropX(font: Font, markId: GlyphId, letter: ResolvedGlyph): number {
  const { advanceWidth } = getGlyph(font, markId);
  if (advanceWidth > 0) return (advanceWidth - letter.advanceWidth) / 2;
  const attachment = findAttachment(letter.anchors, resolveGlyph(font, markId).anchors);
  return -(attachment?.offset.x ?? letter.advanceWidth);
}

/** The faint letter that a mark is drawn over; `null` for a glyph that is not a mark. */
export function getMarkBackdrop(font: Font, glyphId: GlyphId): MarkBackdrop | null {
  if (!getGlyph(font, glyphId).isMark) return null;
  const codePoint = listMarkBases(font, glyphId)[0]!;
  const letter = resolveCharacter(font, codePoint);
  const x = findBackdropX(font, glyphId, letter);
  return {
    character: String.fromCodePoint(codePoint),
    outline: translateOutline(letter.outline, x, 0),
    x,
    advanceWidth: letter.advanceWidth,
  };
}
