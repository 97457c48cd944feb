import { groupBy, sortBy } from '../../../utils/collections.js';
import { addDays, dayOf, monthOf } from '../../../utils/dates/index.js';
import { dayOfItem, isOverdue, momentOf } from './schedule.js';
import { earliestTouching, firstOccurrence, occurrencesOf, upcomingOccurrences } from './series.js';

/** Upcoming goes day by day for this long, then month by month. */
const DAYS_IN_DETAIL = 7;

export const priorityRank = (item) => item.priority || Infinity;

/** All-day events, then what has a time, then the day's other tasks by priority. */
export const inDayOrder = (items) =>
  sortBy(
    items,
    (item) => momentOf(item) ?? '',
    priorityRank,
    ({ title }) => title.toLowerCase(),
    ({ id }) => id,
  );

/** A task is listed once. A repeating event is listed through the coming week, or else at its next date. */
export function listedOccurrences(item, today) {
  if (item.kind === 'task') return item.done ? [] : [firstOccurrence(item)];
  const lastInDetail = addDays(today, DAYS_IN_DETAIL);
  const next = upcomingOccurrences(item, earliestTouching(item, today), 1);
  return next.some((each) => dayOfItem(each) <= lastInDetail) ? occurrencesOf(item, today, lastInDetail) : next;
}

/** The first of these occurrences for each item. */
export const onceEach = (occurrences) => [...groupBy(occurrences, ({ id }) => id).values()].map(([first]) => first);

export const datedFirst = (occurrences) => sortBy(occurrences, (item) => !momentOf(item));

/** For each project, the first of its tasks among these. */
export function nextTasksByProject(occurrences) {
  const tasks = datedFirst(occurrences.filter(({ kind, projectId }) => kind === 'task' && projectId));
  return new Map(tasks.reverse().map((task) => [task.projectId, task]));
}

function sectionOf(item, now) {
  if (!momentOf(item)) return 'undated';
  if (isOverdue(item, now)) return 'overdue';
  return dayOfItem(item) <= dayOf(now) ? 'today' : 'upcoming';
}

/** The day, or later the month, that Upcoming lists a day under. */
export const periodOf = (day, today) => (day <= addDays(today, DAYS_IN_DETAIL) ? day : monthOf(day));

/** Sorts occurrences, which are already in order, into the list's sections. */
export const buildAgenda = (occurrences, now) => ({
  overdue: [],
  today: [],
  upcoming: [],
  undated: [],
  ...Object.fromEntries(groupBy(occurrences, (item) => sectionOf(item, now))),
});
