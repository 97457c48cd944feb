import { groupBy, range, sortBy, sumBy } from '../../../utils/collections.js';
import { addDays, daysBetween } from '../../../utils/dates/index.js';
import { countedBy, everydaySpending, isConfirmed, ledgerOf } from './ledger.js';

export const FORECAST_DAYS = 90;
export const AVERAGED_DAYS = 30;

/**
 * The balance at the end of today and of each of the next 90 days.
 * @param transactions At least those from 30 days back to 90 days on.
 */
export function forecastBalance(books, transactions, today) {
  const history = recentHistory(books, transactions, today);
  const events = comingEvents(books, transactions, today);
  const eventsByDay = groupBy(events, ({ day }) => day);

  let planned = books.balanceMinor;
  const balances = range(FORECAST_DAYS + 1).map((offset) => {
    planned += sumBy(eventsByDay.get(addDays(today, offset)) ?? [], ({ amountMinor }) => amountMinor);
    // Rounded once for each day, so that fractions of a penny do not pile up.
    return planned - Math.round((history.spentMinor * offset) / history.days);
  });

  return {
    balances,
    events,
    lowestIndex: balances.indexOf(Math.min(...balances)),
    dailyMinor: Math.round(history.spentMinor / history.days),
    historyDays: history.days,
  };
}

function recentHistory({ catalogue, currency, firstDay }, transactions, today) {
  const days = Math.min(AVERAGED_DAYS, daysBetween(firstDay, today) + 1);
  const from = addDays(today, 1 - days);
  const recent = countedBy(today, transactions).filter((each) => each.date >= from && catalogue.isSpendable(each));
  return { days, spentMinor: Math.max(0, everydaySpending(currency, recent)) };
}

function comingEvents({ catalogue, accounts, schedule }, transactions, today) {
  const lastDay = addDays(today, FORECAST_DAYS);
  // An overdue bill must still be paid, but pay that is late cannot be counted on.
  const dues = schedule
    .unpaidThrough(lastDay)
    .filter(({ bill, day }) => catalogue.isSpendable(bill) && !(bill.isIncome && day < today))
    .map(({ key, bill, day, amountMinor }) => ({
      key,
      name: bill.name,
      categoryId: bill.categoryId,
      day: day < today ? today : day,
      amountMinor: bill.isIncome ? amountMinor : -amountMinor,
    }));

  const spendable = accounts.filter(catalogue.isSpendable);
  const enteredAhead = transactions
    .filter((each) => isConfirmed(each) && each.date > today && each.date <= lastDay)
    .map((each) => ({
      key: each.id,
      name: each.merchant,
      categoryId: each.categoryId,
      day: each.date,
      amountMinor: sumBy(spendable, ({ id }) => ledgerOf([each]).changes[id] ?? 0),
    }));
  return sortBy([...dues, ...enteredAhead], ({ day }) => day).filter(({ amountMinor }) => amountMinor !== 0);
}
