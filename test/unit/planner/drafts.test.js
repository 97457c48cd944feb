import { isTooLate, timelyReminders } from '../../../mobile-app/features/planner/model/lateReminders.js';
import { addItem, prepareDraft } from '../../../mobile-app/features/planner/services/itemDrafts.js';
import { createTestVault } from '../../support/testVault.js';

test('a draft’s new tags and place are stored only with its item', async () => {
  const { vault } = await createTestVault();
  const work = await vault.save('tag', { name: 'work' });
  const namesOf = async (type) => (await vault.list(type)).map(({ name }) => name).sort();

  const draft = await prepareDraft(vault, { title: 'Print', tagNames: ['WORK', 'new'], placeName: 'Depot' });
  expect(draft).toMatchObject({ tagIds: [work.id], tagNames: ['new'], placeId: null, placeName: 'Depot' });
  expect([await namesOf('tag'), await namesOf('place')]).toEqual([['work'], []]);

  const { result: item } = await addItem(vault, draft);
  expect([await namesOf('tag'), await namesOf('place')]).toEqual([['new', 'work'], ['Depot']]);
  expect(item.tagIds).toHaveLength(2);
  expect(item).not.toHaveProperty('tagNames');
  expect(await prepareDraft(vault, { placeName: 'depot' })).toMatchObject({ placeId: item.placeId, placeName: null });
});

describe('a reminder whose time has passed', () => {
  const WAKING = { start: '07:00', end: '23:00' };
  const today = { kind: 'task', day: '2027-03-10', time: null, rrule: null, reminderMin: 0 };

  test.each([
    ['a task of today is offered a time', '09:32', {}, ['09:50 0', '10:35 0', '14:00 0', '18:00 0']],
    ['but none of tomorrow', '23:20', {}, ['23:35 0']],
    ['before the day starts, it needs none', '06:00', { reminderMin: 1440 }, ['null 0']],
    ['what has a time is offered less notice', '09:30', { time: '09:50', reminderMin: 60 }, ['09:50 15', '09:50 0']],
    ['an all-day event keeps its day', '09:30', { kind: 'event' }, []],
    ['and what is over is offered nothing', '09:30', { time: '09:00' }, []],
  ])('%s', (name, time, fields, expected) => {
    const [reminder, now] = [{ ...today, ...fields }, `2027-03-10T${time}`];
    expect(isTooLate(reminder, now, WAKING)).toBe(true);
    expect(timelyReminders(reminder, now, WAKING).map((each) => `${each.time} ${each.reminderMin}`)).toEqual(expected);
  });

  test('is no trouble for a repeat', () => {
    expect(isTooLate({ ...today, rrule: 'FREQ=DAILY' }, '2027-03-10T09:30', WAKING)).toBe(false);
  });
});
