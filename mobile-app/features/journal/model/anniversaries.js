import { lastDayOf, monthOf } from '../../../utils/dates/index.js';

const LEAP_DAY = '02-29';

export const yearsBetween = (day, today) => Number(today.slice(0, 4)) - Number(day.slice(0, 4));

/** Whether `day` is today's date in an earlier year. In a common year, 29 February comes round on the 28th. */
export function isAnniversary(day, today) {
  const isSameDate =
    day.endsWith(today.slice(5)) ||
    (day.endsWith(LEAP_DAY) && today.endsWith('02-28') && today === lastDayOf(monthOf(today)));
  return isSameDate && yearsBetween(day, today) > 0;
}
