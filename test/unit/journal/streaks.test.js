import fc from 'fast-check';

import { streaksOf } from '../../../mobile-app/features/journal/model/index.js';
import { writtenDaysOf } from '../../../mobile-app/features/journal/model/summaries.js';
import { range } from '../../../mobile-app/utils/collections.js';
import { addDays, eachDay } from '../../../mobile-app/utils/dates/index.js';
import { inTimeZone, TIME_ZONES } from '../../support/inTimeZone.js';

const TODAY = '2027-03-15';
const HOUR_MS = 3_600_000;

const streaksOfEntries = (entries, today, utcOffsetMin = 0) =>
  streaksOf(writtenDaysOf(entries), { today, utcOffsetMin });

const streaksAfter = (daysAgo) =>
  streaksOfEntries(
    daysAgo.map((ago) => ({ day: addDays(TODAY, -ago), utcOffsetMin: 0 })),
    TODAY,
  );

test.each([
  ['nothing written', [], 0, 0],
  ['alive until today ends', [1, 2], 2, 2],
  ['over once a whole day is missed', [2, 3], 0, 2],
  ['several entries count as one day', [0, 0, 0, 1], 2, 2],
  ['a gap', [0, 2, 3, 4], 1, 3],
  ['that gap mended by a backdated entry', [0, 2, 3, 4, 1], 5, 5],
  ['an entry dated far ahead', [-30, 0], 1, 1],
])('%s', (_, daysAgo, current, longest) => {
  expect(streaksAfter(daysAgo)).toEqual({ current, longest });
});

test('it agrees with counting crosses on a calendar', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(40), { size: 'medium' }), (daysAgo) => {
      const crosses = range(41)
        .map((ago) => (daysAgo.includes(ago) ? 'x' : ' '))
        .join('');
      expect(streaksAfter(daysAgo)).toEqual({
        current: /^ ?(x*)/.exec(crosses)[1].length,
        longest: Math.max(...crosses.split(' ').map(({ length }) => length)),
      });
    }),
  );
});

test('no journey breaks the streak of someone who writes at least every 12 hours', () => {
  const stop = fc.record({ afterHours: fc.integer({ min: 1, max: 12 }), zone: fc.integer({ min: -11, max: 13 }) });
  fc.assert(
    fc.property(fc.array(stop, { minLength: 1, maxLength: 40 }), (stops) => {
      let instant = Date.UTC(2027, 2, 1);
      const entries = [];
      for (const { afterHours, zone } of stops) {
        instant += afterHours * HOUR_MS;
        const day = new Date(instant + zone * HOUR_MS).toISOString().slice(0, 10);
        if (entries.length > 0) expect(streaksOfEntries(entries, day, zone * 60).current).toBeGreaterThan(0);
        entries.push({ day, utcOffsetMin: zone * 60 });
        expect(streaksOfEntries(entries, day, zone * 60).current).toBe(writtenDaysOf(entries).length);
      }
    }),
  );
});

test('the day lost over the date line is no gap, but a day missed in Europe is', () => {
  const monday = { day: '2027-03-01', utcOffsetMin: -8 * 60 };
  const currentIn = (utcOffsetMin) =>
    streaksOfEntries([monday, { day: '2027-03-03', utcOffsetMin }], '2027-03-03').current;
  expect(currentIn(11 * 60)).toBe(2);
  expect(currentIn(60)).toBe(1);
  expect(currentIn(null)).toBe(1);
});

test.each(TIME_ZONES)('a year of entries at any hour is one streak through the clock changes of %s', async (zone) => {
  const days = eachDay('2027-01-01', '2027-12-31');
  const times = fc.sample(fc.constantFrom('00:00', '00:30', '01:59', '02:30', '12:00', '23:59'), days.length);
  const entries = await inTimeZone(
    zone,
    'mobile-app/features/journal/model/index.js',
    ({ blankEntry }, moments) => moments.map((moment) => blankEntry({ now: new Date(moment) })),
    days.map((day, index) => `${day}T${times[index]}`),
  );
  expect(entries.map(({ day }) => day)).toEqual(days);
  expect(streaksOfEntries(entries, '2028-01-01', entries.at(-1).utcOffsetMin)).toEqual({ current: 365, longest: 365 });
});
