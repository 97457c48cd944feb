import { oneOf, phrase, words } from './phrases.js';

/** A term for a number in figures. */
export function figures(source) {
  const whole = new RegExp(`^(?:${source})$`);
  return { source, read: (text) => (whole.test(text) ? Number(text.replace(',', '.')) : null) };
}

const counted = (names, first = 1, step = 1) =>
  words(Object.fromEntries(names.split(' ').map((name, index) => [name, first + index * step])));

const ONES = counted('one two three four five six seven eight nine');
const TEENS = counted('ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen', 10);
const TENS = counted('twenty thirty forty|fourty fifty sixty seventy eighty ninety', 20, 10);

export const SPELLED_HOUR = oneOf(counted('ten eleven twelve', 10), ONES);

export const SPELLED_FROM_TEN = oneOf(
  phrase`${TENS}(?:(?:-| )${ONES})?`.means((tens, ones = 0) => tens + ones),
  TEENS,
);

export const NUMBER = oneOf(figures('[1-9]\\d{0,2}'), SPELLED_FROM_TEN, ONES);

/** "3", "three", "a", "a couple of". */
export const COUNT = oneOf(NUMBER, words({ 'a|an': 1, 'a couple|a couple of|couple of': 2, 'a few': 3 }));

const ORDINAL_ENDING = 'st|nd|rd|th';

const FIRST_TO_NINTH = counted('first second third fourth fifth sixth seventh eighth ninth');

export const ORDINAL = oneOf(
  phrase`${figures('[1-9]\\d?')}${ORDINAL_ENDING}`.means((number) => number),
  phrase`${TENS}(?:-| )${FIRST_TO_NINTH}`.means((tens, ones) => tens + ones),
  FIRST_TO_NINTH,
  counted('tenth eleventh twelfth thirteenth fourteenth fifteenth sixteenth seventeenth eighteenth nineteenth', 10),
  counted('twentieth thirtieth', 20, 10),
);
