import { followTimeZone } from '../../utils/dates/index.js';
import { appState } from './appState.js';
import { locale } from './locale.js';

const CHECK_MS = 60_000;

/** Hermes keeps a Date in the time zone that it started in, so once the phone leaves that, we work out local time. */
export function watchForTravel() {
  const zoneAtLaunch = locale.timeZone();
  let lastZone = zoneAtLaunch;

  function check() {
    const zone = locale.timeZone();
    if (zone === lastZone) return;
    lastZone = zone;
    try {
      followTimeZone(zone === zoneAtLaunch ? null : zone);
    } catch {
      // Intl does not know every zone by the name that a phone gives it.
      followTimeZone(null);
    }
  }

  appState.subscribe(check);
  setInterval(check, CHECK_MS);
}
