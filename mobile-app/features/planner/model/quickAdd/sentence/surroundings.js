import { CONNECTIVES } from './vocabulary.js';

const ONLY_PUNCTUATION = /^[ ,(—-]*$/;

// A part of the day decides nothing: "Sunday morning playlist" describes a noun as "Sunday playlist" does.
const NEXT_WORD = /^((?: +(?:morning|afternoon|evening|night)s?\b)? *)([\w']*)/;
const VERB_AND_OBJECT = /^ +\w+ +(?:the|my) /;

/**
 * @typedef {object} Surroundings
 * @property {string} words The phrase. This and the next four are from the working copy.
 * @property {string} before
 * @property {string} after
 * @property {string} previous The word before it, unless punctuation or an understood phrase comes between.
 * @property {string} next
 * @property {string} [follows] The field of the understood phrase just before it.
 * @property {string} [precedes]
 * @property {boolean} opens No word of the title comes before it.
 * @property {boolean} closes No noun comes after it.
 * @property {string} typed The phrase with its capitals, unless the whole sentence is in them.
 * @property {boolean} runsIntoName A noun with a capital comes after it.
 */

/** @returns {Surroundings} */
export function surroundingsOf({ text, copy, spans, isShouted }, { start, end }) {
  const before = copy.slice(0, start);
  const after = copy.slice(end);
  const cased = isShouted ? copy : text;
  const [, untilNext, next] = NEXT_WORD.exec(after);
  const closes = next === '' || CONNECTIVES.has(next) || /^\d/.test(next) || VERB_AND_OBJECT.test(after);
  const touches = (from, to) => from <= to && ONLY_PUNCTUATION.test(copy.slice(from, to));

  return {
    words: copy.slice(start, end),
    before,
    after,
    previous: /\b([\w']+) +$/.exec(before)?.[1] ?? '',
    next,
    follows: spans.find((span) => touches(span.end, start))?.field,
    precedes: spans.find((span) => touches(end, span.start))?.field,
    opens: !/\w/.test(before),
    closes,
    typed: cased.slice(start, end),
    runsIntoName: !closes && /[A-Z]/.test(cased.charAt(end + untilNext.length)),
  };
}
