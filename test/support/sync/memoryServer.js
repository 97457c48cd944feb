import { randomInt, randomUUID } from 'node:crypto';

import { LIMITS } from '../../../backend/limits.js';
import { SyncTrouble } from '../../../mobile-app/services/sync/trouble.js';
import { sortBy, sumBy } from '../../../mobile-app/utils/collections.js';
import { pause } from '../../../mobile-app/utils/pause.js';

function refuse(reason) {
  throw new SyncTrouble(reason);
}

const fileIdOf = (chunkId) => chunkId.split('.')[0];
const copyOf = (map, copyValue) => new Map([...map].map(([key, value]) => [key, copyValue(value)]));

const copyOfState = ({ accounts, sessions }) => ({
  accounts: copyOf(accounts, (account) => ({
    ...account,
    stamps: new Set(account.stamps),
    records: new Map(account.records),
    chunks: new Map(account.chunks),
  })),
  sessions: copyOf(sessions, (session) => ({ ...session })),
});

const usedBytesOf = ({ records, chunks }) =>
  sumBy([...records.values()], ({ ciphertext }) => ciphertext.length) +
  sumBy([...chunks.values()], ({ length }) => length);

/**
 * A sync server in memory, which passes the same contract tests as the real one. Set `faults` to
 * delay every call, to fail it (`failWith: 'signedOut'` is a 401), or to lose its reply.
 */
export function createMemoryServer(options = {}) {
  const limits = { ...LIMITS, ...options.limits };
  const faults = { delayMs: 0, failWith: null, losesReply: () => false };
  const codes = new Map();
  const unusedCodes = new Set();
  let state = { accounts: new Map(), sessions: new Map() };
  // Like a clock, it runs on through a restore.
  let time = 0;

  const redeem = (email, code) =>
    unusedCodes.has(email) && codes.get(email) === code ? unusedCodes.delete(email) : refuse('wrongCode');
  const hasRoom = (account, bytes) => bytes <= 0 || usedBytesOf(account) + bytes <= limits.accountBytes;
  const endSessions = (matches) =>
    state.sessions.forEach((session, token) => matches(session) && state.sessions.delete(token));

  function nextStamp(account) {
    time += 1;
    account.stamps.add(time);
    return (account.lastStamp = time);
  }

  function store(account, { baseStamp, ...record }) {
    const held = account.records.get(record.id);
    if (record.ciphertext.length > limits.recordBytes) return { status: 'tooLarge' };
    const isNext = baseStamp === undefined ? record.updatedAt > held?.updatedAt : baseStamp === held?.stamp;
    if (held && !isNext) return { status: 'conflict', record: held };
    const growth = record.deleted && held ? 0 : record.ciphertext.length - (held?.ciphertext.length ?? 0);
    if (!hasRoom(account, growth)) return { status: 'full' };

    account.records.set(record.id, { ...record, stamp: nextStamp(account) });
    if (record.deleted) account.chunks.forEach((_, id) => fileIdOf(id) === record.id && account.chunks.delete(id));
    return { status: 'accepted', stamp: account.lastStamp };
  }

  function callsOf(token) {
    const signedIn = () => state.sessions.get(token) ?? refuse('signedOut');

    function withData({ seen = 0 } = {}, answer) {
      const session = signedIn();
      if (!session.hasKey) refuse('signedOut');
      const account = state.accounts.get(session.email);
      return account.stamps.has(seen) ? answer(account) : refuse('restored');
    }

    return {
      requestCode(email) {
        codes.set(email, String(randomInt(1e7, 1e8)));
        unusedCodes.add(email);
      },

      signIn(email, code) {
        redeem(email, code);
        if (!state.accounts.has(email)) {
          state.accounts.set(email, {
            id: randomUUID(),
            email,
            lastStamp: 0,
            stamps: new Set([0]),
            records: new Map(),
            chunks: new Map(),
          });
        }
        const [newToken, id, account] = [randomUUID(), randomUUID(), state.accounts.get(email)];
        state.sessions.set(newToken, { id, email, label: '' });
        return { token: newToken, sessionId: id, accountId: account.id, hasKey: Boolean(account.proof) };
      },

      proveKey(proof, label) {
        if ((state.accounts.get(signedIn().email).proof ??= proof) !== proof) refuse('wrongKey');
        Object.assign(signedIn(), { hasKey: true, label });
      },

      account: () =>
        withData({}, (account) => ({
          usedBytes: usedBytesOf(account),
          maxBytes: limits.accountBytes,
          sessions: [...state.sessions.values()]
            .filter(({ email }) => email === account.email)
            .map(({ id, label }) => ({ id, label, lastSeenAt: Date.now() })),
        })),

      signOut(id) {
        const email = id ? withData({}, (account) => account.email) : signedIn().email;
        const ending = id ?? signedIn().id;
        endSessions((session) => session.email === email && session.id === ending);
      },

      deleteAccount(code) {
        const { email } = signedIn();
        redeem(email, code);
        state.accounts.delete(email);
        endSessions((session) => session.email === email);
      },

      push: (records, call) =>
        withData(call, (account) => ({
          stampBefore: account.lastStamp,
          results: records.map((record) => ({ id: record.id, ...store(account, record) })),
          stamp: account.lastStamp,
        })),

      pull: (since, call) =>
        withData(call, (account) => {
          const waiting = sortBy(
            [...account.records.values()].filter(({ stamp }) => stamp > since),
            ({ stamp }) => stamp,
          );
          const records = waiting.slice(0, limits.recordsPerPage).slice(0, call?.limit);
          const hasMore = records.length < waiting.length;
          return {
            records,
            hasMore,
            cursor: hasMore ? records.at(-1).stamp : account.lastStamp,
            stamp: account.lastStamp,
          };
        }),

      listMedia: (fileIds, call) =>
        withData(call, ({ chunks, lastStamp }) => ({
          ids: [...chunks.keys()].filter((id) => fileIds.includes(fileIdOf(id))),
          stamp: lastStamp,
        })),

      putMedia: (id, bytes, call) =>
        withData(call, (account) => {
          if (account.records.get(fileIdOf(id))?.deleted) return null;
          if (!hasRoom(account, bytes.length - (account.chunks.get(id)?.length ?? 0))) refuse('full');
          account.chunks.set(id, bytes.slice());
          return { stamp: nextStamp(account) };
        }),

      getMedia: (id, call) => withData(call, ({ chunks }) => chunks.get(id) ?? null),
    };
  }

  const withFaults =
    (call) =>
    async (...parameters) => {
      if (faults.delayMs) await pause(faults.delayMs);
      if (faults.failWith) refuse(faults.failWith);
      const reply = call(...parameters);
      return faults.losesReply() ? refuse('slow') : reply;
    };

  return {
    faults,
    codeFor: (email) => codes.get(email),
    connect: ({ token } = {}) =>
      Object.fromEntries(Object.entries(callsOf(token)).map(([name, call]) => [name, withFaults(call)])),

    /** @returns {Promise<() => void>} Puts the server back as it is now. */
    async dump() {
      const dumped = copyOfState(state);
      return () => void (state = copyOfState(dumped));
    },

    async stop() {},
  };
}
