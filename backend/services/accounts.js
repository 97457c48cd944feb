import { createHash, randomBytes } from 'node:crypto';

import { Op } from 'sequelize';

import { Refusal } from '../refusals.js';

const TOKEN_BYTES = 32;
const DAY_MS = 24 * 60 * 60 * 1000;
const NOTE_SEEN_EVERY_MS = 5 * 60 * 1000;

// Tokens and proofs are long and random, so a plain hash cannot be searched backwards.
const hashOf = (secret) => createHash('sha256').update(secret).digest('hex');

/**
 * Accounts, and the sessions of the phones that are signed in to them.
 * @param {string[]} [options.allowedEmails] The addresses and "@domains" that may make one. Without it, all may.
 */
export function createAccounts({ database: { Account, Session }, limits, allowedEmails }) {
  const idleBefore = () => new Date(Date.now() - limits.idleSessionDays * DAY_MS);
  const inUse = () => ({ lastSeenAt: { [Op.gt]: idleBefore() } });

  const maySignUp = (email) =>
    !allowedEmails || [email, email.slice(email.lastIndexOf('@'))].some((entry) => allowedEmails.includes(entry));

  return {
    /** The first sign-in makes the account. It takes a code, so nobody learns who else is allowed. */
    async signIn(email) {
      const where = { email };
      const [account] = await (maySignUp(email) ? Account.findCreateFind({ where }) : Account.findAll({ where }));
      if (!account) throw new Refusal('notInvited');
      const token = randomBytes(TOKEN_BYTES).toString('base64url');
      const session = await Session.create({ accountId: account.id, tokenHash: hashOf(token) });
      return { token, sessionId: session.id, accountId: account.id, hasKey: Boolean(account.proofHash) };
    },

    async sessionOf(token) {
      const session = await Session.findOne({ where: { tokenHash: hashOf(token), ...inUse() }, include: Account });
      if (session && Date.now() - session.lastSeenAt > NOTE_SEEN_EVERY_MS)
        await session.update({ lastSeenAt: new Date() });
      return session;
    },

    /** The first proof sets the account's sync key, and every later one must match it. */
    async proveKey(session, { proof, label }) {
      const proofHash = hashOf(proof);
      const [fits] = await Account.update(
        { proofHash },
        { where: { id: session.accountId, [Op.or]: [{ proofHash }, { proofHash: null }] } },
      );
      if (!fits) throw new Refusal('wrongKey');
      await session.update({ hasKey: true, label });
    },

    async describe({ id: accountId, usedBytes }) {
      const sessions = await Session.findAll({ where: { accountId, ...inUse() }, order: [['lastSeenAt', 'DESC']] });
      return {
        usedBytes,
        maxBytes: limits.accountBytes,
        sessions: sessions.map(({ id, label, lastSeenAt }) => ({ id, label, lastSeenAt: lastSeenAt.getTime() })),
      };
    },

    signOut: (account, id) => Session.destroy({ where: { accountId: account.id, id } }),

    /** Its sessions, records and chunks go with it. */
    remove: ({ id }) => Account.destroy({ where: { id } }),

    removeIdleSessions: () => Session.destroy({ where: { lastSeenAt: { [Op.lte]: idleBefore() } } }),
  };
}
