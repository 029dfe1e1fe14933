/**
 * A mark is drawn in a frame of its own. For export it moves to where it lies on a typical letter
 * that precedes it, so that text stays legible in apps that ignore GPOS.
 */
import { getScript } from '../characters/properties';
import { KO_KAI, TONE_MARKS, UPPER_VOWELS } from '../characters/thai';
import { findAttachment } from '../font/composition/attachment';
import { findBaseCodePoint } from '../font/composition/base-character';
import { createResolvedGlyph, translateGeometry } from '../font/composition/glyph-geometry';
import { DOTTED_CIRCLE, hasFilledDrawing } from '../font/composition/missing-parts';
import { resolveCharacter } from '../font/resolve-glyph';
import type { ResolvedGlyph } from '../font/resolved-types';
import type { Font } from '../font/types';
import { arePointsEqual } from '../geometry/points';
import type { Point } from '../geometry/types';

const TYPICAL_LETTERS = { thai: KO_KAI, kana: 0x304b, latin: 0x6f, common: 0x6f, other: 0x6f };

const lastPositions = new WeakMap<ResolvedGlyph, { offset: Point; glyph: ResolvedGlyph }>();

/** How far a mark raises the `top` anchor of the glyph that it stands on. */
export function getTopRise({ anchors: { top, _top } }: ResolvedGlyph): number {
  return top && _top ? top.y - _top.y : 0;
}

function findDefaultOffset(
  font: Font,
  mark: ResolvedGlyph,
  codePoint: number | null,
): Point | null {
  const letter = resolveCharacter(
    font,
    TYPICAL_LETTERS[codePoint === null ? 'latin' : getScript(codePoint)],
  );
  const base = letter.bounds ? letter : resolveCharacter(font, DOTTED_CIRCLE);
  const offset = findAttachment(base.anchors, mark.anchors)?.offset;
  if (!offset) return null;
  // Without GPOS a tone cannot tell whether a vowel is below it, so it always leaves room for one.
  const vowels = codePoint !== null && TONE_MARKS.includes(codePoint) ? UPPER_VOWELS : [];
  const vowelRise = Math.max(
    0,
    ...vowels.map((vowel) => getTopRise(resolveCharacter(font, vowel))),
  );
  return { x: offset.x - base.advanceWidth, y: offset.y + vowelRise };
}

/** An imported mark keeps the position that its designer gave it, until it is cleared. */
export function positionMark(font: Font, mark: ResolvedGlyph): ResolvedGlyph {
  const stored = font.glyphs[mark.generatedFromId ?? mark.id];
  const isImported = stored?.source !== undefined && stored.leftSideBearingMode === 'manual';
  if (!mark.bounds || (isImported && hasFilledDrawing(stored))) return mark;
  const offset = findDefaultOffset(
    font,
    mark,
    stored ? findBaseCodePoint(font, stored) : mark.codePoint,
  );
  if (!offset) return mark;
  const last = lastPositions.get(mark);
  if (last && arePointsEqual(last.offset, offset)) return last.glyph;
  const glyph = createResolvedGlyph(mark, mark.status, translateGeometry(mark, offset));
  lastPositions.set(mark, { offset, glyph });
  return glyph;
}
