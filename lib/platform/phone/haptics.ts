import { impactAsync, notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

import type { HapticKind, Haptics } from '../haptics';

const HAPTIC_EFFECTS: Record<HapticKind, () => Promise<void>> = {
  selection: () => selectionAsync(),
  impact: () => impactAsync(),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

export const phoneHaptics: Haptics = {
  playHaptic: (kind) => void HAPTIC_EFFECTS[kind](),
};
