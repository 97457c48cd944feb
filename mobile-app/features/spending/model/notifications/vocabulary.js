import { sortBy } from '../../../../utils/collections.js';
import { foldText } from '../../../../utils/foldText.js';
import { dutch } from './languages/dutch.js';
import { english } from './languages/english.js';
import { french } from './languages/french.js';
import { german } from './languages/german.js';
import { italian } from './languages/italian.js';
import { japanese } from './languages/japanese.js';
import { portuguese } from './languages/portuguese.js';
import { scandinavian } from './languages/scandinavian.js';
import { spanish } from './languages/spanish.js';

/**
 * A language's table. Each entry is optional, and holds alternatives for a regular expression.
 * A bank need not write in the phone's language, so all the tables apply at once.
 * @typedef {object} Language
 * @property {string[]} spent Says that money left. `received`, `refunded` and `wages` say that it came.
 * @property {string[]} paying Names a payment without giving its direction, and `done` says that it happened.
 * @property {string[]} failed With `negation`, `ahead`, `arranged`, `asking`, `offer`, `recap` and `code`: no money moved.
 * @property {string[]} advice Marks a sentence of safety advice, whose words prove nothing.
 * @property {string[]} asideBefore With `asideAfter`, across any `filler`: the amount is a balance or a limit.
 * @property {string[]} unsigned Comes before an amount that may have no currency sign.
 * @property {string[]} label With `at`, `to`, `from` and `by`: comes before the other party's name.
 * @property {string[]} did Follows a name that starts the sentence.
 * @property {string[]} joiner A small word inside a name. An `article` precedes one, and an `ending` follows.
 * @property {string[]} plain The other stock words of a payment's notification, which prove nothing.
 * @property {string[]} numbered Comes before a number that is no secret code.
 * @property {string[]} bank Shows that a title is the bank's name, and not a shop's.
 * @property {string[]} own Starts something that is not the other party: "your card", "Monday".
 */
const SPACED = [english, german, dutch, scandinavian, french, spanish, portuguese, italian];

const LETTER = '[a-zà-öø-ÿ]';

// Text messages often drop their accents. One in square brackets is required.
const withOptionalAccents = (source) =>
  source.replace(/[à-ÿ](?![^[]*\])/g, (letter) => `[${letter}${foldText(letter)}]`);

/** The source of a pattern for whole words of these kinds, in any language. */
export function wordsFor(...kinds) {
  // The longest first, or "a" would hide "a favor de".
  const from = (languages) =>
    sortBy(
      languages.flatMap((language) => kinds.flatMap((kind) => language[kind] ?? [])),
      ({ length }) => -length,
    );
  const spaced = `(?<!${LETTER})(?:${withOptionalAccents(from(SPACED).join('|'))})(?:(?<=')|(?!${LETTER}))`;
  return `(?:${[spaced, ...from([japanese])].join('|')})`;
}

/** A pattern that is compiled when it is first used, since most launches never need it. */
export function lazyPattern(sourceOf, flags = 'i') {
  let pattern;
  return () => (pattern ??= new RegExp(sourceOf(), flags));
}

const patterns = Object.fromEntries(
  Object.keys(english).map((kind) => [kind, lazyPattern(() => wordsFor(kind), 'gi')]),
);

/** Each word of a kind in the text, as `{ start, end }`. */
export const findWords = (kind, text) =>
  [...text.matchAll(patterns[kind]())].map(({ 0: word, index }) => ({ start: index, end: index + word.length }));

export const says = (kind, text) => text.search(patterns[kind]()) >= 0;

export const saysAny = (kinds, text) => kinds.some((kind) => says(kind, text));

export const startsWithWord = (kind, text) => text.search(patterns[kind]()) === 0;

export const isWord = (kind, word) => findWords(kind, word).some(({ start, end }) => end - start === word.length);
