/** The mapping between font units (y up) and canvas points (y down). */
import type { Bounds, Point } from '../geometry/types';
import { clamp } from '../runtime/clamp';

export interface Viewport {
  /** Screen points per font unit. */
  readonly zoom: number;
  /** The canvas position of the glyph origin. */
  readonly originX: number;
  readonly originY: number;
}

export interface Size {
  readonly width: number;
  readonly height: number;
}

export interface Insets {
  readonly top: number;
  readonly bottom: number;
  readonly horizontal: number;
}

/** The limits of the em's size on the screen, in points. At the maximum, a unit is 12 points. */
const MIN_EM_SIZE = 80;
const MAX_EM_SIZE = 12_000;

export function convertToFontUnits(viewport: Viewport, point: Point): Point {
  'worklet';
  return {
    x: (point.x - viewport.originX) / viewport.zoom,
    y: (viewport.originY - point.y) / viewport.zoom,
  };
}

export function convertToCanvas(viewport: Viewport, point: Point): Point {
  'worklet';
  return {
    x: viewport.originX + point.x * viewport.zoom,
    y: viewport.originY - point.y * viewport.zoom,
  };
}

/** Centers `bounds` at the largest zoom at which it fits inside `insets`. */
export function fitViewport(bounds: Bounds, size: Size, insets: Insets): Viewport {
  const width = Math.max(1, size.width - 2 * insets.horizontal);
  const height = Math.max(1, size.height - insets.top - insets.bottom);
  const zoom = Math.min(width / (bounds.xMax - bounds.xMin), height / (bounds.yMax - bounds.yMin));
  return {
    zoom,
    originX: size.width / 2 - (zoom * (bounds.xMin + bounds.xMax)) / 2,
    originY: insets.top + height / 2 + (zoom * (bounds.yMin + bounds.yMax)) / 2,
  };
}

/** Zooms by `factor` and pans so that the position under `from` ends under `to`. */
export function pinchViewport(
  viewport: Viewport,
  from: Point,
  to: Point,
  factor: number,
  unitsPerEm: number,
): Viewport {
  'worklet';
  const emSize = viewport.zoom * unitsPerEm * factor;
  const zoom = clamp(emSize, MIN_EM_SIZE, MAX_EM_SIZE) / unitsPerEm;
  const focus = convertToFontUnits(viewport, from);
  return { zoom, originX: to.x - focus.x * zoom, originY: to.y + focus.y * zoom };
}

/** Screen points: about 22 mm, which clears a fingertip. */
const LOUPE_DISTANCE = 135;
const LOUPE_MARGIN = 6;

/** The loupe's center: above `target`, and swinging to the side where the canvas ends. */
export function placeLoupe(target: Point, radius: number, size: Size): Point {
  'worklet';
  const margin = radius + LOUPE_MARGIN;
  const y = Math.max(margin, target.y - LOUPE_DISTANCE);
  const rise = clamp(target.y - y, 0, LOUPE_DISTANCE);
  const sideways = Math.sqrt(LOUPE_DISTANCE * LOUPE_DISTANCE - rise * rise);
  const x = target.x + (target.x > size.width / 2 ? -sideways : sideways);
  return { x: clamp(x, margin, size.width - margin), y };
}
