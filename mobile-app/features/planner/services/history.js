import { findIds } from '../../../services/search/index.js';
import { inBatches, sortBy } from '../../../utils/collections.js';
import { loadTags } from '../../tags/services/index.js';
import { createItemFilter, NO_FILTER } from '../model/filters.js';
import { historyMomentOf } from '../model/itemTypes.js';
import { dayOfItem } from '../model/schedule.js';
import { firstOccurrence } from '../model/series.js';
import { isOpen, loadEndedRepeats, monthsWhere } from './itemReads.js';

const OPENED_AT_ONCE = 100;

/** Steps that each open some of the items that may pass, newest first. */
async function stepsFor(vault, { matcher, mayPassIn }) {
  if (matcher.isEmpty) {
    return (await monthsWhere(vault, 'labels', mayPassIn)).reverse().map((month) => () => vault.list('item', month));
  }
  return inBatches(await findIds(vault, 'item', matcher), OPENED_AT_ONCE).map(
    (ids) => () => vault.getMany('item', ids),
  );
}

/** Opens only as much of history as it takes to find more than `limit`. */
async function findItems(vault, filter, limit, isWanted = () => true) {
  const found = [];
  for (const load of await stepsFor(vault, filter)) {
    if (found.length > limit) break;
    found.push(...(await load()).filter((item) => isWanted(item) && filter.passes(item)));
  }
  return found;
}

/** Completed tasks and past events that pass the filter, newest first. */
export async function loadHistory(vault, { today, filter, limit }) {
  const itemFilter = createItemFilter(filter, await loadTags(vault));
  const found = await findItems(vault, itemFilter, limit, (item) => !isOpen(item, today));
  const past = [...found.map(firstOccurrence), ...(await loadEndedRepeats(vault, today)).filter(itemFilter.passes)];
  const newestFirst = sortBy(past, historyMomentOf, ({ updatedAt }) => updatedAt).reverse();
  return { items: newestFirst.slice(0, limit), hasMore: past.length > limit };
}

/** For the search in the drawer. */
export async function searchItems(vault, text, { limit }) {
  const filter = createItemFilter({ ...NO_FILTER, text });
  if (filter.matcher.isEmpty) return [];
  return (await findItems(vault, filter, limit)).slice(0, limit).map((item) => ({
    id: item.id,
    title: item.title,
    snippet: item.notes ? filter.matcher.snippet(item.notes) : undefined,
    // The first day of a repeating event says nothing about its next one.
    day: (item.kind === 'event' && item.rrule ? null : dayOfItem(item)) ?? undefined,
    open: { screen: 'ItemEditor', params: { id: item.id } },
  }));
}
