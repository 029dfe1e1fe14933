import { doBoundsOverlap } from '../../geometry/bounds';
import { addPoints, roundPoint } from '../../geometry/point-arithmetic';
import type { Bounds, Point } from '../../geometry/types';
import type { Anchors, GlyphPart, ResolvedGlyph } from '../resolved-types';
import type { FontMetrics, Glyph } from '../types';
import { getUnitScale } from '../units';
import { findAttachment } from './attachment';
import {
  translateBounds,
  translateGeometry,
  ZERO_OFFSET,
  type GlyphGeometry,
} from './glyph-geometry';
import { replaceAnchors } from './imported-anchors';
import { mergeGeometry } from './merge-geometry';
import { isSoftDotted } from './remove-parts';

/** Units per 1000 em. */
const HORN_CLEARANCE = 24;
const MAX_HORN_SIDESTEP = 70;

function getPartBounds({ glyph, offset }: GlyphPart): Bounds {
  return translateBounds(glyph.bounds!, offset);
}

/** Moves a tone to the left of the horn, or above it when that would take it off its vowel. */
function avoidHorn(tone: GlyphPart, horn: GlyphPart, unitScale: number): Point {
  const toneBounds = getPartBounds(tone);
  const hornBounds = getPartBounds(horn);
  const sidestep = toneBounds.xMax + HORN_CLEARANCE * unitScale - hornBounds.xMin;
  const lift = hornBounds.yMax + HORN_CLEARANCE * unitScale - toneBounds.yMin;
  if (sidestep <= 0 || lift <= 0) return tone.offset;
  const prefersSidestep = sidestep < lift && sidestep <= MAX_HORN_SIDESTEP * unitScale;
  return addPoints(
    tone.offset,
    roundPoint(prefersSidestep ? { x: -sidestep, y: 0 } : { x: 0, y: lift }),
  );
}

/** A mark that shares no anchor name with its base is centered over it. */
function findMarkOffset(base: ResolvedGlyph, mark: ResolvedGlyph): Point {
  const attachment = findAttachment(base.anchors, mark.anchors);
  if (attachment) return attachment.offset;
  const getCenterX = ({ bounds }: ResolvedGlyph) => (bounds!.xMin + bounds!.xMax) / 2;
  return roundPoint({ x: getCenterX(base) - getCenterX(mark), y: 0 });
}

/** The mark's own anchors replace the base's, so that a further mark stacks on it. */
function combineAnchors(base: ResolvedGlyph, mark: GlyphPart): Anchors {
  const replacements: Record<string, Point> = {};
  // The `top` of i ignores its dot, which ị keeps.
  if (isSoftDotted(base.codePoint) && base.anchors.top) {
    replacements.top = { x: base.anchors.top.x, y: base.bounds!.yMax };
  }
  for (const [name, anchor] of Object.entries(mark.glyph.anchors)) {
    if (!name.startsWith('_')) replacements[name] = addPoints(anchor, mark.offset);
  }
  return replaceAnchors(base.anchors, replacements);
}

/** A composite base contributes its own parts, so each of its marks can be moved separately. */
function listParts(base: ResolvedGlyph): readonly GlyphPart[] {
  return base.construction?.kind === 'composite'
    ? base.construction.parts
    : [{ glyph: base, offset: ZERO_OFFSET }];
}

/** Adds `mark` to `base`, which must both have an outline. The result has the base's advance. */
export function buildComposite(
  base: ResolvedGlyph,
  mark: ResolvedGlyph,
  markOffsets: Glyph['markOffsets'],
  metrics: FontMetrics,
): GlyphGeometry {
  const unitScale = getUnitScale(metrics);
  const baseParts = listParts(base);
  const horn = baseParts.find(({ glyph }) => glyph.isMark && glyph.anchors._horn);
  const attached = { glyph: mark, offset: findMarkOffset(base, mark) };
  const offset = horn && mark.anchors._top ? avoidHorn(attached, horn, unitScale) : attached.offset;

  const defaultParts = [...baseParts, { glyph: mark, offset }];
  const parts = defaultParts.map((part) => {
    const shift = part.glyph.isMark ? markOffsets[part.glyph.id] : undefined;
    return shift ? { glyph: part.glyph, offset: addPoints(part.offset, shift) } : part;
  });
  const placedParts = parts.map((part) => translateGeometry(part.glyph, part.offset));
  const merged = mergeGeometry(placedParts, base.advanceWidth, unitScale);
  const placedMark = placedParts[placedParts.length - 1]!;
  // The five tones of ơ then share its one union of o and the horn.
  const reusesBaseOutline = baseParts.every(
    (part, index) =>
      part === parts[index] && !doBoundsOverlap(getPartBounds(part), placedMark.bounds!),
  );
  return {
    ...merged,
    getOutline: reusesBaseOutline
      ? () => [...base.outline, ...placedMark.getOutline()]
      : merged.getOutline,
    construction: { kind: 'composite', base, parts },
    getAnchors: () => combineAnchors(base, parts[parts.length - 1]!),
  };
}
