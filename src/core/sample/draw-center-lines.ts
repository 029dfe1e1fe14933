import type { Shape } from '../font/types';
import { flattenContour } from '../geometry/flatten';
import { hasLength, listSegments } from '../geometry/segments';
import { outlineStroke } from '../geometry/stroke';
import { parseSvgPath } from '../geometry/svg-path';
import { transformOutline } from '../geometry/transform';
import type { Contour, StrokeStyle, Transform } from '../geometry/types';
import { completeTask, type Task } from '../runtime/task';

export const SAMPLE_BRUSH: StrokeStyle = { size: 70, taper: 0, smoothing: 0.25 };

/** A dot as wide as a stem looks too light. */
const DOT_SIZE = 92;
/** Marks are lighter than letters, so that small shapes such as the ring stay open. */
const MARK_SIZE = 60;
/** About 3 degrees: enough to look written, and still upright beside an italic. */
const SLANT = 0.05;
const LEFT_MARGIN = 80;
/** Lifts the center lines by the Brush's radius, which puts the ink on the guides. */
const PLACEMENT: Transform = [1, 0, SLANT, 1, LEFT_MARGIN, SAMPLE_BRUSH.size / 2];
/** The flatness that gives about as many samples as a finger does. */
const SAMPLING_TOLERANCE = 0.25;

function drawStroke(centerLine: Contour, size: number): Shape {
  const isDot = !listSegments(centerLine).some(hasLength);
  const style = { ...SAMPLE_BRUSH, size: isDot ? DOT_SIZE : size };
  return { contours: outlineStroke(flattenContour(centerLine, SAMPLING_TOLERANCE), style, 1) };
}

/** Draws each subpath of `pathData` with the Brush, at 1000 units per em. */
export function* drawCenterLinesInSteps(pathData: string, isMark: boolean): Task<Shape[]> {
  const size = isMark ? MARK_SIZE : SAMPLE_BRUSH.size;
  const centerLines = transformOutline(parseSvgPath(pathData), PLACEMENT);
  const shapes: Shape[] = [];
  for (const centerLine of centerLines) {
    shapes.push(drawStroke(centerLine, size));
    yield shapes.length / centerLines.length;
  }
  return shapes;
}

export function drawCenterLines(pathData: string, isMark: boolean): Shape[] {
  return completeTask(drawCenterLinesInSteps(pathData, isMark));
}
