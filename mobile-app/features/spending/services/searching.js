// What the search in the drawer finds.
import { createMatcher, findIds } from '../../../services/search/index.js';
import { sortByName } from '../../../utils/collections.js';
import { createMoneyFormats } from '../../../utils/money/index.js';
import { newestFirst } from '../model/index.js';

const PLANS = [
  { type: 'bill', screen: 'BillEditor', amount: 'amountMinor' },
  { type: 'goal', screen: 'Goal', amount: 'targetMinor' },
  { type: 'debt', screen: 'DebtEditor', amount: 'balanceMinor' },
];

export async function findTransactions(vault, query, { limit }) {
  const matcher = createMatcher(query);
  function hitOf({ id, merchant, notes, date, amountMinor, currency }) {
    const [title, ...rest] = [merchant, createMoneyFormats({ currency }).signed(amountMinor), notes].filter(Boolean);
    const snippet = rest.length > 0 ? matcher.snippet(rest.join(' · ')) : undefined;
    return { id, title, snippet, day: date, open: { screen: 'TransactionEditor', params: { id } } };
  }
  const ids = (await findIds(vault, 'transaction', matcher)).slice(0, limit);
  return newestFirst(await vault.getMany('transaction', ids)).map(hitOf);
}

/** Bills, goals and debts, by name. */
export async function findPlans(vault, query, { limit }) {
  const matcher = createMatcher(query);
  async function hitsOf({ type, screen, amount }) {
    const found = (await vault.list(type)).filter(({ name }) => matcher.matchesText(name));
    return sortByName(found).map((plan) => ({
      id: plan.id,
      title: plan.name,
      caption: { key: `spending.plans.${type}`, values: { amount: createMoneyFormats(plan).tidy(plan[amount]) } },
      open: { screen, params: { id: plan.id } },
    }));
  }
  return (await Promise.all(PLANS.map(hitsOf))).flat().slice(0, limit);
}
