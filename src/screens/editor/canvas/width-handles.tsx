import ChevronsLeftRight from 'lucide-react-native/icons/chevrons-left-right';
import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { clamp } from '@/core/runtime/clamp';
import { Text } from '@/ui/text';
import { createThemedStyles, useColors } from '@/ui/theme';
import { MAX_BAR_FONT_SCALE, MIN_TOUCH_SIZE, RADII } from '@/ui/tokens';

import type { ViewportProps } from './use-viewport';

export type Edge = 'left' | 'right';

/** An edge of the advance width, and how far it has moved right, in font units. */
export interface EdgeMove {
  readonly edge: Edge;
  readonly distance: number;
}

interface EdgeCallbacks {
  readonly onPreview: (move: EdgeMove | null) => void;
  readonly onCommit: (move: EdgeMove) => void;
}

interface WidthHandlesProps extends ViewportProps, EdgeCallbacks {
  /** The positions of both edges in font units, with a previewed move applied. */
  readonly edges: Readonly<Record<Edge, number>>;
  /** Font units per step of a screen reader. */
  readonly step: number;
  readonly canvasWidth: number;
}

const LABEL_WIDTH = 110;

function WidthHandle({
  viewport,
  edge,
  edges,
  step,
  canvasWidth,
  onPreview,
  onCommit,
}: WidthHandlesProps & { readonly edge: Edge }) {
  const colors = useColors();
  const styles = useStyles();
  const x = edges[edge];
  const position = useAnimatedStyle(() => {
    const center = viewport.get().originX + x * viewport.get().zoom;
    // An edge at the border of the screen keeps its whole handle in reach.
    const isOnScreen = center >= 0 && center <= canvasWidth;
    const left = center - MIN_TOUCH_SIZE / 2;
    const clampedLeft = clamp(left, 0, canvasWidth - MIN_TOUCH_SIZE);
    return { transform: [{ translateX: isOnScreen ? clampedLeft : left }] };
  });
  const measureMove = (translationX: number) => ({
    edge,
    distance: Math.round(translationX / viewport.get().zoom),
  });
  const gesture = usePanGesture({
    runOnJS: true,
    minDistance: 0,
    onUpdate: (event) => onPreview(measureMove(event.translationX)),
    onDeactivate: (event) => {
      if (!event.canceled) onCommit(measureMove(event.translationX));
      onPreview(null);
    },
  });
  return (
    <Animated.View style={[styles.position, position]}>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="slider"
          aria-label={edge === 'left' ? 'Left edge' : 'Right edge'}
          aria-valuetext={`Width ${edges.right - edges.left}`}
          accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
          onAccessibilityAction={({ nativeEvent }) =>
            onCommit({ edge, distance: nativeEvent.actionName === 'increment' ? step : -step })
          }
          style={styles.target}
        >
          <View style={styles.handle}>
            <ChevronsLeftRight size={18} strokeWidth={2.5} color={colors.onAccent} />
          </View>
        </View>
      </GestureDetector>
    </Animated.View>
  );
}

/** A handle on each edge of the advance width, with the width between them. */
export function WidthHandles(props: WidthHandlesProps) {
  const styles = useStyles();
  const { viewport } = props;
  const { left, right } = props.edges;
  const labelPosition = useAnimatedStyle(() => {
    const { zoom, originX } = viewport.get();
    const fitsBetweenHandles = (right - left) * zoom > LABEL_WIDTH + 12;
    return {
      transform: [
        { translateX: originX + ((left + right) / 2) * zoom - LABEL_WIDTH / 2 },
        { translateY: fitsBetweenHandles ? 0 : -24 },
      ],
    };
  });
  return (
    <View style={styles.row}>
      <Animated.View style={[styles.position, styles.label, labelPosition]}>
        <Text
          variant="captionStrong"
          color="accent"
          isCentered
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          Width {right - left}
        </Text>
      </Animated.View>
      <WidthHandle {...props} edge="left" />
      <WidthHandle {...props} edge="right" />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { height: MIN_TOUCH_SIZE, pointerEvents: 'box-none' },
  position: { position: 'absolute', left: 0, height: MIN_TOUCH_SIZE, justifyContent: 'center' },
  label: { width: LABEL_WIDTH, pointerEvents: 'none' },
  target: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  handle: {
    width: 34,
    height: 24,
    borderRadius: RADII.full,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accent,
  },
}));
