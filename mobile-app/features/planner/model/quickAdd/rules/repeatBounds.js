import { firstDayOf, lastDayOf, monthOf, twoDigits } from '../../../../../utils/dates/index.js';
import { TAKEN } from '../sentence/workingCopy.js';
import { MONTH, YEAR } from '../terms/calendar.js';
import { ANY_DAY, seenLater } from '../terms/dates.js';
import { laterOf, nextMonthNumbered, weekdayInWeekOf } from '../terms/dayMath.js';
import { NUMBER } from '../terms/numbers.js';
import { oneOf, phrase } from '../terms/phrases.js';
import { STRETCH } from '../terms/relativeDays.js';
import { describesNoun, hasNounAfter } from './traps.js';

const STARTING = '(?:starting|starts|beginning|from|as of)(?: on| from)?';
const UNTIL = "(?:until|till|'?til|through|thru|ending|ends)(?: on)?";
const REST_OF = '(?:for )?(?:the rest of (?:the|this)|this)';
const SUNDAY = 0;

const COMING_MONTH = phrase`(?:in )?${MONTH}(?: ${YEAR})?`.means((number, year, { today }) =>
  year ? `${year}-${twoDigits(number)}` : nextMonthNumbered(number, today),
);

/** Each means `{ date }`, the day from which a repeat runs. */
export const REPEAT_START_RULES = [
  {
    term: oneOf(
      phrase`${STARTING} ${ANY_DAY}`.means((date) => ({ date })),
      phrase`${STARTING} ${COMING_MONTH}`.means((month, { today }) => ({ date: laterOf(today, firstDayOf(month)) })),
    ),
    unless: [describesNoun],
  },
];

/** A last day is counted from today, unless that would put it before the first. */
const lastDay = (dayFrom, { today }) => ({ until: (first) => dayFrom(dayFrom(today) < first ? first : today) });

/** "Daily until June" stops as June begins, and "monthly until June" includes it. */
const lastMonth = (month) => ({ until: (_, { unit }) => (unit === 'month' ? lastDayOf(month) : firstDayOf(month)) });
const counted = (count) => ({ count });

/** Each means `{ until(firstDay, rule) }`, `{ stretch }` or `{ count }`. */
export const REPEAT_END_RULES = [
  {
    term: oneOf(
      phrase`(?:${UNTIL}|to) ${seenLater(ANY_DAY)}`.means(lastDay),
      phrase`(?:through|thru) ${COMING_MONTH}`.means((month) => ({ until: () => lastDayOf(month) })),
      phrase`${UNTIL} ${COMING_MONTH}`.means(lastMonth),
      phrase`${REST_OF} week`.means(({ today }) => ({ until: () => weekdayInWeekOf(today, SUNDAY) })),
      phrase`${REST_OF} month`.means(({ today }) => ({ until: () => lastDayOf(monthOf(today)) })),
      phrase`for (?:the next )?${STRETCH}`.means((stretch) => ({ stretch })),
    ),
    unless: [describesNoun],
  },
  {
    term: oneOf(
      phrase`(?:for )?${NUMBER} (?:times|occurrences|sessions|classes|lessons|payments|visits|doses)(?: in total| total)?`.means(
        counted,
      ),
      phrase`[x×] ?${NUMBER}`.means(counted),
      phrase`${NUMBER}[x×]`.means(counted),
    ),
    // "Climb the stairs 10 times every day" counts the stairs.
    unless: [hasNounAfter, ({ before }) => !before.includes(TAKEN)],
  },
];
