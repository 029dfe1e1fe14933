import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/**
 * Calls `onBlur` when the user leaves the screen or the app. A text field can keep its focus
 * through both, so its own blur event would not save what was typed.
 */
export function useScreenBlur(onBlur: () => void): void {
  const isFocused = useIsFocused();
  const handleBlur = useEffectEvent(onBlur);
  useEffect(() => {
    if (!isFocused) return;
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'active') handleBlur();
    });
    return () => {
      subscription.remove();
      handleBlur();
    };
  }, [isFocused]);
}
