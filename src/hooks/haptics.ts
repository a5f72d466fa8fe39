import * as Haptics from 'expo-haptics';

const EFFECTS = {
  selection: () => Haptics.selectionAsync(),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

/** Never rejects: a phone without a vibration motor must not fail the action. */
export function playHaptic(effect: keyof typeof EFFECTS): void {
  EFFECTS[effect]().catch(() => undefined);
}
