import { createListeners } from '../../mobile-app/utils/listeners.js';

/** A value that the panel and tests can turn. With a `name`, it survives a reload. */
export function createKnob(initial, name) {
  const listeners = createListeners();
  const kept = name && localStorage.getItem(`standIn.${name}`);
  let value = kept ? JSON.parse(kept) : initial;
  return {
    subscribe: listeners.subscribe,
    get: () => value,
    set(next) {
      value = next;
      if (name) localStorage.setItem(`standIn.${name}`, JSON.stringify(next));
      listeners.tell(next);
    },
  };
}
