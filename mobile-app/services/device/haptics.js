import * as Haptics from 'expo-haptics';

// A phone with no haptic engine rejects, and that is nothing to report.
const quietly = (feedback) => void feedback.catch(() => {});

/** @typedef {{ light: () => void, tick: () => void, success: () => void }} Haptics */
export const haptics = {
  light: () => quietly(Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light)),
  tick: () => quietly(Haptics.selectionAsync()),
  success: () => quietly(Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success)),
};
