import { createListeners } from '../../../utils/listeners.js';

/** State that lives outside React, in the shape that `useSyncExternalStore` reads. */
export function createWatchedState(initial) {
  const { subscribe, tell } = createListeners();
  let state = initial;
  return {
    subscribe,
    current: () => state,
    change(fields) {
      if (Object.entries(fields).every(([name, value]) => state[name] === value)) return;
      state = { ...state, ...fields };
      tell();
    },
  };
}
