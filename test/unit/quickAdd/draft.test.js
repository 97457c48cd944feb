import { parseQuickAdd } from '../../../mobile-app/features/planner/model/index.js';
import {
  startDraft,
  titleOf,
  withDismissed,
  withMark,
  withPicked,
  withTagRenamed,
  withText,
  withTitle,
} from '../../../mobile-app/features/planner/model/quickAdd/draft/draft.js';
import { itemDraftOf } from '../../../mobile-app/features/planner/model/quickAdd/draft/itemDraftOf.js';
import {
  suggestionsFor,
  withSuggestion,
} from '../../../mobile-app/features/planner/model/quickAdd/draft/suggestions.js';
import { addItem } from '../../../mobile-app/features/planner/services/itemDrafts.js';
import { createTestVault } from '../../support/testVault.js';

const known = { tags: ['homework', 'work'], places: ['Café Luna', 'Library'] };
const read = ({ text, ...options }) => parseQuickAdd(text, { now: new Date('2027-03-10T09:30'), known, ...options });
const typed = (text, assumed) => withText(startDraft(assumed), text);

it('keeps dismissed words in the title while the text around them changes', () => {
  const draft = withDismissed(typed('Girl Friday'), read, { field: 'date' });
  expect(read(draft)).toMatchObject({ title: 'Girl Friday', date: null });
  const longer = withText(withText(draft, 'See His Girl Friday'), 'See His Girl Friday tomorrow');
  expect(read(longer)).toMatchObject({ title: 'See His Girl Friday', date: '2027-03-11' });
});

it('reads dismissed words again once they are retyped', () => {
  const draft = withDismissed(typed('Call Friday'), read, { field: 'date' });
  expect(read(withText(draft, 'Call Monday')).date).toBe('2027-03-15');
});

it('dismisses and renames one tag among several', () => {
  const draft = typed('Call #a #b');
  expect(read(withDismissed(draft, read, { field: 'tags', name: 'a' }))).toMatchObject({
    title: 'Call #a',
    tags: ['b'],
  });
  expect(read(withTagRenamed(draft, read, 'a', 'next week'))).toMatchObject({ date: null, tags: ['next week', 'b'] });
});

it('lets typed words win over what the sheet opened with', () => {
  const assumed = { date: '2027-03-20', time: '10:15', durationMin: 45 };
  expect(read(typed('Walk', assumed))).toMatchObject(assumed);
  expect(read(typed('Walk at 8', assumed))).toMatchObject({ ...assumed, time: '08:00' });
});

it.each([
  ['Call Friday at 3pm', 'date', '2027-03-20', 'Call at 3pm'],
  ['Call tonight at 11', 'date', '2027-03-20', 'Call'],
  ['Call Friday 2-3pm #work', 'time', '16:00', 'Call #work'],
  ['Call Friday 2-3pm', 'durationMin', 30, 'Call'],
  ['!1 Call Friday', 'priority', 0, 'Call Friday'],
  ['Fair June 5-7 9am-5pm', 'rrule', 'FREQ=YEARLY', 'Fair June 5-7 9am-5pm'],
  ['Quiz Tuesday evening at 7:30', 'date', '2027-03-20', 'Quiz'],
  ['Tomorrow buy wine for Saturday', 'date', '2027-03-12', 'buy wine for Saturday'],
  ['Sort receipts (45 min) #work', 'durationMin', 30, 'Sort receipts #work'],
  ['Call in 40 min', 'date', '2027-03-20', 'Call'],
  ['Offsite Friday all day', 'date', '2027-03-20', 'Offsite'],
  ['Birthday every June 9', 'rrule', 'FREQ=YEARLY;COUNT=3', 'Birthday'],
  ['Remind me to call Friday at 3pm', 'reminderMin', 15, 'call Friday at 3pm'],
  ['Remind me to call tonight', 'reminderMin', 15, 'call'],
])('in “%s”, picking the %s changes nothing else', (text, field, value, left) => {
  const draft = withPicked(typed(text), read, field, value);
  expect(draft.text).toBe(left);
  expect(read(draft)).toEqual({ ...read(typed(text)), [field]: value, spans: expect.any(Array) });
});

it.each([
  ['Kyoto June 5-12', 'date', '2027-07-01', { date: '2027-07-01', lastDate: '2027-07-08', kind: 'event' }],
  ['Fair June 5-7', 'time', '09:00', { date: '2027-06-05', rrule: 'FREQ=DAILY;UNTIL=20270607' }],
  ['Yoga every Friday', 'date', '2027-03-16', { date: '2027-03-16', rrule: 'FREQ=WEEKLY;BYDAY=TU' }],
  ['Yoga', 'rrule', 'FREQ=WEEKLY;INTERVAL=2;BYDAY=MO', { date: '2027-03-22' }],
])('in “%s”, picking the %s takes along what depends on it', (text, field, value, fields) => {
  expect(read(withPicked(typed(text), read, field, value))).toMatchObject(fields);
});

it.each([
  ['Remind me to take vitamins at 8', 'Take vitamins'],
  ['remind me tomorrow at 9 to call Sam', 'Call Sam'],
  ['Remind me about iPhone repair tomorrow', 'iPhone repair'],
  ['take vitamins at 8, remind me 5 min before', 'take vitamins'],
])('titles “%s” as “%s”, also once another reminder is picked', (text, title) => {
  for (const draft of [typed(text), withPicked(typed(text), read, 'reminderMin', 15)]) {
    expect(titleOf(draft, read(draft))).toBe(title);
  }
});

it('keeps the start of a range whose duration is dismissed', () => {
  const draft = withDismissed(typed('Call Friday 2-3pm'), read, { field: 'durationMin' });
  expect(read(draft)).toMatchObject({ kind: 'task', date: '2027-03-12', time: '14:00', durationMin: null });
});

it('leaves out of the title a # that got no name', () => {
  expect(read(withMark(withMark(typed('Call'), '@'), '#')).title).toBe('Call');
});

it('takes a new title as it is', () => {
  const draft = withTitle(typed('Tomorrow call Sam at 3pm'), read, 'Plan for Monday');
  expect(read(draft)).toMatchObject({ title: 'Plan for Monday', date: '2027-03-11', time: '15:00' });
});

it('keeps the half of the day that the old title told', () => {
  expect(read(withTitle(typed('Dinner Saturday at 8'), read, 'Sam’s birthday')).time).toBe('20:00');
});

it('suggests saved names, first those that begin with what was typed', () => {
  const namesFor = (draft) => suggestionsFor(draft, known).map(({ name }) => name);
  expect(namesFor(typed('Call #wo'))).toEqual(['work', 'homework']);
  expect(namesFor(withMark(typed('Call'), '@'))).toEqual(known.places);
  expect(namesFor(typed('Write to sam@'))).toEqual([]);

  const draft = typed('Tea @cafe l');
  expect(read(withSuggestion(draft, suggestionsFor(draft, known)[0]))).toMatchObject({
    title: 'Tea',
    place: 'Café Luna',
  });
});

it('keeps a task’s duration, and gives an event a day', () => {
  const switched = (text, kind) => itemDraftOf(read(withPicked(typed(text), read, 'kind', kind)));
  expect(switched('Write 2-3pm', 'task')).toMatchObject({ kind: 'task', start: '2027-03-10T14:00', durationMin: 60 });
  expect(switched('Fair', 'event')).toMatchObject({ kind: 'event', start: '2027-03-10T00:00', allDay: true });
});

it('saves a day without a time as 23:59, and Undo takes back the new tag and place too', async () => {
  const { vault } = await createTestVault();
  const work = await vault.save('tag', { name: 'work' });
  const { result, undo } = await addItem(vault, itemDraftOf(read(typed('Print today #WORK #new @Depot'))));
  expect(result).toMatchObject({ title: 'Print', due: '2027-03-10T23:59', tagIds: [work.id, expect.any(String)] });
  expect(await vault.get('place', result.placeId)).toMatchObject({ name: 'Depot' });
  await undo();
  expect(await Promise.all(['item', 'place', 'tag'].map((type) => vault.list(type)))).toEqual([[], [], [work]]);
});
