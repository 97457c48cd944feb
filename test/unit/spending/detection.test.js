import { detectionSetting, homeCurrencySetting } from '../../../mobile-app/features/spending/model/index.js';
import {
  acceptDetected,
  chooseSourceApp,
  collectNotifications,
  dismissDetected,
  loadReview,
  starterCategoryId,
} from '../../../mobile-app/features/spending/services/index.js';
import { writeSetting } from '../../../mobile-app/services/settings/index.js';
import { createTestBooks } from '../../support/testBooks.js';

const BANK = { id: 'example.bank', name: 'Larkspur Bank' };
const COFFEE = 'You spent $4.75 at FERNWOOD COFFEE. Your balance is $912.40.';

let books;

/** Hands over a queue of notifications, and returns the ids that were taken off it. */
async function deliver(...notifications) {
  const forgotten = [];
  const queue = notifications.map((each, id) => ({
    id,
    appId: BANK.id,
    key: 'k',
    title: BANK.name,
    text: COFFEE,
    postedAt: books.now.getTime(),
    ...each,
  }));
  const bankNotifications = { waiting: async () => queue, forget: async (ids) => forgotten.push(...ids) };
  await collectNotifications(books.vault, { bankNotifications, locale: { tag: 'en-US' } });
  return forgotten;
}

const waiting = async () => (await loadReview(books.vault, books.today)).items;

beforeEach(async () => {
  books = await createTestBooks();
  await chooseSourceApp(books.vault, BANK, true);
});

it('check 9: with detection off, a bank notification makes no transaction', async () => {
  expect(await deliver({})).toEqual([0]);
  expect((await books.vault.buckets('transaction')).size).toBe(0);
});

describe('with detection on', () => {
  beforeEach(() => writeSetting(books.vault, detectionSetting, true));

  it('keeps nothing from other apps, or of what is not a payment', async () => {
    expect(
      await deliver({ appId: 'example.chat' }, { text: 'Enter 604118 to confirm your $249.00 purchase.' }),
    ).toEqual([0, 1]);
    expect((await books.vault.buckets('transaction')).size).toBe(0);
  });

  it('reads "$" as the home dollar on a phone that is set to American English', async () => {
    const chequing = await books.open({ name: 'Chequing', currency: 'CAD' });
    await writeSetting(books.vault, homeCurrencySetting, 'CAD');
    await deliver({});
    expect(await waiting()).toMatchObject([{ detected: { currency: 'CAD' }, suggestion: { accountId: chequing.id } }]);
  });

  it('keeps a payment without its text, and counts it only once it is accepted', async () => {
    const categoryId = starterCategoryId('coffee');
    await books.record({ merchant: 'Fernwood Coffee', categoryId, amountMinor: -1000, date: '2027-02-01' });
    await deliver({});
    const [item] = await waiting();
    expect(JSON.stringify(item)).not.toMatch(/912\.40|balance/);
    expect(await books.overview()).toMatchObject({
      safe: { balanceMinor: 99_000 },
      spentTodayMinor: 0,
      reviewCount: 1,
    });

    await acceptDetected(books.vault, item);
    expect(await books.overview()).toMatchObject({
      spentTodayMinor: 475,
      reviewCount: 0,
      recent: [{ merchant: 'Fernwood Coffee', categoryId }, {}],
    });
  });

  it('drops a repeated delivery, even after the first was dismissed', async () => {
    await deliver({}, { postedAt: books.now.getTime() + 2000 });
    expect(await waiting()).toHaveLength(1);
    await dismissDetected(books.vault, (await waiting())[0]);
    await deliver({});
    expect(await books.overview()).toMatchObject({ reviewCount: 0, recent: [] });
  });

  it('flags a second equal coffee, but keeps it', async () => {
    await deliver({}, { postedAt: books.now.getTime() + 600_000 }, { text: 'You spent $4.75 at Rose City Transit.' });
    expect((await waiting()).map(({ lookAlike }) => Boolean(lookAlike))).toEqual([true, false, false]);
  });

  it('offers to settle the bill that a payment matches', async () => {
    await books.addBill({ nextDue: '2027-03-24' });
    await deliver({ text: '$400.00 paid to Oakridge Rentals.' });
    await acceptDetected(books.vault, (await waiting())[0]);
    expect(await books.safe()).toMatchObject({ billsMinor: 0, dailyMinor: 6000 });
  });

  it('suggests no account for a currency that has none', async () => {
    await deliver({ text: 'You spent €18.50 at Café Mirabel.' });
    expect(await waiting()).toMatchObject([{ detected: { currency: 'EUR' }, suggestion: { accountId: null } }]);
  });
});
