/** Applies the boolean modes of a glyph's layers, bottom to top. Hidden layers have no effect. */
import { combineOutlines, uniteOutlines } from '../geometry/booleans';
import type { Outline } from '../geometry/types';
import type { ColorLayer, ResolvedGlyph } from './resolved-types';
import type { Layer, Shape } from './types';

const NO_COLOR_LAYERS: readonly ColorLayer[] = [];

// The keys are immutable, and changing units per em replaces them, so `unitScale` is not a key.
const shapeUnions = new WeakMap<readonly Shape[], Outline>();
const flattenedOutlines = new WeakMap<readonly Layer[], Outline>();
const outlineLoaders = new WeakMap<readonly Layer[], () => Outline>();
const colorLayerLists = new WeakMap<readonly Layer[], readonly ColorLayer[]>();

/** The union of one layer's closed shapes, cached by the identity of `shapes`. */
export function uniteShapes(shapes: readonly Shape[], unitScale: number): Outline {
  let outline = shapeUnions.get(shapes);
  if (!outline) {
    outline = uniteOutlines(
      shapes.map((shape) => shape.contours),
      unitScale,
    );
    shapeUnions.set(shapes, outline);
  }
  return outline;
}

/**
 * The visible layers that have a filled area. Skipping empty ones keeps a glyph from vanishing
 * when the user sets a new layer to intersect before drawing on it.
 */
function listFilledLayers(layers: readonly Layer[], unitScale: number): Layer[] {
  return layers.filter(
    (layer) =>
      layer.isVisible && layer.shapes.length > 0 && uniteShapes(layer.shapes, unitScale).length > 0,
  );
}

function applyLayer(below: Outline, layer: Layer, unitScale: number): Outline {
  const operation = layer.booleanMode === 'none' ? 'unite' : layer.booleanMode;
  const outline = uniteShapes(layer.shapes, unitScale);
  if (below.length > 0) return combineOutlines(below, outline, operation, unitScale);
  return operation === 'unite' || operation === 'exclude' ? outline : below;
}

/** The single outline of all visible layers, cached by the identity of `layers`. */
export function flattenLayers(layers: readonly Layer[], unitScale: number): Outline {
  let outline = findFlattenedOutline(layers);
  if (!outline) {
    outline = listFilledLayers(layers, unitScale).reduce<Outline>(
      (below, layer) => applyLayer(below, layer, unitScale),
      [],
    );
    flattenedOutlines.set(layers, outline);
  }
  return outline;
}

/** Returns what `flattenLayers` has cached for `layers`, without computing it. */
export function findFlattenedOutline(layers: readonly Layer[]): Outline | undefined {
  const loadOutline = outlineLoaders.get(layers);
  if (loadOutline) {
    outlineLoaders.delete(layers);
    flattenedOutlines.set(layers, loadOutline());
  }
  return flattenedOutlines.get(layers);
}

/** Like `primeFlattenedOutline`, but calls `loadOutline` only when the outline is first needed. */
export function deferFlattenedOutline(layers: readonly Layer[], loadOutline: () => Outline): void {
  outlineLoaders.set(layers, loadOutline);
}

/** Fills the cache of `flattenLayers` with a known result, such as one saved with the glyph. */
export function primeFlattenedOutline(layers: readonly Layer[], outline: Outline): void {
  flattenedOutlines.set(layers, outline);
}

/** COLR only stacks layers, so each mode is applied to the geometry of the layers below. */
function stackColorLayer(stack: ColorLayer[], layer: Layer, unitScale: number): ColorLayer[] {
  const { color, booleanMode } = layer;
  const outline = uniteShapes(layer.shapes, unitScale);
  const clipStack = (operation: 'subtract' | 'intersect') =>
    stack.map((below) => ({
      color: below.color,
      outline: combineOutlines(below.outline, outline, operation, unitScale),
    }));
  switch (booleanMode) {
    case 'none':
    case 'unite':
      return [...stack, { color, outline }];
    case 'subtract':
    case 'intersect':
      return clipStack(booleanMode);
    case 'exclude': {
      const covered = stack.flatMap((below) => below.outline);
      const uncovered = combineOutlines(outline, covered, 'subtract', unitScale);
      return [...clipStack('subtract'), { color, outline: uncovered }];
    }
  }
}

/** `unite` merges a layer into the one below when their colors are equal; `none` never does. */
function mergeUnitedLayer(stack: ColorLayer[], unitScale: number): ColorLayer[] {
  const top = stack[stack.length - 1];
  const below = stack[stack.length - 2];
  if (!top || !below || top.color !== below.color) return stack;
  const outline = combineOutlines(below.outline, top.outline, 'unite', unitScale);
  return [...stack.slice(0, -2), { color: top.color, outline }];
}

/**
 * The layers of a color glyph, bottom to top, cached by the identity of `layers`. Together they
 * cover the same area as `flattenLayers`. Empty when nothing visible has a color.
 */
export function resolveColorLayers(
  layers: readonly Layer[],
  unitScale: number,
): readonly ColorLayer[] {
  if (!layers.some((layer) => layer.isVisible && layer.color !== null)) return NO_COLOR_LAYERS;
  const cached = colorLayerLists.get(layers);
  if (cached) return cached;
  let stack: ColorLayer[] = [];
  for (const layer of listFilledLayers(layers, unitScale)) {
    stack = stackColorLayer(stack, layer, unitScale).filter(({ outline }) => outline.length > 0);
    if (layer.booleanMode === 'unite') stack = mergeUnitedLayer(stack, unitScale);
  }
  const colorLayers = stack.some(({ color }) => color !== null) ? stack : NO_COLOR_LAYERS;
  colorLayerLists.set(layers, colorLayers);
  return colorLayers;
}

/** The color layers, or else the outline as one layer in the text color. */
export function listPaintedLayers({
  colorLayers,
  outline,
}: Pick<ResolvedGlyph, 'colorLayers' | 'outline'>): readonly ColorLayer[] {
  return colorLayers.length > 0 ? colorLayers : [{ color: null, outline }];
}
