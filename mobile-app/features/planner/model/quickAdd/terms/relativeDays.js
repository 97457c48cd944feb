// Days that are named from today. Each term means a day such as "2027-03-12".
import { addDays, addMonths, dayParts, firstDayOf, lastDayOf, monthOf } from '../../../../../utils/dates/index.js';
import { MONTH, NTH, PERIOD, times, WEEKDAY } from './calendar.js';
import {
  addPeriod,
  addWorkingDays,
  dayIn,
  laterOf,
  nextMonthNumbered,
  nthWeekdayIn,
  weekdayFrom,
  weekdayInWeekOf,
} from './dayMath.js';
import { COUNT, ORDINAL } from './numbers.js';
import { oneOf, phrase, words } from './phrases.js';

const [MONDAY, FRIDAY, SATURDAY] = [1, 5, 6];

const DAYS_AHEAD = words({
  'today|later today|tdy|2day': 0,
  'tomorrow|tomorow|tommorow|tommorrow|tomoro|tmrw|tmrow|tmr|tmw|2moro|2morrow': 1,
  'day after tomorrow|the day after tomorrow|day after tmr|day after tmrw': 2,
});

export const NEAR_DAY = phrase`${DAYS_AHEAD}`.means((count, { today }) => addDays(today, count));

const WEEKS_AHEAD = words({ 'this week': 0, 'next week': 1, 'after next|week after next|the week after next': 2 });
const inWeek = (weeks, weekday, today) => laterOf(today, weekdayInWeekOf(addDays(today, weeks * 7), weekday));

// In "plumber coming Monday" and "the sofa is coming Monday", the word is the title's verb.
const AFTER_A_SUBJECT = String.raw`(?:^\S+|^\S+ \S+|\bis|\bare) coming`;
const COMING = `(?:this|the) (?:up)?coming|upcoming|coming(?<!${AFTER_A_SUBJECT})`;

export const NAMED_WEEKDAY = oneOf(
  phrase`(?:the )?${WEEKDAY},? (?:of )?${WEEKS_AHEAD}`.means((weekday, weeks, { today }) =>
    inWeek(weeks, weekday, today),
  ),
  phrase`${WEEKS_AHEAD},? (?:on )?${WEEKDAY}`.means((weeks, weekday, { today }) => inWeek(weeks, weekday, today)),
  phrase`(?:next|nxt) ${WEEKDAY}`.means((weekday, { today }) => inWeek(1, weekday, today)),
  phrase`this ${WEEKDAY}`.means((weekday, { today }) => weekdayFrom(today, weekday)),
  phrase`(?:${COMING} )?${WEEKDAY}`.means((weekday, { today }) => weekdayFrom(addDays(today, 1), weekday)),
);

export const STRETCH = phrase`${COUNT}(?: |(?<=\d))${PERIOD}`.means(times);

const STARTING_DAY = oneOf(NEAR_DAY, NAMED_WEEKDAY);

export const DAY_AFTER_A_WAIT = oneOf(
  phrase`(?:in|within) ${COUNT} (?:business|working|work) ?days?`.means((count, { today }) =>
    addWorkingDays(today, count),
  ),
  phrase`(?:in )?${STRETCH} from (?:now|${STARTING_DAY})`.means((stretch, day, { today }) =>
    addPeriod(day ?? today, stretch),
  ),
  phrase`a week (?:on )?${STARTING_DAY}`.means((day) => addDays(day, 7)),
  phrase`${WEEKDAY} in ${COUNT} weeks?`.means((weekday, weeks, { today }) => inWeek(weeks, weekday, today)),
  phrase`in ${COUNT} weeks? on ${WEEKDAY}`.means((weeks, weekday, { today }) => inWeek(weeks, weekday, today)),
  phrase`(?:in|within|after) (?:about |exactly )?${STRETCH}(?: (?:and )?${STRETCH})?(?:'?s? time)?`.means(
    (stretch, more, { today }) => [stretch, more].filter(Boolean).reduce(addPeriod, today),
  ),
);

/** Means a month such as "2027-04". */
const SOME_MONTH = oneOf(
  phrase`(?:the |this )?month`.means(({ today }) => monthOf(today)),
  phrase`next month`.means(({ today }) => addMonths(monthOf(today), 1)),
  phrase`${MONTH}`.means((number, { today }) => nextMonthNumbered(number, today)),
);

/** "The first of the month" is next month's once this month's has gone. */
const aheadIn = (month, dayOf, today) =>
  [month, addMonths(month, 1)].map(dayOf).find((day) => day && day >= today) ?? null;

const END = '(?:at )?(?:the )?(?:end|last day) of';
const START = '(?:at )?(?:the )?(?:start|beginning|first day) of';

export const POINT_IN_A_PERIOD = oneOf(
  phrase`${END} (?:the )?day(?: (?:on )?${STARTING_DAY})?`.means((day, { today }) => day ?? today),
  phrase`(?:eod|cob|close of business)(?: (?:on )?${STARTING_DAY})?`.means((day, { today }) => day ?? today),
  phrase`${STARTING_DAY} (?:by )?(?:eod|cob|end of (?:the )?day)`.means((day) => day),
  phrase`${END} (?:the |this )?week|eow|(?:later |sometime )?this week`.means(({ today }) => inWeek(0, FRIDAY, today)),
  phrase`${END} next week`.means(({ today }) => inWeek(1, FRIDAY, today)),
  phrase`(?:${START} |early |sometime )?next week`.means(({ today }) => inWeek(1, MONDAY, today)),
  phrase`(?:the )?week after next`.means(({ today }) => inWeek(2, MONDAY, today)),
  phrase`(?:this|(?:at|on|over) the) weekend`.means(({ today }) => inWeek(0, SATURDAY, today)),
  phrase`next weekend`.means(({ today }) => inWeek(1, SATURDAY, today)),
  phrase`${END} ${SOME_MONTH}`.means(lastDayOf),
  phrase`eom|month(?:-| )end|(?:later |sometime )?this month`.means(({ today }) => lastDayOf(monthOf(today))),
  phrase`${START} ${SOME_MONTH}`.means((month, { today }) => aheadIn(month, firstDayOf, today)),
  phrase`(?:mid(?:-| )|(?:the )?middle of )${SOME_MONTH}`.means((month, { today }) => laterOf(today, dayIn(month, 15))),
  phrase`(?:the )?${ORDINAL} (?:of )?(?=the|this|next)${SOME_MONTH}`.means((dayOfMonth, month, { today }) =>
    aheadIn(month, (each) => dayIn(each, dayOfMonth), today),
  ),
  phrase`(?=next)${SOME_MONTH} on the ${ORDINAL}`.means(dayIn),
  phrase`(?:the )?${NTH} ${WEEKDAY} (?:of|in) ${SOME_MONTH}`.means((nth, weekday, month, { today }) =>
    aheadIn(month, (each) => nthWeekdayIn(each, nth, weekday), today),
  ),
  phrase`(?:early |sometime )?next month`.means(({ today }) => firstDayOf(addMonths(monthOf(today), 1))),
  phrase`${END} (?:the |this )?quarter|eoq`.means(({ today }) =>
    lastDayOf(nextMonthNumbered(Math.ceil(dayParts(today).month / 3) * 3, today)),
  ),
  phrase`${END} (?:the |this )?year|eoy|year(?:-| )end`.means(({ today }) => `${dayParts(today).year}-12-31`),
  phrase`(?:${START} |early )?next year`.means(({ today }) => `${dayParts(today).year + 1}-01-01`),
);
