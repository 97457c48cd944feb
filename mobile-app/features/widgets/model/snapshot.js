import { addDays, wallClock } from '../../../utils/dates/index.js';
import { nextPages, staleNextPage } from './nextPages.js';
import { staleTodayPage, todayPage } from './todayPages.js';

/**
 * Everything that the widgets will show on these days, already in words, so that their native code
 * only picks the page whose time has come. docs/reminders-and-widgets.md gives the format.
 * @param {boolean} options.isPrivate Leaves out all but times and counts.
 */
export function buildSnapshot(days, { tasks, events, places }, { t, formats, isPrivate }) {
  const wording = {
    t,
    formats,
    titleOf: (item) => (isPrivate ? t(`widgets.untitled.${item.kind}`) : item.title),
    placeOf: (item) => (!isPrivate && places.get(item.placeId)?.name) || '',
  };
  const end = wallClock(addDays(days.at(-1), 1), '00:00');
  return {
    today: [...days.map((day) => todayPage(day, { tasks, events }, wording)), staleTodayPage(end, wording)],
    next: [...nextPages(days, events, wording), staleNextPage(end, wording)],
    more: t('widgets.more', { number: '#' }),
  };
}
