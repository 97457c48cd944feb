import { findIds } from '../../../services/search/index.js';
import { inBatches, sortBy } from '../../../utils/collections.js';
import { loadPlaces } from '../../places/services/index.js';
import { loadTags } from '../../tags/services/index.js';
import { createItemFilter } from '../model/filters.js';
import { historyMomentOf } from '../model/itemTypes.js';
import { currentOccurrence } from '../model/series.js';
import { isOpen, monthsWhere } from './itemReads.js';
import { loadProjects } from './projects.js';

const OPENED_AT_ONCE = 100;

export async function loadItemFilter(vault, filter) {
  const [tags, places, projects] = await Promise.all([loadTags(vault), loadPlaces(vault), loadProjects(vault)]);
  return createItemFilter(filter, { tags, places, projects });
}

/** Loaders that each open some of the items that may pass, newest first. */
async function loadersFor(vault, { matcher, mayPassIn }) {
  if (matcher.isEmpty) {
    return (await monthsWhere(vault, 'labels', mayPassIn)).reverse().map((month) => () => vault.list('item', month));
  }
  return inBatches(await findIds(vault, 'item', matcher), OPENED_AT_ONCE).map(
    (ids) => () => vault.getMany('item', ids),
  );
}

/** Completed tasks and past events that pass the filter, newest first. It opens only enough to pass `limit`. */
export async function loadHistory(vault, { today, filter, limit }) {
  const itemFilter = await loadItemFilter(vault, filter);
  const past = [];
  for (const load of await loadersFor(vault, itemFilter)) {
    if (past.length > limit) break;
    const found = (await load()).filter((item) => !isOpen(item, today) && itemFilter.passes(item));
    past.push(...found.map((item) => currentOccurrence(item, today)));
  }
  const newestFirst = sortBy(past, historyMomentOf, ({ updatedAt }) => updatedAt).reverse();
  return { items: newestFirst.slice(0, limit), hasMore: past.length > limit };
}
