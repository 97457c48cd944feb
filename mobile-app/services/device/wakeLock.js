import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

let holds = 0;

/** @typedef {{ hold: () => () => void }} WakeLock `hold` keeps the screen on until what it returns is called. */
export const wakeLock = {
  hold() {
    const tag = `job ${(holds += 1)}`;
    // Android rejects while the app has no window, and the work goes on regardless.
    activateKeepAwakeAsync(tag).catch(() => {});
    return () => void deactivateKeepAwake(tag).catch(() => {});
  },
};
