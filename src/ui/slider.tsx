import NativeSlider from '@react-native-community/slider';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Text } from './text';
import { useColors } from './theme';
import { MAX_BAR_FONT_SCALE, MIN_TOUCH_SIZE } from './tokens';

interface SliderProps {
  readonly label: string;
  readonly value: number;
  /** The value as shown, such as `50%`. */
  readonly valueText: string;
  readonly min: number;
  readonly max: number;
  readonly step?: number;
  /** Called for each step of a drag, for a preview. */
  readonly onChange: (value: number) => void;
  /** Called once when the drag ends. */
  readonly onCommit?: (value: number) => void;
  readonly style?: StyleProp<ViewStyle>;
}

export function Slider({
  label,
  value,
  valueText,
  min,
  max,
  step = 1,
  onChange,
  onCommit,
  style,
}: SliderProps) {
  const colors = useColors();
  return (
    <View style={style}>
      <View style={styles.labels}>
        <Text
          variant="caption"
          color="textSecondary"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={styles.label}
        >
          {label}
        </Text>
        <Text variant="value" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} style={styles.value}>
          {valueText}
        </Text>
      </View>
      <NativeSlider
        aria-label={label}
        aria-valuetext={valueText}
        // The library treats 0 as no value, and would show the minimum.
        value={value || Number.EPSILON}
        minimumValue={min}
        maximumValue={max}
        step={step}
        tapToSeek
        onValueChange={onChange}
        onSlidingComplete={onCommit}
        minimumTrackTintColor={colors.accent}
        maximumTrackTintColor={colors.fill}
        thumbTintColor={colors.accent}
        style={styles.slider}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  labels: { flexDirection: 'row', alignItems: 'baseline', gap: 4, marginBottom: -8 },
  label: { flex: 1 },
  value: { fontSize: 13 },
  slider: { height: MIN_TOUCH_SIZE },
});
