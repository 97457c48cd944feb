import fc from 'fast-check';
import Papa from 'papaparse';

import {
  transactionFields,
  transactionForm,
  transactionsCsv,
  transactionValues,
  UNCATEGORISED,
} from '../../../mobile-app/features/spending/model/index.js';
import {
  findTransactions,
  loadCatalogue,
  loadTransactions,
  scanReceipt,
  starterCategoryId,
} from '../../../mobile-app/features/spending/services/index.js';
import { sourceOfBytes } from '../../../mobile-app/utils/bytes.js';
import { range } from '../../../mobile-app/utils/collections.js';
import { addMonths, firstDayOf } from '../../../mobile-app/utils/dates/index.js';
import { createTestBooks, t } from '../../support/testBooks.js';

const locale = 'en-US';
let books;
let yen;
let catalogue;

beforeEach(async () => {
  books = await createTestBooks();
  yen = await books.open({ name: 'Yen', currency: 'JPY' });
  catalogue = await loadCatalogue(books.vault);
});

describe('the editor’s form', () => {
  const valuesOf = (start) => transactionValues(start, { catalogue, locale, today: books.today });
  const check = (typed, start = {}) => transactionForm(locale, catalogue).safeParse({ ...valuesOf(start), ...typed });
  const saved = (typed, start = {}) => transactionFields(check(typed, start).data, { catalogue, start });

  it('signs an amount by its kind, and keeps a correction’s direction', () => {
    expect(['spend', 'income', 'refund'].map((kind) => saved({ kind, amount: '15,38' }).amountMinor)).toEqual([
      -1538, 1538, 1538,
    ]);
    expect(saved({ amount: '2' }, { kind: 'correction', amountMinor: 100 }).amountMinor).toBe(200);
  });

  it('reads each side of a transfer in its own currency, and drops the merchant', () => {
    const typed = { kind: 'transfer', amount: '100', toAccountId: yen.id, received: '15,200', merchant: 'Left over' };
    expect(saved(typed)).toMatchObject({ amountMinor: -10_000, receivedMinor: 15_200, merchant: '' });
  });

  it('marks every faulty field at once', () => {
    const { error } = check({ kind: 'transfer', amount: '0', toAccountId: books.account.id, date: null });
    expect(error.issues.map(({ path }) => path[0]).sort()).toEqual(['amount', 'date', 'toAccountId']);
  });

  it('does not take detected euros for dollars', () => {
    expect(valuesOf({ amountMinor: -1850, currency: 'EUR' }).amount).toBe('');
    expect(valuesOf({ amountMinor: -950, currency: 'JPY' })).toMatchObject({ amount: '950', accountId: yen.id });
  });
});

describe('the list', () => {
  const listed = async (filter) =>
    (await loadTransactions(books.vault, filter)).transactions.map(({ amountMinor }) => -amountMinor);

  it('searches and filters all history, newest first', async () => {
    const categoryId = starterCategoryId('coffee');
    await books.record({ amountMinor: -1, merchant: 'Café Mirabel', categoryId, date: '2019-05-05' });
    await books.record({ amountMinor: -4275, merchant: 'Alder Market', notes: 'Cake for the cafe' });
    await books.record({ amountMinor: -3, kind: 'transfer', toAccountId: yen.id, date: '2027-01-01' });
    await books.record({ amountMinor: -4, merchant: 'Café Mirabel', status: 'review' });

    expect(await listed({})).toEqual([4275, 3, 1]);
    expect(await listed({ query: 'cafe' })).toEqual([4275, 1]);
    expect(await listed({ query: '42.75' })).toEqual([4275]);
    expect(await listed({ query: 'cafe', categoryId })).toEqual([1]);
    expect(await listed({ categoryId: UNCATEGORISED })).toEqual([4275]);
    expect(await listed({ accountId: yen.id })).toEqual([3]);
    expect(await listed({ merchant: 'CAFÉ MIRABEL' })).toEqual([1]);
    expect(await listed({ period: { from: '2027-01', to: '2027-02' } })).toEqual([3]);
    expect(await findTransactions(books.vault, 'mirabel', { limit: 5 })).toMatchObject([
      { title: 'Café Mirabel', day: '2019-05-05' },
    ]);
  });

  it('reaches further back a page at a time', async () => {
    for (const back of range(15))
      await books.record({ amountMinor: -1, date: firstDayOf(addMonths('2027-03', -back)) });
    expect(await loadTransactions(books.vault, {}, 1)).toMatchObject({ transactions: { length: 12 }, hasMore: true });
    expect(await loadTransactions(books.vault, {}, 2)).toMatchObject({ transactions: { length: 15 }, hasMore: false });
  });
});

describe('the CSV file', () => {
  const csvWith = (text) =>
    transactionsCsv(
      [
        {
          kind: 'spend',
          date: '2027-03-22',
          amountMinor: -475,
          currency: 'USD',
          accountId: books.account.id,
          merchant: text,
          notes: text,
        },
      ],
      { catalogue, t },
    );

  it('keeps amounts as numbers, and ordinary text as it is', () => {
    const text = 'Wren & "Whistle", Café\nsecond line';
    expect(Papa.parse(csvWith(text), { header: true }).data).toMatchObject([
      { Amount: '-4.75', Account: 'Everyday', Merchant: text },
    ]);
  });

  it('holds no formula, whichever separator a spreadsheet splits on', () => {
    const risky = fc.string({ unit: fc.constantFrom(...'=+-@＝\t\r\n ;,"A1(') });
    fc.assert(
      fc.property(risky, fc.constantFrom(',', ';', '\t'), (text, delimiter) => {
        const cells = Papa.parse(csvWith(text), { delimiter }).data.flat();
        expect(cells.filter((cell) => /^\s*[=+\-@＝]/.test(cell) && cell !== '-4.75')).toEqual([]);
      }),
      { numRuns: 500 },
    );
  });
});

describe('scanning a receipt', () => {
  function scanWith(services) {
    const released = [];
    const file = (name) => ({ ...sourceOfBytes(Uint8Array.of(1, 2, 3)), release: async () => released.push(name) });
    const device = { locale: { tag: locale }, imageTools: { upright: async () => file('upright') }, ...services };
    return { released, scan: scanReceipt(books.vault, file('picked'), { device, currency: 'USD' }) };
  }
  const fail = () => Promise.reject(new Error('No'));

  it('keeps the picture and deletes both plain copies when recognition fails', async () => {
    const { released, scan } = scanWith({ textRecognition: { recognise: fail } });
    const { media, ...found } = await scan;
    expect(found).toEqual({ totalMinor: null, date: null, merchant: null });
    expect([...(await books.vault.media.read(media))]).toEqual([1, 2, 3]);
    expect(released).toEqual(['picked', 'upright']);
  });

  it('says so when the file is no picture', async () => {
    const { released, scan } = scanWith({ imageTools: { upright: fail } });
    await expect(scan).rejects.toThrow('spending.receipt.notAPicture');
    expect(released).toEqual(['picked']);
  });
});
