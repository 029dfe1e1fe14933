/** What the Brush, the Pencil and the Eraser share: collecting a stroke and outlining it. */
import type { ProjectSettings } from '../font/types';
import { MIN_POINT_DISTANCE } from '../geometry/center-line';
import { getDistance } from '../geometry/points';
import { outlineStroke } from '../geometry/stroke';
import type { Contour, StrokePoint, StrokeStyle } from '../geometry/types';
import type { ToolContext, ToolEvent, ToolResult } from './types';

export type StrokeToolName = 'brush' | 'pencil' | 'eraser';

export interface StrokeInput {
  readonly points: readonly StrokePoint[];
  /** Set by holding still: the stroke is the line from its first point to its last. */
  readonly isStraight: boolean;
}

/** `null` while no finger is down. */
export type StrokeState = StrokeInput | null;

/** Units per 1000 em: thin, and still visible in text. */
export const PENCIL_SIZE = 16;
const PENCIL_SMOOTHING = 0.6;
/** Screen points that a resting finger drifts between samples. */
const JITTER_DISTANCE = 3;
/** Screen points. Holding a shorter stroke is the start of a slow stroke, or a dot. */
const MIN_STRAIGHT_LENGTH = 24;
/** The smallest ratio of chord to path length. A pause in a bowl or loop must not destroy it. */
const MIN_STRAIGHTNESS = 0.85;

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

/** The samples to outline. The live preview on the UI thread and the commit both use them. */
export function listStrokeSamples(stroke: StrokeInput, usesPressure: boolean): StrokePoint[] {
  'worklet';
  const { points } = stroke;
  if (stroke.isStraight) {
    return [points[0]!, points[points.length - 1]!].map(({ x, y }) => ({ x, y }));
  }
  // A stylus reports no pressure with its first and last samples.
  let pressure = usesPressure
    ? points.find((point) => point.pressure !== undefined)?.pressure
    : undefined;
  return points.map((point) => {
    if (pressure === undefined) return { x: point.x, y: point.y };
    pressure = point.pressure ?? pressure;
    return { x: point.x, y: point.y, pressure };
  });
}

function canStraighten({ points }: StrokeInput, zoom: number): boolean {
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

/** Collects the stroke, and on `up` commits what `applyOutline` makes of its outline. */
export function reduceStroke(
  tool: StrokeToolName,
  state: StrokeState,
  event: ToolEvent,
  context: ToolContext,
  applyOutline: (outline: Contour[]) => ToolContext['shapes'],
): ToolResult<StrokeState> {
  if (event.type === 'down') return { state: { points: [event.point], isStraight: false } };
  if (!state || event.type === 'cancel') return { state: null };
  if (event.type === 'hold') {
    const isStraight =
      state.isStraight || (tool !== 'eraser' && canStraighten(state, context.zoom));
    return { state: { ...state, isStraight } };
  }
  const stroke = { ...state, points: [...state.points, event.point] };
  if (event.type === 'move') return { state: stroke };
  const samples = listStrokeSamples(stroke, tool === 'brush');
  const { settings, unitScale, zoom } = context;
  const style = getStrokeStyle(tool, settings);
  const outline = outlineStroke(samples, style, unitScale, getMinPointDistance(unitScale, zoom));
  return { state: null, commit: outline.length > 0 ? applyOutline(outline) : context.shapes };
}
