import { sortBy, sumBy } from '../../../utils/collections.js';

export const isConfirmed = (transaction) => transaction.status === 'confirmed';

/** The transactions that count in a figure. */
export const countedBy = (today, transactions) =>
  transactions.filter((each) => isConfirmed(each) && each.date <= today);

export const isSpending = ({ kind }) => kind === 'spend' || kind === 'refund';

/** Spends less refunds. */
export const spendingIn = (currency, transactions) =>
  sumBy(transactions, (each) => (isSpending(each) && each.currency === currency ? -each.amountMinor : 0));

/** The same without bill payments, which are planned for apart. */
export const everydaySpending = (currency, transactions) =>
  spendingIn(
    currency,
    transactions.filter(({ billId }) => !billId),
  );

export const incomeIn = (currency, transactions) =>
  sumBy(transactions, (each) => (each.kind === 'income' && each.currency === currency ? each.amountMinor : 0));

export const newestFirst = (transactions) =>
  sortBy(
    transactions,
    ({ date }) => date,
    ({ createdAt }) => createdAt,
    ({ id }) => id,
  ).reverse();

/**
 * A month in brief, which is all that balances and bills need of it.
 * @returns {{ firstDay: string | null, changes: Object<string, number>, payments: object[] }}
 *   `changes` holds what each account and goal gained.
 */
export function ledgerOf(transactions) {
  const confirmed = newestFirst(transactions.filter(isConfirmed));
  const changes = {};
  const add = (id, minor) => (changes[id] = (changes[id] ?? 0) + minor);

  for (const { accountId, amountMinor, toAccountId, receivedMinor, goalId } of confirmed) {
    add(accountId, amountMinor);
    if (toAccountId) add(toAccountId, receivedMinor ?? -amountMinor);
    if (goalId) add(goalId, -amountMinor);
  }
  const payments = confirmed
    .filter(({ billId }) => billId)
    .map(({ id, billId, billDay, amountMinor }) => ({ id, billId, billDay, amountMinor }));
  return { firstDay: confirmed.at(-1)?.date ?? null, changes, payments };
}

/** What an account or a goal holds after these ledgers. */
export const balanceOf = ({ id, openingMinor }, ledgers) =>
  openingMinor + sumBy(ledgers, ({ changes }) => changes[id] ?? 0);
