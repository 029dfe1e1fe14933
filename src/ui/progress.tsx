import { ActivityIndicator, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';

import { Text } from './text';
import { createThemedStyles, useColors } from './theme';
import { ANIMATION_MS, RADII } from './tokens';

const RING_SIZE = 26;
const RING_STROKE_WIDTH = 3.5;
const RING_RADIUS = (RING_SIZE - RING_STROKE_WIDTH) / 2;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;
/** An SVG circle starts at its right; the rotation moves the start to the top. */
const RING_ROTATION = `rotate(-90 ${RING_SIZE / 2} ${RING_SIZE / 2})`;
/** Without it, a full ring looks like an unselected radio button. */
const CHECK_PATH = 'M8.75 13.25l3 3l5.5 -6';

interface ProgressProps {
  /** In 0..1. */
  readonly progress: number;
  readonly accessibilityLabel: string;
}

function getProgressRoleProps({ progress, accessibilityLabel }: ProgressProps) {
  return {
    accessible: true,
    role: 'progressbar',
    'aria-label': accessibilityLabel,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': Math.round(progress * 100),
  } as const;
}

export function ProgressBar(props: ProgressProps) {
  const styles = useStyles();
  const { progress } = props;
  const fillScale = useAnimatedStyle(() => ({
    transform: [{ scaleX: withTiming(progress, { duration: ANIMATION_MS }) }],
  }));
  return (
    <View {...getProgressRoleProps(props)} style={styles.track}>
      <Animated.View style={[styles.fill, fillScale]} />
    </View>
  );
}

export function ProgressRing(props: ProgressProps) {
  const colors = useColors();
  const styles = useStyles();
  const circle = {
    cx: RING_SIZE / 2,
    cy: RING_SIZE / 2,
    r: RING_RADIUS,
    fill: 'none',
    strokeWidth: RING_STROKE_WIDTH,
  };
  return (
    <View {...getProgressRoleProps(props)} style={styles.ring}>
      <Svg width={RING_SIZE} height={RING_SIZE}>
        <Circle {...circle} stroke={colors.fill} />
        {props.progress >= 1 && (
          <Path
            d={CHECK_PATH}
            fill="none"
            stroke={colors.accent}
            strokeWidth={2.25}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        )}
        {props.progress > 0 && (
          <Circle
            {...circle}
            transform={RING_ROTATION}
            stroke={colors.accent}
            strokeLinecap="round"
            strokeDasharray={[props.progress * RING_LENGTH, RING_LENGTH]}
          />
        )}
      </Svg>
    </View>
  );
}

/** Fills its parent while content loads. */
export function LoadingState({ label }: { readonly label: string }) {
  const colors = useColors();
  const styles = useStyles();
  return (
    <View style={styles.loading}>
      <ActivityIndicator aria-label={label} size="large" color={colors.accent} />
      <Text color="textSecondary">{label}</Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { height: 5, borderRadius: RADII.full, backgroundColor: colors.fill, overflow: 'hidden' },
  fill: { flex: 1, backgroundColor: colors.accent, transformOrigin: 'left' },
  ring: { width: RING_SIZE, height: RING_SIZE },
  loading: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 16, padding: 24 },
}));
