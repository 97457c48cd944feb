import {
  addDays,
  addMinutes,
  dayOf,
  localDay,
  localWallClock,
  minutesOf,
  timeOf,
  wallClock,
} from '../../../../../utils/dates/index.js';
import { nextOccurrences, readRule, writeRule } from '../../../../../utils/repeats/index.js';
import { period } from '../terms/calendar.js';
import { endedBy, ruleOf } from './repeatRule.js';
import { minutesUntil, startMinutes, USUAL_MINUTES } from './timeOfDay.js';

const MINUTE_MS = 60_000;

const momentAt = (day, minutes) => addMinutes(wallClock(day, '00:00'), minutes);

/** "In 40 min" as a day and a time. It counts real minutes, also across a clock change. */
function withWaitSpelledOut(found, now) {
  if (!found.time?.wait) return found;
  const then = localWallClock(new Date(now.getTime() + found.time.wait * MINUTE_MS));
  return {
    ...found,
    day: { date: dayOf(then) },
    time: { start: { minutes: minutesOf(timeOf(then)), half: 'counted' } },
  };
}

/** A run of days with hours, as in "June 5-7 9am-5pm", happens on each of them. */
function withRunAsRepeat(found, assumed) {
  const { time, cycle } = found;
  const day = found.day ?? (assumed.date && assumed.lastDate ? assumed : undefined);
  if (!day?.lastDate || !(time || assumed.time || cycle)) return { ...found, day };
  const repeat = { cycle: cycle ?? period('day'), ending: { until: () => day.lastDate } };
  return { ...found, day: { date: day.date }, ...((cycle || !assumed.rrule) && repeat) };
}

/** Minutes from the start of the item's day, or undefined if it has no time. */
function minutesIntoDay({ time, part, day, cycle, title, needsHour }, { namedDay, rule, moment, assumed }) {
  const isToday = !rule && (namedDay ?? dayOf(moment)) === dayOf(moment);
  const nowMinutes = isToday ? minutesOf(timeOf(moment)) : null;
  const namedPart = part ?? day?.part ?? cycle?.part;
  if (time) return startMinutes(time, { part: namedPart, title, nowMinutes });
  if (assumed.time) return minutesOf(assumed.time);
  const usual = USUAL_MINUTES[needsHour && namedPart === 'tonight' ? 'night' : namedPart];
  // "This morning", typed at ten, is not overdue at once.
  return namedDay && usual < nowMinutes ? undefined : usual;
}

/** The first two days from `day` on which the item could fall. */
function possibleDays(day, rule) {
  const picksDays = rule?.weekdays.length > 0 || rule?.monthDays.length > 0;
  if (!picksDays) return [day, addDays(day, 1)];
  return nextOccurrences(writeRule({ ...rule, count: null, until: null }), day, 2);
}

function settleTimes(found, moment, assumed) {
  const { day, time, length, cycle, ending } = found;
  const assumedRule = assumed.rrule ? readRule(assumed.rrule) : null;
  const rule = cycle ? ruleOf(cycle, day) : assumedRule;
  const namedDay = day?.date ?? cycle?.date ?? assumed.date;
  const minutes = minutesIntoDay(found, { namedDay, rule, moment, assumed });
  const hasTime = minutes !== undefined;
  const durationMin = (time?.end && minutesUntil(minutes, time.end)) ?? length ?? assumed.durationMin ?? null;
  if (!namedDay && !rule && !hasTime) return { date: null, time: null, durationMin, rrule: null };

  const earliest = namedDay ?? dayOf(moment);
  const suits = (each) => namedDay || !hasTime || momentAt(each, minutes) >= moment;
  // "Every other Friday" starts on the next one. A rule from the builder keeps the dates that it showed.
  const pattern = cycle ? { ...rule, interval: 1 } : rule;
  const start = momentAt(possibleDays(earliest, pattern).find(suits) ?? earliest, minutes ?? 0);
  return {
    date: dayOf(start),
    time: hasTime ? timeOf(start) : null,
    durationMin,
    rrule: rule && writeRule(ending ? endedBy(rule, ending, dayOf(start)) : rule),
  };
}

/**
 * Puts the phrases of a sentence together as `{ kind, date, lastDate, time, durationMin, rrule }`.
 * `assumed` has values for the fields that the sentence leaves open.
 */
export function settleSchedule(phrases, { now, assumed }) {
  const found = withRunAsRepeat(withWaitSpelledOut(phrases, now), assumed);
  const times = settleTimes(found, localWallClock(now), assumed);
  const lastDate = (!times.time && found.day?.lastDate) || null;
  const kind = assumed.kind ?? ((times.time && times.durationMin) || lastDate || found.allDay ? 'event' : 'task');
  if (kind === 'task') return { kind, ...times, lastDate: null };
  return { kind, ...times, date: times.date ?? localDay(now), lastDate };
}
