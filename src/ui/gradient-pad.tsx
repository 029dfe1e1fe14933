import { useId, useState } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { clamp } from '@/core/runtime/clamp';

import { MIN_TOUCH_SIZE, RADII } from './tokens';

const THUMB_SIZE = 26;
const TRACK_HEIGHT = 22;
/** The change per step of a screen reader. */
const STEP = 0.05;

/** Fractions of the pad from its top left corner. */
export interface PadPosition {
  readonly x: number;
  readonly y: number;
}

export interface Gradient {
  readonly direction: 'right' | 'down';
  /** Evenly spaced, as `#RRGGBBAA`. */
  readonly colors: readonly string[];
}

interface GradientPadProps {
  readonly accessibilityLabel: string;
  /** A `track` is a slider, whose `y` is ignored. */
  readonly shape: 'track' | 'area';
  /** Bottom to top. */
  readonly gradients: readonly Gradient[];
  readonly position: PadPosition;
  readonly thumbColor: string;
  readonly onChange: (position: PadPosition) => void;
  readonly onCommit: (position: PadPosition) => void;
  readonly style?: StyleProp<ViewStyle>;
}

function clampFraction(value: number): number {
  return clamp(value, 0, 1);
}

function GradientFill({ direction, colors, radius }: Gradient & { readonly radius: number }) {
  const id = useId();
  return (
    <>
      <Defs>
        <LinearGradient
          id={id}
          x2={direction === 'right' ? 1 : 0}
          y2={direction === 'down' ? 1 : 0}
        >
          {colors.map((color, index) => (
            <Stop
              key={index}
              offset={index / (colors.length - 1)}
              stopColor={color.slice(0, 7)}
              stopOpacity={parseInt(color.slice(7), 16) / 255}
            />
          ))}
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" rx={radius} fill={`url(#${id})`} />
    </>
  );
}

/** A gradient with a thumb that follows the finger. */
export function GradientPad(props: GradientPadProps) {
  const { shape, position, onChange, onCommit } = props;
  const [size, setSize] = useState({ width: 0, height: 0 });
  const isTrack = shape === 'track';
  const travelX = Math.max(1, size.width - THUMB_SIZE);
  const travelY = Math.max(1, size.height - THUMB_SIZE);
  const locateTouch = ({ x, y }: PadPosition) => ({
    x: clampFraction((x - THUMB_SIZE / 2) / travelX),
    y: clampFraction((y - THUMB_SIZE / 2) / travelY),
  });
  const gesture = usePanGesture({
    runOnJS: true,
    minDistance: 0,
    onBegin: (event) => onChange(locateTouch(event)),
    onUpdate: (event) => onChange(locateTouch(event)),
    onFinalize: (event) => onCommit(locateTouch(event)),
  });
  const thumbPosition = { left: position.x * travelX, top: (isTrack ? 0.5 : position.y) * travelY };
  return (
    <View style={[isTrack && styles.track, props.style]}>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="slider"
          aria-label={props.accessibilityLabel}
          aria-valuetext={`${Math.round(position.x * 100)}%`}
          accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
          onAccessibilityAction={({ nativeEvent }) => {
            const step = nativeEvent.actionName === 'increment' ? STEP : -STEP;
            onCommit({ ...position, x: clampFraction(position.x + step) });
          }}
          onLayout={(event) => setSize(event.nativeEvent.layout)}
          style={styles.pad}
        >
          <View style={styles.inert}>
            <Svg width={size.width} height={isTrack ? TRACK_HEIGHT : size.height}>
              {props.gradients.map((gradient, index) => (
                <GradientFill
                  key={index}
                  {...gradient}
                  radius={isTrack ? TRACK_HEIGHT / 2 : RADII.cell}
                />
              ))}
            </Svg>
            <View style={[styles.thumb, thumbPosition, { backgroundColor: props.thumbColor }]} />
          </View>
        </View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: MIN_TOUCH_SIZE },
  pad: { flex: 1 },
  inert: { position: 'absolute', inset: 0, justifyContent: 'center', pointerEvents: 'none' },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: RADII.full,
    borderWidth: 3,
    borderColor: 'white',
    boxShadow: '0 1px 4px rgba(12, 12, 17, 0.45)',
  },
});
