import pLimit from 'p-limit';

import { sortBy } from '../../utils/collections.js';
import { parkedType } from './arrivals.js';
import { createCommitter } from './committer.js';
import { createDamageControl } from './damage.js';
import { createMediaStore } from './mediaStore.js';
import { createMediaSweep } from './mediaSweep.js';
import { createReader } from './reader.js';
import { CONFLICTS, recordOf } from './recordTypes.js';
import { refileLiveRecords } from './refiling.js';
import { createReplica } from './replica.js';
import { createRowCodec } from './rowCodec.js';
import { createSealedFiles } from './sealedFiles.js';
import { openSummaries } from './summaries.js';
import { beginTransaction, revertChanges } from './transaction.js';
import { createTransfer } from './transfer.js';

/** Joins the vault's parts. What it returns is shared with its caches: never change it in place. */
export async function assembleVault(keyed) {
  const { tables, sealer, state, dataKey, phoneId, recordTypes, cipher, clock, chunks, takeOver } = keyed;
  const types = new Map([...recordTypes, parkedType].map((type) => [type.name, type]));
  function typeNamed(name) {
    if (!types.has(name)) throw new Error(`Unknown record type: ${name}`);
    return types.get(name);
  }

  const inWriteTurn = pLimit(1);
  const codec = createRowCodec({ sealer, dataKey, typeNamed });
  const reader = createReader({ tables, codec, types, typeNamed });
  const summaries = await openSummaries({
    tables,
    sealer,
    codec,
    reader,
    state,
    recordTypes: [...types.values()],
    inWriteTurn,
  });
  // The media that this run of the app has stored or dropped, which the sweep leaves alone.
  const heldMedia = new Set();
  const committer = createCommitter({ tables, codec, reader, summaries, typeNamed, heldMedia, takeOver });
  if (!takeOver) await refileLiveRecords({ tables, state, codec, reader, summaries, types });
  const editor = { clock, cipher, phoneId };
  const parts = {
    tables,
    state,
    chunks,
    cipher,
    reader,
    summaries,
    committer,
    types,
    typeNamed,
    editor,
    heldMedia,
    inWriteTurn,
  };

  const readInOrder = async (name) =>
    new Map(sortBy(await summaries.read(name), ([bucket]) => bucket).filter(([bucket]) => bucket !== CONFLICTS));

  const vault = {
    recordTypes,
    typeNamed,
    state,
    newId: () => cipher.randomId(),

    // For backups and sync only.
    transfer: createTransfer(parts),
    replica: createReplica(parts),
    sealedFiles: createSealedFiles(parts),

    /** Hears `{ types }`, the set of changed record types, after each commit. */
    subscribe: committer.subscribe,

    /** One whole record, or null. */
    get: async (type, id) => (await vault.getMany(type, [id]))[0] ?? null,

    /** Whole records in the order of their ids, without those that are gone. */
    async getMany(type, ids) {
      const found = await reader.revisions(ids);
      return ids.map((id) => (found.get(id)?.type === type ? recordOf(found.get(id)) : null)).filter(Boolean);
    },

    /** One bucket's records (LIVE by default), in no order and without their long fields. */
    list: reader.list,

    /** @returns {Promise<Map<string, number>>} How many records each bucket holds, in bucket order. */
    buckets: (type) => readInOrder(`${type}.count`),

    /** @returns {Promise<Map<string, any>>} A summary's value for each bucket, in bucket order. */
    summary: (type, name) => readInOrder(`${type}.summary.${name}`),

    /**
     * @returns {Promise<Map<string, Object<string, any>>>} For each bucket, its digests by record id.
     *   A bucket's object keeps its identity until that bucket changes.
     */
    digest: (type, name) => readInOrder(`${type}.digest.${name}`),

    /** Every whole record of a type, a bucket at a time. For exports, not for screens. */
    async *scan(type) {
      for (const bucket of (await vault.buckets(type)).keys()) yield* await reader.listWhole(type, bucket);
    },

    /**
     * Runs `work(transaction)` and stores all of its edits or none. Writes take turns, so inside
     * `work` use only the transaction: waiting there for the vault would never end.
     * @returns {Promise<{ result: any, undo: () => Promise }>}
     */
    write: (work) =>
      inWriteTurn(async () => {
        const { transaction, changes } = beginTransaction({ reader, typeNamed, editor });
        const result = await work(transaction);
        await committer.commit(changes());
        return { result, undo: () => vault.write((undoing) => revertChanges(undoing, changes())) };
      }),

    save: async (type, fields) => (await vault.write((transaction) => transaction.save(type, fields))).result,

    update: async (...edit) => (await vault.write((transaction) => transaction.update(...edit))).result,

    remove: (type, id) => vault.write((transaction) => transaction.remove(type, id)),
  };
  vault.media = { ...createMediaStore({ ...parts, records: vault }), ...createMediaSweep(parts) };
  vault.damage = createDamageControl(parts, vault);
  return vault;
}
