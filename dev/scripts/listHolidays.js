// node dev/scripts/listHolidays.js
// Writes the public holidays that ship with the app, from last year to ten years ahead. Run it before a release.
import { writeFileSync } from 'node:fs';

import Holidays from 'date-holidays';

import { groupBy, range } from '../../mobile-app/utils/collections.js';
import { addDays, dayOf } from '../../mobile-app/utils/dates/index.js';
import { projectPath } from './expo.js';

// Many days off in these countries are a region's own.
const WITH_REGIONS = ['AU', 'CA', 'CH', 'DE', 'ES', 'GB'];

const DAY_MS = 86_400_000;
const firstYear = new Date().getFullYear() - 1;
const years = range(12).map((index) => firstYear + index);

/** A holiday can last several days, and run into the next year. */
const daysOf = ({ name, date, start, end }) =>
  range(Math.max(1, Math.round((end - start) / DAY_MS))).map((index) => ({
    name: name.replaceAll("'", '’'),
    day: addDays(dayOf(date), index),
  }));

/** "1225" for the same days every year, or else each year's days between commas. */
function packDays(holidays) {
  const days = [...new Set(holidays.map(({ day }) => day))];
  const byYear = years.map((year) =>
    days
      .filter((day) => day.startsWith(year))
      .map((day) => day.slice(5).replace('-', ''))
      .join(' '),
  );
  return new Set(byYear).size === 1 ? byYear[0] : byYear.join(',');
}

function holidaysOf(country, state) {
  const calendar = new Holidays({ country, state }, { types: ['public'] });
  const language = country === 'US' ? 'en-us' : 'en';
  const holidays = [firstYear - 1, ...years].flatMap((year) => calendar.getHolidays(year, language)).flatMap(daysOf);
  const packed = [...groupBy(holidays, ({ name }) => name)].map(([name, days]) => [name, packDays(days)]);
  return Object.fromEntries(packed.filter(([, days]) => days !== ''));
}

function calendarsOf(country) {
  const name = new Intl.DisplayNames('en', { type: 'region' }).of(country);
  const states = WITH_REGIONS.includes(country) ? Object.entries(new Holidays().getStates(country, 'en')) : [];
  return [
    [country, { name, holidays: holidaysOf(country) }],
    ...states.map(([state, stateName]) => [
      `${country}-${state}`,
      { name: `${name} (${stateName})`, holidays: holidaysOf(country, state) },
    ]),
  ];
}

const countries = Object.fromEntries(Object.keys(new Holidays().getCountries()).flatMap(calendarsOf));
writeFileSync(
  projectPath('mobile-app/features/holidays/holidays.generated.json'),
  `${JSON.stringify({ firstYear, countries })}\n`,
);
