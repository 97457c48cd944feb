import { addEventListener, clearInitialURL, getLinkingURL } from 'expo-linking';

/**
 * Links that open the app. Any app can send one, so the listener must check it.
 * @typedef {object} Links
 * @property {(listener: (url: string) => void) => () => void} onOpen Also hears the link that launched the app.
 */
export const links = {
  onOpen(listener) {
    function hear(url) {
      if (!url) return;
      clearInitialURL();
      listener(url);
    }
    const subscription = addEventListener('url', ({ url }) => hear(url));
    hear(getLinkingURL());
    return () => subscription.remove();
  },
};
