import { recordTypes as settingTypes } from '../../../mobile-app/services/settings/index.js';
import { Cancelled } from '../../../mobile-app/utils/errors.js';
import { backUp, restore } from '../../support/backups.js';
import { damageRecord } from '../../support/faults.js';
import { pageType, savePageWithPhoto, titlesIn } from '../../support/pages.js';
import { createMemoryServer } from '../../support/sync/memoryServer.js';
import { createPhone, newPerson, syncAll } from '../../support/sync/phones.js';

const DAY_MS = 24 * 60 * 60 * 1000;
const recordTypes = [pageType(), ...settingTypes];

async function setUp() {
  const server = createMemoryServer();
  const phone = await createPhone(server, { recordTypes });
  await phone.vault.save('page', { title: 'Weir' });
  const { page, photo } = await savePageWithPhoto(phone.vault, 'Heron');

  async function damageAndDiscard() {
    await damageRecord(phone.database, page.id);
    await phone.restart();
    await phone.vault.damage.check();
    await phone.vault.damage.discard();
  }
  return { server, phone, page, photo, damageAndDiscard };
}

it('a check finds a damaged text and a missing chunk that no list would', async () => {
  const { phone, page, photo } = await setUp();
  const fractions = [];
  expect(await phone.vault.damage.check({ onProgress: (each) => fractions.push(each) })).toEqual({
    incompleteFiles: 0,
  });
  expect([phone.vault.damage.records(), fractions.at(-1)]).toEqual([[], 1]);

  await damageRecord(phone.database, page.id, 'body');
  phone.chunks.files.get(photo.id).delete(2);
  expect(await titlesIn(phone.vault)).toEqual(['Heron', 'Weir']);
  expect(await phone.vault.damage.check()).toEqual({ incompleteFiles: 1 });
  expect(phone.vault.damage.records()).toEqual([{ id: page.id, type: 'page' }]);

  await phone.vault.damage.discard();
  expect([await titlesIn(phone.vault), phone.vault.damage.records()]).toEqual([['Weir'], []]);
  expect(await phone.vault.buckets('page')).toEqual(new Map([['live', 1]]));
});

it('a restore that only mends a file counts that as a change', async () => {
  const { phone, photo } = await setUp();
  const backup = await backUp(phone);
  await phone.chunks.remove(photo.id);
  expect([await restore(phone, backup), await phone.vault.damage.check()]).toEqual([
    { changed: 1 },
    { incompleteFiles: 0 },
  ]);
});

it('a check can be cancelled', async () => {
  const { phone } = await setUp();
  await expect(phone.vault.damage.check({ signal: AbortSignal.abort() })).rejects.toThrow(Cancelled);
});

it('a record that failed only once is not discarded', async () => {
  const { phone, page } = await setUp();
  const mend = await damageRecord(phone.database, page.id);
  await phone.restart();
  expect(await titlesIn(phone.vault)).toEqual(['Weir']);
  await mend();
  await phone.vault.damage.discard();
  expect([await titlesIn(phone.vault), phone.vault.damage.records()]).toEqual([['Heron', 'Weir'], []]);
});

it('discarding lets the sweep free the record’s photo, and a backup still brings both back', async () => {
  const { phone, photo, damageAndDiscard } = await setUp();
  const backup = await backUp(phone);
  await damageAndDiscard();
  await phone.vault.media.sweep();
  phone.clock.advance(DAY_MS);
  await phone.vault.media.sweep();
  expect([await phone.chunks.fileIds(), (await backUp(phone)).unreadable]).toEqual([[], 0]);

  await restore(phone, backup);
  expect(await titlesIn(phone.vault)).toEqual(['Heron', 'Weir']);
  expect(await phone.vault.media.read(photo.id)).toHaveLength(photo.size);
});

it('discarding deletes nothing elsewhere, and the server’s copy returns with the next sync', async () => {
  const { server, phone, damageAndDiscard } = await setUp();
  const person = newPerson();
  const other = await createPhone(server, { recordTypes });
  await syncAll(await phone.join(person), await other.join(person));
  await damageAndDiscard();
  await phone.restart();

  await syncAll(phone, other);
  for (const { vault } of [phone, other]) expect(await titlesIn(vault)).toEqual(['Heron', 'Weir']);
  expect(await phone.vault.replica.stampsToRefetch()).toEqual([]);
});
