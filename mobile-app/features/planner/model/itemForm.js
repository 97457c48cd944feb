// The editor shows an item's times as separate days and clock times.
import { z } from 'zod';

import {
  addMinutes,
  dayOf,
  daySchema,
  minutesBetween,
  minutesOf,
  timeFromMinutes,
  timeOf,
  timeSchema,
  wallClock,
} from '../../../utils/dates/index.js';
import { tidyName } from '../../../utils/names.js';
import { nextOccurrences, ruleMovedTo } from '../../../utils/repeats/index.js';
import { itemFields } from './itemTypes.js';
import { scheduleFields, scheduleOf, USUAL_EVENT_MIN } from './schedule.js';
import { tidySteps } from './steps.js';

const DETAILS = ['title', 'notes', 'steps', 'rrule', 'projectId', 'priority', 'tagIds', 'placeId', 'reminderMin'];
const LAST_HOUR = 23;

const detailsOf = (source) => Object.fromEntries(DETAILS.map((name) => [name, source[name]]));

const startIn = ({ day, time, allDay }) => wallClock(day, allDay ? '00:00' : time);
const endIn = ({ endDay, endTime, allDay }) => wallClock(endDay, allDay ? '23:59' : endTime);
const eventMinutes = (values) => minutesBetween(startIn(values), endIn(values));

export const itemFormSchema = z
  .object({
    ...detailsOf(itemFields),
    title: itemFields.title.overwrite(tidyName),
    steps: itemFields.steps.transform(tidySteps),
    kind: itemFields.kind,
    allDay: itemFields.allDay,
    durationMin: itemFields.durationMin,
    day: daySchema.nullable(),
    time: timeSchema.nullable(),
    endDay: daySchema.nullable(),
    endTime: timeSchema.nullable(),
    tagNames: z.array(z.string()),
    placeName: z.string().nullable(),
  })
  .refine((values) => values.kind === 'task' || eventMinutes(values) > 0, {
    path: ['endDay'],
    error: 'planner.errors.endsEarly',
  })
  .refine(({ rrule, day }) => !rrule || !day || nextOccurrences(rrule, day, 1).length > 0, {
    path: ['rrule'],
    error: 'repeats.noDates',
  });

export function formValuesOf(item) {
  const isEvent = item.kind === 'event';
  return {
    ...detailsOf(item),
    ...scheduleOf(item),
    durationMin: item.durationMin,
    allDay: isEvent && item.allDay,
    endDay: isEvent ? dayOf(item.end) : null,
    endTime: isEvent && !item.allDay ? timeOf(item.end) : null,
    tagNames: item.tagNames ?? [],
    placeName: item.placeName ?? null,
  };
}

export function itemFieldsOf(values) {
  const asEvent = values.kind === 'event' && {
    time: values.allDay ? null : values.time,
    durationMin: eventMinutes(values),
  };
  return { ...detailsOf(values), ...scheduleFields({ ...values, ...asEvent }) };
}

function lasting(values, minutes) {
  const end = addMinutes(startIn(values), minutes);
  return { ...values, endDay: dayOf(end), ...(!values.allDay && { endTime: timeOf(end) }) };
}

function asTimedEvent(values, now) {
  const nextHour = Math.min(Math.floor(minutesOf(timeOf(now)) / 60) + 1, LAST_HOUR);
  const start = { day: values.day ?? dayOf(now), time: values.time ?? timeFromMinutes(nextHour * 60), allDay: false };
  return lasting({ ...values, ...start }, values.durationMin ?? USUAL_EVENT_MIN);
}

function changedEvent(before, values, now) {
  if (before.kind === 'task') return asTimedEvent(values, now);
  if (!values.allDay && !values.time) {
    const timed = asTimedEvent(values, now);
    // A run of days that is given hours still ends on its last day.
    return values.endDay > timed.endDay ? { ...timed, endDay: values.endDay } : timed;
  }
  const startMoved = values.day !== before.day || values.time !== before.time;
  return startMoved && eventMinutes(before) > 0 ? lasting(values, eventMinutes(before)) : values;
}

function changedTask(before, values, now) {
  if (before.kind === 'event') {
    const keepsTimes = !before.allDay && eventMinutes(before) > 0;
    return {
      ...values,
      time: before.allDay ? null : before.time,
      durationMin: keepsTimes ? eventMinutes(before) : null,
    };
  }
  if (values.day) return values;
  if (before.day) return { ...values, time: null, rrule: null, reminderMin: null };
  const needsDay = values.time || values.rrule || values.reminderMin !== null;
  return needsDay ? { ...values, day: dayOf(now) } : values;
}

/** The form's values after a change to when the item happens: an event keeps its length, a repeat follows its day. */
export function withScheduleChange(before, change, now) {
  const changed = { ...before, ...change };
  const values = (changed.kind === 'event' ? changedEvent : changedTask)(before, changed, now);
  const movesRepeat = values.rrule && before.day && values.day !== before.day;
  return movesRepeat ? { ...values, rrule: ruleMovedTo(values.rrule, before.day, values.day) } : values;
}
