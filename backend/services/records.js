import { Op } from 'sequelize';

import { sizeOf, writeToAccount } from './ledger.js';

const SENT_FIELDS = ['id', 'type', 'updatedAt', 'deleted', 'ciphertext', 'stamp'];
const REPLACED_FIELDS = ['type', 'updatedAt', 'deleted', 'ciphertext', 'stamp', 'size'];
const FREE_TOMBSTONE_BYTES = 2048;

/** A record that names a stamp replaces only that version. One that names none must be the later. */
function mayReplace(held, { baseStamp, updatedAt }) {
  return !held || (baseStamp === undefined ? updatedAt > held.updatedAt : baseStamp === held.stamp);
}

/** A small tombstone never costs more than the record did, so a full account can always delete. */
function chargeFor({ ciphertext, deleted }, held) {
  const size = sizeOf(ciphertext);
  return deleted && held && size <= FREE_TOMBSTONE_BYTES ? Math.min(size, held.size) : size;
}

export function createRecords({ database, limits }) {
  const { Record, Stamp, Chunk } = database;

  /** As many rows as fit in one reply, and always the first. */
  function onePage(rows) {
    let bytes = 0;
    return rows
      .slice(0, limits.recordsPerPage)
      .filter(({ size }, index) => (bytes += size) <= limits.pageBytes || index === 0);
  }

  async function findById(accountId, records, attributes, transaction) {
    if (records.length === 0) return new Map();
    const where = { accountId, id: records.map(({ id }) => id) };
    const rows = await Record.findAll({ attributes, where, raw: true, transaction });
    return new Map(rows.map((row) => [row.id, row]));
  }

  function judge(record, held, { grow, nextStamp }) {
    if (record.ciphertext.length > limits.recordBytes) return { status: 'tooLarge' };
    if (!mayReplace(held, record)) return { status: 'conflict' };
    const size = chargeFor(record, held);
    return grow(size - (held?.size ?? 0)) ? { status: 'accepted', stamp: nextStamp(), size } : { status: 'full' };
  }

  /** A file goes in the same transaction as its record, so no phone can see one without the other. */
  async function removeFiles(accountId, tombstones, { grow, transaction }) {
    if (tombstones.length === 0) return;
    const where = { accountId, fileId: tombstones.map(({ id }) => id) };
    grow(-(await Chunk.sum('size', { where, transaction })));
    await Chunk.destroy({ where, transaction });
  }

  return {
    push: (session, records) =>
      writeToAccount(database, session, limits, async (ledger) => {
        const { accountId } = session;
        const { transaction } = ledger;
        const held = await findById(accountId, records, ['id', 'stamp', 'updatedAt', 'size'], transaction);
        const judged = records.map((record) => ({
          ...record,
          accountId,
          ...judge(record, held.get(record.id), ledger),
        }));

        const accepted = judged.filter(({ status }) => status === 'accepted');
        await Record.bulkCreate(accepted, { updateOnDuplicate: REPLACED_FIELDS, returning: false, transaction });
        await removeFiles(
          accountId,
          accepted.filter(({ deleted }) => deleted),
          ledger,
        );

        const clashing = judged.filter(({ status }) => status === 'conflict').map(({ id }) => held.get(id));
        const rivals = await findById(accountId, onePage(clashing), SENT_FIELDS, transaction);
        return { results: judged.map(({ id, status, stamp }) => ({ id, status, stamp, record: rivals.get(id) })) };
      }),

    hasIssued: async ({ id: accountId, lastStamp }, stamp) =>
      stamp === 0 || stamp === lastStamp || (await Stamp.count({ where: { accountId, stamp } })) > 0,

    /** `cursor` is the `since` of the next pull. */
    async pull(session, { since, limit }) {
      // Read with the session, before the rows: every stamp up to this one has committed.
      const { id: accountId, lastStamp } = session.account;
      const findUpTo = async (last, attributes, limit) => {
        const where = { accountId, stamp: { [Op.gt]: since, [Op.lte]: last } };
        return last > since ? Record.findAll({ attributes, where, order: ['stamp'], limit, raw: true }) : [];
      };

      const waiting = await findUpTo(lastStamp, ['stamp', 'size'], limits.recordsPerPage + 1);
      const page = onePage(waiting).slice(0, limit);
      const hasMore = page.length < waiting.length;
      const cursor = hasMore ? page.at(-1).stamp : lastStamp;
      return { records: await findUpTo(cursor, SENT_FIELDS), cursor, hasMore, stamp: lastStamp };
    },
  };
}
