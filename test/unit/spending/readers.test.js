import { readFileSync } from 'node:fs';

import fc from 'fast-check';

import { calmName, readBankNotification, readReceipt } from '../../../mobile-app/features/spending/model/index.js';
import { recognisedLines, sampleReceipts } from '../../support/receipts.js';

describe('readReceipt', () => {
  it.each(sampleReceipts)('reads a receipt from $expected.merchant', ({ text, locale, expected }) => {
    expect(readReceipt(recognisedLines(text), { locale })).toEqual(expected);
  });

  it.each([-0.03, 0.03])('reads them on a slope of %d, in any order', (tilt) => {
    const read = ({ text, locale }) => readReceipt(recognisedLines(text, tilt).reverse(), { locale });
    expect(sampleReceipts.map(read)).toEqual(sampleReceipts.map(({ expected }) => expected));
  });

  it.each([
    [
      'ja-JP',
      'JPY',
      'こはく食堂\n2027年3月4日 12:10\n小計  ¥1,200\n消費税  ¥120\n合 計  ¥1,320\nお預り  ¥2,000\nお釣り  ¥680',
      1320,
    ],
    ['en-KW', 'KWD', 'Pearl Lantern Cafe\n04/03/2027\nLatte  1.750\nTotal KD  4.750', 4750],
  ])('reads a total in %s with the decimals of %s', (locale, currency, text, totalMinor) => {
    expect(readReceipt(recognisedLines(text), { locale, currency })).toMatchObject({ totalMinor, date: '2027-03-04' });
  });

  it('leaves blank what it cannot find', () => {
    const nothing = { totalMinor: null, date: null, merchant: null };
    expect(readReceipt([], { locale: 'en-US' })).toEqual(nothing);
    expect(readReceipt(recognisedLines('Thank you\nBread  3.10\n31/02/2027'), { locale: 'en-GB' })).toEqual(nothing);
  });
});

describe('readBankNotification', () => {
  const notifications = readFileSync(new URL('../../fixtures/spending/notifications.jsonl', import.meta.url), 'utf8')
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));

  function isReadRightly({ locale, currency, expect: wanted, ...notification }) {
    const payment = readBankNotification(notification, { locale, currency });
    if (!wanted || !payment) return wanted === payment;
    return (
      payment.amountMinor === Number(wanted.amount.replace('.', '')) &&
      payment.currency === wanted.currency &&
      (payment.merchant ?? '') === wanted.merchant.normalize('NFKC').replace(/\.$/, '')
    );
  }

  it('reads every sample but those that are known to be beyond it', () => {
    expect(notifications.filter((each) => isReadRightly(each) === Boolean(each.isMissed))).toEqual([]);
  });

  it('tells a refund from income', () => {
    const kindOf = (text) => readBankNotification({ text }, { locale: 'en-GB' }).kind;
    expect(['Ashby Shoes refunded £27.', 'Sam sent you £27.', 'You sent Sam £27.'].map(kindOf)).toEqual([
      'refund',
      'income',
      'spend',
    ]);
  });

  it.each([
    ['Wrenfield £7.20', -720],
    ['You splurged £7.20 at Wrenfield', -720],
    ['ZipTap 3321 WRENFIELD £7.20 04/01', -720],
    ['£7.20 at Wrenfield. Earn more this month', -720],
    ['Your nest egg swelled by £7.20', undefined],
    ['Wrenfield will take £7.20', undefined],
  ])('judges “%s” by its shape, with no known verb of payment', (text, amountMinor) => {
    expect(readBankNotification({ text }, { locale: 'en-GB' })?.amountMinor).toBe(amountMinor);
  });

  it('gives null or a whole, non-zero amount for any jumble of bank words', () => {
    const word = fc.oneof(
      fc.constantFrom(...notifications.flatMap(({ text }) => text.split(' '))),
      fc.string({ unit: 'binary' }),
    );
    const words = fc.array(word, { maxLength: 30 }).map((all) => all.join(' '));
    fc.assert(
      fc.property(words, words, (title, text) => {
        const payment = readBankNotification({ title, text }, { locale: 'en-US' });
        return payment === null || (Number.isSafeInteger(payment.amountMinor) && payment.amountMinor !== 0);
      }),
      { numRuns: 500 },
    );
  });
});

it.each([
  ["O'DWYER'S GARDEN YARD", "O'Dwyer's Garden Yard"],
  ['CAFÉ 5TH AVENUE', 'Café 5th Avenue'],
  ['iPhone Doctor', 'iPhone Doctor'],
  ['KFC', 'KFC'],
])('calms %s to %s', (name, calm) => expect(calmName(name)).toBe(calm));
