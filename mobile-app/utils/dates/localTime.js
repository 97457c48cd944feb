import { makeDay } from './days.js';
import { dayOf, timeFromMinutes, wallClock } from './wallClock.js';
import { zonedClock } from './zonedClock.js';

const MINUTE_MS = 60_000;

let zone = null;

/** Hermes keeps the zone that it started in, so after a flight `Date` has to be told the new one. Null goes back to its own. */
export function followTimeZone(timeZone) {
  zone = timeZone && zonedClock(timeZone);
}

/** What the phone's clock shows at this moment. */
export function localWallClock(date) {
  if (zone) return zone.momentAt(date.getTime());
  const day = makeDay(date.getFullYear(), date.getMonth() + 1, date.getDate());
  return wallClock(day, timeFromMinutes(date.getHours() * 60 + date.getMinutes()));
}

export const localDay = (date) => dayOf(localWallClock(date));

/** The instant at which the phone's clock shows this moment. */
export const instantOf = (moment) => new Date(zone ? zone.instantAt(moment) : `${moment}:00`);

/** How many minutes the phone's clock is ahead of UTC at this moment. */
export const utcOffsetOf = (date) =>
  Date.parse(`${localWallClock(date)}:00Z`) / MINUTE_MS - Math.floor(date.getTime() / MINUTE_MS);
