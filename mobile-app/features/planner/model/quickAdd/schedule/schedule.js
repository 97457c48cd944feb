import {
  addDays,
  addMinutes,
  dayOf,
  localWallClock,
  minutesOf,
  timeOf,
  wallClock,
} from '../../../../../utils/dates/index.js';
import { nextOccurrences, readRule, writeRule } from '../../../../../utils/repeats/index.js';
import { endedBy, ruleOf } from './repeatRule.js';
import { minutesUntil, startMinutes, USUAL_MINUTES } from './timeOfDay.js';

const MINUTE_MS = 60_000;

const momentAt = (day, minutes) => addMinutes(wallClock(day, '00:00'), minutes);

/** Minutes from the start of the item's day, or undefined if it has no time. */
function minutesIntoDay({ time, part, title }, { namedDay, repeats, moment, assumed }) {
  const mayBeToday = !repeats && (namedDay ?? dayOf(moment)) === dayOf(moment);
  if (time) return startMinutes(time, { part, title, nowMinutes: mayBeToday ? minutesOf(timeOf(moment)) : null });
  if (assumed.time) return minutesOf(assumed.time);
  const usual = USUAL_MINUTES[part];
  // "This morning", typed at ten, is not overdue at once.
  return usual && namedDay && !repeats && momentAt(namedDay, usual) < moment ? undefined : usual;
}

/** The first two days from `day` on which the item could fall. A repeat's interval counts from its first. */
function possibleDays(day, rule) {
  const picksDays = rule?.weekdays.length > 0 || rule?.monthDays.length > 0;
  if (!picksDays) return [day, addDays(day, 1)];
  return nextOccurrences(writeRule({ ...rule, interval: 1, count: null, until: null }), day, 2);
}

/**
 * Puts the phrases of a sentence together as `{ date, time, durationMin, rrule }`.
 * `assumed` has values for the fields that the sentence leaves open.
 */
export function settleSchedule(found, { now, assumed }) {
  const { day, cycle, ending } = found;
  const moment = localWallClock(now);
  if (found.time?.wait) {
    const then = localWallClock(new Date(now.getTime() + found.time.wait * MINUTE_MS));
    return settleSchedule(
      { ...found, time: undefined },
      { now, assumed: { ...assumed, date: dayOf(then), time: timeOf(then) } },
    );
  }

  const rule = cycle ? ruleOf(cycle, day) : assumed.rrule && readRule(assumed.rrule);
  const namedDay = day?.date ?? cycle?.date ?? assumed.date;
  const part = found.part ?? day?.part ?? cycle?.part;
  const minutes = minutesIntoDay({ ...found, part }, { namedDay, repeats: Boolean(rule), moment, assumed });
  const hasTime = minutes !== undefined;
  const rangeMin = found.time?.end && minutesUntil(minutes, found.time.end);
  const durationMin = rangeMin ?? found.length ?? assumed.durationMin ?? null;
  if (!namedDay && !rule && !hasTime) return { date: null, time: null, durationMin, rrule: null };

  const earliest = namedDay ?? dayOf(moment);
  const suits = (each) => namedDay || !hasTime || momentAt(each, minutes) >= moment;
  const start = momentAt(possibleDays(earliest, rule).find(suits) ?? earliest, minutes ?? 0);
  return {
    date: dayOf(start),
    time: hasTime ? timeOf(start) : null,
    durationMin,
    rrule: rule ? writeRule(ending ? endedBy(rule, ending, dayOf(start)) : rule) : null,
  };
}
