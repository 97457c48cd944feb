import { premiumSetting } from '../../../services/premium/index.js';
import { defineSetting, readSetting, writeSetting } from '../../../services/settings/index.js';

/** Why someone who tried to buy premium does not have it: "pending" or "refunded". */
export const purchaseNoteSetting = defineSetting('purchaseNote', null, { local: true });

const DEFINITE = ['owned', 'pending', 'none'];

/** Takes the store's word. Any answer that is not definite, such as "offline", changes nothing. */
export async function noteStoreAnswer(vault, answer) {
  if (!DEFINITE.includes(answer)) return;
  await vault.write(async (transaction) => {
    const hadIt =
      (await readSetting(transaction, premiumSetting)) ||
      (await readSetting(transaction, purchaseNoteSetting)) === 'refunded';
    const notes = { owned: null, pending: 'pending', none: hadIt ? 'refunded' : null };
    await writeSetting(transaction, premiumSetting, answer === 'owned');
    await writeSetting(transaction, purchaseNoteSetting, notes[answer]);
  });
}
