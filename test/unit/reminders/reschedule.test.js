import { firstOccurrence, scheduleFields } from '../../../mobile-app/features/planner/model/index.js';
import { createItem, wakingHoursSetting } from '../../../mobile-app/features/planner/services/index.js';
import { completeTask } from '../../../mobile-app/features/planner/services/itemEdits.js';
import { reminderTitlesSetting } from '../../../mobile-app/features/reminders/model/index.js';
import { zonedClock, addDays, addMinutes, timeFromMinutes } from '../../../mobile-app/utils/dates/index.js';
import { itemReminders, reschedule } from '../../../mobile-app/features/reminders/services/index.js';
import { writeSetting } from '../../../mobile-app/services/settings/index.js';
import { range } from '../../../mobile-app/utils/collections.js';
import { createClock } from '../../support/nodePlatform.js';
import { createTestVault } from '../../support/testVault.js';
import { wording } from '../../support/wording.js';

/** A phone in New York at 09:30 on 10 March 2027, four days before its clocks go forward. */
async function createPhone() {
  const { vault, clock } = await createTestVault({ clock: createClock('2027-03-10T14:30Z') });
  const pending = new Map();
  const phone = { vault, clock, timeZone: 'America/New_York', permission: 'granted', timesScheduled: 0 };
  const device = {
    clock,
    locale: { timeZone: () => phone.timeZone },
    permissions: { status: async () => phone.permission },
    notifications: {
      prepare: async () => {},
      pendingIds: async () => [...pending.keys()],
      cancel: async (id) => pending.delete(id),
      async schedule(notification) {
        phone.timesScheduled += 1;
        expect(pending.set(notification.id, notification).size).toBeLessThanOrEqual(64);
      },
    },
  };
  return Object.assign(phone, {
    pending: () => [...pending.values()].sort((first, second) => first.instant - second.instant),
    async add(schedule, fields) {
      const item = { title: 'Collect the ring', reminderMin: 0, ...scheduleFields(schedule), ...fields };
      return (await vault.write((transaction) => createItem(transaction, item))).result;
    },
    async reschedule(...otherSources) {
      await reschedule({ vault, device, sources: [itemReminders, ...otherSources], ...wording });
      return phone.pending();
    },
    times: async () => (await phone.reschedule()).map(({ at }) => at),
  });
}

const friday = { day: '2027-03-12', time: '15:00' };

it('keeps the soonest 64 of 200 repeating reminders on their clock times, across a clock change', async () => {
  const phone = await createPhone();
  const expected = [];
  for (const index of range(200)) {
    const [day, time] = [addDays('2027-03-11', index % 28), timeFromMinutes(7 * 60 + index * 4)];
    const interval = index % 50 === 0 ? 1 : 28;
    await phone.add(
      { kind: index % 2 ? 'event' : 'task', day, time },
      { rrule: `FREQ=DAILY;INTERVAL=${interval}`, reminderMin: 10 },
    );
    expected.push(...range(40).map((turn) => addMinutes(`${addDays(day, turn * interval)}T${time}`, -10)));
  }
  const soonestAfter = (now) =>
    expected
      .filter((at) => at > now)
      .sort()
      .slice(0, 64);

  const pending = await phone.reschedule();
  expect(pending.map(({ at }) => at)).toEqual(soonestAfter('2027-03-10T09:30'));
  expect(pending.at(-1).at > '2027-03-15').toBe(true);
  for (const { at, instant } of pending)
    expect(instant).toBe(Date.parse(at + (at < '2027-03-14' ? '-05:00' : '-04:00')));
  expect(pending.filter(({ body }) => body.includes('Open Morrowleaf'))).toEqual([pending.at(-1)]);

  phone.clock.set('2027-03-15T06:00Z');
  expect(await phone.times()).toEqual(soonestAfter('2027-03-15T02:00'));
});

it('follows an edit, a completion, a deletion and their undoing, and leaves alone what has not changed', async () => {
  const phone = await createPhone();
  const { id } = await phone.add(friday);
  await phone.reschedule();
  expect(await phone.times()).toEqual(['2027-03-12T15:00']);
  expect(phone.timesScheduled).toBe(1);

  const task = await phone.vault.update('item', id, { reminderMin: 30 });
  const ways = [
    () => completeTask(phone.vault, firstOccurrence(task), '2027-03-10T09:30'),
    () => phone.vault.remove('item', id),
  ];
  for (const takeAway of ways) {
    const { undo } = await takeAway();
    expect(await phone.times()).toEqual([]);
    await undo();
    expect(await phone.times()).toEqual(['2027-03-12T14:30']);
  }
});

it('reminds of each later occurrence, but not of one that is skipped, and opens that occurrence', async () => {
  const phone = await createPhone();
  const { id } = await phone.add(
    { ...friday, day: '2027-03-05' },
    { rrule: 'FREQ=WEEKLY;COUNT=4', skipped: ['2027-03-19'] },
  );
  expect((await phone.reschedule()).map(({ open }) => open)).toEqual(
    ['2027-03-12', '2027-03-26'].map((occurrence) => ({ screen: 'ItemEditor', params: { id, occurrence } })),
  );
});

it('reminds of what has no time at the start of waking hours', async () => {
  const phone = await createPhone();
  await phone.add({ day: '2027-03-12' });
  await phone.add({ kind: 'event', day: '2031-05-02' }, { reminderMin: 1440 });
  await phone.add({});
  expect(await phone.times()).toEqual(['2027-03-12T07:00', '2031-05-01T07:00']);
  await writeSetting(phone.vault, wakingHoursSetting, { start: '08:30', end: '23:00' });
  expect(await phone.times()).toEqual(['2027-03-12T08:30', '2031-05-01T08:30']);
});

it('names no title until the person turns that on, and none once they turn it off', async () => {
  const phone = await createPhone();
  await phone.add(friday, { reminderMin: 1440 });
  expect(await phone.reschedule()).toMatchObject([
    { title: 'A task is due', body: expect.stringMatching(/^Tomorrow, 3:00/) },
  ]);
  await writeSetting(phone.vault, reminderTitlesSetting, true);
  expect(await phone.reschedule()).toMatchObject([{ title: 'Collect the ring' }]);
  await writeSetting(phone.vault, reminderTitlesSetting, false);
  expect(JSON.stringify(await phone.reschedule())).not.toContain('Collect');
});

it('moves to the clocks of a new time zone', async () => {
  const phone = await createPhone();
  await phone.add(friday);
  await phone.reschedule();
  phone.timeZone = 'Asia/Tokyo';
  expect(await phone.reschedule()).toMatchObject([{ instant: Date.parse('2027-03-12T15:00+09:00') }]);
});

it('does not cancel one that the system is a little late in showing', async () => {
  const phone = await createPhone();
  await phone.add(friday);
  await phone.reschedule();
  phone.clock.set('2027-03-12T15:02-05:00');
  expect(await phone.times()).toHaveLength(1);
  phone.clock.set('2027-03-12T16:00-05:00');
  expect(await phone.times()).toEqual([]);
});

it('shares the 64 with other features, and carries on when one of them fails', async () => {
  const phone = await createPhone();
  await phone.add(friday, { rrule: 'FREQ=DAILY' });
  const bills = async () => [
    { key: 'bill', at: '2027-03-13T09:00', title: 'A bill', body: '', open: { screen: 'Bills' } },
  ];
  await expect(phone.reschedule(bills, () => Promise.reject(new Error('Broken')))).rejects.toThrow('Broken');
  expect(phone.pending()).toHaveLength(64);
  expect(phone.pending()[1].title).toBe('A bill');
});

it('hands the system nothing without the permission', async () => {
  const phone = await createPhone();
  await phone.add(friday);
  await phone.reschedule();
  phone.permission = 'denied';
  expect(await phone.times()).toEqual([]);
});

it.each([
  ['America/New_York', '2027-03-14T02:30', '2027-03-14T03:30-04:00'],
  ['America/New_York', '2027-11-07T01:30', '2027-11-07T01:30-04:00'],
  ['Australia/Lord_Howe', '2027-10-03T09:00', '2027-10-03T09:00+11:00'],
  ['Pacific/Kiritimati', '2028-01-01T00:00', '2028-01-01T00:00+14:00'],
])('in %s, fires %s at %s', (timeZone, moment, instant) => {
  expect(zonedClock(timeZone).instantAt(moment)).toBe(Date.parse(instant));
});
