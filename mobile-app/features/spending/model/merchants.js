import { groupBy, sortBy } from '../../../utils/collections.js';
import { monthOf } from '../../../utils/dates/index.js';
import { foldText } from '../../../utils/foldText.js';
import { nameKey } from '../../../utils/names.js';
import { totalOf, visitsOf } from './breakdown.js';

const SUGGESTIONS = 8;
const TREND_MONTHS = 3;
const BANK_CODES =
  /^((pos|(debit )?card (purchase|payment( to)?)|purchase( authorized on [\d/]+)?|neft|imps|upi|ach|ref|trf (from|to)|checkcard \d+|paiement par carte\s+x\d+)[\s/-]+)+(?=\p{L})/iu;

/**
 * Everyone who has been paid or has paid, with the category that they last had. Those in the
 * `recent` rows also have their `last` amount and account. Both lists come newest first. The names of
 * `bills` are suggested only once they are typed.
 */
export function createMerchantDirectory(recent, history, bills) {
  const billNames = new Set(bills.map(({ name }) => name));
  const keyOf = (merchant, isIncome) => `${isIncome} ${nameKey(merchant)}`;
  // Years repeat the same few names, and making a key of each is the slow part.
  const onceEach = [...groupBy(history, (row) => row.isIncome + row.merchant).values()].map(
    (rows) => rows.find(({ categoryId }) => categoryId) ?? rows[0],
  );
  const named = [...recent, ...onceEach].filter(({ merchant }) => merchant);
  const byKey = new Map(
    [...groupBy(named, (row) => keyOf(row.merchant, row.isIncome))].map(([key, rows]) => [
      key,
      {
        ...rows[0],
        categoryId: rows.find(({ categoryId }) => categoryId)?.categoryId ?? null,
        visits: visitsOf(rows.filter(({ last }) => last)),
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
      return favourites
        .filter((known) => fits(known) && (typed !== '' || !billNames.has(known.merchant)))
        .slice(0, SUGGESTIONS);
    },
  };
}

/** A bank starts with how something was paid: "POS PURCHASE CORNER LARDER", "NEFT/ACME". */
export const withoutBankCodes = (name) => name.replace(BANK_CODES, '');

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
