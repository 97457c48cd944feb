// Each term here means a Cycle.
import { DAY_PART, MONTH, NTH, PERIOD, period, THROUGH, times, WEEKDAY, WEEKDAY_NAME } from './calendar.js';
import { WRITTEN_DATE } from './dates.js';
import { calendarDay } from './dayMath.js';
import { NUMBER, ORDINAL } from './numbers.js';
import { itself, listOf, oneOf, phrase, words } from './phrases.js';

/**
 * A Period, and where in it something falls.
 * @typedef {object} Cycle
 * @property {number[]} [weekdays] 0 is Sunday.
 * @property {number[]} [nths] Which of the month's such weekdays. Here and below, -1 is the last.
 * @property {number[]} [positions] Which of all those weekdays together.
 * @property {number[]} [monthDays]
 * @property {number[]} [months]
 * @property {string} [date] Its first day.
 * @property {string} [part] A part of the day.
 */

const WORKING_WEEK = [1, 2, 3, 4, 5];
const EVERY = '(?:repeat(?:s|ing)? )?(?:every|each)';
const WORKING_DAY = '(?:week|work|working|business) ?day';

const weekdaysBetween = (first, last) =>
  Array.from({ length: ((last - first + 7) % 7) + 1 }, (_, index) => (first + index) % 7);

const WEEKDAYS = listOf(
  oneOf(
    phrase`${WEEKDAY}s?${THROUGH}${WEEKDAY}s?`.means(weekdaysBetween),
    phrase`${WEEKDAY_NAME}(?:(?<=day)s|(?<!day)\.)?`.means((weekday) => [weekday]),
    phrase`${WORKING_DAY}s?|weeknights?|m-f`.means(() => WORKING_WEEK),
    words({ 'weekend|weekends': [6, 0], 'mwf|m/w/f': [1, 3, 5], 'tth|t/th|tu/th': [2, 4] }),
  ),
  ',? and (?:every )?| ?[,/&+] ?| ',
);

const MONTH_DAY = oneOf(
  phrase`(?:the )?${ORDINAL}(?: day)?`.means((dayOfMonth) => (dayOfMonth <= 31 ? dayOfMonth : null)),
  phrase`(?:the )?${words({ 'last day|end': -1, 'start|beginning': 1 })}`.means(itself),
);

const PLACE_IN_MONTH = oneOf(
  phrase`(?:the )?${listOf(NTH)} ${WEEKDAY}s?`.means((nths, weekday) => ({ nths, weekdays: [weekday] })),
  phrase`(?:the )?${NTH} ${WORKING_DAY}`.means((position) => ({ positions: [position], weekdays: WORKING_WEEK })),
  phrase`${listOf(MONTH_DAY)}`.means((monthDays) => ({ monthDays })),
);

const STEP = oneOf(words({ 'other|alternate': 2, single: 1, 'couple of|couple': 2 }), ORDINAL, NUMBER);

export const EVERY_PERIOD = oneOf(
  phrase`(?:once )?${EVERY} (?:${STEP} ?)?${PERIOD}`.means((step = 1, each) => times(step, each)),
  phrase`once (?:a|per) ${PERIOD}`.means(itself),
  phrase`(?:on )?alternat(?:e|ing) ${PERIOD}`.means((each) => times(2, each)),
  phrase`${EVERY} (?:${STEP} )?${DAY_PART}`.means((step, part) => ({ ...period('day', step), part })),
);

/** These also describe things, as in "the weekly report". */
export const ADVERB = phrase`(?:repeat(?:s|ing)? |once )?${words({
  'daily|everyday': period('day'),
  nightly: { ...period('day'), part: 'night' },
  weekly: period('week'),
  'biweekly|bi-weekly|fortnightly': period('week', 2),
  monthly: period('month'),
  'bimonthly|bi-monthly': period('month', 2),
  quarterly: period('month', 3),
  'semiannually|semi-annually|twice a year': period('month', 6),
  'yearly|annually': period('year'),
})}`.means(itself);

const HOW_OFTEN = oneOf(EVERY_PERIOD, ADVERB);

const weeklyOn = (cycle, weekdays) => (cycle.unit === 'week' ? { ...cycle, weekdays } : null);
const monthlyOn = (cycle, place) => (cycle.unit === 'month' ? { ...cycle, ...place } : null);
const without = (weekdays, skipped) => {
  const left = weekdays.filter((weekday) => !skipped.includes(weekday));
  return left.length > 0 ? weeklyOn(period('week'), left) : null;
};

/** Phrases that can only be repeats. The longest that fits is taken. */
export const PLACED_CYCLES = [
  phrase`${HOW_OFTEN},? (?:on |every )?${WEEKDAYS}`.means(weeklyOn),
  phrase`${HOW_OFTEN},? (?:on |at )?${PLACE_IN_MONTH}(?: of the month)?`.means(monthlyOn),
  phrase`(?:on )?${WEEKDAYS},? (?:of )?${EVERY_PERIOD}`.means((weekdays, cycle) => weeklyOn(cycle, weekdays)),
  phrase`(?:due )?(?:on |at |by |${EVERY} )?${PLACE_IN_MONTH},? (?:of |in )?${HOW_OFTEN}`.means((place, cycle) =>
    monthlyOn(cycle, place),
  ),
  phrase`${EVERY} ${WEEKDAYS}`.means((weekdays) => weeklyOn(period('week'), weekdays)),
  phrase`(?:${EVERY} other|(?:on |every )?alternat(?:e|ing)) ${WEEKDAYS}`.means((weekdays) =>
    weeklyOn(period('week', 2), weekdays),
  ),
  phrase`(?:daily|${EVERY} ?(?:day|${WEEKDAYS})),? (?:except|but)(?: on| for)? ${WEEKDAYS}`.means((weekdays, skipped) =>
    without(weekdays ?? weekdaysBetween(0, 6), skipped),
  ),
  phrase`${EVERY} ${NTH} ${WEEKDAY} (?:of|in) ${MONTH}`.means((nth, weekday, month) => ({
    ...period('year'),
    months: [month],
    nths: [nth],
    weekdays: [weekday],
  })),
  phrase`(?:on )?(?:the )?${listOf(NTH)} ${WEEKDAY_NAME}(?<=day)s`.means((nths, weekday) =>
    monthlyOn(period('month'), { nths, weekdays: [weekday] }),
  ),
  phrase`${EVERY} ${MONTH}`.means((month, { today }) => ({
    ...period('year'),
    date: calendarDay({ month, dayOfMonth: 1 }, today),
  })),
  phrase`${EVERY} ${WRITTEN_DATE}`.means((date) => ({ ...period('year'), date })),
];

/** "Every 15th", which also begins "every 15th customer". */
export const EVERY_NTH = phrase`${EVERY} (?!second$)${PLACE_IN_MONTH}(?: (?:of|in) (?:the |a )?month)?`.means((place) =>
  monthlyOn(period('month'), place),
);

/** Weekdays with no "every": "on Sundays", "Tue/Thu". */
export const LISTED_WEEKDAYS = phrase`(?:on )?${WEEKDAYS}`.means((weekdays) => weeklyOn(period('week'), weekdays));
