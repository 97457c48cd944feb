import { wordSet } from '../sentence/vocabulary.js';
import { LENGTH, ROUND_MINUTES } from '../terms/lengths.js';
import { COUNT } from '../terms/numbers.js';
import { itself, oneOf, phrase } from '../terms/phrases.js';
import { describesNoun, hasNounAfter, isMention, isPartOfName, isWorkTitle } from './traps.js';

const ROUGHLY = String.raw`(?:about|around|roughly|approx\.?) |~ ?`;

const AFTER_AN_OFFSET = wordSet('before after early earlier late later ago ahead away prior');
const BEFORE_AN_AMOUNT = wordSet('every under over by in within log bill invoice a an');
const COUNTS_SOMETHING_ELSE = /\b(?:table|reserv\w+|book|party|dinner|lunch|brunch|cater\w*|order|buy|sell)\b/;
const ARRANGES = /^\W*(?:book|reserve|buy|order|pack|plan|pay|renew|extend|cook|shop|meal) /;
const LONGEST_IN_M = 180;

/** "90m" is minutes, but "swim 400m" and "buy rope 10m" are metres, and "raise 5M" is millions. */
const isAnotherM = ({ typed, before, follows }, minutes) =>
  /^\d+ ?m\b/i.test(typed) &&
  follows !== 'time' &&
  (typed.includes('M') ||
    minutes % 50 === 0 ||
    minutes > LONGEST_IN_M ||
    /\b(?:buy|order|get|cut|measure|dive) /.test(before));

/** Each means a number of minutes. */
export const DURATION_RULES = [
  {
    term: phrase`(?:for|lasting|lasts|takes|duration:?) ${ROUGHLY}?${LENGTH}`.means(itself),
    // "Pay for 2 hour parking", but not "read for 2 hours outdoors".
    unless: [({ closes, words }) => !closes && !/(?:s|an hour)$/.test(words)],
  },
  {
    term: phrase`${ROUGHLY}?${LENGTH}(?: long| of)?`.means(itself),
    unless: [
      isMention,
      isWorkTitle,
      isPartOfName,
      describesNoun,
      isAnotherM,
      // "Arrive 10 min early", "log 8 hours".
      ({ previous, next }) => AFTER_AN_OFFSET.has(next) || BEFORE_AN_AMOUNT.has(previous),
      // "Find an hour".
      ({ words, follows }) => /^an? /.test(words) && !follows,
    ],
    isWeak: true,
  },
  {
    term: phrase`for ${ROUND_MINUTES}`.means(itself),
    // "Retro at 3 for 45", but not "dinner at 7 for 10".
    unless: [({ follows, next, before }) => follows !== 'time' || next !== '' || COUNTS_SOMETHING_ELSE.test(before)],
    isWeak: true,
  },
];

/** Each means how many days a run of them has: "conference Monday for 3 days". */
export const STAY_RULES = [
  {
    term: oneOf(
      phrase`for ${COUNT} days`.means(itself),
      phrase`for ${COUNT} nights?`.means((nights) => nights + 1),
      phrase`for ${COUNT} weeks?`.means((weeks) => weeks * 7),
    ),
    // "Book a hotel tomorrow for 3 nights" takes a minute.
    unless: [hasNounAfter, ({ follows, before }) => follows !== 'date' || ARRANGES.test(before)],
  },
];
