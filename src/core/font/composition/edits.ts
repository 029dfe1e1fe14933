import { roundPoint } from '../../geometry/point-arithmetic';
import type { Point } from '../../geometry/types';
import { omitKey } from '../../runtime/records';
import { addCharacters, updateGlyph } from '../glyph-edits';
import { findGlyphByCodePoint } from '../glyph-lookup';
import type { Font, GlyphId } from '../types';
import { findImplicitCodePoint } from './implicit-glyphs';
import { markAnchorAsAdded } from './imported-anchors';

/** Moves the anchor, and with it the marks of every glyph that is built on this one. */
export function moveAnchor(font: Font, glyphId: GlyphId, name: string, point: Point): Font {
  return updateGlyph(font, glyphId, (glyph) => ({
    ...markAnchorAsAdded(glyph, name),
    anchors: { ...glyph.anchors, [name]: roundPoint(point) },
  }));
}

/** Lets the anchor follow the outline again. */
export function resetAnchor(font: Font, glyphId: GlyphId, name: string): Font {
  return updateGlyph(font, glyphId, (glyph) => ({
    ...glyph,
    anchors: omitKey(glyph.anchors, name),
  }));
}

/**
 * Sets the shift of one mark in one built glyph, measured from where its anchor puts it. A mark
 * that is derived and has no glyph yet, like the acute from a drawn ´, gets one to be referred to.
 */
export function moveMark(font: Font, glyphId: GlyphId, markId: GlyphId, offset: Point): Font {
  if (!font.glyphs[markId]) {
    const codePoint = findImplicitCodePoint(markId);
    if (codePoint === null) throw new Error(`markId must name a mark, received ${markId}`);
    const extendedFont = addCharacters(font, [codePoint]);
    return moveMark(
      extendedFont,
      glyphId,
      findGlyphByCodePoint(extendedFont, codePoint)!.id,
      offset,
    );
  }
  const shift = roundPoint(offset);
  return updateGlyph(font, glyphId, (glyph) => ({
    ...glyph,
    markOffsets:
      shift.x === 0 && shift.y === 0
        ? omitKey(glyph.markOffsets, markId)
        : { ...glyph.markOffsets, [markId]: shift },
  }));
}
