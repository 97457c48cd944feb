import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

const FULL_BLUR = 1;

/**
 * Hides the app's content in the app switcher. Android can only do that by refusing screenshots too.
 * @typedef {{ set: (isOn: boolean) => Promise }} ScreenPrivacy
 */
export const screenPrivacy = {
  set: Platform.select({
    ios: (isOn) => (isOn ? enableAppSwitcherProtectionAsync(FULL_BLUR) : disableAppSwitcherProtectionAsync()),
    android: (isOn) => (isOn ? preventScreenCaptureAsync() : allowScreenCaptureAsync()),
  }),
};
