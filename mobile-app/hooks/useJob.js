import { useEffect, useRef, useState } from 'react';

import { useDevice } from '../context/DeviceProvider.jsx';
import { useAction } from './useAction.js';

/**
 * Work that can take over a second. Show it with `<JobProgress job />` or `<JobSheet job />`.
 * `run(({ signal, onProgress }) => ..., doneMessage?)` is `act`, and ignores a second tap.
 * `onProgress(fraction, label?)` moves the bar. Leaving the screen cancels the job.
 */
export function useJob() {
  const { wakeLock } = useDevice();
  const act = useAction();
  const controller = useRef(null);
  const [progress, setProgress] = useState(null);

  const isRunning = progress !== null;

  useEffect(() => () => controller.current?.abort(), []);
  // A phone that went to sleep would suspend the work part way.
  useEffect(() => (isRunning ? wakeLock.hold() : undefined), [isRunning, wakeLock]);

  function onProgress(exact, label) {
    const fraction = Math.floor(exact * 100) / 100;
    setProgress((last) => (!last || (last.fraction === fraction && last.label === label) ? last : { fraction, label }));
  }

  async function run(work, doneMessage) {
    if (controller.current) return { ok: false };
    controller.current = new AbortController();
    const { signal } = controller.current;
    setProgress({ fraction: 0 });
    const outcome = await act(() => work({ signal, onProgress }), doneMessage);
    controller.current = null;
    setProgress(null);
    return outcome;
  }

  return { run, cancel: () => controller.current?.abort(), isRunning, ...progress };
}
