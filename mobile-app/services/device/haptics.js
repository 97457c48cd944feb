import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

const { Clock_Tick: TICK, Confirm: CONFIRM, Virtual_Key: KEY } = Haptics.AndroidHaptics;
const FIRST_ANDROID_WITH_CONFIRM = 30;

// A phone with no haptic engine rejects, and that is nothing to report.
const quietly = (feedback) => void feedback.catch(() => {});

// The other calls run Android's motor as a buzz, even for a person who has turned touch feedback off.
const touch = (kind) => quietly(Haptics.performAndroidHapticsAsync(kind));

/** @typedef {{ light: () => void, tick: () => void, success: () => void }} Haptics */
export const haptics = Platform.select({
  ios: {
    light: () => quietly(Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light)),
    tick: () => quietly(Haptics.selectionAsync()),
    success: () => quietly(Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success)),
  },
  android: {
    light: () => touch(KEY),
    tick: () => touch(TICK),
    success: () => touch(Platform.Version >= FIRST_ANDROID_WITH_CONFIRM ? CONFIRM : KEY),
  },
});
