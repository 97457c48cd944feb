import { LIVE } from '../../../services/vault/index.js';
import { sortBy } from '../../../utils/collections.js';
import { dayOf, monthOf } from '../../../utils/dates/index.js';
import { inDayOrder, listedOccurrences } from '../model/agenda.js';
import { dayOfItem, lastDayOfItem } from '../model/schedule.js';
import { occurrencesOf } from '../model/series.js';
import { familyOf } from '../model/seriesEdits.js';

const RANGES_REMEMBERED = 8;

/** The vault hands out the same object until a record changes, so a write expands only what it touched. */
function remembering(expand) {
  const byItem = new WeakMap();
  return (item, ...days) => {
    if (!(byItem.get(item)?.size < RANGES_REMEMBERED)) byItem.set(item, new Map());
    const known = byItem.get(item);
    const key = days.join();
    if (!known.has(key)) known.set(key, expand(item, ...days));
    return known.get(key);
  };
}

const listedOnce = remembering(listedOccurrences);
const expandedOnce = remembering(occurrencesOf);

/** The months of history whose summary of that `name` passes the test, oldest first. */
export async function monthsWhere(vault, name, isWanted) {
  const summaries = [...(await vault.summary('item', name))];
  return summaries.filter(([bucket, summary]) => bucket !== LIVE && isWanted(summary)).map(([bucket]) => bucket);
}

/** The live items, and those of the months whose summary passes the test. */
export async function loadItemsWhere(vault, name, isWanted) {
  const loadHistory = async () =>
    Promise.all((await monthsWhere(vault, name, isWanted)).map((month) => vault.list('item', month)));
  return (await Promise.all([vault.list('item'), loadHistory()])).flat(2);
}

/** Whether a bucket with this outline has an event on the day `from` or later, and not after `to` if that is given. */
function hasEventsIn({ eventMonths, repeatMonths = [] }, from, to) {
  const reaches = (first, last) => last >= monthOf(from) && (!to || first <= monthOf(to));
  return eventMonths.some((month) => reaches(month, month)) || repeatMonths.some((months) => reaches(...months));
}

export function isOpen(item, today) {
  if (item.done || item.kind === 'task') return !item.done;
  return item.rrule ? listedOnce(item, today).length > 0 : lastDayOfItem(item) >= today;
}

/** Every open task, and the events that are not over before `today`, as they are stored. */
export async function loadOpenItems(vault, today) {
  const items = await loadItemsWhere(vault, 'outline', (outline) => hasEventsIn(outline, today));
  return items.filter((item) => isOpen(item, today));
}

/** The occurrences that the list shows, in order. */
export async function loadListed(vault, today) {
  return inDayOrder((await loadOpenItems(vault, today)).flatMap((item) => listedOnce(item, today)));
}

/** @returns {Promise<import('../model/series.js').Occurrence[]>} What touches these days, in order. */
export async function loadOccurrences(vault, from, to, { withDone = false } = {}) {
  const isInRange = (month) => month >= monthOf(from) && month <= monthOf(to);
  const items = await loadItemsWhere(
    vault,
    'outline',
    (outline) => hasEventsIn(outline, from, to) || (withDone && outline.doneMonths.some(isInRange)),
  );
  return inDayOrder(items.filter(({ done }) => withDone || !done).flatMap((item) => expandedOnce(item, from, to)));
}

/** Each of these consecutive days as `{ day, items }`, with its completed tasks. */
export async function loadDays(vault, days) {
  const items = await loadOccurrences(vault, days[0], days.at(-1), { withDone: true });
  return days.map((day) => ({
    day,
    items: items.filter((item) => dayOfItem(item) <= day && lastDayOfItem(item) >= day),
  }));
}

/** The tasks that were completed on a day, in the order that they were. */
export async function loadDoneOn(vault, day) {
  const items = await vault.list('item', monthOf(day));
  return sortBy(
    items.filter(({ doneAt }) => doneAt && dayOf(doneAt) === day),
    ({ doneAt }) => doneAt,
  );
}

/** The other parts of an item's series: occurrences that were edited apart, and the halves of a split. */
export async function loadRelatives(vault, item) {
  const family = familyOf(item);
  const items = await loadItemsWhere(vault, 'outline', ({ seriesIds }) => seriesIds.includes(family));
  const splitOff = items.filter(({ seriesId }) => seriesId === family);
  // No outline names the first part, which is in history once it has an end.
  const first = await vault.get('item', family);
  return [first, ...splitOff].filter((other) => other && other.id !== item.id && !other.done);
}
