// A repeating item is one record. Its own times are those of its first remaining occurrence, its
// rule counts from there, and `skipped` holds the later days that were done, deleted or edited apart.
import { addDays, dayOf, daysBetween } from '../../../utils/dates/index.js';
import { fallsOn, lastDayOfRule, nextOccurrences, occurrencesBetween, ruleAsOf } from '../../../utils/repeats/index.js';
import { dayOfItem, isOverdue, lastDayOfItem, timesOn } from './schedule.js';
import { unticked } from './steps.js';

/**
 * An item as it stands on one day: all of its fields, with that day's times.
 * @typedef {object} Occurrence
 * @property {string} key Unique among occurrences, where `id` is the whole series'.
 * @property {string | null} occurrence Its day in the series, or null if the item does not repeat.
 */

const fieldsOn = (item, day) => ({
  ...timesOn(item, day),
  steps: day === dayOfItem(item) ? item.steps : unticked(item.steps),
});

const occurrenceOn = (item, day) => ({ ...item, ...fieldsOn(item, day), key: `${item.id}/${day}`, occurrence: day });

/** @returns {Occurrence} */
export const firstOccurrence = (item) =>
  item.rrule ? occurrenceOn(item, dayOfItem(item)) : { ...item, key: item.id, occurrence: null };

export const occursOn = (item, day) => !item.skipped.includes(day) && fallsOn(item.rrule, dayOfItem(item), day);

/** The last day that an item or any of its repeats can touch, or undefined if it repeats for ever. */
export function finalDayOf(item) {
  if (!item.rrule) return lastDayOfItem(item);
  const lastStart = lastDayOfRule(item.rrule, dayOfItem(item));
  return lastStart && lastDayOfItem(timesOn(item, lastStart));
}

const standing = (item, days) =>
  days.filter((day) => !item.skipped.includes(day)).map((day) => occurrenceOn(item, day));

/** The first day on which an occurrence could begin and still touch `day`. */
export const earliestTouching = (item, day) => addDays(day, daysBetween(lastDayOfItem(item), dayOfItem(item)));

/** Those that touch the days `from` to `to`, even if they began earlier. */
export function occurrencesOf(item, from, to) {
  const firstDay = dayOfItem(item);
  if (!firstDay || firstDay > to) return [];
  if (!item.rrule) return lastDayOfItem(item) >= from ? [firstOccurrence(item)] : [];
  return standing(item, occurrencesBetween(item.rrule, firstDay, earliestTouching(item, from), to));
}

/** The first `count` that begin on the day `from` or later. */
export function upcomingOccurrences(item, from, count) {
  if (!item.rrule) return dayOfItem(item) >= from ? [firstOccurrence(item)] : [];
  const skips = item.skipped.filter((day) => day >= from).length;
  return standing(item, nextOccurrences(item.rrule, dayOfItem(item), count + skips, from)).slice(0, count);
}

/** The one that stands for an item: an event's next, or its last once it is over, and the first that is left of a task. */
export function currentOccurrence(item, today) {
  if (!item.rrule || item.kind === 'task') return firstOccurrence(item);
  const [coming] = upcomingOccurrences(item, today, 1);
  return coming ?? occurrencesOf(item, dayOfItem(item), today).at(-1) ?? firstOccurrence(item);
}

/** The fields that make the occurrence on `day` the series' first. */
export const restartedOn = (item, day) => ({
  ...fieldsOn(item, day),
  rrule: ruleAsOf(item.rrule, dayOfItem(item), day),
  skipped: item.skipped.filter((skipped) => skipped > day),
});

/** What an editor opens: the occurrence on `day` or else the one now in turn, with the rule counting from it. */
export function editableOccurrence(item, day, today) {
  if (!item.rrule) return firstOccurrence(item);
  const [asked] = day ? upcomingOccurrences(item, day, 1) : [];
  const shown = asked ?? currentOccurrence(item, day ?? today);
  return { ...shown, ...restartedOn(item, shown.occurrence) };
}

/** The fields that drop every occurrence up to and including `day`, or null if none would be left. */
export function advancedPast(item, day) {
  const [next] = upcomingOccurrences(item, addDays(day, 1), 1);
  return next ? restartedOn(item, next.occurrence) : null;
}

/** The fields that drop one occurrence, or null if it was the only one. */
export const withoutOccurrence = (item, day) =>
  day === dayOfItem(item) ? advancedPast(item, day) : { skipped: [...new Set([...item.skipped, day])].sort() };

export const missedOccurrences = (item, now) =>
  occurrencesOf(item, dayOfItem(item), dayOf(now)).filter((occurrence) => isOverdue(occurrence, now));

/** Puts an item on the first day that its rule allows. A rule that allows none is dropped. */
export function alignedToRule(item) {
  const day = dayOfItem(item);
  const [first] = item.rrule && day ? upcomingOccurrences(item, day, 1) : [];
  return { ...item, ...(first ? restartedOn(item, first.occurrence) : { rrule: null, skipped: [] }) };
}
