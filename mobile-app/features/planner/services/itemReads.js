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

export const isOpen = (item, today) =>
  !item.done && (item.kind === 'task' || Boolean(item.rrule) || lastDayOfItem(item) >= today);

/** Every open task, every repeat, and the events that are not over before `today`, as they are stored. */
export async function loadOpenItems(vault, today) {
  const items = await loadItemsWhere(vault, 'outline', ({ eventMonths }) => eventMonths.at(-1) >= monthOf(today));
  return items.filter((item) => isOpen(item, today));
}

/** The occurrences that the list shows, in order. */
export async function loadListed(vault, today) {
  return inDayOrder((await loadOpenItems(vault, today)).flatMap((item) => listedOnce(item, today)));
}

/** The last occurrence of each repeating event that is over. */
export async function loadEndedRepeats(vault, today) {
  const ended = (await vault.list('item')).filter((item) => item.rrule && listedOnce(item, today).length === 0);
  return ended.flatMap((item) => expandedOnce(item, dayOfItem(item), today).slice(-1));
}

/** @returns {Promise<import('../model/series.js').Occurrence[]>} What touches these days, in order. */
export async function loadOccurrences(vault, from, to, { withDone = false } = {}) {
  const isInRange = (month) => month >= monthOf(from) && month <= monthOf(to);
  const items = await loadItemsWhere(
    vault,
    'outline',
    ({ eventMonths, doneMonths }) => eventMonths.some(isInRange) || (withDone && doneMonths.some(isInRange)),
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
  return items.filter((other) => other.id !== item.id && !other.done && familyOf(other) === family);
}
