import { scheduleFields } from '../../../mobile-app/features/planner/model/index.js';
import { createItem } from '../../../mobile-app/features/planner/services/index.js';
import { itemInLink } from '../../../mobile-app/features/widgets/model/index.js';
import { loadSnapshot } from '../../../mobile-app/features/widgets/services/index.js';
import { range } from '../../../mobile-app/utils/collections.js';
import { createTestVault } from '../../support/testVault.js';
import { wording } from '../../support/wording.js';

const today = '2027-03-10';

const PLANS = [
  ['Dentist', { kind: 'event', day: today, time: '15:00', durationMin: 45 }],
  ['Sleeper', { kind: 'event', day: '2027-03-11', time: '22:00', durationMin: 600 }],
  ['Choir', { kind: 'event', day: '2027-03-16', time: '19:00', durationMin: 300 }, { rrule: 'FREQ=MONTHLY' }],
  ['Parcel', { day: today }],
  ['Finished', { day: today }, { done: true, doneAt: `${today}T08:00` }],
  ['Someday', {}],
];

async function snapshotOf(plans, isPrivate = false) {
  const { vault } = await createTestVault();
  await vault.write(async (transaction) => {
    const { id: placeId } = await transaction.save('place', { name: 'Alder Street' });
    for (const [title, schedule, fields] of plans) {
      await createItem(transaction, { title, placeId, ...scheduleFields(schedule), ...fields });
    }
  });
  return loadSnapshot(vault, { today, isPrivate, ...wording });
}

const pageAt = (pages, moment) => pages.findLast(({ from }) => from <= moment);
const linesOf = ({ rows }) => rows.map(({ title, time }) => `${title} ${time}`.trim().replace(/\s/g, ' '));

it('rolls the list over for two weeks without the app, and then says that it is out of date', async () => {
  const { today: pages } = await snapshotOf(PLANS);
  expect(pages[0]).toMatchObject({ heading: 'Wed, Mar 10', summary: '1 event · 1 task' });
  expect(pages[0].rows[0].until).toBe('2027-03-10T15:45');
  expect(linesOf(pages[0])).toEqual(['Dentist 3:00 PM', 'Parcel']);
  expect(linesOf(pageAt(pages, '2027-03-12T00:00'))).toEqual(['Sleeper Until 8:00 AM', 'Parcel Overdue']);
  expect(linesOf(pageAt(pages, '2027-03-16T12:00'))).toEqual(['Choir 7:00 PM', 'Parcel Overdue']);
  expect(linesOf(pageAt(pages, '2027-03-17T00:00'))).toEqual(['Parcel Overdue']);
  expect(pageAt(pages, '2027-03-24T00:00')).toMatchObject({ rows: [], empty: 'Open Morrowleaf to catch up' });
});

it.each([
  ['2027-03-10T15:09', { label: 'Today', title: 'Dentist', place: 'Alder Street' }],
  ['2027-03-10T15:10', { label: 'Tomorrow', title: 'Sleeper' }],
  ['2027-03-11T00:00', { label: 'Today', title: 'Sleeper' }],
  ['2027-03-20T12:00', { label: 'Fri, Apr 16', title: 'Choir' }],
])('at %s shows %j as the next event', async (moment, page) => {
  expect(pageAt((await snapshotOf(PLANS)).next, moment)).toMatchObject(page);
});

it('holds only times and counts while the lock is on', async () => {
  const snapshot = await snapshotOf(PLANS, true);
  expect(JSON.stringify(snapshot)).not.toMatch(/Dentist|Sleeper|Choir|Parcel|Alder/);
  expect(linesOf(snapshot.today[0])).toEqual(['Event 3:00 PM', 'Task']);
  expect(snapshot.today[0].summary).toBe('1 event · 1 task');
});

it('counts what a crowded day has no room for', async () => {
  const snapshot = await snapshotOf(range(55).map((index) => [`Task ${index}`, { day: today }]));
  expect(snapshot.today[0]).toMatchObject({ summary: '55 tasks', unlisted: 15 });
  expect(snapshot.next[0].title).toBe('Nothing coming up');
});

it('links to an occurrence, and follows no link that is not well formed', async () => {
  const { link } = pageAt((await snapshotOf(PLANS)).next, '2027-03-20T12:00');
  expect(itemInLink(link)).toEqual({ id: expect.any(String), occurrence: '2027-04-16' });
  const others = [
    link.replace('2027-04-16', '2027-13-45'),
    `${link}/more`,
    link.replace('morrowleaf', 'https'),
    'morrowleaf://item/1',
  ];
  expect(others.map(itemInLink)).toEqual([null, null, null, null]);
});
