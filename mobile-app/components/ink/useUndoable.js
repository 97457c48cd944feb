import { useState } from 'react';

/** A `value` whose every `set` can be undone and redone. `onChange` hears each new value. */
export function useUndoable(firstValue, onChange) {
  const [{ steps, at }, setHistory] = useState({ steps: [firstValue], at: 0 });

  function goTo(history) {
    setHistory(history);
    onChange?.(history.steps[history.at]);
  }

  return {
    value: steps[at],
    set: (value) => goTo({ steps: [...steps.slice(0, at + 1), value], at: at + 1 }),
    canUndo: at > 0,
    canRedo: at < steps.length - 1,
    undo: () => goTo({ steps, at: at - 1 }),
    redo: () => goTo({ steps, at: at + 1 }),
  };
}
