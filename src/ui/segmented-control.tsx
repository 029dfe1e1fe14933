import { useState } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { Text } from './text';
import { createThemedStyles } from './theme';
import { ANIMATION_MS, MAX_BAR_FONT_SCALE, MIN_TOUCH_SIZE, RADII } from './tokens';
import { Touchable } from './touchable';

const THUMB_INSET = 3;

interface SegmentedControlProps<Value> {
  readonly accessibilityLabel: string;
  readonly options: readonly { readonly value: Value; readonly label: string }[];
  readonly value: Value;
  readonly onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({
  accessibilityLabel,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const segmentWidth = width / options.length;
  const selectedIndex = options.findIndex((option) => option.value === value);
  return (
    <View
      role="radiogroup"
      aria-label={accessibilityLabel}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={styles.track}
    >
      {width > 0 && <SelectionThumb x={selectedIndex * segmentWidth} width={segmentWidth} />}
      {options.map((option, index) => (
        <Touchable
          key={option.label}
          role="radio"
          aria-checked={index === selectedIndex}
          accessibilityLabel={option.label}
          onPress={() => onChange(option.value)}
          style={styles.segment}
        >
          <Text
            variant="label"
            isCentered
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            style={styles.label}
          >
            {option.label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

function SelectionThumb({ x, width }: { readonly x: number; readonly width: number }) {
  const styles = useStyles();
  const position = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(x, { duration: ANIMATION_MS }) }],
  }));
  return <Animated.View style={[styles.thumb, { width: width - 2 * THUMB_INSET }, position]} />;
}

const useStyles = createThemedStyles((colors) => ({
  track: { flexDirection: 'row', borderRadius: RADII.cell, backgroundColor: colors.fill },
  thumb: {
    position: 'absolute',
    top: THUMB_INSET,
    bottom: THUMB_INSET,
    left: THUMB_INSET,
    borderRadius: RADII.cell - THUMB_INSET,
    backgroundColor: colors.surface,
    boxShadow: '0 1px 3px rgba(12, 12, 17, 0.14)',
  },
  segment: { flex: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingHorizontal: 4 },
  label: { fontSize: 14 },
}));
