import pLimit from 'p-limit';
import { useRef, useState } from 'react';

import { useAction } from '../../../hooks/index.js';

/**
 * `record(work)` runs a write to the vault and gives its result. `undo` and `redo` are null when there is
 * nothing to do. They all take turns, so Undo just after a stroke takes back that stroke.
 */
export function useHistory() {
  const act = useAction();
  const [inTurn] = useState(() => pLimit(1));
  const writes = useRef({ done: [], undone: [] });
  const [counts, setCounts] = useState({ done: 0, undone: 0 });

  async function step(work) {
    const { done, undone } = writes.current;
    const { value } = await act(() => inTurn(work, done, undone));
    setCounts({ done: done.length, undone: undone.length });
    return value;
  }

  // Undoing a write gives the write that does it again.
  async function travel(from, to) {
    if (from.length === 0) return;
    to.push(await from.at(-1).undo());
    from.pop();
  }

  return {
    record: (work) =>
      step(async (done, undone) => {
        done.push(await work());
        undone.length = 0;
        return done.at(-1).result;
      }),
    undo: counts.done > 0 ? () => step(travel) : null,
    redo: counts.undone > 0 ? () => step((done, undone) => travel(undone, done)) : null,
  };
}
