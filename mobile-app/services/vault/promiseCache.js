import { LRUCache } from 'lru-cache';

/** Keeps loads, finished or under way, and forgets those that fail. */
export function createPromiseCache(max) {
  const cache = new LRUCache({ max });

  function keep(key, promise) {
    cache.set(key, promise);
    promise.catch(() => cache.peek(key) === promise && cache.delete(key));
    return promise;
  }

  return {
    load: (key, load) => cache.get(key) ?? keep(key, load()),
    /** A load under way may or may not have seen the change, so `revise` must be safe to repeat. */
    revise(key, revise) {
      if (cache.has(key)) keep(key, cache.get(key).then(revise));
    },
    forget: (key) => cache.delete(key),
    clear: () => cache.clear(),
  };
}
