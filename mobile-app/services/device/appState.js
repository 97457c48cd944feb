import { AppState } from 'react-native';

/**
 * Whether the app is in front: "active", "inactive" or "background".
 * @typedef {{ current: () => string, subscribe: (listener: (state: string) => void) => () => void }} AppState
 */
export const appState = {
  current: () => AppState.currentState,
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', listener);
    return () => subscription.remove();
  },
};
