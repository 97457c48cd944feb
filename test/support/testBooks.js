import {
  addAccount,
  loadBillSchedule,
  loadOverview,
  saveBill,
} from '../../mobile-app/features/spending/services/index.js';
import { createTranslator } from '../../mobile-app/i18n/index.js';
import { instantOf } from '../../mobile-app/utils/dates/index.js';
import { createTestVault } from './testVault.js';

export const { t } = createTranslator();

/** A real vault with one account of $1,000, ten days before the end of March unless told otherwise. */
export async function createTestBooks({ today = '2027-03-22', openedOn = today, openingMinor = 100_000 } = {}) {
  const { vault, restart } = await createTestVault();
  const open = async (fields) =>
    (await addAccount(vault, { currency: 'USD', openingMinor: 0, openedOn, ...fields }, t)).result;
  const account = await open({ name: 'Everyday', openingMinor });
  const overview = () => loadOverview(vault, today);

  return {
    vault,
    restart,
    today,
    now: instantOf(`${today}T12:00`),
    account,
    open,
    overview,
    safe: async () => (await overview()).safe,
    record: (fields) =>
      vault.save('transaction', { kind: 'spend', accountId: account.id, currency: 'USD', date: today, ...fields }),
    addBill: async (fields) =>
      (await saveBill(vault, { name: 'Rent', amountMinor: 40_000, accountId: account.id, rrule: null, ...fields }))
        .result,
    unpaidThrough: async (day) => (await loadBillSchedule(vault)).unpaidThrough(day),
  };
}
