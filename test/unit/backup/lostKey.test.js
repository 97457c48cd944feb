import { draftVault, inspectVault, openVault } from '../../../mobile-app/services/vault/index.js';
import { backUp, restore } from '../../support/backups.js';
import { failEachWriteOf, FAULTS } from '../../support/faults.js';
import { pageType, savePageWithPhoto, titlesIn } from '../../support/pages.js';
import { createTestPlatform, createTestVault } from '../../support/testVault.js';
import { contentsOf } from '../../support/vaultContents.js';

const recordTypes = [pageType()];

/** A phone that made a backup, was written on further, and then lost its key. */
async function setUp() {
  const phone = await createTestVault({ recordTypes });
  await savePageWithPhoto(phone.vault, 'Heron');
  const [backup, backedUp] = [await backUp(phone), await contentsOf(phone.vault)];
  await savePageWithPhoto(phone.vault, 'Written since', 100);
  const [key, latest] = [await phone.keyStore.get('dataKey'), await contentsOf(phone.vault)];
  await phone.keyStore.remove('dataKey');

  async function expectOldDataWhole(platform) {
    expect(await inspectVault(platform)).toBe('keyLost');
    await platform.keyStore.set('dataKey', key);
    expect(await contentsOf(await openVault(platform))).toEqual(latest);
  }
  return { platform: phone.platform, backup, backedUp, key, expectOldDataWhole };
}

const restoreOnto = async (platform, backup, options) =>
  restore({ ...platform, vault: await draftVault(platform) }, backup, options);

it('a backup makes the first vault of a new phone', async () => {
  const { backup, backedUp } = await setUp();
  const platform = createTestPlatform({ recordTypes });
  await restoreOnto(platform, backup);
  expect(await contentsOf(await openVault(platform))).toEqual(backedUp);
});

it('a backup takes the place of the unreadable data, and leaves a working vault', async () => {
  const { platform, backup } = await setUp();
  await restoreOnto(platform, backup);
  const vault = await openVault(platform);
  await vault.save('page', { title: 'Weir' });
  expect([await titlesIn(vault), await vault.buckets('page')]).toEqual([['Heron', 'Weir'], new Map([['live', 2]])]);
  expect([await vault.damage.check(), vault.damage.records()]).toEqual([{ incompleteFiles: 0 }, []]);
});

it('a backup whose media turn out to be altered leaves the old data and makes no key', async () => {
  const { platform, backup, expectOldDataWhole } = await setUp();
  const middle = Math.floor(backup.bytes.length / 2);
  const bytes = backup.bytes.with(middle, backup.bytes[middle] ^ 1);
  await expect(restoreOnto(platform, { bytes })).rejects.toThrow('backup.errors.damaged');
  expect(platform.keyStore.secrets.size).toBe(0);
  await expectOldDataWhole(platform);
});

it('a key store that does not keep the new key leaves the old data', async () => {
  const { platform, backup, expectOldDataWhole } = await setUp();
  const keyStore = { ...platform.keyStore, set: async () => {} };
  await expect(restoreOnto({ ...platform, keyStore }, backup)).rejects.toThrow('did not keep');
  await expectOldDataWhole(platform);
});

it('nothing is replaced if the key comes back during the restore', async () => {
  const { platform, backup, key } = await setUp();
  const onProgress = () => platform.keyStore.set('dataKey', key);
  await expect(restoreOnto(platform, backup, { onProgress })).rejects.toThrow('backup.errors.keyIsBack');
  expect(await titlesIn(await openVault(platform))).toEqual(['Heron', 'Written since']);
});

it.each(FAULTS)('%s at each write leaves wholly the old data or the backup’s', async (fault) => {
  const { platform, backup, backedUp, expectOldDataWhole } = await setUp();
  const outcomes = new Set();
  await failEachWriteOf(platform, fault, async (copy) => {
    const error = await copy.attempt(() => restoreOnto(copy.broken, backup));
    const recovered = await copy.recover();
    outcomes.add(Boolean(error));
    if (error) await expectOldDataWhole(recovered);
    else expect(await contentsOf(await openVault(recovered))).toEqual(backedUp);
    await platform.keyStore.remove('dataKey');
  });
  expect(outcomes.size).toBe(2);
});
