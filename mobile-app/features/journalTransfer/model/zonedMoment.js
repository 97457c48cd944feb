import { localWallClock, makeDay, timeFromMinutes, wallClock, wallClockSchema } from '../../../utils/dates/index.js';

const MINUTE_MS = 60_000;
const STAMP = /^(\d{4}-\d\d-\d\d)(?:[T ](\d\d:\d\d)(:\d\d)?(?:[.,]\d+)?\s*(Z|[+-][\d:]+)?)?/;
const FIXED_OFFSET = /^(?:GMT|UTC)?([+-])(\d\d?):?(\d\d)?$/;
const NUMERIC = {
  year: 'numeric',
  month: 'numeric',
  day: 'numeric',
  hour: 'numeric',
  minute: 'numeric',
  hourCycle: 'h23',
};

function fixedOffsetOf(text) {
  const [, sign, hours, minutes = 0] = FIXED_OFFSET.exec(text) ?? [];
  return sign && Number(`${sign}1`) * (hours * 60 + Number(minutes));
}

/** Gives the wall clock at an instant in a zone such as "Europe/Dublin" or "GMT+0200", or is null for an unknown one. */
function clockIn(zone) {
  const offset = fixedOffsetOf(zone);
  if (offset !== undefined) return (instant) => new Date(instant + offset * MINUTE_MS).toISOString().slice(0, 16);
  try {
    // Read from the text, since Hermes cannot give a date's parts or its offset on every phone.
    const formatter = new Intl.DateTimeFormat('en-US', {
      ...NUMERIC,
      timeZone: zone.replace(/\\/g, '').replace(/ /g, '_'),
    });
    return (instant) => {
      const [month, day, year, hour, minute] = formatter.format(instant).match(/\d+/g).map(Number);
      return wallClock(makeDay(year, month, day), timeFromMinutes((hour % 24) * 60 + minute));
    };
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
