import { sortBy } from '../../../utils/collections.js';
import { dayOf, minutesOf, timeOf } from '../../../utils/dates/index.js';
import { priorityRank } from './agenda.js';
import { freeGaps, nextStep, roomFor } from './daySpans.js';
import { isOverdue, isTimed } from './schedule.js';

/** Overdue tasks and today's untimed ones, most pressing first. A repeat comes once, as today's if it can. */
export function tasksToPlan(todaysItems, openItems, now) {
  const comesLater = ({ id }) => todaysItems.some((item) => item.id === id && !isOverdue(item, now));
  const overdue = [...openItems, ...todaysItems].filter((item) => isOverdue(item, now) && !comesLater(item));
  const untimed = todaysItems.filter((item) => item.kind === 'task' && !item.done && !isTimed(item));
  return sortBy(
    new Map([...overdue, ...untimed].map((task) => [task.id, task])).values(),
    (task) => dayOf(task.due),
    priorityRank,
    // Long tasks choose first, since short ones can use what is left.
    (task) => -roomFor(task),
    (task) => task.title,
  );
}

/** The overdue tasks of earlier days, which today's column does not show. */
export const tasksLeftOver = (todaysItems, openItems, now) =>
  tasksToPlan(todaysItems, openItems, now).filter((task) => !todaysItems.includes(task));

/**
 * Gives each task, in turn, the earliest gap still ahead that holds it.
 * @returns {Object<string, { start: number, end: number }>} Spans by task key. What does not fit has none.
 */
export function planDay(tasks, todaysItems, wakingHours, now) {
  const gaps = freeGaps(todaysItems, dayOf(now), wakingHours, minutesOf(timeOf(now)));
  const spans = {};
  for (const task of tasks) {
    const gap = gaps.find(({ start, end }) => nextStep(start) + roomFor(task) <= end);
    if (!gap) continue;
    const start = nextStep(gap.start);
    spans[task.key] = { start, end: start + roomFor(task) };
    gap.start = spans[task.key].end;
  }
  return spans;
}
