import { BackHandler } from 'react-native';

/**
 * Android's back button. The newest listener hears it first, and returns true to keep it.
 * `leaveApp` does what the button does when nobody keeps it.
 * @typedef {{ subscribe: (listener: () => boolean) => () => void, leaveApp: () => void }} BackButton
 */
export const backButton = {
  subscribe(listener) {
    const subscription = BackHandler.addEventListener('hardwareBackPress', listener);
    return () => subscription.remove();
  },
  leaveApp: () => BackHandler.exitApp(),
};
