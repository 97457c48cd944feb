import { groupBy, sortBy } from '../../../utils/collections.js';
import { addDays, monthOf } from '../../../utils/dates/index.js';
import { foldText } from '../../../utils/foldText.js';
import { nameKey } from '../../../utils/names.js';
import { totalOf, visitsOf } from './breakdown.js';

const RECENT_DAYS = 90;
const SUGGESTIONS = 8;
const TREND_MONTHS = 3;

/** Everyone who has been paid or has paid, each with the category, amount and account of the last time. */
export function createMerchantDirectory(rows, today) {
  const recentFrom = addDays(today, -RECENT_DAYS);
  const keyOf = (merchant, isIncome) => `${isIncome} ${nameKey(merchant)}`;
  const newest = sortBy(
    rows.filter(({ merchant }) => merchant),
    ({ last }) => last.date,
    ({ last }) => last.createdAt,
  ).reverse();
  const byKey = new Map(
    [...groupBy(newest, (row) => keyOf(row.merchant, row.isIncome))].map(([key, group]) => [
      key,
      {
        ...group[0],
        categoryId: group.find(({ categoryId }) => categoryId)?.categoryId ?? null,
        visits: visitsOf(group.filter(({ last }) => last.date >= recentFrom)),
      },
    ]),
  );
  const favourites = sortBy([...byKey.values()], ({ visits }) => -visits);

  return {
    named: (merchant, isIncome) => byKey.get(keyOf(merchant, isIncome)) ?? null,

    /** The most visited of late that have a word starting with what was typed. */
    suggest(typed, isIncome) {
      const start = ` ${foldText(typed.trim())}`;
      const fits = (known) => known.isIncome === isIncome && ` ${foldText(known.merchant)}`.includes(start);
      return favourites.filter(fits).slice(0, SUGGESTIONS);
    },
  };
}

/** Tills and banks shout: "O'DWYER'S GARDEN" is stored as "O'Dwyer's Garden". */
export function calmName(name) {
  if (name !== name.toUpperCase() || name.length <= 4) return name;
  return name.toLowerCase().replace(/(?<![\p{L}\d]|\p{L}{2}')\p{L}/gu, (letter) => letter.toUpperCase());
}

/**
 * A merchant's figures over some months, each `{ month, rows }`.
 * `trend` compares the last three whole months with the three before, and is null without those.
 */
export function merchantInsights(months, today) {
  const rows = months.flatMap((each) => each.rows);
  const byMonth = months.map(({ month, rows: own }) => ({ month, minor: totalOf(own) }));
  const whole = byMonth.filter(({ month }) => month < monthOf(today));
  const recent = totalOf(whole.slice(-TREND_MONTHS));
  const earlier = totalOf(whole.slice(-2 * TREND_MONTHS, -TREND_MONTHS));
  const [totalMinor, visits] = [totalOf(rows), visitsOf(rows)];
  return {
    totalMinor,
    visits,
    averageMinor: visits > 0 ? Math.round(totalMinor / visits) : 0,
    trend: earlier > 0 ? recent / earlier - 1 : null,
    byMonth,
  };
}
