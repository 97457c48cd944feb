export function createListeners() {
  const listeners = new Set();
  return {
    /** @returns {() => void} Stops listening. */
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    tell(event) {
      for (const listener of [...listeners]) listener(event);
    },
  };
}
