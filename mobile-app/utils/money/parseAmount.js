import { currenciesSigned, exponentOf } from './currencies.js';

/** Small enough that sums of many stay exact. */
export const LARGEST_AMOUNT = 10 ** 13 - 1;

// In threes, or in India's twos before a last three, with one kind of separator.
const GROUPED = /^[1-9]\d{0,2}([.,' ])(?:(?:\d{3}\1)*|(?:\d{2}\1)+)\d{3}$/;
const AROUND_DIGITS = /^(\D*?)\s*((?<!\p{L})[.,]\d+|\d(?:[\d.,' ]*\d)?[.,]?)\s*(\D*)$/u;

const decimalMarks = new Map();

/** The "." or "," that a locale writes before its decimals. */
export function decimalMarkOf(localeTag) {
  if (!decimalMarks.has(localeTag)) {
    decimalMarks.set(localeTag, new Intl.NumberFormat(localeTag).format(1.5).includes(',') ? ',' : '.');
  }
  return decimalMarks.get(localeTag);
}

/** Wide and Arabic digits, typographic dashes and odd spaces, as their plain twins. */
export const plainFigures = (text) =>
  text
    .normalize('NFKC')
    .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) => digit.charCodeAt(0) % 16)
    .replace(/\u066b/g, '.')
    .replace(/\u066c/g, ',')
    .replace(/[−–—]/g, '-')
    .replace(/[’ʼ]/g, "'")
    .replace(/\p{Cf}/gu, '');

/**
 * Reads an amount as people type it: "15,38", "1.234,56", "$ 1,234", "(12.50)".
 * @param {{ currency?: string, locale?: string }} context
 * @returns {{ minor: number } | { choices: number[] } | { problem: string }} `choices` are the
 *   readings of something ambiguous. A problem is "empty", "notANumber", "otherCurrency",
 *   "tooPrecise" or "tooLarge".
 */
export function parseAmount(text, { currency, locale = 'en' } = {}) {
  const plain = plainFigures(text)
    .trim()
    .replace(/(\d)[.,]-+(?!\d)/, '$1');
  if (plain === '') return { problem: 'empty' };
  const [, before, digits, after] = AROUND_DIGITS.exec(plain) ?? [];
  if (!digits) return { problem: 'notANumber' };

  const around = `${before} ${after}`;
  const meanings = around
    .split(/[\s()+-]/)
    .filter(Boolean)
    .map(currenciesSigned);
  if (/[+-].*[+-]/.test(around) || meanings.some(({ length }) => length === 0)) return { problem: 'notANumber' };
  if (currency && meanings.some((codes) => !codes.includes(currency))) return { problem: 'otherCurrency' };

  const { readings, problem } = readDigits(digits, exponentOf(currency), decimalMarkOf(locale));
  if (problem) return { problem };
  if (readings.some((minor) => minor > LARGEST_AMOUNT)) return { problem: 'tooLarge' };
  const signed = /-|\(.*\)/.test(around) ? readings.map((minor) => 0 - minor) : readings;
  return signed.length === 1 ? { minor: signed[0] } : { choices: signed };
}

/** In minor units, or nothing. A bank writes all of a currency's decimals or none, which settles "4.750". */
export function parseBankAmount(text, context) {
  const { minor, choices } = parseAmount(text, context);
  return minor ?? choices?.[exponentOf(context.currency) === 3 ? 1 : 0];
}

function readDigits(digits, exponent, localMark) {
  const toMinor = (whole, fraction = '') =>
    Number(whole.replace(/\D/g, '') + fraction.padEnd(exponent, '0').slice(0, exponent));
  const [, whole, mark, fraction] = /^(.*?)(?:([.,])(\d*))?$/.exec(digits);
  const canBeDecimal = /^\d*$/.test(whole) || (GROUPED.test(whole) && !whole.includes(mark));

  if (GROUPED.test(digits)) {
    if (!mark || !canBeDecimal || exponent === 0) return { readings: [toMinor(digits)] };
    // "1.234" is clear only where the locale and the currency agree on what it is.
    const [asThousands, asDecimal] = [toMinor(digits), toMinor(whole, fraction)];
    if (exponent === 3) return { readings: mark === localMark ? [asDecimal] : [asThousands, asDecimal] };
    return { readings: mark === localMark ? [asThousands, asDecimal] : [asThousands] };
  }
  if (!canBeDecimal) return { problem: 'notANumber' };
  if (/[1-9]/.test(fraction?.slice(exponent) ?? '')) return { problem: 'tooPrecise' };
  return { readings: [toMinor(whole, fraction)] };
}

/** An amount as a person would type it, which `parseAmount` reads back exactly. */
export function typedAmount(minor, { currency, locale = 'en' }) {
  const exponent = exponentOf(currency);
  const digits = String(Math.abs(minor)).padStart(exponent + 1, '0');
  const point = digits.length - exponent;
  const fraction = exponent > 0 ? decimalMarkOf(locale) + digits.slice(point) : '';
  return `${minor < 0 ? '-' : ''}${digits.slice(0, point)}${fraction}`;
}
