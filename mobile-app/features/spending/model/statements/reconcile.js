import { groupBy, range, sortBy, sumBy } from '../../../../utils/collections.js';
import { daysBetween } from '../../../../utils/dates/index.js';
import { isConfirmed, ledgerOf } from '../ledger.js';
import { findSettledDues, suitsBill } from '../review.js';

/** A bank books a payment up to this many days after it was made. */
const BOOKING_DAYS = 4;
const SHORTEST_KNOWN_NAME = 5;

/** A bill's payment is dated when it was ticked, which can be long after the bank took it. */
const couldBeBookedOn = (day, { date, billDay }) =>
  [date, billDay].some((own) => own && Math.abs(daysBetween(own, day)) <= BOOKING_DAYS);

/**
 * Pairs entries, oldest first, with an account's `recorded` transactions of the same amounts.
 * @returns {{ fresh: object[], matched: { id: string, date: string }[] }} The entries that are left,
 *   and the transactions that no earlier statement had shown, each with the bank's date.
 */
export function matchRecorded(entries, recorded, accountId) {
  const payments = recorded.filter((each) => isConfirmed(each) && each.kind !== 'correction');
  const unpaired = groupBy(
    sortBy(payments, ({ date }) => date),
    (each) => ledgerOf([each]).changes[accountId],
  );
  function take({ amountMinor }, fits) {
    const candidates = unpaired.get(amountMinor) ?? [];
    const index = candidates.findIndex(fits);
    return index < 0 ? null : candidates.splice(index, 1)[0];
  }

  const bookedDay = (each) => each.bookedOn?.[accountId];
  const [fresh, matched] = [[], []];
  for (const entry of entries) {
    const { date } = entry;
    if (take(entry, (each) => bookedDay(each) === date)) continue;
    const entered = take(entry, (each) => !bookedDay(each) && couldBeBookedOn(date, each));
    if (entered) matched.push({ id: entered.id, date });
    else fresh.push(entry);
  }
  return { fresh, matched };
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
    const due = findSettledDues(fields, schedule).find(
      ({ key, bill }) => !settled.has(key) && bill.accountId === account.id && suitsBill(fields, bill),
    );
    if (!due) return fields;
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
