/**
 * The three-way merge of one glyph. Spacing moves a drawing sideways, so drawings are compared
 * apart from that shift: Undo of a stroke keeps later spacing, and Undo of spacing keeps later
 * strokes.
 */
import { transformLayers, translateGlyph } from '@/core/font/glyph-transform';
import type { Glyph, Layer } from '@/core/font/types';
import { createTranslation } from '@/core/geometry/transform';

import {
  isEquivalent,
  mergeFields,
  mergeList,
  mergeRecord,
  mergeValue,
  setField,
} from './three-way-merge';

const IDENTITY_FIELDS = ['name', 'codePoint', 'kind', 'isMark', 'markOffsets', 'source'] as const;
const SPACING_FIELDS = ['advanceWidth', 'leftSideBearingMode', 'rightSideBearingMode'] as const;

function findLayer(glyph: Glyph, layerId: number): Layer | undefined {
  return glyph.layers.find(({ id }) => id === layerId);
}

/** The horizontal shift that turns the shapes of `layer` into those of `movedLayer`, if any does. */
function measureLayerShift(layer: Layer, movedLayer: Layer | undefined): number | null {
  const point = layer.shapes[0]?.contours[0]?.points[0];
  const movedPoint = movedLayer?.shapes[0]?.contours[0]?.points[0];
  if (!point || !movedPoint || layer.shapes.length !== movedLayer.shapes.length) return null;
  const shift = movedPoint.x - point.x;
  const [expected] = shift === 0 ? [layer] : transformLayers([layer], createTranslation(shift, 0));
  return isEquivalent(expected?.shapes, movedLayer.shapes) ? shift : null;
}

/** The shift of the first layer that both glyphs share, or 0 when they share none. */
function measureShift(glyph: Glyph, movedGlyph: Glyph): number {
  for (const layer of glyph.layers) {
    const shift = measureLayerShift(layer, findLayer(movedGlyph, layer.id));
    if (shift !== null) return shift;
  }
  return 0;
}

/** Whether `current` changed a layer that the change from `base` to `target` also changes. */
function hasLayerConflict(base: Glyph, target: Glyph, current: Glyph): boolean {
  return [...base.layers, ...target.layers].some(({ id }) => {
    const baseLayer = findLayer(base, id);
    return (
      !isEquivalent(baseLayer, findLayer(target, id)) &&
      !isEquivalent(baseLayer, findLayer(current, id))
    );
  });
}

function mergeDrawing(base: Glyph, target: Glyph, current: Glyph): Glyph {
  const layers = mergeList(base.layers, target.layers, current.layers, ({ id }) => String(id));
  if (layers.length === 0) return current;
  const anchors = mergeRecord(base.anchors, target.anchors, current.anchors);
  const merged = setField(setField(current, 'layers', layers), 'anchors', anchors);
  return mergeFields(base, target, merged, ['components']);
}

/** A paste or Clear replaces the drawing together with its advance width. */
function isReplacement(base: Glyph, target: Glyph): boolean {
  const baseShapes = new Set(base.layers.flatMap((layer) => layer.shapes));
  const targetShapes = target.layers.flatMap((layer) => layer.shapes);
  return (
    base.advanceWidth !== target.advanceWidth &&
    targetShapes.length > 0 &&
    !targetShapes.some((shape) => baseShapes.has(shape))
  );
}

function mergeGeometry(base: Glyph, target: Glyph, current: Glyph): Glyph {
  const laterShift = measureShift(base, current);
  const isRespaced = laterShift !== 0 || current.advanceWidth !== base.advanceWidth;

  const stepShift = measureShift(base, target);
  const isSpacingStep = isEquivalent(translateGlyph(base, stepShift, 0).layers, target.layers);
  if (isSpacingStep && stepShift !== 0) {
    if (isRespaced) return current;
    const movedBase = translateGlyph(base, stepShift, 0);
    const moved = mergeDrawing(movedBase, target, translateGlyph(current, stepShift, 0));
    return mergeFields(base, target, moved, SPACING_FIELDS);
  }

  const shiftedBase = translateGlyph(base, laterShift, 0);
  const shiftedTarget = translateGlyph(target, laterShift, 0);
  if (hasLayerConflict(shiftedBase, shiftedTarget, current)) return current;
  const merged = mergeDrawing(shiftedBase, shiftedTarget, current);
  if (!isRespaced) return mergeFields(base, target, merged, SPACING_FIELDS);
  if (isSpacingStep || !isReplacement(base, target)) return merged;
  // The later spacing was for the drawing that this undo removes.
  return mergeFields(current, target, translateGlyph(merged, -laterShift, 0), SPACING_FIELDS);
}

function isOnlyRespaced(glyph: Glyph, current: Glyph): boolean {
  const movedGlyph = translateGlyph(glyph, measureShift(glyph, current), 0);
  return isEquivalent(mergeFields(movedGlyph, current, movedGlyph, SPACING_FIELDS), current);
}

/** `undefined` stands for a glyph that the font does not have. */
export function mergeGlyph(
  base: Glyph | undefined,
  target: Glyph | undefined,
  current: Glyph | undefined,
): Glyph | undefined {
  if (current === base) return target;
  if (!base || !current) return current;
  if (!target) return isOnlyRespaced(base, current) ? undefined : current;
  if (isEquivalent(base, current)) return mergeValue(base, target, current);
  return mergeFields(base, target, mergeGeometry(base, target, current), IDENTITY_FIELDS);
}
