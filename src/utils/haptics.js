import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

// A phone without a vibration motor rejects the call, which must not fail the action.
const playHaptic = type => notificationAsync(type).catch(() => {});

export const playSuccessHaptic = () =>
  playHaptic(NotificationFeedbackType.Success);
export const playErrorHaptic = () => playHaptic(NotificationFeedbackType.Error);
