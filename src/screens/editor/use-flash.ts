import { useEffect, useRef } from 'react';
import {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

import { ANIMATION_MS } from '@/ui/tokens';

const VISIBLE_MS = 1000;

/** A style that shows its view for a moment whenever `value` changes. */
export function useFlash(value: unknown) {
  const opacity = useSharedValue(0);
  const shownValue = useRef(value);
  useEffect(() => {
    if (shownValue.current === value) return;
    shownValue.current = value;
    opacity.set(1);
    // Reduced motion would skip the delay, and the view would never be seen.
    opacity.set(
      withDelay(VISIBLE_MS, withTiming(0, { duration: ANIMATION_MS }), ReduceMotion.Never),
    );
  }, [opacity, value]);
  return useAnimatedStyle(() => ({ opacity: opacity.get() }));
}
