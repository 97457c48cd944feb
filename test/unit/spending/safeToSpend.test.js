import fc from 'fast-check';

import {
  contribute,
  loadBooks,
  loadForecast,
  payDue,
  unpayDue,
  loadBillSchedule,
} from '../../../mobile-app/features/spending/services/index.js';
import { addDays, lastDayOf, monthOf } from '../../../mobile-app/utils/dates/index.js';
import { createTestBooks } from '../../support/testBooks.js';

const RUNS = { numRuns: 30 };
const anyDay = fc.nat(800).map((offset) => addDays('2027-01-01', offset));
const anyAmount = fc.integer({ min: 1, max: 300_000 });

it('check 8: 1,000 less an unpaid bill of 400 over 10 days is 60', async () => {
  const books = await createTestBooks();
  await books.addBill({ nextDue: '2027-03-28' });
  expect(await books.safe()).toMatchObject({ daysLeft: 10, dailyMinor: 6000, shortfallMinor: 0 });
});

it('counts overdue occurrences and the last day’s, but not next month’s', async () => {
  const books = await createTestBooks();
  await books.addBill({ amountMinor: 1000, nextDue: '2027-01-31', rrule: 'FREQ=MONTHLY' });
  await books.addBill({ nextDue: '2027-04-01' });
  expect((await books.safe()).billsMinor).toBe(3000);
});

it('leaves out an account that is set aside, with its bills, until money is moved from it', async () => {
  const books = await createTestBooks();
  const { id } = await books.open({ name: 'Nest egg', openingMinor: 900_000, isSetAside: true });
  await books.addBill({ accountId: id, nextDue: '2027-03-28' });
  await books.record({ kind: 'transfer', accountId: id, toAccountId: books.account.id, amountMinor: -10_000 });
  expect((await books.safe()).dailyMinor).toBe(11_000);
  expect((await loadForecast(books.vault, books.today)).balances.at(-1)).toBe(110_000);
});

it('counts repeating income only once it is received', async () => {
  const books = await createTestBooks();
  await books.addBill({ isIncome: true, nextDue: books.today });
  expect((await books.safe()).dailyMinor).toBe(10_000);
  await payDue(books.vault, (await books.unpaidThrough(books.today))[0], books);
  expect((await books.safe()).dailyMinor).toBe(14_000);
});

it('leaves other currencies out', async () => {
  const books = await createTestBooks();
  const yen = await books.open({ name: 'Yen', currency: 'JPY', openingMinor: 50_000 });
  await books.addBill({ accountId: yen.id, nextDue: books.today });
  await books.record({ accountId: yen.id, currency: 'JPY', amountMinor: -900 });
  await books.vault.save('goal', { name: 'Ryokan', currency: 'JPY', targetMinor: 9000, deadline: books.today });
  expect(await books.overview()).toMatchObject({ safe: { dailyMinor: 10_000 }, spentTodayMinor: 0 });
});

it('asks of a goal what was left at the month’s start over its months, less what was put in since', async () => {
  const books = await createTestBooks();
  const goal = await books.vault.save('goal', {
    name: 'Kyoto',
    currency: 'USD',
    targetMinor: 100_000,
    openingMinor: 10_000,
    deadline: '2027-05-02',
  });
  await books.record({ kind: 'transfer', goalId: goal.id, amountMinor: -30_000, date: '2027-02-10' });
  await contribute(books.vault, goal, { accountId: books.account.id, amountMinor: 5000, now: books.now });
  expect((await loadBooks(books.vault, books.today)).goals).toMatchObject([
    { savedMinor: 45_000, monthlyMinor: 20_000, owedMinor: 15_000 },
  ]);
  expect((await loadBooks(books.vault, '2027-07-01')).goals).toMatchObject([{ owedMinor: 55_000 }]);
});

it('is the most that can be spent on every day left, or zero with the shortfall', () =>
  fc.assert(
    fc.asyncProperty(anyDay, anyAmount, anyAmount, async (today, openingMinor, amountMinor) => {
      const books = await createTestBooks({ today, openingMinor });
      await books.addBill({ amountMinor, nextDue: today });
      const { dailyMinor, daysLeft, shortfallMinor } = await books.safe();
      const unspent = openingMinor - amountMinor + shortfallMinor - dailyMinor * daysLeft;
      return unspent >= 0 && unspent < daysLeft && Math.min(dailyMinor, shortfallMinor) === 0;
    }),
    RUNS,
  ));

it('stays as it was when any of this month’s bills is paid, and when that is taken back', () =>
  fc.assert(
    fc.asyncProperty(
      anyDay,
      anyAmount,
      fc.nat(70),
      fc.constantFrom(null, 'FREQ=WEEKLY', 'FREQ=MONTHLY', 'FREQ=WEEKLY;COUNT=3'),
      fc.array(fc.nat(), { minLength: 1, maxLength: 6 }),
      async (today, amountMinor, daysAgo, rrule, picks) => {
        const books = await createTestBooks({ today, openingMinor: 900_000 });
        const { firstDue } = await books.addBill({ amountMinor, rrule, nextDue: addDays(today, -daysAgo) });
        const { freeMinor } = await books.safe();
        for (const pick of picks) {
          const dues = (await loadBillSchedule(books.vault)).between(firstDue, lastDayOf(monthOf(today)));
          const due = dues[pick % dues.length];
          await (due.paymentId ? unpayDue(books.vault, due) : payDue(books.vault, due, books));
          expect((await books.safe()).freeMinor).toBe(freeMinor);
        }
      },
    ),
    RUNS,
  ));

it('never rises when money is put into a goal, whatever was taken out before', () =>
  fc.assert(
    fc.asyncProperty(
      anyDay,
      fc.option(anyDay),
      anyAmount,
      fc.array(fc.tuple(anyAmount, fc.boolean()), { maxLength: 5 }),
      async (today, deadline, targetMinor, moves) => {
        const { vault, account, now, safe } = await createTestBooks({ today });
        const goal = await vault.save('goal', { name: 'Kyoto', currency: 'USD', targetMinor, deadline });
        for (const [minor, isPutIn] of moves) {
          const before = await safe();
          await contribute(vault, goal, { accountId: account.id, amountMinor: isPutIn ? minor : -minor, now });
          if (isPutIn) expect((await safe()).freeMinor).toBeLessThanOrEqual(before.freeMinor);
        }
      },
    ),
    RUNS,
  ));
