import { sortBy } from '../../../utils/collections.js';
import { dayParts, lastDayOf, monthOf } from '../../../utils/dates/index.js';
import { totalsBy } from './breakdown.js';

const NEARLY_SPENT_PERCENT = 85;

/** How much of its month has gone by the end of a day. */
export const shareOfMonth = (day) => dayParts(day).dayOfMonth / dayParts(lastDayOf(monthOf(day))).dayOfMonth;

/** @returns {'within' | 'close' | 'over'} */
export function budgetState({ spentMinor, limitMinor }) {
  if (spentMinor > limitMinor) return 'over';
  return spentMinor * 100 > limitMinor * NEARLY_SPENT_PERCENT ? 'close' : 'within';
}

/**
 * A line for every spending category, with its limit in that month (0 for none) and what it took.
 * The fullest budget comes first.
 * @param {import('./breakdown.js').BreakdownRow[]} rows The month's spending in the home currency.
 */
export function budgetLines({ budgets, catalogue, month, rows }) {
  const inForce = budgets.filter(({ currency, fromMonth }) => currency === catalogue.currency && fromMonth <= month);
  const oldestFirst = sortBy(
    inForce,
    ({ fromMonth }) => fromMonth,
    ({ updatedAt }) => updatedAt,
  );
  const limits = new Map(oldestFirst.map(({ categoryId, limitMinor }) => [categoryId, limitMinor]));
  const spent = new Map(totalsBy(rows, ({ categoryId }) => categoryId).map(({ key, minor }) => [key, minor]));

  const lines = catalogue.categories
    .filter(({ isIncome }) => !isIncome)
    .map(({ id }) => ({ categoryId: id, limitMinor: limits.get(id) ?? 0, spentMinor: spent.get(id) ?? 0 }));
  return {
    budgeted: sortBy(
      lines.filter(({ limitMinor }) => limitMinor > 0),
      (line) => -line.spentMinor / line.limitMinor,
    ),
    unbudgeted: sortBy(
      lines.filter(({ limitMinor }) => limitMinor === 0),
      (line) => -line.spentMinor,
    ),
  };
}
