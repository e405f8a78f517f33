import * as Haptics from 'expo-haptics';

// Feedback is optional: a phone without a vibrator rejects these calls.
const ignoreError = () => {};

export const haptics = {
  select: () => Haptics.selectionAsync().catch(ignoreError),
  confirm: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(ignoreError),
  warn: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning).catch(ignoreError),
};
