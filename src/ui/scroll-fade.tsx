import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { useColors } from './theme';
import type { ColorName } from './tokens';

/** No more than the bottom padding of scrolling content, so that its end is never dimmed. */
const HEIGHT = 12;

/** Follows a scroll view, and fades its bottom edge into `ground`. It takes no room. */
export function ScrollFade({ ground = 'background' }: { readonly ground?: ColorName }) {
  const color = useColors()[ground];
  const gradientId = useId();
  return (
    <View aria-hidden style={styles.fade}>
      <Svg width="100%" height={HEIGHT}>
        <Defs>
          <LinearGradient id={gradientId} x2={0} y2={1}>
            <Stop offset={0} stopColor={color} stopOpacity={0} />
            <Stop offset={1} stopColor={color} stopOpacity={1} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height={HEIGHT} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  fade: { height: HEIGHT, marginTop: -HEIGHT, pointerEvents: 'none' },
});
