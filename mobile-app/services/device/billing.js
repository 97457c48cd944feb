import { requireNativeModule } from 'expo';

import { whileAway } from './excursions.js';

const PRODUCT_ID = 'app.morrowleaf.premium';

const callStore = async (method) => requireNativeModule('StorePurchase')[method](PRODUCT_ID);

const answerTo = (method) => callStore(method).catch(() => 'failed');

/**
 * The one purchase, through the App Store or Google Play. No call throws.
 * @typedef {'owned' | 'pending' | 'none' | 'cancelled' | 'offline' | 'failed'} StoreAnswer
 *
 * @typedef {object} Billing
 * @property {() => Promise<string | null>} price As the store writes it.
 * @property {() => Promise<StoreAnswer>} purchasePremium
 * @property {() => Promise<StoreAnswer>} restore May ask the person to sign in to the store.
 * @property {() => Promise<StoreAnswer>} status Asks the person nothing.
 */
export const billing = {
  price: () =>
    callStore('price').then(
      (price) => price ?? null,
      () => null,
    ),
  purchasePremium: () => whileAway(() => answerTo('purchase')),
  restore: () => whileAway(() => answerTo('restore')),
  status: () => answerTo('status'),
};
