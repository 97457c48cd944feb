import { createMatcher } from '../../../services/search/index.js';
import { shareText } from '../../../services/shareText.js';
import { LIVE } from '../../../services/vault/index.js';
import { stopIfCancelled } from '../../../utils/errors.js';
import { nameKey } from '../../../utils/names.js';
import {
  categoryKeyOf,
  newestFirst,
  passesFilter,
  transactionsCsv,
  UNCATEGORISED,
  unpackRows,
} from '../model/index.js';
import { loadCatalogue } from './books.js';

const PAGE = { rows: 60, months: 12 };

/** The months that can hold something for a filter, newest first. Summaries rule out the rest unopened. */
async function monthsFor(vault, { period, accountId, goalId, categoryId, merchant }, catalogue) {
  const ledgers = await vault.summary('transaction', 'ledger');
  const breakdowns = categoryId || merchant ? await vault.summary('transaction', 'packedRows') : null;
  const fits = (row) =>
    (!categoryId || categoryKeyOf(row, catalogue) === categoryId) &&
    (!merchant || nameKey(row.merchant) === nameKey(merchant));

  return [...ledgers.keys()]
    .filter((month) => month !== LIVE && (!period || (month >= period.from && month <= period.to)))
    .filter((month) => [accountId, goalId].every((id) => !id || id in ledgers.get(month).changes))
    .filter((month) => !breakdowns || unpackRows(breakdowns.get(month)).some(fits))
    .reverse();
}

/** The months to look in, and `read(month)` for the transactions in one that pass the filter. */
async function openListing(vault, filter) {
  const catalogue = await loadCatalogue(vault);
  const matcher = createMatcher(filter.query ?? '');
  const words = matcher.isEmpty ? null : await vault.digest('transaction', 'words');

  async function read(month) {
    const matching = Object.entries(words?.get(month) ?? {}).filter(([, own]) => matcher.matchesWords(own));
    const found = await (words
      ? vault.getMany(
          'transaction',
          matching.map(([id]) => id),
        )
      : vault.list('transaction', month));
    return newestFirst(found.filter((each) => passesFilter(each, filter, catalogue)));
  }
  return { catalogue, months: await monthsFor(vault, filter, catalogue), read };
}

/**
 * The newest transactions that pass a filter, in whole months. More `pages` reach further back.
 * @param {import('../model/filters.js').TransactionFilter} filter
 */
export async function loadTransactions(vault, filter, pages = 1) {
  const { catalogue, months, read } = await openListing(vault, filter);
  const transactions = [];
  let monthsShown = 0;
  for (const month of months) {
    const found = await read(month);
    if (found.length === 0) continue;
    if (transactions.length >= pages * PAGE.rows || monthsShown >= pages * PAGE.months) {
      return { catalogue, transactions, hasMore: true };
    }
    transactions.push(...found);
    monthsShown += 1;
  }
  return { catalogue, transactions, hasMore: false };
}

/** The ids of a merchant's spends and refunds that have no category. */
export async function findUncategorised(vault, merchant) {
  const { months, read } = await openListing(vault, { merchant, categoryId: UNCATEGORISED });
  return (await Promise.all(months.map(read))).flat().map(({ id }) => id);
}

/** Shares everything that passes a filter as a CSV file, and deletes the plain copy. */
export async function exportTransactions(vault, filter, { files, t, signal, onProgress }) {
  const { catalogue, months, read } = await openListing(vault, filter);
  const transactions = [];
  for (const [index, month] of months.entries()) {
    stopIfCancelled(signal);
    transactions.push(...(await read(month)));
    onProgress?.((index + 1) / months.length);
  }
  const text = transactionsCsv(transactions, { catalogue, t });
  await shareText(files, { name: t('spending.csv.fileName'), mimeType: 'text/csv', text });
}
