import { requireNativeModule } from 'expo';

import { whileAway } from './excursions.js';

const PRODUCT_ID = 'app.morrowleaf.premium';

const store = () => requireNativeModule('StorePurchase');

const callStore = async (method) => store()[method](PRODUCT_ID);

const answerTo = (method) => callStore(method).catch(() => 'failed');

let checkout = null;

/**
 * The one purchase, through the App Store or Google Play. No call throws.
 * @typedef {'owned' | 'pending' | 'none' | 'cancelled' | 'offline' | 'failed'} StoreAnswer
 *
 * @typedef {object} Billing
 * @property {() => Promise<string | null>} price As the store writes it.
 * @property {() => Promise<StoreAnswer>} purchasePremium
 * @property {() => Promise<StoreAnswer>} restore May ask the person to sign in to the store.
 * @property {() => Promise<StoreAnswer>} status Asks the person nothing.
 * @property {(listener: () => void) => () => void} subscribe Hears when `status` may have changed with the app open.
 */
export const billing = {
  price: async () => (await callStore('price').catch(() => null)) ?? null,
  purchasePremium: () => (checkout ??= whileAway(() => answerTo('purchase')).finally(() => (checkout = null))),
  restore: () => whileAway(() => answerTo('restore')),
  // Asked during a purchase, the store could answer "none" just after it, which would look like a refund.
  status: () => checkout ?? answerTo('status'),

  subscribe(listener) {
    const subscription = store().addListener('onChange', listener);
    return () => subscription.remove();
  },
};
