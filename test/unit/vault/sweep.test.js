import { CONFLICTS, openVault } from '../../../mobile-app/services/vault/index.js';
import { damageRecord } from '../../support/faults.js';
import { holdsBytes, pageType, savePageWithPhoto, titlesIn } from '../../support/pages.js';
import { createTestVault } from '../../support/testVault.js';

const DAY_MS = 24 * 60 * 60 * 1000;

async function setUp() {
  const phone = await createTestVault({ recordTypes: [pageType()] });
  const saved = await savePageWithPhoto(phone.vault, 'Weir', 100);

  /** Sweeps now and again later, and says whether the photo's file is still there. */
  async function survives(vault, days = 400) {
    await vault.media.sweep();
    phone.clock.advance(days * DAY_MS);
    await vault.media.sweep();
    return phone.chunks.files.has(saved.photo.id);
  }
  return { ...phone, ...saved, survives };
}

describe('a file is swept', () => {
  it('with its record, a day after nothing uses it', async () => {
    const { vault, restart, page, photo, survives } = await setUp();
    expect(await survives(await restart())).toBe(true);
    await vault.remove('page', page.id);
    const reopened = await restart();
    expect([await survives(reopened, 0.9), await survives(reopened, 0.2)]).toEqual([true, false]);
    expect(await reopened.get('media', photo.id)).toBeNull();
  });

  it('when it never got a record', async () => {
    const { vault, chunks, restart, photo, survives } = await setUp();
    await vault.media.store(Uint8Array.of(1), { kind: 'photo', mimeType: 'image/jpeg' });
    await survives(vault);
    expect(chunks.files.size).toBe(2);
    await survives(await restart());
    expect(await chunks.fileIds()).toEqual([photo.id]);
  });

  it('only after 30 days on a phone that syncs', async () => {
    const { vault, restart, page, survives } = await setUp();
    await vault.replica.startAfresh({ cursor: 0 });
    await vault.remove('page', page.id);
    const reopened = await restart();
    expect([await survives(reopened, 29), await survives(reopened, 2)]).toEqual([true, false]);
  });
});

describe('a file stays', () => {
  it('while Undo could bring its record back, whatever the clock does', async () => {
    const { restart, page, survives, ...saved } = await setUp();
    const vault = await restart();
    const { undo } = await vault.remove('page', page.id);
    await survives(vault);
    await undo();
    expect(await holdsBytes(vault, saved)).toBe(true);
  });

  it('while a losing edit uses it', async () => {
    const { vault, restart, page, survives } = await setUp();
    await vault.update('page', page.id, { photoIds: [] }, { base: { ...page, photoIds: ['an-earlier-photo'] } });
    expect(await titlesIn(vault, CONFLICTS)).toEqual(['Weir']);
    expect(await survives(await restart())).toBe(true);
  });

  it('while its record cannot be read, even once the summaries are rebuilt without it', async () => {
    const { database, page, restart, survives } = await setUp();
    await damageRecord(database, page.id);
    expect(await survives(await restart())).toBe(true);
    await database.run("UPDATE summaries SET sealed = 'AAAA' || substr(sealed, 5)", []);
    expect(await survives(await restart())).toBe(true);
  });

  it('while there are records of a type that this release does not know', async () => {
    const { platform, survives } = await setUp();
    expect(await survives(await openVault({ ...platform, recordTypes: [] }))).toBe(true);
  });

  it('while a record from a newer release is parked', async () => {
    const { vault, restart, page, survives } = await setUp();
    await vault.remove('page', page.id);
    await vault.transfer.mergeAll(
      [[{ id: 'r', type: 'recipe', updatedAt: 1, deleted: false, editId: 'e', vector: {}, fields: {} }]],
      {},
    );
    expect(await survives(await restart())).toBe(true);
  });
});

it('a media record that came before the record that uses it stays until sync has caught up', async () => {
  const { vault, restart, photo, survives } = await setUp();
  const { id } = await vault.save('media', { ...photo, id: vault.newId() });
  const reopened = await restart();
  await survives(reopened);
  expect(await reopened.get('media', id)).not.toBeNull();
  await reopened.media.sweep({ isCaughtUp: true });
  expect(await reopened.get('media', id)).toBeNull();
});
