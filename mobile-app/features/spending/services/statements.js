import { sortBy, sumBy } from '../../../utils/collections.js';
import { addDays } from '../../../utils/dates/index.js';
import { AppError, stopIfCancelled } from '../../../utils/errors.js';
import { asTransactions, BOOKING_DAYS, guessLayout, readEntries, readTable, withoutRecorded } from '../model/index.js';
import { loadBillSchedule } from './bills.js';
import { loadMerchants } from './reports.js';
import { loadToEdit } from './transactions.js';
import { loadMonthsAround } from './books.js';

const LARGEST = { megabytes: 2 };

/** Reads a picked CSV file as `{ name, headings, rows, layout }`, and deletes its plain copy. */
export async function openStatement(file, locale) {
  try {
    if (file.size > LARGEST.megabytes * 1e6) throw new AppError('spending.statement.tooLarge', LARGEST);
    const table = readTable(await file.read(0, file.size));
    if (table.rows.length === 0) throw new AppError('spending.statement.unreadable');
    return { name: file.name, ...table, layout: guessLayout(table, locale) };
  } finally {
    await file.release();
  }
}

/** The `transactions` that a statement would add to an account, newest first, and how many rows it would not. */
export async function planImport(vault, { rows, layout }, { account, locale, today }) {
  const entries = sortBy(readEntries(rows, layout, { currency: account.currency, locale }), ({ date }) => date);
  const [first, last] = [entries[0]?.date ?? today, entries.at(-1)?.date ?? today];
  const [recorded, merchants, schedule] = await Promise.all([
    loadMonthsAround(vault, addDays(first, -BOOKING_DAYS), addDays(last, BOOKING_DAYS)),
    loadMerchants(vault, today),
    loadBillSchedule(vault),
  ]);
  const fresh = withoutRecorded(entries, recorded, account.id);
  return {
    accountId: account.id,
    transactions: asTransactions(fresh, { account, merchants, schedule }).reverse(),
    recordedCount: entries.length - fresh.length,
    leftOutCount: rows.length - entries.length,
  };
}

/** The balance that an account was added with already held everything up to that day, so those leave it as it is. */
export const importStatement = (vault, { accountId, transactions }, { now, signal, onProgress }) =>
  vault.write(async (write) => {
    const { openedOn, openingMinor } = await loadToEdit(write, 'account', accountId);
    const earlierMinor = sumBy(transactions, ({ date, amountMinor }) => (date <= openedOn ? amountMinor : 0));
    await write.update('account', accountId, { openingMinor: openingMinor - earlierMinor });
    for (const [index, fields] of transactions.entries()) {
      stopIfCancelled(signal);
      await write.save('transaction', { ...fields, isImported: true, createdAt: now.getTime() - index });
      onProgress?.(index / transactions.length);
    }
  });
