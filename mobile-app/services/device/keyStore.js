import * as SecureStore from 'expo-secure-store';

// For this device only, and not tied to biometrics: a new fingerprint would destroy such a key.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/**
 * Short secrets, wrapped by the platform's hardware-backed key store.
 * @typedef {object} KeyStore
 * @property {(name: string) => Promise<string | null>} get Throws when the store cannot answer now.
 * @property {(name: string, secret: string) => Promise} set
 * @property {(name: string) => Promise} remove
 */
export const keyStore = {
  get: (name) => SecureStore.getItemAsync(name, OPTIONS),
  set: (name, secret) => SecureStore.setItemAsync(name, secret, OPTIONS),
  remove: (name) => SecureStore.deleteItemAsync(name, OPTIONS),
};
