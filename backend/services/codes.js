import { createHmac, randomInt } from 'node:crypto';

import { literal, Op } from 'sequelize';

import { Refusal } from '../refusals.js';

const CODE_DIGITS = 8;
const MINUTE_MS = 60_000;

const COUNT_A_SEND = `
  INSERT INTO send_counts AS kept VALUES ($1, 1, now() + interval '1 hour')
  ON CONFLICT (key_hash) DO UPDATE SET
    count = CASE WHEN kept.expires_at > now() THEN kept.count + 1 ELSE 1 END,
    expires_at = CASE WHEN kept.expires_at > now() THEN kept.expires_at ELSE excluded.expires_at END
  RETURNING count`;

/**
 * The one way that a code leaves the server: by mail, or by SMS.
 * @typedef {{ send: (message: { to: string, code: string, minutes: number }) => Promise }} CodeSender
 */

/** Codes that show a person can read what is sent to an address. */
export function createCodes({ database: { sequelize, Code, SendCount }, limits, codeSecret, sender }) {
  const keyedHash = (...parts) => createHmac('sha256', codeSecret).update(JSON.stringify(parts)).digest('hex');

  async function countSend(kind, who, limit) {
    const [[{ count }]] = await sequelize.query(COUNT_A_SEND, { bind: [keyedHash(kind, who)] });
    if (count > limit) throw new Refusal('tooManyCodes');
  }

  return {
    /** A new code replaces the one before it. */
    async send(address, client) {
      await countSend('client', client, limits.hourlyCodesPerClient);
      await countSend('address', address, limits.hourlyCodesPerAddress);
      const code = String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, '0');
      await Code.upsert({
        addressHash: keyedHash('address', address),
        codeHash: keyedHash('code', address, code),
        tries: 0,
        expiresAt: new Date(Date.now() + limits.codeMinutes * MINUTE_MS),
      });
      await sender.send({ to: address, code, minutes: limits.codeMinutes }).catch((cause) => {
        throw new Refusal('codeNotSent', { cause });
      });
    },

    /** A try is taken before the code is looked at, in one statement, so parallel guesses gain nothing. */
    async redeem(address, code) {
      const addressHash = keyedHash('address', address);
      const [hasTry] = await Code.update(
        { tries: literal('tries + 1') },
        { where: { addressHash, tries: { [Op.lt]: limits.triesPerCode }, expiresAt: { [Op.gt]: new Date() } } },
      );
      const isRight =
        hasTry && (await Code.destroy({ where: { addressHash, codeHash: keyedHash('code', address, code) } }));
      if (!isRight) throw new Refusal('wrongCode');
    },

    async removeExpired() {
      for (const model of [Code, SendCount]) await model.destroy({ where: { expiresAt: { [Op.lt]: new Date() } } });
    },
  };
}
