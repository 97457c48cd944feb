import { failEachWrite, FAULTS } from '../../support/faults.js';
import { pageType, savePageWithPhoto, titlesIn } from '../../support/pages.js';
import { createTestVault } from '../../support/testVault.js';
import { contentsOf } from '../../support/vaultContents.js';

const setUp = () => createTestVault({ recordTypes: [pageType()] });
const digestedTitles = async (vault) => Object.values((await vault.digest('page', 'title')).get('live')).sort();

it.each(FAULTS)('%s at each write of a save leaves wholly the old state', async (fault) => {
  const { vault: original, platform } = await setUp();
  const { page } = await savePageWithPhoto(original, 'Heron', 100);
  const other = await original.save('page', { title: 'Weir' });
  const before = await contentsOf(original);

  async function save(vault) {
    const photo = await vault.media.store(new Uint8Array(300_000), { kind: 'photo', mimeType: 'image/jpeg' });
    await vault.write(async (transaction) => {
      await transaction.save('media', photo);
      await transaction.update('page', page.id, { title: 'Egret', photoIds: [photo.id] });
      await transaction.remove('page', other.id);
    });
  }

  const writes = await failEachWrite(platform, fault, save, async (vault, error, { isHealthy } = {}) => {
    if (fault === 'a full disk') expect(error.messageKey).toBe('common.errors.notSaved');
    expect(await contentsOf(vault)).toEqual(before);
    expect([await titlesIn(vault), await digestedTitles(vault)]).toEqual([
      ['Heron', 'Weir'],
      ['Heron', 'Weir'],
    ]);
    if (!isHealthy) return;
    await save(vault);
    expect([await titlesIn(vault), await digestedTitles(vault)]).toEqual([['Egret'], ['Egret']]);
  });
  expect(writes).toBeGreaterThanOrEqual(6);
});

it('a summary that must be rebuilt can be read on a full disk, and is right after the next write', async () => {
  const { vault: original, database, restart } = await setUp();
  await original.save('page', { title: 'Heron' });
  await database.run("DELETE FROM state WHERE id = 'builtSummaries'", []);
  const vault = await restart();
  const { run } = database;
  database.run = () => Promise.reject(new Error('database or disk is full'));
  expect(await digestedTitles(vault)).toEqual(['Heron']);
  database.run = run;
  await vault.save('page', { title: 'Weir' });
  expect(await digestedTitles(vault)).toEqual(['Heron', 'Weir']);
});
