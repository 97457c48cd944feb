const SAVE_WITHIN_MS = 700;
const RETRY_MS = 3000;

/**
 * Runs `save` soon after each change, one run at a time, and again until it succeeds.
 * The wait is counted from the first change, so a person who never pauses is saved all the same.
 * @param {{ save: () => Promise, onStatus: (status: 'saving' | 'saved' | 'failed', error?: Error) => void }} options
 */
export function createSaveQueue({ save, onStatus }) {
  let isDirty = false;
  let hasFailed = false;
  let timer = null;
  let lastRun = Promise.resolve(true);

  function stopTimer() {
    clearTimeout(timer);
    timer = null;
  }

  async function run() {
    if (!isDirty) return true;
    stopTimer();
    isDirty = false;
    try {
      await save();
      hasFailed = false;
      onStatus(isDirty ? 'saving' : 'saved');
      return true;
    } catch (error) {
      isDirty = true;
      timer ??= setTimeout(flush, RETRY_MS);
      if (!hasFailed) onStatus('failed', error);
      hasFailed = true;
      return false;
    }
  }

  const flush = () => (lastRun = lastRun.then(run));

  return {
    /** Saves now, and says whether everything is stored. */
    flush,
    touch() {
      isDirty = true;
      timer ??= setTimeout(flush, SAVE_WITHIN_MS);
      if (!hasFailed) onStatus('saving');
    },
    /** Gives up on what is not stored yet. */
    drop() {
      isDirty = false;
      stopTimer();
    },
  };
}
