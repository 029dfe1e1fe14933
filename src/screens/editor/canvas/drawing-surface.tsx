import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { Canvas } from 'react-native-skia';

import { getGlyphLabel } from '@/core/font/glyph-lookup';
import type { Outline } from '@/core/geometry/types';
import { getStrokeStyle } from '@/core/tools/stroke-input';
import { isStrokeTool } from '@/core/tools/tool-states';
import type { Size } from '@/core/tools/viewport';
import { useServices } from '@/services/services-context';
import { useProjectSession } from '@/store/session-context';
import { useColors } from '@/ui/theme';

import type { EditorMode } from '../glyph-editor';
import { useEditedGlyph, type EditorProps } from '../use-glyph-editor';
import { FontSpace } from './drawing-primitives';
import { SideGuide } from './guide-lines';
import { LiveInk, LiveStrokeRemoval } from './live-ink';
import type { LiveStroke } from './live-strokes';
import { Loupe } from './loupe';
import { Scene } from './scene';
import { useCanvasGesture } from './use-canvas-gesture';
import { useScene } from './use-scene';
import { useToolEvents } from './use-tool-events';
import type { ViewportProps } from './use-viewport';

const UNDO_TOUCH_COUNT = 2;
const REDO_TOUCH_COUNT = 3;

interface DrawingSurfaceProps extends EditorProps, ViewportProps {
  readonly mode: EditorMode;
  readonly size: Size;
  readonly settledZoom: number;
  /** The edges of the advance width in font units; `null` draws none. */
  readonly edges: { readonly left: number; readonly right: number } | null;
  readonly backdrop: Outline | undefined;
  readonly onPinchEnd: (zoom: number) => void;
}

/** The screen's one Skia canvas, and the touches on it. */
export function DrawingSurface({
  editor,
  viewport,
  mode,
  size,
  settledZoom,
  edges,
  backdrop,
  onPinchEnd,
}: DrawingSurfaceProps) {
  const colors = useColors();
  const { haptics } = useServices();
  const session = useProjectSession();
  const { font, glyph, unitScale } = useEditedGlyph(editor);
  const content = useScene(editor, mode, backdrop);
  const liveStrokes = useSharedValue<LiveStroke[]>([]);
  const { handleToolEvent, finishedGestureId } = useToolEvents(editor, mode, liveStrokes);

  function handleMultiTouchTap(touchCount: number) {
    const isChanged =
      (touchCount === UNDO_TOUCH_COUNT && session.undo(editor.undoScope)) ||
      (touchCount === REDO_TOUCH_COUNT && session.redo(editor.undoScope));
    if (isChanged) haptics.playFeedback('impact');
  }

  const gesture = useCanvasGesture({
    viewport,
    unitsPerEm: font.metrics.unitsPerEm,
    liveStrokes,
    drawsStrokes: isStrokeTool(mode),
    onToolEvent: handleToolEvent,
    onMultiTouchTap: handleMultiTouchTap,
    onPinchEnd,
  });

  const liveInk = isStrokeTool(mode) && (
    <LiveInk
      viewport={viewport}
      liveStrokes={liveStrokes}
      tool={mode}
      style={getStrokeStyle(mode, font.settings)}
      unitScale={unitScale}
    />
  );
  const scene = { viewport, colors, content, settledZoom };
  const loupeTarget = content.preview?.loupeTarget;
  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label={`Drawing area for ${getGlyphLabel(glyph)}`}
        accessibilityHint="One finger draws. Two fingers move and zoom."
        collapsable={false}
        style={size}
      >
        <Canvas colorSpace="srgb" style={styles.canvas}>
          {edges &&
            (['left', 'right'] as const).map((side) => (
              <SideGuide
                key={side}
                viewport={viewport}
                colors={colors}
                x={edges[side]}
                height={size.height}
              />
            ))}
          <FontSpace viewport={viewport}>
            <Scene {...scene} liveInk={liveInk} />
          </FontSpace>
          {loupeTarget && (
            <Loupe
              viewport={viewport}
              colors={colors}
              target={loupeTarget}
              canvasSize={size}
              renderScene={(magnified) => <Scene {...scene} viewport={magnified} />}
            />
          )}
          <LiveStrokeRemoval liveStrokes={liveStrokes} finishedGestureId={finishedGestureId} />
        </Canvas>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ canvas: { flex: 1, pointerEvents: 'none' } });
