import fc from 'fast-check';

import * as dates from '../../../mobile-app/utils/dates/index.js';
import { inTimeZone, TIME_ZONES } from '../../support/inTimeZone.js';

const day = fc.integer({ min: -30_000, max: 40_000 }).map(dates.dayFromNumber);
const moment = fc.tuple(day, fc.nat(1439).map(dates.timeFromMinutes)).map((parts) => dates.wallClock(...parts));

it('agrees with the calendar on weekdays and the ends of months', () => {
  fc.assert(
    fc.property(day, (value) => {
      const date = new Date(value);
      const monthEnd = new Date(Date.UTC(date.getUTCFullYear(), date.getUTCMonth() + 1, 0));
      expect(dates.weekdayOf(value)).toBe(date.getUTCDay());
      expect(dates.lastDayOf(dates.monthOf(value))).toBe(monthEnd.toISOString().slice(0, 10));
    }),
  );
});

it('measures back the minutes that were added', () => {
  fc.assert(
    fc.property(moment, fc.integer({ min: -1e6, max: 1e6 }), (from, minutes) => {
      const to = dates.wallClockSchema.parse(dates.addMinutes(from, minutes));
      expect(dates.minutesBetween(from, to)).toBe(minutes);
    }),
  );
});

it.each(TIME_ZONES)('keeps 09:00 at 09:00 on every day of a year in %s', async (zone) => {
  const kept = await inTimeZone(zone, 'mobile-app/utils/dates/index.js', ({ eachDay, instantOf, localWallClock }) =>
    eachDay('2027-01-01', '2027-12-31').filter(
      (each) => localWallClock(instantOf(`${each}T09:00`)) === `${each}T09:00`,
    ),
  );
  expect(new Set(kept).size).toBe(365);
});
