import { groupBy, range, sortBy, sumBy } from '../../../utils/collections.js';
import { addMonths, monthsBetween } from '../../../utils/dates/index.js';
import { nameKey } from '../../../utils/names.js';
import { isConfirmed, isSpending, newestFirst } from './ledger.js';

/**
 * What a month's transactions with one merchant, category and currency came to.
 * @typedef {object} BreakdownRow
 * @property {number} minor Spent, less refunds; or received, where `isIncome`.
 * @property {number} visits Refunds are not visits.
 * @property {object} [last] The amount and account of the newest.
 */

/** @returns {BreakdownRow[]} Newest first. Transfers and corrections are in none of them. */
export function breakdownOf(transactions) {
  const counted = transactions.filter((each) => isConfirmed(each) && (isSpending(each) || each.kind === 'income'));
  const keyOf = (each) => [each.kind === 'income', each.currency, each.categoryId, nameKey(each.merchant)].join();

  return [...groupBy(newestFirst(counted), keyOf).values()].map((group) => {
    const [{ kind, currency, categoryId, merchant, amountMinor, accountId }] = group;
    const net = sumBy(group, (each) => each.amountMinor);
    return {
      isIncome: kind === 'income',
      currency,
      categoryId,
      merchant,
      minor: kind === 'income' ? net : 0 - net,
      visits: group.filter((each) => each.kind !== 'refund').length,
      last: { amountMinor, accountId },
    };
  });
}

/** Rows as a summary stores them, without `last`. Ten years of them open at once, so size counts. */
export const packRows = (rows) =>
  [...groupBy(rows, (row) => [row.isIncome, row.currency, row.categoryId].join()).values()].map((group) => {
    const [{ isIncome, currency, categoryId }] = group;
    return { isIncome, currency, categoryId, merchants: group.map((row) => [row.merchant, row.minor, row.visits]) };
  });

/** @returns {BreakdownRow[]} */
export const unpackRows = (packed = []) =>
  packed.flatMap(({ isIncome, currency, categoryId, merchants }) =>
    merchants.map(([merchant, minor, visits]) => ({ isIncome, currency, categoryId, merchant, minor, visits })),
  );

export const totalOf = (rows) => sumBy(rows, ({ minor }) => minor);

export const visitsOf = (rows) => sumBy(rows, ({ visits }) => visits);

/** Rows added up under their keys, largest first. */
export function totalsBy(rows, keyOf) {
  const totals = [...groupBy(rows, keyOf)].map(([key, group]) => ({
    key,
    merchant: group.at(-1).merchant,
    categoryId: group.at(-1).categoryId,
    minor: totalOf(group),
    visits: visitsOf(group),
  }));
  return sortBy(totals, ({ minor }) => -minor);
}

/** The "month" or "year" that a month is in, as its first and last months. */
export const periodAround = (unit, month) =>
  unit === 'year' ? { from: `${month.slice(0, 4)}-01`, to: `${month.slice(0, 4)}-12` } : { from: month, to: month };

/** Both ends are included. */
export const eachMonth = (from, to) => range(monthsBetween(from, to) + 1).map((index) => addMonths(from, index));
