/** The canvas's touch handling on the UI thread. Everything that a worklet calls is a worklet. */
import {
  GestureStateManager,
  useManualGesture,
  usePanGesture,
  useSimultaneousGestures,
  type GestureTouchEvent,
} from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { StrokePoint } from '@/core/geometry/types';
import { trackTouches, type TouchInput, type TouchSequence } from '@/core/tools/touch-tracking';
import type { ToolEvent } from '@/core/tools/types';
import { convertToFontUnits, pinchViewport, type Viewport } from '@/core/tools/viewport';

import { addLivePoint, type LiveStroke } from './live-strokes';

export interface CanvasGestureOptions {
  readonly viewport: SharedValue<Viewport>;
  readonly unitsPerEm: number;
  readonly liveStrokes: SharedValue<LiveStroke[]>;
  /** Whether the active tool draws strokes, which then show before the JS thread has seen them. */
  readonly drawsStrokes: boolean;
  /** `gestureId` grows by one with each `down`. */
  readonly onToolEvent: (event: ToolEvent, gestureId: number, zoom: number) => void;
  readonly onMultiTouchTap: (touchCount: number) => void;
  readonly onPinchEnd: (zoom: number) => void;
}

export function useCanvasGesture({
  viewport,
  unitsPerEm,
  liveStrokes,
  drawsStrokes,
  onToolEvent,
  onMultiTouchTap,
  onPinchEnd,
}: CanvasGestureOptions) {
  const sequence = useSharedValue<TouchSequence | null>(null);
  const gestureId = useSharedValue(0);
  const pressure = useSharedValue(0);

  const handleTouches = (type: TouchInput['type'], event: GestureTouchEvent) => {
    'worklet';
    const { allTouches, changedTouches } = event;
    // Starting afresh with each first finger means that a lost `up` cannot block the canvas.
    const isFirstDown = type === 'down' && allTouches.length === changedTouches.length;
    const previous = isFirstDown ? null : sequence.get();
    const result = trackTouches(previous, { type, changedTouches, timestamp: Date.now() });
    const { action } = result;
    const { zoom } = viewport.get();
    sequence.set(result.sequence);

    if (action?.type === 'pinch') {
      const { from, to, factor } = action;
      viewport.set(pinchViewport(viewport.get(), from, to, factor, unitsPerEm));
    } else if (action?.type === 'tap') {
      scheduleOnRN(onMultiTouchTap, action.touchCount);
    } else if (action?.type === 'cancel') {
      scheduleOnRN(onToolEvent, action, gestureId.get(), zoom);
    } else if (action) {
      if (action.type === 'down') gestureId.set(gestureId.get() + 1);
      const position = convertToFontUnits(viewport.get(), action.point);
      const point: StrokePoint =
        pressure.get() > 0 ? { ...position, pressure: pressure.get() } : position;
      if (drawsStrokes) liveStrokes.set(addLivePoint(liveStrokes.get(), gestureId.get(), point));
      scheduleOnRN(onToolEvent, { type: action.type, point }, gestureId.get(), zoom);
    }

    if (!previous || result.sequence) return;
    if (previous.maxTouchCount > 1 && previous.hasMoved) scheduleOnRN(onPinchEnd, zoom);
    // A manual gesture stays in progress until it is ended.
    if (type === 'up') GestureStateManager.fail(event.handlerTag);
  };

  const touchGesture = useManualGesture({
    onTouchesDown: (event) => {
      'worklet';
      handleTouches('down', event);
    },
    onTouchesMove: (event) => {
      'worklet';
      handleTouches('move', event);
    },
    onTouchesUp: (event) => {
      'worklet';
      handleTouches('up', event);
    },
    onTouchesCancel: (event) => {
      'worklet';
      handleTouches('cancel', event);
    },
  });

  // Touch events carry no pressure; only a pan gesture reports the stylus.
  const stylusGesture = usePanGesture({
    minDistance: 0,
    onUpdate: (event) => {
      'worklet';
      pressure.set(Math.min(1, event.stylusData?.pressure ?? 0));
    },
    onFinalize: () => {
      'worklet';
      pressure.set(0);
    },
  });

  return useSimultaneousGestures(touchGesture, stylusGesture);
}
