import { useEffect, useState } from 'react';

import { createSaveQueue } from '../utils/saveQueue.js';
import { useAppState } from './useAppState.js';
import { useFailureMessage } from './useFailureMessage.js';
import { useLatest } from './useLatest.js';
import { useDiscardQuestion, useLeaveGuard } from './useLeaveGuard.js';

/**
 * For a screen with no Save button. Call `touch()` after each change, and `save()` runs within a
 * second, and at once when the app or the screen is left. A failure is shown and tried again, and
 * leaving with something unsaved asks first. It is the screen's leave guard.
 *
 * @param {() => Promise} save Stores the newest state. It never runs twice at once.
 * @param {object} [options]
 * @param {() => Promise} [options.collect] Fetches changes that are still on their way, such as a
 *   web view's last keystrokes, before `flush` and before leaving.
 * @param {() => Promise} [options.onLeave] Runs as the screen closes, once all is stored.
 * @returns {{ touch: Function, flush: () => Promise<boolean>, status: 'idle' | 'saving' | 'saved' | 'failed' }}
 */
export function useAutosave(save, { collect, onLeave } = {}) {
  const showFailure = useFailureMessage();
  const askToDiscard = useDiscardQuestion();
  const [status, setStatus] = useState('idle');

  const saveNewest = useLatest(save);
  const onStatus = useLatest((next, error) => {
    setStatus(next);
    if (error) showFailure(error);
  });
  const [queue] = useState(() => createSaveQueue({ save: saveNewest, onStatus }));

  const flush = useLatest(async () => {
    // What is already here is stored first, in case the app is suspended before the rest arrives.
    await Promise.allSettled([queue.flush(), collect?.()]);
    return queue.flush();
  });

  useAppState((state) => state !== 'active' && flush());
  // The lock takes the screen down without asking.
  useEffect(() => () => void queue.flush().then((isStored) => isStored || queue.drop()), [queue]);

  useLeaveGuard(async () => {
    if (await flush()) {
      await Promise.resolve(onLeave?.()).catch(showFailure);
      return true;
    }
    const mayDiscard = await askToDiscard();
    if (mayDiscard) queue.drop();
    return mayDiscard;
  });

  return { touch: queue.touch, flush, status };
}
