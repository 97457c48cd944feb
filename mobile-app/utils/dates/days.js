// A day is "2027-03-10" and a month is "2027-03". They belong to no time zone, sort as text,
// and are counted through UTC, where no clock change can move them.
import { range } from '../collections.js';

const DAY_MS = 86_400_000;

export const twoDigits = (number) => (number < 10 ? `0${number}` : `${number}`);

/** @param {number} month 1 to 12 */
export const makeDay = (year, month, dayOfMonth) =>
  `${String(year).padStart(4, '0')}-${twoDigits(month)}-${twoDigits(dayOfMonth)}`;

export const dayParts = (day) => ({
  year: Number(day.slice(0, 4)),
  month: Number(day.slice(5, 7)),
  dayOfMonth: Number(day.slice(8, 10)),
});

/** Days since 1970-01-01. */
export function dayNumber(day) {
  const { year, month, dayOfMonth } = dayParts(day);
  return Date.UTC(year, month - 1, dayOfMonth) / DAY_MS;
}

export function dayFromNumber(number) {
  const date = new Date(number * DAY_MS);
  return makeDay(date.getUTCFullYear(), date.getUTCMonth() + 1, date.getUTCDate());
}

export const addDays = (day, count) => dayFromNumber(dayNumber(day) + count);

export const daysBetween = (from, to) => dayNumber(to) - dayNumber(from);

/** Both ends are included. */
export const eachDay = (from, to) => range(daysBetween(from, to) + 1).map((index) => addDays(from, index));

/** 0 is Sunday and 6 is Saturday. */
export const weekdayOf = (day) => (((dayNumber(day) + 4) % 7) + 7) % 7;

export const startOfWeek = (day, firstWeekday) => addDays(day, -((weekdayOf(day) - firstWeekday + 7) % 7));

export const monthOf = (day) => day.slice(0, 7);

export const firstDayOf = (month) => `${month}-01`;

const monthNumber = (month) => Number(month.slice(0, 4)) * 12 + Number(month.slice(5, 7)) - 1;

export function addMonths(month, count) {
  const number = monthNumber(month) + count;
  return monthOf(makeDay(Math.floor(number / 12), (number % 12) + 1, 1));
}

export const monthsBetween = (from, to) => monthNumber(to) - monthNumber(from);

export const lastDayOf = (month) => addDays(firstDayOf(addMonths(month, 1)), -1);
