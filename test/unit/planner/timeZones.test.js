import { inTimeZone, TIME_ZONES } from '../../support/inTimeZone.js';

/** Runs in another process, over a whole year, so that it crosses every zone's clock changes. */
function surveyYear({ blankItem, isOverdue, occurrencesOf, scheduleFields, scheduleOf }) {
  const year = (schedule, rrule) =>
    occurrencesOf({ ...blankItem, ...scheduleFields(schedule), rrule }, '2027-01-01', '2027-12-31');
  const distinct = (values) => [...new Set(values)];
  const mornings = year({ day: '2022-06-01', time: '09:00' }, 'FREQ=DAILY');
  const nights = year({ kind: 'event', day: '2027-01-02', time: '22:00', durationMin: 480 }, 'FREQ=WEEKLY');
  const untimed = year({ day: '2027-01-01' }, 'FREQ=DAILY');
  return {
    mornings: [distinct(mornings.map(({ due }) => due)).length, ...distinct(mornings.map(({ due }) => due.slice(11)))],
    nights: distinct(nights.map((night) => `${night.end.slice(11)} ${scheduleOf(night).durationMin}`)),
    lastFridays: year({ day: '2027-02-26', time: '20:00' }, 'FREQ=MONTHLY;BYDAY=-1FR;COUNT=3').map(({ due }) => due),
    overdueAtBedtime: untimed.filter((task) => isOverdue(task, `${task.occurrence}T23:59`)).length,
  };
}

test.each(TIME_ZONES)(
  'planned times keep to the wall clock in %s',
  async (timeZone) => {
    expect(await inTimeZone(timeZone, 'mobile-app/features/planner/model/index.js', surveyYear)).toEqual({
      mornings: [365, '09:00'],
      nights: ['06:00 480'],
      lastFridays: ['2027-02-26T20:00', '2027-03-26T20:00', '2027-04-30T20:00'],
      overdueAtBedtime: 0,
    });
  },
  60_000,
);
