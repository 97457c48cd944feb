import { Refusal } from '../refusals.js';
import { sizeOf, writeToAccount } from './ledger.js';

/** Encrypted chunks of files, each addressed by `{ fileId, index }`. */
export function createMedia({ database, limits }) {
  const { Account, Record, Chunk } = database;

  return {
    put: (session, chunk, bytes) =>
      writeToAccount(database, session, limits, async ({ transaction, grow, nextStamp }) => {
        const { accountId } = session;
        const isDeleted = await Record.count({ where: { accountId, id: chunk.fileId, deleted: true }, transaction });
        if (isDeleted) throw new Refusal('deleted');

        const held = await Chunk.findOne({ attributes: ['size'], where: { accountId, ...chunk }, transaction });
        const size = sizeOf(bytes);
        if (!grow(size - (held?.size ?? 0))) throw new Refusal('full');
        await Chunk.upsert({ accountId, ...chunk, size, bytes }, { returning: false, transaction });
        // An upload takes a stamp too, so that a phone notices when a restore has lost it.
        nextStamp();
      }),

    async get({ accountId }, chunk) {
      const held = await Chunk.findOne({ attributes: ['bytes'], where: { accountId, ...chunk }, raw: true });
      if (!held) throw new Refusal('notFound');
      return held.bytes;
    },

    /** The ids of the chunks that are held of these files, so that a transfer can resume. */
    async list(session, fileIds) {
      const where = { accountId: session.accountId, fileId: fileIds };
      const rows = await Chunk.findAll({ attributes: ['fileId', 'index'], where, raw: true });
      // Read after the chunks, so that it covers each of them.
      const account = await Account.findByPk(session.accountId);
      if (!account) throw new Refusal('signedOut');
      return { ids: rows.map(({ fileId, index }) => `${fileId}.${index}`), stamp: account.lastStamp };
    },
  };
}
