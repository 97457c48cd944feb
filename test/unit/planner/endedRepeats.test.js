import { recordTypes } from '../../../mobile-app/app/recordTypes.js';
import { NO_FILTER } from '../../../mobile-app/features/planner/model/filters.js';
import { loadHistory } from '../../../mobile-app/features/planner/services/history.js';
import { deleteItem, editItem } from '../../../mobile-app/features/planner/services/itemEdits.js';
import { loadListed, loadOccurrences } from '../../../mobile-app/features/planner/services/itemReads.js';
import { LIVE, openVault } from '../../../mobile-app/services/vault/index.js';
import { at, createPlanner, noticingBuckets } from '../../support/plannerVault.js';

const TODAY = '2027-03-10';
const mondays = at('2026-11-02T18:00', 60, 'event');
const titles = (items) => items.map(({ title }) => title).sort();

async function addClasses(planner) {
  await planner.add('Choir', { ...mondays, rrule: 'FREQ=WEEKLY' });
  await planner.add('Spanish', { ...mondays, rrule: 'FREQ=WEEKLY;UNTIL=20270630' });
  return planner.add('Pottery', { ...mondays, rrule: 'FREQ=WEEKLY;COUNT=10' });
}

async function expectClasses(vault) {
  const opened = [];
  expect(titles(await loadListed(noticingBuckets(vault, opened), TODAY))).toEqual(['Choir', 'Spanish']);
  expect([titles(await vault.list('item')), opened]).toEqual([['Choir'], ['2027-06']]);
  expect(titles(await loadOccurrences(vault, '2026-12-07', '2026-12-07'))).toEqual(['Choir', 'Pottery', 'Spanish']);
  for (const filter of [NO_FILTER, { ...NO_FILTER, text: 'pottery' }]) {
    const { items } = await loadHistory(vault, { today: TODAY, filter, limit: 10 });
    expect(items).toMatchObject([{ title: 'Pottery', start: '2027-01-04T18:00' }]);
  }
}

test('a repeating event that is over is in history and on its days, and is not opened at launch', async () => {
  const planner = await createPlanner();
  await addClasses(planner);
  await expectClasses(await planner.restart());
});

test('one that is made to go on comes back to the list', async () => {
  const planner = await createPlanner();
  const last = await planner.open(await addClasses(planner));
  expect(last.occurrence).toBe('2027-01-04');
  await editItem(planner.vault, last, { rrule: 'FREQ=WEEKLY;UNTIL=20270401' }, 'all');
  expect(titles(await loadListed(planner.vault, TODAY))).toEqual(['Choir', 'Pottery', 'Spanish']);
});

test('a change to all of a split event reaches its first half, which is in history', async () => {
  const { vault, add, open } = await createPlanner();
  const choir = await add('Choir', { ...mondays, rrule: 'FREQ=WEEKLY' });
  await editItem(vault, await open(choir, '2027-01-04'), { notes: 'New hall' }, 'following');
  const secondHalf = async () => (await loadListed(vault, TODAY))[0];
  const inFirstHalf = () => loadOccurrences(vault, '2026-12-07', '2026-12-07');

  await editItem(vault, await secondHalf(), { title: 'Chorus' }, 'all');
  expect(titles(await inFirstHalf())).toEqual(['Chorus']);
  await deleteItem(vault, await secondHalf(), 'all');
  expect(await inFirstHalf()).toEqual([]);
});

test('those that release 1.0 kept live are moved, with no edit to sync', async () => {
  const asInFirstRelease = (type) => ({
    ...type,
    bucketVersion: undefined,
    bucketOf: (item) => (item.rrule ? LIVE : type.bucketOf(item)),
    summaries: {
      ...type.summaries,
      outline: (items) => ({ ...type.summaries.outline(items), repeatMonths: undefined }),
    },
  });
  const planner = await createPlanner({
    recordTypes: recordTypes.map((type) => (type.name === 'item' ? asInFirstRelease(type) : type)),
  });
  await addClasses(planner);
  const readRows = () => planner.database.all('SELECT id, updatedAt, pending, head FROM records ORDER BY id', []);
  const before = await readRows();

  await expectClasses(await openVault({ ...planner.platform, recordTypes }));
  await expectClasses(await openVault({ ...planner.platform, recordTypes }));
  expect(await readRows()).toEqual(before);
});
