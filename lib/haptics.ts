import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';

const HAPTICS = {
  choose: () => impactAsync(ImpactFeedbackStyle.Light),
  add: () => impactAsync(ImpactFeedbackStyle.Medium),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

/** Never awaited and never failing: feedback must not delay or break the action that it marks. */
export function playHaptic(kind: keyof typeof HAPTICS): void {
  void Promise.allSettled([HAPTICS[kind]()]);
}
