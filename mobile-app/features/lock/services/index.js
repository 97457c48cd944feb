import { createListeners } from '../../../utils/listeners.js';
import { pause } from '../../../utils/pause.js';
import { FAILURES_BEFORE_WAIT, LOCK_OFF, locksAfter, WAIT_SECONDS } from '../model/index.js';

// In the key store, since it is needed before the vault opens and no backup may carry it.
export const LOCK = 'lock';

/**
 * The lock's state and rules. `current()` is `{ isOn, delayMin, failures, isLocked, isAway, waitSeconds }`.
 * `isAway` holds from leaving the app until it is known whether coming back locks it.
 */
export async function openLock({ keyStore, authenticator, excursions, clock }) {
  const listeners = createListeners();
  const kept = JSON.parse(await keyStore.get(LOCK)) ?? LOCK_OFF;
  let state = { ...kept, isLocked: kept.isOn, isAway: false, waitSeconds: 0 };
  let departure = null;
  let asking = null;

  function change(fields) {
    state = { ...state, ...fields };
    listeners.tell();
  }

  async function keep(fields) {
    const { isOn, delayMin, failures } = { ...state, ...fields };
    await keyStore.set(LOCK, JSON.stringify({ isOn, delayMin, failures }));
    change(fields);
  }

  // Counted in ticks, not by the clock, and from the top after a restart: neither can skip it.
  async function serveWait() {
    for (let waitSeconds = WAIT_SECONDS; waitSeconds > 0; waitSeconds -= 1) {
      change({ waitSeconds, isLocked: true });
      await pause(1000);
    }
    change({ waitSeconds: 0, failures: 0 });
    await keep({}).catch(() => {});
  }

  async function ask(reason) {
    const outcome = await authenticator.ask(reason);
    if (outcome === 'cancelled') return false;
    // With no passcode left on the phone nobody could ever pass, so "unprotected" lets its owner in.
    const failures = outcome === 'failed' ? state.failures + 1 : 0;
    if (failures !== state.failures) {
      change({ failures });
      await keep({}).catch(() => {});
    }
    if (failures >= FAILURES_BEFORE_WAIT) serveWait();
    return failures === 0;
  }

  /** True at once while the lock is off. */
  async function confirm(reason) {
    if (!state.isOn) return true;
    if (state.waitSeconds > 0) return false;
    asking ??= ask(reason).finally(() => (asking = null));
    return asking;
  }

  if (kept.failures >= FAILURES_BEFORE_WAIT) serveWait();

  return {
    subscribe: listeners.subscribe,
    current: () => state,
    confirm,
    /** A longer delay weakens the lock, so it takes the owner, as turning it off does. */
    async setDelay(delayMin, reason) {
      if (delayMin <= state.delayMin || (await confirm(reason))) await keep({ delayMin });
    },

    async unlock(reason) {
      if (await confirm(reason)) change({ isLocked: false });
    },

    /** @returns The authenticator's outcome. The lock comes on only if that is "passed". */
    async turnOn(reason) {
      const outcome = await authenticator.ask(reason);
      if (outcome === 'passed') await keep({ isOn: true, failures: 0 });
      return outcome;
    },

    async turnOff(reason) {
      if (await confirm(reason)) await keep({ isOn: false });
    },

    noteAppState(appState) {
      const now = clock.now().getTime();
      if (appState === 'background') departure ??= { at: now, wasExcursion: excursions.isUnderWay() };
      if (departure && state.isOn && locksAfter(now - departure.at, { ...state, ...departure }))
        change({ isLocked: true });
      if (appState === 'active') departure = null;
      change({ isAway: state.isOn && departure !== null && !departure.wasExcursion });
    },
  };
}
