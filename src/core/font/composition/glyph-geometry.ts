import { getOutlineBounds } from '../../geometry/bounds';
import { addPoints, roundPoint } from '../../geometry/point-arithmetic';
import { translateOutline } from '../../geometry/transform';
import type { Bounds, Outline, Point } from '../../geometry/types';
import { computeOnce } from '../../runtime/compute-once';
import { mapValues } from '../../runtime/records';
import type { Anchors, ColorLayer, Construction, ResolvedGlyph } from '../resolved-types';

export type GlyphIdentity = Pick<
  ResolvedGlyph,
  'id' | 'name' | 'codePoint' | 'isMark' | 'generatedFromId'
>;

/** The measurable part of a resolved glyph, with the costly values as functions. */
export interface GlyphGeometry {
  readonly advanceWidth: number;
  readonly bounds: Bounds | null;
  readonly construction?: Construction;
  readonly getOutline: () => Outline;
  readonly getColorLayers: () => readonly ColorLayer[];
  /** Without it, the anchors derive from the outline. */
  readonly getAnchors?: () => Anchors;
}

export const ZERO_OFFSET: Point = { x: 0, y: 0 };

export function createOutlineGeometry(outline: Outline, advanceWidth: number): GlyphGeometry {
  return {
    advanceWidth,
    bounds: getOutlineBounds(outline),
    getOutline: () => outline,
    getColorLayers: () => [],
  };
}

export function mapColorLayers(
  glyph: ResolvedGlyph,
  mapOutline: (outline: Outline) => Outline,
): ColorLayer[] {
  return glyph.colorLayers
    .map(({ color, outline }) => ({ color, outline: mapOutline(outline) }))
    .filter(({ outline }) => outline.length > 0);
}

/** Applies `mapOutline` to the outline and to each color layer of `source`. */
export function deriveGeometry(
  source: ResolvedGlyph,
  mapOutline: (outline: Outline) => Outline,
  advanceWidth = source.advanceWidth,
): GlyphGeometry {
  return {
    ...createOutlineGeometry(mapOutline(source.outline), advanceWidth),
    construction: { kind: 'derived', sources: [source], sharesSpacing: false },
    getColorLayers: () => mapColorLayers(source, mapOutline),
  };
}

/** Like `deriveGeometry`, for a glyph that stands in for `source` and moves with it. */
export function deriveSubstituteGeometry(
  source: ResolvedGlyph,
  mapOutline: (outline: Outline) => Outline,
): GlyphGeometry {
  return {
    ...deriveGeometry(source, mapOutline),
    construction: { kind: 'derived', sources: [source], sharesSpacing: true },
  };
}

export function translateBounds(bounds: Bounds, { x, y }: Point): Bounds {
  return {
    xMin: bounds.xMin + x,
    yMin: bounds.yMin + y,
    xMax: bounds.xMax + x,
    yMax: bounds.yMax + y,
  };
}

/** GPOS and hmtx hold integers, so anchors and the advance are rounded here, for every consumer. */
export function createResolvedGlyph(
  identity: GlyphIdentity,
  status: ResolvedGlyph['status'],
  geometry: GlyphGeometry,
): ResolvedGlyph {
  const getOutline = computeOnce(geometry.getOutline);
  const getColorLayers = computeOnce(geometry.getColorLayers);
  const getAnchors = computeOnce(() => mapValues(geometry.getAnchors?.() ?? {}, roundPoint));
  return {
    id: identity.id,
    name: identity.name,
    codePoint: identity.codePoint,
    isMark: identity.isMark,
    generatedFromId: identity.generatedFromId,
    status,
    advanceWidth: identity.isMark ? 0 : Math.max(0, Math.round(geometry.advanceWidth)),
    bounds: geometry.bounds,
    construction: geometry.construction,
    get outline() {
      return getOutline();
    },
    get colorLayers() {
      return getColorLayers();
    },
    get anchors() {
      return getAnchors();
    },
  };
}

/** The geometry of `glyph`, anchors included, moved by `offset`. */
export function translateGeometry(glyph: ResolvedGlyph, offset: Point): GlyphGeometry {
  const translate = (outline: Outline) => translateOutline(outline, offset.x, offset.y);
  return {
    advanceWidth: glyph.advanceWidth,
    bounds: glyph.bounds && translateBounds(glyph.bounds, offset),
    construction: glyph.construction,
    getOutline: () => translate(glyph.outline),
    getColorLayers: () => mapColorLayers(glyph, translate),
    getAnchors: () => mapValues(glyph.anchors, (anchor) => addPoints(anchor, offset)),
  };
}
