// A reminder here is a Schedule with its `reminderMin`, and the `rrule` of its item.
import { dayOf, MINUTES_PER_DAY, minutesOf, timeFromMinutes, timeOf } from '../../../utils/dates/index.js';
import { nextStep } from './daySpans.js';
import { reminderMoment } from './schedule.js';

const DAYS_BEFORE = [0, 1, 2, 7].map((days) => days * MINUTES_PER_DAY);
const MINUTES_BEFORE = [5, 10, 15, 30, 60, 120];
const SOON_MIN = [15, 60];
const LATER_TODAY = ['14:00', '18:00', '20:00'].map(minutesOf);

/** How long before an item people ask to be reminded. */
export const usualLeads = ({ time }) => [...DAYS_BEFORE, ...(time ? MINUTES_BEFORE : [])];

/** Whether it can never come. That of a repeat comes the next time. */
export const isTooLate = (reminder, now, wakingHours) =>
  reminder.reminderMin !== null &&
  Boolean(reminder.day) &&
  !reminder.rrule &&
  reminderMoment(reminder, wakingHours) <= now;

function timesLeftToday(now) {
  const soon = SOON_MIN.map((minutes) => nextStep(minutesOf(timeOf(now)) + minutes));
  return [...soon, ...LATER_TODAY.filter((minute) => minute > soon.at(-1)).slice(0, 2)]
    .filter((minute) => minute < MINUTES_PER_DAY)
    .map(timeFromMinutes);
}

/** The same reminder, changed so that it does come: with less notice, or with a time for a task of today. */
export function timelyReminders(reminder, now, wakingHours) {
  const { kind, day, time } = reminder;
  if (kind === 'task' && !time && day === dayOf(now) && isTooLate({ ...reminder, reminderMin: 0 }, now, wakingHours)) {
    return timesLeftToday(now).map((later) => ({ ...reminder, time: later, reminderMin: 0 }));
  }
  const leads = usualLeads(reminder).filter(
    (reminderMin) => !isTooLate({ ...reminder, reminderMin }, now, wakingHours),
  );
  const longestAndNone = leads.length > 0 ? new Set([Math.max(...leads), 0]) : [];
  return [...longestAndNone].map((reminderMin) => ({ ...reminder, reminderMin }));
}
