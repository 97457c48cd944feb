import {
  addDays,
  addMonths,
  dayParts,
  firstDayOf,
  lastDayOf,
  monthOf,
  startOfWeek,
  twoDigits,
  weekdayOf,
} from '../../../../../utils/dates/index.js';

const MONDAY = 1;
const LONGEST_WAIT_FOR_A_DATE = 8;

export const laterOf = (first, second) => (first > second ? first : second);

/** That day of a month such as "2027-02", or null if it has none. */
export function dayIn(month, dayOfMonth) {
  const day = `${month}-${twoDigits(dayOfMonth)}`;
  return dayOfMonth >= 1 && day <= lastDayOf(month) ? day : null;
}

/** The first such day that is not past, trying every `step` months. 29 February can be eight years off. */
function firstAhead(month, step, dayOfMonth, today) {
  for (let tries = 0; tries <= LONGEST_WAIT_FOR_A_DATE; tries += 1) {
    const day = dayIn(addMonths(month, tries * step), dayOfMonth);
    if (day && day >= today) return day;
  }
  return null;
}

export const nextDayOfMonth = (dayOfMonth, today) => firstAhead(monthOf(today), 1, dayOfMonth, today);

/** Without a year, the next such date. Null if there is no such date. */
export function calendarDay({ year, month, dayOfMonth }, today) {
  if (month < 1 || month > 12) return null;
  const named = `${year ?? dayParts(today).year}-${twoDigits(month)}`;
  return year ? dayIn(named, dayOfMonth) : firstAhead(named, 12, dayOfMonth, today);
}

/** This month if it has that number, or else the next one that does. */
export const nextMonthNumbered = (number, today) =>
  addMonths(monthOf(today), (number - dayParts(today).month + 12) % 12);

export const weekdayFrom = (day, weekday) => addDays(day, (weekday - weekdayOf(day) + 7) % 7);

/** People speak of weeks that end with the weekend, whichever day their calendars start on. */
export const weekdayInWeekOf = (day, weekday) => weekdayFrom(startOfWeek(day, MONDAY), weekday);

export function nthWeekdayIn(month, nth, weekday) {
  const weekStart = nth < 0 ? addDays(lastDayOf(month), -6) : addDays(firstDayOf(month), (nth - 1) * 7);
  const day = weekdayFrom(weekStart, weekday);
  return monthOf(day) === month ? day : null;
}

/** A month after 31 January is the last day of February. */
export function addPeriod(day, { unit, size }) {
  if (unit === 'day' || unit === 'week') return addDays(day, unit === 'week' ? size * 7 : size);
  const month = addMonths(monthOf(day), unit === 'year' ? size * 12 : size);
  return dayIn(month, dayParts(day).dayOfMonth) ?? lastDayOf(month);
}

export function addWorkingDays(day, count) {
  const daysToNext = { 5: 3, 6: 2 };
  let reached = day;
  for (let left = count; left > 0; left -= 1) reached = addDays(reached, daysToNext[weekdayOf(reached)] ?? 1);
  return reached;
}
