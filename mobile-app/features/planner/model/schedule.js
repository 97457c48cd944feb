// When an item happens is stored in five fields, which only `scheduleFields` writes:
//
//                          start        end             due               allDay  durationMin
//   task, no date          -            -               -                 false   optional
//   task on a day          -            -               23:59             true    optional
//   task at a time         -            -               that time         false   -
//   task at a time, long   that time    -               when it is over   false   set
//   event                  that time    its end         -                 false   -
//   all-day event          00:00        23:59, last day -                 true    -
import {
  addDays,
  addMinutes,
  dayOf,
  daysBetween,
  MINUTES_PER_DAY,
  minutesBetween,
  timeOf,
  wallClock,
} from '../../../utils/dates/index.js';

export const USUAL_EVENT_MIN = 60;

const LAST_MINUTE = '23:59';
const UNSCHEDULED = { start: null, end: null, due: null, allDay: false, durationMin: null };

/**
 * When something happens, as a person would say it.
 * @typedef {object} Schedule
 * @property {'task' | 'event'} kind
 * @property {string | null} day An event must have one.
 * @property {string | null} time
 * @property {number | null} durationMin Whole days, for an all-day event.
 */

function eventFields({ day, time, durationMin }) {
  const start = wallClock(day, time ?? '00:00');
  if (time) return { start, end: addMinutes(start, durationMin ?? USUAL_EVENT_MIN) };
  const days = Math.max(1, Math.ceil(durationMin / MINUTES_PER_DAY));
  return { start, end: wallClock(addDays(day, days - 1), LAST_MINUTE), allDay: true };
}

function taskFields({ day, time, durationMin }) {
  if (!day) return { durationMin };
  if (!time) return { due: wallClock(day, LAST_MINUTE), allDay: true, durationMin };
  const moment = wallClock(day, time);
  return durationMin ? { start: moment, due: addMinutes(moment, durationMin), durationMin } : { due: moment };
}

/** @param {Partial<Schedule>} schedule */
export function scheduleFields({ kind = 'task', day = null, time = null, durationMin = null }) {
  const fieldsFor = kind === 'event' ? eventFields : taskFields;
  return { ...UNSCHEDULED, kind, ...fieldsFor({ day, time, durationMin }) };
}

/** When an item begins, or null if it has no date. */
export const momentOf = (item) => item.start ?? item.due;

export const endOf = (item) => item.end ?? item.due ?? item.start;

export const dayOfItem = (item) => momentOf(item) && dayOf(momentOf(item));

/** What ends at midnight belongs to the day before. */
export function lastDayOfItem(item) {
  const end = endOf(item);
  return dayOf(end > momentOf(item) && timeOf(end) === '00:00' ? addMinutes(end, -1) : end);
}

export const isTimed = (item) => Boolean(momentOf(item)) && !item.allDay;

export const isOverdue = (item, now) => item.kind === 'task' && !item.done && Boolean(item.due) && now > item.due;

export const isUnderWay = (item, now) => isTimed(item) && !item.done && momentOf(item) <= now && now < endOf(item);

/** @returns {Schedule} */
export function scheduleOf(item) {
  const time = isTimed(item) ? timeOf(momentOf(item)) : null;
  const durationMin =
    item.kind === 'event' ? minutesBetween(item.start, endOf(item)) + Number(item.allDay) : item.durationMin;
  return { kind: item.kind, day: dayOfItem(item), time, durationMin };
}

/** What has no time counts back from the start of waking hours. */
export const reminderMoment = ({ day, time, reminderMin }, wakingHours) =>
  addMinutes(wallClock(day, time ?? wakingHours.start), -reminderMin);

/** The same times on another day. */
export function timesOn(item, day) {
  const distance = daysBetween(dayOfItem(item), day);
  const shifted = (moment) => moment && wallClock(addDays(dayOf(moment), distance), timeOf(moment));
  return { start: shifted(item.start), end: shifted(item.end), due: shifted(item.due) };
}
