export const FAILURES_BEFORE_WAIT = 5;
export const WAIT_SECONDS = 30;
export const DELAY_MINUTES = [0, 1, 5, 15, 60];

// Someone can walk away from an open picker, so our own excursions are forgiven only this long.
const EXCURSION_MINUTES = 15;
const MINUTE_MS = 60_000;

export const LOCK_OFF = { isOn: false, delayMin: 0, failures: 0 };

/** Whether the app locks after this long in the background. A clock that was set back locks it. */
export function locksAfter(awayMs, { delayMin, wasExcursion }) {
  const allowedMin = wasExcursion ? Math.max(delayMin, EXCURSION_MINUTES) : delayMin;
  return awayMs < 0 || awayMs >= allowedMin * MINUTE_MS;
}
