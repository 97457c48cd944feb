import { sortBy, toggled } from '../../../utils/collections.js';
import { addDays, daysBetween } from '../../../utils/dates/index.js';
import { derivedId } from '../../../utils/ids.js';
import { ruleAsOf } from '../../../utils/repeats/index.js';
import { countedBy, createBillSchedule, paymentKindOf } from '../model/index.js';
import { loadMonthsAround } from './books.js';
import { enteredAt, reopenBillDay, saveEdit } from './transactions.js';

const [DAYS_EARLY, DAYS_LATE] = [20, 45];
const LINKABLE_COUNT = 40;

const paymentIdOf = ({ bill, day }) => derivedId('payment', bill.paymentSeed, day);

export async function loadBillSchedule(vault) {
  const [bills, ledgers] = await Promise.all([vault.list('bill'), vault.summary('transaction', 'ledger')]);
  return createBillSchedule(
    bills,
    [...ledgers.values()].flatMap(({ payments }) => payments),
  );
}

/** A bill's series as its editor shows it: from the next unpaid day. */
export async function loadComingSeries(vault, bill) {
  const nextDue = (await loadBillSchedule(vault)).nextDue(bill) ?? bill.firstDue;
  return { nextDue, rrule: bill.rrule && ruleAsOf(bill.rrule, bill.firstDue, nextDue) };
}

/** A changed date or repeat starts the series afresh from `nextDue`, so paid months do not fall due again. */
export async function saveBill(vault, { nextDue, rrule, ...fields }, start) {
  const shown = start && (await loadComingSeries(vault, start));
  const isSameSeries = shown?.nextDue === nextDue && shown?.rrule === rrule;
  return vault.write(async (write) =>
    saveEdit(write, 'bill', start, {
      ...fields,
      ...(!isSameSeries && { firstDue: nextDue, rrule, settledBefore: null }),
      currency: (await write.get('account', fields.accountId)).currency,
      paymentSeed: start?.paymentSeed ?? vault.newId(),
    }),
  );
}

/** Runs a write that settles one of a bill's days, and notes how far back the bill is now clear. */
async function settle(vault, { bill: { id } }, work) {
  const schedule = await loadBillSchedule(vault);
  const bill = schedule.bills.find((each) => each.id === id);
  const settledBefore = bill && schedule.nextDue(bill);
  return vault.write(async (write) => {
    if (settledBefore) await write.update('bill', id, { settledBefore });
    return work(write);
  });
}

/** Records the payment, or the receipt, of a due date as a transaction of today. */
export function payDue(vault, due, { now, amountMinor = due.bill.amountMinor }) {
  const { id: billId, name, isIncome, currency, accountId, categoryId } = due.bill;
  return settle(vault, due, (write) =>
    write.save('transaction', {
      ...enteredAt(now),
      id: paymentIdOf(due),
      kind: paymentKindOf(due.bill),
      amountMinor: isIncome ? amountMinor : -amountMinor,
      merchant: name,
      currency,
      accountId,
      categoryId,
      billId,
      billDay: due.day,
    }),
  );
}

export const linkDue = (vault, due, transactionId) =>
  settle(vault, due, (write) => write.update('transaction', transactionId, { billId: due.bill.id, billDay: due.day }));

/** Deletes the transaction that paying wrote. One that was only linked stays. */
export const unpayDue = (vault, due) =>
  vault.write(async (write) => {
    await reopenBillDay(write, due.bill.id, due.day);
    if (due.paymentId === paymentIdOf(due)) await write.remove('transaction', due.paymentId);
    else await write.update('transaction', due.paymentId, { billId: null, billDay: null });
  });

export const toggleSkipped = (vault, { bill, day }) =>
  vault.write(async (write) => {
    await reopenBillDay(write, bill.id, day);
    await write.update('bill', bill.id, { skipped: toggled(bill.skipped, day) });
  });

/** Transactions that may have paid a due date, the closest in amount and then in date first. */
export async function loadLinkable(vault, { bill, day }, today) {
  const around = day < today ? day : today;
  const from = addDays(around, -DAYS_EARLY);
  const nearby = await loadMonthsAround(vault, from, addDays(around, DAYS_LATE));
  const fits = (each) =>
    each.date >= from && !each.billId && each.kind === paymentKindOf(bill) && each.currency === bill.currency;
  return sortBy(
    countedBy(today, nearby).filter(fits),
    ({ amountMinor }) => Math.abs(Math.abs(amountMinor) - bill.amountMinor),
    ({ date }) => Math.abs(daysBetween(date, day)),
  ).slice(0, LINKABLE_COUNT);
}
