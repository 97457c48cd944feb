// What is done to several entries at once.
import { loadTags } from '../../tags/services/index.js';
import { NO_FILTERS } from '../model/index.js';
import { findRows } from './finding.js';

/** Whether all of these entries are `starred`, and the `tagIds` that all of them have. */
export async function loadShared(vault, ids) {
  const [all, tags] = await Promise.all([findRows(vault, NO_FILTERS), loadTags(vault)]);
  const wanted = new Set(ids);
  const rows = all.filter(({ id }) => wanted.has(id));
  const firstTagIds = tags.of(rows[0]?.tagIds ?? []).map(({ id }) => id);
  return {
    starred: rows.length > 0 && rows.every(({ starred }) => starred),
    tagIds: firstTagIds.filter((id) => rows.every(({ tagIds }) => tags.has(tagIds, id))),
  };
}

const editEach = (vault, ids, changesOf) =>
  vault.write(async (transaction) => {
    for (const entry of await transaction.getMany('entry', ids))
      await transaction.update('entry', entry.id, changesOf(entry));
  });

export const starEntries = (vault, ids, starred) => editEach(vault, ids, () => ({ starred }));

/** Changes the tags that the entries share `from` some `to` others. Each keeps the rest of its own. */
export async function retagEntries(vault, ids, { from, to }) {
  const tags = await loadTags(vault);
  const isKept = (id) => tags.has(to, id) || !tags.has(from, id);
  return editEach(vault, ids, ({ tagIds }) => ({
    tagIds: [...tagIds.filter(isKept), ...to.filter((id) => !tags.has(tagIds, id))],
  }));
}
