import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';

export const VIBRATIONS = {
  // Medium, because a light tap is lost in a glove.
  key: () => impactAsync(ImpactFeedbackStyle.Medium),
  choice: () => selectionAsync(),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};
