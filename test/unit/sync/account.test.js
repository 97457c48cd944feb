import fc from 'fast-check';

import { readSetting } from '../../../mobile-app/services/settings/index.js';
import {
  createSyncKey,
  groupsOf,
  isAnotherAccount,
  readAddress,
  readSyncKey,
  syncLinkSetting,
} from '../../../mobile-app/services/sync/index.js';
import { createMemoryServer } from '../../support/sync/memoryServer.js';
import { createPhone, newPerson, syncAll } from '../../support/sync/phones.js';

const linkOf = (phone) => readSetting(phone.vault, syncLinkSetting);
const tagsOn = async (phone) => (await phone.vault.list('tag')).map(({ name }) => name);

async function setUp() {
  const server = createMemoryServer();
  const person = newPerson();
  const phone = await (await createPhone(server)).join(person, 'Kitchen phone');
  await phone.vault.save('tag', { name: 'garden' });
  await phone.sync();
  return { server, person, phone, newcomer: await createPhone(server) };
}

describe('signing in', () => {
  it('asks a second phone for the key, and refuses any other', async () => {
    const { person, newcomer } = await setUp();
    await newcomer.signIn(person);
    await expect(newcomer.account().adoptKey(newPerson().syncKey, 'New')).rejects.toMatchObject({ reason: 'wrongKey' });
    expect(await linkOf(newcomer)).toMatchObject({ stage: 'enterKey', isOn: false });
    await newcomer.account().adoptKey(person.syncKey, 'New');
    expect((await (await newcomer.client()).describeAccount()).phones).toMatchObject([
      { name: 'Kitchen phone', isThisPhone: false },
      { name: 'New', isThisPhone: true },
    ]);
  });

  it('proposes one key until it is adopted, and never that key for another account', async () => {
    const { newcomer } = await setUp();
    await newcomer.signIn(newPerson());
    const syncKey = await newcomer.account().proposeKey();
    await newcomer.restart();
    expect(await newcomer.account().proposeKey()).toBe(syncKey);
    await newcomer.account().adoptKey(syncKey, 'New');
    expect(await newcomer.account().proposeKey()).not.toBe(syncKey);
  });

  it('lets a phone change the name that the others see', async () => {
    const { person, phone, newcomer } = await setUp();
    await phone.account().renamePhone('Studio phone');
    const { phones } = await (await (await newcomer.join(person)).client()).describeAccount();
    expect([phones[0].name, (await linkOf(phone)).phoneName]).toEqual(['Studio phone', 'Studio phone']);
  });

  it('again after a 401 needs no key, and sends what was written meanwhile', async () => {
    const { server, person, phone, newcomer } = await setUp();
    server.faults.failWith = 'signedOut';
    await phone.vault.save('tag', { name: 'kitchen' });
    await expect(phone.sync()).rejects.toMatchObject({ reason: 'signedOut' });
    server.faults.failWith = null;
    await phone.signIn(person);
    expect(await linkOf(phone)).toMatchObject({ stage: 'ready', isOn: true });
    await syncAll(phone, await newcomer.join(person));
    expect((await tagsOn(newcomer)).sort()).toEqual(['garden', 'kitchen']);
  });

  it('to another account sends nothing until it is agreed, and an empty account removes nothing', async () => {
    const { phone, newcomer } = await setUp();
    const other = newPerson();
    await phone.signIn(other);
    expect([isAnotherAccount(await linkOf(phone)), (await linkOf(phone)).isOn]).toEqual([true, false]);
    await phone.account().adoptKey(other.syncKey, 'Kitchen phone');
    await syncAll(phone, await newcomer.join(other));
    expect([await tagsOn(phone), await tagsOn(newcomer)]).toEqual([['garden'], ['garden']]);
  });
});

it('a slow server holds up no write', async () => {
  const { server, phone } = await setUp();
  server.faults.delayMs = 50;
  const syncing = phone.sync();
  expect(await Promise.race([syncing, phone.vault.save('tag', { name: 'kitchen' })])).toMatchObject({
    name: 'kitchen',
  });
  await syncing;
});

it('signing out works offline, and keeps the data and the key', async () => {
  const { server, phone } = await setUp();
  server.faults.failWith = 'unreachable';
  await phone.account().signOut();
  expect([await tagsOn(phone), [...phone.keyStore.secrets.keys()]]).toEqual([['garden'], ['dataKey', 'syncKey']]);
});

it('deleting the account keeps the data, and forgets the key', async () => {
  const { server, person, phone } = await setUp();
  await phone.account().requestCode(await linkOf(phone));
  await phone.account().deleteAccount(server.codeFor(person.email));
  expect([await tagsOn(phone), [...phone.keyStore.secrets.keys()]]).toEqual([['garden'], ['dataKey']]);
});

describe('a sync key', () => {
  const keys = fc
    .uint8Array({ minLength: 16, maxLength: 16 })
    .map((bytes) => createSyncKey({ randomBytes: () => bytes }));
  const places = fc.nat(31);

  it('is read whatever its case, width, spacing or look-alike letters', () =>
    fc.assert(
      fc.property(keys, (syncKey) => {
        const typed = groupsOf(syncKey)
          .join(' – ')
          .replace(/0/g, 'O')
          .replace(/1/g, 'L')
          .replace(/7/g, '７')
          .toLowerCase();
        expect(readSyncKey(`${typed}\n`)).toEqual({ syncKey });
      }),
    ));

  it('is refused with one wrong, missing or extra character', () =>
    fc.assert(
      fc.property(keys, places, fc.constantFrom(...'29AUZ?'), (syncKey, place, wrong) => {
        fc.pre(syncKey[place] !== wrong);
        const spliced = (text, removed) =>
          readSyncKey(syncKey.slice(0, place) + text + syncKey.slice(place + removed)).problem;
        expect([spliced(wrong, 1), spliced('', 1), spliced(wrong, 0)]).toEqual(['typo', 'short', 'long']);
      }),
    ));
});

it.each([
  [' Sync.Example.org/ ', { address: 'https://sync.example.org' }],
  ['https://example.org:8443/Leaf/', { address: 'https://example.org:8443/Leaf' }],
  ['http://127.0.0.1:8090', { address: 'http://127.0.0.1:8090' }],
  ['http://[::1]', { address: 'http://[::1]' }],
  ['http://example.org', { problem: 'insecure' }],
  ['http://localhost.example.org', { problem: 'insecure' }],
  ['http://localhost@example.org', { problem: 'invalid' }],
  ['ftp://example.org', { problem: 'invalid' }],
  ['', { problem: 'invalid' }],
])('the address “%s” is read as %j', (text, expected) => expect(readAddress(text)).toEqual(expected));
