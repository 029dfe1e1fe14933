import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';

import type { HapticFeedback, Haptics } from '@/services/system';

const FEEDBACK_PLAYERS: Readonly<Record<HapticFeedback, () => Promise<void>>> = {
  selection: selectionAsync,
  impact: () => impactAsync(ImpactFeedbackStyle.Light),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

export function createDeviceHaptics(): Haptics {
  return {
    playFeedback(feedback) {
      // A device without a vibrator rejects, and no action depends on its feedback.
      FEEDBACK_PLAYERS[feedback]().catch(() => undefined);
    },
  };
}
