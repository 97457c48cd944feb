// A span is `{ start, end }` in minutes from a day's midnight. It can reach outside that day.
import { clamp, sortBy, sumBy } from '../../../utils/collections.js';
import {
  addMinutes,
  dayOf,
  MINUTES_PER_DAY,
  minutesBetween,
  minutesOf,
  timeOf,
  wallClock,
} from '../../../utils/dates/index.js';
import { endOf, isTimed, momentOf, scheduleFields } from './schedule.js';

export const STEP_MIN = 5;

/** The room that a task takes when it has no duration of its own. */
const USUAL_TASK_MIN = 30;

export const WHOLE_DAY = { start: 0, end: MINUTES_PER_DAY };

export const holdsMinute = ({ start, end }, minute) => minute >= start && minute < end;

export const lengthOf = ({ start, end }) => end - start;

export const nextStep = (minute) => Math.ceil(minute / STEP_MIN) * STEP_MIN;

export const momentAt = (day, minute) => addMinutes(wallClock(day, '00:00'), minute);

export const roomFor = (item) =>
  item.kind === 'event' ? minutesBetween(item.start, endOf(item)) : (item.durationMin ?? USUAL_TASK_MIN);

export function spanOn(item, day) {
  const start = minutesBetween(momentAt(day, 0), momentOf(item));
  return { start, end: start + roomFor(item) };
}

/** The fields that put an item at a span. */
export function fieldsAt({ kind }, day, span, durationMin = lengthOf(span)) {
  const moment = momentAt(day, span.start);
  return scheduleFields({ kind, day: dayOf(moment), time: timeOf(moment), durationMin });
}

/** A task that is due at a time, and is only moved, gains no duration. */
export function fieldsAfterDrag(item, day, span) {
  const staysOpenEnded = isTimed(item) && !item.start && lengthOf(span) === roomFor(item);
  return fieldsAt(item, day, span, staysOpenEnded ? null : lengthOf(span));
}

/** Someone who is up past midnight is awake at both ends of the calendar day. */
export function wakingSpans(wakingHours) {
  const [start, end] = [minutesOf(wakingHours.start), minutesOf(wakingHours.end)];
  if (start < end) return [{ start, end }];
  return subtractSpans([WHOLE_DAY], [{ start: end, end: start }]);
}

/** What is left of `spans`, in order, once every `taken` span is cut out. */
export function subtractSpans(spans, taken) {
  const cuts = sortBy(
    taken.filter((cut) => lengthOf(cut) > 0),
    ({ start }) => start,
  );
  return spans.flatMap((span) => {
    const left = [];
    let from = span.start;
    for (const cut of cuts) {
      left.push({ start: from, end: Math.min(cut.start, span.end) });
      from = Math.max(from, cut.end);
    }
    return [...left, { start: from, end: span.end }].filter((piece) => lengthOf(piece) > 0);
  });
}

/** The stretches of waking hours after the minute `from` that none of the items is in. */
export const freeGaps = (items, day, wakingHours, from) =>
  subtractSpans(wakingSpans(wakingHours), [
    { start: 0, end: from },
    ...items.filter(isTimed).map((item) => spanOn(item, day)),
  ]);

/** Waking hours less the union of timed events, counted from the minute `from`. Tasks take none of it. */
export function freeMinutes(items, day, wakingHours, from = 0) {
  const events = items.filter(({ kind }) => kind === 'event');
  return sumBy(freeGaps(events, day, wakingHours, from), lengthOf);
}

const nearestStep = (minute) => Math.round(minute / STEP_MIN) * STEP_MIN;

/** Where a drag of `distance` minutes takes a span: the whole of it, or only its end. */
export function draggedSpan(span, distance, { isResizing }) {
  if (isResizing) {
    const earliest = Math.max(span.start, 0) + STEP_MIN;
    return { start: span.start, end: clamp(nearestStep(span.end + distance), earliest, MINUTES_PER_DAY) };
  }
  const earliest = span.start < 0 ? STEP_MIN - lengthOf(span) : 0;
  const start = clamp(nearestStep(span.start + distance), earliest, MINUTES_PER_DAY - STEP_MIN);
  return { start, end: start + lengthOf(span) };
}
