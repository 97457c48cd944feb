import assert from 'node:assert/strict';

import { createRandom } from '../../../dev/samples/random.js';
import { CONFLICTS, fieldsOf } from '../../../mobile-app/services/vault/index.js';
import { groupBy, range, sumBy } from '../../../mobile-app/utils/collections.js';
import { createClock, nodeCipher } from '../nodePlatform.js';
import { contentsOf, revisionsOf } from '../vaultContents.js';
import { createWeekVault } from '../weekVault.js';
import { createMemoryServer } from './memoryServer.js';
import { createPhone, newPerson, syncAll } from './phones.js';

const STEPS = 80;
const LOST_REPLIES = 0.2;
const CLOCKS = ['2027-03-09T09:30', '2027-03-10T09:30', '2027-03-11T09:30'];
const CONTESTED_RECORDS = 4;

/** The smallest record of each type in the week sample, as `{ type, fields }`. */
export async function loadSpecimens() {
  const live = (await revisionsOf((await createWeekVault()).vault)).filter(
    ({ type, deleted }) => !deleted && type !== 'media',
  );
  const smaller = (first, second) =>
    JSON.stringify(first.fields).length <= JSON.stringify(second.fields).length ? first : second;
  const byType = groupBy(live, ({ type }) => type);
  return [...byType.keys()].sort().map((type) => byType.get(type).reduce(smaller));
}

/** What people do, and a note of each edit that nobody has since edited or deleted on purpose. */
function createPeople(random, specimens) {
  const records = [];
  const files = new Map();
  const owed = new Map();
  let edits = 0;

  async function write(vault, type, fields) {
    const saved = await vault.save(type, { ...fields, edit: (edits += 1) });
    if (vault.typeNamed(type).keepLoser(saved)) owed.set(saved.editId, type);
    return saved;
  }

  async function create(vault, { type, fields } = random.pick(specimens)) {
    records.splice(random.integer(0, records.length), 0, { type, id: (await write(vault, type, fields)).id });
  }

  async function change(vault, apply) {
    const { type, id } = random.pick(random.chance(0.8) ? records.slice(0, CONTESTED_RECORDS) : records);
    const record = await vault.get(type, id);
    if (!record) return;
    owed.delete(record.editId);
    await apply(type, record);
  }

  return {
    owed,
    files,
    create,
    edit: (vault) => change(vault, (type, record) => write(vault, type, { ...fieldsOf(record), id: record.id })),
    remove: (vault) => change(vault, (type, { id }) => vault.remove(type, id)),
    async addFile(vault) {
      const bytes = nodeCipher.randomBytes(64);
      const { id } = await vault.save(
        'media',
        await vault.media.store(bytes, { kind: 'photo', mimeType: 'image/jpeg' }),
      );
      files.set(id, bytes);
    },
  };
}

async function checkOutcome(phones, { owed, files }) {
  const [first, ...others] = await Promise.all(phones.map(({ vault }) => contentsOf(vault)));
  for (const other of others)
    assert.deepEqual(JSON.parse(JSON.stringify(other)), JSON.parse(JSON.stringify(first)), 'the phones differ');

  const live = first.revisions.filter(({ deleted }) => !deleted);
  const holders = groupBy(live, ({ editId }) => editId);
  for (const [editId, type] of owed) assert.ok(holders.has(editId), `an edit of a ${type} was lost`);
  for (const [{ type }, twin] of holders.values()) assert.ok(!twin, `an edit of a ${type} was doubled`);

  for (const { vault } of phones) {
    assert.deepEqual({ ...(await vault.replica.waiting()) }, { changes: 0, files: 0 });
    for (const [id, bytes] of files) assert.ok(Buffer.from(bytes).equals(await vault.media.read(id)), 'a file differs');
    for (const [type, revisions] of groupBy(live, (revision) => revision.type)) {
      const counted =
        sumBy([...(await vault.buckets(type)).values()], Number) + (await vault.list(type, CONFLICTS)).length;
      assert.equal(counted, revisions.length, `the summaries of ${type} are stale`);
    }
  }
  return { copies: live.filter(({ author }) => !author).length };
}

/**
 * Three phones with clocks a day apart edit every type of record, sync over a line that loses a
 * fifth of its replies, restart, and see the server restored from old dumps. It throws unless they
 * end up alike, with no edit lost or doubled.
 * @param {number} [options.writers] How many of the phones make edits.
 * @returns {Promise<{ copies: number, restores: number }>}
 */
export async function simulate({ seed, specimens, writers = CLOCKS.length }) {
  const random = createRandom(seed);
  const server = createMemoryServer({ limits: { recordsPerPage: 10 } });
  const person = newPerson();
  const phones = [];
  for (const start of CLOCKS)
    phones.push(await (await createPhone(server, { clock: createClock(start) })).join(person));

  const people = createPeople(random, specimens);
  const writer = () => phones[(seed + random.integer(1, writers)) % phones.length].vault;
  const trySync = () =>
    random
      .pick(phones)
      .sync()
      .catch((error) => assert.ok(error.isPassing, error));
  const dumps = [await server.dump()];
  let restores = 0;

  const actions = [
    [14, () => people.edit(writer())],
    [14, trySync],
    [4, () => Promise.all([trySync(), people.edit(writer()), trySync()])],
    [2, () => people.create(writer())],
    [1, () => people.remove(writer())],
    [1, () => people.addFile(writer())],
    [1, () => random.pick(phones).restart()],
    [2, async () => dumps.push(await server.dump())],
    [1, () => (restores += 1) && random.pick(dumps)()],
  ].flatMap(([weight, action]) => range(weight).map(() => action));

  for (const specimen of specimens) await people.create(writer(), specimen);
  server.faults.losesReply = () => random.chance(LOST_REPLIES);
  for (let step = 0; step < STEPS; step += 1) {
    for (const { clock } of phones) clock.advance(random.integer(0, 2000));
    await random.pick(actions)();
  }

  server.faults.losesReply = () => false;
  await syncAll(...phones);
  const outcome = await checkOutcome(phones, people);
  for (const { database } of phones) database.close();
  return { ...outcome, restores };
}
