import { groupBy, sortBy, sortByName } from '../../../utils/collections.js';
import { daysBetween, localDay, monthOf } from '../../../utils/dates/index.js';

const DATED_BY = { edited: 'editedAt', created: 'createdAt' };

export const SORT_ORDERS = ['edited', 'created', 'title'];

/** Pinned notes first, and each part in one of the SORT_ORDERS. */
export function arrange(notes, order) {
  if (order !== 'title')
    return sortBy(
      notes,
      (note) => !note.pinned,
      (note) => -note[DATED_BY[order]],
    );
  return sortBy(
    sortByName(notes, ({ title }) => title),
    (note) => !note.pinned,
    ({ title }) => title === '',
  );
}

function sectionOf(note, order, today) {
  if (note.pinned) return 'pinned';
  if (order === 'title') return 'all';
  const day = localDay(new Date(note[DATED_BY[order]]));
  const age = daysBetween(day, today);
  if (age <= 0) return 'today';
  return age <= 7 ? 'week' : monthOf(day);
}

/** Arranged notes under "pinned", "all", "today", "week" or a month. */
export const inSections = (notes, order, today) => groupBy(notes, (note) => sectionOf(note, order, today));
