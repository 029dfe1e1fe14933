/** What the Brush, the Pencil and the Eraser share: collecting a stroke and outlining it. */
import type { ProjectSettings } from '../font/types';
import { MIN_POINT_DISTANCE } from '../geometry/center-line';
import { getDistance } from '../geometry/points';
import { outlineStroke } from '../geometry/stroke';
import type { Contour, StrokePoint, StrokeStyle } from '../geometry/types';
import type { ToolContext, ToolEvent, ToolResult } from './types';

export type StrokeToolName = 'brush' | 'pencil' | 'eraser';

/** A part of a stroke that ended with the finger holding still. Both indices are included. */
export interface StraightRun {
  readonly startIndex: number;
  readonly endIndex: number;
}

export interface StrokeInput {
  readonly points: readonly StrokePoint[];
  readonly straightRuns: readonly StraightRun[];
}

/** `null` while no finger is down. */
export type StrokeState = (StrokeInput & { readonly lastHoldIndex: number }) | null;

/** Units per 1000 em: thin, and still visible in text. */
const PENCIL_SIZE = 16;
const PENCIL_SMOOTHING = 0.6;
/** Screen points that a resting finger drifts between samples. */
const JITTER_DISTANCE = 3;
/** Screen points. Holding a shorter stroke is the start of a slow stroke, or a dot. */
const MIN_STRAIGHT_LENGTH = 24;
/** The smallest ratio of chord to path length. A pause in a bowl or loop must not destroy it. */
const MIN_STRAIGHTNESS = 0.93;
/** Screen points. A finger that stays within this distance is holding still. */
export const HOLD_RADIUS = 5;

export function getStrokeStyle(tool: StrokeToolName, settings: ProjectSettings): StrokeStyle {
  if (tool === 'brush') return settings.brush;
  if (tool === 'eraser') return { size: settings.eraserSize, taper: 0, smoothing: 0 };
  const smoothing = settings.isPencilSmoothed ? PENCIL_SMOOTHING : 0;
  return { size: PENCIL_SIZE, taper: 0, smoothing };
}

/** Closer samples are dropped as jitter. Zooming in lets the user draw finer detail. */
export function getMinPointDistance(unitScale: number, zoom: number): number {
  'worklet';
  return Math.min(MIN_POINT_DISTANCE * unitScale, JITTER_DISTANCE / zoom);
}

function straightenRuns({ points, straightRuns }: StrokeInput, zoom: number): StrokePoint[] {
  'worklet';
  const straightened = points.slice();
  for (const { startIndex, endIndex } of straightRuns) {
    const start = points[startIndex]!;
    const end = points[endIndex]!;
    for (let index = startIndex + 1; index < endIndex; index++) {
      const t = (index - startIndex) / (endIndex - startIndex);
      const position = { x: start.x + (end.x - start.x) * t, y: start.y + (end.y - start.y) * t };
      straightened[index] = { ...points[index]!, ...position };
    }
    // The drift of the lifting finger would add a hook to the line.
    const isLastMovement = points
      .slice(endIndex)
      .every((point) => getDistance(point, end) * zoom <= 2 * HOLD_RADIUS);
    if (isLastMovement) return straightened.slice(0, endIndex + 1);
  }
  return straightened;
}

/** The samples to outline. The live preview on the UI thread and the commit both use them. */
export function listStrokeSamples(
  stroke: StrokeInput,
  tool: StrokeToolName,
  zoom: number,
): StrokePoint[] {
  'worklet';
  const points = straightenRuns(stroke, zoom);
  // A stylus reports no pressure with its first and last samples.
  let pressure = points.find((point) => point.pressure !== undefined)?.pressure;
  return points.map((point) => {
    if (tool !== 'brush' || pressure === undefined) return { x: point.x, y: point.y };
    pressure = point.pressure ?? pressure;
    return { x: point.x, y: point.y, pressure };
  });
}

function canStraighten(points: readonly StrokePoint[], zoom: number): boolean {
  const chordLength = getDistance(points[0]!, points[points.length - 1]!);
  let pathLength = 0;
  let previous = points[0]!;
  for (const point of points) {
    const distance = getDistance(previous, point);
    if (distance * zoom < JITTER_DISTANCE) continue;
    pathLength += distance;
    previous = point;
  }
  return chordLength * zoom >= MIN_STRAIGHT_LENGTH && chordLength >= pathLength * MIN_STRAIGHTNESS;
}

/**
 * Straightens what was drawn since the previous hold. The stroke can go on afterwards, so a pause
 * at the corner of an "L" gives it straight arms.
 */
function holdStroke(stroke: NonNullable<StrokeState>, zoom: number): StrokeState {
  const run = { startIndex: stroke.lastHoldIndex, endIndex: stroke.points.length - 1 };
  const straightRuns = canStraighten(stroke.points.slice(run.startIndex), zoom)
    ? [...stroke.straightRuns, run]
    : stroke.straightRuns;
  return { ...stroke, straightRuns, lastHoldIndex: run.endIndex };
}

/** Collects the stroke, and on `up` commits what `applyOutline` makes of its outline. */
export function reduceStroke(
  tool: StrokeToolName,
  state: StrokeState,
  event: ToolEvent,
  context: ToolContext,
  applyOutline: (outline: Contour[]) => ToolContext['shapes'],
): ToolResult<StrokeState> {
  if (event.type === 'down')
    return { state: { points: [event.point], straightRuns: [], lastHoldIndex: 0 } };
  if (!state || event.type === 'cancel') return { state: null };
  if (event.type === 'hold')
    return { state: tool === 'eraser' ? state : holdStroke(state, context.zoom) };
  const stroke = { ...state, points: [...state.points, event.point] };
  if (event.type === 'move') return { state: stroke };
  const samples = listStrokeSamples(stroke, tool, context.zoom);
  const { settings, unitScale, zoom } = context;
  const style = getStrokeStyle(tool, settings);
  const outline = outlineStroke(samples, style, unitScale, getMinPointDistance(unitScale, zoom));
  return { state: null, commit: outline.length > 0 ? applyOutline(outline) : context.shapes };
}
