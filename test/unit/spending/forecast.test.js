import fc from 'fast-check';

import { loadForecast, payDue } from '../../../mobile-app/features/spending/services/index.js';
import { addDays } from '../../../mobile-app/utils/dates/index.js';
import { createTestBooks } from '../../support/testBooks.js';

const forecastOf = ({ vault, today }) => loadForecast(vault, today);

it('follows bills, pay and the last 30 days, and marks the lowest day', async () => {
  const books = await createTestBooks({ openedOn: '2026-01-01' });
  await books.record({ amountMinor: -30_000, date: addDays(books.today, -29) });
  await books.record({ amountMinor: -10_000, date: addDays(books.today, -30) });
  await books.addBill({ nextDue: '2027-04-01', rrule: 'FREQ=MONTHLY' });
  await books.addBill({ isIncome: true, amountMinor: 90_000, nextDue: '2027-04-05', rrule: 'FREQ=MONTHLY' });

  const { balances, lowestIndex, dailyMinor } = await forecastOf(books);
  expect(dailyMinor).toBe(1000);
  expect([balances[0], balances[9], balances[10], balances[90]]).toEqual([60_000, 51_000, 10_000, 120_000]);
  expect(addDays(books.today, lowestIndex)).toBe('2027-04-04');
});

it('divides by the days there are, and leaves out transfers and corrections', async () => {
  const books = await createTestBooks({ openedOn: '2027-03-19' });
  const savings = await books.open({ name: 'Savings' });
  await books.record({ amountMinor: -2000 });
  await books.record({ kind: 'transfer', amountMinor: -50_000, toAccountId: savings.id });
  await books.record({ kind: 'correction', amountMinor: -700 });
  expect(await forecastOf(books)).toMatchObject({ historyDays: 4, dailyMinor: 500 });
});

it('takes an overdue bill today and what was entered ahead on its day, but not pay that is late', async () => {
  const books = await createTestBooks();
  await books.addBill({ nextDue: '2027-03-01' });
  await books.addBill({ isIncome: true, nextDue: '2027-03-01' });
  await books.record({ amountMinor: -5000, date: addDays(books.today, 2) });
  expect((await forecastOf(books)).balances.slice(0, 3)).toEqual([60_000, 60_000, 55_000]);
});

it('ends on the same balance when a bill is paid, so rent never counts twice', () =>
  fc.assert(
    fc.asyncProperty(
      fc.integer({ min: -60, max: 90 }),
      fc.integer({ min: 1, max: 200_000 }),
      async (daysAway, amountMinor) => {
        const books = await createTestBooks();
        const nextDue = addDays(books.today, daysAway);
        await books.record({ amountMinor: -1234 });
        await books.addBill({ amountMinor, nextDue, rrule: 'FREQ=MONTHLY' });
        const before = await forecastOf(books);
        await payDue(books.vault, (await books.unpaidThrough(nextDue))[0], books);
        expect((await forecastOf(books)).balances.at(-1)).toBe(before.balances.at(-1));
      },
    ),
    { numRuns: 20 },
  ));
