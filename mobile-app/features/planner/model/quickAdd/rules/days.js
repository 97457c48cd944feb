import { wordSet } from '../sentence/vocabulary.js';
import { DAY_PART } from '../terms/calendar.js';
import { DATE_IN_FIGURES, FEAST, ORDINAL_DAY, SPAN_OF_DAYS, WRITTEN_DATE } from '../terms/dates.js';
import { itself, phrase, words } from '../terms/phrases.js';
import { DAY_AFTER_A_WAIT, NAMED_WEEKDAY, NEAR_DAY, POINT_IN_A_PERIOD } from '../terms/relativeDays.js';
import {
  describesNoun,
  hasNounAfter,
  isLabel,
  isMeasure,
  isMention,
  isPartOfName,
  isPurpose,
  isRescheduling,
  isWorkTitle,
  stealsParticle,
} from './traps.js';

const LEAD = words({
  'due|due:|due on|due by|due before|is due|is due on|are due|before|on or before|no later than|starting': 'due',
  by: 'by',
  on: 'on',
  for: 'for',
});

const ALSO_A_WORD = /\b(?:sun|sat|wed|mon)\.?$/;
const COMMON_FRACTION = /^(?:[1-3]\/[2-4]|[1357]\/(?:8|16))$/;
const BEFORE_SUNSHINE = wordSet('get full more direct morning afternoon');
const BEFORE_A_PERSON = wordSet('ask tell text email call thank');
const BEFORE_A_RATIO = wordSet('in a at');
const COUNTED_THINGS = wordSet('floor street st avenue ave try attempt page day hole shelf');

const describesNounUnled = (around, { lead }) => !lead && describesNoun(around);

const IN_ANY_FORM = [isMention, isPurpose, isWorkTitle, stealsParticle];

const AS_AN_ADVERB = [
  isPartOfName,
  // "Turn the heating on tomorrow".
  (around, { lead }) => lead === 'on' && !around.words.includes('day in '),
  // "Around the World in 80 Days".
  ({ typed }) => /^in \w+ [A-Z][a-z]+$/.test(typed),
];

const AS_A_WEEKDAY = [
  // "Plan Sunday dinner", but not "dentist 3pm Friday bring forms".
  (around, day) => describesNounUnled(around, day) && !/\d[ap]m$/.test(around.previous),
  // "SAT prep", "stock up on sun cream", "needs full sun".
  (around) =>
    ALSO_A_WORD.test(around.words) &&
    (/[A-Z]{3}$/.test(around.typed) || !around.closes || BEFORE_SUNSHINE.has(around.previous)),
  // "Ask Sun about the keys".
  ({ typed, previous, next }) =>
    /^(?:Sun|Sat|Mon|Thu)$/.test(typed) && BEFORE_A_PERSON.has(previous) && /^(?!at$)[a-z]/.test(next),
];

const IN_FIGURES = [
  describesNounUnled,
  isMeasure,
  (around, day) => isLabel(around, day) && !/\d{4}/.test(around.words),
  // "1/2 price", "1 1/2", "3/4 in".
  (around) =>
    COMMON_FRACTION.test(around.words) && (!around.closes || /^\d+$/.test(around.previous) || around.next === 'in'),
  // "A waltz in 6/8".
  ({ previous, before }, { lead }) =>
    !lead && BEFORE_A_RATIO.has(previous) && !/\b(?:check|move|hand|turn) +in +$/.test(before),
];

const AS_AN_ORDINAL = [
  // "Gran's 90th", "do this first", "wait for the second".
  (around, { lead }) =>
    /\d/.test(around.words) ? /^\d/.test(around.words) : !lead || lead === 'for' || !around.words.includes('the '),
  // "On the 4th floor", but not "on the 4th pay Sam".
  ({ closes, opens, next }, { lead }) => !closes && !(opens && lead && !COUNTED_THINGS.has(next)),
  // "The 2nd and 3rd drafts".
  ({ after }) => /^ +(?:and|&|or) +(?:the +)?\d+(?:st|nd|rd|th)/.test(after),
];

// "Friday is bin day".
const OPENING_IS = String.raw`(?<=^\w+) is`;

/** `pins` is what the day says about a repeat: "weekly at 3 on Friday" is every Friday. */
const rule = (term, unless, pins) => ({
  term: phrase`(?:${LEAD} )?${term}${OPENING_IS}?`.means((lead, date) => ({ date, lead, pins })),
  unless: [...IN_ANY_FORM, ...unless],
});

/** Each means `{ date, lastDate?, part?, pins? }`. */
export const DAY_RULES = [
  rule(NEAR_DAY, AS_AN_ADVERB),
  rule(DAY_AFTER_A_WAIT, [...AS_AN_ADVERB, describesNoun]),
  rule(NAMED_WEEKDAY, AS_A_WEEKDAY, 'weekday'),
  rule(POINT_IN_A_PERIOD, [
    describesNoun,
    // "End of year party".
    (around, { lead }) => !around.closes && !lead && !/^(?:this|next)/.test(around.words),
  ]),
  rule(WRITTEN_DATE, [
    describesNounUnled,
    // "March 5 miles", "at 3 May calls".
    (around) => isMeasure(around) || (around.previous === 'at' && /^\d+ /.test(around.words)),
  ]),
  rule(DATE_IN_FIGURES, IN_FIGURES),
  rule(ORDINAL_DAY, AS_AN_ORDINAL, 'dayOfMonth'),
  // "Plan Christmas" and "gifts for Christmas" are to be done well before it.
  { ...rule(FEAST, [hasNounAfter, (_, { lead = 'for' }) => lead === 'for']), isWeak: true },
  {
    term: phrase`(?:${LEAD} )?(?:later )?(?:tonight|tonite|2nite|this ${DAY_PART})`.means(
      (lead, part = 'tonight', { today }) => ({ date: today, lead, part }),
    ),
    unless: [...IN_ANY_FORM, ...AS_AN_ADVERB],
  },
  {
    term: phrase`(?:from |on )?${SPAN_OF_DAYS}`.means(itself),
    unless: [describesNoun, isMention, isMeasure, isRescheduling],
  },
];
