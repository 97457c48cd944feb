import { sortBy } from '../../../utils/collections.js';
import { addDays } from '../../../utils/dates/index.js';
import { AppError, stopIfCancelled } from '../../../utils/errors.js';
import { derivedId } from '../../../utils/ids.js';
import { asTransactions, guessLayout, matchRecorded, readEntries, readTable, statedBalances } from '../model/index.js';
import { loadBillSchedule } from './bills.js';
import { loadMonthsAround } from './books.js';
import { loadMerchants } from './reports.js';
import { loadToEdit } from './transactions.js';

const LARGEST = { megabytes: 2 };
// A bill can be ticked weeks before the bank pays it.
const DAYS_AROUND = 31;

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
    loadMonthsAround(vault, addDays(first, -DAYS_AROUND), addDays(last > today ? last : today, DAYS_AROUND)),
    loadMerchants(vault, today),
    loadBillSchedule(vault),
  ]);
  const { fresh, matched } = matchRecorded(entries, recorded, account.id);
  const transactions = asTransactions(fresh, { account, merchants, schedule }).reverse();
  return {
    accountId: account.id,
    transactions,
    matched,
    balances: statedBalances(transactions, recorded, account),
    recordedCount: entries.length - fresh.length,
    leftOutCount: rows.length - entries.length,
  };
}

/** Ids are in the clear, so a secret that the phones share hides the date and amount that they come from. */
const seedOf = (account) => account.statementSeed ?? account.editId;

/** The ids that any phone would give these rows, so that sync merges two imports of one statement. */
async function idsOfRows(write, rows, seed) {
  const counts = new Map();
  function nextId({ date, amountMinor }) {
    const key = `${date} ${amountMinor}`;
    counts.set(key, (counts.get(key) ?? 0) + 1);
    return derivedId('statement', seed, key, counts.get(key));
  }

  const ids = rows.map(nextId);
  await write.getMany('transaction', ids);
  for (const [index, row] of rows.entries()) {
    while (await write.get('transaction', ids[index])) ids[index] = nextId(row);
  }
  return ids;
}

async function giveUp(write, accountId, { correctionId, heldMinor }) {
  if (!correctionId) {
    const account = await loadToEdit(write, 'account', accountId);
    const openingMinor = account.openingMinor - heldMinor;
    return write.update('account', accountId, { openingMinor, statementSeed: seedOf(account) });
  }
  const amountMinor = (await loadToEdit(write, 'transaction', correctionId)).amountMinor - heldMinor;
  return amountMinor === 0
    ? write.remove('transaction', correctionId)
    : write.update('transaction', correctionId, { amountMinor });
}

/** Otherwise the next statement could take the same transaction for another of its amount. */
async function noteBooked(write, accountId, { id, date }) {
  const { bookedOn } = await loadToEdit(write, 'transaction', id);
  await write.update('transaction', id, { bookedOn: { ...bookedOn, [accountId]: date } });
}

/** Carries out what `planImport` gave. */
export const importStatement = (vault, { accountId, transactions, matched, balances }, { now, signal, onProgress }) =>
  vault.write(async (write) => {
    const ids = await idsOfRows(write, transactions, seedOf(await loadToEdit(write, 'account', accountId)));
    for (const balance of balances) await giveUp(write, accountId, balance);
    for (const match of matched) await noteBooked(write, accountId, match);
    for (const [index, fields] of transactions.entries()) {
      stopIfCancelled(signal);
      const bookedOn = { [accountId]: fields.date };
      await write.save('transaction', { ...fields, id: ids[index], bookedOn, createdAt: now.getTime() - index });
      onProgress?.(index / transactions.length);
    }
  });
