import {
  billReminders,
  deleteTransaction,
  linkDue,
  loadBillSchedule,
  loadComingSeries,
  loadLinkable,
  payDue,
  saveBill,
  toggleSkipped,
  unpayDue,
} from '../../../mobile-app/features/spending/services/index.js';
import { createTestBooks, t } from '../../support/testBooks.js';

let books;
let bill;

const unpaidDays = async () => (await books.unpaidThrough('2027-04-30')).map(({ day }) => day);
const dueOn = async (day) => (await loadBillSchedule(books.vault)).between(day, day)[0];
const pay = async (day, options) => payDue(books.vault, await dueOn(day), { now: books.now, ...options });
const recorded = () => books.vault.list('transaction', '2027-03');

beforeEach(async () => {
  books = await createTestBooks();
  bill = await books.addBill({ nextDue: '2027-01-31', rrule: 'FREQ=MONTHLY', reminderDays: 1 });
});

it('is paid one occurrence at a time, in any order, and Undo takes it back', async () => {
  const { undo } = await pay('2027-02-28', { amountMinor: 41_000 });
  expect(await unpaidDays()).toEqual(['2027-01-31', '2027-03-31', '2027-04-30']);
  expect(await dueOn('2027-02-28')).toMatchObject({ state: 'paid', amountMinor: 41_000 });
  await undo();
  expect(await unpaidDays()).toHaveLength(4);
  expect(await recorded()).toEqual([]);
});

it('makes one transaction when the same occurrence is paid twice', async () => {
  const due = await dueOn('2027-03-31');
  await Promise.all([payDue(books.vault, due, books), payDue(books.vault, due, books)]);
  expect(await recorded()).toMatchObject([{ merchant: 'Rent', amountMinor: -40_000 }]);
});

it('is unpaid again when an old payment is deleted', async () => {
  const { result: january } = await pay('2027-01-31');
  await pay('2027-02-28');
  await pay('2027-03-31');
  await deleteTransaction(books.vault, january.id);
  expect(await unpaidDays()).toEqual(['2027-01-31', '2027-04-30']);
});

it('links the closest transaction, which stays when the link is undone', async () => {
  await books.record({ amountMinor: -475 });
  const transfer = await books.record({ amountMinor: -40_000, merchant: 'Oakridge Rentals', date: '2027-03-20' });
  const due = await dueOn('2027-03-31');
  expect((await loadLinkable(books.vault, due, books.today))[0].id).toBe(transfer.id);

  await linkDue(books.vault, due, transfer.id);
  expect(await unpaidDays()).not.toContain('2027-03-31');
  await unpayDue(books.vault, await dueOn('2027-03-31'));
  expect(await unpaidDays()).toContain('2027-03-31');
  expect(await recorded()).toHaveLength(2);
});

it('can skip an occurrence, and take that back after later ones are paid', async () => {
  await toggleSkipped(books.vault, await dueOn('2027-01-31'));
  await pay('2027-02-28');
  expect(await unpaidDays()).toEqual(['2027-03-31', '2027-04-30']);
  await toggleSkipped(books.vault, await dueOn('2027-01-31'));
  expect(await unpaidDays()).toContain('2027-01-31');
});

describe('editing', () => {
  async function edit(fields) {
    const start = await books.vault.get('bill', bill.id);
    await saveBill(
      books.vault,
      { accountId: bill.accountId, ...(await loadComingSeries(books.vault, start)), ...fields },
      start,
    );
  }

  it('keeps the 31st when only the amount changes in February', async () => {
    await pay('2027-01-31');
    await edit({ amountMinor: 45_000 });
    expect(await unpaidDays()).toEqual(['2027-02-28', '2027-03-31', '2027-04-30']);
    expect(await dueOn('2027-01-31')).toMatchObject({ amountMinor: 40_000 });
  });

  it('does not bring paid months back when the day moves', async () => {
    await pay('2027-01-31');
    await pay('2027-02-28');
    await edit({ nextDue: '2027-03-25' });
    expect(await unpaidDays()).toEqual(['2027-03-25', '2027-04-25']);
  });

  it('still owes a day of the old series whose payment is taken back', async () => {
    await pay('2027-01-31');
    await edit({ nextDue: '2027-03-25', rrule: 'FREQ=MONTHLY' });
    await unpayDue(books.vault, await dueOn('2027-01-31'));
    expect(await unpaidDays()).toEqual(['2027-01-31', '2027-03-25', '2027-04-25']);
  });
});

it('reminds of unpaid days only, and names the bill only when titles are allowed', async () => {
  await pay('2027-03-31');
  const upcoming = async (showTitles) =>
    (await billReminders({ vault: books.vault, now: '2027-03-22T12:00', t, showTitles })).find(
      ({ at }) => at > books.today,
    );
  expect(await upcoming(true)).toMatchObject({ at: '2027-04-29T09:00', title: 'Rent', body: 'Due tomorrow' });
  expect(JSON.stringify(await upcoming(false))).not.toContain('Rent');
});
