import fc from 'fast-check';

import {
  createMoneyFormats,
  CURRENCIES,
  currencyForSign,
  exponentOf,
  LARGEST_AMOUNT,
  parseAmount,
  typedAmount,
} from '../../../mobile-app/utils/money/index.js';

const dollars = { currency: 'USD', locale: 'en-US' };
const amounts = fc.integer({ min: -LARGEST_AMOUNT, max: LARGEST_AMOUNT });
const contexts = fc.record({
  currency: fc.constantFrom('USD', 'EUR', 'JPY', 'KWD', 'INR'),
  locale: fc.constantFrom('en-US', 'de-DE', 'fr-FR', 'de-CH', 'en-IN', 'pt-BR', 'ja-JP', 'ar-EG'),
});

describe('parseAmount', () => {
  it.each([
    ['15,38', 1538],
    ['1.234,56', 123_456],
    ['1,234.56', 123_456],
    ['1 234,5', 123_450],
    ['1’180.50', 118_050],
    ['1,02,340.80', 10_234_080],
    ['1,234', 123_400],
    ['1.234.567', 123_456_700],
    ['.5', 50],
    ['12.', 1200],
    ['12,-', 1200],
    ['19.99', 1999],
    ['4.5000', 450],
    [' $ 4.75 ', 475],
    ['4.75 usd', 475],
    ['１２．５０', 1250],
    ['(12.50)', -1250],
    ['−3', -300],
    ['3.20-', -320],
    ['0', 0],
  ])('reads %j as %i cents', (text, minor) => expect(parseAmount(text, dollars)).toEqual({ minor }));

  it.each([
    ['', 'empty'],
    ['abc', 'notANumber'],
    ['1e3', 'notANumber'],
    ['5k', 'notANumber'],
    ['12%', 'notANumber'],
    ['1.2.3', 'notANumber'],
    ['12 50', 'notANumber'],
    ['1,23,4', 'notANumber'],
    ['--4', 'notANumber'],
    ['€12', 'otherCurrency'],
    ['0.125', 'tooPrecise'],
    ['1234.567', 'tooPrecise'],
    ['99999999999999999999', 'tooLarge'],
  ])('refuses %j as %s', (text, problem) => expect(parseAmount(text, dollars)).toEqual({ problem }));

  it.each([
    ['1.234', 'USD', 'en-US', { choices: [123_400, 123] }],
    ['1.234', 'EUR', 'de-DE', { minor: 123_400 }],
    ['1,234', 'EUR', 'de-DE', { choices: [123_400, 123] }],
    ['1.234', 'JPY', 'en-US', { minor: 1234 }],
    ['12.5', 'JPY', 'en-US', { problem: 'tooPrecise' }],
    ['1.234', 'KWD', 'en-US', { minor: 1234 }],
    ['1,234', 'KWD', 'en-US', { choices: [1_234_000, 1234] }],
    ['Rs.50', 'INR', 'en-IN', { minor: 5000 }],
  ])('weighs %j in %s and %s', (text, currency, locale, reading) => {
    expect(parseAmount(text, { currency, locale })).toEqual(reading);
  });

  it('reads back exactly what an editor fills in', () => {
    fc.assert(
      fc.property(
        amounts,
        contexts,
        (minor, context) => parseAmount(typedAmount(minor, context), context).minor === minor,
      ),
    );
  });

  it('reads any amount as its locale groups it', () => {
    fc.assert(
      fc.property(amounts, contexts, (minor, context) => {
        const minimumFractionDigits = exponentOf(context.currency);
        const text = (minor / 10 ** minimumFractionDigits).toLocaleString(context.locale, { minimumFractionDigits });
        expect(parseAmount(text, context)).toEqual({ minor });
      }),
    );
  });

  it('gives whole minor units or a reason, whatever is typed', () => {
    const typing = fc.string({ unit: fc.constantFrom(...'0123456789.,- $€’k') });
    fc.assert(
      fc.property(typing, contexts, (text, context) => {
        const { minor, choices = [minor], problem } = parseAmount(text, context);
        return Boolean(problem) || choices.every(Number.isSafeInteger);
      }),
      { numRuns: 2000 },
    );
  });
});

it('writes each currency with its own decimals', () => {
  const write = (currency, locale = 'en-US') =>
    createMoneyFormats({ currency, locale }).exact(-123_456).replace(/\s/g, ' ');
  expect([write('USD'), write('JPY'), write('KWD'), write('EUR', 'de-DE')]).toEqual([
    '−$1,234.56',
    '−¥123,456',
    '−KWD 123.456',
    '−1.234,56 €',
  ]);
  expect(CURRENCIES.filter((currency) => !createMoneyFormats({ currency, locale: 'en' }).symbol())).toEqual([]);
});

it('takes a shared sign for the home currency, or else the local one', () => {
  expect(['$', '£'].map((sign) => currencyForSign(sign, { currency: 'CAD', locale: 'en-US' }))).toEqual(['CAD', 'GBP']);
  expect(['en-AU', 'es-MX', 'en-GB', 'en'].map((locale) => currencyForSign('$', { locale }))).toEqual([
    'AUD',
    'MXN',
    'USD',
    'USD',
  ]);
});
