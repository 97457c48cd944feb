import fc from 'fast-check';

import {
  budgetState,
  periodAround,
  TRANSACTION_KINDS,
  UNCATEGORISED,
} from '../../../mobile-app/features/spending/model/index.js';
import {
  correctBalance,
  deleteAccount,
  deleteCategory,
  loadBooks,
  loadBudgets,
  loadMerchantInsights,
  loadMerchants,
  loadReport,
  setBudget,
  starterCategoryId,
} from '../../../mobile-app/features/spending/services/index.js';
import { sumBy } from '../../../mobile-app/utils/collections.js';
import { addDays } from '../../../mobile-app/utils/dates/index.js';
import { createTestBooks } from '../../support/testBooks.js';

const [coffee, groceries] = ['coffee', 'groceries'].map(starterCategoryId);
const YEAR = periodAround('year', '2027-03');

it('agrees, from its summaries and after a restart, with adding up every transaction', () => {
  const anyTransaction = fc.record({
    kind: fc.constantFrom(...TRANSACTION_KINDS),
    size: fc.integer({ min: 1, max: 90_000 }),
    date: fc.nat(120).map((offset) => addDays('2027-01-01', offset)),
    status: fc.constantFrom('confirmed', 'confirmed', 'review', 'dismissed'),
    categoryId: fc.constantFrom(coffee, groceries, null),
    merchant: fc.constantFrom('Fernwood', 'FERNWOOD', 'Alder'),
  });
  return fc.assert(
    fc.asyncProperty(fc.array(anyTransaction, { maxLength: 25, size: 'max' }), async (drafts) => {
      const books = await createTestBooks();
      const savings = await books.open({ name: 'Savings' });
      const saved = [];
      for (const { size, ...draft } of drafts) {
        const amountMinor = ['spend', 'transfer'].includes(draft.kind) ? -size : size;
        saved.push(
          await books.record({ ...draft, amountMinor, toAccountId: draft.kind === 'transfer' ? savings.id : null }),
        );
      }
      const counted = saved.filter(({ status, date }) => status === 'confirmed' && date <= books.today);
      const netOf = (...kinds) => sumBy(counted, ({ kind, amountMinor }) => (kinds.includes(kind) ? amountMinor : 0));

      const vault = await books.restart();
      const { byCategory, byMerchant, byMonth } = await loadReport(vault, YEAR, books.today);
      expect((await loadBooks(vault, books.today)).balanceMinor).toBe(
        100_000 + netOf('spend', 'income', 'refund', 'correction'),
      );
      for (const totals of [byCategory, byMerchant, byMonth])
        expect(sumBy(totals, ({ minor }) => minor) + netOf('spend', 'refund')).toBe(0);
    }),
    { numRuns: 20 },
  );
});

describe('accounts', () => {
  it('each get their own currency’s side of a transfer', async () => {
    const books = await createTestBooks();
    const yen = await books.open({ name: 'Yen', currency: 'JPY' });
    await books.record({ kind: 'transfer', amountMinor: -10_000, toAccountId: yen.id, receivedMinor: 15_200 });
    expect(await loadBooks(books.vault, books.today)).toMatchObject({
      balanceMinor: 90_000,
      accounts: [{}, { balanceMinor: 15_200 }],
    });
    await expect(deleteAccount(books.vault, yen.id)).rejects.toThrow('spending.accounts.inUse');
  });

  it('can be corrected without it counting as spending', async () => {
    const books = await createTestBooks();
    await correctBalance(books.vault, books.account.id, -2500, books.now);
    expect(await books.overview()).toMatchObject({
      safe: { balanceMinor: -2500, shortfallMinor: 2500 },
      spentTodayMinor: 0,
    });
  });
});

describe('budgets', () => {
  it('hold from their month on, and a refund lowers what was spent', async () => {
    const { vault, today, record } = await createTestBooks();
    const set = (fromMonth, limitMinor) =>
      setBudget(vault, { categoryId: coffee, currency: 'USD', fromMonth, limitMinor });
    const inMonth = async (month) => (await loadBudgets(vault, month, today)).budgeted;
    await set('2027-01', 3000);
    await set('2027-03', 4000);
    await set('2027-05', 0);
    await record({ categoryId: coffee, amountMinor: -2000 });
    await record({ categoryId: coffee, amountMinor: 500, kind: 'refund' });

    expect(await Promise.all(['2026-12', '2027-02', '2027-03', '2027-04', '2027-05'].map(inMonth))).toMatchObject([
      [],
      [{ limitMinor: 3000, spentMinor: 0 }],
      [{ limitMinor: 4000, spentMinor: 1500 }],
      [{ limitMinor: 4000, spentMinor: 0 }],
      [],
    ]);
  });

  it('are close above 85%, and over only past the limit', () => {
    expect([85, 86, 100, 101].map((spentMinor) => budgetState({ spentMinor, limitMinor: 100 }))).toEqual([
      'within',
      'close',
      'close',
      'over',
    ]);
  });
});

it('shows a deleted category’s spending as uncategorised', async () => {
  const { vault, today, record } = await createTestBooks();
  await record({ categoryId: coffee, amountMinor: -475 });
  await record({ amountMinor: -25 });
  await deleteCategory(vault, coffee);
  expect((await loadReport(vault, YEAR, today)).byCategory).toMatchObject([{ key: UNCATEGORISED, minor: 500 }]);
});

describe('merchants', () => {
  it('are suggested by recent visits, with the last category that they had', async () => {
    const { vault, today, record } = await createTestBooks();
    await record({ merchant: 'Alder Market', amountMinor: -9000 });
    await record({ merchant: 'café mirabel', amountMinor: -400, categoryId: groceries, date: '2027-02-01' });
    await record({ merchant: 'Café Mirabel', amountMinor: -475, categoryId: coffee });
    const merchants = await loadMerchants(vault, today);
    expect(merchants.suggest('m', false)).toMatchObject([
      { merchant: 'Café Mirabel', categoryId: coffee },
      { merchant: 'Alder Market' },
    ]);
    expect(merchants.suggest('cafe', false)).toHaveLength(1);
    expect(merchants.suggest('', true)).toEqual([]);
  });

  it('have a total, visits, an average and a trend over whole months', async () => {
    const { vault, today, record } = await createTestBooks();
    await record({ merchant: 'Alder', amountMinor: -2000, date: '2026-10-05' });
    await record({ merchant: 'Alder', amountMinor: -3500, date: '2027-01-05' });
    await record({ merchant: 'Alder', amountMinor: 500, date: '2027-01-06', kind: 'refund' });
    await record({ merchant: 'Alder', amountMinor: -1000 });
    expect(await loadMerchantInsights(vault, { merchant: 'alder' }, today)).toMatchObject({
      totalMinor: 6000,
      visits: 3,
      averageMinor: 2000,
      trend: 0.5,
    });
  });
});
