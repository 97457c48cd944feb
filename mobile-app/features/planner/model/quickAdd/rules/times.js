import { DETERMINERS, wordSet } from '../sentence/vocabulary.js';
import { THROUGH } from '../terms/calendar.js';
import { BARE_CLOCK, CLEAR_CLOCK, CLOCK } from '../terms/clock.js';
import { LENGTH, ROUND_MINUTES } from '../terms/lengths.js';
import { oneOf, phrase, words } from '../terms/phrases.js';
import {
  describesNoun,
  followsWhen,
  isBesideWhen,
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
  'at|@|at about|at around|around|~|starting at|beginning at|due at|is at': 'at',
  'by|before|due|due by|no later than': 'by',
  'for|from': 'for',
});

const MEALS = wordSet('breakfast brunch lunch dinner supper drinks');
const OCCASIONS = wordSet('meeting call standup class lecture practice shift work workshop gym pilates hours');
const SETS_A_FIGURE =
  /\b(?:look +$|(?:increase|reduce|raise|lower|multiply|divide|keep|cap|price[ds]?|valued?|sell|rated?) )/;

const DIVIDES = /\b(?:cut|split|divide|fold|order|buy) |(?:\d|\bone) +$/;

const saysAmOrPm = (around) => /[ap]\.? ?m\b/.test(around.words);

const IN_ANY_FORM = [
  isMention,
  isPurpose,
  isWorkTitle,
  stealsParticle,
  // "Move it to Friday at 3": its day was only mentioned.
  ({ before }) => /\b(?:to|from|about|last) +(?:next +)?(?:\w+day|tomorrow) +(?:at +)?$/.test(before),
];

const AS_A_CLEAR_TIME = [
  // "Meet at Midnight Diner".
  (around) => isPartOfName(around) && !/\d/.test(around.words),
  // "At 8:30 pace", "psalm 23:10", "midnight blue".
  (around, time) => !saysAmOrPm(around) && (isMeasure(around) || (isLabel(around, time) && !isBesideWhen(around))),
  (around, { lead }) =>
    !lead &&
    !saysAmOrPm(around) &&
    (/\d/.test(around.words) ? describesNoun(around) : !around.closes && !around.follows),
  // "Class 4A".
  (around) => /^\d+[AP]$/.test(around.typed) && !followsWhen(around),
  // "Read John 3:16".
  (around) => /^\d+:\d\d$/.test(around.words) && /\b(?:read|memori[sz]e) +(?:\d +)?\w+ +$/.test(around.before),
];

const isUsualHour = (around) => /^(?:\d\d?(?:\.\d\d)?|[01]\d{3}|(?:1[3-9]|2[0-3])h)$|ish$/.test(around.words);

const AS_A_BARE_NUMBER = [
  isMeasure,
  // "At 5 Elm Street", "look at 3 flats", but not "at 5 call Sam".
  (around) => around.runsIntoName || describesNoun(around),
  // With no "at", it has to come straight after its day or its meal: "Friday 7", "lunch 12". Or be "15h30".
  (around, { lead }) => {
    const isPlaced = around.closes && isUsualHour(around) && (followsWhen(around) || MEALS.has(around.previous));
    return !lead && !isPlaced && !/^(?:[7-9]|\d\d)h\d\d$/.test(around.words);
  },
  // "Dinner for 6", "count from 1", but not "alarm for 6" or "Friday from 6".
  (around, { lead }) =>
    lead === 'for' && !(around.words.startsWith('from') ? followsWhen(around) : /\balarm /.test(around.before)),
  // "Reduce the dose by 2".
  (around) => SETS_A_FIGURE.test(around.before) && !isBesideWhen(around),
  // "At 2 or 3 shops".
  ({ after }) => /^ +(?:or|and) +\d/.test(after),
];

const isPlainNumbers = ({ start, end }) => start.isBare && end.isBare;
const isIntroduced = (around) =>
  /^(?:from|between|at|@)/.test(around.words) || MEALS.has(around.previous) || OCCASIONS.has(around.previous);

const AS_A_RANGE = [
  isRescheduling,
  ({ previous }) => DETERMINERS.has(previous),
  // "Ten to five" is one time.
  (around) => /^(?:at +)?(?:five|ten) +to /.test(around.words),
  // "Pages 10-12", "room 4 - 5pm".
  (around, range) =>
    isLabel(around, range) && !isIntroduced(around) && (isPlainNumbers(range) || /^\d+ +- /.test(around.words)),
  // "Review slides 4-9", but not "office hours 2-4".
  (around, range) => isPlainNumbers(range) && !isIntroduced(around) && /[^isu]s$/.test(around.previous),
  // "8-10 people".
  (around, range) =>
    isPlainNumbers(range) && (isMeasure(around) || !(around.closes || (around.opens && around.follows))),
  // "Won 3-1", "count from 1 to 10", but not "dentist 09-10".
  (around, range) =>
    isPlainNumbers(range) &&
    !around.words.startsWith('0') &&
    !isBesideWhen(around) &&
    (!isIntroduced(around) || /\b(?:count|rate|number|scale|rank)/.test(around.before)),
];

const oneTime = (clock) =>
  phrase`(?:${LEAD}(?: |(?=\d)|(?<=@)))?${clock}(?:-?ish| sharp| on the dot)?`.means((lead, start) => ({
    lead,
    start,
  }));

const range = (start, end) => (start.minutes === end.minutes && start.isBare ? null : { start, end });

/** Each means `{ start, end?, lead? }` in Readings of the clock, or `{ wait }` in minutes. */
export const TIME_RULES = [
  { term: oneTime(CLEAR_CLOCK), unless: [...IN_ANY_FORM, ...AS_A_CLEAR_TIME] },
  { term: oneTime(BARE_CLOCK), unless: [...IN_ANY_FORM, ...AS_A_BARE_NUMBER], isWeak: true },
  {
    term: oneOf(
      phrase`between ${CLOCK}(?: and | ?[-&] ?)${CLOCK}`.means(range),
      phrase`(?:from |at |@ ?)?${CLOCK}${THROUGH}${CLOCK}`.means(range),
    ),
    unless: AS_A_RANGE,
  },
  {
    term: oneOf(
      phrase`(?:in )?${LENGTH} from now`.means((wait) => ({ wait })),
      phrase`(?:due )?(?:in|within|after) (?:about )?${LENGTH}(?:'?s? time)?`.means((wait) => ({ wait })),
    ),
    // "Run 5k in 25 min tomorrow".
    unless: [describesNoun, isBesideWhen],
  },
  {
    term: phrase`in ${ROUND_MINUTES}`.means((wait) => ({ wait })),
    // "Leave in 10", but not "cut the cake in 10".
    unless: [isBesideWhen, ({ next, before }) => next !== '' || DIVIDES.test(before)],
    isWeak: true,
  },
];
