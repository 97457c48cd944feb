import { blankItem } from '../../../mobile-app/features/planner/model/index.js';
import {
  formValuesOf,
  itemFieldsOf,
  itemFormSchema,
  withScheduleChange,
} from '../../../mobile-app/features/planner/model/itemForm.js';
import { at } from '../../support/plannerVault.js';

const NOW = '2027-03-10T09:30';
const MEETING = at('2027-03-12T15:00', 45, 'event');

const valuesAfter = (fields, ...changes) =>
  changes.reduce(
    (values, change) => withScheduleChange(values, change, NOW),
    formValuesOf({ ...blankItem, title: 'Something', ...fields }),
  );
const savedAfter = (...steps) => itemFieldsOf(itemFormSchema.parse(valuesAfter(...steps)));
const errorsAfter = (...steps) =>
  itemFormSchema.safeParse(valuesAfter(...steps)).error.issues.map((each) => each.message);

test.each([
  at('2027-03-12'),
  at('2027-03-12', 20),
  at('2027-03-12T15:00'),
  at('2027-03-12T23:30', 60),
  at('2027-03-12T22:00', 600, 'event'),
  at('2027-03-12', 3 * 1440, 'event'),
])('times pass through the form unchanged (%#)', (fields) => expect(savedAfter(fields)).toMatchObject(fields));

test('an event keeps its length when its start moves', () => {
  expect(savedAfter(MEETING, { time: '23:30' }, { day: '2027-03-31' }).end).toBe('2027-04-01T00:15');
});

test('switching kind or all-day and back loses nothing', () => {
  expect(savedAfter(MEETING, { kind: 'task' })).toMatchObject(at('2027-03-12T15:00', 45));
  expect(savedAfter(MEETING, { kind: 'task' }, { kind: 'event' })).toMatchObject(MEETING);
  expect(savedAfter(MEETING, { allDay: true }, { allDay: false })).toMatchObject(MEETING);
});

test('a run of days that is given hours keeps its last day', () => {
  const trip = at('2027-03-12', 3 * 1440, 'event');
  expect(savedAfter(trip, { allDay: false })).toMatchObject({ start: '2027-03-12T10:00', end: '2027-03-14T11:00' });
});

test('a task with no date becomes an event at the next hour', () => {
  expect(savedAfter({}, { kind: 'event' })).toMatchObject(at('2027-03-10T10:00', 60, 'event'));
});

test('a time, a repeat or a reminder needs a day, and goes with it', () => {
  expect(savedAfter({}, { reminderMin: 0 }).due).toBe('2027-03-10T23:59');
  const repeating = { ...at('2027-03-12T15:00'), rrule: 'FREQ=DAILY', reminderMin: 5 };
  expect(savedAfter(repeating, { day: null })).toMatchObject({ due: null, rrule: null, reminderMin: null });
});

test('refuses an end before the start, and a repeat that is over before it begins', () => {
  expect(errorsAfter(MEETING, { endTime: '14:00' })).toEqual(['planner.errors.endsEarly']);
  expect(errorsAfter({ ...MEETING, title: ' ' }, { endDay: '2027-03-11' })).toHaveLength(2);
  expect(errorsAfter({ ...MEETING, rrule: 'FREQ=DAILY;UNTIL=20270320' }, { day: '2027-04-01' })).toEqual([
    'repeats.noDates',
  ]);
});
