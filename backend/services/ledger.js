import { Op } from 'sequelize';

import { Refusal } from '../refusals.js';

/** What a row costs an account beside its content, so that empty ones are not free. */
const ROW_BYTES = 200;
const HISTORY_MICROSECONDS = 90 * 24 * 60 * 60 * 1e6;

export const sizeOf = (content) => content.length + ROW_BYTES;

/** A phone that has been away for longer than this history reaches merely compares everything again. */
async function addToHistory({ Stamp }, { id: accountId, lastStamp }, stampBefore, transaction) {
  await Stamp.create({ accountId, stamp: lastStamp }, { returning: false, transaction });
  const oldestKept = Math.min(stampBefore, lastStamp - HISTORY_MICROSECONDS);
  await Stamp.destroy({ where: { accountId, stamp: { [Op.lt]: oldestKept } }, transaction });
}

/**
 * Runs a write with the account's row locked. Stamps are issued under that lock, so they become
 * visible in rising order and a reader never steps over one that has yet to commit.
 * @returns {Promise<object>} What `write` returns, with the account's last `stamp` and the one before this write.
 */
export const writeToAccount = (database, session, limits, write) =>
  database.sequelize.transaction(async (transaction) => {
    const account = await database.Account.findByPk(session.accountId, {
      lock: transaction.LOCK.NO_KEY_UPDATE,
      transaction,
    });
    if (!account) throw new Refusal('signedOut');
    const stampBefore = account.lastStamp;

    const result = await write({
      transaction,
      nextStamp: () => (account.lastStamp = Math.max(account.lastStamp + 1, Date.now() * 1000)),
      /** False when the account has no room. Shrinking always succeeds. */
      grow(bytes) {
        const fits = bytes <= 0 || account.usedBytes + bytes <= limits.accountBytes;
        if (fits) account.usedBytes += bytes;
        return fits;
      },
    });

    await account.save({ transaction });
    if (account.lastStamp > stampBefore) await addToHistory(database, account, stampBefore, transaction);
    return { ...result, stampBefore, stamp: account.lastStamp };
  });
