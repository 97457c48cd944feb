import { expect, test } from '@jest/globals';
import fc from 'fast-check';

import { listedOccurrences } from '../../../mobile-app/features/planner/model/agenda.js';
import { blankItem, scheduleFields } from '../../../mobile-app/features/planner/model/index.js';
import { occurrencesOf, upcomingOccurrences } from '../../../mobile-app/features/planner/model/series.js';
import { addDays, MINUTES_PER_DAY } from '../../../mobile-app/utils/dates/index.js';

const TODAY = '2027-03-10';
const RULES = [
  'FREQ=DAILY;COUNT=20',
  'FREQ=DAILY;INTERVAL=11',
  'FREQ=WEEKLY;BYDAY=MO,FR',
  'FREQ=MONTHLY',
  'FREQ=YEARLY',
];

const dayNear = (reach) => fc.integer({ min: -reach, max: reach }).map((offset) => addDays(TODAY, offset));

const repeatingEvents = fc
  .record({
    day: dayNear(40),
    durationMin: fc.integer({ min: 15, max: 5 * MINUTES_PER_DAY }),
    rrule: fc.constantFrom(...RULES),
    skipped: fc.array(dayNear(8)),
  })
  .map(({ rrule, skipped, ...times }) => ({
    ...blankItem,
    ...scheduleFields({ kind: 'event', time: '22:00', ...times }),
    rrule,
    skipped,
  }));

test('a repeating event is listed whenever it touches the coming week, and otherwise at its next date', () => {
  fc.assert(
    fc.property(repeatingEvents, (event) => {
      const soon = occurrencesOf(event, TODAY, addDays(TODAY, 7));
      expect(listedOccurrences(event, TODAY)).toEqual(soon.length > 0 ? soon : upcomingOccurrences(event, TODAY, 1));
    }),
  );
});
