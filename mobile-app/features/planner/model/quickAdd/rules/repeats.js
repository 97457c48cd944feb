import { firstDayOf, lastDayOf } from '../../../../../utils/dates/index.js';
import { LIKELY, NO, sureIf } from '../sentence/sentence.js';
import { wordSet } from '../sentence/vocabulary.js';
import { MONTH } from '../terms/calendar.js';
import { ADVERB, EVERY_NTH, EVERY_PERIOD, LISTED_WEEKDAYS, PLACED_CYCLES } from '../terms/cycles.js';
import { ANY_DAY, seenLater } from '../terms/dates.js';
import { nextMonthNumbered } from '../terms/dayMath.js';
import { NUMBER } from '../terms/numbers.js';
import { oneOf, phrase } from '../terms/phrases.js';
import { STRETCH } from '../terms/relativeDays.js';

const NOT_A_REPEAT_AFTER = wordSet('twice times 2x 3x or hate love like closed open');

const standsAlone = (around) =>
  around.closes && !around.isMentioned && !NOT_A_REPEAT_AFTER.has(around.previous) && around.next !== 'or';

function trustWeekdays(around, { weekdays }) {
  const isPlural = /(?:day|end|night)s\b/.test(around.words);
  const isTimetable =
    /\/|mwf|tth/.test(around.words) || (weekdays.length > 2 && /\d/.test(around.before + around.after));
  const opensTitle = around.opens && /^on /.test(around.words);
  const isOneGroup = /^(?:on +)?(?:week|work|working|business) ?(?:day|night)$/.test(around.words);
  return (isPlural || (isTimetable && !isOneGroup)) && (standsAlone(around) || opensTitle) ? LIKELY : NO;
}

/** Each means a Cycle. */
export const REPEAT_RULES = [
  ...PLACED_CYCLES.map((term) => ({
    term,
    trust: (around) => sureIf(/every|each|alternat/.test(around.words) || standsAlone(around)),
  })),
  { term: EVERY_PERIOD, trust: (around) => sureIf(!around.isWorkTitle) },
  {
    term: EVERY_NTH,
    trust: (around, { weekdays }) => sureIf(around.closes || weekdays || /month$/.test(around.words)),
  },
  { term: ADVERB, trust: (around) => (standsAlone(around) ? LIKELY : NO) },
  { term: LISTED_WEEKDAYS, trust: trustWeekdays },
];

const STARTING = '(?:starting|starts|beginning|from|as of)(?: on| from)?';
const UNTIL = "(?:until|till|'?til|through|thru|ending|ends)(?: on)?";

const COMING_MONTH = phrase`(?:in )?${MONTH}`.means((number, { today }) => nextMonthNumbered(number, today));

/** Each means `{ date }`, the day from which a repeat runs. */
export const REPEAT_START_RULES = [
  {
    term: oneOf(
      phrase`${STARTING} ${ANY_DAY}`.means((date) => ({ date })),
      phrase`${STARTING} ${COMING_MONTH}`.means((month, { today }) => ({
        date: firstDayOf(month) < today ? today : firstDayOf(month),
      })),
    ),
    trust: (around) => sureIf(around.closes || around.opens),
  },
];

/** A last day is counted from today, unless that would put it before the first. */
const lastDay = (dayFrom, { today }) => ({
  until: (first) => (dayFrom(today) < first ? dayFrom(first) : dayFrom(today)),
});

/** Each means `{ until(firstDay) }`, `{ count }` or `{ stretch }`. */
export const REPEAT_END_RULES = [
  {
    term: oneOf(
      phrase`(?:${UNTIL}|to) ${seenLater(ANY_DAY)}`.means(lastDay),
      phrase`(?:through|thru) ${COMING_MONTH}`.means((month) => ({ until: () => lastDayOf(month) })),
      phrase`${UNTIL} ${COMING_MONTH}`.means((month) => ({ until: () => firstDayOf(month) })),
      phrase`for (?:the next )?${STRETCH}`.means((stretch) => ({ stretch })),
      phrase`(?:for )?${NUMBER} (?:times|occurrences)(?: in total| total)?`.means((count) => ({ count })),
    ),
    trust: (around) => sureIf(around.closes || around.opens),
  },
  {
    term: phrase`(?:for )?${NUMBER} (?:sessions|classes|lessons|payments|visits|doses)|[x×] ?${NUMBER}|${NUMBER}x`.means(
      (...counts) => ({ count: counts.find(Number.isInteger) }),
    ),
    trust: (around) => sureIf(around.closes && /¦/.test(around.before)),
  },
];
