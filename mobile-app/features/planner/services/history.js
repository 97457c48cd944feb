import { findIds } from '../../../services/search/index.js';
import { inBatches, sortBy } from '../../../utils/collections.js';
import { loadPlaces } from '../../places/services/index.js';
import { loadTags } from '../../tags/services/index.js';
import { onceEach } from '../model/agenda.js';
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

/** Opens each of the `batches` in turn, until more than `limit` of their items are wanted. */
async function gather(batches, open, { isWanted, limit }) {
  const found = [];
  for (const batch of batches) {
    if (found.length > limit) break;
    found.push(...(await open(batch)).filter(isWanted));
  }
  return found;
}

async function findByLabels(vault, { matcher, namesLabel, mayPassIn }, wanted) {
  const months = matcher.isEmpty || namesLabel ? await monthsWhere(vault, 'labels', mayPassIn) : [];
  return gather(months.reverse(), (month) => vault.list('item', month), wanted);
}

async function findByWords(vault, { matcher }, wanted) {
  const batches = inBatches(await findIds(vault, 'item', matcher), OPENED_AT_ONCE);
  return gather(batches, (ids) => vault.getMany('item', ids), wanted);
}

/** Completed tasks and past events that pass the filter, newest first. */
export async function loadHistory(vault, { today, filter, limit }) {
  const itemFilter = await loadItemFilter(vault, filter);
  const wanted = { limit, isWanted: (item) => !isOpen(item, today) && itemFilter.passes(item) };
  const found = await Promise.all([findByLabels(vault, itemFilter, wanted), findByWords(vault, itemFilter, wanted)]);
  const past = onceEach(found.flat()).map((item) => currentOccurrence(item, today));
  const newestFirst = sortBy(past, historyMomentOf, ({ updatedAt }) => updatedAt).reverse();
  return { items: newestFirst.slice(0, limit), hasMore: past.length > limit };
}
