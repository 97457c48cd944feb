import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

const FULL_BLUR = 1;

let requests = 0;

// Android can give the running app a new, unprotected window, and the library ignores a key that it already holds.
function setOnAndroid(isOn) {
  const lastKey = String(requests);
  requests += 1;
  return Promise.all([isOn && preventScreenCaptureAsync(String(requests)), allowScreenCaptureAsync(lastKey)]);
}

/**
 * Hides the app's content in the app switcher. Android can only do that by refusing screenshots too.
 * @typedef {{ set: (isOn: boolean) => Promise }} ScreenPrivacy
 */
export const screenPrivacy = {
  set: Platform.select({
    ios: (isOn) => (isOn ? enableAppSwitcherProtectionAsync(FULL_BLUR) : disableAppSwitcherProtectionAsync()),
    android: setOnAndroid,
  }),
};
