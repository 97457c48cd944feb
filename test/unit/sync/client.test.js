import { z } from 'zod';

import { premiumSetting } from '../../../mobile-app/services/premium/index.js';
import { readSetting, recordTypes as settingTypes, writeSetting } from '../../../mobile-app/services/settings/index.js';
import { createEnvelopes } from '../../../mobile-app/services/sync/envelopes.js';
import { CONFLICTS, openVault } from '../../../mobile-app/services/vault/index.js';
import { range } from '../../../mobile-app/utils/collections.js';
import { damageRecord } from '../../support/faults.js';
import { holdsBytes, pageType, savePageWithPhoto, titlesIn } from '../../support/pages.js';
import { createMemoryServer } from '../../support/sync/memoryServer.js';
import { createPhone, newPerson, signIn, syncAll } from '../../support/sync/phones.js';
import { contentsOf } from '../../support/vaultContents.js';

const DAY_MS = 24 * 60 * 60 * 1000;
const recordTypes = [pageType(), ...settingTypes];

/** Two phones on one account. `before(method, work)` runs ahead of each such call, and `raw` is a bare session. */
async function setUp({ limits, firstTypes = recordTypes } = {}) {
  const memory = createMemoryServer({ limits });
  const hooks = {};
  const hooked = ([name, call]) => [
    name,
    async (...given) => Promise.resolve(hooks[name]?.(...given)).then(() => call(...given)),
  ];
  const server = {
    ...memory,
    connect: (session) => Object.fromEntries(Object.entries(memory.connect(session)).map(hooked)),
  };
  const person = newPerson();
  const first = await (await createPhone(server, { recordTypes: firstTypes })).join(person);
  const second = await (await createPhone(server, { recordTypes })).join(person);
  const envelopes = await createEnvelopes(first.cipher, person.syncKey);
  const raw = await signIn(memory, { ...person, proof: envelopes.proof });
  return { server, first, second, raw, envelopes, before: (name, work) => (hooks[name] = work) };
}

describe('records', () => {
  it('keep the later of two edits, and the other once as a copy', async () => {
    const { first, second } = await setUp();
    const { id } = await first.vault.save('page', { title: 'Draft' });
    await syncAll(first, second);
    second.clock.advance(5000);
    await second.vault.update('page', id, { title: 'Later' });
    await first.vault.update('page', id, { title: 'Earlier' });
    await syncAll(first, second);
    expect([await titlesIn(first.vault), await titlesIn(first.vault, CONFLICTS)]).toEqual([['Later'], ['Earlier']]);
    expect(await contentsOf(second.vault)).toEqual(await contentsOf(first.vault));
  });

  it('stay in the outbox when they are edited while their push is under way', async () => {
    const { first, second, before } = await setUp();
    const { id } = await first.vault.save('page', { title: 'Sent' });
    before('push', () => first.vault.update('page', id, { title: 'Typed meanwhile' }));
    await first.sync();
    expect(await first.vault.replica.waiting()).toMatchObject({ changes: 1 });
    await syncAll(first, second);
    expect([await titlesIn(second.vault), await titlesIn(second.vault, CONFLICTS)]).toEqual([['Typed meanwhile'], []]);
  });

  it('are not fetched back by the phone that sent them', async () => {
    const { first, raw, before } = await setUp();
    await first.vault.save('page', { title: 'Mine' });
    await first.sync();
    before('pull', async (since) => expect((await raw.pull(since)).records).toEqual([]));
    await first.sync();
  });

  it('arrive by the hundred with their summaries right, even when the pull is cut halfway', async () => {
    const { server, first, second, before } = await setUp({ limits: { recordsPerPage: 120 } });
    await first.vault.write((transaction) =>
      Promise.all(range(300).map((index) => transaction.save('page', { title: `${index}` }))),
    );
    await first.sync();
    const heard = [];
    second.vault.subscribe(({ types }) => heard.push(...types));
    const digested = async () => Object.keys((await second.vault.digest('page', 'title')).get('live')).length;

    before('pull', (since) => (server.faults.failWith = since > 0 && 'unreachable'));
    await expect(second.sync()).rejects.toMatchObject({ reason: 'unreachable' });
    expect([heard, await digested()]).toEqual([['page'], 120]);
    before('pull', () => (server.faults.failWith = null));
    await second.sync();
    expect(await digested()).toBe(300);
  });

  it('get through a line too slow for a full batch, in smaller ones', async () => {
    const { server, first, second, before } = await setUp();
    for (const index of range(20)) await first.vault.save('page', { title: `${index}` });
    const syncWithRetries = (phone) => phone.sync().catch(phone.sync).catch(phone.sync);
    before('pull', () => (server.faults.failWith = null));
    before('push', ({ length }) => (server.faults.failWith = length > 10 && 'slow'));
    await syncWithRetries(first);
    before('pull', (_, { limit }) => (server.faults.failWith = limit > 10 && 'slow'));
    await syncWithRetries(second);
    expect(await titlesIn(second.vault)).toHaveLength(20);
  });

  it.each([
    ['altered', ({ latest }) => ({ ...latest, ciphertext: `AAAA${latest.ciphertext.slice(4)}` })],
    ['swapped', ({ latest, neighbour }) => ({ ...neighbour, id: latest.id })],
    ['marked as deleted', ({ latest }) => ({ ...latest, deleted: true })],
    ['replayed', ({ earlier }) => earlier],
  ])('are not applied when %s on the server, which is then put right', async (_, tamper) => {
    const { first, second, raw, envelopes } = await setUp();
    const { id } = await first.vault.save('page', { title: 'Old' });
    await first.vault.save('page', { title: 'Neighbour' });
    await first.sync();
    const [earlier, neighbour] = (await raw.pull(0)).records;
    await first.vault.update('page', id, { title: 'New' });
    await syncAll(first, second);
    const latest = (await raw.pull(0)).records.at(-1);
    await raw.push([{ ...tamper({ earlier, neighbour, latest }), baseStamp: latest.stamp }]);

    await second.vault.save('page', { title: 'Next' });
    await syncAll(second, first);
    for (const { vault } of [first, second]) expect(await titlesIn(vault)).toEqual(['Neighbour', 'New', 'Next']);
    const held = (await raw.pull(0)).records.find((record) => record.id === id);
    expect(await envelopes.open(held)).toMatchObject({ fields: { title: 'New' } });
  });

  it('that belong to one phone never leave it, even when the server names their id', async () => {
    const { first, second, raw } = await setUp();
    const { id } = await writeSetting(first.vault, premiumSetting, true);
    const bait = { id, type: 'deviceSetting', updatedAt: 1, deleted: false, ciphertext: 'AAAA' };
    await raw.push([bait]);
    await syncAll(first, second);
    expect((await raw.pull(0)).records).toMatchObject([bait]);
    expect(await readSetting(second.vault, premiumSetting)).toBe(false);
  });

  it('that no longer open on a phone are replaced from the server', async () => {
    const { first } = await setUp();
    const { id } = await first.vault.save('page', { title: 'Heron' });
    await first.sync();
    await damageRecord(first.database, id);
    await first.restart();
    expect(await titlesIn(first.vault)).toEqual([]);
    await first.sync();
    expect([await titlesIn(first.vault), first.vault.damage.records()]).toEqual([['Heron'], []]);
    expect(await first.vault.buckets('page')).toEqual(new Map([['live', 1]]));
  });

  it('from a newer release wait on an older phone, and appear once it is updated', async () => {
    const newer = [
      pageType({ fields: { title: z.string().nullable() } }),
      pageType({ name: 'recipe' }),
      ...settingTypes,
    ];
    const { first, second } = await setUp({ firstTypes: newer });
    await first.vault.save('recipe', { title: 'Soup' });
    await first.vault.save('page', { title: null });
    await syncAll(first, second);
    expect([await titlesIn(second.vault), await second.vault.transfer.parkedCount()]).toEqual([[], 2]);

    const updated = await openVault({ ...second.platform, recordTypes: newer });
    await updated.transfer.adoptParked();
    expect(await updated.list('recipe')).toMatchObject([{ title: 'Soup' }]);
    expect([await titlesIn(updated), await updated.transfer.parkedCount()]).toEqual([[null], 0]);
  });

  it('that are too large stay behind, with the reason, and the rest go', async () => {
    const { first, second } = await setUp();
    await first.vault.save('page', { title: 'Vast', text: 'x'.repeat(7e6) });
    await first.vault.save('page', { title: 'Small' });
    await expect(first.sync()).rejects.toMatchObject({ reason: 'recordTooLarge', values: { name: 'Vast' } });
    await second.sync();
    expect(await titlesIn(second.vault)).toEqual(['Small']);
  });
});

describe('files', () => {
  it('do not hold up text, and an upload that was cut resumes where it stopped', async () => {
    const { server, first, second, before } = await setUp();
    const saved = await savePageWithPhoto(first.vault, 'Weir');
    const sent = [];
    before('putMedia', (id) => (server.faults.failWith = sent.push(id.at(-1)) === 2 && 'unreachable'));
    await expect(first.sync()).rejects.toMatchObject({ reason: 'unreachable' });
    server.faults.failWith = null;
    await second.sync();
    expect([await titlesIn(second.vault), await second.vault.replica.waiting()]).toEqual([
      ['Weir'],
      { changes: 0, files: 1 },
    ]);
    await syncAll(first, second);
    expect([sent, await holdsBytes(second.vault, saved)]).toEqual([['0', '1', '1', '2'], true]);
  });

  it('that the server altered are not stored, and one that a phone lost is fetched again', async () => {
    const { first, second, raw } = await setUp();
    const [altered, lost] = [await savePageWithPhoto(first.vault, 'A'), await savePageWithPhoto(first.vault, 'B')];
    await first.sync();
    await raw.putMedia(`${altered.photo.id}.0`, await raw.getMedia(`${altered.photo.id}.1`));
    await second.sync();
    expect(await second.chunks.fileIds()).toEqual([lost.photo.id]);

    await first.chunks.remove(lost.photo.id);
    await expect(holdsBytes(first.vault, lost)).rejects.toMatchObject({ messageKey: 'common.errors.fileMissing' });
    await first.sync();
    expect(await holdsBytes(first.vault, lost)).toBe(true);
  });

  it('are uploaded again after a restore that lost only them', async () => {
    const { server, first, second } = await setUp();
    const saved = await savePageWithPhoto(first.vault, 'Weir');
    await (await first.client()).syncRecords();
    const restore = await server.dump();
    await first.sync();
    restore();
    await syncAll(first, second);
    expect(await holdsBytes(second.vault, saved)).toBe(true);
  });

  it('come back after a sweep when a phone that was offline turns out to have edited their record', async () => {
    const { first, second, raw } = await setUp();
    const saved = await savePageWithPhoto(first.vault, 'Weir');
    await first.sync();
    await (await second.client()).syncRecords();
    await second.vault.update('page', saved.page.id, { title: 'Weir at dawn' });

    first.clock.advance(1000);
    await first.vault.remove('page', saved.page.id);
    for (const days of [0, 20]) {
      first.clock.advance(days * DAY_MS);
      await first.restart();
      await syncAll(first);
    }
    expect((await raw.listMedia([saved.photo.id])).ids).toEqual([]);

    await syncAll(second, first);
    expect([await titlesIn(second.vault, CONFLICTS), await holdsBytes(second.vault, saved)]).toEqual([
      ['Weir at dawn'],
      true,
    ]);
  });
});
