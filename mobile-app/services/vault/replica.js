import { inBatches } from '../../utils/collections.js';
import { planMerge } from './arrivals.js';
import { isSameRevision } from './merge.js';
import { AMONG_IDS, placeholders, TRAVELS } from './tables.js';

export const SYNC_PROGRESS = 'syncProgress';

const DISCARDED_STAMPS = 'discardedStamps';
const WAITING = 'pending = 1';
const FILE_DUE = 'fileDue = 1';
const ROWS_PER_STATEMENT = 250;
// A row's nonce is new with every write, so it tells whether the row is still the one that was sent.
const NONCE_LENGTH = 16;
const NONCE = `substr(head, 1, ${NONCE_LENGTH})`;

/** Sets the stamp and the outbox flag from each `[id, stamp, value]`. A record that stays on this phone gets neither. */
const stampings = (rows, pending) =>
  inBatches(rows, ROWS_PER_STATEMENT).map((batch) => [
    `UPDATE records SET stamp = column2, pending = ${pending} FROM (VALUES ${batch.map(placeholders)})
     WHERE id = column1 AND ${TRAVELS}`,
    batch.flat(),
  ]);

/**
 * The vault as one of several copies that a server keeps in step. Each method that stores
 * something takes sync's `progress`, and commits the two together.
 *
 * @typedef {{ revision: Revision, stamp: number, nonce: string }} Outgoing `stamp` is the server's
 *   for the last version that this phone knows it to hold, or 0.
 */
export function createReplica(parts) {
  const { tables, reader, committer, state, inWriteTurn } = parts;
  const withProgress = async (progress, statements) => [
    ...statements,
    ...(await state.statements(SYNC_PROGRESS, progress)),
  ];

  const discardedStamps = async () => (await state.read(DISCARDED_STAMPS)) ?? [];

  async function withStampsOf(ids) {
    const rows = await tables.all(`SELECT stamp FROM records WHERE stamp > 0 AND ${AMONG_IDS}`, [JSON.stringify(ids)]);
    return [...(await discardedStamps()), ...rows.map(({ stamp }) => stamp)];
  }

  async function* outgoing(condition) {
    for await (const rows of tables.pages(condition)) {
      const rowsById = new Map(rows.map((row) => [row.id, row]));
      yield (await reader.openRows(rows)).map((revision) => {
        const { stamp, head } = rowsById.get(revision.id);
        return { revision, stamp, nonce: head.slice(0, NONCE_LENGTH) };
      });
    }
  }

  return {
    progress: () => state.read(SYNC_PROGRESS),

    waiting: async () => ({ changes: await tables.count(WAITING), files: await tables.count(FILE_DUE) }),

    /** @returns {AsyncIterable<Outgoing[]>} What the server lacks, in batches that suit one request. */
    outbox: () => outgoing(WAITING),

    /** @returns {AsyncIterable<Outgoing[]>} Synced media whose file may be missing here or there. */
    filesDue: () => outgoing(`${FILE_DUE} AND pending = 0`),

    /** The server's stamps for records that would not open here, discarded or not, which it can replace. */
    stampsToRefetch: () => withStampsOf(reader.damage.records().map(({ id }) => id)),

    /** Statements that keep the stamps of records that are about to be discarded. */
    wantBack: async (ids) => state.statements(DISCARDED_STAMPS, await withStampsOf(ids)),

    async noteRefetched(stamps) {
      const left = (await discardedStamps()).filter((stamp) => !stamps.includes(stamp));
      await state.write(DISCARDED_STAMPS, left);
    },

    /** Takes what the server accepted, each under its new `stamp`, out of the outbox unless it was edited meanwhile. */
    async acknowledge(accepted, progress) {
      const rows = accepted.map(({ revision, stamp, nonce }) => [revision.id, stamp, nonce]);
      await tables.commit(await withProgress(progress, stampings(rows, `${NONCE} != column3`)));
    },

    /** Notes that both this phone and the server hold the whole of a file. */
    async settleFile({ revision, nonce }, progress) {
      const sql = `UPDATE records SET fileDue = 0 WHERE id = ? AND ${NONCE} = ?`;
      await tables.commit(await withProgress(progress, [[sql, [revision.id, nonce]]]));
    },

    /**
     * Merges the server's rows. Wherever this phone then holds something else, that goes to the
     * outbox, which also replaces a row that was stale or would not open (its `revision` is null).
     * @param {{ id: string, stamp: number, revision: Revision | null }[]} arrivals
     * @returns {Promise<Change[]>}
     */
    receive: (arrivals, progress, { moreFollow } = {}) =>
      inWriteTurn(async () => {
        const revisions = arrivals.map(({ revision }) => revision).filter(Boolean);
        const { changes, merged } = await planMerge(revisions, parts, { lookUp: reader.revisions });
        const rows = arrivals
          .filter(({ id, revision }) => !revision || merged.has(id))
          .map(({ id, stamp, revision }) => [
            id,
            stamp,
            Number(!revision || !isSameRevision(merged.get(id), revision)),
          ]);
        const statements = await withProgress(progress, stampings(rows, 'column3'));
        await committer.commit(changes, { statements, moreFollow });
        return changes;
      }),

    /** Tells listeners of what was received with `moreFollow`. */
    announce: committer.announce,

    /** Forgets all that it knew of a server, so that everything is compared again. No record changes. */
    async startAfresh(progress) {
      const sql =
        "UPDATE records SET pending = 1, stamp = 0, fileDue = (type = 'media' AND deleted = 0) WHERE stamp > 0";
      await tables.commit(await withProgress(progress, [[sql, []]]));
    },
  };
}
