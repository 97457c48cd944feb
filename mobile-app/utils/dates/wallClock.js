// A time is "15:00" and a wall-clock moment is "2027-03-10T15:00": what a clock on the wall
// shows wherever the person is, so 09:00 stays 09:00 through clock changes and travel.
import { addDays, daysBetween, twoDigits } from './days.js';

export const MINUTES_PER_DAY = 1440;

export const minutesOf = (time) => Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));

export const timeFromMinutes = (minutes) => `${twoDigits(Math.floor(minutes / 60))}:${twoDigits(minutes % 60)}`;

export const wallClock = (day, time) => `${day}T${time}`;

export const dayOf = (moment) => moment.slice(0, 10);

export const timeOf = (moment) => moment.slice(11, 16);

export function addMinutes(moment, count) {
  const minutes = minutesOf(timeOf(moment)) + count;
  const days = Math.floor(minutes / MINUTES_PER_DAY);
  return wallClock(addDays(dayOf(moment), days), timeFromMinutes(minutes - days * MINUTES_PER_DAY));
}

export const minutesBetween = (from, to) =>
  daysBetween(dayOf(from), dayOf(to)) * MINUTES_PER_DAY + minutesOf(timeOf(to)) - minutesOf(timeOf(from));
