import type { Contour } from '../geometry/types';
import { createLayer } from './create-glyph';
import { flattenLayers, listPaintedLayers, resolveColorLayers } from './layer-resolution';
import { createShapes, listOpenContours } from './shapes';
import type { Color, Font, Glyph, Layer } from './types';

export type LayerChanges = Partial<Omit<Layer, 'id'>>;

/** The layer with `layerId`, or the top layer when there is none, such as after an undo. */
export function findLayerOrTop(glyph: Glyph, layerId: number | null): Layer {
  return glyph.layers.find(({ id }) => id === layerId) ?? glyph.layers[glyph.layers.length - 1]!;
}

/** The ID that the next added or duplicated layer gets. */
export function getNextLayerId(glyph: Glyph): number {
  return Math.max(...glyph.layers.map(({ id }) => id)) + 1;
}

export function updateLayer(glyph: Glyph, layerId: number, changes: LayerChanges): Glyph {
  const keys = Object.keys(changes) as (keyof LayerChanges)[];
  const layer = glyph.layers.find(({ id }) => id === layerId);
  if (!layer || keys.every((key) => layer[key] === changes[key])) return glyph;
  const layers = glyph.layers.map((other) => (other === layer ? { ...layer, ...changes } : other));
  return { ...glyph, layers };
}

function insertAbove(glyph: Glyph, layerId: number, addedLayer: Layer): Glyph {
  const layers = glyph.layers.flatMap((layer) =>
    layer.id === layerId ? [layer, addedLayer] : [layer],
  );
  return { ...glyph, layers };
}

/** Adds an empty layer directly above `layerId`. */
export function addLayer(glyph: Glyph, layerId: number): Glyph {
  return insertAbove(glyph, layerId, createLayer(getNextLayerId(glyph)));
}

export function duplicateLayer(glyph: Glyph, layerId: number): Glyph {
  const copy = { ...findLayerOrTop(glyph, layerId), id: getNextLayerId(glyph) };
  return insertAbove(glyph, layerId, copy);
}

/** Deleting the only layer leaves an empty one. */
export function deleteLayer(glyph: Glyph, layerId: number): Glyph {
  const layers = glyph.layers.filter(({ id }) => id !== layerId);
  return { ...glyph, layers: layers.length > 0 ? layers : [createLayer(1)] };
}

/** `index` counts from the bottom and is clamped to the list. */
export function moveLayer(glyph: Glyph, layerId: number, index: number): Glyph {
  const layer = findLayerOrTop(glyph, layerId);
  const layers = glyph.layers.filter((other) => other !== layer);
  layers.splice(Math.max(0, index), 0, layer);
  return layers.every((other, position) => other === glyph.layers[position])
    ? glyph
    : { ...glyph, layers };
}

function listVisibleOpenContours({ layers }: Glyph): Contour[] {
  return layers.flatMap(({ isVisible, shapes }) => (isVisible ? listOpenContours(shapes) : []));
}

/**
 * Applies the boolean modes and removes overlaps without changing the picture: the visible layers
 * become one, or one per run of a color. Hidden layers and open contours are kept.
 */
export function flattenGlyph(glyph: Glyph, unitScale: number): Glyph {
  const visibleLayers = glyph.layers.filter(({ isVisible }) => isVisible);
  if (visibleLayers.length === 0) return glyph;
  // Unlike `none`, `unite` merges neighboring layers of one color.
  const unitingLayers = visibleLayers.map((layer): Layer => {
    return layer.booleanMode === 'none' ? { ...layer, booleanMode: 'unite' } : layer;
  });
  const results = listPaintedLayers({
    colorLayers: resolveColorLayers(unitingLayers, unitScale),
    outline: flattenLayers(glyph.layers, unitScale),
  });
  const flattenedLayers = results.map(({ color, outline }, index): Layer => {
    const openContours = index === results.length - 1 ? listVisibleOpenContours(glyph) : [];
    const shapes = createShapes([...outline, ...openContours]);
    return { ...createLayer(visibleLayers[index]!.id), color, shapes };
  });
  const hiddenLayers = glyph.layers.filter(({ isVisible }) => !isVisible);
  return { ...glyph, layers: [...hiddenLayers, ...flattenedLayers] };
}

export function countOpenContours(glyph: Glyph): number {
  return listVisibleOpenContours(glyph).length;
}

/** The layer colors in use, most frequent first. */
export function listFontColors(font: Font): Color[] {
  const counts = new Map<Color, number>();
  for (const { layers } of Object.values(font.glyphs)) {
    for (const { color } of layers) {
      if (color !== null) counts.set(color, (counts.get(color) ?? 0) + 1);
    }
  }
  return [...counts]
    .sort(([firstColor, firstCount], [secondColor, secondCount]) => {
      return secondCount - firstCount || (firstColor < secondColor ? -1 : 1);
    })
    .map(([color]) => color);
}
