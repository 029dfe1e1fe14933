import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useColors } from './theme';
import { ANIMATION_MS, RADII } from './tokens';

const THUMB_TRAVEL = 18;

/** The picture of a switch. `CheckedRow` with the role `switch` makes it a control. */
export function ToggleIndicator({ isOn }: { readonly isOn: boolean }) {
  const colors = useColors();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: ANIMATION_MS }) }],
  }));
  return (
    <View style={[styles.track, { backgroundColor: isOn ? colors.accent : colors.placeholder }]}>
      <Animated.View style={[styles.thumb, thumbPosition]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { width: 46, height: 28, borderRadius: RADII.full, padding: 2 },
  thumb: { width: 24, height: 24, borderRadius: RADII.full, backgroundColor: 'white' },
});
