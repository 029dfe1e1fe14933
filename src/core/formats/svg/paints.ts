/** The fill and stroke of a shape element, from its geometry and computed style. */
import type { Color } from '../../font/types';
import { getSignedArea } from '../../geometry/area';
import { getOutlineBounds } from '../../geometry/bounds';
import type { PathStrokeStyle } from '../../geometry/stroke-path';
import { getDeterminant, transformOutline } from '../../geometry/transform';
import type { Bounds, Contour, Outline, Transform } from '../../geometry/types';
import type { XmlElement } from '../xml';
import { BLACK, parseColor } from './colors';
import { splitIntoDashes } from './dashes';
import type { SvgDocument } from './document';
import { getHeight, getWidth } from './extents';
import { createDamageError, MAX_COORDINATE } from './limits';
import { computeStyle, type Style } from './styles';
import type { Clip, Paint } from './types';
import {
  getHrefId,
  getTagName,
  parseLength,
  parseNumbers,
  parseOpacity,
  parseUrlReference,
  type Size,
} from './values';

/** Gradients inherit their stops through `href`; this bounds a circular chain. */
const MAX_GRADIENT_DEPTH = 8;
/** The fraction of its bounds that a rectangle fills, allowing for slightly rounded corners. */
const MIN_RECTANGLE_COVERAGE = 0.98;

/** What an element inherits from its ancestors. */
export interface RenderState {
  /** The element and then its ancestors. */
  readonly lineage: readonly XmlElement[];
  readonly style: Style;
  readonly transform: Transform;
  readonly opacity: number;
  readonly clips: readonly Clip[];
  readonly viewport: Size;
  /** In a clip path only geometry counts: each shape is filled, whatever its style. */
  readonly isInClipPath: boolean;
}

function findPaintServer(paint: string | undefined, svg: SvgDocument): XmlElement | undefined {
  return svg.elementsById.get(parseUrlReference(paint) ?? '');
}

/** Vector apps export a picture as a shape with a pattern fill. */
export function hasPatternFill(style: Style, svg: SvgDocument): boolean {
  const server = findPaintServer(style.fill, svg);
  return server !== undefined && getTagName(server) === 'pattern';
}

function findFirstStopColor(gradient: XmlElement | undefined, svg: SvgDocument): string | null {
  for (let depth = 0; gradient && depth < MAX_GRADIENT_DEPTH; depth++) {
    const stop = gradient.children.find((child) => getTagName(child) === 'stop');
    if (stop) return computeStyle([stop], {}, svg.styleSheet)['stop-color'] ?? BLACK;
    gradient = svg.elementsById.get(getHrefId(gradient) ?? '');
  }
  return null;
}

/** A color layer is flat, so a gradient becomes the color of its first stop. */
function resolveColor(
  property: 'fill' | 'stroke',
  { style, opacity }: RenderState,
  svg: SvgDocument,
): Color | null {
  let text: string | null = style[property] ?? (property === 'fill' ? BLACK : 'none');
  if (text.startsWith('url(')) text = findFirstStopColor(findPaintServer(text, svg), svg);
  if (text?.toLowerCase() === 'currentcolor') text = style.color ?? BLACK;
  if (text === null || text.toLowerCase() === 'none') return null;
  return parseColor(text, opacity * parseOpacity(style[`${property}-opacity`]));
}

function readStrokeStyle({ style, viewport }: RenderState): PathStrokeStyle {
  const { 'stroke-linecap': cap, 'stroke-linejoin': join } = style;
  return {
    width: parseLength(style['stroke-width'], viewport.width) ?? 1,
    cap: cap === 'round' || cap === 'square' ? cap : 'butt',
    join: join === 'round' || join === 'bevel' ? join : 'miter',
    miterLimit: Math.max(parseLength(style['stroke-miterlimit'], 1) ?? 4, 1),
  };
}

function checkRange(value: number): void {
  if (!(Math.abs(value) <= MAX_COORDINATE)) throw createDamageError('a number that is too large');
}

/** Throws if a coordinate is not finite. */
function measureBounds(outline: Outline): Bounds | null {
  for (const { points } of outline) {
    for (const { x, y } of points) checkRange(Math.max(Math.abs(x), Math.abs(y)));
  }
  return getOutlineBounds(outline);
}

/** Whether the paint's path is one axis-aligned rectangle. */
export function isRectangle({ contours, transform, bounds }: Paint): boolean {
  if (contours.length !== 1) return false;
  const area = Math.abs(getSignedArea(contours[0]!) * getDeterminant(transform));
  return area > 0 && area >= MIN_RECTANGLE_COVERAGE * getWidth(bounds) * getHeight(bounds);
}

/** The factor by which `transform` scales lengths, averaged over directions. */
export function getMeanScale(transform: Transform): number {
  return Math.sqrt(Math.abs(getDeterminant(transform)));
}

export function createPaints(
  contours: readonly Contour[],
  state: RenderState,
  svg: SvgDocument,
): Paint[] {
  const { style, transform, clips, isInClipPath } = state;
  const bounds = measureBounds(transformOutline(contours, transform));
  if (!bounds || getDeterminant(transform) === 0) return [];
  const isEvenOdd = style[isInClipPath ? 'clip-rule' : 'fill-rule'] === 'evenodd';
  const shared = { transform, bounds, clips, fillRule: isEvenOdd ? 'evenodd' : 'nonzero' } as const;
  const paints: Paint[] = [];

  const fillColor = isInClipPath ? BLACK : resolveColor('fill', state, svg);
  if (fillColor && contours.some(({ points }) => points.length > 2)) {
    paints.push({ ...shared, contours, color: fillColor, stroke: null });
  }

  const strokeColor = isInClipPath ? null : resolveColor('stroke', state, svg);
  const stroke = readStrokeStyle(state);
  if (strokeColor && stroke.width > 0) {
    checkRange(stroke.width * getMeanScale(transform));
    const pattern = parseNumbers(style['stroke-dasharray']);
    const offset = parseLength(style['stroke-dashoffset'], state.viewport.width) ?? 0;
    [offset, ...pattern].forEach(checkRange);
    const dashes = contours.flatMap((contour) => splitIntoDashes(contour, pattern, offset));
    paints.push({ ...shared, contours: dashes, color: strokeColor, stroke });
  }
  return style['paint-order']?.startsWith('stroke') ? paints.reverse() : paints;
}
