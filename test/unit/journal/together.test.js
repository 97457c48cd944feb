import {
  findTaggedEntries,
  loadShared,
  retagEntries,
  starEntries,
} from '../../../mobile-app/features/journal/services/index.js';
import { ensureTags } from '../../../mobile-app/features/tags/services/index.js';
import { createTestVault } from '../../support/testVault.js';
import { write } from './support.js';

let vault;
beforeEach(async () => ({ vault } = await createTestVault()));

const fieldOf = async (ids, name) => (await vault.getMany('entry', ids)).map((entry) => entry[name]);

test('undoing a star for several leaves the one that had its own', async () => {
  const ids = [(await write(vault, { starred: true })).id, (await write(vault)).id];
  expect((await loadShared(vault, ids)).starred).toBe(false);
  const { undo } = await starEntries(vault, ids, true);
  expect((await loadShared(vault, ids)).starred).toBe(true);
  await undo();
  expect(await fieldOf(ids, 'starred')).toEqual([true, false]);
});

test('changing the tags that entries share keeps each one’s own, and sees through merged tags', async () => {
  const [trip, trips, food, lisbon] = await ensureTags(vault, ['trip', 'trips', 'food', 'lisbon']);
  await vault.update('tag', trips, { mergedInto: trip });
  const ids = [
    (await write(vault, { day: '2027-03-02', tagIds: [trip, food] })).id,
    (await write(vault, { day: '2027-03-01', tagIds: [trips, lisbon] })).id,
  ];
  const { tagIds: from } = await loadShared(vault, ids);
  expect(from).toEqual([trip]);

  await retagEntries(vault, ids, { from, to: [lisbon] });
  expect(await fieldOf(ids, 'tagIds')).toEqual([[food, lisbon], [lisbon]]);
  expect((await findTaggedEntries(vault, lisbon, { limit: 9 })).map(({ id }) => id)).toEqual(ids);
});
