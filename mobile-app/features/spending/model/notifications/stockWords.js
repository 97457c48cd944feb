import { lazyPattern, wordsFor } from './vocabulary.js';

/** The kinds of word which say that something has happened. */
export const PAST = ['spent', 'received', 'refunded', 'done'];

/** The kinds which show that an amount is only talked about. */
export const TALK = ['negation', 'ahead', 'arranged', 'asking', 'recap', 'offer'];

const STOCK = [
  ...PAST,
  ...['paying', 'wages', 'asideBefore', 'asideAfter', 'numbered', 'label', 'own', 'bank'],
  ...['plain', 'filler', 'at', 'to', 'from', 'by', 'did', 'joiner', 'article', 'ending'],
];

// Each bank has its own words for what was paid with: "tarj. 1190", "from your Food space".
const MEANS = /\b[a-z]+\.? [*x]*\d{3}|\bfrom your [A-Z]\w* \w+/g;

const stockWords = lazyPattern(() => wordsFor(...STOCK), 'gi');

/** The words that are left once those in which banks report payments are taken out. */
export const strangeWords = (text) => text.replace(stockWords(), ' ').match(/\p{L}{3,}|\p{Lo}{2}/gu) ?? [];

/** Whether some text has a word that is neither a stock word nor, by its capital, part of a name. */
export const isProse = (text) => strangeWords(text.replace(MEANS, '')).some((word) => /^\p{Ll}+$/u.test(word));
