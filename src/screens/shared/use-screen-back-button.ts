import { useIsFocused } from 'expo-router';

import { useBackButton } from '@/ui/use-back-button';

/** Like `useBackButton`, but only while no other screen covers this one. */
export function useScreenBackButton(isEnabled: boolean, onBack: () => void): void {
  useBackButton(useIsFocused() && isEnabled, onBack);
}
