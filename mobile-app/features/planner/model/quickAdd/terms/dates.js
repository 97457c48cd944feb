// Days that are named by the calendar. Each term means a day such as "2027-03-12".
import { DAY_OF_MONTH, MONTH, THROUGH, WEEKDAY, YEAR } from './calendar.js';
import { calendarDay, nextDayOfMonth } from './dayMath.js';
import { figures, ORDINAL } from './numbers.js';
import { oneOf, phrase, words } from './phrases.js';
import { DAY_AFTER_A_WAIT, NAMED_WEEKDAY, NEAR_DAY, POINT_IN_A_PERIOD } from './relativeDays.js';

const ITS_WEEKDAY = `(?:(?:this |next )?${WEEKDAY.source},? )?`;

export const WRITTEN_DATE = oneOf(
  phrase`${ITS_WEEKDAY}${MONTH}\.? ?(?:the )?${DAY_OF_MONTH}(?:,? ${YEAR})?`.means(
    (month, dayOfMonth, year, { today }) => calendarDay({ year, month, dayOfMonth }, today),
  ),
  // In "room 12 May 5", the month belongs with the number after it.
  phrase`${ITS_WEEKDAY}(?:the )?${DAY_OF_MONTH}(?: of |-|\.? ?)${MONTH}(?:(?:[.,]? |-)${YEAR}|(?!\.? ${DAY_OF_MONTH.source}\b))`.means(
    (dayOfMonth, month, year, { today }) => calendarDay({ year, month, dayOfMonth }, today),
  ),
);

const PAIR = figures('\\d\\d?');
const ANY_YEAR = oneOf(
  YEAR,
  phrase`${figures('[2-9]\\d')}`.means((year) => 2000 + year),
);

/** In the locale's order, unless only the other order makes a date, as in 25/12. */
function inLocaleOrder(first, second, year, { today, monthFirst }) {
  const [month, dayOfMonth] = monthFirst ? [first, second] : [second, first];
  return (
    calendarDay({ year, month, dayOfMonth }, today) ??
    calendarDay({ year, month: dayOfMonth, dayOfMonth: month }, today)
  );
}

export const DATE_IN_FIGURES = oneOf(
  phrase`${ITS_WEEKDAY}${YEAR}[-/.]${PAIR}[-/.]${PAIR}`.means((year, month, dayOfMonth) =>
    calendarDay({ year, month, dayOfMonth }),
  ),
  phrase`${ITS_WEEKDAY}${PAIR}/${PAIR}(?:/${ANY_YEAR})?`.means(inLocaleOrder),
  phrase`${ITS_WEEKDAY}${PAIR}[-.]${PAIR}[-.]${YEAR}`.means(inLocaleOrder),
  phrase`${ITS_WEEKDAY}${PAIR}\.${PAIR}\.${ANY_YEAR}?`.means((dayOfMonth, month, year, { today, monthFirst }) =>
    monthFirst ? null : calendarDay({ year, month, dayOfMonth }, today),
  ),
);

export const ORDINAL_DAY = phrase`${ITS_WEEKDAY}(?:the )?${ORDINAL}`.means((dayOfMonth, { today }) =>
  nextDayOfMonth(dayOfMonth, today),
);

const FEAST_DATE = words({
  "new year's day|new years day": { month: 1, dayOfMonth: 1 },
  "valentine's day|valentines day": { month: 2, dayOfMonth: 14 },
  halloween: { month: 10, dayOfMonth: 31 },
  'christmas eve|xmas eve': { month: 12, dayOfMonth: 24 },
  'christmas|christmas day|xmas': { month: 12, dayOfMonth: 25 },
  'boxing day': { month: 12, dayOfMonth: 26 },
  "new year's eve|new years eve": { month: 12, dayOfMonth: 31 },
});

export const FEAST = phrase`${FEAST_DATE}`.means((date, { today }) => calendarDay(date, today));

export const ANY_DAY = oneOf(
  POINT_IN_A_PERIOD,
  DAY_AFTER_A_WAIT,
  WRITTEN_DATE,
  DATE_IN_FIGURES,
  ORDINAL_DAY,
  NAMED_WEEKDAY,
  NEAR_DAY,
  FEAST,
);

/** Means a function that reads the day as seen from another day, for the far end of a range. */
export const seenLater = (term) => ({
  source: term.source,
  read: (text, context) => term.read(text, context) && ((today) => term.read(text, { ...context, today })),
});

const span = (date, lastDate) => (date && lastDate > date ? { date, lastDate } : null);

function spanInMonth(month, first, last, year, { today }) {
  const lastDate = calendarDay({ year, month, dayOfMonth: last }, today);
  return lastDate && span(calendarDay({ year: lastDate.slice(0, 4), month, dayOfMonth: first }), lastDate);
}

const END_OF_SPAN = oneOf(WRITTEN_DATE, DATE_IN_FIGURES, NAMED_WEEKDAY);

/** Means `{ date, lastDate }`. */
export const SPAN_OF_DAYS = oneOf(
  phrase`${END_OF_SPAN}${THROUGH}${seenLater(END_OF_SPAN)}`.means((date, lastFrom) => span(date, lastFrom(date))),
  phrase`${MONTH}\.? ${DAY_OF_MONTH}${THROUGH}${DAY_OF_MONTH}(?:,? ${YEAR})?`.means(spanInMonth),
  phrase`${DAY_OF_MONTH}${THROUGH}${DAY_OF_MONTH} (?:of )?${MONTH}(?:,? ${YEAR})?`.means(
    (first, last, month, ...rest) => spanInMonth(month, first, last, ...rest),
  ),
);
