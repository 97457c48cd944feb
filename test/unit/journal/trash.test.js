import { NO_FILTERS } from '../../../mobile-app/features/journal/model/index.js';
import {
  findRows,
  loadMonth,
  loadWrittenDays,
  openEntry,
} from '../../../mobile-app/features/journal/services/index.js';
import {
  eraseExpired,
  eraseFromTrash,
  loadTrash,
  moveToTrash,
  restoreFromTrash,
} from '../../../mobile-app/features/trash/services/index.js';
import { createTestVault } from '../../support/testVault.js';
import { PHOTO, t, write } from './support.js';

const DAY_MS = 86_400_000;
const KINDS = [{ type: 'entry' }];

let vault, clock, entry;

beforeEach(async () => {
  ({ vault, clock } = await createTestVault());
  entry = await write(vault, { photos: [PHOTO] });
  await moveToTrash(vault, 'entry', entry.id, clock.now());
});

const everywhere = async () =>
  (await Promise.all([loadMonth(vault, '2027-03'), loadWrittenDays(vault), findRows(vault, NO_FILTERS)])).flat();

test('a deleted entry leaves the list, the streak and the map, and comes back whole', async () => {
  expect(await everywhere()).toEqual([]);
  expect(await openEntry(vault, { id: entry.id }, { now: clock.now(), t })).toBeNull();

  await restoreFromTrash(vault, await loadTrash(vault, KINDS));
  expect(await everywhere()).toHaveLength(3);
  expect(await vault.get('entry', entry.id)).toMatchObject({ body: entry.body, photos: entry.photos });
});

test('it waits a full 30 days, and then goes with what belongs to it', async () => {
  const erased = [];
  const kinds = [{ type: 'entry', onErase: (_, record) => erased.push(record.id) }];
  clock.advance(30 * DAY_MS - 1);
  await eraseExpired(vault, kinds, clock.now());
  expect(await loadTrash(vault, kinds)).toHaveLength(1);

  clock.advance(1);
  await eraseExpired(vault, kinds, clock.now());
  expect(await vault.get('entry', entry.id)).toBeNull();
  expect(erased).toEqual([entry.id]);
});

test('emptying spares what was restored since the list was shown', async () => {
  const items = await loadTrash(vault, KINDS);
  await restoreFromTrash(vault, [items[0]]);
  await eraseFromTrash(vault, items);
  expect(await vault.get('entry', entry.id)).not.toBeNull();
});
