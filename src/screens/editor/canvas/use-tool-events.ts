import { useEffect, useRef, useState } from 'react';
import type { SharedValue } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';

import { getDistance } from '@/core/geometry/points';
import type { Point } from '@/core/geometry/types';
import { hasNewSnap } from '@/core/tools/snapping';
import { HOLD_RADIUS, type StraightRun } from '@/core/tools/stroke-input';
import type { ToolEvent } from '@/core/tools/types';
import { useServices } from '@/services/services-context';
import { showError } from '@/ui/message-bar';

import type { EditorMode, GlyphEditor } from '../glyph-editor';
import { startHoldTimer } from './hold-timer';
import type { LiveStroke } from './live-strokes';

function straightenLiveStroke(
  liveStrokes: SharedValue<LiveStroke[]>,
  gestureId: number,
  straightRuns: readonly StraightRun[],
): void {
  'worklet';
  liveStrokes.set(
    liveStrokes
      .get()
      .map((stroke) => (stroke.gestureId === gestureId ? { ...stroke, straightRuns } : stroke)),
  );
}

/** The JS-thread side of a gesture: feeds the editor, detects holds and plays haptics. */
export function useToolEvents(
  editor: GlyphEditor,
  mode: EditorMode,
  liveStrokes: SharedValue<LiveStroke[]>,
) {
  const { haptics } = useServices();
  const hold = useRef<{ point: Point; cancelTimer: () => void } | null>(null);
  const [finishedGestureId, setFinishedGestureId] = useState(0);
  useEffect(() => () => hold.current?.cancelTimer(), [editor, mode]);

  function dispatchEvent(event: ToolEvent, gestureId: number, zoom: number) {
    const before = editor.getState();
    try {
      editor.handleToolEvent(mode, event, zoom);
    } catch (error) {
      editor.resetTools();
      showError(error, 'Couldn’t apply that change');
    }
    const after = editor.getState();
    if (hasNewSnap(before.preview?.snap, after.preview?.snap)) haptics.playFeedback('selection');
    const straightRuns = after.toolStates.stroke?.straightRuns ?? [];
    if (straightRuns.length > (before.toolStates.stroke?.straightRuns.length ?? 0)) {
      scheduleOnUI(straightenLiveStroke, liveStrokes, gestureId, straightRuns);
      haptics.playFeedback('impact');
    }
  }

  function handleToolEvent(event: ToolEvent, gestureId: number, zoom: number) {
    dispatchEvent(event, gestureId, zoom);
    if (event.type !== 'down' && event.type !== 'move') {
      hold.current?.cancelTimer();
      hold.current = null;
      setFinishedGestureId(gestureId);
    } else if (!hold.current || getDistance(hold.current.point, event.point) * zoom > HOLD_RADIUS) {
      hold.current?.cancelTimer();
      const cancelTimer = startHoldTimer(() => dispatchEvent({ type: 'hold' }, gestureId, zoom));
      hold.current = { point: event.point, cancelTimer };
    }
  }

  return { handleToolEvent, finishedGestureId };
}
