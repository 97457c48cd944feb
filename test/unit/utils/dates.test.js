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

it('tells the local time in the zone that it is told to follow', () => {
  const instant = new Date('2027-03-10T20:00:30Z');
  const atHome = dates.localWallClock(instant);
  dates.followTimeZone('Asia/Kathmandu');
  const abroad = [dates.localWallClock(instant), dates.utcOffsetOf(instant), dates.instantOf('2027-03-11T01:45')];
  dates.followTimeZone(null);
  expect(abroad).toEqual(['2027-03-11T01:45', 345, new Date('2027-03-10T20:00Z')]);
  expect(dates.localWallClock(instant)).toBe(atHome);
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
