import { readSetting, writeSetting } from '../../../services/settings/index.js';
import { sortByName } from '../../../utils/collections.js';
import { debtPlanSetting } from '../model/index.js';
import { loadCatalogue } from './books.js';

/** The debts, and the currency to plan in: the home one, unless nothing is owed in it. */
export async function loadDebts(vault) {
  const [debts, { currency }] = await Promise.all([vault.list('debt'), loadCatalogue(vault)]);
  const sorted = sortByName(debts);
  return { debts: sorted, currency: (sorted.find((debt) => debt.currency === currency) ?? sorted[0])?.currency };
}

/** What is paid each month beyond the minimums. */
export const setExtraPayment = (vault, currency, extraMinor) =>
  vault.write(async (write) => {
    const plan = await readSetting(write, debtPlanSetting);
    await writeSetting(write, debtPlanSetting, {
      ...plan,
      extraByCurrency: { ...plan.extraByCurrency, [currency]: extraMinor },
    });
  });
