import { LIVE } from '../../../services/vault/index.js';
import { sortBy } from '../../../utils/collections.js';
import { dayOf, monthOf } from '../../../utils/dates/index.js';
import { inDayOrder } from '../model/agenda.js';
import { lastDayOfItem } from '../model/schedule.js';
import { occurrencesOf } from '../model/series.js';

/** The months of history whose outline passes the test, oldest first. */
export async function monthsWhere(vault, isWanted) {
  const outlines = [...(await vault.summary('item', 'outline'))];
  return outlines.filter(([bucket, outline]) => bucket !== LIVE && isWanted(outline)).map(([bucket]) => bucket);
}

/** The live items, and those of the months whose outline passes the test. */
export async function loadItemsWhere(vault, isWanted) {
  const loadHistory = async () =>
    Promise.all((await monthsWhere(vault, isWanted)).map((month) => vault.list('item', month)));
  return (await Promise.all([vault.list('item'), loadHistory()])).flat(2);
}

/** Every open task, every repeat, and the events that are not over before `today`, as they are stored. */
export async function loadOpenItems(vault, today) {
  const items = await loadItemsWhere(vault, ({ eventMonths }) => eventMonths.at(-1) >= monthOf(today));
  return items.filter((item) => !item.done && (item.kind === 'task' || item.rrule || lastDayOfItem(item) >= today));
}

/** @returns {Promise<import('../model/series.js').Occurrence[]>} What touches these days, in order. */
export async function loadOccurrences(vault, from, to, { withDone = false } = {}) {
  const isInRange = (month) => month >= monthOf(from) && month <= monthOf(to);
  const items = await loadItemsWhere(
    vault,
    ({ eventMonths, doneMonths }) => eventMonths.some(isInRange) || (withDone && doneMonths.some(isInRange)),
  );
  return inDayOrder(items.filter(({ done }) => withDone || !done).flatMap((item) => occurrencesOf(item, from, to)));
}

/** The tasks that were completed on a day, in the order that they were. */
export async function loadDoneOn(vault, day) {
  const items = await vault.list('item', monthOf(day));
  return sortBy(
    items.filter(({ doneAt }) => doneAt && dayOf(doneAt) === day),
    ({ doneAt }) => doneAt,
  );
}
