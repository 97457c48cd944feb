import { DOUBTFUL, LIKELY, NO, SURE } from '../sentence/sentence.js';
import { wordSet } from '../sentence/vocabulary.js';
import { LENGTH } from '../terms/lengths.js';
import { itself, phrase } from '../terms/phrases.js';

const LEAD = '(?:for|lasting|lasts|takes|duration:?) ';
const ROUGHLY = String.raw`(?:about|around|roughly|approx\.?) |~ ?`;
const INTRODUCED = new RegExp(`^${LEAD}`);

const OFFSETS = wordSet('before after early earlier late later ago ahead away prior');
const NOT_A_LENGTH_AFTER = wordSet('every under over by in within than log bill invoice a an');
const LONGEST_IN_M = 180;

/** "90m" is minutes, but "swim 400m" and "buy rope 10m" are metres, and "raise 5M" is millions. */
const isDistance = ({ words, before, hasCapitals, follows }, minutes) =>
  /^\d+ ?m$/.test(words) &&
  follows !== 'time' &&
  (hasCapitals || minutes % 50 === 0 || minutes > LONGEST_IN_M || /\b(?:buy|order|get|cut|measure|dive) /.test(before));

function trustLength(around, minutes) {
  if (INTRODUCED.test(around.words)) {
    if (around.closes || around.opens) return SURE;
    // "For 2 hours outdoors" is a length, and "for 2 hour parking" is not.
    return /(?:s|an hour)$/.test(around.words) ? DOUBTFUL : NO;
  }
  const isOffset = OFFSETS.has(around.next) || NOT_A_LENGTH_AFTER.has(around.previous);
  const isName = around.isWorkTitle || (around.hasCapitals && around.runsIntoName);
  if (around.isMentioned || isOffset || isName || isDistance(around, minutes)) return NO;
  if (/^an? /.test(around.words) && !around.follows) return NO;
  if (around.closes) return LIKELY;
  return (around.opens || around.follows) && around.next !== 'of' ? DOUBTFUL : NO;
}

/** Each means a number of minutes. */
export const DURATION_RULES = [
  { term: phrase`${LEAD}?${ROUGHLY}?${LENGTH}(?: long)?`.means(itself), trust: trustLength },
  { term: phrase`^${LENGTH} of`.means(itself), trust: (around) => (/\dm /.test(around.words) ? NO : DOUBTFUL) },
];
