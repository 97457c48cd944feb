import { exponentOf, unitOf } from './currencies.js';

const MINUS = '−';

// Building an Intl formatter costs far more than using one.
const formatters = new Map();

function format(locale, currency, decimals, value, currencyDisplay = 'symbol') {
  const key = `${locale} ${currency} ${decimals} ${currencyDisplay}`;
  if (!formatters.has(key)) {
    const digits = { minimumFractionDigits: decimals, maximumFractionDigits: decimals };
    formatters.set(key, new Intl.NumberFormat(locale, { style: 'currency', currency, currencyDisplay, ...digits }));
  }
  return formatters.get(key).format(value);
}

const withoutDigits = (text) => text.replace(/\p{Nd}/gu, '').trim();

/** Amounts of one currency, in minor units, as a locale writes them. */
export function createMoneyFormats({ currency, locale }) {
  const write = (minor, decimals) =>
    (minor < 0 ? MINUS : '') + format(locale, currency, decimals, Math.abs(minor) / unitOf(currency));
  const exact = (minor) => write(minor, exponentOf(currency));

  return {
    currency,
    locale,
    exact,
    /** Without decimals where they are all zeros. */
    tidy: (minor) => (minor % unitOf(currency) === 0 ? write(minor, 0) : exact(minor)),
    /** To the nearest whole unit, for axes and estimates. */
    rounded: (minor) => write(Math.round(minor / unitOf(currency)) * unitOf(currency), 0),
    /** With a plus sign on money that came in. */
    signed: (minor) => (minor > 0 ? '+' : '') + exact(minor),
    symbol: () => withoutDigits(format(locale, currency, 0, 0)),
    name: () => withoutDigits(format(locale, currency, 0, 2, 'name')),
  };
}
