/** The geometry of `path` and of the basic shapes. */
import { parseSvgPath } from '../../geometry/svg-path';
import type { Contour } from '../../geometry/types';
import type { XmlElement } from '../xml';
import { createComplexityError, createDamageError, MAX_PATH_DATA_LENGTH } from './limits';
import { getTagName, parseLength, parseNumbers, type Size } from './values';

function formatEllipse(x: number, y: number, radiusX: number, radiusY: number): string {
  if (!(radiusX > 0 && radiusY > 0)) return '';
  const arc = `A${radiusX} ${radiusY} 0 0 1`;
  return `M${x + radiusX} ${y}${arc} ${x - radiusX} ${y}${arc} ${x + radiusX} ${y}Z`;
}

function formatRectangle(x: number, y: number, size: Size, radiusX: number, radiusY: number) {
  const { width, height } = size;
  if (!(width > 0 && height > 0)) return '';
  if (!(radiusX > 0 && radiusY > 0)) return `M${x} ${y}H${x + width}V${y + height}H${x}Z`;
  const insetX = Math.min(radiusX, width / 2);
  const insetY = Math.min(radiusY, height / 2);
  const arc = `A${insetX} ${insetY} 0 0 1`;
  return [
    `M${x + insetX} ${y}`,
    `H${x + width - insetX}${arc} ${x + width} ${y + insetY}`,
    `V${y + height - insetY}${arc} ${x + width - insetX} ${y + height}`,
    `H${x + insetX}${arc} ${x} ${y + height - insetY}`,
    `V${y + insetY}${arc} ${x + insetX} ${y}Z`,
  ].join('');
}

function formatPolyline(points: string | undefined, closingCommand: string): string {
  const coordinates = parseNumbers(points);
  if (coordinates.length % 2 === 1) coordinates.pop();
  return coordinates.length < 4 ? '' : `M${coordinates.join(' ')}${closingCommand}`;
}

function getPathData(element: XmlElement, viewport: Size): string {
  const { attributes } = element;
  const readX = (name: string, fallback = 0) =>
    parseLength(attributes[name], viewport.width) ?? fallback;
  const readY = (name: string, fallback = 0) =>
    parseLength(attributes[name], viewport.height) ?? fallback;
  const readRadii = () => [readX('rx', readY('ry')), readY('ry', readX('rx'))] as const;

  switch (getTagName(element)) {
    case 'path':
      return attributes.d === 'none' ? '' : (attributes.d ?? '');
    case 'rect': {
      const size = { width: readX('width'), height: readY('height') };
      return formatRectangle(readX('x'), readY('y'), size, ...readRadii());
    }
    case 'circle':
      return formatEllipse(readX('cx'), readY('cy'), readX('r'), readX('r'));
    case 'ellipse':
      return formatEllipse(readX('cx'), readY('cy'), ...readRadii());
    case 'line':
      return `M${readX('x1')} ${readY('y1')}L${readX('x2')} ${readY('y2')}`;
    case 'polyline':
      return formatPolyline(attributes.points, '');
    case 'polygon':
      return formatPolyline(attributes.points, 'Z');
    default:
      return '';
  }
}

/** Returns no contours for an element that is not a shape. Percentages refer to `viewport`. */
export function readShapeContours(element: XmlElement, viewport: Size): Contour[] {
  const pathData = getPathData(element, viewport);
  if (pathData.length > MAX_PATH_DATA_LENGTH) throw createComplexityError();
  try {
    return parseSvgPath(pathData);
  } catch {
    throw createDamageError('a damaged path');
  }
}
