import * as Haptics from 'expo-haptics';

const FEEDBACK = {
  tap: () => Haptics.selectionAsync(),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

export function vibrate(kind: keyof typeof FEEDBACK): void {
  // A phone without a motor loses nothing.
  FEEDBACK[kind]().catch(() => undefined);
}
