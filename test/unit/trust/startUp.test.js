import { eraseEverything, startUp } from '../../../mobile-app/app/startUp.js';
import { createVault, openVault, withCutOff } from '../../../mobile-app/services/vault/index.js';
import { createDatabase } from '../../support/nodePlatform.js';
import { createTestVault } from '../../support/testVault.js';

const NO_WAITS = [0, 0];

async function phoneWithData() {
  const test = await createTestVault();
  await test.vault.save('tag', { name: 'kept' });
  const cleared = [];
  const system = Object.fromEntries(
    ['notifications', 'widgets', 'bankNotifications', 'leftovers'].map((name) => [
      name,
      { clear: async () => cleared.push(name) },
    ]),
  );
  const recorder = { takes: async () => [{ release: () => cleared.push('recording') }] };
  return {
    ...test,
    cleared,
    platform: { ...test.platform, ...system, recorder },
    key: await test.keyStore.get('dataKey'),
  };
}

const statusOf = async (platform) => (await startUp(platform, NO_WAITS)).status;

it('retries a key store that is busy for a moment', async () => {
  const { platform, keyStore } = await phoneWithData();
  const { get } = keyStore;
  let refusals = 2;
  keyStore.get = (name) => (refusals-- > 0 ? Promise.reject(new Error('busy')) : get(name));
  expect(await statusOf(platform)).toBe('ready');
});

it('never takes a key store that keeps throwing for a lost key', async () => {
  const { platform, keyStore, key } = await phoneWithData();
  keyStore.get = () => Promise.reject(new Error('busy'));
  await expect(statusOf(platform)).rejects.toThrow('busy');
  expect(keyStore.secrets.get('dataKey')).toBe(key);
});

it.each([
  ['no key', null],
  ['another key', Buffer.alloc(32, 7).toString('base64')],
])('keeps the data and makes no key when the store returns %s', async (_, returned) => {
  const { platform, keyStore, restart, key, cleared } = await phoneWithData();
  const { get } = keyStore;
  keyStore.get = async (name) => (name === 'dataKey' ? returned : null);
  expect(await statusOf(platform)).toBe('keyLost');
  await expect(createVault(platform)).rejects.toThrow();
  expect(keyStore.secrets.get('dataKey')).toBe(key);
  expect(cleared).toEqual([]);
  keyStore.get = get;
  expect(await (await restart()).list('tag')).toMatchObject([{ name: 'kept' }]);
});

it('treats a key and a lock with no data as a fresh install', async () => {
  const { platform, keyStore } = await phoneWithData();
  await keyStore.set('lock', JSON.stringify({ isOn: true, delayMin: 0, failures: 0 }));
  const { status, lock } = await startUp({ ...platform, database: createDatabase() });
  expect([status, lock.current().isLocked]).toEqual(['new', false]);
});

it('erases records, media, secrets and what the system holds, and a late write cannot undo that', async () => {
  const { platform, keyStore, chunks, cleared } = await phoneWithData();
  const { database, cutOff } = withCutOff(platform.database);
  const vault = await openVault({ ...platform, database });
  await vault.media.store(new Uint8Array(9), { kind: 'photo', mimeType: 'image/png' });
  await keyStore.set('sessionToken', 'token');

  await cutOff();
  await eraseEverything(platform);
  expect(cleared).toHaveLength(5);
  await expect(vault.save('tag', { name: 'late' })).rejects.toThrow();
  expect([await statusOf(platform), keyStore.secrets.size, await chunks.fileIds()]).toEqual(['new', 0, []]);
});

it('finishes at the next launch an erase that was cut short, even if one service fails', async () => {
  const { platform, database, keyStore, chunks, cleared } = await phoneWithData();
  await keyStore.set('syncKey', 'key');
  await chunks.write('photo', 0, new Uint8Array(9));
  await database.exec('DELETE FROM records; DELETE FROM state');
  platform.notifications.clear = () => Promise.reject(new Error('busy'));
  expect([await statusOf(platform), keyStore.secrets.size, await chunks.fileIds()]).toEqual(['new', 0, []]);
  expect(cleared.sort()).toEqual(['bankNotifications', 'leftovers', 'recording', 'widgets']);
});
