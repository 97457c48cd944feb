import { yearlyCost } from '../../../mobile-app/features/spending/model/index.js';
import { findPlans, loadLinkable, payDebt } from '../../../mobile-app/features/spending/services/index.js';
import { createTestBooks } from '../../support/testBooks.js';

const DEBT = { name: 'Rent arrears', currency: 'USD', balanceMinor: 100_000, aprPct: 12, minPaymentMinor: 5000 };

let books;
beforeEach(async () => (books = await createTestBooks()));

it('takes a payment off a debt after its interest, and out of an account only if one is named', async () => {
  const { vault, now, account } = books;
  const { id } = await vault.save('debt', DEBT);
  const owed = async () => (await vault.get('debt', id)).balanceMinor;
  await payDebt(vault, id, { amountMinor: 5000, accountId: account.id, withInterest: true, now });
  expect(await owed()).toBe(96_000);
  await payDebt(vault, id, { amountMinor: 99_000, accountId: null, now });
  expect([await owed(), (await books.safe()).balanceMinor]).toEqual([0, 95_000]);
});

it('names the next bill when none is due soon, and adds up a year of them', async () => {
  const bills = [
    await books.addBill({ name: 'Water', nextDue: '2027-06-01', rrule: 'FREQ=MONTHLY;INTERVAL=3' }),
    await books.addBill({ name: 'Passport', nextDue: '2027-05-09' }),
    await books.addBill({ name: 'Bonus', nextDue: '2027-12-01', isIncome: true }),
  ];
  expect(await books.overview()).toMatchObject({ dues: [], nextDue: { day: '2027-05-09' } });
  expect(yearlyCost(bills, 'USD', books.today)).toBe(5 * 40_000);
});

it('counts twelve payments of a monthly bill in a year that has a leap day', async () => {
  const rent = await books.addBill({ nextDue: '2027-03-01', rrule: 'FREQ=MONTHLY' });
  for (const today of ['2027-03-01', '2027-03-02', '2028-02-29']) {
    expect(yearlyCost([rent], 'USD', today)).toBe(12 * 40_000);
  }
});

it('offers to link only what was paid within some weeks of a due date', async () => {
  const bill = await books.addBill({ nextDue: '2027-03-15' });
  for (const date of ['2027-02-02', '2027-02-27']) await books.record({ amountMinor: -40_000, date });
  const linkable = await loadLinkable(books.vault, { bill, day: bill.firstDue }, books.today);
  expect(linkable).toMatchObject([{ date: '2027-02-27' }]);
});

it('finds bills and debts by name from the drawer', async () => {
  await books.addBill({ nextDue: '2027-04-01' });
  await books.vault.save('debt', DEBT);
  const hits = await findPlans(books.vault, 'ren', { limit: 5 });
  expect(hits.map(({ open }) => open.screen)).toEqual(['BillEditor', 'DebtEditor']);
});
