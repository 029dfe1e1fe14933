/**
 * Strokes that the UI thread draws until React has drawn their committed shapes. A fast writer
 * starts the next stroke before that, so there can be several.
 */
import type { StrokePoint } from '@/core/geometry/types';
import type { StrokeInput } from '@/core/tools/stroke-input';

export interface LiveStroke extends StrokeInput {
  readonly gestureId: number;
}

export function addLivePoint(
  strokes: readonly LiveStroke[],
  gestureId: number,
  point: StrokePoint,
): LiveStroke[] {
  'worklet';
  const last = strokes[strokes.length - 1];
  return last?.gestureId === gestureId
    ? [...strokes.slice(0, -1), { ...last, points: [...last.points, point] }]
    : [...strokes, { gestureId, points: [point], straightRuns: [] }];
}
