import { addDays, addMonths, monthOf } from '../../../utils/dates/index.js';
import { nameKey } from '../../../utils/names.js';
import {
  breakdownOf,
  categoryKeyOf,
  countedBy,
  createMerchantDirectory,
  eachMonth,
  merchantInsights,
  totalOf,
  totalsBy,
  unpackRows,
} from '../model/index.js';
import { loadCatalogue, loadMonthsAround } from './books.js';

const INSIGHT_MONTHS = 12;
const RECENT_DAYS = 31;

/** For each month of a period, its spending `rows` and its income, in the home currency and up to today. */
export async function loadBreakdowns(vault, { from, to }, today) {
  const thisMonth = monthOf(today);
  const [catalogue, stored, current] = await Promise.all([
    loadCatalogue(vault),
    vault.summary('transaction', 'packedRows'),
    vault.list('transaction', thisMonth),
  ]);
  const rowsOf = (month) => {
    if (month === thisMonth) return breakdownOf(countedBy(today, current));
    return month < thisMonth ? unpackRows(stored.get(month)) : [];
  };

  const months = eachMonth(from, to).map((month) => {
    const rows = rowsOf(month).filter(({ currency }) => currency === catalogue.currency);
    return {
      month,
      rows: rows.filter(({ isIncome }) => !isIncome),
      incomeMinor: totalOf(rows.filter(({ isIncome }) => isIncome)),
    };
  });
  return { catalogue, months };
}

export async function loadReport(vault, period, today) {
  const { catalogue, months } = await loadBreakdowns(vault, period, today);
  const rows = months.flatMap((each) => each.rows);
  return {
    catalogue,
    period,
    spentMinor: totalOf(rows),
    byCategory: totalsBy(rows, (row) => categoryKeyOf(row, catalogue)),
    byMerchant: totalsBy(
      rows.filter(({ merchant }) => merchant),
      ({ merchant }) => nameKey(merchant),
    ),
    byMonth: months.map(({ month, rows: own, incomeMinor }) => ({ month, minor: totalOf(own), incomeMinor })),
  };
}

/** A merchant's twelve months up to `lastMonth`, or up to this one if that is still to come. */
export async function loadMerchantInsights(vault, { merchant, lastMonth }, today) {
  const to = lastMonth < monthOf(today) ? lastMonth : monthOf(today);
  const period = { from: addMonths(to, 1 - INSIGHT_MONTHS), to };
  const { catalogue, months } = await loadBreakdowns(vault, period, today);
  const isOwn = (row) => nameKey(row.merchant) === nameKey(merchant);
  return {
    catalogue,
    ...merchantInsights(
      months.map(({ month, rows }) => ({ month, rows: rows.filter(isOwn) })),
      today,
    ),
  };
}

export async function loadMerchants(vault, today) {
  const [bills, recent, stored] = await Promise.all([
    vault.list('bill'),
    loadMonthsAround(vault, addDays(today, -RECENT_DAYS), today),
    vault.summary('transaction', 'packedRows'),
  ]);
  return createMerchantDirectory(breakdownOf(recent), unpackRows([...stored.values()].reverse().flat()), bills);
}
