import { defineSetting } from '../../../services/settings/index.js';

/** Such as "US" or "GB-SCT", or null for no holidays. Until the person chooses, the phone's region decides. */
export const holidayCountrySetting = defineSetting('holidayCountry', undefined);

const NONE = [];

/** A holiday's days are "1225" where they never move, and otherwise each year's between commas. */
function daysInYear(packed, yearIndex) {
  const byYear = packed.split(',');
  return (byYear.length === 1 ? byYear[0] : (byYear[yearIndex] ?? '')).split(' ');
}

/** @returns {(day: string) => string[]} The names of a day's holidays. A day always gets the same array. */
export function createHolidayCalendar({ firstYear, countries }, country) {
  const years = new Map();

  function unpack(year) {
    const names = new Map();
    for (const [name, packed] of Object.entries(countries[country]?.holidays ?? {})) {
      for (const day of daysInYear(packed, year - firstYear)) names.set(day, [...(names.get(day) ?? []), name]);
    }
    return names;
  }

  return (day) => {
    const year = Number(day.slice(0, 4));
    if (!years.has(year)) years.set(year, unpack(year));
    return years.get(year).get(day.slice(5, 7) + day.slice(8, 10)) ?? NONE;
  };
}

export const noHolidays = () => NONE;
