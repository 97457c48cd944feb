import pLimit from 'p-limit';

import { createEnvelopes } from './envelopes.js';
import { createFileSync } from './fileSync.js';
import { openProgress } from './progress.js';
import { createRecordSync } from './recordSync.js';

const LAST_SYNC = 'lastSyncAt';

/** When the server last took every change, in milliseconds, or null. */
export const loadLastSync = (vault) => vault.state.read(LAST_SYNC);

/**
 * Keeps one vault in step with one session's account. Records and files run apart, so that text
 * never waits for media. Each run does all that it can, then throws if something was refused.
 * A vault has one client at a time, since the client holds the highest stamp seen.
 * @param {import('../device/syncServer.js').SyncConnection} options.connection
 */
export async function openSyncClient({ vault, cipher, clock, connection, syncKey, sessionId }) {
  const envelopes = await createEnvelopes(cipher, syncKey);
  const progress = await openProgress(vault.replica, sessionId);
  const syncRecords = createRecordSync({ vault, connection, envelopes });
  const syncFiles = createFileSync({ vault, connection });
  let hasSwept = false;

  function oneAtATime(work) {
    const inTurn = pLimit(1);
    return (signal) =>
      inTurn(async () => {
        const { refusal } = await progress.inRound(signal, work);
        if (refusal) throw refusal;
      });
  }

  return {
    syncRecords: oneAtATime(async (round) => {
      const { refusal } = await syncRecords(round);
      if (!refusal) await round.advance({ seen: 0 }, () => vault.state.write(LAST_SYNC, clock.now().getTime()));
      if (!hasSwept) await vault.media.sweep({ isCaughtUp: true });
      hasSwept = true;
      return { refusal };
    }),

    syncFiles: oneAtATime(syncFiles),

    /** The account's use of space, and its phones by name. One that never showed the key has none. */
    async describeAccount() {
      const { sessions, ...space } = await connection.account();
      const named = async ({ label, ...session }) => ({
        ...session,
        name: await envelopes.openLabel(label),
        isThisPhone: session.id === sessionId,
      });
      return { ...space, phones: await Promise.all(sessions.map(named)) };
    },

    signOutPhone: (id) => connection.signOut(id),
  };
}
