import { groupBy, range, sortBy, sumBy } from '../../../../utils/collections.js';
import { daysBetween } from '../../../../utils/dates/index.js';
import { isConfirmed, ledgerOf } from '../ledger.js';
import { findSettledDue, suitsBill } from '../review.js';

/** A bank books a payment up to this many days after it was made. */
export const BOOKING_DAYS = 4;
const SHORTEST_KNOWN_NAME = 5;

/**
 * The entries that an account does not hold yet. Each `recorded` transaction stands for one entry of
 * its amount: of its own day, or of a few days around if the person, and not the bank, dated it.
 */
export function withoutRecorded(entries, recorded, accountId) {
  const payments = recorded.filter((each) => isConfirmed(each) && each.kind !== 'correction');
  const unmatched = groupBy(payments, (each) => ledgerOf([each]).changes[accountId]);
  const isNew = (fits) => (entry) => {
    const candidates = unmatched.get(entry.amountMinor) ?? [];
    const index = candidates.findIndex((each) => fits(each, entry));
    if (index >= 0) candidates.splice(index, 1);
    return index < 0;
  };
  return entries
    .filter(isNew((each, { date }) => each.date === date))
    .filter(isNew((each, { date }) => !each.isImported && Math.abs(daysBetween(each.date, date)) <= BOOKING_DAYS));
}

/**
 * When the person gave an account's balance, as they added it or in a correction, it already held
 * everything up to that day. So each such `{ date, correctionId? }` must give up what it `heldMinor`.
 */
export function statedBalances(transactions, recorded, account) {
  const corrections = recorded
    .filter(({ kind, accountId }) => kind === 'correction' && accountId === account.id)
    .map(({ id, date }) => ({ correctionId: id, date }));
  const stated = sortBy([{ date: account.openedOn }, ...corrections], ({ date }) => date);
  return [...groupBy(transactions, (each) => stated.find(({ date }) => date >= each.date))]
    .filter(([balance]) => balance)
    .map(([balance, held]) => ({ ...balance, heldMinor: sumBy(held, ({ amountMinor }) => amountMinor) }));
}

/** Entries as transactions, with the names and categories of known `merchants`, and the bills that they pay. */
export function asTransactions(entries, { account, merchants, schedule }) {
  const settled = new Set();
  return entries.map((entry) => {
    const fields = { ...entry, ...recognised(entry, merchants), accountId: account.id, currency: account.currency };
    const due = findSettledDue(fields, schedule);
    if (!due || settled.has(due.key) || !suitsBill(fields, due.bill)) return fields;
    settled.add(due.key);
    return { ...fields, billId: due.bill.id, billDay: due.day, categoryId: due.bill.categoryId ?? fields.categoryId };
  });
}

/** Money from a shop is a refund, and from anyone else it is income. */
function recognised({ merchant, amountMinor }, merchants) {
  const [shop, payer] = [false, true].map((isIncome) => knownAs(merchant, isIncome, merchants));
  const kindComingIn = shop && !payer ? 'refund' : 'income';
  const kind = amountMinor < 0 ? 'spend' : kindComingIn;
  const known = kind === 'income' ? payer : shop;
  return { kind, merchant: known?.merchant ?? merchant, categoryId: known?.categoryId ?? null };
}

/** "Fernwood Coffee Portland" is Fernwood Coffee. */
function knownAs(name, isIncome, merchants) {
  const words = name.split(' ');
  return range(words.length)
    .map((dropped) => words.slice(0, words.length - dropped).join(' '))
    .filter((start) => start === name || start.length >= SHORTEST_KNOWN_NAME)
    .map((start) => merchants.named(start, isIncome))
    .find(Boolean);
}
