/** What the glyph editor shows of a glyph's parts and anchors. */
import { findEquivalentCharacter } from '../../characters/normalization';
import { isLetter } from '../../characters/properties';
import { roundPoint } from '../../geometry/point-arithmetic';
import type { Point } from '../../geometry/types';
import { memoizeByIdentity } from '../../runtime/memoize';
import { findGlyphByCodePoint, getGlyph } from '../glyph-lookup';
import { resolveGlyph } from '../resolve-glyph';
import type { ResolvedGlyph } from '../resolved-types';
import type { Font, GlyphId } from '../types';
import { findMarkAnchorName, isDefaultAnchorName } from './attachment';
import { findBaseCodePoint } from './base-character';

const CEDILLA = 0x0327;

export interface EditableAnchor {
  readonly name: string;
  readonly point: Point;
  /** Whether it is stored in the glyph, so that `resetAnchor` has an effect. */
  readonly isMoved: boolean;
}

/** The drawn glyphs that a built glyph or a glyph with components follows, without repeats. */
export function listSourceGlyphIds(font: Font, glyphId: GlyphId): GlyphId[] {
  const listDrawnIds = ({ id, construction }: ResolvedGlyph): GlyphId[] => {
    if (!construction) return [id];
    const sources =
      construction.kind === 'derived'
        ? construction.sources
        : construction.parts.map(({ glyph }) => glyph);
    return sources.flatMap(listDrawnIds);
  };
  const resolved = resolveGlyph(font, glyphId);
  const glyphIds = resolved.construction
    ? listDrawnIds(resolved)
    : getGlyph(font, glyphId).components.map((component) => component.glyphId);
  return [...new Set(glyphIds)];
}

const listUsedAnchorNames = memoizeByIdentity((glyphs: Font['glyphs']) => {
  const marks = Object.values(glyphs).filter(({ isMark }) => isMark);
  return new Set<string | null>(
    marks.map(({ codePoint }) => (codePoint === null ? null : findMarkAnchorName(codePoint))),
  );
});

/**
 * The anchors of a drawn glyph that are worth showing: the stored ones, and the default ones that
 * one of the font's marks can use. Punctuation and digits show only stored anchors.
 */
export function listEditableAnchors(font: Font, glyphId: GlyphId): EditableAnchor[] {
  const glyph = getGlyph(font, glyphId);
  const { anchors, status } = resolveGlyph(font, glyphId);
  if (status !== 'drawn') return [];
  const codePoint = findBaseCodePoint(font, glyph);
  const takesMarks = glyph.isMark || codePoint === null || isLetter(codePoint);
  const withCedilla = codePoint === null ? null : findEquivalentCharacter(codePoint, CEDILLA);
  const takesCedilla =
    withCedilla !== null && findGlyphByCodePoint(font, withCedilla) !== undefined;
  const isUsed = (name: string) =>
    name.startsWith('_') ||
    (takesMarks &&
      listUsedAnchorNames(font.glyphs).has(name) &&
      (name !== 'cedilla' || takesCedilla));
  const defaultAnchors = Object.entries(anchors).filter(([name]) => isDefaultAnchorName(name));
  return Object.entries({ ...Object.fromEntries(defaultAnchors), ...glyph.anchors })
    .map(([name, point]) => ({
      name,
      point: roundPoint(point),
      isMoved: glyph.anchors[name] !== undefined,
    }))
    .filter(({ name, isMoved }) => isMoved || isUsed(name));
}
