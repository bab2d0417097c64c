import * as Haptics from 'expo-haptics';

// A device without a vibration motor refuses; that is no failure of the action itself.
const quietly = (feedback: Promise<void>): void => void feedback.catch(() => undefined);

export const haptics = {
  light: () => quietly(Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light)),
  medium: () => quietly(Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium)),
  success: () => quietly(Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success)),
  error: () => quietly(Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error)),
};
