import { createListeners } from '../../mobile-app/utils/listeners.js';

/** Taps from outside the app. As on a phone, one that comes before the app listens is kept for it. */
export function createTaps() {
  const listeners = createListeners();
  let waiting = null;
  return {
    tap(target) {
      waiting = target;
      listeners.tell();
    },
    onOpen(listener) {
      function hear() {
        const target = waiting;
        waiting = null;
        if (target) listener(target);
      }
      hear();
      return listeners.subscribe(hear);
    },
  };
}
