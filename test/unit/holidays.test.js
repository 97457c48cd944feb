import { readFileSync } from 'node:fs';

import { createHolidayCalendar } from '../../mobile-app/features/holidays/model/index.js';

const data = JSON.parse(
  readFileSync(new URL('../../mobile-app/features/holidays/holidays.generated.json', import.meta.url)),
);

it.each([
  ['US', '2027-07-04', ['Independence Day']],
  ['US', '2027-11-25', ['Thanksgiving Day']],
  ['US', '2028-11-23', ['Thanksgiving Day']],
  ['US', '2028-11-25', []],
  ['GB', '2027-03-26', ['Good Friday']],
  ['GB-ENG', '2027-08-30', ['Summer bank holiday']],
  ['GB-SCT', '2027-08-30', []],
  ['ZZ', '2027-12-25', []],
])('knows that in %s, %s is %j', (country, day, names) => {
  expect(createHolidayCalendar(data, country)(day)).toEqual(names);
});

it('knows only the holidays that never move, beyond the years that it holds', () => {
  const holidaysOn = createHolidayCalendar(data, 'US');
  expect(['2060-12-25', '2060-11-25', '1999-11-25'].map(holidaysOn)).toEqual([['Christmas Day'], [], []]);
});
