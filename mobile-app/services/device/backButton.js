import { BackHandler } from 'react-native';

/**
 * Android's back button. The newest listener hears it first, and returns true to keep it.
 * @typedef {{ subscribe: (listener: () => boolean) => () => void }} BackButton
 */
export const backButton = {
  subscribe(listener) {
    const subscription = BackHandler.addEventListener('hardwareBackPress', listener);
    return () => subscription.remove();
  },
};
