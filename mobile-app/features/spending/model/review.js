import { sortBy } from '../../../utils/collections.js';
import { addDays, daysBetween } from '../../../utils/dates/index.js';
import { foldText } from '../../../utils/foldText.js';
import { paymentKindOf } from './bills.js';

const REDELIVERY_MS = 60_000;
const NEAR_DUE_DAYS = 5;
export const LOOK_ALIKE_DAYS = 2;

/** Android hands over a notification again whenever its app updates it. */
export const isSameDelivery = (first, second) =>
  first.fingerprint === second.fingerprint && Math.abs(first.postedAt - second.postedAt) < REDELIVERY_MS;

const wordsOf = (name) => foldText(name).match(/[\p{L}\d]{3,}/gu) ?? [];

function couldBeOneMerchant(first, second) {
  const [ours, theirs] = [wordsOf(first), wordsOf(second)];
  return ours.length === 0 || theirs.length === 0 || ours.some((word) => theirs.includes(word));
}

/** The unpaid due dates that a payment may settle: the very amount, within a few days. Its namesakes come first. */
export function findSettledDues({ kind, amountMinor, currency, date, merchant = '' }, schedule) {
  const fitting = schedule.bills.filter(
    (bill) => paymentKindOf(bill) === kind && bill.currency === currency && bill.amountMinor === Math.abs(amountMinor),
  );
  const unpaid = schedule.unpaidThrough(addDays(date, NEAR_DUE_DAYS), fitting);
  const near = unpaid.filter(({ day }) => day >= addDays(date, -NEAR_DUE_DAYS));
  return sortBy(near, ({ bill }) => Number(!couldBeOneMerchant(merchant, bill.name)));
}

export const findSettledDue = (payment, schedule) => findSettledDues(payment, schedule)[0] ?? null;

/** A dinner can cost just what the internet does, but a merchant known under another category gives it away. */
export const suitsBill = ({ categoryId }, bill) => !categoryId || !bill.categoryId || categoryId === bill.categoryId;

/** A recorded transaction, or an earlier detected one, that a detected one may be a repeat of. */
export const findLookAlike = (detected, others) =>
  others.find(
    (other) =>
      (other.status === 'confirmed' || (other.status === 'review' && other.createdAt < detected.createdAt)) &&
      other.amountMinor === detected.amountMinor &&
      other.currency === detected.currency &&
      Math.abs(daysBetween(other.date, detected.date)) <= LOOK_ALIKE_DAYS &&
      // A bill's payment has the bill's name, not the one that the bank uses.
      (other.billId || couldBeOneMerchant(other.merchant, detected.merchant)),
  ) ?? null;
