import { addDays, daysBetween } from '../../../utils/dates/index.js';
import { fallsOn, ruleEndingBefore, ruleMovedTo, ruleRewoundTo } from '../../../utils/repeats/index.js';
import { dayOfItem, scheduleFields, scheduleOf, timesOn } from './schedule.js';
import { alignedToRule, restartedOn } from './series.js';
import { keepingTicks } from './steps.js';

/** What an edit or a deletion of one occurrence can apply to. */
export const SCOPES = ['this', 'following', 'all'];

/** The id that a repeat shares with everything that was split from it. */
export const familyOf = (item) => item.seriesId ?? item.id;

/** An item's or an occurrence's fields, ready to be saved as another record. */
export const copyOf = ({ id, key, occurrence, occurrenceSalt, ...fields }) => fields;

export const endedBefore = (series, day) => ({
  rrule: ruleEndingBefore(series.rrule, day),
  skipped: series.skipped.filter((skipped) => skipped < day),
});

/** When Tuesdays become Wednesdays, so do the Tuesdays that were skipped. */
const withSkipsMoved = (series, distance) =>
  alignedToRule({
    ...series,
    skipped: series.skipped.map((day) =>
      fallsOn(series.rrule, dayOfItem(series), day) ? day : addDays(day, distance),
    ),
  });

/** The series from `day` on, once the changes made to that occurrence apply to all of it. */
export function editedFrom(series, day, changes) {
  const rest = { ...series, ...restartedOn(series, day), ...changes };
  const newDay = dayOfItem(rest);
  if (!rest.rrule || !newDay) return alignedToRule(rest);
  const rrule = changes.rrule ?? ruleMovedTo(rest.rrule, day, newDay);
  return withSkipsMoved({ ...rest, rrule }, daysBetween(day, newDay));
}

/** The whole series, once the changes made to the occurrence on `day` apply to the earlier ones too. */
export function editedThroughout(series, day, changes) {
  const firstDay = dayOfItem(series);
  const rest = editedFrom(series, day, changes);
  if (!rest.rrule || day === firstDay) return rest;

  const chosenDay = dayOfItem({ ...timesOn(series, day), ...changes });
  const distance = chosenDay === dayOfItem(rest) ? daysBetween(day, chosenDay) : 0;
  const beginning =
    distance === 0 && !changes.rrule
      ? { rrule: series.rrule, firstDay }
      : ruleRewoundTo(rest.rrule, dayOfItem(rest), addDays(firstDay, distance));
  const own = { skipped: series.skipped, steps: keepingTicks(rest.steps, series.steps) };
  return withSkipsMoved({ ...rest, ...timesOn(rest, beginning.firstDay), rrule: beginning.rrule, ...own }, distance);
}

/** What an item that was split from a series takes from an edit to it. Times and ticks of its own stay. */
export function changesForRelative(relative, edited, changes) {
  const { kind, start, end, due, allDay, durationMin, rrule, steps, ...details } = changes;
  const [own, before, after] = [relative, edited, { ...edited, ...changes }].map(scheduleOf);
  const hadSameTimes = own.day && ['kind', 'time', 'durationMin'].every((name) => own[name] === before[name]);
  return {
    ...details,
    ...(steps && { steps: keepingTicks(steps, relative.steps) }),
    ...(hadSameTimes && scheduleFields({ ...after, day: own.day })),
  };
}
