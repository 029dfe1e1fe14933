/** Thickens or thins one glyph. */
import { getCategory, getScript } from '../characters/properties';
import { findBaseCodePoint } from '../font/composition/base-character';
import { getKanaFrame, getThaiConsonantHeight } from '../font/composition/guides';
import { isSpaceGlyph } from '../font/glyph-lookup';
import { uniteShapes } from '../font/layer-resolution';
import { resolveGlyph } from '../font/resolve-glyph';
import { createShapes, listOpenContours } from '../font/shapes';
import type { Font, Glyph, Layer } from '../font/types';
import { getUnitScale } from '../font/units';
import { splitIntoShapes } from '../geometry/booleans';
import { getOutlineBounds } from '../geometry/bounds';
import { measureStrokeWidth } from '../geometry/stroke-width';
import { createScaling, transformOutline, transformPoint } from '../geometry/transform';
import type { Outline, Point, Transform } from '../geometry/types';
import { clamp } from '../runtime/clamp';
import { mapValues } from '../runtime/records';
import type { Task } from '../runtime/task';
import { offsetShapes, type ShapeOffset } from './offset-shape';
import { applyCuttingLayers, transformAttachments } from './reshape';

/** Letters widen by the offset distance per this many units per 1000 em, which opens counters. */
const WIDENING_LENGTH = 400;
/** Marks are small, so the full change would blur their shapes. */
const MARK_DISTANCE_RATIO = 0.7;
/** Each edge of a shape recedes by at most this fraction of its width, so no hairline vanishes. */
const MAX_THINNING_RATIO = 0.3;
/** A separate shape that starts above this fraction of the body is a dot or an accent. */
const ACCENT_HEIGHT_RATIO = 0.9;

/** The guides between which a glyph's body stays. */
interface Body {
  readonly bottom: number;
  readonly top: number;
  readonly hasAccents: boolean;
}

/** For one shape: its vertical shift at height `y` before the offset, per unit of distance. */
type ShiftSelector = (shape: Outline) => (y: number) => number;

function isKana(font: Font, glyph: Glyph): boolean {
  const codePoint = findBaseCodePoint(font, glyph);
  return codePoint !== null && getScript(codePoint) === 'kana';
}

function findBody(font: Font, glyph: Glyph): Body {
  const { metrics } = font;
  const codePoint = findBaseCodePoint(font, glyph);
  if (isKana(font, glyph)) {
    const { yMin, yMax } = getKanaFrame(metrics).inner;
    return { bottom: yMin, top: yMax, hasAccents: false };
  }
  if (codePoint !== null && getScript(codePoint) === 'thai') {
    return { bottom: 0, top: getThaiConsonantHeight(metrics), hasAccents: true };
  }
  // A glyph without a character is most often a lowercase ligature.
  const category = codePoint === null ? 'lowercase' : getCategory(codePoint);
  const top = category === 'lowercase' ? metrics.xHeight : metrics.capHeight;
  return { bottom: 0, top, hasAccents: category !== 'punctuation' };
}

function getWidening(font: Font, distance: number): number {
  return 1 + distance / (WIDENING_LENGTH * getUnitScale(font.metrics));
}

/** Makes room for the offset, so that side bearings keep their proportion. Kana keep their frame. */
function getHorizontalTransform(font: Font, glyph: Glyph, distance: number): Transform {
  if (!isKana(font, glyph)) return [getWidening(font, distance), 0, 0, 1, distance, 0];
  const { xMin, xMax } = getKanaFrame(font.metrics).inner;
  return createScaling(1 - (2 * distance) / (xMax - xMin), 1, { x: glyph.advanceWidth / 2, y: 0 });
}

/** 1 for a mark above the letters, -1 for one below them and 0 for one across them. */
function findMarkSide(font: Font, glyph: Glyph): number {
  const { bounds } = resolveGlyph(font, glyph.id);
  const middleY = font.metrics.xHeight / 2;
  if (!bounds) return 0;
  return Number(bounds.yMin > middleY) - Number(bounds.yMax < middleY);
}

function createBodyShift(font: Font, glyph: Glyph): ShiftSelector {
  const { bottom, top, hasAccents } = findBody(font, glyph);
  return (shape) => {
    // An accent rises, which keeps its gap to the letter.
    if (hasAccents && getOutlineBounds(shape)!.yMin > ACCENT_HEIGHT_RATIO * top) return () => 1;
    // The offset takes this shift back at both guides.
    return (y) => 1 - 2 * clamp((y - bottom) / (top - bottom), 0, 1);
  };
}

function planShapeOffset(
  contours: Outline,
  horizontal: Transform,
  getShift: (y: number) => number,
  requestedDistance: number,
  unitScale: number,
): ShapeOffset {
  const distance =
    requestedDistance > 0
      ? requestedDistance
      : Math.max(requestedDistance, -MAX_THINNING_RATIO * measureStrokeWidth(contours, unitScale));
  const warpPoint = (point: Point) => {
    const { x, y } = transformPoint(point, horizontal);
    return { x, y: y + distance * getShift(y) };
  };
  return { contours, warpPoint, distance };
}

/** Moves the anchors that further marks stack on. A name with `_` attaches the mark itself. */
function shiftStackingAnchors(anchors: Glyph['anchors'], deltaY: number): Glyph['anchors'] {
  return mapValues(anchors, ({ x, y }, name) => ({ x, y: name.startsWith('_') ? y : y + deltaY }));
}

function widenAdvance(font: Font, glyph: Glyph, distance: number): number {
  if (glyph.advanceWidth === 0 || isKana(font, glyph)) return glyph.advanceWidth;
  const inkGrowth = isSpaceGlyph(glyph) ? 0 : 2 * distance;
  return Math.max(0, Math.round(glyph.advanceWidth * getWidening(font, distance) + inkGrowth));
}

/**
 * Moves every edge of `glyph` outward by `distance` font units, keeping its heights on the guides
 * and its counters open. A mark grows away from its base. The strokes of each layer merge.
 * `toleranceScale` above 1 trades precision for speed, for a preview.
 */
export function* offsetGlyph(
  font: Font,
  glyph: Glyph,
  distance: number,
  toleranceScale = 1,
): Task<Glyph> {
  const unitScale = getUnitScale(font.metrics);
  const horizontal = getHorizontalTransform(font, glyph, distance);
  const markSide = glyph.isMark ? findMarkSide(font, glyph) : 0;
  const selectShift = glyph.isMark ? () => () => markSide : createBodyShift(font, glyph);
  const shapeDistance = glyph.isMark ? MARK_DISTANCE_RATIO * distance : distance;

  function* offsetLayer(layer: Layer): Task<Layer> {
    if (layer.shapes.length === 0) return layer;
    const shapeOffsets = splitIntoShapes(uniteShapes(layer.shapes, unitScale)).map((shape) =>
      planShapeOffset(shape, horizontal, selectShift(shape), shapeDistance, unitScale),
    );
    const openContours = transformOutline(listOpenContours(layer.shapes), horizontal);
    const outline = yield* offsetShapes(shapeOffsets, unitScale * toleranceScale);
    return { ...layer, shapes: createShapes([...outline, ...openContours]) };
  }

  const layers: Layer[] = [];
  for (const layer of applyCuttingLayers(glyph, unitScale).layers) {
    layers.push(yield* offsetLayer(layer));
  }
  const movedGlyph = transformAttachments(font, glyph, (part) =>
    getHorizontalTransform(font, part, distance),
  );
  return {
    ...movedGlyph,
    layers,
    anchors: shiftStackingAnchors(movedGlyph.anchors, 2 * markSide * shapeDistance),
    advanceWidth: widenAdvance(font, glyph, distance),
  };
}
