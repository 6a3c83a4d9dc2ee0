import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';

import type { HapticPattern, Haptics } from './haptics';

const PATTERN_PLAYERS: Record<HapticPattern, () => Promise<void>> = {
  press: () => impactAsync(ImpactFeedbackStyle.Light),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

export const deviceHaptics: Haptics = {
  playPattern(pattern) {
    // A device without a vibration motor can reject, and nothing depends on the pattern.
    PATTERN_PLAYERS[pattern]().catch(() => undefined);
  },
};
