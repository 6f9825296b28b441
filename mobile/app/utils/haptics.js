import * as Haptics from 'expo-haptics';

// A phone with no vibrator rejects, which is no reason to fail the action.
const ignore = () => {};

export const feelTap = () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light).catch(ignore);

export const feelSuccess = () =>
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(ignore);
