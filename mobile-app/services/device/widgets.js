import { requireOptionalNativeModule } from 'expo';

const native = requireOptionalNativeModule('HomeWidgets');

/**
 * The home-screen widgets: see modules/home-widgets and targets/widgets.
 * @typedef {object} Widgets
 * @property {(sealed: string, key: string) => Promise} publish Stores a sealed snapshot, puts its key in the
 *   platform's key store, and redraws. Both are base64.
 * @property {() => Promise} clear Removes the snapshot and its key.
 */
export const widgets = {
  publish: async (sealed, key) => native?.publish(sealed, key),
  clear: async () => native?.clear(),
};
