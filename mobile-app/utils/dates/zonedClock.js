import { makeDay } from './days.js';
import { timeFromMinutes, wallClock } from './wallClock.js';

const DAY_MS = 86_400_000;
const IN_FIGURES = { year: 'numeric', month: 'numeric', day: 'numeric', hour: 'numeric', minute: 'numeric' };

const asIfUtc = (moment) => Date.parse(`${moment}:00Z`);

/** The clocks of a named time zone. `Date` will not do: Hermes can keep the old zone after a flight. */
export function zonedClock(timeZone) {
  const format = new Intl.DateTimeFormat('en-US', { ...IN_FIGURES, hourCycle: 'h23', timeZone: timeZone ?? undefined });

  function momentAt(instant) {
    const text = format.format(instant);
    const [month, dayOfMonth, year, hour, minute] = text.match(/\d+/g).map(Number);
    // iOS lets the phone's own 12-hour setting override the one that is asked for.
    const hourOfDay = /[AP]M/i.test(text) ? (hour % 12) + (/PM/i.test(text) ? 12 : 0) : hour % 24;
    return wallClock(makeDay(year, month, dayOfMonth), timeFromMinutes(hourOfDay * 60 + minute));
  }

  /** In milliseconds. A time that happens twice is its first, and one that is skipped comes after the gap. */
  function instantAt(moment) {
    const rough = asIfUtc(moment);
    const byOffsetAt = (instant) => rough - (asIfUtc(momentAt(instant)) - instant);
    const candidates = [byOffsetAt(rough - DAY_MS), byOffsetAt(rough + DAY_MS)];
    return candidates.find((instant) => momentAt(instant) === moment) ?? candidates[0];
  }

  return { momentAt, instantAt };
}
