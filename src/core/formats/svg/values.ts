/** Attribute values: numbers, lengths, transforms, view boxes and references. */
import svgPath from 'svgpath';

import { IDENTITY_TRANSFORM } from '../../geometry/transform';
import type { Bounds, Transform } from '../../geometry/types';
import { clamp } from '../../runtime/clamp';
import type { XmlElement } from '../xml';
import { getHeight, getWidth } from './extents';

const NUMBER = /[+-]?(?:\d+\.?\d*|\.\d+)(?:e[+-]?\d+)?/gi;

const PIXELS_PER_UNIT = new Map([
  ['in', 96],
  ['cm', 96 / 2.54],
  ['mm', 96 / 25.4],
  ['pt', 96 / 72],
  ['pc', 16],
  ['em', 16],
]);

export interface Size {
  readonly width: number;
  readonly height: number;
}

export function getSize(bounds: Bounds): Size {
  return { width: getWidth(bounds), height: getHeight(bounds) };
}

/** The element's name without a namespace prefix. */
export function getTagName({ name }: XmlElement): string {
  return name.slice(name.indexOf(':') + 1);
}

export function parseNumbers(text = ''): number[] {
  return (text.match(NUMBER) ?? []).map(Number);
}

/** Converts to user units, with 100% equal to `fullLength`. Returns `undefined` for a non-number. */
export function parseLength(text: string | undefined, fullLength: number): number | undefined {
  const value = parseFloat(text ?? '');
  if (text === undefined || Number.isNaN(value)) return undefined;
  const trimmedText = text.trim();
  if (trimmedText.endsWith('%')) return (value / 100) * fullLength;
  return value * (PIXELS_PER_UNIT.get(trimmedText.slice(-2)) ?? 1);
}

export function parseOpacity(text: string | undefined): number {
  return clamp(parseLength(text, 1) ?? 1, 0, 1);
}

/** Accepts the attribute and the CSS syntax. */
export function parseTransform(text: string | undefined): Transform {
  if (!text) return IDENTITY_TRANSFORM;
  // svgpath has no public matrix API, so the matrix is read from the images of three points.
  const coordinates: number[] = [];
  svgPath('M0 0L1 0L0 1')
    .transform(text.replace(/px|deg/g, ''))
    .iterate((command) => coordinates.push(command[1] as number, command[2] as number));
  const [e = 0, f = 0, x1 = 0, y1 = 0, x2 = 0, y2 = 0] = coordinates;
  return [x1 - e, y1 - f, x2 - e, y2 - f, e, f];
}

export function parseViewBox(text: string | undefined): Bounds | null {
  const [x = 0, y = 0, width = 0, height = 0] = parseNumbers(text);
  return width > 0 && height > 0 ? { xMin: x, yMin: y, xMax: x + width, yMax: y + height } : null;
}

/** Maps `viewBox` into a viewport of `size` at the origin, as `preserveAspectRatio` specifies. */
export function getViewBoxTransform(viewBox: Bounds, size: Size, aspectRatio = ''): Transform {
  const { width, height } = getSize(viewBox);
  let scaleX = size.width / width;
  let scaleY = size.height / height;
  if (!aspectRatio.includes('none')) {
    scaleX = scaleY = (aspectRatio.includes('slice') ? Math.max : Math.min)(scaleX, scaleY);
  }
  const getAlignment = (axis: string) =>
    aspectRatio.includes(`${axis}Min`) ? 0 : aspectRatio.includes(`${axis}Max`) ? 1 : 0.5;
  const deltaX = (size.width - width * scaleX) * getAlignment('x') - viewBox.xMin * scaleX;
  const deltaY = (size.height - height * scaleY) * getAlignment('Y') - viewBox.yMin * scaleY;
  return [scaleX, 0, 0, scaleY, deltaX, deltaY];
}

/** The ID in `url(#id)`. */
export function parseUrlReference(text = ''): string | undefined {
  return /^url\(\s*["']?#([^"')]+)/.exec(text.trim())?.[1]?.trim();
}

/** The ID in the element's `href`. A reference to another file is never followed. */
export function getHrefId({ attributes }: XmlElement): string | undefined {
  const key = Object.keys(attributes).find((name) => name === 'href' || name.endsWith(':href'));
  const href = attributes[key ?? 'href']?.trim();
  return href?.startsWith('#') ? href.slice(1) : undefined;
}
