import { writeSetting } from '../../../services/settings/index.js';
import { AppError } from '../../../utils/errors.js';
import { derivedId } from '../../../utils/ids.js';
import { homeCurrencySetting, STARTER_CATEGORIES } from '../model/index.js';
import { loadBooks, loadCatalogue } from './books.js';
import { enteredAt } from './transactions.js';

/** The first account also sets the home currency and brings the starter categories. */
export const addAccount = (vault, fields, t) =>
  vault.write(async (write) => {
    const { accounts, categories } = await loadCatalogue(write);
    if (accounts.length === 0) await writeSetting(write, homeCurrencySetting, fields.currency);
    if (accounts.length === 0 && categories.length === 0) {
      // Every phone derives the same ids, so syncing does not double them.
      for (const { key, ...look } of STARTER_CATEGORIES) {
        await write.save('category', { ...look, id: starterCategoryId(key), name: t(`spending.starters.${key}`) });
      }
    }
    return write.save('account', fields);
  });

export const starterCategoryId = (key) => derivedId('category', key);

/** Whether a transaction or a bill depends on an account, which then keeps its currency and cannot be deleted. */
export async function isAccountInUse(vault, id) {
  const [ledgers, bills] = await Promise.all([vault.summary('transaction', 'ledger'), vault.list('bill')]);
  return [...ledgers.values()].some(({ changes }) => id in changes) || bills.some(({ accountId }) => accountId === id);
}

export async function deleteAccount(vault, id) {
  if (await isAccountInUse(vault, id)) throw new AppError('spending.accounts.inUse');
  return vault.remove('account', id);
}

/** Brings an account to what the bank says, with a correction that is not spending. */
export async function correctBalance(vault, accountId, balanceMinor, now) {
  const entered = enteredAt(now);
  const account = (await loadBooks(vault, entered.date)).accounts.find(({ id }) => id === accountId);
  const amountMinor = balanceMinor - account.balanceMinor;
  if (amountMinor === 0) return null;
  const correction = { ...entered, kind: 'correction', accountId, amountMinor, currency: account.currency };
  return vault.write((write) => write.save('transaction', correction));
}
