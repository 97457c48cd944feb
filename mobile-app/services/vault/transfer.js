import { parkedType, planMerge, sortArrivals, wasDeletedSince } from './arrivals.js';
import { nextRevision } from './revisions.js';
import { AMONG_IDS, TRAVELS } from './tables.js';
import { changeBetween } from './transaction.js';

const PARKED = `type = '${parkedType.name}' AND deleted = 0`;

/** The whole vault going out to a backup, and a backup coming in. */
export function createTransfer(parts) {
  const { tables, reader, committer, summaries, types, typeNamed, editor, inWriteTurn } = parts;

  async function stagedOrStored(ids) {
    return new Map([...(await reader.revisions(ids)), ...(await reader.revisions(ids, 'staged'))]);
  }

  return {
    /** How many revisions `readAll` gives, and about how many bytes they take. */
    measure: () => tables.measure(`${TRAVELS} OR (${PARKED})`),

    hasChangesSince: async (time) =>
      (await tables.all(`SELECT 1 FROM records WHERE ${TRAVELS} AND updatedAt > ? LIMIT 1`, [time])).length > 0,

    /** How many records a newer release wrote that this one cannot use yet. */
    parkedCount: () => tables.count(PARKED),

    /**
     * Hands `take` every revision that travels, a batch at a time. Writes wait, so it is one moment's state.
     * @returns {Promise<{ unreadable: number }>}
     */
    readAll: (take) =>
      inWriteTurn(async () => {
        let unreadable = 0;
        for await (const rows of tables.pages(TRAVELS)) {
          const revisions = await reader.openRows(rows);
          unreadable += rows.length - revisions.length;
          await take(revisions);
        }
        for await (const rows of tables.pages(PARKED)) {
          await take((await reader.openRows(rows)).flatMap(({ fields }) => fields.revisions));
        }
        return { unreadable };
      }),

    /** Those of these revisions that this phone has deleted since. */
    async deletedSince(revisions) {
      const sql = `SELECT * FROM records WHERE deleted = 1 AND ${AMONG_IDS}`;
      const rows = await tables.all(sql, [JSON.stringify(revisions.map(({ id }) => id))]);
      const tombstones = new Map((await reader.openRows(rows)).map((tombstone) => [tombstone.id, tombstone]));
      const { usable } = sortArrivals(
        revisions.filter(({ id }) => tombstones.has(id)),
        types,
      );
      return usable.filter((revision) => wasDeletedSince(tombstones.get(revision.id), revision, typeNamed));
    },

    /**
     * Merges batches of revisions in one commit, with one batch in memory at a time.
     * @param {AsyncIterable<Revision[]>} batches If it throws, nothing changes.
     * @param {(fraction: number) => void} [options.onRebuilt] Follows the summaries, which are made after the commit.
     * @returns {Promise<{ changed: number }>}
     */
    async mergeAll(batches, { bringBack, onRebuilt }) {
      const changedTypes = new Set();
      let changed = 0;
      await inWriteTurn(() =>
        committer.commitStaged(async (stage) => {
          for await (const revisions of batches) {
            const { changes } = await planMerge(revisions, parts, { lookUp: stagedOrStored, bringBack });
            await stage(changes);
            changed += changes.filter(({ before, after }) => before || after).length;
            for (const { type } of changes) changedTypes.add(type);
          }
        }),
      );
      // Rebuilt now, while progress shows, or else by the first screen that wants them.
      for (const [index, type] of [...changedTypes].entries()) {
        await summaries.read(`${type}.count`).catch(() => {});
        onRebuilt?.((index + 1) / changedTypes.size);
      }
      return { changed };
    },

    /** Merges in whatever was parked and has since become usable, through an update of the app. */
    adoptParked: () =>
      inWriteTurn(async () => {
        for await (const rows of tables.pages(PARKED)) {
          const holders = await reader.openRows(rows);
          const ready = holders.filter(({ fields }) => sortArrivals(fields.revisions, types).strange.length === 0);
          const revisions = ready.flatMap(({ fields }) => fields.revisions);
          const { changes } = await planMerge(revisions, parts, { lookUp: reader.revisions });
          const emptied = ready.map((holder) =>
            changeBetween(holder, nextRevision(holder, { fields: {}, deleted: true }, editor), typeNamed),
          );
          await committer.commit([...changes, ...emptied]);
        }
      }),
  };
}
