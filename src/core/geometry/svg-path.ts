/** SVG path data. Coordinates pass through unchanged: the caller flips y where it needs to. */
import svgPath from 'svgpath';

import { arePointsEqual, interpolatePoints } from './points';
import { createContour, createCubic, createLine, listSegments, type Segment } from './segments';
import type { Contour, Outline, Point } from './types';

/** Two decimals: finer than a pixel at the editor's largest zoom. */
const COORDINATE_SCALE = 100;

function formatPoint({ x, y }: Point): string {
  const roundedX = Math.round(x * COORDINATE_SCALE) / COORDINATE_SCALE;
  const roundedY = Math.round(y * COORDINATE_SCALE) / COORDINATE_SCALE;
  return `${roundedX} ${roundedY}`;
}

function formatSegment(segment: Segment): string {
  if (segment.kind === 'line') return `L${formatPoint(segment.end)}`;
  return `C${formatPoint(segment.control1)} ${formatPoint(segment.control2)} ${formatPoint(segment.end)}`;
}

function formatContour(contour: Contour): string {
  if (!contour.points[0]) return '';
  const segments = listSegments(contour);
  // `Z` draws a closing line.
  if (contour.closed && segments[segments.length - 1]?.kind === 'line') segments.pop();
  const commands = segments.map(formatSegment).join('');
  return `M${formatPoint(contour.points[0])}${commands}${contour.closed ? 'Z' : ''}`;
}

export function formatSvgPath(outline: Outline): string {
  return outline.map(formatContour).join('');
}

/** The cubic that equals the quadratic Bézier curve. */
function elevateQuadratic(start: Point, control: Point, end: Point): Segment {
  const control1 = interpolatePoints(start, control, 2 / 3);
  return createCubic(start, control1, interpolatePoints(end, control, 2 / 3), end);
}

/**
 * Converts arcs and quadratics to cubics. A subpath without `Z` becomes an open contour, and one
 * without segments is dropped. Throws when `data` is malformed.
 */
export function parseSvgPath(data: string): Contour[] {
  const path = svgPath(data);
  if (path.err) throw new Error(`data must be SVG path data: ${path.err}`);
  const contours: Contour[] = [];
  let segments: Segment[] = [];

  function finishContour(closed: boolean): void {
    const start = segments[0]?.start;
    const end = segments[segments.length - 1]?.end;
    if (!start || !end) return;
    if (closed && !arePointsEqual(start, end)) segments.push(createLine(end, start));
    contours.push(createContour(segments, closed));
    segments = [];
  }

  path
    .abs()
    .unshort()
    .unarc()
    .iterate((command, _index, x, y) => {
      const start = { x, y };
      const readPoint = (index: number) => ({
        x: command[index] as number,
        y: command[index + 1] as number,
      });
      switch (command[0]) {
        case 'L':
          return segments.push(createLine(start, readPoint(1)));
        case 'H':
          return segments.push(createLine(start, { x: command[1], y }));
        case 'V':
          return segments.push(createLine(start, { x, y: command[1] }));
        case 'Q':
          return segments.push(elevateQuadratic(start, readPoint(1), readPoint(3)));
        case 'C':
          return segments.push(createCubic(start, readPoint(1), readPoint(3), readPoint(5)));
        default:
          return finishContour(command[0] !== 'M');
      }
    });
  finishContour(false);
  return contours;
}
