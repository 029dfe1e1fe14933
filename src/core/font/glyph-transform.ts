import {
  composeTransforms,
  createTranslation,
  transformOutline,
  transformPoint,
} from '../geometry/transform';
import type { Point, Transform } from '../geometry/types';
import { mapValues } from '../runtime/records';
import { findFlattenedOutline, primeFlattenedOutline } from './layer-resolution';
import type { Glyph, Layer } from './types';

/** Transforms every shape, and the cached flattened outline with them. */
export function transformLayers(layers: readonly Layer[], transform: Transform): readonly Layer[] {
  if (layers.every((layer) => layer.shapes.length === 0)) return layers;
  const transformedLayers = layers.map((layer) => ({
    ...layer,
    shapes: layer.shapes.map((shape) => ({
      contours: transformOutline(shape.contours, transform),
    })),
  }));
  const outline = findFlattenedOutline(layers);
  if (outline) primeFlattenedOutline(transformedLayers, transformOutline(outline, transform));
  return transformedLayers;
}

export function transformPointRecord(
  points: Readonly<Record<string, Point>>,
  transform: Transform,
): Record<string, Point> {
  return mapValues(points, (point) => transformPoint(point, transform));
}

/** Transforms layers, components and stored anchors. The advance width and mark offsets stay. */
export function transformGlyph(glyph: Glyph, transform: Transform): Glyph {
  return {
    ...glyph,
    layers: transformLayers(glyph.layers, transform),
    components: glyph.components.map((component) => ({
      ...component,
      transform: composeTransforms(component.transform, transform),
    })),
    anchors: transformPointRecord(glyph.anchors, transform),
  };
}

export function translateGlyph(glyph: Glyph, deltaX: number, deltaY: number): Glyph {
  if (deltaX === 0 && deltaY === 0) return glyph;
  return transformGlyph(glyph, createTranslation(deltaX, deltaY));
}
