import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

const HAPTIC_PLAYERS = {
  selection: () => selectionAsync(),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

export function playHaptic(kind: keyof typeof HAPTIC_PLAYERS): void {
  // A haptic only accompanies visible feedback, so a failure to play it needs no handling.
  HAPTIC_PLAYERS[kind]().catch(() => undefined);
}
