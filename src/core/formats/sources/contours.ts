/** Converts contours between a source's point lists and the model's cubics, in both directions. */
import type { ContourSource, SourcePoint } from '../../font/source-types';
import { interpolatePoints } from '../../geometry/points';
import type { Contour, ContourPoint, Point } from '../../geometry/types';
import { UserError } from '../../runtime/user-error';
import { SAVE_AGAIN_ADVICE } from './plist-values';
import type { SourceContour } from './types';

export interface ImportedContour {
  readonly contour: Contour;
  readonly source: ContourSource;
}

function createNode({ x, y }: Point, isSmooth: boolean | undefined): ContourPoint {
  return isSmooth ? { x, y, type: 'on', smooth: true } : { x, y, type: 'on' };
}

function createHandle({ x, y }: Point): ContourPoint {
  return { x, y, type: 'offCubic' };
}

/** Appends the cubics of a quadratic spline, up to but without its `end`. */
function appendQuadraticSpline(points: ContourPoint[], controls: Point[], end: Point): void {
  controls.forEach((control, index) => {
    const nextControl = controls[index + 1];
    const spanStart = points[points.length - 1]!;
    const spanEnd = nextControl ? interpolatePoints(control, nextControl, 0.5) : end;
    points.push(
      createHandle(interpolatePoints(spanStart, control, 2 / 3)),
      createHandle(interpolatePoints(spanEnd, control, 2 / 3)),
    );
    if (nextControl) points.push(createNode(spanEnd, true));
  });
}

/** A TrueType contour may consist of off-curve points alone. */
function convertNodelessContour(sourcePoints: SourceContour): Contour {
  const start = interpolatePoints(sourcePoints[sourcePoints.length - 1]!, sourcePoints[0]!, 0.5);
  const points = [createNode(start, true)];
  appendQuadraticSpline(points, [...sourcePoints], start);
  return { closed: true, points };
}

/** `sourcePoints` must not be empty. `glyphName` is for the message of a refusal. */
export function importContour(sourcePoints: SourceContour, glyphName: string): ImportedContour {
  const startIndex = sourcePoints.findIndex((point) => point.type !== 'offcurve');
  const start = sourcePoints[startIndex];
  if (!start) return { contour: convertNodelessContour(sourcePoints), source: sourcePoints };

  const pointCount = sourcePoints.length;
  const closed = sourcePoints[0]!.type !== 'move';
  const stepCount = closed ? pointCount : pointCount - 1;
  const points = [createNode(start, start.smooth)];
  const controls: Point[] = [];
  let isExact = true;
  for (let step = 1; step <= stepCount; step++) {
    const point = sourcePoints[(startIndex + step) % pointCount]!;
    if (point.type === 'offcurve') {
      controls.push(point);
      continue;
    }
    if (point.type === 'qcurve' || controls.length === 1) {
      appendQuadraticSpline(points, controls, point);
    } else if (controls.length === 2) {
      points.push(createHandle(controls[0]!), createHandle(controls[1]!));
    } else if (controls.length > 2) {
      const message = `Glyph “${glyphName}” has a curve with more than two handles`;
      throw new UserError(message, SAVE_AGAIN_ADVICE);
    }
    isExact &&= controls.length === 2 ? point.type === 'curve' : point.type === 'line';
    isExact &&= controls.length !== 1;
    controls.length = 0;
    if (step < pointCount) points.push(createNode(point, point.smooth));
  }
  isExact &&= controls.length === 0;
  return { contour: { closed, points }, source: isExact ? startIndex : sourcePoints };
}

function areContoursEqual(first: Contour, second: Contour): boolean {
  return (
    first.closed === second.closed &&
    first.points.length === second.points.length &&
    first.points.every((point, index) => {
      const { x, y, type, smooth } = second.points[index]!;
      return point.x === x && point.y === y && point.type === type && !point.smooth === !smooth;
    })
  );
}

/** The inverse of `importContour`. A contour that was edited since is written with cubics. */
export function exportContour(contour: Contour, source: ContourSource = 0): SourceContour {
  if (typeof source !== 'number' && areContoursEqual(importContour(source, '').contour, contour)) {
    return source;
  }
  const { closed, points } = contour;
  const sourcePoints = points.map(({ x, y, type, smooth }, index): SourcePoint => {
    if (type === 'offCubic') return { x, y, type: 'offcurve' };
    const previous = points[(index || points.length) - 1]!;
    const segmentType = previous.type === 'on' ? 'line' : 'curve';
    const sourceType = index === 0 && !closed ? 'move' : segmentType;
    return smooth ? { x, y, type: sourceType, smooth } : { x, y, type: sourceType };
  });
  if (typeof source !== 'number' || source === 0 || sourcePoints[0]?.type !== 'curve') {
    return sourcePoints;
  }
  return [...sourcePoints.slice(-source), ...sourcePoints.slice(0, -source)];
}
