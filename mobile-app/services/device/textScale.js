import { Dimensions } from 'react-native';

/**
 * The system's text size, where 1 is normal.
 * @typedef {{ current: () => number, subscribe: (listener: () => void) => () => void }} TextScale
 */
export const textScale = {
  current: () => Dimensions.get('window').fontScale,
  subscribe(listener) {
    const subscription = Dimensions.addEventListener('change', listener);
    return () => subscription.remove();
  },
};
