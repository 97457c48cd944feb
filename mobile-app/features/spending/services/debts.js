import { readSetting, writeSetting } from '../../../services/settings/index.js';
import { sortByName } from '../../../utils/collections.js';
import { nameKey } from '../../../utils/names.js';
import { debtPlanSetting, monthlyInterest } from '../model/index.js';
import { loadCatalogue } from './books.js';
import { enteredAt, loadToEdit } from './transactions.js';

/** The debts, each saying if it `hasBill` of its name, and the currency to plan in: the home one, unless nothing is owed in it. */
export async function loadDebts(vault) {
  const [stored, bills, catalogue] = await Promise.all([vault.list('debt'), vault.list('bill'), loadCatalogue(vault)]);
  const billNames = bills.map(({ name }) => nameKey(name));
  const debts = sortByName(stored).map((debt) => ({ ...debt, hasBill: billNames.includes(nameKey(debt.name)) }));
  const { currency } = debts.find((debt) => debt.currency === catalogue.currency) ?? debts[0] ?? {};
  return { debts, currency, catalogue };
}

/** Takes a payment off a debt, after a month's interest if `withInterest`. With an `accountId` it is also a spend. */
export const payDebt = (vault, id, { amountMinor, accountId, withInterest, now }) =>
  vault.write(async (write) => {
    const debt = await loadToEdit(write, 'debt', id);
    const owedMinor = debt.balanceMinor + (withInterest ? monthlyInterest(debt) : 0);
    await write.update('debt', id, { balanceMinor: Math.max(0, owedMinor - amountMinor) });
    if (!accountId) return;
    const spend = { kind: 'spend', amountMinor: -amountMinor, currency: debt.currency, merchant: debt.name };
    await write.save('transaction', { ...enteredAt(now), ...spend, accountId });
  });

/** What is paid each month beyond the minimums. */
export const setExtraPayment = (vault, currency, extraMinor) =>
  vault.write(async (write) => {
    const plan = await readSetting(write, debtPlanSetting);
    await writeSetting(write, debtPlanSetting, {
      ...plan,
      extraByCurrency: { ...plan.extraByCurrency, [currency]: extraMinor },
    });
  });
