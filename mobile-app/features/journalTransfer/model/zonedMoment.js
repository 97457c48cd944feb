import { localWallClock, wallClock, wallClockSchema, zonedClock } from '../../../utils/dates/index.js';

const MINUTE_MS = 60_000;
// Apple's libraries write "no date" as the year 1, or 4001.
const STAMP = /^([12]\d{3}-\d\d-\d\d)(?:[T ](\d\d:\d\d)(:\d\d)?(?:[.,]\d+)?\s*(Z|[+-][\d:]+)?)?/;
const FIXED_OFFSET = /^(?:GMT|UTC)?([+-])(\d\d?):?(\d\d)?$/;

function fixedOffsetOf(text) {
  const [, sign, hours, minutes = 0] = FIXED_OFFSET.exec(text) ?? [];
  return sign && Number(`${sign}1`) * (hours * 60 + Number(minutes));
}

/** Gives the wall clock at an instant in a zone such as "Europe/Dublin" or "GMT+0200", or is null for an unknown one. */
function clockIn(zone) {
  const offset = fixedOffsetOf(zone);
  if (offset !== undefined) return (instant) => new Date(instant + offset * MINUTE_MS).toISOString().slice(0, 16);
  try {
    return zonedClock(zone.replace(/\\/g, '').replace(/ /g, '_')).momentAt;
  } catch {
    return null;
  }
}

const clocks = new Map();
const cachedClockIn = (zone) => (clocks.has(zone) ? clocks : clocks.set(zone, clockIn(zone))).get(zone);
const phoneClock = (instant) => localWallClock(new Date(instant));

/**
 * An export's time stamp on the clock of the first of `zones` that is known,
 * or else its own offset's, or else this phone's.
 * A stamp with no offset is in UTC, and a bare date stays that date.
 * @returns {{ instant: number, moment: string, utcOffsetMin: number } | null}
 */
export function zonedMoment(stamp, zones) {
  const [, day, time, seconds = ':00', offset] = STAMP.exec(stamp) ?? [];
  if (!wallClockSchema.safeParse(wallClock(day, time ?? '12:00')).success) return null;
  const instant = Date.parse(`${day}T${time ?? '12:00'}${seconds}Z`) - (fixedOffsetOf(offset) ?? 0) * MINUTE_MS;
  if (Number.isNaN(instant)) return null;

  const clock = [...zones, offset !== 'Z' && offset].filter(Boolean).map(cachedClockIn).find(Boolean) ?? phoneClock;
  const moment = time ? clock(instant) : wallClock(day, '12:00');
  return { instant, moment, utcOffsetMin: Date.parse(`${moment}:00Z`) / MINUTE_MS - Math.floor(instant / MINUTE_MS) };
}
