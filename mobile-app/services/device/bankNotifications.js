import { requireOptionalNativeModule } from 'expo';

import { whileAway } from './excursions.js';

// modules/bank-notifications. Only Android lets an app see another's notifications.
const native = () => requireOptionalNativeModule('BankNotifications');

/**
 * Notifications from the apps that a person chose. They queue up, encrypted, even while the app is closed.
 * @typedef {object} BankNotifications
 * @property {() => boolean} isSupported
 * @property {() => Promise<boolean>} hasAccess
 * @property {() => Promise} openAccessSettings Settles when the person comes back.
 * @property {() => Promise<{ id: string, name: string }[]>} installedApps
 * @property {(appIds: string[]) => Promise} watch Nothing from any other app is read.
 * @property {() => Promise<BankNotification[]>} waiting The queue, oldest first.
 * @property {(ids: string[]) => Promise} forget Takes these off the queue.
 * @property {(listener: () => void) => () => void} subscribe Hears when the queue grows.
 * @property {() => Promise} clear Stops watching, and destroys the queue and its key.
 *
 * @typedef {object} BankNotification
 * @property {string} id Its place in the queue.
 * @property {string} appId
 * @property {string} key Android's name for it, which stays the same when its app updates it.
 * @property {string} title
 * @property {string} text
 * @property {number} postedAt In milliseconds.
 */
export const bankNotifications = {
  isSupported: () => Boolean(native()),
  hasAccess: async () => (await native()?.hasAccess()) ?? false,
  openAccessSettings: () => whileAway(() => native()?.openAccessSettings()),
  installedApps: async () => (await native()?.installedApps()) ?? [],
  watch: async (appIds) => native()?.watch(appIds),
  waiting: async () => ((await native()?.waiting()) ?? []).map((json) => JSON.parse(json)),
  forget: async (ids) => native()?.forget(ids),
  clear: async () => native()?.clear(),

  subscribe(listener) {
    const subscription = native()?.addListener('onQueued', listener);
    return () => subscription?.remove();
  },
};
