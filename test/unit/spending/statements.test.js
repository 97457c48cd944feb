import fc from 'fast-check';

import { readEntries, transactionsCsv } from '../../../mobile-app/features/spending/model/index.js';
import {
  addAccount,
  correctBalance,
  findUncategorised,
  importStatement,
  loadTransactions,
  openStatement,
  payDue,
  planImport,
  saveTransaction,
  starterCategoryId,
} from '../../../mobile-app/features/spending/services/index.js';
import { CONFLICTS } from '../../../mobile-app/services/vault/index.js';
import { sourceOfBytes } from '../../../mobile-app/utils/bytes.js';
import { createMemoryServer } from '../../support/sync/memoryServer.js';
import { createPhone, newPerson, syncAll } from '../../support/sync/phones.js';
import { createTestBooks, t } from '../../support/testBooks.js';

const fileOf = (content) => ({ name: 'Statement.csv', release: () => {}, ...sourceOfBytes(Buffer.from(content)) });

async function linesIn(content, { locale = 'en-US', currency = 'USD' } = {}) {
  const { rows, layout } = await openStatement(fileOf(content), locale);
  return readEntries(rows, layout, { locale, currency }).map((entry) => Object.values(entry).join(' '));
}

describe('reading a statement', () => {
  it.each([
    [
      'a sign, a balance and a spare comma',
      `Details,Posting Date,Description,Amount,Type,Balance,Check or Slip #
DEBIT,03/04/2027,"SQ *CORNER LARDER 0412 PORTLAND OR",-12.50,DEBIT_CARD,987.50,,
CREDIT,03/05/2027,"ACME STUDIO     PAYROLL",1200.00,ACH_CREDIT,2187.50,,`,
    ],
    [
      'no headings',
      `"03/04/2027","-12.50","*","","PURCHASE AUTHORIZED ON 03/03 CORNER LARDER #12"
"03/05/2027","1200.00","*","","ACME STUDIO"`,
    ],
    [
      'money out and money in, under the account’s details',
      `"Account Name:","Everyday ****4410"
"Account Balance:","$2187.50"

"Date","Transaction type","Description","Paid out","Paid in","Balance"
"04 Mar 2027","Visa","Corner Larder","$12.50","","$987.50"
"05 Mar 2027","Credit","Acme Studio","","$1,200.00","$2187.50"`,
    ],
    [
      'a column for the side',
      `Datum;Naam / Omschrijving;Rekening;Af Bij;Bedrag
20270304;Corner Larder;NL01;Af;12,50
20270305;Acme Studio;NL01;Bij;1200,00`,
    ],
    [
      'sides after the figures',
      'Date\tParticulars\tAmount\n4-Mar-27\tCorner Larder\t12.50 Dr\n5-Mar-27\tAcme Studio\t1,200.00 Cr',
    ],
    [
      'pending and foreign rows',
      `Type,Started Date,Description,Amount,Fee,Currency,State
CARD,2027-03-04 09:12:44,Corner Larder,-12.5,0,USD,COMPLETED
CARD,2027-03-04 10:00:00,Kiosk,-3,0,EUR,COMPLETED
CARD,2027-03-04 11:00:00,Hotel,-90,0,USD,REVERTED
TOPUP,2027-03-05 08:00:00,Acme Studio,1200,0,USD,COMPLETED`,
    ],
    [
      'a payer and a payee',
      `Buchungsdatum;Zahlungspflichtige*r;Zahlungsempfaenger*in;Betrag (€)
04.03.27;Maya;CHECKCARD 0303 CORNER LARDER #12;-12,5
05.03.27;Acme Studio;Maya;1.200`,
    ],
    [
      'mixed line ends and a sign for the currency',
      'Date,Name,Amount,Currency\r\n2027-03-04,Corner Larder,-12.50,$\n2027-03-05,Acme Studio,1200,$\r\n',
    ],
    [
      'dashes for blanks',
      'Date,Name,Debit,Credit\n2027-03-04,Corner Larder,12.50,-\n2027-03-05,Acme Studio,-,1200\n2027-03-06,Note,0,-',
    ],
    [
      'one amount that is not a number',
      `Date,Name,Amount,Balance
2027-03-03,Brought forward,n/a,1000
2027-03-04,Corner Larder,-12.50,987.50
2027-03-05,Acme Studio,1200,2187.50`,
    ],
  ])('understands %s', async (_, text) => {
    expect(await linesIn(text)).toEqual(['2027-03-04 Corner Larder -1250', '2027-03-05 Acme Studio 120000']);
  });

  it.each(['utf8', 'latin1', 'utf16le'])('reads a German one in %s', async (encoding) => {
    const text = `Kontostand vom 06.03.2027:;2.187,50 EUR
Buchungstag;Wertstellung;Buchungstext;Auftraggeber/Empfänger;Verwendungszweck;Saldo;Betrag;Währung
04.03.27;04.03.27;Lastschrift;Bäckerei Löwe;Brot, Brötchen;987,50;-1.012,50;EUR`;
    const bytes = Buffer.from(encoding === 'latin1' ? text : `\ufeff${text}`, encoding);
    expect(await linesIn(bytes, { locale: 'en-US', currency: 'EUR' })).toEqual(['2027-03-04 Bäckerei Löwe -101250']);
  });

  it('reads the apostrophe that Windows writes', async () => {
    const bytes = Buffer.from('Date,Name,Amount\n2027-03-04,Theo\x92s C\x9cur,-1 \x80', 'latin1');
    expect(await linesIn(bytes, { currency: 'EUR' })).toEqual(['2027-03-04 Theo’s Cœur -100']);
  });

  it('takes the order of day and month from the file before the phone', async () => {
    const text = 'Date,Name,Amount\n04/03/2027,A,-1\n';
    expect(await linesIn(text)).toEqual(['2027-04-03 A -100']);
    expect(await linesIn(`${text}25/03/2027,B,-2`)).toEqual(['2027-03-04 A -100', '2027-03-25 B -200']);
  });

  it('turns round a card’s statement, where spending has no minus', async () => {
    const rows = [5, 6, 7, 8, -20].map((amount) => `03/04/2027,Shop,${amount}.00`);
    const lines = await linesIn(['Date,Description,Amount', ...rows].join('\n'));
    expect([lines[0], lines[4]]).toEqual(['2027-03-04 Shop -500', '2027-03-04 Shop 2000']);
  });

  it('reads any bytes, or refuses them in words', async () => {
    const cell = fc.oneof(fc.constantFrom('03/04/2027', '-1,5', '"', ';', '\n', '1e9', '9'.repeat(30)), fc.string());
    const content = fc.oneof(fc.uint8Array(), fc.array(cell).map(String));
    await fc.assert(
      fc.asyncProperty(content, (bytes) =>
        linesIn(bytes).then(Array.isArray, ({ messageKey }) => messageKey === 'spending.statement.unreadable'),
      ),
    );
  });
});

describe('importing', () => {
  async function bringIn({ vault, account, today, now }, ...rows) {
    const statement = await openStatement(fileOf(['Date,Description,Amount', ...rows].join('\n')), 'en-US');
    const plan = await planImport(vault, statement, { account, locale: 'en-US', today });
    return { ...plan, ...(await importStatement(vault, plan, { now })) };
  }
  const coffeeOn = (day) => `2027-03-${day},FERNWOOD COFFEE PORTLAND,-4.75`;

  it('adds nothing twice, yet keeps equal coffees', async () => {
    const books = await createTestBooks({ openedOn: '2027-03-01' });
    await books.record({ amountMinor: -475, date: '2027-03-09' });
    expect(await bringIn(books, coffeeOn(10), coffeeOn(11), coffeeOn(11))).toMatchObject({ recordedCount: 1 });
    expect(await bringIn(books, coffeeOn(11), coffeeOn(11), coffeeOn(15))).toMatchObject({ recordedCount: 2 });
    expect((await books.safe()).balanceMinor).toBe(100_000 - 4 * 475);
  });

  it('counts a row once when two phones import it before they sync', async () => {
    const [server, person, today] = [createMemoryServer(), newPerson(), '2027-03-22'];
    const phones = [await createPhone(server), await createPhone(server)];
    for (const phone of phones) await phone.join(person);
    const fields = { name: 'Everyday', currency: 'USD', openingMinor: 1000, openedOn: '2027-03-10' };
    const { result: account } = await addAccount(phones[0].vault, fields, t);
    await syncAll(...phones);

    for (const [index, { vault }] of phones.entries()) {
      const books = { vault, account, today, now: new Date(`${today}T1${index}:00`) };
      await bringIn(books, coffeeOn(10), coffeeOn(11));
      await bringIn(books, coffeeOn(11), coffeeOn(11), coffeeOn(12));
    }
    await syncAll(...phones);
    for (const { vault } of phones) {
      expect(await vault.list('transaction', '2027-03')).toHaveLength(4);
      expect(await vault.list('account')).toMatchObject([{ openingMinor: 1475 }]);
      for (const type of ['account', 'transaction']) expect(await vault.list(type, CONFLICTS)).toEqual([]);
    }
  });

  it('lets an entered payment stand for one row only, across statements', async () => {
    const books = await createTestBooks({ openedOn: '2027-03-01' });
    await books.record({ amountMinor: -475, date: '2027-03-09' });
    await bringIn(books, coffeeOn(10));
    expect(await bringIn(books, coffeeOn(12))).toMatchObject({ recordedCount: 0 });
    expect(await bringIn(books, coffeeOn(10), coffeeOn(12))).toMatchObject({ transactions: [] });
  });

  it('finds every entered payment, whichever day the bank booked it on', async () => {
    const payment = fc.record({ day: fc.integer({ min: 10, max: 18 }), delay: fc.nat(4) });
    const addsNothing = async (payments) => {
      const books = await createTestBooks();
      for (const { day } of payments) await books.record({ amountMinor: -475, date: `2027-03-${day}` });
      const { transactions } = await bringIn(books, ...payments.map(({ day, delay }) => coffeeOn(day + delay)));
      expect(transactions).toEqual([]);
    };
    await fc.assert(fc.asyncProperty(fc.array(payment, { minLength: 2, maxLength: 5 }), addsNothing), { numRuns: 30 });
  });

  it('knows a bill that was ticked long after the bank paid it', async () => {
    const books = await createTestBooks({ openedOn: '2027-03-01' });
    await books.addBill({ nextDue: '2027-03-05' });
    await payDue(books.vault, (await books.unpaidThrough(books.today))[0], books);
    expect(await bringIn(books, '2027-03-06,OAK LETTINGS,-400')).toMatchObject({ transactions: [] });
  });

  it('knows a transfer that the two banks date differently', async () => {
    const books = await createTestBooks({ openedOn: '2027-03-01' });
    const savings = await books.open({ name: 'Savings' });
    await bringIn(books, '2027-03-10,TO SAVINGS,-50');
    const [{ id }] = (await books.overview()).recent;
    await books.vault.update('transaction', id, { kind: 'transfer', toAccountId: savings.id });
    const plan = await bringIn({ ...books, account: savings }, '2027-03-12,FROM EVERYDAY,50', '2027-03-13,FEE,-1');
    expect(plan.transactions).toMatchObject([{ amountMinor: -100 }]);
    expect(await bringIn(books, '2027-03-10,TO SAVINGS,-50')).toMatchObject({ transactions: [] });
  });

  it('settles each of two bills of one price, and none of another account', async () => {
    const books = await createTestBooks({ openedOn: '2027-03-01' });
    const addBill = (name, fields) => books.addBill({ name, amountMinor: 999, nextDue: '2027-03-15', ...fields });
    await addBill('Cloud', { accountId: (await books.open({ name: 'Card' })).id });
    const [films, music] = [await addBill('Films'), await addBill('Music')];
    const rows = ['2027-03-14,OWL MUSIC,-9.99', '2027-03-15,REELHOUSE,-9.99', '2027-03-16,BOOKSHOP,-9.99'];
    const { transactions } = await bringIn(books, ...rows);
    expect(transactions.map(({ billId }) => billId)).toEqual([undefined, films.id, music.id]);
  });

  it('leaves the balance alone for what came before the account was added, and is undone whole', async () => {
    const books = await createTestBooks({ openedOn: '2027-03-12' });
    const { undo } = await bringIn(books, coffeeOn(10), coffeeOn(12), coffeeOn(20));
    expect((await books.safe()).balanceMinor).toBe(100_000 - 475);
    await undo();
    expect(await books.overview()).toMatchObject({ recent: [], safe: { balanceMinor: 100_000 } });
  });

  it('takes what a correction had made up for out of that correction', async () => {
    const books = await createTestBooks({ openedOn: '2027-03-01' });
    await correctBalance(books.vault, books.account.id, 99_050, books.now);
    await bringIn(books, coffeeOn(10));
    await bringIn(books, coffeeOn(20));
    const { recent, safe } = await books.overview();
    expect([safe.balanceMinor, ...recent.map(({ kind }) => kind)]).toEqual([99_050, 'spend', 'spend']);
  });

  it('knows merchants, their refunds and the bills that are paid', async () => {
    const books = await createTestBooks({ openedOn: '2027-03-01' });
    const categoryId = starterCategoryId('coffee');
    await books.record({ amountMinor: -300, date: '2027-03-02', merchant: 'Fernwood Coffee', categoryId });
    await books.addBill({ nextDue: '2027-03-15' });
    const rows = [
      coffeeOn(10),
      '2027-03-11,FERNWOOD COFFEE,3.00',
      '2027-03-14,OAK LETTINGS,-400',
      '2027-03-16,SOFA,-400',
    ];
    expect((await bringIn(books, ...rows)).transactions.reverse()).toMatchObject([
      { kind: 'spend', merchant: 'Fernwood Coffee', categoryId },
      { kind: 'refund', categoryId },
      { billDay: '2027-03-15' },
      expect.not.objectContaining({ billDay: '2027-03-15' }),
    ]);
    expect((await books.safe()).billsMinor).toBe(0);
  });

  it('finds nothing new in its own export', async () => {
    const books = await createTestBooks();
    await books.record({ amountMinor: -475, merchant: 'Fernwood' });
    await books.record({ kind: 'income', amountMinor: 90_000, merchant: 'Acme' });
    const { transactions, catalogue } = await loadTransactions(books.vault, {});
    const statement = await openStatement(fileOf(transactionsCsv(transactions, { catalogue, t })), 'de-DE');
    const plan = await planImport(books.vault, statement, { ...books, locale: 'de-DE' });
    expect(plan).toMatchObject({ transactions: [], recordedCount: 2, leftOutCount: 0 });
  });

  it('gives one category to all of a merchant’s uncategorised spending', async () => {
    const books = await createTestBooks();
    const { vault, now } = books;
    await bringIn(books, coffeeOn(10), '2027-01-05,Fernwood Coffee Portland,-3', '2027-03-10,Other,-1');
    const [id, ...fellowIds] = await findUncategorised(vault, 'fernwood coffee portland');
    const categoryId = starterCategoryId('coffee');
    await saveTransaction(vault, { categoryId }, { start: await vault.get('transaction', id), fellowIds, now });
    expect((await loadTransactions(vault, { categoryId })).transactions).toHaveLength(2);
  });
});
