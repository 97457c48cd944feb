import { sortBy } from '../../../../utils/collections.js';
import {
  CURRENCIES,
  CURRENCY_SIGNS,
  currencyForSign,
  nationalCurrency,
  parseBankAmount,
} from '../../../../utils/money/index.js';
import { lazyPattern, says, startsWithWord, wordsFor } from './vocabulary.js';

const FIGURE = /\d{1,3}(?: \d{3})+(?:[.,]\d{1,3})?(?!\d)|\d(?:[\d.,']*\d)?(?:[.,]-+(?!\d))?/g;

// Codes count only in capitals, or "all", "try" and "top" would be money.
function anySign() {
  const spellings = CURRENCY_SIGNS.flatMap((sign) => [sign, sign.toUpperCase(), sign[0].toUpperCase() + sign.slice(1)]);
  return sortBy([...CURRENCIES, ...new Set(spellings)], ({ length }) => -length)
    .join('|')
    .replace(/\$/g, '\\$');
}

const signBefore = lazyPattern(() => `([+-]?)(?<![A-Za-zà-ÿ])(${anySign()})[.:]? ?([+-]?)$`, '');
const signAfter = lazyPattern(() => `^ ?(${anySign()})(?![A-Za-zà-ÿ])`, '');
const asideBefore = lazyPattern(() => `${wordsFor('asideBefore')}(?:[ :.=(-]|${wordsFor('filler')}|[x*]*\\d{4})*$`);
const unsignedBefore = lazyPattern(() => `${wordsFor('unsigned')} ?$`);
const atBefore = lazyPattern(() => `^ (?:${wordsFor('spent', 'paying')} )?${wordsFor('at')} `);
const asideAfter = lazyPattern(() => `^(?: |${wordsFor('filler')})*${wordsFor('asideAfter')}(?!:)`);

/**
 * Every sum of money in a sentence. `isAside` marks a balance, a limit or a reward, and `isRound` a sum like "$50".
 * @returns {{ minor: number, currency: string, sign: string, start: number, end: number, isAside: boolean, isRound: boolean }[]}
 */
export function findAmounts(sentence, home) {
  const amounts = [];
  for (const { 0: figure, index } of sentence.matchAll(FIGURE)) {
    const from = amounts.at(-1)?.end ?? 0;
    const before = sentence.slice(from, index);
    const marked =
      markedAround(before, figure, sentence.slice(index + figure.length)) ?? unmarked(before, figure, home);
    const currency = marked && currencyForSign(marked.symbol, home);
    const minor = currency && parseBankAmount(figure, { ...home, currency });
    if (!minor) continue;

    const [start, end] = [index - marked.before, index + figure.length + marked.after];
    const after = asideAfter().exec(sentence.slice(end))?.[0];
    // In "$9 at Balance Yoga" the capital shows that it is a name.
    const label = after && after === after.toLowerCase() ? after : '';
    const isAside =
      Boolean(label) || (asideBefore().test(sentence.slice(from, start)) && !isPaidAt(sentence.slice(end)));
    const isRound = minor % 500 === 0 && !/[.,]00$/.test(figure);
    amounts.push({ minor, currency, sign: marked.sign, start, end, isAside, isRound });
  }
  return amounts;
}

/** "Over your limit: $318 at Timberline" is a payment, whatever comes before it. */
function isPaidAt(rest) {
  const name = rest.replace(atBefore(), '').split(' ', 2).join(' ');
  return /^\p{Lu}/u.test(name) && !startsWithWord('own', name) && !says('bank', name);
}

/** The currency symbol and the plus or minus beside a figure, with the room that they take. */
function markedAround(before, figure, after) {
  const leading = signBefore().exec(before);
  const trailing = signAfter().exec(after);
  // In "card 4417 $12.30" the symbol belongs to the next figure.
  const isOurs =
    trailing && (/[.,]/.test(figure) || !/^\.? ?\d/.test(after.slice(trailing[0].length)) || trailing[1] === '円');
  if (leading) {
    // "$12.00 CAD" says which dollar it is.
    const code = isOurs && CURRENCIES.includes(trailing[1]) && leading[2] === '$' ? trailing : null;
    const sign = leading[1] || leading[3];
    return { symbol: code?.[1] ?? leading[2], sign, before: leading[0].length, after: code?.[0].length ?? 0 };
  }
  const sign = /(?:^|\s)([+-])$/.exec(before)?.[1] ?? '';
  return isOurs ? { symbol: trailing[1], sign, before: sign.length, after: trailing[0].length } : null;
}

/** "Debited by 120.00" is in the home currency. */
function unmarked(before, figure, { currency, locale }) {
  const symbol = /\.\d\d?$/.test(figure) && unsignedBefore().test(before) && (currency ?? nationalCurrency(locale));
  return symbol ? { symbol, sign: '', before: 0, after: 0 } : null;
}
