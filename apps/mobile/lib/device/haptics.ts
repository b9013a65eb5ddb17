import * as Haptics from 'expo-haptics';

const FEEDBACK = {
  tick: () => Haptics.selectionAsync(),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

export function buzz(kind: keyof typeof FEEDBACK): void {
  // A phone without a motor refuses, which changes nothing for the user.
  FEEDBACK[kind]().catch(() => undefined);
}
