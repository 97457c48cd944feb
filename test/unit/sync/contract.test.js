import { range } from '../../../mobile-app/utils/collections.js';
import { createMemoryServer } from '../../support/sync/memoryServer.js';
import { newPerson, opaqueRecord, signIn } from '../../support/sync/phones.js';
import { startRealServer } from '../../support/sync/realServer.js';

const limits = { recordsPerPage: 5, recordBytes: 40_000, accountBytes: 100_000 };
const BYTES = Uint8Array.of(0, 255, 13, 10, 7);

const expectRefusal = (call, reason) => expect(call).rejects.toMatchObject({ reason });
const pushOne = async (connection, record) => (await connection.push([record])).results[0];
const ofSize = (size) => opaqueRecord({ ciphertext: 'A'.repeat(size) });

describe.each([
  ['the in-memory server', createMemoryServer],
  ['the real server', startRealServer],
])('%s', (_, start) => {
  let server;
  beforeAll(async () => (server = await start({ limits })));
  afterAll(() => server?.stop());

  it('takes a code once, and only for its own address', async () => {
    const { email } = newPerson();
    const stranger = server.connect({});
    await stranger.requestCode(email);
    await expectRefusal(stranger.signIn(newPerson().email, server.codeFor(email)), 'wrongCode');
    expect(await stranger.signIn(email, server.codeFor(email))).toMatchObject({ hasKey: false });
    await expectRefusal(stranger.signIn(email, server.codeFor(email)), 'wrongCode');
  });

  it('gives a mailbox without the sync key no data, no writes and no say over other phones', async () => {
    const person = newPerson();
    const owner = await signIn(server, person);
    await owner.push([opaqueRecord()]);
    const other = await signIn(server, { email: person.email });
    expect(other.session).toMatchObject({ hasKey: true, accountId: owner.session.accountId });
    await expectRefusal(other.proveKey(newPerson().proof, ''), 'wrongKey');
    await expectRefusal(other.pull(0), 'signedOut');
    await expectRefusal(other.push([opaqueRecord()]), 'signedOut');
    await expectRefusal(other.putMedia('file.0', BYTES), 'signedOut');
    await expectRefusal(other.signOut(owner.session.sessionId), 'signedOut');
    await other.proveKey(person.proof, '');
    expect((await other.pull(0)).records).toHaveLength(1);
  });

  it('accepts a record that names the stamp it holds, and answers any other with its own row', async () => {
    const phone = await signIn(server);
    const record = opaqueRecord();
    const { stamp } = await pushOne(phone, { ...record, baseStamp: 0 });
    const { results } = await phone.push([{ ...record, updatedAt: 9, baseStamp: 0 }, opaqueRecord({ baseStamp: 0 })]);
    expect(results).toMatchObject([{ status: 'conflict', record: { ...record, stamp } }, { status: 'accepted' }]);
    expect((await pushOne(phone, { ...record, updatedAt: 0, baseStamp: stamp })).stamp).toBeGreaterThan(stamp);
  });

  it('lets the latest updatedAt win when no stamp is named', async () => {
    const phone = await signIn(server);
    const record = opaqueRecord({ updatedAt: 5 });
    await phone.push([record]);
    expect(await pushOne(phone, record)).toMatchObject({ status: 'conflict' });
    expect(await pushOne(phone, { ...record, updatedAt: 6 })).toMatchObject({ status: 'accepted' });
  });

  it('pages a pull in the order of writing, and then gives only what changed', async () => {
    const phone = await signIn(server);
    const records = range(7).map(() => opaqueRecord());
    const pushed = await phone.push(records);
    const first = await phone.pull(0);
    const second = await phone.pull(first.cursor);
    expect([first.hasMore, second.hasMore, second.cursor]).toEqual([true, false, pushed.stamp]);
    expect([...first.records, ...second.records]).toMatchObject(records);
    expect(await phone.pull(0, { limit: 1 })).toMatchObject({ records: [records[0]], hasMore: true });
    expect(await phone.push([{ ...records[0], updatedAt: 2 }])).toMatchObject({ stampBefore: pushed.stamp });
    expect((await phone.pull(second.cursor)).records).toMatchObject([{ id: records[0].id, updatedAt: 2 }]);
  });

  it('keeps chunks byte for byte, until their record is deleted', async () => {
    const phone = await signIn(server);
    const media = opaqueRecord({ type: 'media' });
    await phone.putMedia(`${media.id}.1`, BYTES);
    expect([...(await phone.getMedia(`${media.id}.1`))]).toEqual([...BYTES]);
    expect(await phone.getMedia(`${media.id}.0`)).toBeNull();
    expect((await phone.listMedia([media.id, 'another'])).ids).toEqual([`${media.id}.1`]);
    await phone.push([{ ...media, deleted: true }]);
    expect(await phone.putMedia(`${media.id}.0`, BYTES)).toBeNull();
    expect((await phone.listMedia([media.id])).ids).toEqual([]);
  });

  it('gives nothing for another account’s ids, and lets them change nothing', async () => {
    const [owner, neighbour] = [await signIn(server), await signIn(server)];
    const record = opaqueRecord();
    await owner.push([record]);
    await owner.putMedia(`${record.id}.0`, BYTES);
    expect((await neighbour.pull(0)).records).toEqual([]);
    expect(await neighbour.getMedia(`${record.id}.0`)).toBeNull();
    expect((await neighbour.listMedia([record.id])).ids).toEqual([]);
    expect(await pushOne(neighbour, { ...record, deleted: true, baseStamp: 0 })).toMatchObject({ status: 'accepted' });
    await neighbour.signOut(owner.session.sessionId);
    expect((await owner.pull(0)).records).toMatchObject([record]);
    expect(await owner.getMedia(`${record.id}.0`)).not.toBeNull();
  });

  it('refuses what is too large or does not fit, while a full account still pulls and deletes', async () => {
    const phone = await signIn(server);
    const records = [ofSize(40_004), ofSize(40_000), ofSize(40_000), ofSize(40_000)];
    const { results } = await phone.push(records);
    expect(results.map(({ status }) => status)).toEqual(['tooLarge', 'accepted', 'accepted', 'full']);
    await expectRefusal(phone.putMedia('file.0', new Uint8Array(30_000)), 'full');
    expect((await phone.pull(0)).records).toHaveLength(2);
    await phone.push([opaqueRecord({ id: records[1].id, updatedAt: 2, deleted: true })]);
    expect(await pushOne(phone, records[3])).toMatchObject({ status: 'accepted' });
  });

  it('notices a restore from an old dump, even once another phone has written since', async () => {
    const person = newPerson();
    const [first, second] = [await signIn(server, person), await signIn(server, person)];
    const early = await first.push([opaqueRecord()]);
    const restore = await server.dump();
    const lost = await first.putMedia('file.0', BYTES);
    await restore();
    await second.push([opaqueRecord()]);
    await expectRefusal(first.pull(lost.stamp, { seen: lost.stamp }), 'restored');
    expect((await first.pull(early.stamp, { seen: early.stamp })).records).toHaveLength(1);
  });

  it('notices a restore to a later dump that never held what the phone has seen', async () => {
    const phone = await signIn(server);
    const restoreEmpty = await server.dump();
    const { stamp: seen } = await phone.push([opaqueRecord()]);
    await restoreEmpty();
    await phone.push([opaqueRecord()]);
    await expectRefusal(phone.pull(seen, { seen }), 'restored');
  });

  it('lists an account’s phones, and ends the session of one that is signed out', async () => {
    const person = newPerson();
    const [first, second] = [await signIn(server, person), await signIn(server, person)];
    expect((await first.account()).sessions).toHaveLength(2);
    await first.signOut(second.session.sessionId);
    await expectRefusal(second.pull(0), 'signedOut');
    await first.signOut();
    await expectRefusal(first.pull(0), 'signedOut');
  });

  it('deletes an account on a fresh code without its key, after which the address starts again', async () => {
    const person = newPerson();
    const owner = await signIn(server, person);
    await owner.push([opaqueRecord()]);
    const forgetful = await signIn(server, { email: person.email });
    await expectRefusal(forgetful.deleteAccount(server.codeFor(person.email)), 'wrongCode');
    await forgetful.requestCode(person.email);
    await forgetful.deleteAccount(server.codeFor(person.email));
    await expectRefusal(owner.pull(0), 'signedOut');
    const again = await signIn(server, { ...newPerson(), email: person.email });
    expect((await again.pull(0)).records).toEqual([]);
  });
});
