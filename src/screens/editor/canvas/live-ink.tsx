import { useEffect } from 'react';
import { useDerivedValue, type DerivedValue, type SharedValue } from 'react-native-reanimated';
import { Path } from 'react-native-skia';
import { scheduleOnUI } from 'react-native-worklets';

import type { StrokeStyle } from '@/core/geometry/types';
import { listStrokeSamples, type StrokeToolName } from '@/core/tools/stroke-input';
import { formatStrokePreview } from '@/core/tools/stroke-preview';
import type { Viewport } from '@/core/tools/viewport';

import { EMPTY_PATH } from './drawing-primitives';
import type { LiveStroke } from './live-strokes';

interface LiveInkProps {
  readonly viewport: DerivedValue<Viewport>;
  readonly liveStrokes: SharedValue<LiveStroke[]>;
  readonly tool: StrokeToolName;
  readonly style: StrokeStyle;
  readonly unitScale: number;
}

/** The strokes in progress, outlined on the UI thread. It takes the color of its layer. */
export function LiveInk({ viewport, liveStrokes, tool, style, unitScale }: LiveInkProps) {
  const path = useDerivedValue(() => {
    const { zoom } = viewport.get();
    const paths = liveStrokes
      .get()
      .map((stroke) =>
        formatStrokePreview(listStrokeSamples(stroke, tool, zoom), style, unitScale, zoom),
      );
    return paths.join('') || EMPTY_PATH;
  });
  return <Path path={path} blendMode={tool === 'eraser' ? 'dstOut' : 'srcOver'} />;
}

function removeLiveStrokes(liveStrokes: SharedValue<LiveStroke[]>, lastGestureId: number): void {
  'worklet';
  liveStrokes.set(liveStrokes.get().filter(({ gestureId }) => gestureId > lastGestureId));
}

interface LiveStrokeRemovalProps {
  readonly liveStrokes: SharedValue<LiveStroke[]>;
  readonly finishedGestureId: number;
}

/**
 * Mounted inside the canvas, whose reconciler runs this effect only after it has drawn the committed
 * shape. No frame lacks the stroke.
 */
export function LiveStrokeRemoval({ liveStrokes, finishedGestureId }: LiveStrokeRemovalProps) {
  useEffect(() => {
    scheduleOnUI(removeLiveStrokes, liveStrokes, finishedGestureId);
  }, [liveStrokes, finishedGestureId]);
  return null;
}
