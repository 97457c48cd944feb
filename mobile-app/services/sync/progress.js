import pLimit from 'p-limit';

import { stopIfCancelled } from '../../utils/errors.js';
import { SyncTrouble } from './trouble.js';

/**
 * How far one session has got: `cursor` is where the next pull starts, and `seen` is the highest
 * stamp that the server has given it.
 *
 * @typedef {object} Round One spell of work, which a cancel or a server's restore ends.
 * @property {() => number} cursor
 * @property {() => { seen: number, signal?: AbortSignal }} options For each call to the server.
 * @property {(reached: { cursor?, seen }, store?: (progress) => Promise) => Promise} advance
 *   `store` commits the new progress together with what was learnt.
 */
export async function openProgress(replica, sessionId) {
  const inTurn = pLimit(1);
  let current = await replica.progress();
  let restarts = 0;

  async function startAfresh() {
    const blank = { sessionId, cursor: 0, seen: 0 };
    await replica.startAfresh(blank);
    current = blank;
    restarts += 1;
  }

  async function attempt(signal, work) {
    const restartsBefore = restarts;
    const advance = ({ cursor = 0, seen }, store) =>
      inTurn(async () => {
        stopIfCancelled(signal);
        if (restarts !== restartsBefore) throw new SyncTrouble('restored');
        const next = { sessionId, cursor: Math.max(current.cursor, cursor), seen: Math.max(current.seen, seen) };
        const result = await store?.(next);
        current = next;
        return result;
      });
    try {
      return await work({ cursor: () => current.cursor, options: () => ({ seen: current.seen, signal }), advance });
    } catch (error) {
      if (error.reason === 'restored') await inTurn(() => restarts === restartsBefore && startAfresh());
      throw error;
    }
  }

  // What an earlier session knew may be of another account, or of this one before a restore.
  if (current?.sessionId !== sessionId) await startAfresh();

  return {
    /** Runs `work(round)`, and again from nothing if the server turns out to have been restored. */
    inRound: (signal, work) =>
      attempt(signal, work).catch((error) =>
        error.reason === 'restored' ? attempt(signal, work) : Promise.reject(error),
      ),
  };
}
