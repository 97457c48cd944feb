import { dayOf, timeOf, wallClock } from '../../../utils/dates/index.js';
import { endOf, inDayOrder, isTimed, momentOf } from '../../planner/model/index.js';
import { linkTo } from './links.js';

// The largest widget shows eight or so, and rows leave as their events end.
const MOST_ROWS = 40;

function whenOn(day, item, { t, formats }) {
  const startsEarlier = dayOf(momentOf(item)) < day;
  if (startsEarlier && item.kind === 'task') return t('widgets.overdue');
  if (isTimed(item) && !startsEarlier) return formats.time(timeOf(momentOf(item)));
  if (isTimed(item) && dayOf(endOf(item)) === day)
    return t('widgets.until', { time: formats.time(timeOf(endOf(item))) });
  return item.kind === 'event' ? t('widgets.allDay') : '';
}

const rowOf = (day, item, wording) => ({
  kind: item.kind === 'task' && dayOf(momentOf(item)) < day ? 'overdue' : item.kind,
  title: wording.titleOf(item),
  time: whenOn(day, item, wording),
  link: linkTo(item),
  ...(item.kind === 'event' && isTimed(item) && { until: endOf(item) }),
});

/** A day's list, as it will be if the app is not opened before then: tasks left undone become overdue. */
export function todayPage(day, { tasks, events }, wording) {
  const { t, formats } = wording;
  const from = wallClock(day, '00:00');
  const dayEvents = events.filter(
    (event) => dayOf(event.start) <= day && (endOf(event) > from || event.start === from),
  );
  const dayTasks = tasks.filter((task) => dayOf(momentOf(task)) === day);
  const overdue = tasks.filter((task) => momentOf(task) < from);
  const listed = [...inDayOrder([...dayEvents, ...dayTasks]), ...overdue];
  const counts = [
    ['widgets.events', dayEvents.length],
    ['widgets.tasks', dayTasks.length + overdue.length],
  ];
  return {
    from,
    heading: formats.day(day),
    summary: counts.flatMap(([key, count]) => (count > 0 ? t(key, { count }) : [])).join(' · '),
    rows: listed.slice(0, MOST_ROWS).map((item) => rowOf(day, item, wording)),
    unlisted: Math.max(0, listed.length - MOST_ROWS),
    empty: t(listed.length > 0 ? 'widgets.nothingLeft' : 'widgets.nothingToday'),
  };
}

export const staleTodayPage = (from, { t }) => ({
  from,
  heading: t('common.today'),
  summary: '',
  rows: [],
  unlisted: 0,
  empty: t('widgets.stale'),
});
