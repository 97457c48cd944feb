import pLimit from 'p-limit';

import { inBatches } from '../utils/collections.js';
import { pause } from '../utils/pause.js';
import { trackingReads } from './vault/readTracker.js';

// Long enough for a save to paint and its sheet to slide away.
const SETTLE_MS = 400;
const BATCH_SIZE = 100;

/**
 * Keeps something outside the vault in step with it. `work(vault, signal)` runs a moment after
 * each write to a record type that it read, one run at a time. A failed run waits for the next.
 */
export function startUpkeep({ vault, appState, work, onError }) {
  const typesRead = new Set();
  const inTurn = pLimit(1);
  const stopping = new AbortController();
  const { signal } = stopping;
  let timer = null;

  function runNow() {
    clearTimeout(timer);
    timer = null;
    if (inTurn.pendingCount > 0) return;
    inTurn(() => !signal.aborted && work(trackingReads(vault, typesRead), signal)).catch(
      (error) => !signal.aborted && onError(error),
    );
  }

  function runSoon() {
    clearTimeout(timer);
    // Timers sleep while the app is in the background.
    if (appState.current() === 'background') runNow();
    else timer = setTimeout(runNow, SETTLE_MS);
  }

  const subscriptions = [
    vault.subscribe(({ types }) => [...types].some((type) => typesRead.has(type)) && runSoon()),
    // On coming back, the time zone or a permission may be different.
    appState.subscribe((state) => (state === 'active' ? runSoon() : timer !== null && runNow())),
  ];

  return {
    runSoon,
    stop() {
      stopping.abort();
      clearTimeout(timer);
      subscriptions.forEach((unsubscribe) => unsubscribe());
    },
  };
}

/** `flatMap` that lets the screen answer a touch between batches. A short list never waits. */
export async function flatMapGently(items, expand) {
  const results = [];
  for (const [index, batch] of inBatches(items, BATCH_SIZE).entries()) {
    if (index > 0) await pause();
    results.push(batch.flatMap(expand));
  }
  return results.flat();
}
