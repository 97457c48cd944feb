import { parseQuickAdd } from '../../../mobile-app/features/planner/model/index.js';

// A Wednesday.
const read = (text, { now = '2027-03-10T09:30', ...options } = {}) =>
  parseQuickAdd(text, { now: new Date(now), ...options });

it.each([
  ['Dentist Friday at 3pm for 45 min', { kind: 'event' }],
  ['Review 2-3pm', { kind: 'event' }],
  ['Call Sam at 3pm', { kind: 'task' }],
  ['Edit podcast tomorrow 2h', { kind: 'task', durationMin: 120 }],
  ['Offsite Friday all day', { kind: 'event', title: 'Offsite', time: null }],
  ['Kyoto from Dec 28 to Jan 3', { kind: 'event', date: '2027-12-28', lastDate: '2028-01-03' }],
  ['Fair June 5-7 9am-5pm', { date: '2027-06-05', durationMin: 480, rrule: 'FREQ=DAILY;UNTIL=20270607' }],
  ['Call Sam Wednesday', { date: '2027-03-17' }],
  ['Call Sam this Wednesday', { date: '2027-03-10' }],
  ['Call Sam next Friday', { date: '2027-03-19' }],
  ['Call Sam next week', { date: '2027-03-15' }],
  ['Call Sam this weekend', { date: '2027-03-13' }],
  ['Call Sam tomorrow morning', { title: 'Call Sam', time: '09:00' }],
  ['Call Sam this morning', { date: '2027-03-10', time: null }],
  ['Call Sam tonight', { date: '2027-03-10', time: null }],
  ['Essay Friday by midnight', { date: '2027-03-12', time: '23:59' }],
  ['Launch Friday at midnight', { date: '2027-03-13', time: '00:00' }],
  ['Standup tomorrow 09–10', { time: '09:00', durationMin: 60 }],
  ['Concert Friday at 9', { time: '21:00' }],
  ['Buy concert tickets Friday at 9', { time: '09:00' }],
  ['Feed the cat every day this week', { date: '2027-03-10', rrule: 'FREQ=DAILY;UNTIL=20270314' }],
  ['Prune the roses every January', { date: '2028-01-01', rrule: 'FREQ=YEARLY' }],
  ['Review slides 4-9 tomorrow', { title: 'Review slides 4-9', time: null }],
  ['Meeting 10-11', { time: '10:00', durationMin: 60 }],
  ['Sync 2027-03-12 15:00', { title: 'Sync', date: '2027-03-12', time: '15:00' }],
  ['Dentist\u00a0Friday\u00a0３：３０\u202fPM', { title: 'Dentist', time: '15:30' }],
  ['Friday is bin day', { title: 'bin day', date: '2027-03-12' }],
  ['Work every weekday except Wednesday', { date: '2027-03-11', rrule: 'FREQ=WEEKLY;BYDAY=MO,TU,TH,FR' }],
  ['Remind me tomorrow at 9 to call Sam', { title: 'call Sam', time: '09:00', reminderMin: 0 }],
  ['Remind me to call Mum tonight', { title: 'call Mum', time: '20:00', reminderMin: 0 }],
  ['Dentist Friday at 3pm, remind me 30 min before', { title: 'Dentist', durationMin: null, reminderMin: 30 }],
  ['Anniversary May 5 with a reminder the day before', { title: 'Anniversary', reminderMin: 1440 }],
  ['Conference Monday for 3 days', { kind: 'event', title: 'Conference', lastDate: '2027-03-17' }],
  ['Cabin June 5 for two nights', { date: '2027-06-05', lastDate: '2027-06-07' }],
  ['Book a hotel tomorrow for 3 nights', { kind: 'task', title: 'Book a hotel for 3 nights' }],
  ['Dinner at 7 for 10', { title: 'Dinner for 10', durationMin: null }],
  ['Dentist 09-10', { time: '09:00', durationMin: 60 }],
  ['See “Friday at 3pm #1 !2” tomorrow', { title: 'See “Friday at 3pm #1 !2”', date: '2027-03-11', priority: 0 }],
  ['"Any Given Sunday" tomorrow', { title: 'Any Given Sunday', date: '2027-03-11' }],
])('reads %s', (text, fields) => {
  expect(read(text)).toMatchObject(fields);
});

it.each([
  'Party Feb 30',
  'Call at 25:00',
  'Dinner Saturday or Sunday',
  'Move dentist to Friday at 3pm',
  'Take pills twice daily',
  'Remind me to buy milk',
  'Call Sam, remind me 10 min before',
  'Cut the cake in 10',
  'See a doctor after 3 days of fever',
])('leaves “%s” whole rather than read half of it', (text) => {
  expect(read(text)).toMatchObject({ title: text, spans: [] });
});

it.each([
  ['06:00', '2027-03-10', '08:00'],
  ['09:30', '2027-03-10', '20:00'],
  ['20:01', '2027-03-11', '08:00'],
])('at %s takes a bare 8 for %s %s', (now, date, time) => {
  expect(read('Call Sam at 8', { now: `2027-03-10T${now}` })).toMatchObject({ date, time });
});

it.each([
  ['en-US', '4/5', '2027-04-05'],
  ['en-GB', '4/5', '2027-05-04'],
  ['ja-JP', '4/5', '2027-04-05'],
  ['de-DE', '4.5.', '2027-05-04'],
  ['en-US', '25/12', '2027-12-25'],
])('in %s reads %s as %s', (locale, figures, date) => {
  expect(read(`Party ${figures}`, { locale })).toMatchObject({ title: 'Party', date });
});

it('knows saved tags and places, whatever their case and whatever words they hold', () => {
  const known = { tags: ['Deep work'], places: ['Gym', 'Saturday Market'] };
  expect(read('Buy honey @saturday market #deep work', { known })).toMatchObject({
    title: 'Buy honey',
    date: null,
    place: 'Saturday Market',
    tags: ['Deep work'],
  });
  expect(read('Squats at the gym tomorrow', { known })).toMatchObject({ title: 'Squats', place: 'Gym' });
  expect(read('Look at gym prices', { known }).place).toBeNull();
});
