import { groupBy, sortBy, sumBy } from '../../../utils/collections.js';
import { addDays, dayParts, makeDay } from '../../../utils/dates/index.js';
import { nextOccurrences, occurrencesBetween } from '../../../utils/repeats/index.js';

/** How many days ahead a reminder can be. */
export const REMINDER_DAYS = [0, 1, 3, 7];

/**
 * One due date of a bill, or of repeating income.
 * @typedef {object} Due
 * @property {string} key
 * @property {object} bill
 * @property {string} day
 * @property {number} amountMinor What was paid, or else what is expected.
 * @property {string | null} paymentId The transaction that paid it.
 * @property {'unpaid' | 'paid' | 'skipped'} state
 */

export const isUnpaid = (due) => due.state === 'unpaid';

/** Bills are paid and income is received, so each side has its own words. */
export const sideOf = ({ isIncome }) => (isIncome ? 'incoming' : 'outgoing');

export const paymentKindOf = ({ isIncome }) => (isIncome ? 'income' : 'spend');

export const totalDue = (dues) => sumBy(dues, ({ amountMinor }) => amountMinor);

function daysDue({ rrule, firstDue }, from, to) {
  if (rrule) return occurrencesBetween(rrule, firstDue, from, to);
  return firstDue >= from && firstDue <= to ? [firstDue] : [];
}

/** What the bills in a currency come to over the next year. */
export function yearlyCost(bills, currency, today) {
  const { year, month, dayOfMonth } = dayParts(today);
  const lastDay = addDays(makeDay(year + 1, month, dayOfMonth), -1);
  return sumBy(
    bills.filter((bill) => !bill.isIncome && bill.currency === currency),
    (bill) => bill.amountMinor * daysDue(bill, today, lastDay).length,
  );
}

/** The fields that make sure a bill owes a day again. */
export function reopening(bill, day) {
  if (daysDue(bill, day, day).length === 0) return { reopened: [...new Set([...bill.reopened, day])] };
  return bill.settledBefore > day ? { settledBefore: day } : {};
}

/** Bills' due dates, matched with the `payments` of the ledgers. */
export function createBillSchedule(bills, payments) {
  const paid = new Map(payments.map((payment) => [`${payment.billId} ${payment.billDay}`, payment]));
  const byBill = groupBy(payments, ({ billId }) => billId);
  const paidDays = (bill) => (byBill.get(bill.id) ?? []).map(({ billDay }) => billDay);
  const openFrom = (bill) => bill.settledBefore ?? bill.firstDue;

  /** @returns {Due} */
  function dueOn(bill, day) {
    const key = `${bill.id} ${day}`;
    const payment = paid.get(key);
    const unpaidState = bill.skipped.includes(day) ? 'skipped' : 'unpaid';
    const amountMinor = Math.abs((payment ?? bill).amountMinor);
    return { key, bill, day, amountMinor, paymentId: payment?.id ?? null, state: payment ? 'paid' : unpaidState };
  }
  const duesOn = (daysOf, some = bills) =>
    sortBy(
      some.flatMap((bill) => [...new Set(daysOf(bill))].map((day) => dueOn(bill, day))),
      ({ day }) => day,
      ({ bill }) => bill.name,
    );

  /** A bill's earliest unpaid day, or null when it has none left. */
  function nextDue(bill, from = openFrom(bill)) {
    const settled = [...paidDays(bill), ...bill.skipped].filter((day) => day >= from);
    const days = bill.rrule ? nextOccurrences(bill.rrule, bill.firstDue, settled.length + 1, from) : [bill.firstDue];
    return days.find((day) => isUnpaid(dueOn(bill, day))) ?? null;
  }

  return {
    bills,
    nextDue,

    /** Everything unpaid up to and including a day, however long overdue, of every bill or just `some`. */
    unpaidThrough: (day, some) =>
      duesOn(
        (bill) => [...daysDue(bill, openFrom(bill), day), ...bill.reopened.filter((each) => each <= day)],
        some,
      ).filter(isUnpaid),

    /** Paid or not. Payments made under a bill's earlier dates are among them. */
    between: (from, to) =>
      duesOn((bill) => [
        ...daysDue(bill, from, to),
        ...[...paidDays(bill), ...bill.reopened].filter((day) => day >= from && day <= to),
      ]),

    /** The soonest unpaid due date after a day, if there is one. */
    firstAfter: (day) => duesOn((bill) => [nextDue(bill, addDays(day, 1))].filter((next) => next > day))[0],
  };
}
